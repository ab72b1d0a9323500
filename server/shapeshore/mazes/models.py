from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, Sequence, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.accounts.models import User
from shapeshore.database import Model
from shapeshore.designs.models import Visibility

HARDEST_MIN_PLAY_COUNT = 20
LIST_SEQUENCE = Sequence("maze_list_sequence", metadata=Model.metadata)


class MazeStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    HIDDEN = "hidden"
    REMOVED = "removed"


def _build_list_index(name: str, *columns: Any, condition: str) -> Index:
    return Index(
        f"ix_mazes_list_{name}",
        *columns,
        postgresql_where=text(f"status = 'published' AND {condition}"),
    )


class Maze(Model):
    __tablename__ = "mazes"
    __table_args__ = (
        UniqueConstraint("owner_id", "change_sequence"),
        _build_list_index("new", "publish_sequence", condition="visibility = 'public'"),
        _build_list_index("featured", "feature_sequence", condition="featured_at IS NOT NULL"),
        _build_list_index(
            "class", "class_id", "publish_sequence", condition="class_id IS NOT NULL"
        ),
        _build_list_index(
            "popular", "recent_play_count", "publish_sequence", condition="recent_play_count > 0"
        ),
        _build_list_index(
            "hardest",
            "completion_rate",
            "publish_sequence",
            condition=f"play_count >= {HARDEST_MIN_PLAY_COUNT}",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Both are immutable once the status has left DRAFT.
    title: Mapped[str]
    layout: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[MazeStatus] = mapped_column(default=MazeStatus.DRAFT)
    # Incremented when the layout or the title changes, and by publishing.
    revision: Mapped[int]
    change_sequence: Mapped[int] = mapped_column(BigInteger)
    is_conflict_copy: Mapped[bool]
    created_at: Mapped[datetime]
    # The device's time of the edit that produced this revision, clamped to the server's time.
    updated_at: Mapped[datetime]

    # Set by publishing.
    layout_key: Mapped[UUID | None]
    visibility: Mapped[Visibility | None]
    class_id: Mapped[UUID | None]
    published_at: Mapped[datetime | None]
    publish_sequence: Mapped[int | None] = mapped_column(BigInteger)

    featured_at: Mapped[datetime | None]
    feature_sequence: Mapped[int | None] = mapped_column(BigInteger)
    # Who hid or removed the maze.
    hidden_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    # Totals of the tables in maze_runs, maintained under this row's lock.
    play_count: Mapped[int] = mapped_column(server_default="0")
    recent_play_count: Mapped[int] = mapped_column(server_default="0")
    completion_count: Mapped[int] = mapped_column(server_default="0")
    completion_rate: Mapped[float | None] = mapped_column(
        Computed("completion_count::double precision / NULLIF(play_count, 0)", persisted=True)
    )
    rating_sum: Mapped[int] = mapped_column(server_default="0")
    rating_count: Mapped[int] = mapped_column(server_default="0")
    best_ms: Mapped[int | None]
    creator_best_ms: Mapped[int | None]

    owner: Mapped[User] = relationship(foreign_keys=[owner_id])

    @property
    def rating_average(self) -> float | None:
        return self.rating_sum / self.rating_count if self.rating_count else None

    @property
    def is_public(self) -> bool:
        return self.status is MazeStatus.PUBLISHED and self.visibility is Visibility.PUBLIC

    @property
    def is_featured(self) -> bool:
        return self.featured_at is not None

    @property
    def can_owner_unhide(self) -> bool:
        return self.status is MazeStatus.HIDDEN and self.hidden_by_user_id == self.owner_id


class MazeTombstone(Model):
    """Tells the owner's other devices that a maze was deleted."""

    __tablename__ = "maze_tombstones"
    __table_args__ = (UniqueConstraint("owner_id", "change_sequence"),)

    maze_id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    change_sequence: Mapped[int] = mapped_column(BigInteger)
