"""The ledger as the user reads it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, case, select

from shapeshore.accounts.models import User
from shapeshore.api.pagination import split_page
from shapeshore.challenges.models import Challenge, ChallengeTemplate
from shapeshore.competitions.models import Competition
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.mazes.models import Maze
from shapeshore.xp.daily_cap import compute_cap_day
from shapeshore.xp.models import XpEntry, XpReason
from shapeshore.xp.service import MAX_FIRST_SAVE_AWARDS_PER_DAY, count_first_save_awards


@dataclass(frozen=True)
class FirstSaveUsage:
    count_today: int
    daily_cap: int


@dataclass(frozen=True)
class XpHistoryPage:
    entries: Sequence[Row[*tuple[Any, ...]]]
    next_cursor: str | None
    first_saves: FirstSaveUsage


def list_xp_history(user: User, limit: int, cursor: int | None = None) -> XpHistoryPage:
    design_title = select(Design.title).where(
        Design.id == XpEntry.source_id, Design.owner_id == XpEntry.user_id
    )
    challenge_title = (
        select(ChallengeTemplate.title).join(Challenge).where(Challenge.id == XpEntry.source_id)
    )
    maze_title = (
        select(Maze.title)
        .where(Maze.layout_key == XpEntry.source_id, Maze.owner_id == XpEntry.user_id)
        .order_by(Maze.publish_sequence)
        .limit(1)
    )
    theme = select(Competition.theme).where(Competition.id == XpEntry.source_id)
    source_title = case(
        (XpEntry.reason == XpReason.FIRST_SAVE, design_title.scalar_subquery()),
        (XpEntry.reason == XpReason.CHALLENGE, challenge_title.scalar_subquery()),
        (XpEntry.reason == XpReason.MAZE, maze_title.scalar_subquery()),
        (XpEntry.reason == XpReason.COMPETITION, theme.scalar_subquery()),
    ).label("source_title")
    query = (
        select(XpEntry.id, XpEntry.reason, XpEntry.amount, XpEntry.created_at, source_title)
        .where(XpEntry.user_id == user.id)
        .order_by(XpEntry.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(XpEntry.id < cursor)

    entries, next_cursor = split_page(db.session.execute(query).all(), limit, lambda row: row.id)
    count_today = count_first_save_awards(user, compute_cap_day(user).date)
    return XpHistoryPage(
        entries, next_cursor, FirstSaveUsage(count_today, MAX_FIRST_SAVE_AWARDS_PER_DAY)
    )
