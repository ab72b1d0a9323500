from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from shapeshore.mazes.layout import LayoutJson
from shapeshore.reports.models import ReportReason, TargetType
from shapeshore.visibility.policy import Maker


class DecisionAction(StrEnum):
    DISMISS = "dismiss"
    REMOVE = "remove"


class DecisionOutcome(StrEnum):
    APPLIED = "applied"
    ALREADY_DECIDED = "already_decided"


@dataclass(frozen=True)
class Decision:
    target_type: TargetType
    target_id: UUID
    action: DecisionAction
    report_id: UUID | None = None


@dataclass(frozen=True)
class ReasonCount:
    reason: ReportReason
    count: int


@dataclass(frozen=True)
class ReportedDesign:
    id: UUID | None
    title: str
    description: str
    tags: list[str]
    thumbnail_path: str | None
    scene_path: str | None


@dataclass(frozen=True)
class ReportedMaze:
    id: UUID | None
    title: str
    layout: LayoutJson


@dataclass(frozen=True)
class QueueItem:
    target_type: TargetType
    target_id: UUID
    report_id: UUID
    report_count: int
    reasons: list[ReasonCount]
    first_reported_at: datetime
    author: Maker
    design: ReportedDesign | None
    maze: ReportedMaze | None
    comment_body: str | None


@dataclass(frozen=True)
class QueuePage:
    items: list[QueueItem]
    next_cursor: str | None
