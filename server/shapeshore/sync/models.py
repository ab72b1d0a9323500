from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class MutationKind(StrEnum):
    SAVE = "save"
    DELETE = "delete"
    SHARE = "share"
    HIDE = "hide"
    UNHIDE = "unhide"
    REMIX = "remix"


class Mutation(Model):
    """The response to a completed write, replayed when its mutation id is repeated."""

    __tablename__ = "mutations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[MutationKind]
    # The id of a design or a maze.
    item_id: Mapped[UUID]
    response_body: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
