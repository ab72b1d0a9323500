"""Reading and changing the schedule of daily challenges."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select

from shapeshore.accounts.models import User
from shapeshore.admin.templates import select_editable_templates
from shapeshore.admin.types import CalendarDay, EditableTemplate
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.challenges.library import lock_library
from shapeshore.challenges.models import IS_DAILY, Challenge, ChallengeTemplate
from shapeshore.challenges.schedule import ensure_schedule
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.errors import InvalidRequestError, NotFoundError
from shapeshore.realtime.events import EVERYONE_ROOM, EventType, publish_after_commit

PAGE_DAY_COUNT = 7
MAX_FUTURE_DAY_COUNT = 366


def list_days(moderator: User, start_date: date) -> list[CalendarDay]:
    today = get_local_date(moderator.time_zone)
    ensure_schedule(today)
    dates = [start_date + timedelta(days=offset) for offset in range(PAGE_DAY_COUNT)]
    started_count = (
        select(func.count(Design.owner_id.distinct()))
        .where(Design.challenge_id == Challenge.id)
        .scalar_subquery()
    )
    rows = db.session.execute(
        select_editable_templates()
        .add_columns(Challenge.date, started_count)
        .join_from(ChallengeTemplate, Challenge)
        .where(IS_DAILY, Challenge.date.in_(dates))
    )
    days = {day: CalendarDay(day, None, 0, day < today) for day in dates}
    for template, is_module_locked, day, count in rows:
        editable_template = EditableTemplate(template, is_module_locked)
        days[day] = CalendarDay(day, editable_template, count, day < today)
    return list(days.values())


def schedule_template(moderator: User, day: date, template_id: UUID) -> None:
    """Make a template the daily challenge of `day`.

    The replaced row stays open, because a device may hold a design for it that is not uploaded.
    Scheduling its template on `day` again reuses it, so that a date pays once per template.
    """
    today = get_local_date(moderator.time_zone)
    if not today <= day <= today + timedelta(days=MAX_FUTURE_DAY_COUNT):
        raise InvalidRequestError({"date": "Please choose a day from today to a year ahead."})
    lock_library()
    template = db.session.get(ChallengeTemplate, template_id)
    if template is None or template.is_retired:
        raise NotFoundError

    challenges = db.session.scalars(select(Challenge).filter_by(date=day, class_id=None)).all()
    chosen = next((item for item in challenges if item.template_id == template_id), None)
    if chosen is None or chosen.is_replaced:
        for challenge in challenges:
            challenge.is_replaced = True
        # The unique index needs the old row replaced before the new one is current.
        db.session.flush()
        chosen = chosen or Challenge(template_id=template_id, date=day)
        chosen.is_replaced = False
        db.session.add(chosen)
        record_action(
            moderator, AuditAction.SCHEDULE, AuditTargetType.CHALLENGE, template_id, day.isoformat()
        )
        publish_after_commit(EventType.CHALLENGES, EVERYONE_ROOM)
    db.session.commit()
