"""Signing in with a login code and a picture password."""

from collections.abc import Sequence

from sqlalchemy import select

from shapeshore.accounts import login_delay
from shapeshore.accounts.models import User
from shapeshore.accounts.service import AuthResult, lock_user
from shapeshore.accounts.sessions import revoke_user_sessions, start_session
from shapeshore.class_accounts.pictures import generate_pictures, hash_pictures, verify_pictures
from shapeshore.classes.events import publish_student_changed
from shapeshore.database import db
from shapeshore.errors import ApiError

LOGIN_CODE_LENGTH = 8


def log_in_with_pictures(login_code: str, picture_ids: Sequence[str]) -> AuthResult:
    """Report an unknown code apart from wrong pictures, so that a child knows which to fix."""
    user = db.session.scalar(select(User).filter_by(login_code=login_code))
    if user is None:
        message = "We can't find that maker code. Check your card, or ask your teacher."
        raise ApiError(401, "login_code_not_found", message, field_errors={"loginCode": message})
    if result := start_picture_session(user, picture_ids):
        return result
    raise ApiError(401, "invalid_credentials", "Those aren't quite your pictures. Have another go!")


def replace_pictures(user: User) -> list[str]:
    """Set new random pictures, clear any login delay and revoke the sessions of a locked user."""
    picture_ids = generate_pictures()
    user.picture_hash = hash_pictures(user.id, picture_ids)
    login_delay.clear_login_delay(user)
    revoke_user_sessions(user.id)
    return picture_ids


def start_picture_session(user: User, picture_ids: Sequence[str]) -> AuthResult | None:
    """Commit a new session, or commit a failed attempt and return None."""
    lock_user(user)
    login_delay.check_login_delay(user)
    result = None
    if verify_pictures(user, picture_ids):
        login_delay.clear_login_delay(user)
        result = AuthResult(start_session(user), user)
    else:
        login_delay.record_failed_login(user)
    # The dashboard shows both the last activity and a login delay.
    publish_student_changed(user.id)
    db.session.commit()
    return result
