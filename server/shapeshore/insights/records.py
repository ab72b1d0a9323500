"""The rows behind the analytics and the CSV, read in a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from shapeshore.assignments.models import IS_ASSIGNED, Assignment
from shapeshore.assignments.progress import select_progress
from shapeshore.assignments.views import select_assignments
from shapeshore.challenges.models import Challenge, ChallengeSubmission
from shapeshore.classes.models import MemberStatus, SchoolClass
from shapeshore.dashboard.students import list_student_rows
from shapeshore.dashboard.types import StudentRow
from shapeshore.database import db
from shapeshore.visibility.teaching import build_submission_filter

ResultRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class StudentRecord:
    student: StudentRow
    # Rows of `select_progress`, by assignment id.
    progress: dict[UUID, ResultRow]
    # Since joining, oldest first.
    submissions: list[ResultRow]


def list_active_assignments(school_class: SchoolClass) -> Sequence[Assignment]:
    return db.session.scalars(select_assignments(school_class).where(IS_ASSIGNED)).all()


def list_student_records(school_class: SchoolClass) -> list[StudentRecord]:
    """Return the active students, in order of label or else display name."""
    students = [row for row in list_student_rows(school_class) if row.status is MemberStatus.ACTIVE]
    students.sort(key=lambda student: (student.label or student.display_name).casefold())

    progress: defaultdict[UUID | None, dict[UUID, ResultRow]] = defaultdict(dict)
    for row in db.session.execute(select_progress(school_class)):
        progress[row.user_id][row.assignment_id] = row

    submissions: defaultdict[UUID | None, list[ResultRow]] = defaultdict(list)
    for row in db.session.execute(
        select(
            ChallengeSubmission.user_id,
            ChallengeSubmission.results,
            ChallengeSubmission.has_star,
            ChallengeSubmission.reflection_preset_ids,
            Challenge.template_id,
        )
        .join(ChallengeSubmission.challenge)
        .where(build_submission_filter(school_class.id))
        .order_by(ChallengeSubmission.id)
    ):
        submissions[row.user_id].append(row)
    return [StudentRecord(row, progress[row.id], submissions[row.id]) for row in students]


def count_goals(submissions: Sequence[ResultRow]) -> tuple[int, int]:
    """Return the number of goals met, and the number of goals."""
    outcomes = [result["is_met"] for submission in submissions for result in submission.results]
    return sum(outcomes), len(outcomes)
