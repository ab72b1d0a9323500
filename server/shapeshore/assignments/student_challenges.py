"""Assignments as a student reads them."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import contains_eager

from shapeshore.accounts.models import User
from shapeshore.assignments.models import IS_ASSIGNED, Assignment, AssignmentFeedback
from shapeshore.challenges.models import IS_DAILY, Challenge, ChallengeSubmission
from shapeshore.challenges.queries import build_started_filter, select_with_submission
from shapeshore.challenges.types import StudentAssignment, UserChallenge
from shapeshore.classes.memberships import IS_ACTIVE_MEMBER, IS_UNARCHIVED
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.database import db


def list_class_challenges(user: User) -> list[UserChallenge]:
    """List the user's assignments by due date, then their other started class challenges.

    An assignment is listed as the challenge of its template on which the user is furthest, so
    that work on the daily challenge continues and counts. The remaining items have no
    `assignment`: it was withdrawn, or the class is archived or no longer the user's, or the item
    is a daily challenge that a moderator replaced.
    """
    assigned = _list_assigned(user)
    template_ids = {item.template.id for item in assigned}
    started = [
        UserChallenge(*row)
        for row in db.session.execute(
            select_with_submission(user)
            .where(
                build_started_filter(user), or_(~IS_DAILY, Challenge.template_id.in_(template_ids))
            )
            .order_by(ChallengeSubmission.id.nulls_last(), Challenge.date.desc(), Challenge.id)
        )
    ]
    items = [_substitute_started_challenge(item, started) for item in assigned]
    listed_ids: set[UUID] = {item.challenge.id for item in items}
    return items + [
        item
        for item in started
        if (item.challenge.class_id or item.challenge.is_replaced)
        and item.challenge.id not in listed_ids
    ]


def _list_assigned(user: User) -> list[UserChallenge]:
    rows = db.session.execute(
        select(Assignment, SchoolClass.name, User.display_name, AssignmentFeedback.body)
        .join(Assignment.challenge)
        .join(SchoolClass, SchoolClass.id == Challenge.class_id)
        .join(ClassMember, ClassMember.class_id == SchoolClass.id)
        .join(User, User.id == SchoolClass.teacher_id)
        .outerjoin(
            AssignmentFeedback,
            and_(
                AssignmentFeedback.challenge_id == Challenge.id,
                AssignmentFeedback.user_id == user.id,
            ),
        )
        .options(contains_eager(Assignment.challenge))
        .where(ClassMember.user_id == user.id, IS_ACTIVE_MEMBER, IS_UNARCHIVED, IS_ASSIGNED)
        .order_by(Assignment.due_date, Assignment.created_at, Assignment.id)
    )
    return [
        UserChallenge(
            assignment.challenge,
            submission=None,
            assignment=StudentAssignment(
                id=assignment.id,
                challenge_id=assignment.challenge_id,
                due_date=assignment.due_date,
                class_name=class_name,
                teacher_name=teacher_name,
                feedback=feedback,
            ),
        )
        for assignment, class_name, teacher_name, feedback in rows
    ]


def _substitute_started_challenge(
    assigned: UserChallenge, started: list[UserChallenge]
) -> UserChallenge:
    """Prefer a submitted challenge, then the class's own, as `progress.select_progress` does."""
    furthest = min(
        (item for item in started if item.template.id == assigned.template.id),
        key=lambda item: (item.submission is None, item.challenge.id != assigned.challenge.id),
        default=assigned,
    )
    return replace(furthest, assignment=assigned.assignment)
