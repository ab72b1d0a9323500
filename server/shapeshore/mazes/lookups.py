"""Single mazes. One that the viewer may not see is a 404."""

from uuid import UUID

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.database import db
from shapeshore.errors import NotFoundError
from shapeshore.mazes.models import Maze
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer, load_viewer


def find_visible_maze(viewer: Viewer, maze_id: UUID, *, for_update: bool = False) -> Maze | None:
    """With `for_update`, hold the row lock that runs, hiding, removing and deleting all take."""
    statement = select(Maze).where(Maze.id == maze_id, policy.build_maze_filter(viewer))
    if for_update:
        statement = statement.with_for_update(of=Maze, key_share=True).execution_options(
            populate_existing=True
        )
    return db.session.scalar(statement)


def get_visible_maze(viewer: Viewer, maze_id: UUID, *, for_update: bool = False) -> Maze:
    maze = find_visible_maze(viewer, maze_id, for_update=for_update)
    if maze is None:
        raise NotFoundError
    return maze


def can_user_see_maze(user: User, maze_id: UUID) -> bool:
    return find_visible_maze(load_viewer(user), maze_id) is not None


def lock_maze(maze_id: UUID) -> Maze | None:
    """Reload a maze in any status, and hold its row lock."""
    return db.session.get(
        Maze, maze_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_maze_with_owner(maze_id: UUID) -> Maze | None:
    """Lock another user's maze for a change of status: the owner's row first, as they do."""
    owner = db.session.scalar(
        select(User).join(Maze, Maze.owner_id == User.id).where(Maze.id == maze_id)
    )
    if owner is None:
        return None
    lock_user(owner)
    return lock_maze(maze_id)
