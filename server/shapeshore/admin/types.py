"""Results of the admin operations."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from shapeshore.accounts.models import User
from shapeshore.assignments.types import TemplateView
from shapeshore.audit.models import AuditEntry
from shapeshore.suspensions.models import Suspension
from shapeshore.visibility.policy import Maker


@dataclass(frozen=True)
class EditableTemplate(TemplateView):
    is_module_locked: bool


@dataclass(frozen=True)
class CalendarDay:
    date: date
    template: EditableTemplate | None
    started_count: int
    is_past: bool


@dataclass(frozen=True)
class AccountView:
    user: User
    maker: Maker
    suspension: Suspension | None
    can_suspend: bool
    can_reset_pictures: bool


@dataclass(frozen=True)
class AccountPage:
    accounts: Sequence[AccountView]
    next_cursor: str | None


@dataclass(frozen=True)
class AuditItem:
    entry: AuditEntry
    actor: User | None
    target_name: str | None


@dataclass(frozen=True)
class AuditPage:
    entries: Sequence[AuditItem]
    next_cursor: str | None
