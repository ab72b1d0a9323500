"""Publishes the starter files as Featured designs of the system account."""

import json
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid5

from flask import current_app
from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.accounts.system_account import SYSTEM_USER_ID, ensure_system_user
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Design, Visibility
from shapeshore.designs.sharing import publish_design
from shapeshore.designs.types import ShareRequest
from shapeshore.designs.versions import DesignVersion, insert_design
from shapeshore.errors import ApiError
from shapeshore.media.models import MediaKind
from shapeshore.media.service import insert_media
from shapeshore.scenes.types import Module

IS_LOADED_KEY = "are_starters_loaded"


@dataclass(frozen=True)
class Starter:
    slug: str
    title: str
    description: str
    tags: list[str]
    bounds_mm: dict[str, float]


def get_starter_id(slug: str) -> UUID:
    return uuid5(SYSTEM_USER_ID, slug)


def read_manifest(directory: Path) -> list[Starter]:
    return [
        Starter(
            slug=entry["slug"],
            title=entry["title"],
            description=entry["description"],
            tags=entry["tags"],
            bounds_mm=entry["boundsMm"],
        )
        for entry in json.loads((directory / "manifest.json").read_bytes())
    ]


def ensure_starters_loaded() -> None:
    """Load the starters once per process. A failure is logged, and the next call tries again."""
    if current_app.extensions.get(IS_LOADED_KEY):
        return
    try:
        load_starters()
    except (OSError, ApiError):
        db.session.rollback()
        current_app.logger.exception("Failed to load the starter designs")
    else:
        current_app.extensions[IS_LOADED_KEY] = True


def load_starters() -> None:
    """Publish each starter that has no row yet, and commit.

    An existing row is never modified, so a moderator's decision about it stands.
    """
    directory: Path = current_app.config["STARTER_DIRECTORY"]
    starters = read_manifest(directory)
    owner = ensure_system_user()
    # The lock makes a concurrent loader wait, and then see this one's rows.
    lock_user(owner)
    stored_ids = set(db.session.scalars(select(Design.id).filter_by(owner_id=owner.id)))
    current_time = get_current_time()
    # Every tab lists the newest first, so the manifest's first entry is published last.
    for index, starter in reversed(list(enumerate(starters))):
        if get_starter_id(starter.slug) not in stored_ids:
            design = _insert_starter(owner, starter, directory / "library", current_time)
            design.featured_at = current_time - timedelta(seconds=index)
    db.session.commit()


def _insert_starter(owner: User, starter: Starter, directory: Path, created_at: datetime) -> Design:
    scene_path = directory / f"{starter.slug}.json"
    thumbnail_path = scene_path.with_suffix(".png")
    scene_bytes, thumbnail_bytes = scene_path.read_bytes(), thumbnail_path.read_bytes()
    scene = insert_media(owner, MediaKind.SCENE, scene_bytes, scene_path.name)
    thumbnail = insert_media(owner, MediaKind.THUMBNAIL, thumbnail_bytes, thumbnail_path.name)
    version = DesignVersion(
        module=Module(json.loads(scene_bytes)["module"]),
        title=starter.title,
        scene=scene,
        thumbnail_key=thumbnail.key,
        bounds_mm=starter.bounds_mm,
        updated_at=created_at,
    )
    design = insert_design(owner, get_starter_id(starter.slug), version)
    request = ShareRequest(
        title=starter.title,
        description=starter.description,
        tags=starter.tags,
        visibility=Visibility.PUBLIC,
        allow_remix=True,
    )
    publish_design(owner, design, request)
    return design
