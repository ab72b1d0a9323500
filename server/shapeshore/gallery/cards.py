"""The query and the presentation of a card. Its content comes only from the shared snapshot."""

from typing import Any

from sqlalchemy import Row, Select, exists, select
from sqlalchemy.orm import load_only

from shapeshore.accounts.models import User
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.gallery.types import Card
from shapeshore.likes.models import Like
from shapeshore.media.paths import build_media_path
from shapeshore.visibility.policy import present_maker
from shapeshore.visibility.viewer import Viewer

CardQuery = Select[*tuple[Any, ...]]
CardRow = Row[*tuple[Any, ...]]

_CARD_COLUMNS: CardQuery = (
    select(
        Design.id,
        Design.like_count,
        Design.shared_at,
        Design.featured_at,
        Design.share_sequence,
        DesignSnapshot.title,
        DesignSnapshot.module,
        DesignSnapshot.thumbnail_key,
        User,
    )
    .select_from(Design)
    .join(DesignSnapshot, DesignSnapshot.id == Design.shared_snapshot_id)
    .join(User, User.id == Design.owner_id)
    .options(
        load_only(
            User.display_name,
            User.default_hero_index,
            User.hero,
            User.xp,
            User.login_code,
            User.minor_until,
            User.time_zone,
        )
    )
)


def select_cards(viewer: Viewer) -> CardQuery:
    """Select the columns of `build_card`. The caller adds a filter from the policy."""
    is_liked = exists().where(Like.design_id == Design.id, Like.user_id == viewer.id)
    return _CARD_COLUMNS.add_columns(is_liked.label("is_liked"))


def build_card(viewer: Viewer, row: CardRow) -> Card:
    return Card(
        id=row.id,
        title=row.title,
        module=row.module,
        thumbnail_path=build_media_path(row.thumbnail_key),
        author=present_maker(viewer, row.User),
        like_count=row.like_count,
        is_liked=row.is_liked,
        is_featured=row.featured_at is not None,
        shared_at=row.shared_at,
    )
