from uuid import UUID

from shapeshore.realtime.events import EVERYONE_ROOM, EventType, publish_after_commit


def publish_competition_change(competition_id: UUID, room: str = EVERYONE_ROOM) -> None:
    """Make the devices in `room` refetch, if the current transaction commits."""
    publish_after_commit(EventType.COMPETITION, room, competition_id)
