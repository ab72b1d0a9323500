"""Publishes `change` events, from API and worker processes alike."""

from enum import StrEnum
from urllib.parse import urlparse
from uuid import UUID

from flask import Flask, current_app
from socketio import RedisManager

from shapeshore.after_commit import call_after_commit

EVERYONE_ROOM = "everyone"
MODERATORS_ROOM = "moderators"
_EXTENSION_KEY = "event_publisher"


class EventType(StrEnum):
    NOTIFICATION = "notification"
    DESIGN = "design"
    GALLERY = "gallery"
    OWN_DESIGN = "own_design"
    OWN_MAZE = "own_maze"
    MODERATION = "moderation"
    CLASS = "class.changed"
    MEMBERSHIP = "membership"
    ASSIGNMENT = "assignment"
    COMPETITION = "competition"
    FRIENDS = "friends"
    CHALLENGES = "challenges"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_design_room(design_id: UUID) -> str:
    return f"design:{design_id}"


def get_channel_name(redis_url: str) -> str:
    """Include the database index, because Redis shares channels between all of its indices."""
    return f"shapeshore:{urlparse(redis_url).path.strip('/') or 0}"


class _CheckedRedisManager(RedisManager):
    def _publish(self, data: object) -> None:
        """Raise where RedisManager only logs, so that a delivery is not recorded as done."""
        if super()._publish(data) is None:
            raise ConnectionError(f"Could not publish to the Redis channel {self.channel}.")


class EventPublisher:
    """Writes to the message queue.

    The socket server's own manager is not used for this. A manager ignores messages with its
    own host id, and gunicorn workers forked from a preloaded app all inherit the same one.
    """

    def __init__(self, app: Flask) -> None:
        self._manager = _CheckedRedisManager(
            app.config["REDIS_URL"],
            channel=get_channel_name(app.config["REDIS_URL"]),
            write_only=True,
            logger=app.logger,
            redis_options=app.config["REDIS_CLIENT_OPTIONS"],
        )

    def publish_event(self, event_type: str, room: str, item_id: str | None) -> None:
        self._manager.emit("change", {"type": event_type, "id": item_id}, to=room)

    def close_room(self, room: str) -> None:
        self._manager.close_room(room, namespace="/")


def init_event_publisher(app: Flask) -> None:
    app.extensions[_EXTENSION_KEY] = EventPublisher(app)


def get_event_publisher() -> EventPublisher:
    publisher: EventPublisher = current_app.extensions[_EXTENSION_KEY]
    return publisher


def close_room_after_commit(room: str) -> None:
    """Remove every socket from `room`, after the events that were published before this call."""
    call_after_commit(get_event_publisher().close_room, room)


def publish_after_commit(event_type: EventType, room: str, item_id: UUID | None = None) -> None:
    """Send an event to `room` if the current transaction commits. Delivery is best effort."""
    call_after_commit(
        get_event_publisher().publish_event, event_type, room, str(item_id) if item_id else None
    )
