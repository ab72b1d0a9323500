"""Inputs and results of the maze operations."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.designs.models import Visibility
from shapeshore.maze_runs.models import MazeRun
from shapeshore.maze_runs.replay import Move
from shapeshore.mazes.layout import LayoutJson
from shapeshore.mazes.models import Maze
from shapeshore.sync.conflicts import SaveOutcome
from shapeshore.visibility.policy import Maker


class MazeTab(StrEnum):
    FEATURED = "featured"
    NEW = "new"
    POPULAR = "popular"
    HARDEST = "hardest"
    CLASS = "class"


@dataclass(frozen=True)
class MazeVersion:
    title: str
    layout: LayoutJson
    updated_at: datetime

    def has_same_content(self, maze: Maze) -> bool:
        return (self.title, self.layout) == (maze.title, maze.layout)


@dataclass(frozen=True)
class SaveResult:
    outcome: SaveOutcome
    maze: Maze | None
    conflict_copy: Maze | None = None


@dataclass(frozen=True)
class MazeChangePage:
    mazes: list[Maze]
    deleted_ids: list[UUID]
    next_cursor: str
    has_more: bool


@dataclass(frozen=True)
class PublishRequest:
    title: str
    visibility: Visibility
    moves: Sequence[Move]
    class_id: UUID | None = None
    revision: int | None = None


@dataclass(frozen=True)
class PublishResult:
    maze: Maze
    xp_awarded: int
    user: User


@dataclass(frozen=True)
class MazeCard:
    id: UUID
    title: str
    layout: LayoutJson
    author: Maker
    is_own: bool
    is_featured: bool
    rating_average: float | None
    rating_count: int
    play_count: int
    completion_rate: float | None
    best_ms: int | None
    my_best_ms: int | None


@dataclass(frozen=True)
class MazePage:
    mazes: list[MazeCard]
    next_cursor: str | None


@dataclass(frozen=True)
class MazePermissions:
    can_rate: bool
    can_report: bool
    can_moderate: bool
    can_feature: bool
    hide_class_id: UUID | None


@dataclass(frozen=True)
class MazeDetail(MazeCard):
    visibility: Visibility | None
    creator_best_ms: int | None
    my_stars: int | None
    my_best_run: MazeRun | None
    permissions: MazePermissions
