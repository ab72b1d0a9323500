"""The facts about a user on which the policy decides."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from shapeshore.accounts.authentication import get_current_user
from shapeshore.accounts.models import Role, User
from shapeshore.classes.memberships import IS_ACTIVE_MEMBER, IS_UNARCHIVED, select_class_ids
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.database import db


@dataclass(frozen=True)
class Viewer:
    id: UUID
    role: Role
    # Whether the under-13 rules apply.
    is_minor: bool
    # The classes that the viewer is in or teaches, and all their members and teachers.
    class_ids: frozenset[UUID] = frozenset()
    classmate_ids: frozenset[UUID] = frozenset()
    # Subsets of `classmate_ids`: those who teach the viewer, and those whom the viewer teaches.
    teacher_ids: frozenset[UUID] = frozenset()
    student_ids: frozenset[UUID] = frozenset()

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR

    @property
    def is_teacher(self) -> bool:
        return self.role is Role.TEACHER


def load_viewer(user: User) -> Viewer:
    """Describe `user` to the policy, in one query. Archived classes and requests do not count."""
    return _load_viewer(user, and_(IS_UNARCHIVED, SchoolClass.id.in_(select_class_ids(user.id))))


def load_class_viewer(school_class: SchoolClass) -> Viewer:
    """Describe a teacher within one class, for its dashboard. The class may be archived."""
    return _load_viewer(school_class.teacher, SchoolClass.id == school_class.id)


def get_current_viewer() -> Viewer:
    """Return the viewer of a request that passed `jwt_required`."""
    return load_viewer(get_current_user())


def _load_viewer(user: User, class_filter: ColumnElement[bool]) -> Viewer:
    rows = db.session.execute(
        select(SchoolClass.id, SchoolClass.teacher_id, ClassMember.user_id)
        .outerjoin(ClassMember, and_(ClassMember.class_id == SchoolClass.id, IS_ACTIVE_MEMBER))
        .where(class_filter)
    ).all()
    teacher_ids = frozenset(row.teacher_id for row in rows)
    member_rows = [row for row in rows if row.user_id]
    return Viewer(
        user.id,
        user.role,
        user.is_minor,
        class_ids=frozenset(row.id for row in rows),
        classmate_ids=teacher_ids | {row.user_id for row in member_rows},
        teacher_ids=teacher_ids - {user.id},
        student_ids=frozenset(row.user_id for row in member_rows if row.teacher_id == user.id),
    )
