"""Each user's best run of a maze, and its rank. Equal times share a rank."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.maze_runs.models import MazeBestRun, MazeRun, MazeTimeBucket
from shapeshore.maze_runs.replay import Finish
from shapeshore.mazes.lookups import get_visible_maze
from shapeshore.mazes.models import Maze
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer

LEADERBOARD_SIZE = 20
# Changing it requires a migration that rebuilds `maze_time_buckets`.
BUCKET_WIDTH_MS = 250


@dataclass(frozen=True)
class LeaderboardEntry:
    rank: int
    maker: policy.Maker
    time_ms: int
    is_me: bool


@dataclass(frozen=True)
class Leaderboard:
    entries: list[LeaderboardEntry]
    my_entry: LeaderboardEntry | None


def find_best_run(user_id: UUID, maze_id: UUID) -> MazeRun | None:
    return db.session.scalar(
        select(MazeRun)
        .join(MazeBestRun, MazeBestRun.run_id == MazeRun.id)
        .where(MazeBestRun.maze_id == maze_id, MazeBestRun.user_id == user_id)
    )


def record_finish(maze: Maze, run: MazeRun, finish: Finish) -> MazeBestRun:
    """Complete `run` and return its user's best. The caller holds the maze's row lock."""
    run.time_ms, run.coins_collected = finish.time_ms, finish.coins_collected
    run.moves = list(finish.moves)
    best = db.session.get(MazeBestRun, (maze.id, run.user_id))
    if best is None:
        best = MazeBestRun(maze_id=maze.id, user_id=run.user_id)
    elif finish.time_ms < best.time_ms:
        _add_to_bucket(maze.id, best.time_ms, -1)
    else:
        return best

    _add_to_bucket(maze.id, finish.time_ms, 1)
    best.run_id, best.time_ms, best.achieved_at = run.id, finish.time_ms, get_current_time()
    db.session.add(best)
    maze.best_ms = min(finish.time_ms, maze.best_ms or finish.time_ms)
    if run.user_id == maze.owner_id:
        maze.creator_best_ms = finish.time_ms
    return best


def compute_rank(maze_id: UUID, time_ms: int) -> int:
    """Sum the buckets of faster times, and count rows only within the bucket of `time_ms`."""
    start_ms = _get_bucket_start_ms(time_ms)
    count_in_faster_buckets = select(func.coalesce(func.sum(MazeTimeBucket.runner_count), 0)).where(
        MazeTimeBucket.maze_id == maze_id, MazeTimeBucket.start_ms < start_ms
    )
    count_in_own_bucket = select(func.count()).where(
        MazeBestRun.maze_id == maze_id, MazeBestRun.time_ms.between(start_ms, time_ms - 1)
    )
    faster_count = count_in_faster_buckets.scalar_subquery() + count_in_own_bucket.scalar_subquery()
    rank: int = db.session.scalars(select(faster_count + 1)).one()
    return rank


def get_leaderboard(viewer: Viewer, maze_id: UUID) -> Leaderboard:
    """A rank is the same for every viewer, so a blocked runner leaves a gap."""
    get_visible_maze(viewer, maze_id)
    query = (
        select(MazeBestRun.time_ms, User, policy.build_not_blocked_filter(viewer, User.id))
        .join(User, User.id == MazeBestRun.user_id)
        .where(MazeBestRun.maze_id == maze_id)
    )
    rows = db.session.execute(
        query.order_by(MazeBestRun.time_ms, MazeBestRun.achieved_at).limit(LEADERBOARD_SIZE)
    ).all()
    times_ms = [row.time_ms for row in rows]
    entries = [
        _build_entry(viewer, user, time_ms, times_ms.index(time_ms) + 1)
        for time_ms, user, is_unblocked in rows
        if is_unblocked
    ]

    my_entry = next((entry for entry in entries if entry.is_me), None)
    if my_entry is None and (best := db.session.get(MazeBestRun, (maze_id, viewer.id))):
        user = db.session.get_one(User, viewer.id)
        my_entry = _build_entry(viewer, user, best.time_ms, compute_rank(maze_id, best.time_ms))
    return Leaderboard(entries, my_entry)


def _build_entry(viewer: Viewer, user: User, time_ms: int, rank: int) -> LeaderboardEntry:
    return LeaderboardEntry(rank, policy.present_maker(viewer, user), time_ms, user.id == viewer.id)


def _get_bucket_start_ms(time_ms: int) -> int:
    return time_ms - time_ms % BUCKET_WIDTH_MS


def _add_to_bucket(maze_id: UUID, time_ms: int, difference: int) -> None:
    db.session.execute(
        insert(MazeTimeBucket)
        .values(maze_id=maze_id, start_ms=_get_bucket_start_ms(time_ms), runner_count=difference)
        .on_conflict_do_update(
            index_elements=["maze_id", "start_ms"],
            set_={"runner_count": MazeTimeBucket.runner_count + difference},
        )
    )
