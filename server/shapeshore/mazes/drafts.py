"""Saving and deleting mazes, by the rules of designs. Each write holds the owner's row lock."""

from dataclasses import replace
from uuid import UUID, uuid4

from sqlalchemy import func, select

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.designs.models import MAX_TITLE_LENGTH
from shapeshore.errors import ApiError
from shapeshore.mazes.events import publish_status_events
from shapeshore.mazes.lookups import lock_maze
from shapeshore.mazes.models import Maze, MazeStatus, MazeTombstone
from shapeshore.mazes.schemas import DeleteMazeResponseSchema, SaveMazeResponseSchema
from shapeshore.mazes.types import MazeChangePage, MazeVersion, SaveResult
from shapeshore.sync.changes import allocate_change_sequence, read_changes
from shapeshore.sync.conflicts import (
    DeleteOutcome,
    SaveOutcome,
    build_copy_title,
    clamp_edit_time,
    decide_save_outcome,
)
from shapeshore.sync.items import find_item_or_tombstone, insert_item
from shapeshore.sync.models import MutationKind
from shapeshore.sync.mutations import ResponseBody, apply_once, erase_item_from_responses

MAX_MAZES_PER_USER = 500


def list_changes(owner: User, cursor: str, limit: int) -> MazeChangePage:
    changes = read_changes(owner, cursor, limit, Maze, MazeTombstone)
    deleted_ids = [tombstone.maze_id for tombstone in changes.tombstones]
    return MazeChangePage(changes.items, deleted_ids, changes.next_cursor, changes.has_more)


def save_maze(
    owner: User, maze_id: UUID, mutation_id: UUID, base_revision: int, version: MazeVersion
) -> ResponseBody:
    incoming = replace(version, updated_at=clamp_edit_time(version.updated_at))
    return apply_once(
        owner,
        mutation_id,
        MutationKind.SAVE,
        maze_id,
        lambda: SaveMazeResponseSchema().dump(_apply_save(owner, maze_id, base_revision, incoming)),
    )


def delete_maze(owner: User, maze_id: UUID, mutation_id: UUID, base_revision: int) -> ResponseBody:
    def apply_delete() -> ResponseBody:
        stored = find_item_or_tombstone(owner, maze_id, Maze, MazeTombstone)
        result: ResponseBody = {"outcome": DeleteOutcome.DELETED, "maze": None}
        if isinstance(stored, Maze):
            if stored.revision == base_revision:
                _replace_with_tombstone(owner, stored)
            else:
                result = {"outcome": DeleteOutcome.IGNORED, "maze": stored}
        body: ResponseBody = DeleteMazeResponseSchema().dump(result)
        return body

    return apply_once(owner, mutation_id, MutationKind.DELETE, maze_id, apply_delete)


def insert_maze(
    owner: User, maze_id: UUID, version: MazeVersion, *, is_conflict_copy: bool = False
) -> Maze:
    maze = Maze(
        id=maze_id,
        owner_id=owner.id,
        title=version.title,
        layout=version.layout,
        revision=1,
        change_sequence=allocate_change_sequence(owner),
        is_conflict_copy=is_conflict_copy,
        created_at=version.updated_at,
        updated_at=version.updated_at,
    )
    insert_item(maze)
    return maze


def _apply_save(
    owner: User, maze_id: UUID, base_revision: int, incoming: MazeVersion
) -> SaveResult:
    maze = find_item_or_tombstone(owner, maze_id, Maze, MazeTombstone)
    if maze is None:
        _check_maze_limit(owner)
        return SaveResult(SaveOutcome.SAVED, insert_maze(owner, maze_id, incoming))
    if isinstance(maze, MazeTombstone):
        return SaveResult(SaveOutcome.SAVED_AS_COPY, None, _insert_copy(owner, incoming))
    if incoming.has_same_content(maze):
        return SaveResult(SaveOutcome.SAVED, maze)
    if maze.status is not MazeStatus.DRAFT:
        return SaveResult(SaveOutcome.SAVED_AS_COPY, maze, _insert_copy(owner, incoming))

    outcome = decide_save_outcome(maze, base_revision, incoming.updated_at, has_same_content=False)
    if outcome is SaveOutcome.CONFLICT_LOST:
        return SaveResult(outcome, maze, _insert_copy(owner, incoming))
    copy = None
    if outcome is SaveOutcome.CONFLICT_WON:
        copy = _insert_copy(owner, MazeVersion(maze.title, maze.layout, maze.updated_at))
    maze.title, maze.layout, maze.updated_at = incoming.title, incoming.layout, incoming.updated_at
    maze.revision += 1
    maze.change_sequence = allocate_change_sequence(owner)
    return SaveResult(outcome, maze, copy)


def _insert_copy(owner: User, version: MazeVersion) -> Maze:
    title = build_copy_title(version.title, MAX_TITLE_LENGTH)
    return insert_maze(owner, uuid4(), replace(version, title=title), is_conflict_copy=True)


def _check_maze_limit(owner: User) -> None:
    maze_count = db.session.scalars(
        select(func.count()).select_from(Maze).filter_by(owner_id=owner.id, is_conflict_copy=False)
    ).one()
    if maze_count >= MAX_MAZES_PER_USER:
        raise ApiError(
            409,
            "maze_limit_reached",
            f"My Games is full! It holds {MAX_MAZES_PER_USER} mazes. Delete one to make room.",
        )


def _replace_with_tombstone(owner: User, maze: Maze) -> None:
    """Runs, ratings and notifications follow through their foreign keys."""
    # Waits for a run or a rating in progress.
    lock_maze(maze.id)
    if maze.status is not MazeStatus.DRAFT:
        publish_status_events(maze)
    erase_item_from_responses(owner, maze.id, "maze", {"title": ""})
    db.session.delete(maze)
    db.session.add(
        MazeTombstone(
            maze_id=maze.id, owner_id=owner.id, change_sequence=allocate_change_sequence(owner)
        )
    )
