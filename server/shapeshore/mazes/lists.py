"""The tabs of published mazes. Each page is one query on one index."""

from sqlalchemy import literal

from shapeshore.api.pagination import split_page
from shapeshore.database import db
from shapeshore.maze_runs.plays import expire_recent_plays
from shapeshore.mazes.cards import CardQuery, build_card, select_cards
from shapeshore.mazes.models import HARDEST_MIN_PLAY_COUNT, Maze
from shapeshore.mazes.types import MazePage, MazeTab
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer

# Rendered inline: a prepared statement cannot use a partial index through a bound parameter.
_HAS_RECENT_PLAYS = Maze.recent_play_count > literal(0, literal_execute=True)
_HAS_ENOUGH_PLAYS = Maze.play_count >= literal(HARDEST_MIN_PLAY_COUNT, literal_execute=True)


def list_mazes(viewer: Viewer, tab: MazeTab, limit: int, cursor: int | None = None) -> MazePage:
    query = select_cards(viewer).where(
        policy.build_class_maze_filter(viewer)
        if tab is MazeTab.CLASS
        else policy.build_maze_filter(viewer, is_public_only=True)
    )
    if tab in {MazeTab.POPULAR, MazeTab.HARDEST}:
        rows, next_cursor = db.session.execute(_rank_cards(query, tab).limit(limit)).all(), None
    else:
        sort_column = Maze.publish_sequence
        if tab is MazeTab.FEATURED:
            sort_column = Maze.feature_sequence
            query = query.where(Maze.featured_at.is_not(None))
        if cursor is not None:
            query = query.where(sort_column < cursor)
        rows, next_cursor = split_page(
            db.session.execute(query.order_by(sort_column.desc()).limit(limit + 1)).all(),
            limit,
            lambda row: getattr(row.Maze, sort_column.key),
        )
    return MazePage([build_card(viewer, *row) for row in rows], next_cursor)


def _rank_cards(query: CardQuery, tab: MazeTab) -> CardQuery:
    """A ranking is a single page: every play changes the order, so pages would overlap."""
    if tab is MazeTab.HARDEST:
        return query.where(_HAS_ENOUGH_PLAYS).order_by(Maze.completion_rate, Maze.publish_sequence)
    expire_recent_plays()
    return query.where(_HAS_RECENT_PLAYS).order_by(
        Maze.recent_play_count.desc(), Maze.publish_sequence.desc()
    )
