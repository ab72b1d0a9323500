"""Removes one user's contributions from the stored totals of designs and mazes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update

from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.likes.models import Like
from shapeshore.maze_runs.leaderboard import BUCKET_WIDTH_MS
from shapeshore.maze_runs.models import MazeBestRun, MazePlay, MazeRating, MazeRun, MazeTimeBucket
from shapeshore.mazes.models import Maze
from shapeshore.realtime.events import EventType, get_design_room, publish_after_commit


def withdraw_likes(user_id: UUID, design_ids: Sequence[UUID]) -> None:
    designs = select(Design).where(Design.id.in_(design_ids)).order_by(Design.id)
    for design in db.session.scalars(
        designs.with_for_update(key_share=True).execution_options(populate_existing=True)
    ).all():
        design.like_count -= 1
        publish_after_commit(EventType.DESIGN, get_design_room(design.id), design.id)
    db.session.execute(delete(Like).where(Like.user_id == user_id, Like.design_id.in_(design_ids)))


def withdraw_maze_activity(user_id: UUID, maze_ids: Sequence[UUID]) -> None:
    """Delete the user's plays, ratings, leaderboard rows and runs of these mazes."""
    mazes = select(Maze).where(Maze.id.in_(maze_ids)).order_by(Maze.id)
    for maze in db.session.scalars(
        mazes.with_for_update(key_share=True).execution_options(populate_existing=True)
    ).all():
        _withdraw_plays(user_id, maze)
        if rating := db.session.get(MazeRating, (maze.id, user_id)):
            maze.rating_count -= 1
            maze.rating_sum -= rating.stars
            db.session.delete(rating)
        _withdraw_best_run(user_id, maze)
        db.session.execute(delete(MazeRun).filter_by(maze_id=maze.id, user_id=user_id))


def _withdraw_plays(user_id: UUID, maze: Maze) -> None:
    plays = db.session.execute(
        delete(MazePlay)
        .filter_by(maze_id=maze.id, user_id=user_id)
        .returning(MazePlay.is_completed, MazePlay.is_recent)
    ).all()
    maze.play_count -= len(plays)
    maze.completion_count -= sum(play.is_completed for play in plays)
    maze.recent_play_count -= sum(play.is_recent for play in plays)


def _withdraw_best_run(user_id: UUID, maze: Maze) -> None:
    best = db.session.get(MazeBestRun, (maze.id, user_id))
    if best is None:
        return
    db.session.execute(
        update(MazeTimeBucket)
        .filter_by(maze_id=maze.id)
        .where(MazeTimeBucket.start_ms.between(best.time_ms - BUCKET_WIDTH_MS + 1, best.time_ms))
        .values(runner_count=MazeTimeBucket.runner_count - 1)
    )
    db.session.delete(best)
    maze.best_ms = db.session.scalar(
        select(func.min(MazeBestRun.time_ms)).where(MazeBestRun.maze_id == maze.id)
    )
