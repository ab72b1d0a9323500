"""Ends a teacher's hiding of posts that the teacher can no longer restore."""

from collections.abc import Callable, Sequence
from typing import TypeVar

from sqlalchemy import exists, select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.classes.memberships import IS_UNARCHIVED
from shapeshore.classes.models import SchoolClass
from shapeshore.database import db
from shapeshore.designs.events import publish_share_events
from shapeshore.designs.models import Design, DesignStatus
from shapeshore.mazes.events import publish_status_events
from shapeshore.mazes.models import Maze, MazeStatus
from shapeshore.sync.changes import allocate_change_sequence
from shapeshore.visibility import teaching

Post = TypeVar("Post", Design, Maze)


def release_hidden_posts(teacher: User, owner: User) -> None:
    """Keep the posts hidden, but in the name of `owner`, who can then share them again.

    Call it after a removal or an archiving. A post that `teacher` can restore through another
    unarchived class is unchanged.
    """
    lock_user(owner)
    for design in _transfer_hiding(
        teacher, owner, Design, DesignStatus.HIDDEN, teaching.build_post_filter
    ):
        publish_share_events(design, was_public=False)
    for maze in _transfer_hiding(
        teacher, owner, Maze, MazeStatus.HIDDEN, teaching.build_maze_filter
    ):
        publish_status_events(maze)


def _transfer_hiding(
    teacher: User,
    owner: User,
    model: type[Post],
    hidden_status: DesignStatus | MazeStatus,
    build_filter: Callable[[teaching.IdOperand], teaching.Predicate],
) -> Sequence[Post]:
    is_restorable = (
        exists()
        .where(SchoolClass.teacher_id == teacher.id, IS_UNARCHIVED, build_filter(SchoolClass.id))
        .correlate_except(SchoolClass)
    )
    posts = db.session.scalars(
        select(model)
        .filter_by(owner_id=owner.id, status=hidden_status, hidden_by_user_id=teacher.id)
        .where(~is_restorable)
        .with_for_update(of=model, key_share=True)
    ).all()
    for post in posts:
        post.hidden_by_user_id = owner.id
        post.change_sequence = allocate_change_sequence(owner)
    return posts
