"""A wrong credential is refused with 403, because a 401 would end the app's session."""

from collections.abc import Sequence
from typing import NoReturn

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from shapeshore.accounts import login_delay
from shapeshore.accounts.age import EmailEligibility, get_email_eligibility
from shapeshore.accounts.models import AccountType, LoginSession, User
from shapeshore.accounts.passwords import hash_password, verify_password
from shapeshore.accounts.service import EmailTakenError, lock_user
from shapeshore.class_accounts.pictures import verify_pictures
from shapeshore.classes.events import publish_membership_changed, publish_student_changed
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.errors import ApiError, InvalidRequestError
from shapeshore.password_reset.models import PasswordResetCode
from shapeshore.text_filter import check_display_name


def change_display_name(user: User, display_name: str) -> User:
    lock_user(user)
    _check_email_account(user)
    check_display_name(display_name)
    user.display_name = display_name
    _publish_user_changed(user)
    db.session.commit()
    return user


def change_password(session: LoginSession, current_password: str, new_password: str) -> None:
    """Also revoke any reset code, and every session but `session`."""
    user = session.user
    lock_user(user)
    _check_email_account(user)
    login_delay.check_login_delay(user)
    if not verify_password(current_password, user.password_hash):
        _refuse_credential(user, "currentPassword", "That isn't your password. Have another go.")

    db.session.execute(delete(PasswordResetCode).filter_by(user_id=user.id))
    _replace_password(session, new_password)
    db.session.commit()


def add_email(
    session: LoginSession,
    email: str,
    password: str,
    picture_ids: Sequence[str],
    has_had_birthday: bool | None = None,
) -> User:
    """Convert a class account to an email account. A repeat returns it unchanged."""
    user = session.user
    lock_user(user)
    if user.email == email:
        return user
    _check_eligibility(user, has_had_birthday)
    login_delay.check_login_delay(user)
    if not verify_pictures(user, picture_ids):
        _refuse_credential(user, "pictureIds", "Those aren't quite your pictures. Have another go!")

    user.email = email
    user.login_code = user.picture_hash = user.join_mutation_id = None
    user.minor_until = min(user.minor_until, get_local_date(user.time_zone))
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        raise EmailTakenError("That email already has an account. Use another one.") from error
    _replace_password(session, password)
    db.session.commit()
    return user


def _check_email_account(user: User) -> None:
    if user.account_type is not AccountType.EMAIL:
        raise ApiError(403, "email_account_required", "Class accounts can't change that.")


def _check_eligibility(user: User, has_had_birthday: bool | None) -> None:
    if user.account_type is not AccountType.CLASS:
        raise ApiError(409, "email_already_set", "Your account already has an email.")
    eligibility = get_email_eligibility(user)
    if eligibility is EmailEligibility.AFTER_BIRTHDAY and has_had_birthday is None:
        raise InvalidRequestError({"hasHadBirthday": "Have you had your birthday this year?"})
    if eligibility is EmailEligibility.NONE or (
        eligibility is EmailEligibility.AFTER_BIRTHDAY and not has_had_birthday
    ):
        raise ApiError(403, "underage", "You can add an email once you are 13.")


def _refuse_credential(user: User, field_name: str, message: str) -> NoReturn:
    login_delay.record_failed_login(user)
    db.session.commit()
    raise ApiError(403, "invalid_credentials", message, field_errors={field_name: message})


def _replace_password(session: LoginSession, password: str) -> None:
    user = session.user
    user.password_hash = hash_password(password)
    login_delay.clear_login_delay(user)
    db.session.execute(
        delete(LoginSession).where(LoginSession.user_id == user.id, LoginSession.id != session.id)
    )
    _publish_user_changed(user)


def _publish_user_changed(user: User) -> None:
    """Make the user's devices refetch, which also shows a revoked one its 401."""
    publish_membership_changed(user.id)
    publish_student_changed(user.id)
