from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from shapeshore.accounts.models import AccountType
from shapeshore.classes.models import MemberStatus
from shapeshore.mazes.layout import LayoutJson
from shapeshore.scenes.types import Module
from shapeshore.visibility.policy import Maker

Item = TypeVar("Item")


@dataclass(frozen=True, kw_only=True)
class StudentRow(Maker):
    """A pending member is not yet a student, so their row keeps the default values."""

    account_type: AccountType
    status: MemberStatus
    label: str
    joined_at: datetime
    completed_count: int = 0
    last_active_at: datetime | None = None
    login_code: str | None = None
    login_delayed_until: datetime | None = None


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class ViewableDesign:
    id: UUID | None
    title: str
    module: Module
    scene_path: str | None
    thumbnail_path: str | None


@dataclass(frozen=True)
class StudentDesign(ViewableDesign):
    updated_at: datetime


@dataclass(frozen=True)
class StudentPost(ViewableDesign):
    description: str
    shared_at: datetime | None
    is_hidden: bool


@dataclass(frozen=True)
class StudentMaze:
    id: UUID
    title: str
    layout: LayoutJson
    play_count: int
    published_at: datetime | None
    is_hidden: bool


@dataclass(frozen=True)
class StudentSubmission:
    id: int
    title: str
    design: ViewableDesign | None
    criteria: list[dict[str, Any]]
    results: list[dict[str, Any]]
    has_star: bool
    reflection: dict[str, Any]
    submitted_at: datetime


@dataclass(frozen=True)
class StudentComment:
    id: UUID
    body: str
    design_title: str | None
    created_at: datetime
    is_hidden: bool
