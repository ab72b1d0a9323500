"""Moderator accounts, which no request can create."""

from dataclasses import replace

from shapeshore.accounts.models import Role, User
from shapeshore.accounts.service import Registration, create_user
from shapeshore.database import db
from shapeshore.text_filter import check_display_name


def create_moderator(registration: Registration) -> User:
    """Create a moderator, whatever `registration.role` is, under a teacher's minimum age."""
    check_display_name(registration.display_name)
    user = create_user(replace(registration, role=Role.TEACHER))
    user.role = Role.MODERATOR
    db.session.commit()
    return user
