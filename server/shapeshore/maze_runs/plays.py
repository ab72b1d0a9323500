"""Plays, and the totals of them that Popular and Hardest sort by."""

from datetime import timedelta

from sqlalchemy import Uuid, any_, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.maze_runs.models import MazePlay, MazeRun
from shapeshore.mazes.models import Maze

RECENT_PERIOD = timedelta(days=7)


def record_play(maze: Maze, run: MazeRun, *, is_completed: bool) -> None:
    """Count the run's play and its completion, once each. The caller holds the maze's row lock."""
    if run.user_id == maze.owner_id:
        return
    play = db.session.get(MazePlay, (maze.id, run.user_id, run.played_on))
    if play is None:
        play = MazePlay(maze_id=maze.id, user_id=run.user_id, played_on=run.played_on)
        db.session.add(play)
        maze.play_count += 1
        maze.recent_play_count += 1
    if is_completed and not play.is_completed:
        play.is_completed = True
        maze.completion_count += 1


def expire_recent_plays() -> None:
    """Subtract the plays that have passed RECENT_PERIOD from `recent_play_count`, and commit.

    Popular calls this before each read, so its order does not depend on a worker. A maze whose row
    is locked is left for the next call.
    """
    is_due = MazePlay.is_recent & (MazePlay.created_at <= get_current_time() - RECENT_PERIOD)
    maze_ids = db.session.scalars(
        select(Maze.id)
        .where(Maze.id.in_(select(MazePlay.maze_id).where(is_due)))
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    if not maze_ids:
        return
    expired_plays = (
        update(MazePlay)
        .where(is_due, MazePlay.maze_id == any_(literal(list(maze_ids), ARRAY(Uuid))))
        .values(is_recent=False)
        .returning(MazePlay.maze_id)
        .cte()
    )
    totals = (
        select(expired_plays.c.maze_id, func.count().label("expired_count"))
        .group_by(expired_plays.c.maze_id)
        .subquery()
    )
    db.session.execute(
        update(Maze)
        .where(Maze.id == totals.c.maze_id)
        .values(recent_play_count=Maze.recent_play_count - totals.c.expired_count)
        .execution_options(synchronize_session=False)
    )
    db.session.commit()
