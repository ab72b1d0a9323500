"""Inputs and results of the design operations."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.designs.models import Design, Visibility
from shapeshore.scenes.types import Module
from shapeshore.sync.conflicts import DeleteOutcome, SaveOutcome


class ThumbnailOutcome(StrEnum):
    SAVED = "saved"
    IGNORED = "ignored"


@dataclass(frozen=True)
class SaveRequest:
    mutation_id: UUID
    base_revision: int
    module: Module
    title: str
    scene_file_key: str
    bounds_mm: dict[str, float]
    updated_at: datetime
    duplicate_of_id: UUID | None = None
    challenge_id: UUID | None = None


@dataclass(frozen=True)
class ShareRequest:
    title: str
    description: str
    tags: Sequence[str]
    visibility: Visibility
    allow_remix: bool
    cover_key: str | None = None
    revision: int | None = None
    class_id: UUID | None = None


@dataclass(frozen=True)
class SaveResult:
    outcome: SaveOutcome
    user: User
    design: Design | None
    conflict_copy: Design | None = None
    xp_awarded: int = 0


@dataclass(frozen=True)
class DeleteResult:
    outcome: DeleteOutcome
    design: Design | None = None


@dataclass(frozen=True)
class ChangePage:
    designs: list[Design]
    deleted_ids: list[UUID]
    next_cursor: str
    has_more: bool
