from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.clock import get_current_time, get_local_date
from shapeshore.database import Model
from shapeshore.xp.levels import LevelProgress, compute_level_progress

DEFAULT_HERO_COUNT = 6


class Role(StrEnum):
    MAKER = "maker"
    TEACHER = "teacher"
    MODERATOR = "moderator"


class AccountType(StrEnum):
    EMAIL = "email"
    CLASS = "class"


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Both are null for a class account and for the system account.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # Set for a class account only; see class_accounts.
    login_code: Mapped[str | None] = mapped_column(unique=True)
    picture_hash: Mapped[str | None]
    join_mutation_id: Mapped[UUID | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    birth_year: Mapped[int]
    # The first date on which the user is known to be at least 13.
    minor_until: Mapped[date]
    time_zone: Mapped[str]
    default_hero_index: Mapped[int]
    hero_design_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("designs.id", ondelete="SET NULL", use_alter=True), index=True
    )
    # That design's part ids and colours, so that a list reads no scene; see heroes.appearance.
    hero: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    friend_code: Mapped[str] = mapped_column(unique=True)
    # The sum of the user's ledger entries, maintained by xp.service.award_xp.
    xp: Mapped[int] = mapped_column(default=0)
    # The highest level whose level-up the app has shown, on any device.
    celebrated_level: Mapped[int] = mapped_column(server_default="1")
    # The date and end of the latest day with a first-save award; see xp.daily_cap.
    xp_cap_date: Mapped[date | None]
    xp_cap_ends_at: Mapped[datetime | None]
    # The sequence number of the user's latest design or maze change; see sync.changes.
    design_change_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    failed_login_count: Mapped[int] = mapped_column(default=0)
    login_delayed_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Accurate to sessions.ACTIVITY_INTERVAL.
    last_active_at: Mapped[datetime | None]

    @property
    def account_type(self) -> AccountType:
        return AccountType.CLASS if self.login_code else AccountType.EMAIL

    @property
    def is_under_thirteen(self) -> bool:
        return get_local_date(self.time_zone) < self.minor_until

    @property
    def is_minor(self) -> bool:
        """Whether the under-13 rules apply, which they do to a class account of any age."""
        return self.account_type is AccountType.CLASS or self.is_under_thirteen

    @property
    def level_progress(self) -> LevelProgress:
        return compute_level_progress(self.xp)

    def clear_hero(self) -> None:
        self.hero_design_id = None
        self.hero = None


class LoginSession(Model):
    """One signed-in device. A token is valid only while its row exists and has not expired."""

    __tablename__ = "login_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # Set while the user has opted in on this device; see push.service.
    push_token: Mapped[str | None] = mapped_column(unique=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
