"""Lookups for a teacher's routes. Anything outside the caller's own classes is a 404."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from shapeshore.accounts.authentication import get_current_user
from shapeshore.accounts.models import Role, User
from shapeshore.classes.models import ClassMember, MemberStatus, SchoolClass
from shapeshore.database import db
from shapeshore.errors import NotFoundError


def get_current_teacher() -> User:
    user = get_current_user()
    if user.role is not Role.TEACHER:
        raise NotFoundError
    return user


def get_taught_class(class_id: UUID) -> SchoolClass:
    """Return the class, archived or not, if the current user teaches it."""
    school_class = db.session.scalar(
        select(SchoolClass).filter_by(id=class_id, teacher_id=get_current_user().id)
    )
    if school_class is None:
        raise NotFoundError
    return school_class


def get_class_member(school_class: SchoolClass, user_id: UUID) -> ClassMember:
    """Return an active or pending member, with `user` loaded."""
    member = db.session.get(
        ClassMember, (school_class.id, user_id), options=[joinedload(ClassMember.user)]
    )
    if member is None:
        raise NotFoundError
    return member


def get_class_student(school_class: SchoolClass, user_id: UUID) -> ClassMember:
    """Return an active member, with `user` loaded."""
    member = get_class_member(school_class, user_id)
    if member.status is not MemberStatus.ACTIVE:
        raise NotFoundError
    return member
