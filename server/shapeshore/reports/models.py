from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class TargetType(StrEnum):
    DESIGN = "design"
    COMMENT = "comment"
    MAZE = "maze"
    ENTRY = "entry"


class ReportReason(StrEnum):
    UNKIND = "unkind"
    RUDE = "rude"
    PERSONAL_INFO = "personal_info"
    SCARY = "scary"
    COPIED = "copied"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    ACTIONED = "actioned"


class Report(Model):
    """One user's report of one item, with the content as it was reported."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_type", "target_id"),
        Index(
            "ix_reports_open", "target_type", "target_id", postgresql_where=text("status = 'open'")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The sort key of the moderation queue.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    target_type: Mapped[TargetType]
    # Not a foreign key: the report outlives its target.
    target_id: Mapped[UUID]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    # The design that is reported, commented on or entered, and the snapshot that was visible.
    design_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("designs.id", ondelete="SET NULL"), index=True
    )
    snapshot_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("design_snapshots.id", ondelete="SET NULL"), index=True
    )
    # The class that the post was shared with when it was reported. Null if it was public.
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"))
    comment_body: Mapped[str | None]
    # The reported maze, and a copy of its title and layout.
    maze_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("mazes.id", ondelete="SET NULL"), index=True
    )
    maze_content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_at: Mapped[datetime | None]
    decided_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
