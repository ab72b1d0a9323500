"""Tells entrants that entries have closed, and then the result. Each is sent once."""

from sqlalchemy import select

from shapeshore.accounts.models import Role, User
from shapeshore.clock import get_current_time
from shapeshore.competitions.events import publish_competition_change
from shapeshore.competitions.models import (
    Competition,
    CompetitionEntry,
    CompetitionStatus,
    EntryStatus,
)
from shapeshore.database import db
from shapeshore.jobs import enqueue_after_commit
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.notifications.service import DELIVERY_TASK_NAME


def notify_status_changes() -> None:
    competitions = db.session.scalars(
        select(Competition)
        .where(
            Competition.closes_at <= get_current_time(),
            Competition.notified_status.is_distinct_from(CompetitionStatus.CLOSED),
        )
        .order_by(Competition.month)
        .with_for_update(key_share=True)
    ).all()
    for competition in competitions:
        if competition.notified_status is not competition.status:
            _notify_recipients(competition)
            competition.notified_status = competition.status
    db.session.commit()


def _notify_recipients(competition: Competition) -> None:
    user_ids = set(
        db.session.scalars(
            select(CompetitionEntry.user_id).where(
                CompetitionEntry.competition_id == competition.id,
                CompetitionEntry.status != EntryStatus.REMOVED,
            )
        )
    )
    notification_type = NotificationType.COMPETITION_RESULT
    if competition.status is CompetitionStatus.JUDGING:
        notification_type = NotificationType.COMPETITION_CLOSED
        user_ids.update(db.session.scalars(select(User.id).filter_by(role=Role.MODERATOR)))
    db.session.add_all(
        Notification(user_id=user_id, type=notification_type, competition_id=competition.id)
        for user_id in user_ids
    )
    enqueue_after_commit(DELIVERY_TASK_NAME)
    publish_competition_change(competition.id)
