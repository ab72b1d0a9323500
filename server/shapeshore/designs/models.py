from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.clock import get_current_time
from shapeshore.database import Model
from shapeshore.media.models import Media
from shapeshore.scenes.types import Module

MAX_TITLE_LENGTH = 40


class DesignStatus(StrEnum):
    DRAFT = "draft"
    SHARED = "shared"
    HIDDEN = "hidden"
    REMOVED = "removed"


class MutationKind(StrEnum):
    SAVE = "save"
    DELETE = "delete"


class Design(Model):
    __tablename__ = "designs"
    __table_args__ = (
        UniqueConstraint("owner_id", "change_sequence"),
        Index(None, "owner_id", "challenge_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    module: Mapped[Module]
    title: Mapped[str]
    status: Mapped[DesignStatus] = mapped_column(default=DesignStatus.DRAFT)
    # Incremented only when the scene content or the title changes.
    revision: Mapped[int]
    change_sequence: Mapped[int] = mapped_column(BigInteger)
    scene_file_key: Mapped[str] = mapped_column(ForeignKey("media.key"), index=True)
    thumbnail_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    bounds_mm: Mapped[dict[str, float]] = mapped_column(JSONB)
    challenge_id: Mapped[UUID | None] = mapped_column(ForeignKey("challenges.id"))
    is_conflict_copy: Mapped[bool]
    is_duplicate: Mapped[bool] = mapped_column(server_default=false())
    # True until the first non-empty save, whether or not the daily cap lets that save pay.
    is_first_save_xp_pending: Mapped[bool]
    created_at: Mapped[datetime]
    # The device's time of the edit that produced this revision, clamped to the server's time.
    updated_at: Mapped[datetime]

    scene: Mapped[Media] = relationship(foreign_keys=[scene_file_key])

    @property
    def is_original(self) -> bool:
        return not (self.is_duplicate or self.is_conflict_copy)

    @property
    def media_keys(self) -> set[str]:
        return {key for key in (self.scene_file_key, self.thumbnail_key) if key}


class DesignSnapshot(Model):
    """One revision of a design, as it was handed in. Its foreign keys keep its media."""

    __tablename__ = "design_snapshots"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    design_id: Mapped[UUID] = mapped_column(ForeignKey("designs.id"), index=True)
    revision: Mapped[int]
    module: Mapped[Module]
    title: Mapped[str]
    scene_file_key: Mapped[str] = mapped_column(ForeignKey("media.key"), index=True)
    thumbnail_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    bounds_mm: Mapped[dict[str, float]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DesignTombstone(Model):
    """Tells the owner's other devices that a design was deleted."""

    __tablename__ = "design_tombstones"
    __table_args__ = (UniqueConstraint("owner_id", "change_sequence"),)

    design_id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    change_sequence: Mapped[int] = mapped_column(BigInteger)


class DesignMutation(Model):
    """The response to a completed write, replayed when its mutation id is repeated."""

    __tablename__ = "design_mutations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[MutationKind]
    design_id: Mapped[UUID]
    response_body: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
