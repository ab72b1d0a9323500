"""The content of a design at one moment, and the ways to store it."""

from dataclasses import dataclass, field, replace
from datetime import datetime
from typing import Self
from uuid import UUID, uuid4

from sqlalchemy import update

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.events import publish_share_events
from shapeshore.designs.models import MAX_TITLE_LENGTH, Design
from shapeshore.designs.snapshots import fill_missing_thumbnails
from shapeshore.designs.types import SaveRequest
from shapeshore.errors import InvalidRequestError
from shapeshore.heroes.appearance import refresh_hero
from shapeshore.media.models import Media, MediaKind
from shapeshore.media.retention import release_media
from shapeshore.media.service import lock_owned_media
from shapeshore.scenes.types import Module
from shapeshore.sync.changes import allocate_change_sequence
from shapeshore.sync.conflicts import build_copy_title, clamp_edit_time
from shapeshore.sync.items import insert_item


@dataclass(frozen=True)
class DesignVersion:
    module: Module
    title: str
    scene: Media
    thumbnail_key: str | None
    bounds_mm: dict[str, float]
    updated_at: datetime
    saved_at: datetime = field(default_factory=get_current_time)

    @classmethod
    def from_request(cls, owner: User, request: SaveRequest) -> Self:
        scene = lock_owned_media(owner, MediaKind.SCENE, request.scene_file_key)
        if scene.scene_module is not request.module:
            raise InvalidRequestError({"module": f"Must be {scene.scene_module}, as in the scene."})
        return cls(
            module=request.module,
            title=request.title,
            scene=scene,
            thumbnail_key=None,
            bounds_mm=request.bounds_mm,
            updated_at=clamp_edit_time(request.updated_at),
        )

    @classmethod
    def from_design(cls, design: Design) -> Self:
        return cls(
            module=design.module,
            title=design.title,
            scene=design.scene,
            thumbnail_key=design.thumbnail_key,
            bounds_mm=design.bounds_mm,
            updated_at=design.updated_at,
            saved_at=design.saved_at,
        )

    def has_same_scene(self, design: Design) -> bool:
        return self.scene.content_hash == design.scene.content_hash

    def has_same_content(self, design: Design) -> bool:
        return self.title == design.title and self.has_same_scene(design)


def insert_design(
    owner: User,
    design_id: UUID,
    version: DesignVersion,
    *,
    is_duplicate: bool = False,
    is_conflict_copy: bool = False,
) -> Design:
    design = Design(
        id=design_id,
        owner_id=owner.id,
        module=version.module,
        title=version.title,
        revision=1,
        change_sequence=allocate_change_sequence(owner),
        scene=version.scene,
        thumbnail_key=version.thumbnail_key,
        bounds_mm=version.bounds_mm,
        is_conflict_copy=is_conflict_copy,
        is_duplicate=is_duplicate,
        is_first_save_xp_pending=not (is_duplicate or is_conflict_copy),
        created_at=version.updated_at,
        updated_at=version.updated_at,
        saved_at=version.saved_at,
    )
    insert_item(design)
    return design


def insert_conflict_copy(owner: User, version: DesignVersion) -> Design:
    title = build_copy_title(version.title, MAX_TITLE_LENGTH)
    return insert_design(owner, uuid4(), replace(version, title=title), is_conflict_copy=True)


def copy_remix_credit(source: Design, copy: Design) -> None:
    """A copy of a remix credits the same original, and keeps its class restriction."""
    copy.remix_of_id = source.remix_of_id
    copy.remix_of_author_id = source.remix_of_author_id
    copy.remix_scene_hash = source.remix_scene_hash
    copy.remix_class_id = source.remix_class_id


def update_design(owner: User, design: Design, version: DesignVersion) -> None:
    previous_media_keys = design.media_keys
    if not version.has_same_content(design):
        design.revision += 1
        design.updated_at, design.saved_at = version.updated_at, version.saved_at
    if not version.has_same_scene(design):
        design.thumbnail_key = None
    design.module = version.module
    design.title = version.title
    design.scene = version.scene
    design.bounds_mm = version.bounds_mm
    _record_change(owner, design, previous_media_keys)
    refresh_hero(owner, design)


def update_thumbnail(owner: User, design: Design, thumbnail_key: str) -> None:
    previous_media_keys = design.media_keys
    design.thumbnail_key = lock_owned_media(owner, MediaKind.THUMBNAIL, thumbnail_key).key
    _record_change(owner, design, previous_media_keys)
    if design.shared_snapshot_id in fill_missing_thumbnails(design):
        # No moderator has seen this picture. A statement, because `design` was read unlocked.
        db.session.execute(update(Design).filter_by(id=design.id).values(featured_at=None))
        publish_share_events(design, was_public=design.is_public)


def link_challenge(owner: User, design: Design, challenge_id: UUID) -> None:
    """Set the design's challenge. It appears in the change feed but keeps the revision."""
    design.challenge_id = challenge_id
    _record_change(owner, design, design.media_keys)


def _record_change(owner: User, design: Design, previous_media_keys: set[str]) -> None:
    if db.session.is_modified(design):
        design.change_sequence = allocate_change_sequence(owner)
        db.session.flush()
        release_media(previous_media_keys - design.media_keys, design.id)
