"""Publishes the mazes of `starters.json` as Featured mazes of the system account."""

import json
from pathlib import Path
from uuid import UUID, uuid5

from flask import current_app
from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.accounts.system_account import SYSTEM_USER_ID, ensure_system_user
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Visibility
from shapeshore.maze_runs.replay import build_moves
from shapeshore.mazes.drafts import insert_maze
from shapeshore.mazes.layout import Grid, find_shortest_path, parse_rows
from shapeshore.mazes.models import Maze
from shapeshore.mazes.publishing import publish_maze, set_featured_time
from shapeshore.mazes.types import MazeVersion, PublishRequest

STARTERS_PATH = Path(__file__).with_name("starters.json")
IS_LOADED_KEY = "are_starter_mazes_loaded"
# The pace of the test run, which gives the first runner a time that they can beat.
TEST_RUN_MOVE_MS = 500


def get_starter_maze_id(slug: str) -> UUID:
    return uuid5(SYSTEM_USER_ID, f"maze/{slug}")


def ensure_starter_mazes_loaded() -> None:
    """Load the starters once per process."""
    if not current_app.extensions.get(IS_LOADED_KEY):
        load_starter_mazes()
        current_app.extensions[IS_LOADED_KEY] = True


def load_starter_mazes() -> None:
    """Publish each starter that has no row, and commit. An existing row is never modified."""
    owner = ensure_system_user()
    # The lock makes a concurrent loader wait, and then see this one's rows.
    lock_user(owner)
    stored_ids = set(db.session.scalars(select(Maze.id).filter_by(owner_id=owner.id)))
    # Featured lists the newest first, so the file's first entry is published last.
    for starter in reversed(json.loads(STARTERS_PATH.read_bytes())):
        maze_id = get_starter_maze_id(starter["slug"])
        if maze_id not in stored_ids:
            layout = parse_rows(starter["rows"], starter["theme"])
            version = MazeVersion(starter["title"], layout, get_current_time())
            set_featured_time(publish_solved_maze(owner, maze_id, version), version.updated_at)
    db.session.commit()


def publish_solved_maze(
    owner: User, maze_id: UUID, version: MazeVersion, class_id: UUID | None = None
) -> Maze:
    """Insert and publish a maze, with its shortest path as the test run."""
    maze = insert_maze(owner, maze_id, version)
    path = find_shortest_path(Grid.from_layout(version.layout)) or ()
    visibility = Visibility.CLASS if class_id else Visibility.PUBLIC
    moves = build_moves(path, len(path) * TEST_RUN_MOVE_MS)
    return publish_maze(maze, PublishRequest(version.title, visibility, moves, class_id)).maze
