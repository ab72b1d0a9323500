"""Creating and changing classes. Each change commits with its audit entry."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select

from shapeshore.accounts.codes import generate_code
from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.classes.events import publish_class_changed, publish_membership_changed
from shapeshore.classes.hidden_posts import release_hidden_posts
from shapeshore.classes.memberships import IS_ACTIVE_MEMBER, IS_UNARCHIVED
from shapeshore.classes.models import JOIN_CODE_LENGTH, ClassMember, SchoolClass
from shapeshore.classes.types import ClassSummary
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.errors import ApiError, MutationIdReusedError
from shapeshore.mail.messages import enqueue_class_created_mail
from shapeshore.push.service import delete_disallowed_tokens
from shapeshore.text_filter import check_text_fields

JOINING_DURATION = timedelta(days=7)
# Unarchived classes. It bounds the rows that `load_viewer` reads on each of a teacher's requests.
MAX_CLASSES_PER_TEACHER = 50


def list_classes(teacher: User) -> list[ClassSummary]:
    return _list_summaries(SchoolClass.teacher_id == teacher.id)


def summarize_class(school_class: SchoolClass) -> ClassSummary:
    return _list_summaries(SchoolClass.id == school_class.id)[0]


def create_class(teacher: User, class_id: UUID, name: str) -> SchoolClass:
    """Create the class `class_id` once. A repeat returns it unchanged."""
    lock_user(teacher)
    if existing := db.session.get(SchoolClass, class_id):
        if existing.teacher_id != teacher.id:
            raise MutationIdReusedError
        db.session.commit()
        return existing

    check_text_fields({"name": name})
    _check_class_limit(teacher)
    school_class = SchoolClass(
        id=class_id,
        teacher=teacher,
        name=name,
        join_code=_generate_join_code(),
        joining_closes_at=_compute_closing_time(),
    )
    db.session.add(school_class)
    db.session.flush()
    _record_change(school_class, AuditAction.CREATE)
    publish_membership_changed(teacher.id)
    enqueue_class_created_mail(teacher, name)
    db.session.commit()
    return school_class


def update_class(
    school_class: SchoolClass,
    *,
    name: str | None = None,
    is_archived: bool | None = None,
    is_joining_open: bool | None = None,
    is_push_enabled: bool | None = None,
) -> SchoolClass:
    lock_class(school_class)
    if name is not None and name != school_class.name:
        _rename_class(school_class, name)
    if is_archived is not None and is_archived != school_class.is_archived:
        _set_archived(school_class, is_archived)
    if is_joining_open is not None:
        _set_joining_open(school_class, is_joining_open)
    if is_push_enabled is not None and is_push_enabled != school_class.is_push_enabled:
        _set_push_enabled(school_class, is_push_enabled)
    db.session.commit()
    return school_class


def rotate_join_code(school_class: SchoolClass) -> SchoolClass:
    """Replace the code, which opens joining. Members are unaffected."""
    lock_class(school_class)
    check_not_archived(school_class)
    school_class.join_code = _generate_join_code()
    school_class.joining_closes_at = _compute_closing_time()
    _record_change(school_class, AuditAction.ROTATE_JOIN_CODE)
    db.session.commit()
    return school_class


def lock_class(school_class: SchoolClass) -> None:
    """Reload the class and hold the row lock that a join also takes."""
    db.session.refresh(school_class, with_for_update={"key_share": True})


def check_not_archived(school_class: SchoolClass) -> None:
    if school_class.is_archived:
        raise ApiError(409, "class_archived", "This class is archived. Restore it first.")


def _list_summaries(condition: ColumnElement[bool]) -> list[ClassSummary]:
    member_count = func.count(ClassMember.user_id)
    rows = db.session.execute(
        select(
            SchoolClass,
            member_count.filter(IS_ACTIVE_MEMBER),
            member_count.filter(~IS_ACTIVE_MEMBER),
        )
        .outerjoin(ClassMember)
        .where(condition)
        .group_by(SchoolClass.id)
        .order_by(SchoolClass.created_at.desc(), SchoolClass.name)
    )
    return [_build_summary(*row) for row in rows]


def _build_summary(
    school_class: SchoolClass, student_count: int, pending_count: int
) -> ClassSummary:
    is_joining_open = school_class.is_joining_open
    return ClassSummary(
        id=school_class.id,
        name=school_class.name,
        join_code=school_class.join_code,
        joining_closes_at=school_class.joining_closes_at if is_joining_open else None,
        is_joining_open=is_joining_open,
        is_archived=school_class.is_archived,
        is_push_enabled=school_class.is_push_enabled,
        student_count=student_count,
        pending_count=pending_count,
        created_at=school_class.created_at,
    )


def _rename_class(school_class: SchoolClass, name: str) -> None:
    check_text_fields({"name": name})
    school_class.name = name
    _record_change(school_class, AuditAction.RENAME)
    _publish_to_everyone_in_class(school_class)


def _set_archived(school_class: SchoolClass, is_archived: bool) -> None:
    if is_archived:
        school_class.archived_at = get_current_time()
        students = _list_members(school_class)
        for student in students:
            release_hidden_posts(school_class.teacher, student)
        delete_disallowed_tokens(students)
    else:
        _check_class_limit(school_class.teacher)
        school_class.archived_at, school_class.restored_at = None, get_current_time()
    school_class.joining_closes_at = None
    _record_change(school_class, AuditAction.ARCHIVE if is_archived else AuditAction.RESTORE)
    _publish_to_everyone_in_class(school_class)


def _list_members(school_class: SchoolClass) -> Sequence[User]:
    # Ordered, so that two classes with the same students take their row locks in one order.
    students = select(User).join(ClassMember).filter_by(class_id=school_class.id).order_by(User.id)
    return db.session.scalars(students).all()


def _set_push_enabled(school_class: SchoolClass, is_enabled: bool) -> None:
    school_class.is_push_enabled = is_enabled
    if not is_enabled:
        delete_disallowed_tokens(_list_members(school_class))
    _record_change(
        school_class, AuditAction.ENABLE_PUSH if is_enabled else AuditAction.DISABLE_PUSH
    )
    _publish_to_everyone_in_class(school_class)


def _set_joining_open(school_class: SchoolClass, is_open: bool) -> None:
    if is_open:
        check_not_archived(school_class)
    school_class.joining_closes_at = _compute_closing_time() if is_open else None
    _record_change(school_class, AuditAction.OPEN_JOINING if is_open else AuditAction.CLOSE_JOINING)


def _check_class_limit(teacher: User) -> None:
    lock_user(teacher)
    class_count = db.session.scalars(
        select(func.count()).where(SchoolClass.teacher_id == teacher.id, IS_UNARCHIVED)
    ).one()
    if class_count >= MAX_CLASSES_PER_TEACHER:
        raise ApiError(
            409,
            "class_limit_reached",
            f"You can have {MAX_CLASSES_PER_TEACHER} classes at once. Archive one to make room.",
        )


def _generate_join_code() -> str:
    while True:
        join_code = generate_code(JOIN_CODE_LENGTH)
        if not db.session.scalar(select(exists().where(SchoolClass.join_code == join_code))):
            return join_code


def _compute_closing_time() -> datetime:
    return get_current_time() + JOINING_DURATION


def _record_change(school_class: SchoolClass, action: AuditAction) -> None:
    record_action(school_class.teacher, action, AuditTargetType.CLASS, school_class.id)
    publish_class_changed(school_class.id)


def _publish_to_everyone_in_class(school_class: SchoolClass) -> None:
    member_ids = db.session.scalars(select(ClassMember.user_id).filter_by(class_id=school_class.id))
    for user_id in (school_class.teacher_id, *member_ids):
        publish_membership_changed(user_id)
