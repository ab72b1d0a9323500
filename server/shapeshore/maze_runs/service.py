"""Starting and finishing runs. Each write is one transaction under the maze's row lock."""

from collections.abc import Sequence
from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.errors import NotFoundError
from shapeshore.maze_challenges.service import record_result
from shapeshore.maze_runs.leaderboard import compute_rank, record_finish
from shapeshore.maze_runs.models import MazeRun
from shapeshore.maze_runs.plays import record_play
from shapeshore.maze_runs.replay import Move, replay_run
from shapeshore.maze_runs.schemas import RunResultSchema
from shapeshore.mazes.layout import Grid
from shapeshore.mazes.lookups import get_visible_maze
from shapeshore.mazes.models import Maze
from shapeshore.sync.items import insert_item
from shapeshore.sync.mutations import ResponseBody
from shapeshore.visibility.viewer import load_viewer


def start_run(user: User, maze_id: UUID, run_id: UUID) -> None:
    maze = get_visible_maze(load_viewer(user), maze_id, for_update=True)
    record_play(maze, _find_or_insert_run(user, maze, run_id), is_completed=False)
    db.session.commit()


def finish_run(
    user: User,
    maze_id: UUID,
    run_id: UUID,
    moves: Sequence[Move],
    maze_challenge_id: UUID | None = None,
) -> ResponseBody:
    """Record a run's first result and return its serialised response, which a repeat replays."""
    maze = get_visible_maze(load_viewer(user), maze_id, for_update=True)
    run = _find_or_insert_run(user, maze, run_id)
    body = run.response_body
    if body is None:
        finish = replay_run(Grid.from_layout(maze.layout), moves)
        record_play(maze, run, is_completed=True)
        best = record_finish(maze, run, finish)
        body = run.response_body = RunResultSchema().dump(
            {
                "time_ms": finish.time_ms,
                "coins_collected": finish.coins_collected,
                "is_personal_best": best.run_id == run.id,
                "personal_best_ms": best.time_ms,
                "rank": compute_rank(maze.id, best.time_ms),
                "maze_challenge": record_result(user, maze, run, maze_challenge_id),
            }
        )
    db.session.commit()
    return body


def _find_or_insert_run(user: User, maze: Maze, run_id: UUID) -> MazeRun:
    run = db.session.get(MazeRun, run_id)
    if run is None:
        played_on = get_local_date(user.time_zone)
        run = MazeRun(id=run_id, maze_id=maze.id, user_id=user.id, played_on=played_on)
        insert_item(run)
    elif (run.user_id, run.maze_id) != (user.id, maze.id):
        raise NotFoundError
    return run
