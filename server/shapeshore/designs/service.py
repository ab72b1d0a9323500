"""Saving and deleting designs. Each write is one transaction under the owner's row lock."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import func, select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.database import db
from shapeshore.designs.changes import allocate_change_sequence
from shapeshore.designs.models import Design, DesignTombstone, MutationKind
from shapeshore.designs.mutations import (
    ResponseBody,
    erase_design_from_responses,
    find_response,
    record_response,
)
from shapeshore.designs.schemas import DeleteDesignResponseSchema, SaveDesignResponseSchema
from shapeshore.designs.types import (
    DeleteOutcome,
    DeleteResult,
    SaveOutcome,
    SaveRequest,
    SaveResult,
    ThumbnailOutcome,
)
from shapeshore.designs.versions import (
    DesignVersion,
    insert_conflict_copy,
    insert_design,
    update_design,
    update_thumbnail,
)
from shapeshore.errors import ApiError, NotFoundError
from shapeshore.media import retention, storage
from shapeshore.xp.service import award_first_save_xp

MAX_DESIGNS_PER_USER = 2000


def save_design(owner: User, design_id: UUID, request: SaveRequest) -> ResponseBody:
    """Apply a save once and return its serialised response, which is stored for replays."""
    lock_user(owner)
    body = find_response(owner, request.mutation_id, MutationKind.SAVE, design_id)
    if body is None:
        body = SaveDesignResponseSchema().dump(_apply_save(owner, design_id, request))
        record_response(owner, request.mutation_id, MutationKind.SAVE, design_id, body)
    db.session.commit()
    return body


def save_thumbnail(
    owner: User, design_id: UUID, revision: int, thumbnail_key: str
) -> ThumbnailOutcome:
    """Set the picture of `revision`, unless the design has changed or been deleted since."""
    lock_user(owner)
    stored = _find_design_or_tombstone(owner, design_id)
    if stored is None:
        raise NotFoundError
    outcome = ThumbnailOutcome.IGNORED
    if isinstance(stored, Design) and stored.revision == revision:
        update_thumbnail(owner, stored, thumbnail_key)
        outcome = ThumbnailOutcome.SAVED
    db.session.commit()
    return outcome


def delete_design(
    owner: User, design_id: UUID, mutation_id: UUID, base_revision: int
) -> ResponseBody:
    """Apply a delete once and return its serialised response, which is stored for replays."""
    lock_user(owner)
    deleted_media_keys: Sequence[str] = []
    body = find_response(owner, mutation_id, MutationKind.DELETE, design_id)
    if body is None:
        stored = _find_design_or_tombstone(owner, design_id)
        result = DeleteResult(DeleteOutcome.DELETED)
        if isinstance(stored, Design):
            if stored.revision == base_revision:
                deleted_media_keys = _replace_with_tombstone(owner, stored)
            else:
                result = DeleteResult(DeleteOutcome.IGNORED, stored)
        body = DeleteDesignResponseSchema().dump(result)
        record_response(owner, mutation_id, MutationKind.DELETE, design_id, body)
    db.session.commit()
    storage.delete_files(deleted_media_keys)
    return body


def _apply_save(owner: User, design_id: UUID, request: SaveRequest) -> SaveResult:
    design = _find_design_or_tombstone(owner, design_id)
    incoming = DesignVersion.from_request(owner, request)

    if isinstance(design, DesignTombstone):
        copy = insert_conflict_copy(owner, incoming)
        return SaveResult(SaveOutcome.SAVED_AS_COPY, owner, None, copy)

    if design is None:
        _check_design_limit(owner)
        design = insert_design(owner, design_id, incoming, is_xp_eligible=not request.is_duplicate)
    elif request.base_revision == design.revision or incoming.has_same_content(design):
        update_design(owner, design, incoming)
    else:
        return _resolve_conflict(owner, design, incoming)
    return SaveResult(SaveOutcome.SAVED, owner, design, None, _award_pending_xp(owner, design))


def _resolve_conflict(owner: User, design: Design, incoming: DesignVersion) -> SaveResult:
    """Keep the newer version under the design's id and the other as a copy; `design` wins a tie."""
    if incoming.updated_at > design.updated_at:
        copy = insert_conflict_copy(owner, DesignVersion.from_design(design))
        update_design(owner, design, incoming)
        xp_awarded = _award_pending_xp(owner, design)
        return SaveResult(SaveOutcome.CONFLICT_WON, owner, design, copy, xp_awarded)

    if incoming.has_same_scene(design):
        incoming = replace(incoming, thumbnail_key=design.thumbnail_key)
    copy = insert_conflict_copy(owner, incoming)
    return SaveResult(SaveOutcome.CONFLICT_LOST, owner, design, copy)


def _award_pending_xp(owner: User, design: Design) -> int:
    if not design.is_first_save_xp_pending or design.scene.is_scene_empty:
        return 0
    design.is_first_save_xp_pending = False
    return award_first_save_xp(owner, design.id)


def _check_design_limit(owner: User) -> None:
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
    stored = db.session.get(Design, design_id) or db.session.get(DesignTombstone, design_id)
    if stored is not None and stored.owner_id != owner.id:
        raise NotFoundError
    return stored


def _replace_with_tombstone(owner: User, design: Design) -> Sequence[str]:
    """Delete `design` and the unshared media rows of all its versions; return their keys."""
    media_keys = design.media_keys | set(retention.list_released_keys(design.id))
    erase_design_from_responses(owner, design.id)
    db.session.delete(design)
    db.session.add(
        DesignTombstone(
            design_id=design.id, owner_id=owner.id, change_sequence=allocate_change_sequence(owner)
        )
    )
    db.session.flush()
    return retention.delete_unreferenced_rows(media_keys)
