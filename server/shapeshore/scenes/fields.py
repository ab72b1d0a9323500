"""Checks of the field types that several modules use."""

import re
import reprlib
from typing import Any

from shapeshore.scenes.types import InvalidSceneError

_HEX_COLOR = re.compile(r"#[0-9A-Fa-f]{6}")


class InvalidFieldError(InvalidSceneError):
    def __init__(self, field_name: str, expectation: str, value: object) -> None:
        super().__init__(f"{field_name} must be {expectation}, got {reprlib.repr(value)}")


def check_color(field_name: str, value: object) -> None:
    if not isinstance(value, str) or not _HEX_COLOR.fullmatch(value):
        raise InvalidFieldError(field_name, "#RRGGBB", value)


def require_object(field_name: str, value: object) -> dict[str, Any]:
    if not isinstance(value, dict):
        raise InvalidFieldError(field_name, "an object", value)
    return value


def require_array(field_name: str, value: object) -> list[Any]:
    if not isinstance(value, list):
        raise InvalidFieldError(field_name, "an array", value)
    return value
