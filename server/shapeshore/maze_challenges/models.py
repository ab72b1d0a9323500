from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class MazeChallengeStatus(StrEnum):
    SENT = "sent"
    PLAYED = "played"
    BEATEN = "beaten"


class MazeChallenge(Model):
    """Every write holds the row lock of the maze."""

    __tablename__ = "maze_challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    maze_id: Mapped[UUID] = mapped_column(ForeignKey("mazes.id", ondelete="CASCADE"), index=True)
    from_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    to_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The sender's run, which the recipient races.
    run_id: Mapped[UUID] = mapped_column(ForeignKey("maze_runs.id", ondelete="CASCADE"), index=True)
    target_ms: Mapped[int]
    status: Mapped[MazeChallengeStatus] = mapped_column(default=MazeChallengeStatus.SENT)
    # The recipient's best time, from the sending until the challenge is beaten.
    result_ms: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
