"""Adding, removing and listing blocks. The visibility policy applies them."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts.models import User
from shapeshore.api.pagination import split_page
from shapeshore.blocks.models import Block
from shapeshore.database import db
from shapeshore.errors import ApiError, NotFoundError
from shapeshore.friends.service import end_friendship, publish_friends_change
from shapeshore.realtime.events import EventType, get_user_room, publish_after_commit
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer


@dataclass(frozen=True)
class BlockPage:
    makers: list[policy.Maker]
    next_cursor: str | None


def add_block(viewer: Viewer, user_id: UUID) -> None:
    # Existing blocks are not filtered out: a repeat succeeds, and so does blocking a blocker.
    user = db.session.get(User, user_id)
    if user is None or not policy.can_identify_maker(viewer, user):
        raise NotFoundError
    if not policy.can_block(viewer, user):
        raise ApiError(409, "not_blockable", "This maker can't be blocked.")

    inserted_id = db.session.scalar(
        insert(Block)
        .values(blocker_id=viewer.id, blocked_id=user_id)
        .on_conflict_do_nothing()
        .returning(Block.blocked_id)
    )
    if inserted_id:
        end_friendship(viewer.id, user_id)
        _publish_block_change(viewer.id, user_id)
    db.session.commit()


def remove_block(viewer: Viewer, user_id: UUID) -> None:
    deleted_id = db.session.scalar(
        delete(Block)
        .filter_by(blocker_id=viewer.id, blocked_id=user_id)
        .returning(Block.blocked_id)
    )
    if deleted_id:
        _publish_block_change(viewer.id, user_id)
    db.session.commit()


def list_blocks(viewer: Viewer, limit: int, cursor: int | None = None) -> BlockPage:
    query = (
        select(Block.sequence, User)
        .join(User, User.id == Block.blocked_id)
        .where(Block.blocker_id == viewer.id)
        .order_by(Block.sequence.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(Block.sequence < cursor)

    rows, next_cursor = split_page(db.session.execute(query).all(), limit, lambda row: row.sequence)
    return BlockPage([policy.present_maker(viewer, user) for _, user in rows], next_cursor)


def _publish_block_change(*user_ids: UUID) -> None:
    publish_friends_change(*user_ids)
    for user_id in user_ids:
        publish_after_commit(EventType.GALLERY, get_user_room(user_id))
        publish_after_commit(EventType.NOTIFICATION, get_user_room(user_id))
