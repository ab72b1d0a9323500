"""Published mazes as one viewer sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, select
from sqlalchemy.orm import joinedload

from shapeshore.database import db
from shapeshore.errors import NotFoundError
from shapeshore.maze_runs.leaderboard import find_best_run
from shapeshore.maze_runs.models import MazeBestRun, MazeRating
from shapeshore.mazes.models import Maze
from shapeshore.mazes.types import MazeCard, MazeDetail, MazePermissions
from shapeshore.visibility import policy, teaching
from shapeshore.visibility.viewer import Viewer

CardQuery = Select[*tuple[Any, ...]]


def select_cards(viewer: Viewer) -> CardQuery:
    """Select the `maze` and `my_best_ms` of `build_card`. The caller adds the policy's filter."""
    my_best_ms = select(MazeBestRun.time_ms).where(
        and_(MazeBestRun.maze_id == Maze.id, MazeBestRun.user_id == viewer.id)
    )
    return select(Maze, my_best_ms.scalar_subquery().label("my_best_ms")).options(
        joinedload(Maze.owner, innerjoin=True)
    )


def build_card(viewer: Viewer, maze: Maze, my_best_ms: int | None) -> MazeCard:
    return MazeCard(
        id=maze.id,
        title=maze.title,
        layout=maze.layout,
        author=policy.present_maker(viewer, maze.owner),
        is_own=maze.owner_id == viewer.id,
        is_featured=maze.is_featured,
        rating_average=maze.rating_average,
        rating_count=maze.rating_count,
        play_count=maze.play_count,
        completion_rate=maze.completion_rate,
        best_ms=maze.best_ms,
        my_best_ms=my_best_ms,
    )


def get_maze_detail(viewer: Viewer, maze_id: UUID) -> MazeDetail:
    my_stars = select(MazeRating.stars).filter_by(maze_id=maze_id, user_id=viewer.id)
    row = db.session.execute(
        select_cards(viewer)
        .add_columns(my_stars.scalar_subquery(), teaching.build_hide_class_column(viewer, Maze))
        .where(Maze.id == maze_id, policy.build_maze_filter(viewer))
    ).first()
    if row is None:
        raise NotFoundError
    maze, my_best_ms, stars, hide_class_id = row
    return MazeDetail(
        **vars(build_card(viewer, maze, my_best_ms)),
        visibility=maze.visibility,
        creator_best_ms=maze.creator_best_ms,
        my_stars=stars,
        my_best_run=find_best_run(viewer.id, maze_id),
        permissions=MazePermissions(
            can_rate=policy.can_rate(viewer, maze),
            can_report=policy.can_report(viewer, maze.owner_id),
            can_moderate=viewer.is_moderator,
            can_feature=viewer.is_moderator and policy.can_feature(maze),
            hide_class_id=hide_class_id,
        ),
    )
