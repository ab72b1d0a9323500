"""The one definition of a student's status on an assignment."""

from enum import StrEnum
from typing import Any

from sqlalchemy import Date, Select, and_, case, cast, exists, func, select, true
from sqlalchemy.orm import aliased

from shapeshore.assignments.models import IS_ASSIGNED, Assignment
from shapeshore.challenges.models import Challenge, ChallengeSubmission
from shapeshore.classes.memberships import IS_ACTIVE_MEMBER
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.clock import get_local_date
from shapeshore.designs.models import Design


class AssignmentStatus(StrEnum):
    NOT_STARTED = "not_started"
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    LATE = "late"


def select_progress(school_class: SchoolClass) -> Select[*tuple[Any, ...]]:
    """Select one row for each active student and each assignment that is not withdrawn.

    Columns: `assignment_id`, `user_id`, `status` (the value of an AssignmentStatus),
    `submission_id` and `submitted_at` (both nullable) and `is_submitted_late`. Work on any
    challenge of the assigned template counts. A student who joined after the due date is never
    late.
    """
    time_zone = school_class.teacher.time_zone
    answered = aliased(Challenge)
    has_same_template = answered.template_id == Challenge.template_id
    submission = (
        select(
            ChallengeSubmission.id,
            ChallengeSubmission.submitted_at,
            ChallengeSubmission.device_submitted_at,
        )
        .join(answered, answered.id == ChallengeSubmission.challenge_id)
        .where(ChallengeSubmission.user_id == ClassMember.user_id, has_same_template)
        .order_by((answered.id == Challenge.id).desc(), ChallengeSubmission.id)
        .limit(1)
        .lateral()
    )
    has_design = exists().where(
        Design.owner_id == ClassMember.user_id,
        Design.challenge_id == answered.id,
        has_same_template,
    )
    # The device's time, clamped to between the assignment's creation and the upload.
    uploaded_at, device_time = submission.c.submitted_at, submission.c.device_submitted_at
    submitted_at = case(
        (device_time.is_(None), uploaded_at),
        else_=func.least(uploaded_at, func.greatest(device_time, Assignment.created_at)),
    )
    joined_on, submitted_on = (
        cast(func.timezone(time_zone, timestamp), Date)
        for timestamp in (ClassMember.joined_at, submitted_at)
    )
    is_late = and_(
        joined_on <= Assignment.due_date,
        func.coalesce(submitted_on, get_local_date(time_zone)) > Assignment.due_date,
    )
    is_submitted = submission.c.id.is_not(None)
    status = case(
        (is_submitted, AssignmentStatus.SUBMITTED.value),
        (is_late, AssignmentStatus.LATE.value),
        (has_design, AssignmentStatus.IN_PROGRESS.value),
        else_=AssignmentStatus.NOT_STARTED.value,
    )
    return (
        select(
            Assignment.id.label("assignment_id"),
            ClassMember.user_id,
            status.label("status"),
            submission.c.id.label("submission_id"),
            submitted_at.label("submitted_at"),
            and_(is_submitted, is_late).label("is_submitted_late"),
        )
        .select_from(Assignment)
        .join(Assignment.challenge)
        .join(ClassMember, and_(ClassMember.class_id == Challenge.class_id, IS_ACTIVE_MEMBER))
        .outerjoin(submission, true())
        .where(Challenge.class_id == school_class.id, IS_ASSIGNED)
    )
