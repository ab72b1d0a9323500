"""Activity by week. Weeks start on Monday in the teacher's time zone."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, Select, cast, func, literal, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from shapeshore.challenges.models import ChallengeSubmission
from shapeshore.classes.models import SchoolClass
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.insights.types import WeekActivity
from shapeshore.visibility.teaching import build_since_joining_filter
from shapeshore.xp.models import XpEntry

MAX_WEEK_COUNT = 8


def list_weekly_activity(school_class: SchoolClass) -> list[WeekActivity]:
    """Return the latest weeks since the class was created, oldest first, with the current one."""
    time_zone = school_class.teacher.time_zone
    events = union_all(
        _select_events(
            school_class, ChallengeSubmission.user_id, ChallengeSubmission.submitted_at, 1
        ),
        _select_events(school_class, Design.owner_id, Design.saved_at, 0),
        # A design stores only its latest save. The ledger keeps the time of its first.
        _select_events(school_class, XpEntry.user_id, XpEntry.created_at, 0),
    ).subquery()
    start_dates = _list_start_dates(
        school_class.created_at.astimezone(ZoneInfo(time_zone)).date(), get_local_date(time_zone)
    )
    rows = db.session.execute(
        select(
            events.c.start_date,
            func.count(events.c.user_id.distinct()),
            func.sum(events.c.submission_count),
        )
        .where(events.c.start_date.in_(start_dates))
        .group_by(events.c.start_date)
    )
    weeks = {row.start_date: WeekActivity(*row) for row in rows}
    return [weeks.get(start_date, WeekActivity(start_date, 0, 0)) for start_date in start_dates]


def _select_events(
    school_class: SchoolClass,
    user_id: InstrumentedAttribute[UUID],
    time: InstrumentedAttribute[datetime],
    submission_count: int,
) -> Select[*tuple[Any, ...]]:
    local_time = func.timezone(school_class.teacher.time_zone, time)
    return select(
        user_id.label("user_id"),
        cast(func.date_trunc("week", local_time), Date).label("start_date"),
        literal(submission_count).label("submission_count"),
    ).where(build_since_joining_filter(school_class.id, user_id, time))


def _list_start_dates(created_on: date, today: date) -> list[date]:
    monday = today - timedelta(days=today.weekday())
    start_dates = (monday - timedelta(weeks=index) for index in reversed(range(MAX_WEEK_COUNT)))
    return [start_date for start_date in start_dates if (created_on - start_date).days < 7]
