"""Parses a scene file, checks the fields common to all modules and calls the module's validator."""

import json
import math
import reprlib
from collections.abc import Callable
from typing import Any

from shapeshore.scenes.blocker import validate_blocker_scene
from shapeshore.scenes.character import validate_character_scene
from shapeshore.scenes.shaper import validate_shaper_scene
from shapeshore.scenes.types import (
    InvalidSceneError,
    Module,
    SceneSummary,
    UnsupportedSceneVersionError,
)

FORMAT_VERSION = 1
MIN_EXPORT_SCALE = 0.001
MAX_EXPORT_SCALE = 10_000
MAX_NESTING_DEPTH = 32

_VALIDATORS_BY_MODULE: dict[str, Callable[[dict[str, Any]], SceneSummary]] = {
    Module.BLOCKER: validate_blocker_scene,
    Module.SHAPER: validate_shaper_scene,
    Module.CHARACTER: validate_character_scene,
}


def validate_scene(content: bytes) -> SceneSummary:
    scene = _parse_json_object(content)

    version = scene.get("formatVersion")
    if type(version) is not int or version < 1:
        raise InvalidSceneError(
            f"formatVersion must be a positive integer, got {reprlib.repr(version)}"
        )
    if version > FORMAT_VERSION:
        raise UnsupportedSceneVersionError(
            f"formatVersion must be at most {FORMAT_VERSION}, got {reprlib.repr(version)}"
        )

    _check_nesting_depth(scene)

    scale = scene.get("exportScale", 1)
    if type(scale) not in (int, float) or not MIN_EXPORT_SCALE <= scale <= MAX_EXPORT_SCALE:
        raise InvalidSceneError(
            f"exportScale must be in [{MIN_EXPORT_SCALE}, {MAX_EXPORT_SCALE}], "
            f"got {reprlib.repr(scale)}"
        )

    module = scene.get("module")
    if not isinstance(module, str) or module not in _VALIDATORS_BY_MODULE:
        raise InvalidSceneError(
            f"module must be one of {', '.join(_VALIDATORS_BY_MODULE)}, got {reprlib.repr(module)}"
        )
    return _VALIDATORS_BY_MODULE[module](scene)


def _parse_json_object(content: bytes) -> dict[str, Any]:
    try:
        scene = json.loads(
            content.decode("utf-8"),
            parse_float=_parse_finite_float,
            parse_constant=_parse_finite_float,
        )
    except (ValueError, RecursionError) as error:
        raise InvalidSceneError(f"scene must be UTF-8 JSON: {error}") from error
    if not isinstance(scene, dict):
        raise InvalidSceneError(f"scene must be an object, got {type(scene).__name__}")
    return scene


def _parse_finite_float(literal: str) -> float:
    number = float(literal)
    if not math.isfinite(number):
        raise ValueError(f"numbers must be finite, got {reprlib.repr(literal)}")
    return number


def _check_nesting_depth(scene: dict[str, Any]) -> None:
    """Bound the depth of the whole document, including optional fields that no validator reads."""
    containers: list[Any] = [scene]
    for _ in range(MAX_NESTING_DEPTH):
        containers = [
            child
            for container in containers
            for child in (container.values() if type(container) is dict else container)
            if type(child) in (dict, list)
        ]
        if not containers:
            return
    raise InvalidSceneError(f"nesting depth must be at most {MAX_NESTING_DEPTH}")
