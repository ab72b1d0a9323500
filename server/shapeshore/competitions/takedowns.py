"""A teacher's hiding and a moderator's removal of an entry, under the entrant's row lock."""

from uuid import UUID

from sqlalchemy import delete, select

from shapeshore.accounts.models import User
from shapeshore.audit.models import AuditAction
from shapeshore.audit.service import record_action
from shapeshore.classes.events import publish_class_changed
from shapeshore.classes.models import SchoolClass
from shapeshore.classes.service import check_not_archived
from shapeshore.competitions.events import publish_competition_change
from shapeshore.competitions.models import CompetitionEntry, EntryStatus
from shapeshore.database import db
from shapeshore.errors import NotFoundError
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.notifications.service import add_notification
from shapeshore.reports.models import TargetType
from shapeshore.reports.targets import lock_post_owner
from shapeshore.visibility import teaching

_NOTIFICATION_TYPES = {
    EntryStatus.VISIBLE: NotificationType.RESTORED,
    EntryStatus.HIDDEN: NotificationType.HIDDEN,
    EntryStatus.REMOVED: NotificationType.REMOVED,
}


def set_entry_hidden(school_class: SchoolClass, entry_id: UUID, is_hidden: bool) -> None:
    lock_post_owner(TargetType.ENTRY, entry_id)
    entry = db.session.scalar(
        select(CompetitionEntry).where(
            CompetitionEntry.id == entry_id, teaching.build_entry_filter(school_class.id)
        )
    )
    if entry is None:
        raise NotFoundError
    status = EntryStatus.HIDDEN if is_hidden else EntryStatus.VISIBLE
    if entry.status is not status:
        if is_hidden:
            check_not_archived(school_class)
        _set_status(entry, status, school_class.teacher)
        action = AuditAction.HIDE if is_hidden else AuditAction.RESTORE
        record_action(school_class.teacher, action, TargetType.ENTRY, entry.id)
        publish_class_changed(school_class.id)
    db.session.commit()


def remove_entry(entry: CompetitionEntry, moderator: User) -> None:
    """Apply a removal, which no operation reverses. The caller audits and commits."""
    _set_status(entry, EntryStatus.REMOVED, moderator)


def _set_status(entry: CompetitionEntry, status: EntryStatus, actor: User) -> None:
    entry.status = status
    entry.hidden_by_user_id = None if status is EntryStatus.VISIBLE else actor.id
    db.session.execute(
        delete(Notification)
        .filter_by(user_id=entry.user_id, competition_id=entry.competition_id)
        .where(Notification.type.in_(_NOTIFICATION_TYPES.values()))
    )
    add_notification(
        entry.user_id, _NOTIFICATION_TYPES[status], competition_id=entry.competition_id
    )
    publish_competition_change(entry.competition_id)
