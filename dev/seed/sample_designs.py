"""Uploads the scenes in dev/seed/designs through the design service."""

import json
from pathlib import Path
from uuid import UUID, uuid4, uuid5

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignTombstone
from shapeshore.designs.service import save_design, save_thumbnail
from shapeshore.designs.types import SaveRequest
from shapeshore.media.models import MediaKind
from shapeshore.media.service import create_media
from shapeshore.scenes.blocker import GRID_SIZE
from shapeshore.scenes.types import Module

SCENE_PATHS = sorted((Path(__file__).parent / "designs").glob("*.json"))


def seed_design(owner: User, scene_path: Path) -> None:
    """Upload a sample design once. Later edits to it, or its deletion, are preserved."""
    design_id = uuid5(owner.id, scene_path.stem)
    if db.session.get(Design, design_id) or db.session.get(DesignTombstone, design_id):
        return

    upload_design(owner, design_id, scene_path)
    thumbnail_path = scene_path.with_suffix(".png")
    if thumbnail_path.exists():
        thumbnail_key = upload_file(owner, MediaKind.THUMBNAIL, thumbnail_path)
        save_thumbnail(owner, design_id, revision=1, thumbnail_key=thumbnail_key)


def upload_design(
    owner: User, design_id: UUID, scene_path: Path, *, is_duplicate: bool = False
) -> None:
    scene = json.loads(scene_path.read_bytes())
    request = SaveRequest(
        mutation_id=uuid4(),
        base_revision=0,
        module=Module(scene["module"]),
        title=scene_path.stem.replace("-", " ").replace("_", " ").capitalize(),
        scene_file_key=upload_file(owner, MediaKind.SCENE, scene_path),
        bounds_mm=compute_voxel_bounds(scene["voxelRuns"]),
        updated_at=get_current_time(),
        is_duplicate=is_duplicate,
    )
    save_design(owner, design_id, request)


def upload_file(owner: User, kind: MediaKind, path: Path) -> str:
    return create_media(owner, kind, path.read_bytes(), path.name).key


def compute_voxel_bounds(voxel_runs: list[list[int]]) -> dict[str, float]:
    """Return the size in millimetres, at scale 1, of the box around the non-empty cells."""
    cell_indices: list[int] = []
    run_start = 0
    for color_index, length in voxel_runs:
        if color_index:
            cell_indices.extend(range(run_start, run_start + length))
        run_start += length

    bounds = {}
    for axis, stride in (("x", 1), ("y", GRID_SIZE), ("z", GRID_SIZE**2)):
        coordinates = {index // stride % GRID_SIZE for index in cell_indices}
        bounds[axis] = float(max(coordinates) - min(coordinates) + 1) if coordinates else 0.0
    return bounds
