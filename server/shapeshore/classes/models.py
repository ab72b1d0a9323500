from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import Model

JOIN_CODE_LENGTH = 6
MAX_CLASS_NAME_LENGTH = 40
MAX_LABEL_LENGTH = 40
MAX_STUDENTS_PER_CLASS = 200


class MemberStatus(StrEnum):
    ACTIVE = "active"
    PENDING = "pending"


class SchoolClass(Model):
    __tablename__ = "classes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    join_code: Mapped[str] = mapped_column(unique=True)
    # Null once the teacher has closed joining or archived the class.
    joining_closes_at: Mapped[datetime | None]
    # Whether members under the under-13 rules may opt in to push.
    is_push_enabled: Mapped[bool] = mapped_column(default=False, server_default="false")
    archived_at: Mapped[datetime | None]
    # When the class was last unarchived.
    restored_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    teacher: Mapped[User] = relationship()

    @property
    def is_archived(self) -> bool:
        return self.archived_at is not None

    @property
    def is_joining_open(self) -> bool:
        return self.joining_closes_at is not None and get_current_time() < self.joining_closes_at


class ClassMember(Model):
    """A student, or an email account that awaits approval. Removal deletes the row."""

    __tablename__ = "class_members"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    status: Mapped[MemberStatus]
    # Visible to the class's teacher only. Empty when not set.
    label: Mapped[str] = mapped_column(default="")
    # The time of the request while pending, then the time of approval.
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)

    school_class: Mapped[SchoolClass] = relationship()
    user: Mapped[User] = relationship()


class SeenReport(Model):
    """A report that a class's teacher has marked as seen. Moderators still decide it."""

    __tablename__ = "class_seen_reports"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
    )
    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True, index=True
    )
