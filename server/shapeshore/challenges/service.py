"""Reading challenges."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from shapeshore.accounts.models import User
from shapeshore.api.pagination import split_page
from shapeshore.challenges.models import Challenge, ChallengeSubmission
from shapeshore.challenges.schedule import ensure_schedule
from shapeshore.challenges.types import ChallengePage, UserChallenge
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.errors import NotFoundError


def list_challenges(
    user: User, limit: int, cursor: int | None = None, local_date: date | None = None
) -> ChallengePage:
    """Return the challenge of `local_date` and earlier ones. A cursor is a date's ordinal."""
    account_date = get_local_date(user.time_zone)
    today = max(account_date - timedelta(days=1), min(local_date or account_date, account_date))
    ensure_schedule(today)

    today_challenge = _load_one(_select_with_submission(user).where(Challenge.date == today))
    query = (
        _select_with_submission(user)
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
    return ChallengePage(today_challenge, past, next_cursor)


def get_challenge(user: User, challenge_id: UUID) -> UserChallenge:
    user_challenge = _load_one(_select_with_submission(user).where(Challenge.id == challenge_id))
    if not is_challenge_open(user, user_challenge.challenge):
        raise NotFoundError
    return user_challenge


def is_challenge_open(user: User, challenge: Challenge) -> bool:
    return challenge.date <= get_local_date(user.time_zone)


def _select_with_submission(user: User) -> Select[Challenge, ChallengeSubmission]:
    return select(Challenge, ChallengeSubmission).outerjoin(
        ChallengeSubmission,
        and_(
            ChallengeSubmission.challenge_id == Challenge.id, ChallengeSubmission.user_id == user.id
        ),
    )


def _load_one(query: Select[Challenge, ChallengeSubmission]) -> UserChallenge:
    row = db.session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError
    return UserChallenge(*row)


def _select_past_ids(user: User, today_challenge: Challenge) -> Select[UUID]:
    """Select one challenge per template: the newest that the user started, or else the newest.

    Today's template is included only if the user started an earlier challenge of it.
    """
    is_started = or_(
        Challenge.id.in_(select(ChallengeSubmission.challenge_id).filter_by(user_id=user.id)),
        Challenge.id.in_(
            select(Design.challenge_id).where(
                Design.owner_id == user.id, Design.challenge_id.is_not(None)
            )
        ),
    )
    return (
        select(Challenge.id)
        .where(
            Challenge.date < today_challenge.date,
            or_(Challenge.template_id != today_challenge.template_id, is_started),
        )
        .ext(distinct_on(Challenge.template_id))
        .order_by(Challenge.template_id, is_started.desc(), Challenge.date.desc())
    )
