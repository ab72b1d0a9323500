"""The per-user change feed.

Every write takes the next number of the owner's sequence while it holds the owner's row lock, so
sequence order is commit order. A cursor is the last number that a device has seen.
"""

import re

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignTombstone
from shapeshore.designs.types import ChangePage
from shapeshore.errors import InvalidRequestError

_CURSOR_PATTERN = re.compile(r"[0-9]{0,18}")


def allocate_change_sequence(owner: User) -> int:
    """Return the next sequence number. The caller holds the row lock of `owner`."""
    owner.design_change_sequence += 1
    return owner.design_change_sequence


def list_changes(owner: User, cursor: str, limit: int) -> ChangePage:
    # `owner` was read before the two queries below. Bounding both by its sequence stops a write
    # that commits between them from moving the cursor past a change that the first one missed.
    last_sequence = owner.design_change_sequence
    seen_sequence = _parse_cursor(cursor)
    if seen_sequence > last_sequence:
        # The database was restored from a backup that predates the cursor: resend everything.
        seen_sequence = 0

    rows: list[Design | DesignTombstone] = []
    for model, options in ((Design, [joinedload(Design.shared_snapshot)]), (DesignTombstone, [])):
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
    return ChangePage(
        designs=[row for row in page_rows if isinstance(row, Design)],
        deleted_ids=[row.design_id for row in page_rows if isinstance(row, DesignTombstone)],
        next_cursor=str(page_rows[-1].change_sequence if has_more else last_sequence),
        has_more=has_more,
    )


def _parse_cursor(cursor: str) -> int:
    if not _CURSOR_PATTERN.fullmatch(cursor):
        raise InvalidRequestError({"cursor": "Not a valid cursor."})
    return int(cursor or 0)
