from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.database import Model


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    # The last two are never sent to the app. Their rows enforce the cooldown between requests.
    CANCELLED = "cancelled"
    DECLINED = "declined"


class Friendship(Model):
    """The one row of an unordered pair of users."""

    __tablename__ = "friendships"
    __table_args__ = (CheckConstraint("user_a_id < user_b_id", name="ck_friendships_order"),)

    user_a_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    user_b_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # One of the pair. After a removal or a block, the user who did not end the friendship.
    requester_id: Mapped[UUID]
    status: Mapped[FriendshipStatus]
    # The start of the cooldown: the latest notified request, refusal or removal.
    changed_at: Mapped[datetime]
