from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model
from shapeshore.reports.models import TargetType


class AuditAction(StrEnum):
    DISMISS = "dismiss"
    REMOVE = "remove"
    FEATURE = "feature"
    UNFEATURE = "unfeature"


class AuditEntry(Model):
    """A moderator's or teacher's action, written in the transaction that applies it."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[AuditAction]
    target_type: Mapped[TargetType]
    # Not a foreign key: the entry outlives its target.
    target_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
