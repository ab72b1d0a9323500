from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, Sequence, Text, UniqueConstraint, false, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import Model
from shapeshore.media.models import Media
from shapeshore.scenes.types import Module

MAX_TITLE_LENGTH = 40
SHARE_SEQUENCE = Sequence("design_share_sequence", metadata=Model.metadata)

_IS_SHARED = text("status = 'shared'")


class DesignStatus(StrEnum):
    DRAFT = "draft"
    SHARED = "shared"
    HIDDEN = "hidden"
    REMOVED = "removed"


class Visibility(StrEnum):
    PUBLIC = "public"
    CLASS = "class"


def _build_gallery_index(name: str, *column_names: str, condition: str = "") -> Index:
    """Index shared designs in the order of the New tab, after the equality `column_names`."""
    return Index(
        f"ix_designs_gallery_{name}",
        *column_names,
        "shared_at",
        "share_sequence",
        postgresql_where=text(f"{_IS_SHARED} AND {condition}") if condition else _IS_SHARED,
    )


class Design(Model):
    __tablename__ = "designs"
    __table_args__ = (
        UniqueConstraint("owner_id", "change_sequence"),
        Index(None, "owner_id", "challenge_id"),
        _build_gallery_index("new"),
        _build_gallery_index("owner", "owner_id"),
        _build_gallery_index("module", "shared_module"),
        _build_gallery_index("challenge", "challenge_id", condition="challenge_id IS NOT NULL"),
        _build_gallery_index("class", "class_id", condition="class_id IS NOT NULL"),
        Index(
            "ix_designs_gallery_featured",
            "featured_at",
            "share_sequence",
            postgresql_where=text("featured_at IS NOT NULL"),
        ),
        Index(
            "ix_designs_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where=_IS_SHARED,
        ),
        Index(None, "search_tags", postgresql_using="gin", postgresql_where=_IS_SHARED),
        Index(None, "remix_of_id", postgresql_where=text("remix_of_id IS NOT NULL")),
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
    # The server's time of receiving this revision.
    saved_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The published version, and all that other users see. Null until the first share.
    shared_snapshot_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("design_snapshots.id", ondelete="SET NULL", use_alter=True), index=True
    )
    visibility: Mapped[Visibility | None]
    # The audience when `visibility` is CLASS.
    class_id: Mapped[UUID | None]
    allow_remix: Mapped[bool] = mapped_column(server_default=false())
    # Set by the first share. Together they are the sort key of the New tab.
    shared_at: Mapped[datetime | None]
    share_sequence: Mapped[int | None] = mapped_column(BigInteger)
    featured_at: Mapped[datetime | None]
    # Who hid or removed the design.
    hidden_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The number of rows in `likes`, maintained in the transaction that changes them.
    like_count: Mapped[int] = mapped_column(server_default="0")
    # Derived from the shared snapshot, so that one index can filter and sort; see gallery.search.
    shared_module: Mapped[Module | None]
    search_text: Mapped[str | None]
    search_tags: Mapped[list[str] | None] = mapped_column(ARRAY(Text))

    remix_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("designs.id", ondelete="SET NULL"))
    # The three columns below outlive the original.
    remix_of_author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The original's model hash. First-save XP stays pending while the scene has it.
    remix_scene_hash: Mapped[str | None]
    # The only class to which a remix of a class-only design can be shared.
    remix_class_id: Mapped[UUID | None]

    owner: Mapped[User] = relationship(foreign_keys=[owner_id])
    scene: Mapped[Media] = relationship(foreign_keys=[scene_file_key])
    shared_snapshot: Mapped["DesignSnapshot | None"] = relationship(
        foreign_keys=[shared_snapshot_id], post_update=True
    )

    @property
    def is_original(self) -> bool:
        return not (self.is_duplicate or self.is_conflict_copy)

    @property
    def is_public(self) -> bool:
        return self.status is DesignStatus.SHARED and self.visibility is Visibility.PUBLIC

    @property
    def can_owner_unhide(self) -> bool:
        return self.status is DesignStatus.HIDDEN and self.hidden_by_user_id == self.owner_id

    @property
    def has_unshared_changes(self) -> bool:
        return self.shared_snapshot is not None and self.shared_snapshot.revision != self.revision

    @property
    def share(self) -> Self | None:
        """The object that ShareSchema serialises, or None before the first share."""
        return self if self.shared_snapshot else None

    @property
    def media_keys(self) -> set[str]:
        return {key for key in (self.scene_file_key, self.thumbnail_key) if key}


class DesignSnapshot(Model):
    """One revision of a design, as it was handed in or shared. Its foreign keys keep its media."""

    __tablename__ = "design_snapshots"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null once the design is deleted while an open report keeps the snapshot.
    design_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("designs.id", ondelete="SET NULL"), index=True
    )
    revision: Mapped[int]
    module: Mapped[Module]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(server_default="")
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    scene_file_key: Mapped[str] = mapped_column(ForeignKey("media.key"), index=True)
    thumbnail_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    bounds_mm: Mapped[dict[str, float]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def version(self) -> str:
        """Identifies what a viewer saw. The thumbnail is the one field that can be set later."""
        return f"{self.id.hex}-{int(self.thumbnail_key is not None)}"


class DesignTombstone(Model):
    """Tells the owner's other devices that a design was deleted."""

    __tablename__ = "design_tombstones"
    __table_args__ = (UniqueConstraint("owner_id", "change_sequence"),)

    design_id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    change_sequence: Mapped[int] = mapped_column(BigInteger)
