"""Likes. The design's row lock keeps `like_count` equal to the number of rows."""

from dataclasses import dataclass
from uuid import UUID

from shapeshore.database import db
from shapeshore.likes.models import Like
from shapeshore.notifications.models import NotificationType
from shapeshore.notifications.service import add_notification, publish_notification_change
from shapeshore.realtime.events import EventType, get_design_room, publish_after_commit
from shapeshore.visibility.lookups import get_visible_design
from shapeshore.visibility.viewer import Viewer


@dataclass(frozen=True)
class LikeState:
    like_count: int
    is_liked: bool


def add_like(viewer: Viewer, design_id: UUID) -> LikeState:
    design = get_visible_design(viewer, design_id, for_update=True)
    if db.session.get(Like, (design_id, viewer.id)) is None:
        db.session.add(Like(design_id=design_id, user_id=viewer.id))
        design.like_count += 1
        add_notification(
            design.owner_id, NotificationType.LIKE, design_id=design_id, actor_id=viewer.id
        )
        publish_after_commit(EventType.DESIGN, get_design_room(design_id), design_id)
    db.session.commit()
    return LikeState(design.like_count, is_liked=True)


def remove_like(viewer: Viewer, design_id: UUID) -> LikeState:
    design = get_visible_design(viewer, design_id, for_update=True)
    if like := db.session.get(Like, (design_id, viewer.id)):
        db.session.delete(like)
        design.like_count -= 1
        publish_notification_change(design.owner_id)
        publish_after_commit(EventType.DESIGN, get_design_room(design_id), design_id)
    db.session.commit()
    return LikeState(design.like_count, is_liked=False)
