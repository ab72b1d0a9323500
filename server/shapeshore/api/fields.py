"""Marshmallow fields that are stricter than the built-in ones."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Any

import flask_smorest.fields
from marshmallow import fields, validate
from werkzeug.datastructures import FileStorage

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
_CONTROL_OR_SURROGATE = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")
_TAB_OR_LINE_BREAK = re.compile(r"[\t\n\r]")
_INVISIBLE_CATEGORIES = {"Cf", "Me", "Mn", "Zl", "Zp", "Zs"}
# The Hangul fillers and the blank Braille pattern draw nothing, despite their categories.
_BLANK_CHARACTERS = set("\u115f\u1160\u2800\u3164\uffa0")


def build_error_messages(message: str) -> dict[str, Any]:
    """Use one user-facing message for a field that is missing, null or of the wrong type."""
    return dict.fromkeys(("required", "null", "invalid"), message)


class Text(fields.String):
    """One line of text, whose length is counted in code points after NFC and trimming."""

    def __init__(self, min_length: int, max_length: int, *, message: str, **kwargs: Any) -> None:
        super().__init__(
            validate=validate.Length(min_length, max_length, error=message),
            error_messages=build_error_messages(message),
            **kwargs,
        )

    def normalize_text(self, text: str) -> str:
        return unicodedata.normalize("NFC", _TAB_OR_LINE_BREAK.sub(" ", text)).strip()

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = self.normalize_text(super()._deserialize(value, *args, **kwargs))
        if _CONTROL_OR_SURROGATE.search(text):
            raise self.make_error("invalid")
        return text


class VisibleText(Text):
    """Text that other users read, which needs at least one character that draws something."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if set(map(unicodedata.category, set(text) - _BLANK_CHARACTERS)) <= _INVISIBLE_CATEGORIES:
            raise self.make_error("invalid")
        return text


class StrictBoolean(fields.Boolean):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class StrictFloat(fields.Float):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> float:
        if isinstance(value, str):
            raise self.make_error("invalid")
        return super()._deserialize(value, *args, **kwargs)


class Timestamp(fields.AwareDateTime):
    """Loads ISO 8601 with any offset; dumps the format of JavaScript's Date.toISOString."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        if value is None:
            return None
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class UploadedFile(flask_smorest.fields.Upload):
    default_error_messages = {"invalid": "Not a file part."}  # noqa: RUF012

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> FileStorage:
        if not isinstance(value, FileStorage):
            raise self.make_error("invalid")
        return value
