"""Server-side login sessions with a sliding expiry."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import delete, select, update

from shapeshore.accounts.models import LoginSession, User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.suspensions.errors import find_suspension_error

SESSION_ID_CLAIM = "sid"
SESSION_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(days=1)
ACTIVITY_INTERVAL = timedelta(minutes=5)


def start_session(user: User) -> str:
    """Add a session to the current transaction and return its token, unless suspended."""
    if error := find_suspension_error(user.id, 403):
        raise error
    session = LoginSession(id=uuid4(), user=user, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    user.last_active_at = get_current_time()
    claims = {SESSION_ID_CLAIM: str(session.id)}
    return str(create_access_token(str(user.id), additional_claims=claims))


def resume_session(session_id: UUID) -> LoginSession | None:
    """Return the session if it is active, renewing it at most once per RENEWAL_INTERVAL."""
    now = get_current_time()
    session = db.session.get(LoginSession, session_id)
    if session is None or session.expires_at <= now:
        return None

    renewed_expiry = now + SESSION_LIFETIME
    if renewed_expiry - session.expires_at >= RENEWAL_INTERVAL:
        # Unlike an ORM flush, this statement tolerates a concurrent logout.
        db.session.execute(
            update(LoginSession).filter_by(id=session_id).values(expires_at=renewed_expiry)
        )
        db.session.commit()
    _record_activity(session.user, now)
    return session


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(LoginSession).filter_by(id=session_id))
    db.session.commit()


def revoke_user_sessions(user_id: UUID) -> None:
    """Delete all of the user's sessions in the current transaction."""
    db.session.execute(delete(LoginSession).filter_by(user_id=user_id))


def delete_expired_sessions() -> None:
    db.session.execute(delete(LoginSession).where(LoginSession.expires_at <= get_current_time()))
    db.session.commit()


def _record_activity(user: User, now: datetime) -> None:
    """Write `last_active_at` at most once per ACTIVITY_INTERVAL, and never wait for a lock."""
    if user.last_active_at and now - user.last_active_at < ACTIVITY_INTERVAL:
        return
    unlocked_id = (
        select(User.id).filter_by(id=user.id).with_for_update(key_share=True, skip_locked=True)
    )
    db.session.execute(
        update(User)
        .where(User.id.in_(unlocked_id))
        .values(last_active_at=now)
        .execution_options(synchronize_session=False)
    )
    db.session.commit()
