from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.challenges.models import Challenge
from shapeshore.clock import get_current_time
from shapeshore.database import Model

MAX_FEEDBACK_LENGTH = 200


class Assignment(Model):
    """A class's challenge with a due date. Assigning it again after a withdrawal adds a row."""

    __tablename__ = "assignments"
    __table_args__ = (
        Index(
            "ix_assignments_active",
            "challenge_id",
            unique=True,
            postgresql_where=text("withdrawn_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id"))
    # The last day on which work is on time, in the teacher's time zone.
    due_date: Mapped[date]
    # The id of one of `units.UNITS`, or null for a single lesson.
    unit_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    withdrawn_at: Mapped[datetime | None]

    challenge: Mapped[Challenge] = relationship()


class AssignmentFeedback(Model):
    """The teacher's latest message to a student. Keyed by challenge, so it survives withdrawal."""

    __tablename__ = "assignment_feedback"

    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    body: Mapped[str]
    sent_at: Mapped[datetime]


IS_ASSIGNED = Assignment.withdrawn_at.is_(None)
