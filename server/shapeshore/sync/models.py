from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Mapped

from shapeshore.designs.models import DesignMutation as Mutation, MutationKind


class SyncedRow(Protocol):
    """A design, a maze, or the tombstone of either."""

    owner_id: Mapped[UUID]
    change_sequence: Mapped[int]
