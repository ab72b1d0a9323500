"""Moderator accounts, which no request can create."""

from dataclasses import replace

from shapeshore.accounts.models import Role, User
from shapeshore.accounts.service import Registration, create_user
from shapeshore.database import db


def create_moderator(registration: Registration) -> User:
    """Create a moderator, whatever `registration.role` is, under a teacher's minimum age."""
    user = create_user(replace(registration, role=Role.TEACHER))
    user.role = Role.MODERATOR
    db.session.commit()
    return user
