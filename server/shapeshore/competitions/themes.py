"""The built-in themes, and the competition of a month for which no moderator has made one."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.clock import get_local_date
from shapeshore.competitions.models import Competition
from shapeshore.database import db

# Noon UTC on a month's last day is that same date from UTC-12 to UTC+11.
DEFAULT_CLOSING_TIME = time(12)


@dataclass(frozen=True)
class Theme:
    art_id: str
    title: str
    description: str


# January to December.
THEMES = (
    Theme("robots", "Helpful robots", "Invent a robot that does a job you would love help with."),
    Theme("homes", "Dream homes", "Up a tree or on the moon? Build a home you would love."),
    Theme("dinosaurs", "Dinosaur days", "Bring back a dinosaur, or discover a brand new one."),
    Theme("garden", "In the garden", "Make something that grows, crawls or buzzes outdoors."),
    Theme("vehicles", "Things that go", "Wheels, wings or sails: design a great way to travel."),
    Theme("sea", "Under the sea", "Dive deep and show us who, or what, lives down there."),
    Theme("pirates", "Pirate treasure", "Design a ship, an island or the treasure buried on it."),
    Theme("food", "Fantastic feast", "Cook up a model that looks good enough to eat."),
    Theme("animals", "Wild animals", "Model a wild animal, real or straight from your dreams."),
    Theme("space", "Out of this world", "Build a rocket, a planet or a friendly alien."),
    Theme("magic", "Myths and magic", "Castles, dragons and unicorns: make a story come alive."),
    Theme("winter", "Snow and ice", "Make something that belongs in the coldest place on Earth."),
)


def get_current_month() -> date:
    return get_local_date("UTC").replace(day=1)


def get_next_month(month: date) -> date:
    return (month + timedelta(days=31)).replace(day=1)


def fill_month(month: date) -> None:
    """Insert and commit the built-in competition of `month`, unless the month has one."""
    if db.session.scalar(select(Competition.id).filter_by(month=month)):
        return
    theme = THEMES[month.month - 1]
    last_day = get_next_month(month) - timedelta(days=1)
    db.session.execute(
        insert(Competition)
        .values(
            month=month,
            theme=theme.title,
            description=theme.description,
            art_id=theme.art_id,
            closes_at=datetime.combine(last_day, DEFAULT_CLOSING_TIME, UTC),
        )
        .on_conflict_do_nothing()
    )
    db.session.commit()
