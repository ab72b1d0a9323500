from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.database import Model


class PasswordResetCode(Model):
    """The latest code that was mailed to a user."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    created_at: Mapped[datetime]
