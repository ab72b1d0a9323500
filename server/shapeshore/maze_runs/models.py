"""Every write to these tables holds the row lock of its maze."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class MazeRun(Model):
    __tablename__ = "maze_runs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    maze_id: Mapped[UUID] = mapped_column(ForeignKey("mazes.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The user's local date at the start, which identifies the run's play.
    played_on: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Null until the run reaches the exit.
    time_ms: Mapped[int | None]
    coins_collected: Mapped[int | None]
    moves: Mapped[list[Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Replayed when the result is sent again. Null for a test run.
    response_body: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class MazePlay(Model):
    """One user's runs of one maze on one local date. The owner's runs have no row."""

    __tablename__ = "maze_plays"
    __table_args__ = (
        Index("ix_maze_plays_recent", "created_at", postgresql_where=text("is_recent")),
    )

    maze_id: Mapped[UUID] = mapped_column(
        ForeignKey("mazes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    played_on: Mapped[date] = mapped_column(primary_key=True)
    is_completed: Mapped[bool] = mapped_column(default=False)
    # Whether `Maze.recent_play_count` includes this row.
    is_recent: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class MazeBestRun(Model):
    """A user's fastest run of a maze: one row of its leaderboard."""

    __tablename__ = "maze_best_runs"
    __table_args__ = (Index(None, "maze_id", "time_ms", "achieved_at"),)

    maze_id: Mapped[UUID] = mapped_column(
        ForeignKey("mazes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    run_id: Mapped[UUID] = mapped_column(ForeignKey("maze_runs.id", ondelete="CASCADE"), index=True)
    time_ms: Mapped[int]
    achieved_at: Mapped[datetime]

    run: Mapped[MazeRun] = relationship()


class MazeTimeBucket(Model):
    """A histogram of `maze_best_runs`, so that a rank does not count every faster row."""

    __tablename__ = "maze_time_buckets"

    maze_id: Mapped[UUID] = mapped_column(
        ForeignKey("mazes.id", ondelete="CASCADE"), primary_key=True
    )
    # The inclusive lower bound of the bucket.
    start_ms: Mapped[int] = mapped_column(primary_key=True)
    runner_count: Mapped[int]


class MazeRating(Model):
    __tablename__ = "maze_ratings"

    maze_id: Mapped[UUID] = mapped_column(
        ForeignKey("mazes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    stars: Mapped[int]
