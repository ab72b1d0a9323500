"""The current time. All timestamps come from here, not from the database's clock."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()
