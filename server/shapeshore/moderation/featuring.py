"""Adding designs and mazes to Featured and taking them out. A repeat changes nothing."""

from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.audit.models import AuditAction
from shapeshore.audit.service import record_action
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.errors import ApiError
from shapeshore.mazes.lookups import get_visible_maze
from shapeshore.mazes.publishing import set_featured_time
from shapeshore.notifications.models import NotificationType
from shapeshore.notifications.service import add_notification, publish_notification_change
from shapeshore.realtime.events import (
    EVERYONE_ROOM,
    EventType,
    get_design_room,
    publish_after_commit,
)
from shapeshore.reports.models import TargetType
from shapeshore.visibility import policy
from shapeshore.visibility.lookups import get_visible_design
from shapeshore.visibility.viewer import load_viewer


def feature_design(moderator: User, design_id: UUID, version: str) -> None:
    """Feature the `version` that the moderator reviewed, and never a later one."""
    design = get_visible_design(load_viewer(moderator), design_id, for_update=True)
    if design.shared_snapshot is None or design.shared_snapshot.version != version:
        raise ApiError(
            409, "design_changed", "This design has just changed. Please look at it again."
        )
    if not policy.can_feature(design):
        raise ApiError(
            409, "not_featurable", "Only public designs by makers aged 13 or over can be featured."
        )
    if design.featured_at is None:
        design.featured_at = get_current_time()
        add_notification(design.owner_id, NotificationType.FEATURED, design_id=design.id)
        _record_change(moderator, AuditAction.FEATURE, design)
    db.session.commit()


def unfeature_design(moderator: User, design_id: UUID) -> None:
    design = get_visible_design(load_viewer(moderator), design_id, for_update=True)
    if design.featured_at is not None:
        design.featured_at = None
        publish_notification_change(design.owner_id)
        _record_change(moderator, AuditAction.UNFEATURE, design)
    db.session.commit()


def feature_maze(moderator: User, maze_id: UUID) -> None:
    """A published maze is immutable, so there is no version to compare."""
    maze = get_visible_maze(load_viewer(moderator), maze_id, for_update=True)
    if not policy.can_feature(maze):
        raise ApiError(
            409, "not_featurable", "Only public mazes by makers aged 13 or over can be featured."
        )
    if not maze.is_featured:
        set_featured_time(maze, get_current_time())
        add_notification(maze.owner_id, NotificationType.FEATURED, maze_id=maze.id)
        record_action(moderator, AuditAction.FEATURE, TargetType.MAZE, maze.id)
    db.session.commit()


def unfeature_maze(moderator: User, maze_id: UUID) -> None:
    maze = get_visible_maze(load_viewer(moderator), maze_id, for_update=True)
    if maze.is_featured:
        set_featured_time(maze, None)
        publish_notification_change(maze.owner_id)
        record_action(moderator, AuditAction.UNFEATURE, TargetType.MAZE, maze.id)
    db.session.commit()


def _record_change(moderator: User, action: AuditAction, design: Design) -> None:
    record_action(moderator, action, TargetType.DESIGN, design.id)
    publish_after_commit(EventType.DESIGN, get_design_room(design.id), design.id)
    publish_after_commit(EventType.GALLERY, EVERYONE_ROOM)
