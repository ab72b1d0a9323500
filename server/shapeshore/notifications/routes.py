from typing import Any
from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.notifications import inbox
from shapeshore.notifications.schemas import (
    NotificationListResponseSchema,
    ReadNotificationsRequestSchema,
    UnreadCountSchema,
)
from shapeshore.visibility.viewer import get_current_viewer

blueprint = Blueprint("notifications", __name__, description="The current user's notifications.")


@blueprint.get("/notifications")
@jwt_required()
@blueprint.operation("listNotifications", errors={422: "validation_failed"})
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationListResponseSchema)
def list_notifications(query: dict[str, Any]) -> inbox.NotificationPage:
    """List notifications, newest first. The likes of one design are one item."""
    return inbox.list_notifications(get_current_viewer(), **query)


@blueprint.get("/notifications/unread-count")
@jwt_required()
@blueprint.operation("countUnreadNotifications")
@blueprint.response(200, UnreadCountSchema)
def count_unread_notifications() -> dict[str, int]:
    """Count the unread items."""
    return {"unread_count": inbox.count_unread_notifications(get_current_viewer())}


@blueprint.post("/notifications/read")
@jwt_required()
@blueprint.operation("markNotificationsRead", errors={422: "validation_failed"})
@blueprint.arguments(ReadNotificationsRequestSchema)
@blueprint.response(200, UnreadCountSchema)
def mark_notifications_read(body: dict[str, list[UUID]]) -> dict[str, int]:
    """Mark items as read. Unknown ids and those of other users are ignored."""
    return {"unread_count": inbox.mark_notifications_read(get_current_viewer(), body["ids"])}
