"""Handing in a design. A submission, its XP and its badges commit in one transaction."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import joinedload

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.api.pagination import split_page
from shapeshore.badges.catalog import Metric
from shapeshore.badges.service import record_metrics
from shapeshore.challenges.models import (
    Challenge,
    ChallengeSubmission,
    ChallengeTemplate,
    Difficulty,
)
from shapeshore.challenges.rewards import compute_xp_rewards
from shapeshore.challenges.service import is_challenge_open
from shapeshore.challenges.types import SubmissionPage, SubmitRequest, SubmitResult
from shapeshore.classes.events import publish_student_changed
from shapeshore.clock import get_current_time, get_local_date
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.designs.remix_hash import is_unchanged_remix
from shapeshore.designs.snapshots import create_snapshot
from shapeshore.designs.versions import link_challenge
from shapeshore.errors import ApiError, InvalidRequestError, MutationIdReusedError, NotFoundError
from shapeshore.text_filter import check_text_fields
from shapeshore.xp.models import XpReason
from shapeshore.xp.service import award_xp


def submit_design(user: User, challenge_id: UUID, request: SubmitRequest) -> SubmitResult:
    """Store a submission once. A repeated mutation id returns it again and pays nothing more."""
    lock_user(user)
    submission = db.session.scalar(
        select(ChallengeSubmission).filter_by(user_id=user.id, mutation_id=request.mutation_id)
    )
    if submission is None:
        submission = _insert_submission(user, challenge_id, request)
        if submission.xp_reward > 0:
            today = get_local_date(user.time_zone)
            award_xp(user, XpReason.CHALLENGE, challenge_id, submission.xp_reward, today)
        record_metrics(user, _compute_metrics(user))
        publish_student_changed(user.id)
    elif submission.challenge_id != challenge_id:
        raise MutationIdReusedError
    db.session.commit()
    return SubmitResult(submission, submission.xp_reward, user)


def list_submissions(user: User, limit: int, cursor: int | None = None) -> SubmissionPage:
    query = (
        select(ChallengeSubmission)
        .filter_by(user_id=user.id)
        .options(joinedload(ChallengeSubmission.challenge, innerjoin=True))
        .order_by(ChallengeSubmission.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(ChallengeSubmission.id < cursor)
    submissions, next_cursor = split_page(
        db.session.scalars(query).all(), limit, lambda submission: submission.id
    )
    metrics = _compute_metrics(user)
    return SubmissionPage(
        submissions, next_cursor, metrics[Metric.SUBMISSION_COUNT], metrics[Metric.STAR_COUNT]
    )


def _insert_submission(
    user: User, challenge_id: UUID, request: SubmitRequest
) -> ChallengeSubmission:
    challenge = _get_submittable_challenge(user, challenge_id)
    template = challenge.template
    design = _get_submittable_design(user, request.design_id, template)
    criteria = _get_evaluated_criteria(request.results, template)
    criterion_ids = [criterion["id"] for criterion in criteria]
    results = sorted(request.results, key=lambda item: criterion_ids.index(item["criterion_id"]))
    if request.idea_id not in {None, *(idea["id"] for idea in template.ideas)}:
        raise InvalidRequestError({"ideaId": "Must be null or the id of one of the ideas."})
    if user.is_minor and request.reflection["text"]:
        raise ApiError(403, "preset_required", "Please choose from the ready-made answers.")
    check_text_fields({"reflection": request.reflection["text"]})

    link_challenge(user, design, challenge.id)
    submission = ChallengeSubmission(
        user_id=user.id,
        challenge_id=challenge.id,
        mutation_id=request.mutation_id,
        design_id=design.id,
        snapshot_id=create_snapshot(design).id,
        results=results,
        has_star=all(result["is_met"] for result in results),
        idea_id=request.idea_id,
        reflection_preset_ids=list(dict.fromkeys(request.reflection["preset_ids"])),
        reflection_text=request.reflection["text"],
        device_submitted_at=_clamp_device_time(user, request.submitted_at),
        criteria=criteria,
        difficulty=template.difficulty,
        curriculum_tag=template.curriculum_tag,
        xp_reward=compute_xp_rewards(user, [challenge])[challenge.id],
    )
    db.session.add(submission)
    db.session.flush()
    return submission


def _clamp_device_time(user: User, time: datetime | None) -> datetime | None:
    return min(max(time, user.created_at), get_current_time()) if time else None


def _get_submittable_challenge(user: User, challenge_id: UUID) -> Challenge:
    challenge = db.session.get(Challenge, challenge_id)
    if challenge is None:
        raise NotFoundError
    if _has_submission(user_id=user.id, challenge_id=challenge_id):
        raise ApiError(
            409, "already_submitted", "You've already handed in this challenge. Try another one!"
        )
    if not is_challenge_open(user, challenge):
        if challenge.class_id:
            raise NotFoundError
        raise ApiError(
            409, "challenge_not_open", "This challenge hasn't started yet. Come back on its day!"
        )
    return challenge


def _get_submittable_design(user: User, design_id: UUID, template: ChallengeTemplate) -> Design:
    design = db.session.get(Design, design_id)
    if design is None or design.owner_id != user.id:
        raise ApiError(
            404,
            "design_not_found",
            "We can't find that design in your Workshop. Hand in one that you made.",
        )
    if design.module is not template.module:
        raise ApiError(
            422,
            "wrong_module",
            f"This challenge needs a {template.module.title()} design. "
            "Start the challenge to make one.",
        )
    if design.scene.is_scene_empty:
        raise ApiError(
            422, "design_empty", "Your design is empty. Build something, then hand it in!"
        )
    if is_unchanged_remix(design):
        raise ApiError(
            422, "design_not_original", "Someone else built this. Add your own ideas first!"
        )
    if _has_submission(design_id=design_id):
        raise ApiError(
            409,
            "design_already_submitted",
            "You handed in this design for another challenge. Make a new one for this challenge!",
        )
    return design


def _get_evaluated_criteria(
    results: list[dict[str, Any]], template: ChallengeTemplate
) -> list[dict[str, Any]]:
    """Return the newest version of the template's criteria of which `results` name each once."""
    result_ids = sorted(result["criterion_id"] for result in results)
    for criteria in [template.criteria, *template.earlier_criteria[::-1]]:
        if result_ids == sorted(criterion["id"] for criterion in criteria):
            return criteria
    expected_ids = [criterion["id"] for criterion in template.criteria]
    raise InvalidRequestError({"results": f"Must name each of {expected_ids} once."})


def _has_submission(**column_values: UUID) -> bool:
    query = select(ChallengeSubmission.id).filter_by(**column_values)
    return db.session.scalars(select(exists(query))).one()


def _compute_metrics(user: User) -> dict[Metric, int]:
    has_reflection = or_(
        func.cardinality(ChallengeSubmission.reflection_preset_ids) > 0,
        ChallengeSubmission.reflection_text != "",
    )
    aggregates = {
        Metric.SUBMISSION_COUNT: func.count(),
        Metric.STAR_COUNT: func.count().filter(ChallengeSubmission.has_star),
        Metric.HARD_SUBMISSION_COUNT: func.count().filter(
            ChallengeSubmission.difficulty == Difficulty.HARD
        ),
        Metric.REFLECTION_COUNT: func.count().filter(has_reflection),
        Metric.CURRICULUM_TAG_COUNT: func.count(ChallengeSubmission.curriculum_tag.distinct()),
    }
    row = db.session.execute(
        select(*aggregates.values()).where(ChallengeSubmission.user_id == user.id)
    ).one()
    return dict(zip(aggregates, row, strict=True))
