"""Saving and deleting designs. Each write is one transaction under the owner's row lock."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import func, select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.badges.catalog import Metric
from shapeshore.badges.service import get_metric, record_metrics
from shapeshore.challenges.models import Challenge
from shapeshore.challenges.service import is_challenge_open
from shapeshore.classes.events import publish_student_changed
from shapeshore.database import db
from shapeshore.designs.events import publish_share_events
from shapeshore.designs.models import Design, DesignTombstone
from shapeshore.designs.remix_hash import is_unchanged_remix
from shapeshore.designs.schemas import DeleteDesignResponseSchema, SaveDesignResponseSchema
from shapeshore.designs.sharing import lock_design
from shapeshore.designs.snapshots import delete_snapshots
from shapeshore.designs.types import (
    DeleteResult,
    SaveRequest,
    SaveResult,
    ThumbnailOutcome,
)
from shapeshore.designs.versions import (
    DesignVersion,
    copy_remix_credit,
    insert_conflict_copy,
    insert_design,
    link_challenge,
    update_design,
    update_thumbnail,
)
from shapeshore.errors import ApiError, NotFoundError
from shapeshore.heroes.appearance import release_hero
from shapeshore.media import retention, storage
from shapeshore.sync.changes import allocate_change_sequence
from shapeshore.sync.conflicts import DeleteOutcome, SaveOutcome, decide_save_outcome
from shapeshore.sync.items import find_item_or_tombstone
from shapeshore.sync.models import MutationKind
from shapeshore.sync.mutations import ResponseBody, apply_once, erase_item_from_responses
from shapeshore.xp.service import award_first_save_xp

MAX_DESIGNS_PER_USER = 2000


def save_design(owner: User, design_id: UUID, request: SaveRequest) -> ResponseBody:
    """Apply a save once and return its serialised response, which is stored for replays."""

    def apply_save() -> ResponseBody:
        body: ResponseBody = SaveDesignResponseSchema().dump(_apply_save(owner, design_id, request))
        publish_student_changed(owner.id)
        return body

    return apply_once(owner, request.mutation_id, MutationKind.SAVE, design_id, apply_save)


def save_thumbnail(
    owner: User, design_id: UUID, revision: int, thumbnail_key: str
) -> ThumbnailOutcome:
    """Set the thumbnail of `revision`, unless the design has changed or been deleted since."""
    lock_user(owner)
    stored = _find_design_or_tombstone(owner, design_id)
    if stored is None:
        raise NotFoundError
    outcome = ThumbnailOutcome.IGNORED
    if isinstance(stored, Design) and stored.revision == revision:
        update_thumbnail(owner, stored, thumbnail_key)
        publish_student_changed(owner.id)
        outcome = ThumbnailOutcome.SAVED
    db.session.commit()
    return outcome


def delete_design(
    owner: User, design_id: UUID, mutation_id: UUID, base_revision: int
) -> ResponseBody:
    """Apply a delete once and return its serialised response, which is stored for replays."""
    deleted_media_keys: list[str] = []

    def apply_delete() -> ResponseBody:
        stored = _find_design_or_tombstone(owner, design_id)
        result = DeleteResult(DeleteOutcome.DELETED)
        if isinstance(stored, Design):
            if stored.revision == base_revision:
                deleted_media_keys.extend(_replace_with_tombstone(owner, stored))
            else:
                result = DeleteResult(DeleteOutcome.IGNORED, stored)
        publish_student_changed(owner.id)
        body: ResponseBody = DeleteDesignResponseSchema().dump(result)
        return body

    body = apply_once(owner, mutation_id, MutationKind.DELETE, design_id, apply_delete)
    storage.delete_files(deleted_media_keys)
    return body


def _apply_save(owner: User, design_id: UUID, request: SaveRequest) -> SaveResult:
    design = _find_design_or_tombstone(owner, design_id)
    incoming = DesignVersion.from_request(owner, request)

    if isinstance(design, DesignTombstone):
        copy = insert_conflict_copy(owner, incoming)
        return SaveResult(SaveOutcome.SAVED_AS_COPY, owner, None, copy)

    if design is None:
        check_design_limit(owner)
        source_id = request.duplicate_of_id
        design = insert_design(owner, design_id, incoming, is_duplicate=source_id is not None)
        source = db.session.get(Design, source_id) if source_id else None
        if source and source.owner_id == owner.id:
            copy_remix_credit(source, design)
    else:
        outcome = decide_save_outcome(
            design,
            request.base_revision,
            incoming.updated_at,
            has_same_content=incoming.has_same_content(design),
        )
        if outcome is not SaveOutcome.SAVED:
            _link_open_challenge(owner, design, request.challenge_id)
            return _resolve_conflict(owner, design, incoming, outcome)
        update_design(owner, design, incoming)
    _link_open_challenge(owner, design, request.challenge_id)
    return SaveResult(SaveOutcome.SAVED, owner, design, None, _award_progress(owner, design))


def _resolve_conflict(
    owner: User, design: Design, incoming: DesignVersion, outcome: SaveOutcome
) -> SaveResult:
    if outcome is SaveOutcome.CONFLICT_WON:
        copy = insert_conflict_copy(owner, DesignVersion.from_design(design))
        copy_remix_credit(design, copy)
        update_design(owner, design, incoming)
        xp_awarded = _award_progress(owner, design)
        return SaveResult(SaveOutcome.CONFLICT_WON, owner, design, copy, xp_awarded)

    if incoming.has_same_scene(design):
        incoming = replace(incoming, thumbnail_key=design.thumbnail_key)
    copy = insert_conflict_copy(owner, incoming)
    copy_remix_credit(design, copy)
    return SaveResult(SaveOutcome.CONFLICT_LOST, owner, design, copy)


def _link_open_challenge(owner: User, design: Design, challenge_id: UUID | None) -> None:
    """Link an original design once. An unknown or future challenge never fails the save."""
    if challenge_id and design.is_original and design.challenge_id is None:
        challenge = db.session.get(Challenge, challenge_id)
        if challenge and is_challenge_open(owner, challenge):
            link_challenge(owner, design, challenge_id)


def _award_progress(owner: User, design: Design) -> int:
    """Pay any pending first-save XP, record badge progress and return the XP paid."""
    scene = design.scene
    if not design.is_original or scene.is_scene_empty:
        return 0
    # The comparison reads the scene file, so it stops once a save has counted as a change.
    if design.is_first_save_xp_pending and is_unchanged_remix(design):
        return 0
    metrics = {
        Metric.MAX_VOXEL_COUNT: scene.scene_voxel_count,
        Metric.MAX_COLOR_COUNT: scene.scene_color_count,
        Metric.MAX_HEIGHT: scene.scene_height,
    }
    xp_awarded = 0
    if design.is_first_save_xp_pending:
        design.is_first_save_xp_pending = False
        xp_awarded = award_first_save_xp(owner, design.id)
        metrics[Metric.DESIGN_COUNT] = get_metric(owner, Metric.DESIGN_COUNT) + 1
    record_metrics(owner, metrics)
    return xp_awarded


def check_design_limit(owner: User) -> None:
    design_count = db.session.scalars(
        select(func.count())
        .select_from(Design)
        .filter_by(owner_id=owner.id, is_conflict_copy=False)
    ).one()
    if design_count >= MAX_DESIGNS_PER_USER:
        raise ApiError(
            409,
            "design_limit_reached",
            f"Your Workshop is full! It holds {MAX_DESIGNS_PER_USER:,} designs. "
            "Delete one to make room.",
        )


def _find_design_or_tombstone(owner: User, design_id: UUID) -> Design | DesignTombstone | None:
    return find_item_or_tombstone(owner, design_id, Design, DesignTombstone)


def _replace_with_tombstone(owner: User, design: Design) -> Sequence[str]:
    """Delete `design`, its snapshots and all their unshared media rows; return the keys.

    Likes, comments and notifications follow through their foreign keys.
    """
    # Waits for a report in progress, whose snapshot must be kept.
    lock_design(design.id)
    if design.shared_snapshot_id:
        publish_share_events(design, was_public=design.is_public, is_deleted=True)
    media_keys = design.media_keys | set(retention.list_released_keys(design.id))
    media_keys |= delete_snapshots(design)
    erase_item_from_responses(owner, design.id, "design", {"title": "", "share": None})
    release_hero(owner, design)
    db.session.delete(design)
    db.session.add(
        DesignTombstone(
            design_id=design.id, owner_id=owner.id, change_sequence=allocate_change_sequence(owner)
        )
    )
    db.session.flush()
    return retention.delete_unreferenced_rows(media_keys)
