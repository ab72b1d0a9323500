"""Creates the development accounts and sample designs. Safe to run repeatedly.

Run from the repository root, with the server's environment variables set:

    PYTHONPATH=server python dev/seed/seed_database.py
"""

import json
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4, uuid5

from shapeshore import create_app
from shapeshore.accounts.models import Role, User
from shapeshore.accounts.service import Registration, create_user, find_user_by_email
from shapeshore.clock import get_current_time, get_local_date
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignTombstone
from shapeshore.designs.service import save_design, save_thumbnail
from shapeshore.designs.types import SaveRequest
from shapeshore.media.models import MediaKind
from shapeshore.media.service import create_media
from shapeshore.scenes.types import Module
from shapeshore.xp.models import XpReason
from shapeshore.xp.service import FIRST_SAVE_XP, MAX_FIRST_SAVE_AWARDS_PER_DAY, award_xp

SEED_DIRECTORY = Path(__file__).parent
GRID_SIZE = 64


def seed_database() -> None:
    for account in json.loads((SEED_DIRECTORY / "accounts.json").read_bytes()):
        user = find_user_by_email(account["email"]) or create_account(account)
        if account["ownsSampleDesigns"]:
            for scene_path in sorted((SEED_DIRECTORY / "designs").glob("*.json")):
                seed_design(user, scene_path)


def create_account(account: dict[str, Any]) -> User:
    user = create_user(
        Registration(
            email=account["email"],
            password=account["password"],
            display_name=account["displayName"],
            birth_year=account["birthYear"],
            role=Role(account["role"]),
            time_zone=account["timeZone"],
        )
    )
    user.default_hero_index = account["defaultHeroIndex"]
    award_past_xp(user, account["xp"])
    db.session.commit()
    return user


def award_past_xp(user: User, total_xp: int) -> None:
    """Record `total_xp` as first saves on earlier dates, leaving today's cap unused."""
    today = get_local_date(user.time_zone)
    for index in range(total_xp // FIRST_SAVE_XP):
        earned_on = today - timedelta(days=1 + index // MAX_FIRST_SAVE_AWARDS_PER_DAY)
        award_xp(user, XpReason.FIRST_SAVE, uuid4(), FIRST_SAVE_XP, earned_on)


def seed_design(owner: User, scene_path: Path) -> None:
    """Upload a sample design once. Later edits to it, or its deletion, are preserved."""
    design_id = uuid5(owner.id, scene_path.stem)
    if db.session.get(Design, design_id) or db.session.get(DesignTombstone, design_id):
        return

    scene_file_key = upload_file(owner, MediaKind.SCENE, scene_path)
    scene = json.loads(scene_path.read_bytes())
    request = SaveRequest(
        mutation_id=uuid4(),
        base_revision=0,
        module=Module(scene["module"]),
        title=scene_path.stem.replace("-", " ").replace("_", " ").capitalize(),
        scene_file_key=scene_file_key,
        bounds_mm=compute_voxel_bounds(scene["voxelRuns"]),
        updated_at=get_current_time(),
        # Earns no XP, so that the account's total is the one in accounts.json.
        is_duplicate=True,
    )
    save_design(owner, design_id, request)

    thumbnail_path = scene_path.with_suffix(".png")
    if thumbnail_path.exists():
        thumbnail_key = upload_file(owner, MediaKind.THUMBNAIL, thumbnail_path)
        save_thumbnail(owner, design_id, revision=1, thumbnail_key=thumbnail_key)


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


if __name__ == "__main__":
    with create_app().app_context():
        seed_database()
