"""Keyset pagination of lists that are sorted by a descending integer key."""

import re
from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from marshmallow import fields, validate

from shapeshore.api.schemas import CamelCaseSchema

MAX_PAGE_SIZE = 50
_CURSOR_PATTERN = re.compile(r"[0-9]{0,18}")

Row = TypeVar("Row")


class Cursor(fields.String):
    """Loads the sort key of the last row seen, or None for an empty string."""

    default_error_messages = {"invalid": "Not a valid cursor."}  # noqa: RUF012

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        text = super()._deserialize(value, *args, **kwargs)
        if not _CURSOR_PATTERN.fullmatch(text):
            raise self.make_error("invalid")
        return int(text) if text else None


class PageQuerySchema(CamelCaseSchema):
    cursor = Cursor(metadata={"description": "A previous nextCursor; empty for the first page."})
    limit = fields.Integer(load_default=MAX_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE))


def split_page(
    rows: Sequence[Row], limit: int, get_key: Callable[[Row], int]
) -> tuple[Sequence[Row], str | None]:
    """Return the page and the next cursor, given the result of a query for `limit` + 1 rows."""
    return rows[:limit], str(get_key(rows[limit - 1])) if len(rows) > limit else None
