"""Assignments and lessons as a teacher reads them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from shapeshore.assignments.models import AssignmentFeedback
from shapeshore.assignments.progress import AssignmentStatus
from shapeshore.assignments.units import Unit, UnitPosition
from shapeshore.challenges.models import ChallengeTemplate
from shapeshore.visibility.policy import Maker


@dataclass(frozen=True)
class TemplateView:
    """A template in the shape that BriefSchema serialises."""

    template: ChallengeTemplate

    @property
    def terms(self) -> ChallengeTemplate:
        return self.template


@dataclass(frozen=True)
class LessonLibrary:
    today_template_id: UUID
    templates: Sequence[TemplateView]
    units: Sequence[Unit]


@dataclass(frozen=True)
class AssignmentSummary:
    id: UUID
    challenge_id: UUID
    template: ChallengeTemplate
    due_date: date
    unit: UnitPosition | None
    student_count: int
    submitted_count: int
    late_count: int


@dataclass(frozen=True)
class SubmittedDesign:
    title: str
    scene_path: str | None
    thumbnail_path: str | None


@dataclass(frozen=True)
class SubmittedWork:
    submitted_at: datetime
    is_late: bool
    is_before_joining: bool
    has_star: bool
    criteria: list[dict[str, Any]]
    results: list[dict[str, Any]]
    reflection: dict[str, Any] | None
    design: SubmittedDesign | None


@dataclass(frozen=True)
class StudentProgress:
    user_id: UUID
    maker: Maker
    label: str
    status: AssignmentStatus
    submission: SubmittedWork | None
    feedback: AssignmentFeedback | None


@dataclass(frozen=True)
class AssignmentDetail:
    assignment: AssignmentSummary
    students: Sequence[StudentProgress]
