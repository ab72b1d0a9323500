"""Server-side login sessions with a sliding expiry."""

from datetime import timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import delete, update

from shapeshore.accounts.models import LoginSession, User
from shapeshore.clock import get_current_time
from shapeshore.database import db

SESSION_ID_CLAIM = "sid"
SESSION_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(days=1)


def start_session(user: User) -> str:
    """Add a session to the current transaction and return its token."""
    session = LoginSession(id=uuid4(), user=user, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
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
    return session


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(LoginSession).filter_by(id=session_id))
    db.session.commit()


def delete_expired_sessions() -> None:
    db.session.execute(delete(LoginSession).where(LoginSession.expires_at <= get_current_time()))
    db.session.commit()
