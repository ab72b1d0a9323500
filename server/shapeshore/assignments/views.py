"""A teacher's reads. The number of queries depends on neither students nor assignments."""

from collections import Counter, defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, select
from sqlalchemy.orm import contains_eager

from shapeshore.accounts.models import User
from shapeshore.assignments.models import IS_ASSIGNED, Assignment, AssignmentFeedback
from shapeshore.assignments.progress import AssignmentStatus, select_progress
from shapeshore.assignments.types import (
    AssignmentDetail,
    AssignmentSummary,
    StudentProgress,
    SubmittedDesign,
    SubmittedWork,
)
from shapeshore.assignments.units import find_unit_position
from shapeshore.challenges.models import Challenge, ChallengeSubmission
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.database import db
from shapeshore.designs.models import DesignSnapshot
from shapeshore.errors import NotFoundError
from shapeshore.media.paths import build_media_path
from shapeshore.visibility import teaching
from shapeshore.visibility.policy import present_maker
from shapeshore.visibility.viewer import load_class_viewer


def select_assignments(school_class: SchoolClass) -> Select[Assignment]:
    """Select the class's assignments, withdrawn ones too, with challenge and template loaded."""
    return (
        select(Assignment)
        .join(Assignment.challenge)
        .options(contains_eager(Assignment.challenge))
        .where(Challenge.class_id == school_class.id)
        .order_by(Assignment.due_date, Assignment.created_at, Assignment.id)
    )


def get_assignment(school_class: SchoolClass, assignment_id: UUID) -> Assignment:
    """Raise NotFoundError unless `assignment_id` belongs to the class and is not withdrawn."""
    assignment = db.session.scalar(
        select_assignments(school_class).where(Assignment.id == assignment_id, IS_ASSIGNED)
    )
    if assignment is None:
        raise NotFoundError
    return assignment


def list_assignments(school_class: SchoolClass) -> list[AssignmentSummary]:
    """Not paged: a class has at most one assignment per template."""
    progress = select_progress(school_class).subquery()
    group_columns = (progress.c.assignment_id, progress.c.status)
    status_counts: defaultdict[UUID, Counter[str]] = defaultdict(Counter)
    for assignment_id, status, student_count in db.session.execute(
        select(*group_columns, func.count()).group_by(*group_columns)
    ):
        status_counts[assignment_id][status] = student_count
    return [
        _build_summary(assignment, status_counts[assignment.id])
        for assignment in db.session.scalars(select_assignments(school_class).where(IS_ASSIGNED))
    ]


def load_assignment_detail(school_class: SchoolClass, assignment_id: UUID) -> AssignmentDetail:
    assignment = get_assignment(school_class, assignment_id)
    viewer = load_class_viewer(school_class)
    students = [
        StudentProgress(
            user_id=row.User.id,
            maker=present_maker(viewer, row.User),
            label=row.label,
            status=AssignmentStatus(row.status),
            submission=_present_submission(row) if row.ChallengeSubmission else None,
            feedback=row.AssignmentFeedback,
        )
        for row in db.session.execute(_select_students(school_class, assignment))
    ]
    students.sort(key=lambda student: (student.label or student.maker.display_name).casefold())
    status_counts: Counter[str] = Counter(student.status for student in students)
    return AssignmentDetail(_build_summary(assignment, status_counts), students)


def _select_students(school_class: SchoolClass, assignment: Assignment) -> Select[*tuple[Any, ...]]:
    progress = select_progress(school_class).where(Assignment.id == assignment.id).subquery()
    return (
        select(
            User,
            ClassMember.label,
            teaching.build_submission_filter(school_class.id).label("is_work_visible"),
            progress.c.status,
            progress.c.submitted_at,
            progress.c.is_submitted_late,
            ChallengeSubmission,
            DesignSnapshot,
            AssignmentFeedback,
        )
        .select_from(progress)
        .join(User, User.id == progress.c.user_id)
        .join(
            ClassMember,
            and_(ClassMember.class_id == school_class.id, ClassMember.user_id == User.id),
        )
        .outerjoin(ChallengeSubmission, ChallengeSubmission.id == progress.c.submission_id)
        .outerjoin(
            DesignSnapshot,
            and_(
                DesignSnapshot.id == ChallengeSubmission.snapshot_id,
                teaching.build_submitted_design_filter(school_class.id),
            ),
        )
        .outerjoin(
            AssignmentFeedback,
            and_(
                AssignmentFeedback.challenge_id == assignment.challenge_id,
                AssignmentFeedback.user_id == User.id,
            ),
        )
        .order_by(User.id)
    )


def _build_summary(assignment: Assignment, status_counts: Counter[str]) -> AssignmentSummary:
    template = assignment.challenge.template
    return AssignmentSummary(
        id=assignment.id,
        challenge_id=assignment.challenge_id,
        template=template,
        due_date=assignment.due_date,
        unit=find_unit_position(assignment.unit_id, template.slug),
        student_count=status_counts.total(),
        submitted_count=status_counts[AssignmentStatus.SUBMITTED],
        late_count=status_counts[AssignmentStatus.LATE],
    )


def _present_submission(row: Row[*tuple[Any, ...]]) -> SubmittedWork:
    """Omit the design and the reflection of a submission that precedes the membership."""
    submission, snapshot = row.ChallengeSubmission, row.DesignSnapshot
    is_before_joining = not row.is_work_visible
    design = None
    if snapshot:
        design = SubmittedDesign(
            snapshot.title,
            build_media_path(snapshot.scene_file_key),
            build_media_path(snapshot.thumbnail_key),
        )
    return SubmittedWork(
        submitted_at=row.submitted_at,
        is_late=row.is_submitted_late,
        is_before_joining=is_before_joining,
        has_star=submission.has_star,
        criteria=submission.criteria,
        results=submission.results,
        reflection=None if is_before_joining else submission.reflection,
        design=design,
    )
