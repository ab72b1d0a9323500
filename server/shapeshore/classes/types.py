from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from shapeshore.moderation.types import ReportedDesign, ReportedMaze
from shapeshore.reports.models import ReportReason, TargetType
from shapeshore.visibility.policy import Maker


@dataclass(frozen=True)
class ClassSummary:
    id: UUID
    name: str
    join_code: str
    joining_closes_at: datetime | None
    is_joining_open: bool
    is_archived: bool
    is_push_enabled: bool
    student_count: int
    pending_count: int
    created_at: datetime


@dataclass(frozen=True)
class SignInCard:
    student: Maker
    label: str
    # None, like `picture_ids`, unless the class's teacher manages this sign-in.
    login_code: str | None
    picture_ids: list[str] | None = field(repr=False)


@dataclass(frozen=True)
class ClassReport:
    id: UUID
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    created_at: datetime
    author: Maker
    reporter: Maker | None
    design: ReportedDesign | None
    maze: ReportedMaze | None
    comment_body: str | None
    is_seen: bool
    can_hide: bool
    is_hidden: bool


@dataclass(frozen=True)
class ClassReportPage:
    reports: list[ClassReport]
    next_cursor: str | None
    unseen_count: int
