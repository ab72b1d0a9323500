"""Adding designs to Featured and taking them out. A repeat changes and records nothing."""

from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.audit.models import AuditAction
from shapeshore.audit.service import record_action
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.errors import ApiError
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


def _record_change(moderator: User, action: AuditAction, design: Design) -> None:
    record_action(moderator, action, TargetType.DESIGN, design.id)
    publish_after_commit(EventType.DESIGN, get_design_room(design.id), design.id)
    publish_after_commit(EventType.GALLERY, EVERYONE_ROOM)
