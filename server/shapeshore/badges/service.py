"""Badge progress and awards."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts.models import User
from shapeshore.badges.catalog import BADGES, Metric
from shapeshore.badges.models import BadgeAward, UserMetric
from shapeshore.database import db


@dataclass(frozen=True)
class BadgeProgress:
    id: str
    progress: int
    target: int
    awarded_at: datetime | None


def record_metrics(user: User, values: Mapping[Metric, int]) -> None:
    """Raise the user's metrics to `values` and to their level, and award the badges earned.

    The caller holds the user's row lock, has already paid any XP, and commits the transaction.
    """
    stored_values = _load_metrics(user)
    raised_values = {
        metric: value
        for metric, value in {**values, Metric.LEVEL: user.level_progress.level}.items()
        if value > stored_values.get(metric, 0)
    }
    if not raised_values:
        return

    upsert = insert(UserMetric)
    db.session.execute(
        upsert.on_conflict_do_update(
            index_elements=[UserMetric.user_id, UserMetric.metric],
            set_={"value": upsert.excluded.value},
        ),
        [
            {"user_id": user.id, "metric": metric, "value": value}
            for metric, value in raised_values.items()
        ],
    )
    awards = [
        {"user_id": user.id, "badge_id": badge.id}
        for badge in BADGES
        if raised_values.get(badge.metric, 0) >= badge.target
    ]
    if awards:
        db.session.execute(insert(BadgeAward).on_conflict_do_nothing(), awards)


def get_metric(user: User, metric: Metric) -> int:
    return (
        db.session.scalar(select(UserMetric.value).filter_by(user_id=user.id, metric=metric)) or 0
    )


def list_badges(user: User) -> list[BadgeProgress]:
    values = _load_metrics(user) | {Metric.LEVEL: user.level_progress.level}
    award_times = {
        award.badge_id: award.awarded_at
        for award in db.session.scalars(select(BadgeAward).filter_by(user_id=user.id))
    }
    return [
        BadgeProgress(
            id=badge.id,
            progress=min(values.get(badge.metric, 0), badge.target),
            target=badge.target,
            awarded_at=award_times.get(badge.id),
        )
        for badge in BADGES
    ]


def _load_metrics(user: User) -> dict[Metric, int]:
    rows = db.session.execute(
        select(UserMetric.metric, UserMetric.value).filter_by(user_id=user.id)
    )
    return {row.metric: row.value for row in rows}
