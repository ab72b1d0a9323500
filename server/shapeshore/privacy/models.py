from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.database import Model


class ExportStatus(StrEnum):
    PREPARING = "preparing"
    READY = "ready"
    FAILED = "failed"


class DataExport(Model):
    """An archive of one user's data, which only its requester can download."""

    __tablename__ = "data_exports"
    __table_args__ = (UniqueConstraint("user_id", "requester_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The user, or the teacher who manages their sign-in.
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PREPARING)
    percent: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null until the status is READY.
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    expires_at: Mapped[datetime]


class AccountDeletion(Model):
    """A deletion's progress. The row outlives the user, so that their devices can learn of it."""

    __tablename__ = "account_deletions"

    # SHA-256 of the user's id, which only a holder of that id can match.
    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
    # Null once the deletion is complete.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    processed_row_count: Mapped[int] = mapped_column(default=0)
    # Null before the job has counted the rows, and after it has finished.
    total_row_count: Mapped[int | None]

    @property
    def is_complete(self) -> bool:
        return self.user_id is None

    @property
    def percent(self) -> int:
        if self.is_complete:
            return 100
        return min(99, 100 * self.processed_row_count // (self.total_row_count or 1))
