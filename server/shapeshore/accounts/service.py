"""Account operations."""

import secrets
from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts import login_delay
from shapeshore.accounts.age import check_sign_up_age, compute_minor_until
from shapeshore.accounts.codes import generate_code
from shapeshore.accounts.models import DEFAULT_HERO_COUNT, Role, User
from shapeshore.accounts.passwords import hash_password, verify_password
from shapeshore.accounts.sessions import start_session
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.errors import ApiError
from shapeshore.text_filter import check_display_name

FRIEND_CODE_LENGTH = 8


class EmailTakenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(409, "email_taken", message, field_errors={"email": message})


@dataclass(frozen=True)
class Registration:
    email: str
    password: str = field(repr=False)
    display_name: str
    birth_year: int
    role: Role
    time_zone: str
    has_had_birthday: bool | None = None


@dataclass(frozen=True)
class AuthResult:
    token: str = field(repr=False)
    user: User


def sign_up(registration: Registration) -> AuthResult:
    check_display_name(registration.display_name)
    user = create_user(registration)
    token = start_session(user)
    db.session.commit()
    return AuthResult(token, user)


def create_user(registration: Registration) -> User:
    """Insert a user in the current transaction."""
    today = get_local_date(registration.time_zone)
    birth_year, has_had_birthday = registration.birth_year, registration.has_had_birthday
    check_sign_up_age(registration.role, birth_year, has_had_birthday, today)

    statement = (
        insert(User)
        .values(
            email=registration.email,
            password_hash=hash_password(registration.password),
            display_name=registration.display_name,
            role=registration.role,
            birth_year=birth_year,
            minor_until=compute_minor_until(birth_year, has_had_birthday, today),
            time_zone=registration.time_zone,
            default_hero_index=secrets.randbelow(DEFAULT_HERO_COUNT),
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    # No row is returned on a duplicate email (an error) or a duplicate friend code (a retry).
    while True:
        user = db.session.scalar(statement.values(friend_code=generate_code(FRIEND_CODE_LENGTH)))
        if user is not None:
            return user
        if find_user_by_email(registration.email):
            raise EmailTakenError("That email already has an account. Try signing in instead.")


def log_in(email: str, password: str) -> AuthResult:
    user = find_user_by_email(email)
    if user:
        # The lock serialises attempts, so that parallel requests cannot outrun the delay.
        lock_user(user)
        login_delay.check_login_delay(user)

    is_password_valid = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        if user:
            login_delay.record_failed_login(user)
            db.session.commit()
        raise ApiError(
            401, "invalid_credentials", "That email and password don't match. Have another go."
        )

    login_delay.clear_login_delay(user)
    token = start_session(user)
    db.session.commit()
    return AuthResult(token, user)


def update_user(
    user: User,
    *,
    default_hero_index: int | None = None,
    time_zone: str | None = None,
    celebrated_level: int | None = None,
) -> User:
    lock_user(user)
    if default_hero_index is not None:
        user.default_hero_index = default_hero_index
        user.clear_hero()
    if time_zone is not None:
        user.time_zone = time_zone
    if celebrated_level is not None:
        reached_level = min(celebrated_level, user.level_progress.level)
        user.celebrated_level = max(user.celebrated_level, reached_level)
    db.session.commit()
    return user


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def lock_user(user: User) -> None:
    """Reload `user` and hold its row lock until the transaction ends.

    Call it before modifying `user`. FOR NO KEY UPDATE serialises the user's writes without
    blocking inserts that only reference the row.
    """
    db.session.refresh(user, with_for_update={"key_share": True})
