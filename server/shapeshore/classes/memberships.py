"""Reads which classes a user is in."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import CompoundSelect, and_, or_, select, union_all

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
    rows = db.session.execute(
        select(SchoolClass.id, SchoolClass.name, ClassMember.status)
        .outerjoin(
            ClassMember,
            and_(ClassMember.class_id == SchoolClass.id, ClassMember.user_id == user.id),
        )
        .where(
            IS_UNARCHIVED, or_(SchoolClass.teacher_id == user.id, ClassMember.user_id == user.id)
        )
        .order_by(SchoolClass.created_at, SchoolClass.id)
    )
    return [UserClass(row.id, row.name, row.status or MemberStatus.ACTIVE) for row in rows]
