from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class XpReason(StrEnum):
    FIRST_SAVE = "first_save"
    CHALLENGE = "challenge"
    MAZE = "maze"
    COMPETITION = "competition"


class XpEntry(Model):
    """One award in the append-only ledger. The primary key prevents paying twice."""

    __tablename__ = "xp_entries"
    __table_args__ = (Index(None, "user_id", "earned_on"), Index(None, "user_id", "id"))

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    reason: Mapped[XpReason] = mapped_column(primary_key=True)
    # Not a foreign key: the entry outlives its source.
    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Orders a user's entries, which are inserted under their row lock.
    id: Mapped[int] = mapped_column(BigInteger, Identity())
    amount: Mapped[int]
    # The date in the user's time zone, which daily caps count by.
    earned_on: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
