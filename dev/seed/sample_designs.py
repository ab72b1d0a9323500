"""Uploads the scenes in dev/seed/designs through the design service."""

import json
from pathlib import Path
from uuid import UUID, uuid4, uuid5

from voxel_bounds import compute_bounds_mm

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignTombstone
from shapeshore.designs.service import save_design, save_thumbnail
from shapeshore.designs.types import SaveRequest
from shapeshore.media.models import MediaKind
from shapeshore.media.service import create_media
from shapeshore.scenes.types import Module

SCENE_PATHS = sorted((Path(__file__).parent / "designs").glob("*.json"))


def seed_design(owner: User, scene_path: Path) -> None:
    """Upload a sample design once. Later edits to it, or its deletion, are preserved."""
    design_id = uuid5(owner.id, scene_path.stem)
    if db.session.get(Design, design_id) or db.session.get(DesignTombstone, design_id):
        return

    title = scene_path.stem.replace("-", " ").capitalize()
    save_scene(owner, design_id, title, scene_path.read_bytes())
    thumbnail_path = scene_path.with_suffix(".png")
    if thumbnail_path.exists():
        upload_thumbnail(owner, design_id, thumbnail_path)


def save_scene(
    owner: User,
    design_id: UUID,
    title: str,
    scene_bytes: bytes,
    *,
    base_revision: int = 0,
    bounds_mm: dict[str, float] | None = None,
    duplicate_of_id: UUID | None = None,
) -> None:
    """`bounds_mm` is required unless the scene is a Blocker scene."""
    scene = json.loads(scene_bytes)
    request = SaveRequest(
        mutation_id=uuid4(),
        base_revision=base_revision,
        module=Module(scene["module"]),
        title=title,
        scene_file_key=create_media(owner, MediaKind.SCENE, scene_bytes, "scene.json").key,
        bounds_mm=bounds_mm or compute_bounds_mm(scene),
        updated_at=get_current_time(),
        duplicate_of_id=duplicate_of_id,
    )
    save_design(owner, design_id, request)


def upload_thumbnail(owner: User, design_id: UUID, path: Path) -> None:
    media = create_media(owner, MediaKind.THUMBNAIL, path.read_bytes(), path.name)
    save_thumbnail(owner, design_id, db.session.get_one(Design, design_id).revision, media.key)
