"""What a save does to an item that another device may have changed or deleted."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Protocol

from shapeshore.clock import get_current_time

COPY_SUFFIX = " copy"
_UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class SaveOutcome(StrEnum):
    SAVED = "saved"
    CONFLICT_WON = "conflict_won"
    CONFLICT_LOST = "conflict_lost"
    SAVED_AS_COPY = "saved_as_copy"


class DeleteOutcome(StrEnum):
    DELETED = "deleted"
    IGNORED = "ignored"


class RevisedItem(Protocol):
    @property
    def revision(self) -> int: ...

    @property
    def updated_at(self) -> datetime: ...


def decide_save_outcome(
    stored: RevisedItem, base_revision: int, updated_at: datetime, *, has_same_content: bool
) -> SaveOutcome:
    """In a conflict the newer version keeps the id and the other is a copy; `stored` wins a tie."""
    if base_revision == stored.revision or has_same_content:
        return SaveOutcome.SAVED
    return SaveOutcome.CONFLICT_WON if updated_at > stored.updated_at else SaveOutcome.CONFLICT_LOST


def clamp_edit_time(device_time: datetime) -> datetime:
    """A device whose clock is ahead must not win every later conflict."""
    return max(_UNIX_EPOCH, min(device_time, get_current_time())).astimezone(UTC)


def build_copy_title(title: str, max_length: int) -> str:
    return title[: max_length - len(COPY_SUFFIX)].rstrip() + COPY_SUFFIX
