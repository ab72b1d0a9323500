"""The Popular ranking. Requests refresh it, so its age does not depend on a worker."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, insert, select

from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.gallery.models import PopularRanking
from shapeshore.likes.models import Like
from shapeshore.visibility.policy import IS_PUBLIC, IS_SHARED

RANKING_SIZE = 200
LIKE_PERIOD = timedelta(days=7)
# Between these ages one request refreshes the ranking while the others still read the old one.
REFRESH_AGE = timedelta(seconds=40)
MAX_AGE = timedelta(seconds=55)
# How long a cursor can continue in its ranking.
RETENTION_PERIOD = timedelta(days=1)
_ADVISORY_LOCK_KEY = 0x504F50554C4152


def get_current_ranking_id() -> int:
    """Return the id of a ranking younger than MAX_AGE. Commits if it has to compute one."""
    ranking_id, age = _find_latest_ranking()
    if ranking_id is None or age >= MAX_AGE:
        db.session.execute(select(func.pg_advisory_xact_lock(_ADVISORY_LOCK_KEY)))
    elif age < REFRESH_AGE or not db.session.scalar(
        select(func.pg_try_advisory_xact_lock(_ADVISORY_LOCK_KEY))
    ):
        return ranking_id

    ranking_id, age = _find_latest_ranking()
    if ranking_id is None or age >= REFRESH_AGE:
        ranking_id = _insert_ranking()
    db.session.commit()
    return ranking_id


def _find_latest_ranking() -> tuple[int | None, timedelta]:
    row = db.session.execute(
        select(PopularRanking.id, PopularRanking.computed_at)
        .order_by(PopularRanking.id.desc())
        .limit(1)
    ).first()
    # abs() also expires a ranking from the future, after the clock is set back.
    return (row.id, abs(get_current_time() - row.computed_at)) if row else (None, timedelta.max)


def _insert_ranking() -> int:
    now = get_current_time()
    db.session.execute(
        delete(PopularRanking).where(PopularRanking.computed_at <= now - RETENTION_PERIOD)
    )
    return db.session.scalars(
        insert(PopularRanking)
        .values(design_ids=_rank_designs(), computed_at=now)
        .returning(PopularRanking.id)
    ).one()


def _rank_designs() -> list[UUID]:
    """Order by recent likes, then by the latest like."""
    like_count, liked_at = (
        func.count().label("like_count"),
        func.max(Like.created_at).label("liked_at"),
    )
    # Sorted before the join, which then reads only as many designs as the ranking needs.
    totals = (
        select(Like.design_id, like_count, liked_at)
        .where(Like.created_at > get_current_time() - LIKE_PERIOD)
        .group_by(Like.design_id)
        .order_by(like_count.desc(), liked_at.desc(), Like.design_id)
        .subquery()
    )
    return list(
        db.session.scalars(
            select(totals.c.design_id)
            .join(Design, Design.id == totals.c.design_id)
            .where(IS_SHARED, IS_PUBLIC)
            .order_by(totals.c.like_count.desc(), totals.c.liked_at.desc(), totals.c.design_id)
            .limit(RANKING_SIZE)
        )
    )
