"""Creates this month's entries and last month's winners. A month that has entries is left alone."""

from datetime import date, timedelta
from pathlib import Path
from uuid import uuid4, uuid5

import time_machine
from gallery_designs import CONTENT, seed_maker
from sample_designs import save_scene, upload_thumbnail
from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.competitions.entering import enter_competition
from shapeshore.competitions.judging import announce_results, set_placement
from shapeshore.competitions.models import Competition, CompetitionEntry, CompetitionStatus
from shapeshore.competitions.notifying import notify_status_changes
from shapeshore.competitions.themes import fill_month, get_current_month
from shapeshore.competitions.types import EntryView
from shapeshore.database import db

SEED_DIRECTORY = Path(__file__).parent
SCENE_DIRECTORIES = (
    SEED_DIRECTORY / "designs",
    SEED_DIRECTORY.parents[1] / "server/shapeshore/starters/library",
)
# The title of each entry by its scene's slug, for each theme's art id.
ENTRY_TITLES = {
    "robots": {
        "homework-bot": "Spelling helper",
        "stunt-plane": "Parcel drone",
        "sailor-octopus": "Eight-armed washer-upper",
        "steam-train": "Toy tidying train",
    },
    "homes": {"tiny-house": "Rose cottage", "cloud-castle": "Sky flat", "tulip-windmill": "Mill"},
    "dinosaurs": {"roaring-dinosaur": "Rex", "splashy-whale": "Whalosaur", "bath-duck": "Duckodon"},
    "garden": {"swirly-snail": "Speedy", "desk-cactus": "Spike", "tulip-windmill": "Tulip mill"},
    "vehicles": {"steam-train": "Puffer", "stunt-plane": "Loop flyer", "moon-rocket": "Moon bus"},
    "sea": {"splashy-whale": "Big Blue", "beach-crab": "Snappy", "sailor-octopus": "Admiral"},
    "pirates": {"treasure-chest": "Loot", "sailor-octopus": "Kraken", "beach-crab": "Gold guard"},
    "food": {"giant-burger": "Tower burger", "cherry-cupcake": "Cherry top", "beach-crab": "Cake"},
    "animals": {"woodland-fox": "Rusty", "hungry-panda": "Bamboo", "cosy-penguin": "Waddles"},
    "space": {"moon-rocket": "Moon bus", "homework-bot": "Mars bot", "sailor-octopus": "Alien"},
    "magic": {"rainbow-unicorn": "Sparkle", "cloud-castle": "Sky keep", "treasure-chest": "Hoard"},
    "winter": {"jolly-snowman": "Mr Frost", "cosy-penguin": "Waddles", "woodland-fox": "Snow fox"},
}


def seed_competitions(moderator: User) -> None:
    makers = [seed_maker(index, entry) for index, entry in enumerate(CONTENT["makers"])]
    this_month = get_current_month()
    last_competition = get_competition((this_month - timedelta(days=1)).replace(day=1))
    with time_machine.travel(last_competition.opens_at + timedelta(days=20)):
        entries = seed_entries(last_competition, makers)
    if entries:
        with time_machine.travel(last_competition.closes_at + timedelta(hours=6)):
            for placement, entry in enumerate(entries[:3], 1):
                set_placement(moderator, entry.id, placement, str(entry.version))
            announce_results(moderator, last_competition.id)
            notify_status_changes()
    seed_entries(get_competition(this_month), makers[3:])


def get_competition(month: date) -> Competition:
    fill_month(month)
    return db.session.scalars(select(Competition).filter_by(month=month)).one()


def seed_entries(competition: Competition, makers: list[User]) -> list[EntryView]:
    if competition.status is not CompetitionStatus.OPEN or db.session.scalar(
        select(CompetitionEntry.id).filter_by(competition_id=competition.id).limit(1)
    ):
        return []
    titles = ENTRY_TITLES[competition.art_id].items()
    return [
        seed_entry(competition, maker, slug, title)
        for maker, (slug, title) in zip(makers, titles, strict=False)
    ]


def seed_entry(competition: Competition, maker: User, slug: str, title: str) -> EntryView:
    paths = (directory / f"{slug}.json" for directory in SCENE_DIRECTORIES)
    scene_path = next(path for path in paths if path.exists())
    design_id = uuid5(maker.id, str(competition.id))
    # A duplicate pays no first-save XP.
    save_scene(maker, design_id, title, scene_path.read_bytes(), duplicate_of_id=uuid4())
    upload_thumbnail(maker, design_id, scene_path.with_suffix(".png"))
    return enter_competition(maker, competition.id, design_id, title).entry
