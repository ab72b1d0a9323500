from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class AuditAction(StrEnum):
    DISMISS = "dismiss"
    REMOVE = "remove"
    FEATURE = "feature"
    UNFEATURE = "unfeature"
    HIDE = "hide"
    RESTORE = "restore"
    CREATE = "create"
    RENAME = "rename"
    ARCHIVE = "archive"
    OPEN_JOINING = "open_joining"
    CLOSE_JOINING = "close_joining"
    ROTATE_JOIN_CODE = "rotate_join_code"
    ENABLE_PUSH = "enable_push"
    DISABLE_PUSH = "disable_push"
    APPROVE = "approve"
    LABEL = "label"
    RESET_PICTURES = "reset_pictures"
    CLEAR_LOGIN_DELAY = "clear_login_delay"
    ASSIGN = "assign"
    CHANGE_DUE_DATE = "change_due_date"
    WITHDRAW = "withdraw"
    SEND_FEEDBACK = "send_feedback"
    EDIT = "edit"
    AWARD = "award"
    ANNOUNCE = "announce"
    SCHEDULE = "schedule"
    SUSPEND = "suspend"
    LIFT_SUSPENSION = "lift_suspension"
    DELETE = "delete"
    EXPORT_DATA = "export_data"


class AuditTargetType(StrEnum):
    """Includes every member of reports.models.TargetType."""

    DESIGN = "design"
    COMMENT = "comment"
    MAZE = "maze"
    ENTRY = "entry"
    COMPETITION = "competition"
    CLASS = "class"
    USER = "user"
    ASSIGNMENT = "assignment"
    CHALLENGE = "challenge"


class AuditEntry(Model):
    """A moderator's or teacher's action, written in the transaction that applies it."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Null once the actor's account is deleted.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[AuditAction]
    target_type: Mapped[AuditTargetType]
    # Not a foreign key: the entry outlives its target. Null once its owner's account is deleted.
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    # A date or a preset reason code, and never free text.
    detail: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
