"""The state changes of a maze. Callers hold the owner's and the maze's row locks, and commit."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import or_, select

from shapeshore.clock import get_current_time, get_local_date
from shapeshore.database import db
from shapeshore.errors import ApiError
from shapeshore.maze_runs.leaderboard import record_finish
from shapeshore.maze_runs.models import MazeRun
from shapeshore.maze_runs.replay import replay_run
from shapeshore.mazes.events import publish_status_events
from shapeshore.mazes.layout import Grid, find_shortest_path
from shapeshore.mazes.models import LIST_SEQUENCE, Maze, MazeStatus
from shapeshore.mazes.types import PublishRequest, PublishResult
from shapeshore.sync.changes import allocate_change_sequence
from shapeshore.text_filter import check_text_fields
from shapeshore.visibility.audience import check_class_membership, resolve_audience
from shapeshore.xp.models import XpReason
from shapeshore.xp.service import award_xp

PUBLISH_XP = 30


def publish_maze(maze: Maze, request: PublishRequest) -> PublishResult:
    owner, grid = maze.owner, Grid.from_layout(maze.layout)
    layout_key = grid.compute_key()
    _check_not_taken_down(maze, layout_key)
    if maze.status is not MazeStatus.DRAFT:
        raise ApiError(409, "maze_already_published", "This maze has already been published.")
    if request.revision not in {None, maze.revision}:
        raise ApiError(
            409, "maze_changed", "This maze has changed. Have a look, then publish it again."
        )
    if find_shortest_path(grid) is None:
        raise ApiError(422, "no_path", "No path from start to exit")
    finish = replay_run(grid, request.moves)
    class_id = resolve_audience(owner, maze, request.visibility, request.class_id)
    check_text_fields({"title": request.title})

    maze.title, maze.layout_key = request.title, layout_key
    maze.visibility, maze.class_id = request.visibility, class_id
    maze.published_at, maze.publish_sequence = get_current_time(), _allocate_list_sequence()
    # So that a delete that another device queued for the draft is ignored.
    maze.revision += 1
    _set_status(maze, MazeStatus.PUBLISHED, None)

    today = get_local_date(owner.time_zone)
    test_run = MazeRun(id=uuid4(), maze_id=maze.id, user_id=owner.id, played_on=today)
    db.session.add(test_run)
    record_finish(maze, test_run, finish)
    return PublishResult(maze, award_xp(owner, XpReason.MAZE, layout_key, PUBLISH_XP, today), owner)


def hide_maze(maze: Maze, user_id: UUID) -> None:
    """Hide a published maze. In any other status nobody can see it, so nothing changes."""
    if maze.status is MazeStatus.PUBLISHED:
        _set_status(maze, MazeStatus.HIDDEN, user_id)


def unhide_maze(maze: Maze) -> None:
    """Reverse the owner's own hiding."""
    if maze.status is MazeStatus.DRAFT:
        raise ApiError(409, "maze_not_published", "This maze hasn't been published yet.")
    _check_not_taken_down(maze, maze.layout_key)
    if maze.status is MazeStatus.HIDDEN:
        check_class_membership(maze.owner, maze.class_id)
        restore_maze(maze)


def restore_maze(maze: Maze) -> None:
    """Publish a hidden maze again. The caller has checked who may reverse the hiding."""
    _set_status(maze, MazeStatus.PUBLISHED, None)


def remove_maze(maze: Maze, moderator_id: UUID) -> None:
    """Apply a moderator's removal, which no operation reverses."""
    set_featured_time(maze, None)
    _set_status(maze, MazeStatus.REMOVED, moderator_id)


def set_featured_time(maze: Maze, featured_at: datetime | None) -> None:
    maze.feature_sequence = _allocate_list_sequence() if featured_at else None
    maze.featured_at = featured_at


def _allocate_list_sequence() -> int:
    return db.session.scalars(select(LIST_SEQUENCE.next_value())).one()


def _check_not_taken_down(maze: Maze, layout_key: UUID | None) -> None:
    """A removal or a teacher's hiding also covers the owner's other mazes with the same layout."""
    statuses = set(
        db.session.scalars(
            select(Maze.status).where(
                Maze.owner_id == maze.owner_id,
                Maze.layout_key == layout_key,
                or_(
                    Maze.status == MazeStatus.REMOVED,
                    Maze.hidden_by_user_id.is_distinct_from(Maze.owner_id),
                ),
            )
        )
    )
    if MazeStatus.REMOVED in statuses:
        raise ApiError(
            409, "maze_removed", "A moderator removed this maze, so it can't be published again."
        )
    if MazeStatus.HIDDEN in statuses:
        raise ApiError(409, "maze_hidden", "Your teacher hid this maze. Ask them about it.")


def _set_status(maze: Maze, status: MazeStatus, hidden_by_user_id: UUID | None) -> None:
    maze.change_sequence = allocate_change_sequence(maze.owner)
    maze.status, maze.hidden_by_user_id = status, hidden_by_user_id
    db.session.flush()
    publish_status_events(maze)
