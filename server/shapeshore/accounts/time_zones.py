"""Maps the time zone that a device reports to an IANA name."""

import re
import zoneinfo
from functools import cache

_OFFSET_PATTERN = re.compile(r"(?:GMT|UTC)?([+-])([0-9]{1,2})(?::?([0-9]{2}))?")


@cache
def _load_time_zone_names() -> set[str]:
    return zoneinfo.available_timezones() - {"localtime"}


def resolve_time_zone(name: str) -> str:
    """Return an IANA `name` as it is, an offset as the nearest whole-hour zone, or else UTC."""
    if name not in _load_time_zone_names() and (match := _OFFSET_PATTERN.fullmatch(name)):
        sign, hours, minutes = match.groups()
        offset_hours = round(int(hours) + int(minutes or 0) / 60)
        # The Etc zones invert the sign: Etc/GMT-1 is one hour ahead of UTC.
        name = f"Etc/GMT{'-' if sign == '+' else '+'}{offset_hours}"
    return name if name in _load_time_zone_names() else "UTC"
