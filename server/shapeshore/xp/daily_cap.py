"""The day that the first-save cap counts by.

The first award of a day fixes the day's date and end time, so a change of time zone cannot end it
early. Each day has a later date than the one before, so no date pays twice.
"""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time

_ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class CapDay:
    date: date
    ends_at: datetime


def compute_cap_day(user: User) -> CapDay:
    """Return the day that a first save received now counts toward."""
    now, time_zone = get_current_time(), ZoneInfo(user.time_zone)
    cap_date = now.astimezone(time_zone).date()
    if user.xp_cap_date and user.xp_cap_ends_at:
        if now < user.xp_cap_ends_at:
            return CapDay(user.xp_cap_date, user.xp_cap_ends_at)
        cap_date = max(cap_date, user.xp_cap_date + _ONE_DAY)
    next_midnight = datetime.combine(cap_date + _ONE_DAY, time.min, time_zone)
    return CapDay(cap_date, next_midnight.astimezone(UTC))
