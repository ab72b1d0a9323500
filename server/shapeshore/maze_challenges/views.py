"""Challenges as one of their two users sees them: while they are friends and see the maze."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, case, func, or_, select
from sqlalchemy.orm import aliased

from shapeshore.accounts.models import User
from shapeshore.api.pagination import split_page
from shapeshore.database import db
from shapeshore.errors import NotFoundError
from shapeshore.friends.filters import select_friend_ids
from shapeshore.maze_challenges.models import MazeChallenge, MazeChallengeStatus
from shapeshore.maze_runs.models import MazeRun
from shapeshore.mazes.cards import CardQuery, build_card, select_cards
from shapeshore.mazes.models import Maze
from shapeshore.mazes.types import MazeCard
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer

# Added to the sort key of a waiting challenge, so that one integer cursor lists those first.
_WAITING_KEY_OFFSET = 10**15


@dataclass(frozen=True)
class MazeChallengeView:
    id: UUID
    maze: MazeCard
    friend: policy.Maker
    is_incoming: bool
    target_ms: int
    status: MazeChallengeStatus
    result_ms: int | None
    created_at: datetime


@dataclass(frozen=True)
class MazeChallengeDetail(MazeChallengeView):
    sender_run: MazeRun


@dataclass(frozen=True)
class MazeChallengePage:
    challenges: list[MazeChallengeView]
    next_cursor: str | None
    waiting_count: int


def build_incoming_filter(viewer: Viewer) -> policy.Predicate:
    return and_(
        MazeChallenge.to_user_id == viewer.id,
        MazeChallenge.from_user_id.in_(select_friend_ids(viewer)),
    )


def list_challenges(viewer: Viewer, limit: int, cursor: int | None = None) -> MazeChallengePage:
    is_sent = MazeChallenge.status == MazeChallengeStatus.SENT
    is_waiting = and_(is_sent, MazeChallenge.to_user_id == viewer.id)
    sort_key = case(
        (is_waiting, MazeChallenge.sequence + _WAITING_KEY_OFFSET), else_=MazeChallenge.sequence
    )
    query = _select_challenges(viewer).add_columns(sort_key.label("sort_key"))
    if cursor is not None:
        query = query.where(sort_key < cursor)
    rows, next_cursor = split_page(
        db.session.execute(query.order_by(sort_key.desc()).limit(limit + 1)).all(),
        limit,
        lambda row: row.sort_key,
    )
    waiting_count = db.session.scalars(
        select(func.count())
        .join_from(MazeChallenge, Maze)
        .where(is_sent, build_incoming_filter(viewer), policy.build_maze_filter(viewer))
    ).one()
    return MazeChallengePage([_build_view(viewer, row) for row in rows], next_cursor, waiting_count)


def get_challenge(viewer: Viewer, challenge_id: UUID) -> MazeChallengeDetail:
    row = db.session.execute(
        _select_challenges(viewer)
        .add_columns(MazeRun)
        .join(MazeRun, MazeRun.id == MazeChallenge.run_id)
        .where(MazeChallenge.id == challenge_id)
    ).first()
    if row is None:
        raise NotFoundError
    return MazeChallengeDetail(**vars(_build_view(viewer, row)), sender_run=row.MazeRun)


def _select_challenges(viewer: Viewer) -> CardQuery:
    friend = aliased(User, name="friend")
    is_incoming = MazeChallenge.to_user_id == viewer.id
    friend_id = case((is_incoming, MazeChallenge.from_user_id), else_=MazeChallenge.to_user_id)
    return (
        select_cards(viewer)
        .add_columns(MazeChallenge, friend)
        .join_from(Maze, MazeChallenge, MazeChallenge.maze_id == Maze.id)
        .join(friend, friend.id == friend_id)
        .where(
            or_(is_incoming, MazeChallenge.from_user_id == viewer.id),
            friend.id.in_(select_friend_ids(viewer)),
            policy.build_maze_filter(viewer),
        )
    )


def _build_view(viewer: Viewer, row: Row[*tuple[Any, ...]]) -> MazeChallengeView:
    challenge = row.MazeChallenge
    return MazeChallengeView(
        id=challenge.id,
        maze=build_card(viewer, row.Maze, row.my_best_ms),
        friend=policy.present_maker(viewer, row.friend),
        is_incoming=challenge.to_user_id == viewer.id,
        target_ms=challenge.target_ms,
        status=challenge.status,
        result_ms=challenge.result_ms,
        created_at=challenge.created_at,
    )
