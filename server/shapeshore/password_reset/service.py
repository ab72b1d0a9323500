"""No reply of these operations tells whether an email has an account."""

import hmac
from datetime import timedelta

from flask import current_app

from shapeshore.accounts.codes import generate_code
from shapeshore.accounts.login_delay import clear_login_delay
from shapeshore.accounts.passwords import hash_password
from shapeshore.accounts.service import find_user_by_email, lock_user
from shapeshore.accounts.sessions import revoke_user_sessions
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.errors import ApiError
from shapeshore.mail.messages import enqueue_password_reset_mail
from shapeshore.password_reset.models import PasswordResetCode

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 60
MAX_FAILED_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(minutes=1)


class InvalidResetCodeError(ApiError):
    def __init__(self) -> None:
        message = "That code doesn't work. Check it, or ask for a new one."
        super().__init__(422, "reset_code_invalid", message, field_errors={"code": message})


def request_reset_code(email: str) -> None:
    """Mail a code that replaces any earlier one, at most once per RESEND_INTERVAL."""
    user = find_user_by_email(email)
    if user is None:
        return
    lock_user(user)
    now = get_current_time()
    previous_code = db.session.get(PasswordResetCode, user.id)
    if previous_code and now < previous_code.created_at + RESEND_INTERVAL:
        return

    code = generate_code(CODE_LENGTH)
    db.session.merge(
        PasswordResetCode(
            user_id=user.id, code_hash=_hash_code(code), failed_attempt_count=0, created_at=now
        )
    )
    enqueue_password_reset_mail(user, code, CODE_LIFETIME_MINUTES)
    db.session.commit()


def reset_password(email: str, code: str, password: str) -> None:
    """Set the password, and revoke the code and every session."""
    user = find_user_by_email(email)
    if user is None:
        raise InvalidResetCodeError
    lock_user(user)
    stored_code = db.session.get(PasswordResetCode, user.id)
    if stored_code is None or not _is_usable(stored_code):
        raise InvalidResetCodeError
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(code)):
        stored_code.failed_attempt_count += 1
        db.session.commit()
        raise InvalidResetCodeError

    user.password_hash = hash_password(password)
    clear_login_delay(user)
    db.session.delete(stored_code)
    revoke_user_sessions(user.id)
    db.session.commit()


def _is_usable(code: PasswordResetCode) -> bool:
    expires_at = code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return get_current_time() < expires_at and code.failed_attempt_count < MAX_FAILED_ATTEMPTS


def _hash_code(code: str) -> str:
    return hmac.digest(current_app.config["SECRET_KEY"].encode(), code.encode(), "sha256").hex()
