"""A teacher hides or restores a student's design, maze or comment. A repeat changes nothing."""

from uuid import UUID

from sqlalchemy import delete, select

from shapeshore.audit.models import AuditAction
from shapeshore.audit.service import record_action
from shapeshore.classes.events import publish_class_changed
from shapeshore.classes.models import SchoolClass
from shapeshore.classes.service import check_not_archived
from shapeshore.comments.models import Comment, CommentStatus
from shapeshore.database import db
from shapeshore.designs import sharing
from shapeshore.designs.models import Design, DesignStatus
from shapeshore.errors import NotFoundError
from shapeshore.mazes import publishing
from shapeshore.mazes.lookups import lock_maze_with_owner
from shapeshore.mazes.models import Maze, MazeStatus
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.notifications.service import add_notification, publish_notification_change
from shapeshore.realtime.events import EventType, get_design_room, publish_after_commit
from shapeshore.reports.models import TargetType
from shapeshore.reports.targets import lock_post_owner
from shapeshore.visibility import teaching


def set_design_hidden(school_class: SchoolClass, design_id: UUID, is_hidden: bool) -> None:
    sharing.lock_design_with_owner(design_id)
    design = db.session.scalar(
        select(Design).where(Design.id == design_id, teaching.build_post_filter(school_class.id))
    )
    if design is None:
        raise NotFoundError
    if is_hidden != (design.status is DesignStatus.HIDDEN):
        if is_hidden:
            check_not_archived(school_class)
            sharing.hide_design(design, school_class.teacher_id)
        else:
            sharing.restore_design(design)
        _notify_author(school_class, design.owner_id, is_hidden, design_id=design.id)
        _record_change(school_class, is_hidden, TargetType.DESIGN, design.id)
    db.session.commit()


def set_maze_hidden(school_class: SchoolClass, maze_id: UUID, is_hidden: bool) -> None:
    lock_maze_with_owner(maze_id)
    maze = db.session.scalar(
        select(Maze).where(Maze.id == maze_id, teaching.build_maze_filter(school_class.id))
    )
    if maze is None:
        raise NotFoundError
    if is_hidden != (maze.status is MazeStatus.HIDDEN):
        if is_hidden:
            check_not_archived(school_class)
            publishing.hide_maze(maze, school_class.teacher_id)
        else:
            publishing.restore_maze(maze)
        _notify_author(school_class, maze.owner_id, is_hidden, maze_id=maze.id)
        _record_change(school_class, is_hidden, TargetType.MAZE, maze.id)
    db.session.commit()


def set_comment_hidden(school_class: SchoolClass, comment_id: UUID, is_hidden: bool) -> None:
    lock_post_owner(TargetType.COMMENT, comment_id)
    comment = db.session.scalar(
        select(Comment)
        .where(Comment.id == comment_id, teaching.build_comment_filter(school_class.id))
        .with_for_update(of=Comment, key_share=True)
    )
    if comment is None:
        raise NotFoundError
    if is_hidden != (comment.status is CommentStatus.HIDDEN):
        comment.status = CommentStatus.HIDDEN if is_hidden else CommentStatus.VISIBLE
        comment.hidden_by_user_id = school_class.teacher_id if is_hidden else None
        design_id = comment.design_id
        _notify_author(
            school_class, comment.author_id, is_hidden, design_id=design_id, comment_id=comment.id
        )
        _record_change(school_class, is_hidden, TargetType.COMMENT, comment.id)
        publish_after_commit(EventType.DESIGN, get_design_room(design_id), design_id)
        publish_notification_change(db.session.get_one(Design, design_id).owner_id)
    db.session.commit()


def _notify_author(
    school_class: SchoolClass,
    author_id: UUID,
    is_hidden: bool,
    *,
    design_id: UUID | None = None,
    comment_id: UUID | None = None,
    maze_id: UUID | None = None,
) -> None:
    """Replace any earlier notification about the same item, so that only the true one is shown."""
    db.session.execute(
        delete(Notification)
        .filter_by(user_id=author_id, design_id=design_id, comment_id=comment_id, maze_id=maze_id)
        .where(Notification.type.in_([NotificationType.HIDDEN, NotificationType.RESTORED]))
    )
    add_notification(
        author_id,
        NotificationType.HIDDEN if is_hidden else NotificationType.RESTORED,
        actor_id=school_class.teacher_id,
        design_id=design_id,
        comment_id=comment_id,
        maze_id=maze_id,
    )


def _record_change(
    school_class: SchoolClass, is_hidden: bool, target_type: TargetType, target_id: UUID
) -> None:
    action = AuditAction.HIDE if is_hidden else AuditAction.RESTORE
    record_action(school_class.teacher, action, target_type, target_id)
    publish_class_changed(school_class.id)
