"""A device token is a column of its login session, so every revocation also deletes it."""

from collections.abc import Iterable

from sqlalchemy import exists, func, select, update

from shapeshore.accounts.models import LoginSession, User
from shapeshore.classes.memberships import IS_ACTIVE_MEMBER, IS_UNARCHIVED
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.database import db
from shapeshore.errors import ApiError


def is_push_allowed(user: User) -> bool:
    """A minor needs an active membership of an unarchived class that has push enabled."""
    if not user.is_minor:
        return True
    has_enabled_class = exists().where(
        ClassMember.user_id == user.id,
        ClassMember.class_id == SchoolClass.id,
        SchoolClass.is_push_enabled,
        IS_ACTIVE_MEMBER,
        IS_UNARCHIVED,
    )
    return db.session.scalars(select(has_enabled_class)).one()


def store_token(session: LoginSession, token: str) -> None:
    """Move `token` from any other session, since an offline sign-out revokes nothing."""
    _lock_key(str(session.user_id))
    if not is_push_allowed(session.user):
        raise ApiError(403, "push_not_allowed", "Your teacher hasn't turned alerts on yet.")
    _lock_key(token)
    db.session.execute(update(LoginSession).filter_by(push_token=token).values(push_token=None))
    db.session.execute(update(LoginSession).filter_by(id=session.id).values(push_token=token))
    db.session.commit()


def delete_token(session: LoginSession) -> None:
    db.session.execute(update(LoginSession).filter_by(id=session.id).values(push_token=None))
    db.session.commit()


def delete_disallowed_tokens(users: Iterable[User]) -> None:
    """Apply a change of class or membership in the current transaction. Order `users` by id."""
    for user in users:
        _lock_key(str(user.id))
        if not is_push_allowed(user):
            db.session.execute(
                update(LoginSession).filter_by(user_id=user.id).values(push_token=None)
            )


def _lock_key(key: str) -> None:
    """Serialise the transactions that change the tokens of one user, or one token."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"push:{key}", 0))))
