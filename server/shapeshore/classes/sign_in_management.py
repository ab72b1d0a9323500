"""Which teacher may read and reset a class account's credentials.

Anyone can create a class, and its credentials would give that teacher the student's other classes.
So only the teacher of the student's oldest active membership in an unarchived class has them.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from shapeshore.classes.models import ClassMember, MemberStatus, SchoolClass
from shapeshore.database import db


def find_managing_class(user_id: UUID) -> SchoolClass | None:
    class_id = db.session.scalar(_select_managing_class(user_id, "id"))
    return db.session.get(SchoolClass, class_id) if class_id else None


def build_managed_filter(teacher_id: UUID) -> ColumnElement[bool]:
    """Match the enclosing query's ClassMember if `teacher_id` manages that user's sign-in."""
    return build_manager_id_column(ClassMember.user_id).is_not_distinct_from(teacher_id)


def build_manager_id_column(user_id: SQLColumnExpression[UUID]) -> ColumnElement[Any]:
    """Select the id of the teacher who manages the sign-in of `user_id`, or null."""
    return _select_managing_class(user_id, "teacher_id").scalar_subquery()


def _select_managing_class(
    user_id: UUID | SQLColumnExpression[UUID], column_name: str
) -> Select[*tuple[Any, ...]]:
    member, school_class = aliased(ClassMember), aliased(SchoolClass)
    # Restoring a class restarts its memberships, so it never displaces the current manager.
    started_at = func.greatest(member.joined_at, school_class.restored_at)
    return (
        select(getattr(school_class, column_name))
        .join(member, member.class_id == school_class.id)
        .where(
            member.user_id == user_id,
            member.status == MemberStatus.ACTIVE,
            school_class.archived_at.is_(None),
        )
        .order_by(started_at, school_class.created_at, school_class.id)
        .limit(1)
        .correlate_except(member, school_class)
    )
