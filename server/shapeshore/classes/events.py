"""Socket events about classes. Each is sent only if the current transaction commits."""

from uuid import UUID

from sqlalchemy import select

from shapeshore.classes.memberships import IS_ACTIVE_MEMBER, IS_UNARCHIVED
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.database import db
from shapeshore.realtime.events import EventType, get_user_room, publish_after_commit


def publish_class_changed(class_id: UUID) -> None:
    """Make the teacher's devices refetch the class."""
    teacher_id = db.session.get_one(SchoolClass, class_id).teacher_id
    publish_after_commit(EventType.CLASS, get_user_room(teacher_id), class_id)


def publish_student_changed(user_id: UUID) -> None:
    """Make the teachers of all the user's classes refetch them, in one query."""
    rows = db.session.execute(
        select(SchoolClass.id, SchoolClass.teacher_id)
        .join(ClassMember)
        .where(ClassMember.user_id == user_id, IS_ACTIVE_MEMBER, IS_UNARCHIVED)
    )
    for class_id, teacher_id in rows:
        publish_after_commit(EventType.CLASS, get_user_room(teacher_id), class_id)


def publish_membership_changed(user_id: UUID) -> None:
    """Make the user's devices refetch the user, whose `classes` have changed."""
    publish_after_commit(EventType.MEMBERSHIP, get_user_room(user_id))


def publish_class_gallery_changed(class_id: UUID, withdrawn_design_id: UUID | None) -> None:
    """Send the `gallery` event of a class-only design to the class, and to nobody else."""
    user_ids = select(ClassMember.user_id).where(ClassMember.class_id == class_id, IS_ACTIVE_MEMBER)
    teacher_id = select(SchoolClass.teacher_id).where(SchoolClass.id == class_id)
    for user_id in db.session.scalars(user_ids.union_all(teacher_id)):
        publish_after_commit(EventType.GALLERY, get_user_room(user_id), withdrawn_design_id)
