"""The rule that pays a template's XP once across daily and class challenges."""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.challenges.models import Challenge, ChallengeSubmission
from shapeshore.database import db


def compute_xp_rewards(user: User, challenges: Sequence[Challenge]) -> dict[UUID, int]:
    """Return the XP that a new submission to each of `challenges` pays, by id, in one query.

    Any earlier submission of the template makes a class's challenge pay 0. A daily challenge pays
    0 only after a submission to a class's, on or after its date, so a recurring template pays.
    """
    rows = db.session.execute(
        select(Challenge.template_id, Challenge.class_id, ChallengeSubmission.submitted_at)
        .join(ChallengeSubmission.challenge)
        .where(
            ChallengeSubmission.user_id == user.id,
            Challenge.template_id.in_({challenge.template_id for challenge in challenges}),
        )
    ).all()
    time_zone = ZoneInfo(user.time_zone)

    def is_paid(challenge: Challenge) -> bool:
        return any(
            challenge.class_id
            or (class_id and submitted_at.astimezone(time_zone).date() >= challenge.date)
            for template_id, class_id, submitted_at in rows
            if template_id == challenge.template_id
        )

    return {
        challenge.id: 0 if is_paid(challenge) else challenge.template.xp_reward
        for challenge in challenges
    }
