"""The owner's publish, hide and unhide requests. Each is applied once per mutation id."""

from collections.abc import Callable
from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.errors import NotFoundError
from shapeshore.mazes import publishing
from shapeshore.mazes.lookups import lock_maze
from shapeshore.mazes.models import Maze
from shapeshore.mazes.schemas import OwnMazeResponseSchema, PublishMazeResponseSchema
from shapeshore.mazes.types import PublishRequest
from shapeshore.sync.models import MutationKind
from shapeshore.sync.mutations import ResponseBody, apply_once


def publish_maze(
    owner: User, maze_id: UUID, mutation_id: UUID, request: PublishRequest
) -> ResponseBody:
    def apply_publication() -> ResponseBody:
        result = publishing.publish_maze(_lock_own_maze(owner, maze_id), request)
        body: ResponseBody = PublishMazeResponseSchema().dump(result)
        return body

    return apply_once(owner, mutation_id, MutationKind.SHARE, maze_id, apply_publication)


def hide_maze(owner: User, maze_id: UUID, mutation_id: UUID) -> ResponseBody:
    return _change_status(
        owner,
        maze_id,
        mutation_id,
        MutationKind.HIDE,
        lambda maze: publishing.hide_maze(maze, owner.id),
    )


def unhide_maze(owner: User, maze_id: UUID, mutation_id: UUID) -> ResponseBody:
    return _change_status(owner, maze_id, mutation_id, MutationKind.UNHIDE, publishing.unhide_maze)


def _change_status(
    owner: User,
    maze_id: UUID,
    mutation_id: UUID,
    kind: MutationKind,
    change_maze: Callable[[Maze], None],
) -> ResponseBody:
    def apply_change() -> ResponseBody:
        maze = _lock_own_maze(owner, maze_id)
        change_maze(maze)
        body: ResponseBody = OwnMazeResponseSchema().dump({"maze": maze})
        return body

    return apply_once(owner, mutation_id, kind, maze_id, apply_change)


def _lock_own_maze(owner: User, maze_id: UUID) -> Maze:
    maze = lock_maze(maze_id)
    if maze is None or maze.owner_id != owner.id:
        raise NotFoundError
    return maze
