"""Adds XP to a development or test account, through the ledger.

Run from the repository root, with the server's environment variables set:

    PYTHONPATH=server python dev/seed/grant_xp.py maker@example.com 1000
"""

import argparse
from datetime import timedelta
from uuid import uuid4

from shapeshore import create_app
from shapeshore.accounts.models import User
from shapeshore.accounts.service import find_user_by_email, lock_user
from shapeshore.badges.service import record_metrics
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.xp.models import XpReason
from shapeshore.xp.service import FIRST_SAVE_XP, MAX_FIRST_SAVE_AWARDS_PER_DAY, award_xp


def grant_xp(user: User, amount: int) -> None:
    """Record `amount` as first saves on earlier dates, leaving today's cap unused."""
    lock_user(user)
    today = get_local_date(user.time_zone)
    for index, paid_xp in enumerate(range(0, amount, FIRST_SAVE_XP)):
        earned_on = today - timedelta(days=1 + index // MAX_FIRST_SAVE_AWARDS_PER_DAY)
        entry_amount = min(FIRST_SAVE_XP, amount - paid_xp)
        award_xp(user, XpReason.FIRST_SAVE, uuid4(), entry_amount, earned_on)
    record_metrics(user, {})
    db.session.commit()


def main() -> None:
    parser = argparse.ArgumentParser(description="Add XP to an account.")
    parser.add_argument("email")
    parser.add_argument("amount", type=int)
    arguments = parser.parse_args()
    if arguments.amount < 0:
        parser.error(f"amount must be >= 0, got {arguments.amount}")

    with create_app().app_context():
        user = find_user_by_email(arguments.email.strip().lower())
        if user is None:
            parser.error(f"email must name an account, got {arguments.email!r}")
        grant_xp(user, arguments.amount)
        print(f"{user.email} has {user.xp} XP, at level {user.level_progress.level}.")


if __name__ == "__main__":
    main()
