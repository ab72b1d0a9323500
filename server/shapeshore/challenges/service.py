"""Reading challenges."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from shapeshore.accounts.models import User
from shapeshore.api.pagination import split_page
from shapeshore.assignments.student_challenges import list_class_challenges
from shapeshore.challenges.models import IS_DAILY, Challenge, ChallengeSubmission
from shapeshore.challenges.queries import build_started_filter, select_with_submission
from shapeshore.challenges.rewards import compute_xp_rewards
from shapeshore.challenges.schedule import ensure_schedule
from shapeshore.challenges.types import ChallengePage, UserChallenge
from shapeshore.classes.memberships import select_class_ids
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.errors import NotFoundError


def list_challenges(
    user: User, limit: int, cursor: int | None = None, local_date: date | None = None
) -> ChallengePage:
    """Return the challenge of `local_date` and earlier ones. A cursor is a date's ordinal."""
    account_date = get_local_date(user.time_zone)
    today = max(account_date - timedelta(days=1), min(local_date or account_date, account_date))
    ensure_schedule(today)

    today_challenge = _load_one(
        select_with_submission(user).where(IS_DAILY, Challenge.date == today)
    )
    query = (
        select_with_submission(user)
        .where(Challenge.id.in_(_select_past_ids(user, today_challenge.challenge)))
        .order_by(Challenge.date.desc())
        .limit(limit + 1)
    )
    if cursor:
        query = query.where(Challenge.date < date.fromordinal(min(cursor, today.toordinal())))
    past, next_cursor = split_page(
        [UserChallenge(*row) for row in db.session.execute(query)],
        limit,
        lambda item: item.challenge.date.toordinal(),
    )
    class_challenges = [] if cursor else list_class_challenges(user)
    today_challenge, *others = _add_unclaimed_xp(user, [today_challenge, *past, *class_challenges])
    return ChallengePage(today_challenge, others[: len(past)], others[len(past) :], next_cursor)


def get_challenge(user: User, challenge_id: UUID) -> UserChallenge:
    user_challenge = _load_one(select_with_submission(user).where(Challenge.id == challenge_id))
    if not is_challenge_open(user, user_challenge.challenge):
        raise NotFoundError
    return _add_unclaimed_xp(user, [user_challenge])[0]


def is_challenge_open(user: User, challenge: Challenge) -> bool:
    """A class's challenge is open to the class, and stays open to anyone who has started it."""
    if challenge.class_id is None:
        return challenge.date <= get_local_date(user.time_zone)
    is_open = or_(Challenge.class_id.in_(select_class_ids(user.id)), build_started_filter(user))
    return db.session.scalars(select(exists().where(Challenge.id == challenge.id, is_open))).one()


def _add_unclaimed_xp(user: User, items: Sequence[UserChallenge]) -> list[UserChallenge]:
    xp_rewards = compute_xp_rewards(user, [item.challenge for item in items])
    return [replace(item, unclaimed_xp=xp_rewards[item.challenge.id]) for item in items]


def _load_one(query: Select[Challenge, ChallengeSubmission]) -> UserChallenge:
    row = db.session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError
    return UserChallenge(*row)


def _select_past_ids(user: User, today_challenge: Challenge) -> Select[UUID]:
    """Select one challenge per template: the newest that the user started, or else the newest.

    Today's template is included only if the user started an earlier challenge of it.
    """
    is_started = build_started_filter(user)
    return (
        select(Challenge.id)
        .where(
            IS_DAILY,
            Challenge.date < today_challenge.date,
            or_(Challenge.template_id != today_challenge.template_id, is_started),
        )
        .ext(distinct_on(Challenge.template_id))
        .order_by(Challenge.template_id, is_started.desc(), Challenge.date.desc())
    )
