"""Reads which classes a user is in."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import CompoundSelect, null, select, union_all

from shapeshore.accounts.models import User
from shapeshore.classes.models import ClassMember, MemberStatus, SchoolClass
from shapeshore.database import db

IS_ACTIVE_MEMBER = ClassMember.status == MemberStatus.ACTIVE
IS_UNARCHIVED = SchoolClass.archived_at.is_(None)


@dataclass(frozen=True)
class UserClass:
    id: UUID
    name: str
    status: MemberStatus


def select_class_ids(user_id: UUID) -> CompoundSelect[tuple[UUID]]:
    """Select the classes, archived ones too, that the user teaches or is an active member of."""
    return union_all(
        select(SchoolClass.id).where(SchoolClass.teacher_id == user_id).correlate(None),
        select(ClassMember.class_id)
        .where(ClassMember.user_id == user_id, IS_ACTIVE_MEMBER)
        .correlate(None),
    )


def list_user_classes(user: User) -> list[UserClass]:
    """Return the unarchived classes that `user` teaches, is in or has asked to join."""
    classes = select(SchoolClass.id, SchoolClass.name, SchoolClass.created_at).where(IS_UNARCHIVED)
    rows = db.session.execute(
        union_all(
            classes.add_columns(ClassMember.status)
            .join(ClassMember)
            .where(ClassMember.user_id == user.id),
            classes.add_columns(null()).where(SchoolClass.teacher_id == user.id),
        ).order_by("created_at", "name")
    )
    return [UserClass(row.id, row.name, row.status or MemberStatus.ACTIVE) for row in rows]
