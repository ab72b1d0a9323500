"""Keeps `User.hero` equal to its design's scene. Callers hold the user's row lock and commit."""

import json

from marshmallow import EXCLUDE

from shapeshore.accounts.models import User
from shapeshore.designs.models import Design
from shapeshore.heroes.schemas import HeroColorsSchema, HeroPartIdsSchema
from shapeshore.media import storage
from shapeshore.scenes.types import Module


def assign_hero(user: User, design: Design) -> None:
    """Copy the part ids and colours, which the upload validated, and no other scene field."""
    scene = json.loads(storage.get_file_path(design.scene.key).read_bytes())
    user.hero_design_id = design.id
    user.hero = {
        "part_ids": HeroPartIdsSchema().load(scene["partIds"], unknown=EXCLUDE),
        "colors": HeroColorsSchema().load(scene["colors"], unknown=EXCLUDE),
    }


def refresh_hero(owner: User, design: Design) -> None:
    """Apply a save of `design`, if it is its owner's hero."""
    if design.module is not Module.CHARACTER:
        release_hero(owner, design)
    elif owner.hero_design_id == design.id:
        assign_hero(owner, design)


def release_hero(owner: User, design: Design) -> None:
    """Restore the default hero, if `design` is its owner's hero."""
    if owner.hero_design_id == design.id:
        owner.clear_hero()
