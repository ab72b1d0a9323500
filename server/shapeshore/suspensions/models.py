from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class SuspensionReason(StrEnum):
    UNKIND = "unkind"
    UNSUITABLE = "unsuitable"
    PERSONAL_INFO = "personal_info"
    UNFAIR = "unfair"
    ACCOUNT_SAFETY = "account_safety"


class Suspension(Model):
    """Exists while its user is suspended. The audit log holds the history."""

    __tablename__ = "suspensions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    reason: Mapped[SuspensionReason]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
