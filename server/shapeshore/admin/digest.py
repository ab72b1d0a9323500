"""Mails moderators the counts of what waits for them. The text holds nothing that a user wrote."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import and_, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts.models import Role, User
from shapeshore.admin.models import ModeratorDigest
from shapeshore.clock import get_current_time
from shapeshore.competitions.models import Competition
from shapeshore.database import db
from shapeshore.mail.service import enqueue_mail
from shapeshore.moderation.queue import IS_OPEN, count_waiting_targets
from shapeshore.reports.models import Report

MIN_INTERVAL = timedelta(hours=1)
REMINDER_INTERVAL = timedelta(days=1)


def list_judging_start_times() -> Sequence[datetime]:
    """Return the closing time of each competition that waits for its winners."""
    return db.session.scalars(
        select(Competition.closes_at).where(
            Competition.announced_at.is_(None), Competition.closes_at <= get_current_time()
        )
    ).all()


def send_digests() -> None:
    """Mail after MIN_INTERVAL if an item is new, and after REMINDER_INTERVAL if none is."""
    judging_times = list_judging_start_times()
    report_time = db.session.scalar(select(func.max(Report.created_at)).where(IS_OPEN))
    newest_time = max(filter(None, [report_time, *judging_times]), default=None)
    if newest_time is None:
        return
    body = _build_body(count_waiting_targets(), len(judging_times))
    for moderator in db.session.scalars(
        select(User).filter_by(role=Role.MODERATOR).order_by(User.id)
    ).all():
        if _claim_digest(moderator, newest_time):
            enqueue_mail(moderator, "Something is waiting for you in Shapeshore", body)
    db.session.commit()


def _claim_digest(moderator: User, newest_time: datetime) -> bool:
    """Record a digest if one is due. It is one statement, so concurrent jobs send only one."""
    now, sent_at = get_current_time(), ModeratorDigest.sent_at
    is_due = or_(
        sent_at <= now - REMINDER_INTERVAL,
        and_(sent_at <= now - MIN_INTERVAL, sent_at < newest_time),
    )
    statement = (
        insert(ModeratorDigest)
        .values(user_id=moderator.id, sent_at=now)
        .on_conflict_do_update(index_elements=["user_id"], set_={"sent_at": now}, where=is_due)
        .returning(ModeratorDigest.user_id)
    )
    return db.session.scalar(statement) is not None


def _build_body(report_count: int, competition_count: int) -> str:
    counts = {"Reported items to review": report_count, "Competitions to judge": competition_count}
    lines = "\n".join(f"    {label}: {count}" for label, count in counts.items() if count)
    return f"""Hello,

{lines}

Open Shapeshore and tap the shield in the World to see them.
"""
