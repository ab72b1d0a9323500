"""Media uploads and access."""

import hashlib
import re
import secrets

from flask import current_app
from sqlalchemy import select
from werkzeug.utils import secure_filename

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.errors import ApiError, NotFoundError
from shapeshore.media import storage
from shapeshore.media.models import Media, MediaKind
from shapeshore.media.thumbnails import InvalidThumbnailError, normalize_thumbnail
from shapeshore.scenes.types import InvalidSceneError, SceneSummary, UnsupportedSceneVersionError
from shapeshore.scenes.validation import validate_scene
from shapeshore.visibility.policy import build_media_filter
from shapeshore.visibility.viewer import Viewer

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_FILENAME_LENGTH = 100
_KEY_PATTERN = re.compile(r"[0-9a-f]{32}")


class SceneTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            413, "scene_too_large", "This design is too big to upload. The limit is 5 MB."
        )


def create_media(owner: User, kind: MediaKind, content: bytes, filename: str) -> Media:
    media = insert_media(owner, kind, content, filename)
    db.session.commit()
    return media


def insert_media(owner: User, kind: MediaKind, content: bytes, filename: str) -> Media:
    """Validate `content` and add it to the current transaction."""
    media = Media(
        key=secrets.token_hex(16),
        owner_id=owner.id,
        kind=kind,
        filename=secure_filename(filename)[-MAX_FILENAME_LENGTH:] or kind.value,
    )
    if kind is MediaKind.SCENE:
        summary = _inspect_scene(content)
        media.scene_module, media.is_scene_empty = summary.module, summary.is_empty
        media.scene_voxel_count = summary.voxel_count
        media.scene_color_count = summary.color_count
        media.scene_height = summary.height
    else:
        content = _prepare_thumbnail(content)
    media.content_hash = hashlib.sha256(content).hexdigest()
    _store_media(media, content)
    return media


def copy_media(owner: User, key: str) -> Media:
    """Add a copy that belongs to `owner` to the current transaction."""
    source = db.session.get_one(Media, key)
    media = Media(
        key=secrets.token_hex(16),
        owner_id=owner.id,
        kind=source.kind,
        filename=source.kind.value,
        content_hash=source.content_hash,
        scene_module=source.scene_module,
        is_scene_empty=source.is_scene_empty,
        scene_voxel_count=source.scene_voxel_count,
        scene_color_count=source.scene_color_count,
        scene_height=source.scene_height,
    )
    _store_media(media, storage.get_file_path(key).read_bytes())
    return media


def get_readable_media(viewer: Viewer, key: str) -> Media:
    if not _KEY_PATTERN.fullmatch(key):
        raise NotFoundError
    media = db.session.scalar(select(Media).where(Media.key == key, build_media_filter(viewer)))
    if media is None:
        raise NotFoundError
    return media


def lock_owned_media(owner: User, kind: MediaKind, key: str) -> Media:
    """Return media that a row is about to reference, locked against concurrent deletion."""
    media = db.session.scalar(
        select(Media)
        .filter_by(key=key, owner_id=owner.id, kind=kind)
        .with_for_update(read=True, key_share=True)
    )
    if media is None:
        raise ApiError(
            422, "media_not_found", "Part of this design didn't upload. Please try again."
        )
    return media


def _store_media(media: Media, content: bytes) -> None:
    """Write the file before the commit, so that a committed row always has its file."""
    db.session.add(media)
    db.session.flush()
    try:
        storage.write_file(media.key, content)
    except OSError:
        storage.delete_files([media.key])
        raise


def _inspect_scene(content: bytes) -> SceneSummary:
    if len(content) > MAX_FILE_BYTES:
        raise SceneTooLargeError
    try:
        return validate_scene(content)
    except UnsupportedSceneVersionError as error:
        raise ApiError(
            422,
            "scene_version_unsupported",
            "This design was made with a newer Shapeshore. Please update the app.",
        ) from error
    except InvalidSceneError as error:
        current_app.logger.warning("Rejected scene: %s", error)
        raise ApiError(
            422, "scene_invalid", "We couldn't read this design. Your last saved copy is safe."
        ) from error


def _prepare_thumbnail(content: bytes) -> bytes:
    try:
        return normalize_thumbnail(content)
    except InvalidThumbnailError as error:
        current_app.logger.warning("Rejected thumbnail: %s", error)
        raise ApiError(
            422, "thumbnail_invalid", "We couldn't use the picture of this design."
        ) from error
