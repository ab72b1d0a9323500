"""Validator for Character scenes: part ids from the catalogue, and three colors."""

import json
from pathlib import Path
from typing import Any

from shapeshore.scenes.fields import InvalidFieldError, check_color, require_array, require_object
from shapeshore.scenes.types import Module, SceneSummary

SINGLE_PART_KINDS = ("body", "head", "hair", "outfit")
COLOR_KINDS = ("skin", "hair", "outfit")

# Each kind has a list of ids, except `accessories`, which maps an id to its slot or to null.
_PARTS_BY_KIND = json.loads(Path(__file__).with_name("character_parts.json").read_bytes())


def validate_character_scene(scene: dict[str, Any]) -> SceneSummary:
    part_ids = require_object("partIds", scene.get("partIds"))
    for kind in SINGLE_PART_KINDS:
        _check_part_id(kind, part_ids.get(kind))
    _check_accessories(require_array("partIds.accessories", part_ids.get("accessories")))

    colors = require_object("colors", scene.get("colors"))
    for kind in COLOR_KINDS:
        check_color(f"colors.{kind}", colors.get(kind))
    return SceneSummary(Module.CHARACTER, is_empty=False)


def _check_part_id(kind: str, part_id: object) -> None:
    if not isinstance(part_id, str) or part_id not in _PARTS_BY_KIND[kind]:
        raise InvalidFieldError(f"partIds.{kind}", "a known part id", part_id)


def _check_accessories(accessory_ids: list[Any]) -> None:
    for accessory_id in accessory_ids:
        _check_part_id("accessories", accessory_id)
    slots = {_PARTS_BY_KIND["accessories"][part_id] or part_id for part_id in accessory_ids}
    if len(slots) < len(accessory_ids):
        raise InvalidFieldError(
            "partIds.accessories", "unique, with at most one per slot", accessory_ids
        )
