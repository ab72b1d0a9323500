from datetime import UTC, date, datetime, time
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import Model
from shapeshore.designs.models import DesignSnapshot

MAX_PLACEMENT = 3


class CompetitionStatus(StrEnum):
    UPCOMING = "upcoming"
    OPEN = "open"
    JUDGING = "judging"
    CLOSED = "closed"


class EntryStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    REMOVED = "removed"


class Competition(Model):
    __tablename__ = "competitions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The first day of the month.
    month: Mapped[date] = mapped_column(unique=True)
    theme: Mapped[str]
    description: Mapped[str]
    # The id of the built-in theme whose picture the app shows.
    art_id: Mapped[str]
    closes_at: Mapped[datetime]
    announced_at: Mapped[datetime | None]
    # The last status of which the entrants were notified.
    notified_status: Mapped[CompetitionStatus | None]

    @property
    def opens_at(self) -> datetime:
        return datetime.combine(self.month, time(), UTC)

    @property
    def status(self) -> CompetitionStatus:
        """Derived from the clock, so that the deadline does not depend on a worker."""
        if self.announced_at:
            return CompetitionStatus.CLOSED
        now = get_current_time()
        if now < self.opens_at:
            return CompetitionStatus.UPCOMING
        return CompetitionStatus.OPEN if now < self.closes_at else CompetitionStatus.JUDGING


class CompetitionEntry(Model):
    __tablename__ = "competition_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "competition_id"),
        UniqueConstraint("competition_id", "placement"),
        Index(None, "competition_id", "sequence"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The sort key of entry lists. A swap keeps it.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    competition_id: Mapped[UUID] = mapped_column(ForeignKey("competitions.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null once the design is deleted. The row stays, with its placement.
    design_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("designs.id", ondelete="SET NULL"), index=True
    )
    snapshot_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("design_snapshots.id", ondelete="SET NULL"), index=True
    )
    # False if entered under the under-13 rules. A later birthday does not widen the audience.
    is_public: Mapped[bool]
    status: Mapped[EntryStatus] = mapped_column(default=EntryStatus.VISIBLE)
    hidden_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # 1 to MAX_PLACEMENT. Only moderators read it before the competition's `announced_at`.
    placement: Mapped[int | None]
    entered_at: Mapped[datetime]

    competition: Mapped[Competition] = relationship()
    user: Mapped[User] = relationship(foreign_keys=[user_id])
    snapshot: Mapped[DesignSnapshot | None] = relationship()
