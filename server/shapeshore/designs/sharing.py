"""The state changes of a shared design. Callers hold the owner's row lock and commit."""

from uuid import UUID

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.events import publish_share_events
from shapeshore.designs.models import (
    SHARE_SEQUENCE,
    Design,
    DesignSnapshot,
    DesignStatus,
)
from shapeshore.designs.scene_text import check_scene_text
from shapeshore.designs.snapshots import create_snapshot, release_snapshot
from shapeshore.designs.types import ShareRequest
from shapeshore.errors import ApiError
from shapeshore.gallery.search import build_search_text, fold_text
from shapeshore.heroes.appearance import release_hero
from shapeshore.media.models import Media, MediaKind
from shapeshore.media.service import lock_owned_media
from shapeshore.sync.changes import allocate_change_sequence
from shapeshore.text_filter import check_text_fields
from shapeshore.visibility.audience import check_class_membership, resolve_audience

__all__ = [
    "ShareRequest",
    "check_not_taken_down",
    "hide_design",
    "lock_design",
    "lock_design_with_owner",
    "publish_design",
    "remove_design",
    "restore_design",
    "unhide_design",
]


def lock_design(design_id: UUID) -> Design | None:
    """Reload a design and hold the row lock that likes, comments and reports also take."""
    return db.session.get(
        Design, design_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_design_with_owner(design_id: UUID) -> Design | None:
    """Lock another user's design for a change of status: the owner's row first, as they do."""
    owner = db.session.scalar(
        select(User).join(Design, Design.owner_id == User.id).where(Design.id == design_id)
    )
    if owner is None:
        return None
    lock_user(owner)
    return lock_design(design_id)


def publish_design(owner: User, design: Design, request: ShareRequest) -> None:
    """Share the design's current revision, replacing any earlier shared version."""
    check_not_taken_down(design)
    if request.revision not in {None, design.revision}:
        raise ApiError(
            409, "design_changed", "This design has changed. Have a look, then share it again."
        )
    if design.scene.is_scene_empty:
        raise ApiError(422, "design_empty", "This design is empty. Build something, then share it!")
    class_id = resolve_audience(owner, design, request.visibility, request.class_id)
    check_text_fields(
        {"title": request.title, "description": request.description, "tags": request.tags}
    )
    check_scene_text(design.scene)
    if request.cover_key:
        lock_owned_media(owner, MediaKind.THUMBNAIL, request.cover_key)

    was_public, previous_snapshot_id = design.is_public, design.shared_snapshot_id
    design.shared_snapshot = create_snapshot(
        design,
        title=request.title,
        description=request.description,
        tags=request.tags,
        thumbnail_key=request.cover_key,
    )
    if design.shared_at is None:
        # Set once, so that neither an update nor hiding moves a card back to the top of New.
        design.share_sequence = db.session.scalar(select(SHARE_SEQUENCE.next_value()))
        design.shared_at = get_current_time()
    design.visibility, design.class_id = request.visibility, class_id
    design.allow_remix = request.allow_remix
    design.shared_module = design.module
    design.search_text = build_search_text(request.title, request.tags)
    design.search_tags = [fold_text(tag) for tag in request.tags]
    # A moderator approved the previous snapshot, not this one.
    design.featured_at = None
    _set_status(design, DesignStatus.SHARED, None, was_public=was_public)
    if previous_snapshot_id:
        release_snapshot(previous_snapshot_id, design)


def hide_design(design: Design, user_id: UUID) -> None:
    """Hide a shared design. In any other status nobody can see it, so nothing changes."""
    if design.status is DesignStatus.SHARED:
        _set_status(design, DesignStatus.HIDDEN, user_id, was_public=design.is_public)


def unhide_design(design: Design) -> None:
    """Restore the snapshot that the owner hid."""
    check_not_taken_down(design)
    if design.status is DesignStatus.DRAFT:
        raise ApiError(409, "design_not_shared", "This design hasn't been shared yet.")
    if design.status is DesignStatus.HIDDEN:
        check_class_membership(design.owner, design.class_id)
        restore_design(design)


def restore_design(design: Design) -> None:
    """Share a hidden design again. The caller has checked who may reverse the hiding."""
    _set_status(design, DesignStatus.SHARED, None, was_public=False)


def remove_design(design: Design, moderator_id: UUID) -> None:
    """Apply a moderator's removal, which no operation reverses."""
    release_hero(design.owner, design)
    design.featured_at = None
    _set_status(design, DesignStatus.REMOVED, moderator_id, was_public=design.is_public)


def check_not_taken_down(design: Design) -> None:
    if design.status is DesignStatus.REMOVED or _is_copy_of_removed_design(design):
        raise ApiError(
            409, "design_removed", "A moderator removed this design, so it can't be shared again."
        )
    if design.status is DesignStatus.HIDDEN and not design.can_owner_unhide:
        raise ApiError(409, "design_hidden", "Your teacher hid this design. Ask them about it.")


def _is_copy_of_removed_design(design: Design) -> bool:
    query = (
        select(Design.id)
        .join(DesignSnapshot, DesignSnapshot.id == Design.shared_snapshot_id)
        .join(Media, Media.key == DesignSnapshot.scene_file_key)
        .where(
            Design.owner_id == design.owner_id,
            Design.status == DesignStatus.REMOVED,
            Media.content_hash == design.scene.content_hash,
        )
    )
    return db.session.scalar(query.limit(1)) is not None


def _set_status(
    design: Design, status: DesignStatus, hidden_by_user_id: UUID | None, *, was_public: bool
) -> None:
    design.change_sequence = allocate_change_sequence(design.owner)
    design.status, design.hidden_by_user_id = status, hidden_by_user_id
    db.session.flush()
    publish_share_events(design, was_public=was_public)
