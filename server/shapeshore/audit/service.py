"""Writes the audit log."""

from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.audit.models import AuditAction, AuditEntry, AuditTargetType
from shapeshore.database import db
from shapeshore.reports.models import TargetType


def record_action(
    actor: User,
    action: AuditAction,
    target_type: AuditTargetType | TargetType,
    target_id: UUID,
    detail: str | None = None,
) -> None:
    """Add an entry to the current transaction, so that it commits only with the action."""
    db.session.add(
        AuditEntry(
            actor_id=actor.id,
            action=action,
            target_type=AuditTargetType(target_type),
            target_id=target_id,
            detail=detail,
        )
    )
