"""Creates notifications, in the transaction of their cause."""

from uuid import UUID

from sqlalchemy import exists, select

from shapeshore.accounts.system_account import SYSTEM_USER_ID
from shapeshore.database import db
from shapeshore.jobs import enqueue_after_commit
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.realtime.events import EventType, get_user_room, publish_after_commit

DELIVERY_TASK_NAME = "shapeshore.notifications.tasks.deliver_notifications"
# Undoing and repeating one of these does not notify again.
_NON_REPEATING_TYPES = {NotificationType.LIKE, NotificationType.FEATURED}


def add_notification(
    user_id: UUID,
    notification_type: NotificationType,
    *,
    design_id: UUID | None = None,
    actor_id: UUID | None = None,
    comment_id: UUID | None = None,
    maze_id: UUID | None = None,
    class_id: UUID | None = None,
    assignment_id: UUID | None = None,
    competition_id: UUID | None = None,
) -> None:
    """Add a row to the current transaction, unless `user_id` is the actor or the system account.

    `actor_id` is None for a moderator's action. For a like or a feature, the caller must hold the
    design's or maze's row lock, which serialises the check for an earlier row.
    """
    if user_id in {actor_id, SYSTEM_USER_ID}:
        return
    values = {
        "user_id": user_id,
        "type": notification_type,
        "design_id": design_id,
        "actor_id": actor_id,
        "comment_id": comment_id,
        "maze_id": maze_id,
        "class_id": class_id,
        "assignment_id": assignment_id,
        "competition_id": competition_id,
    }
    if notification_type in _NON_REPEATING_TYPES and db.session.scalar(
        select(exists(select(Notification.id).filter_by(**values)))
    ):
        publish_notification_change(user_id)
        return
    db.session.add(Notification(**values))
    enqueue_after_commit(DELIVERY_TASK_NAME)


def publish_notification_change(user_id: UUID) -> None:
    """Make the user's devices refetch after a change that adds no row, such as a deletion."""
    publish_after_commit(EventType.NOTIFICATION, get_user_room(user_id))
