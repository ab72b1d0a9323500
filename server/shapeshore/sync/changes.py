"""The per-user change feed.

Every write takes the next number of the owner's sequence while it holds the owner's row lock, so
sequence order is commit order. A cursor is the last number that a device has seen. Designs and
mazes share the sequence, and each has its own cursor.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic

from sqlalchemy import select
from sqlalchemy.orm.interfaces import ORMOption

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.errors import InvalidRequestError
from shapeshore.sync.items import Item, Tombstone

_CURSOR_PATTERN = re.compile(r"[0-9]{0,18}")


@dataclass(frozen=True)
class Changes(Generic[Item, Tombstone]):
    items: list[Item]
    tombstones: list[Tombstone]
    next_cursor: str
    has_more: bool


def allocate_change_sequence(owner: User) -> int:
    """Return the next sequence number. The caller holds the row lock of `owner`."""
    owner.design_change_sequence += 1
    return owner.design_change_sequence


def read_changes(
    owner: User,
    cursor: str,
    limit: int,
    item_model: type[Item],
    tombstone_model: type[Tombstone],
    item_options: Sequence[ORMOption] = (),
) -> Changes[Item, Tombstone]:
    # `owner` was read before the two queries below. Bounding both by its sequence stops a write
    # that commits between them from moving the cursor past a change that the first one missed.
    last_sequence = owner.design_change_sequence
    seen_sequence = _parse_cursor(cursor)
    if seen_sequence > last_sequence:
        # The database was restored from a backup that predates the cursor: resend everything.
        seen_sequence = 0

    rows: list[Item | Tombstone] = []
    for model, options in ((item_model, item_options), (tombstone_model, ())):
        rows += db.session.scalars(
            select(model)
            .options(*options)
            .where(
                model.owner_id == owner.id,
                model.change_sequence.between(seen_sequence + 1, last_sequence),
            )
            .order_by(model.change_sequence)
            .limit(limit + 1)
        )
    rows.sort(key=lambda row: row.change_sequence)

    page_rows = rows[:limit]
    has_more = len(rows) > limit
    return Changes(
        items=[row for row in page_rows if isinstance(row, item_model)],
        tombstones=[row for row in page_rows if isinstance(row, tombstone_model)],
        next_cursor=str(page_rows[-1].change_sequence if has_more else last_sequence),
        has_more=has_more,
    )


def _parse_cursor(cursor: str) -> int:
    if not _CURSOR_PATTERN.fullmatch(cursor):
        raise InvalidRequestError({"cursor": "Not a valid cursor."})
    return int(cursor or 0)
