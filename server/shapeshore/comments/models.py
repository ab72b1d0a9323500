from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import Model

MAX_COMMENT_LENGTH = 200


class CommentStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    REMOVED = "removed"


class Comment(Model):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "design_id", "sequence"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The sort key of comment lists.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    design_id: Mapped[UUID] = mapped_column(ForeignKey("designs.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The design's class when the comment was written. Null on a public design.
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"))
    # The preset's text when `preset_id` is set.
    body: Mapped[str]
    preset_id: Mapped[str | None]
    status: Mapped[CommentStatus] = mapped_column(default=CommentStatus.VISIBLE)
    hidden_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    author: Mapped[User] = relationship(foreign_keys=[author_id])
