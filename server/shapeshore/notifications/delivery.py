"""Drains the outbox: the notifications whose `delivered_at` is null."""

from sqlalchemy import select

from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.notifications.models import Notification
from shapeshore.realtime.events import EventType, get_event_publisher, get_user_room

BATCH_SIZE = 200


def deliver_pending_notifications() -> None:
    """Deliver each row at least once. A failure leaves its batch for the next run."""
    while _deliver_batch() == BATCH_SIZE:
        pass


def _deliver_batch() -> int:
    notifications = db.session.scalars(
        select(Notification)
        .where(Notification.delivered_at.is_(None))
        .order_by(Notification.created_at, Notification.sequence)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    # One event makes a device refetch, so each user gets only the last id of the batch.
    last_ids = {notification.user_id: str(notification.id) for notification in notifications}
    for user_id, notification_id in last_ids.items():
        get_event_publisher().publish_event(
            EventType.NOTIFICATION, get_user_room(user_id), notification_id
        )
    now = get_current_time()
    for notification in notifications:
        notification.delivered_at = now
    db.session.commit()
    return len(notifications)
