"""The socket events of a change to a shared design. They are sent after the commit."""

from shapeshore.classes.events import publish_class_gallery_changed, publish_student_changed
from shapeshore.designs.models import Design, DesignStatus
from shapeshore.notifications.service import publish_notification_change
from shapeshore.realtime.events import (
    EVERYONE_ROOM,
    EventType,
    get_design_room,
    get_user_room,
    publish_after_commit,
)


def publish_share_events(design: Design, *, was_public: bool, is_deleted: bool = False) -> None:
    """`was_public` is the value of `design.is_public` before the change."""
    publish_after_commit(EventType.OWN_DESIGN, get_user_room(design.owner_id), design.id)
    publish_notification_change(design.owner_id)
    publish_after_commit(EventType.DESIGN, get_design_room(design.id), design.id)
    publish_student_changed(design.owner_id)
    if design.class_id:
        is_listed = design.status is DesignStatus.SHARED and not is_deleted
        publish_class_gallery_changed(design.class_id, None if is_listed else design.id)
    if design.is_public and not is_deleted:
        publish_after_commit(EventType.GALLERY, EVERYONE_ROOM)
    elif was_public:
        # The id lets every open list drop the card without a request.
        publish_after_commit(EventType.GALLERY, EVERYONE_ROOM, design.id)
