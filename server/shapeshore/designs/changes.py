"""The change feed of a user's designs."""

from sqlalchemy.orm import joinedload

from shapeshore.accounts.models import User
from shapeshore.designs.models import Design, DesignTombstone
from shapeshore.designs.types import ChangePage
from shapeshore.sync.changes import read_changes


def list_changes(owner: User, cursor: str, limit: int) -> ChangePage:
    changes = read_changes(
        owner, cursor, limit, Design, DesignTombstone, [joinedload(Design.shared_snapshot)]
    )
    deleted_ids = [tombstone.design_id for tombstone in changes.tombstones]
    return ChangePage(changes.items, deleted_ids, changes.next_cursor, changes.has_more)
