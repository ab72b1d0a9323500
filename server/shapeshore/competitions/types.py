from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.competitions.models import Competition, EntryStatus
from shapeshore.visibility.policy import Maker


class EntryAudience(StrEnum):
    PUBLIC = "public"
    CLASS = "class"
    MODERATORS = "moderators"


@dataclass(frozen=True)
class EntryView:
    id: UUID
    competition_id: UUID
    # Set for the entrant only.
    design_id: UUID | None
    # These four are None once the design is deleted.
    title: str | None
    version: str | None
    thumbnail_path: str | None
    scene_path: str | None
    author: Maker
    is_own: bool
    status: EntryStatus
    placement: int | None
    hide_class_id: UUID | None


@dataclass(frozen=True)
class EntryPage:
    entries: list[EntryView]
    next_cursor: str | None


@dataclass(frozen=True)
class Winner:
    placement: int
    author: Maker
    entry: EntryView | None


@dataclass(frozen=True)
class CompetitionView:
    competition: Competition
    entry_count: int
    my_entry: EntryView | None
    winners: list[Winner]
    can_enter: bool
    entry_audience: EntryAudience


@dataclass(frozen=True)
class CompetitionPage:
    competitions: list[CompetitionView]
    next_cursor: str | None


@dataclass(frozen=True)
class EntryResult:
    entry: EntryView
    xp_awarded: int
    user: User


@dataclass(frozen=True)
class CompetitionFields:
    theme: str
    description: str
    art_id: str
    closes_at: datetime
