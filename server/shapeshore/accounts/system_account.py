"""The account that owns the starter designs. It has no email or password, so no login."""

from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts.models import Role, User
from shapeshore.database import db

SYSTEM_USER_ID = UUID("00000000-0000-4000-8000-000000000001")
SYSTEM_DISPLAY_NAME = "Shapeshore"


def ensure_system_user() -> User:
    """Return the system account, inserting it in the current transaction if it is missing."""
    db.session.execute(
        insert(User)
        .values(
            id=SYSTEM_USER_ID,
            display_name=SYSTEM_DISPLAY_NAME,
            role=Role.MAKER,
            birth_year=1970,
            minor_until=date(1984, 1, 1),
            time_zone="UTC",
            default_hero_index=0,
            # Longer than a generated code, so that no user can hold or enter it.
            friend_code="SHAPESHORE",
        )
        .on_conflict_do_nothing()
    )
    return db.session.get_one(User, SYSTEM_USER_ID)
