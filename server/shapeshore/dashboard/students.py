"""The student table, whose query count does not depend on the size of the class."""

from dataclasses import replace

from sqlalchemy import func, select

from shapeshore.accounts.models import User
from shapeshore.challenges.models import ChallengeSubmission
from shapeshore.classes.models import ClassMember, MemberStatus, SchoolClass
from shapeshore.classes.sign_in_management import build_managed_filter
from shapeshore.clock import get_current_time
from shapeshore.dashboard.types import StudentRow
from shapeshore.database import db
from shapeshore.visibility.policy import present_maker
from shapeshore.visibility.viewer import Viewer, load_class_viewer


def list_student_rows(school_class: SchoolClass) -> list[StudentRow]:
    """Return the active and pending members, in the order in which they joined."""
    viewer = load_class_viewer(school_class)
    completed_count = (
        select(func.count()).where(ChallengeSubmission.user_id == User.id).scalar_subquery()
    )
    rows = db.session.execute(
        select(ClassMember, User, completed_count, build_managed_filter(school_class.teacher_id))
        .join(User, User.id == ClassMember.user_id)
        .where(ClassMember.class_id == school_class.id)
        .order_by(ClassMember.joined_at, User.id)
    )
    return [_build_row(viewer, *row) for row in rows]


def _build_row(
    viewer: Viewer, member: ClassMember, user: User, completed_count: int, is_managed: bool
) -> StudentRow:
    row = StudentRow(
        **vars(present_maker(viewer, user)),
        account_type=user.account_type,
        status=member.status,
        label=member.label,
        joined_at=member.joined_at,
    )
    if member.status is MemberStatus.PENDING:
        return row
    login_code = user.login_code if is_managed else None
    # Shown only to the teacher who can clear it.
    delayed_until = user.login_delayed_until if login_code else None
    is_delayed = delayed_until is not None and delayed_until > get_current_time()
    return replace(
        row,
        completed_count=completed_count,
        last_active_at=user.last_active_at,
        login_code=login_code,
        login_delayed_until=delayed_until if is_delayed else None,
    )
