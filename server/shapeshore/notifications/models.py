from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class NotificationType(StrEnum):
    LIKE = "like"
    COMMENT = "comment"
    REMIX = "remix"
    FEATURED = "featured"
    REMOVED = "removed"
    HIDDEN = "hidden"
    RESTORED = "restored"
    STUDENT_JOINED = "student_joined"
    STUDENT_JOINED_ELSEWHERE = "student_joined_elsewhere"
    JOIN_REQUESTED = "join_requested"
    JOIN_APPROVED = "join_approved"
    ASSIGNMENT = "assignment"
    FEEDBACK = "feedback"
    COMPETITION_CLOSED = "competition_closed"
    COMPETITION_RESULT = "competition_result"
    FRIEND_REQUEST = "friend_request"
    FRIEND_ACCEPTED = "friend_accepted"
    MAZE_CHALLENGE = "maze_challenge"
    MAZE_CHALLENGE_PLAYED = "maze_challenge_played"
    MAZE_CHALLENGE_BEATEN = "maze_challenge_beaten"


class Notification(Model):
    """One event for one recipient. The table is also the outbox of deliveries."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "sequence"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_notifications_undelivered",
            "created_at",
            postgresql_where=text("delivered_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The sort key of notification lists.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    # Null for a moderator's action.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    design_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("designs.id", ondelete="CASCADE"), index=True
    )
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    maze_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("mazes.id", ondelete="CASCADE"), index=True
    )
    # Set for an event between a teacher and one member, which is shown while they are a member.
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), index=True
    )
    assignment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assignments.id", ondelete="CASCADE"), index=True
    )
    competition_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("competitions.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]
    # Null until a worker has delivered the notification.
    delivered_at: Mapped[datetime | None]
