"""The per-account delay after failed logins. Callers hold the user's row lock."""

from datetime import timedelta

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.errors import TooManyAttemptsError

FAILURE_THRESHOLD = 5
MAX_DELAY_MINUTES = 15


def check_login_delay(user: User) -> None:
    now = get_current_time()
    if user.login_delayed_until and user.login_delayed_until > now:
        remaining_seconds = (user.login_delayed_until - now).total_seconds()
        raise TooManyAttemptsError("login_delayed", remaining_seconds)


def record_failed_login(user: User) -> None:
    user.failed_login_count += 1
    if user.failed_login_count >= FAILURE_THRESHOLD:
        delay_minutes = min(2 ** (user.failed_login_count - FAILURE_THRESHOLD), MAX_DELAY_MINUTES)
        user.login_delayed_until = get_current_time() + timedelta(minutes=delay_minutes)


def clear_login_delay(user: User) -> None:
    user.failed_login_count = 0
    user.login_delayed_until = None
