"""Reads and validates library files. This module does not use the database."""

import json
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import Any

from marshmallow import ValidationError
from PIL import Image

from shapeshore.challenges.template_schemas import TemplateFileSchema


class InvalidTemplateError(ValueError):
    """A template file, or an image that it needs, is missing or malformed."""


@dataclass(frozen=True)
class TemplateFile:
    values: dict[str, Any]
    illustration: bytes
    portrait: bytes


def list_template_paths(content_directory: Path) -> list[Path]:
    return sorted((content_directory / "library").glob("*.json"))


def read_template_file(path: Path) -> TemplateFile:
    try:
        values = TemplateFileSchema().load(json.loads(path.read_bytes()))
    except (OSError, ValueError, ValidationError) as error:
        raise InvalidTemplateError(f"{path.name} is not a valid template: {error}") from error
    if values["slug"] != path.stem:
        raise InvalidTemplateError(f"slug must be {path.stem!r}, got {values['slug']!r}")

    portrait_path = path.parent.parent / "portraits" / f"{values['person']['portrait_id']}.png"
    return TemplateFile(values, _read_png(path.with_suffix(".png")), _read_png(portrait_path))


def _read_png(path: Path) -> bytes:
    try:
        content = path.read_bytes()
        Image.open(BytesIO(content), formats=["PNG"]).verify()
    except (OSError, SyntaxError) as error:
        # Pillow raises SyntaxError for a chunk with a wrong checksum.
        raise InvalidTemplateError(f"{path.name} is not a valid PNG file: {error}") from error
    return content
