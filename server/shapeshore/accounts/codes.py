"""Random codes that people read and type."""

import re
import secrets
import unicodedata
from typing import Any

from marshmallow import fields

from shapeshore.api.fields import build_error_messages

# Omits the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    return _SEPARATORS.sub("", unicodedata.normalize("NFKC", text)).upper()


class Code(fields.String):
    """Loads a typed code of `length` characters, ignoring case, spaces and hyphens."""

    def __init__(self, length: int, *, message: str, **kwargs: Any) -> None:
        description = f"{length} characters. Case, spaces and hyphens are ignored."
        super().__init__(
            error_messages=build_error_messages(message),
            metadata={"description": description},
            **kwargs,
        )
        self._pattern = re.compile(f"[0-9A-Z]{{{length}}}")

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        code = normalize_code(super()._deserialize(value, *args, **kwargs))
        if not self._pattern.fullmatch(code):
            raise self.make_error("invalid")
        return code
