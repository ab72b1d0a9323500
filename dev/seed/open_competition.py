"""Opens a competition that one test can close and judge, and prints its id.

A month has one competition, so it takes the month before the earliest and extends its deadline.

    PYTHONPATH=server python dev/seed/open_competition.py
"""

from datetime import timedelta

from competition_history import get_competition
from sqlalchemy import func, select, text

from shapeshore import create_app
from shapeshore.clock import get_current_time
from shapeshore.competitions.models import Competition
from shapeshore.competitions.themes import get_current_month
from shapeshore.database import db


def open_competition() -> Competition:
    # Held until the month is inserted, so that concurrent tests take different months.
    db.session.execute(text("LOCK TABLE competitions IN SHARE ROW EXCLUSIVE MODE"))
    earliest_month = db.session.scalar(
        select(func.least(func.min(Competition.month), get_current_month()))
    )
    competition = get_competition((earliest_month - timedelta(days=1)).replace(day=1))
    competition.closes_at = get_current_time() + timedelta(days=3)
    db.session.commit()
    return competition


if __name__ == "__main__":
    with create_app().app_context():
        print(open_competition().id)
