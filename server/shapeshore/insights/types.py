"""A class's analytics, as its teacher reads them."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from shapeshore.dashboard.types import StudentRow


class Framework(StrEnum):
    """TOPICS groups by `curriculum_tag`. The others are keys of a template's `curriculum`."""

    TOPICS = "topics"
    ENGLAND = "england"
    AUSTRALIA = "australia"
    NGSS = "ngss"


class HelpReasonType(StrEnum):
    OVERDUE = "overdue"
    INACTIVE = "inactive"
    MISSED_GOALS = "missed_goals"
    FINDS_TRICKY = "finds_tricky"


@dataclass(frozen=True)
class WeekActivity:
    start_date: date
    active_student_count: int
    submission_count: int


@dataclass(frozen=True)
class AssignmentCompletion:
    id: UUID
    title: str
    due_date: date
    submitted_count: int
    in_progress_count: int
    late_count: int
    not_started_count: int


@dataclass(frozen=True)
class CoverageItem:
    framework: Framework
    name: str
    student_count: int


@dataclass(frozen=True)
class HelpReason:
    type: HelpReasonType
    count: int


@dataclass(frozen=True)
class StudentNeedingHelp:
    student: StudentRow
    reasons: list[HelpReason]


@dataclass(frozen=True)
class ClassInsights:
    student_count: int
    weeks: list[WeekActivity]
    assignments: list[AssignmentCompletion]
    coverage: list[CoverageItem]
    students_needing_help: list[StudentNeedingHelp]
