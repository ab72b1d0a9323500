"""Copying a shared snapshot into another user's Workshop."""

from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot, DesignTombstone
from shapeshore.designs.remix_hash import compute_model_hash
from shapeshore.designs.schemas import DesignResponseSchema
from shapeshore.designs.service import check_design_limit
from shapeshore.designs.versions import DesignVersion, insert_design
from shapeshore.errors import ApiError
from shapeshore.media.service import copy_media
from shapeshore.notifications.models import NotificationType
from shapeshore.notifications.service import add_notification
from shapeshore.sync.models import MutationKind
from shapeshore.sync.mutations import ResponseBody, apply_once
from shapeshore.visibility.lookups import get_visible_design
from shapeshore.visibility.viewer import Viewer


def remix_design(
    viewer: Viewer, original_id: UUID, mutation_id: UUID, design_id: UUID
) -> ResponseBody:
    """Create the draft `design_id` once and return its serialised response."""
    user = db.session.get_one(User, viewer.id)

    def apply_remix() -> ResponseBody:
        # The lock keeps the original's files in place while they are copied.
        original = get_visible_design(viewer, original_id, for_update=True)
        remix = _insert_remix(user, original, design_id)
        body: ResponseBody = DesignResponseSchema().dump({"design": remix})
        return body

    return apply_once(user, mutation_id, MutationKind.REMIX, design_id, apply_remix)


def _insert_remix(user: User, original: Design, design_id: UUID) -> Design:
    if not original.allow_remix:
        raise ApiError(403, "remix_not_allowed", "This maker has turned off remixing.")
    if db.session.get(Design, design_id) or db.session.get(DesignTombstone, design_id):
        raise ApiError(409, "design_id_in_use", "That remix got mixed up. Please try again.")
    check_design_limit(user)

    snapshot = db.session.get_one(DesignSnapshot, original.shared_snapshot_id)
    scene = copy_media(user, snapshot.scene_file_key)
    thumbnail = copy_media(user, snapshot.thumbnail_key) if snapshot.thumbnail_key else None
    remix = insert_design(
        user,
        design_id,
        DesignVersion(
            module=snapshot.module,
            title=snapshot.title,
            scene=scene,
            thumbnail_key=thumbnail.key if thumbnail else None,
            bounds_mm=snapshot.bounds_mm,
            updated_at=get_current_time(),
        ),
    )
    remix.remix_of_id = original.id
    remix.remix_of_author_id = original.owner_id
    remix.remix_scene_hash = compute_model_hash(scene)
    remix.remix_class_id = original.class_id
    add_notification(
        original.owner_id, NotificationType.REMIX, actor_id=user.id, design_id=original.id
    )
    return remix
