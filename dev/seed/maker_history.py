"""Gives a new account a past, by calling the server's services with the clock set back."""

from datetime import date, datetime, time, timedelta
from itertools import cycle
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import time_machine
from flask import current_app
from sample_designs import SCENE_PATHS, save_scene, seed_design
from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import update_user
from shapeshore.badges.catalog import Metric
from shapeshore.badges.service import record_metrics
from shapeshore.challenges.models import IS_DAILY, Challenge
from shapeshore.challenges.schedule import PAST_DAY_COUNT
from shapeshore.challenges.submissions import submit_design
from shapeshore.challenges.types import REFLECTION_PRESET_IDS, SubmitRequest
from shapeshore.clock import get_current_time, get_local_date
from shapeshore.database import db
from shapeshore.designs.service import delete_design
from shapeshore.scenes.types import Module
from shapeshore.starters.service import read_manifest
from shapeshore.xp.service import FIRST_SAVE_XP, award_first_save_xp

SUBMISSION_DAYS_AGO = (29, 27, 26, 23, 21, 19, 16, 14, 12, 9, 7, 5, 4, 2)
EARLY_SAVES_PER_DAY = 3
STARTER_SLUGS_BY_MODULE = {
    Module.BLOCKER: "steam-train",
    Module.SHAPER: "flying-saucer",
    Module.CHARACTER: "star-wizard",
}


def seed_history(user: User, total_xp: int) -> None:
    """Earn `total_xp`, oldest first: early saves, then a month of challenges and sample designs."""
    today = get_local_date(user.time_zone)
    dates = [today - timedelta(days=days_ago) for days_ago in SUBMISSION_DAYS_AGO]
    challenges = db.session.scalars(
        select(Challenge).where(IS_DAILY, Challenge.date.in_(dates)).order_by(Challenge.date)
    ).all()
    recent_xp = sum(challenge.template.xp_reward for challenge in challenges)
    recent_xp += FIRST_SAVE_XP * len(SCENE_PATHS)
    early_save_count = (total_xp - recent_xp) // FIRST_SAVE_XP
    seed_early_saves(user, early_save_count, today - timedelta(days=PAST_DAY_COUNT))

    first_sample_index = len(challenges) - len(SCENE_PATHS)
    for index, challenge in enumerate(challenges):
        with travel_to(user, challenge.date, minutes=7 * index) as clock:
            seed_submission(user, challenge, index)
            if index >= first_sample_index:
                clock.shift(timedelta(minutes=25))
                seed_design(user, SCENE_PATHS[index - first_sample_index])
    update_user(user, celebrated_level=user.level_progress.level)


def seed_early_saves(user: User, save_count: int, end_date: date) -> None:
    """Record the first saves of designs that no longer exist, on dates before `end_date`."""
    start_date = end_date - timedelta(days=save_count // EARLY_SAVES_PER_DAY + 1)
    with travel_to(user, start_date, minutes=-10):
        user.created_at = get_current_time()
    for index in range(save_count):
        day_index, save_index = divmod(index, EARLY_SAVES_PER_DAY)
        with travel_to(user, start_date + timedelta(days=day_index), minutes=20 * save_index):
            award_first_save_xp(user, uuid4())
            record_metrics(user, {Metric.DESIGN_COUNT: index + 1})
    db.session.commit()


def seed_submission(user: User, challenge: Challenge, index: int) -> None:
    """Hand in a temporary design, so that the Workshop holds only the sample designs."""
    design_id = uuid4()
    directory = current_app.config["STARTER_DIRECTORY"]
    slug = STARTER_SLUGS_BY_MODULE[challenge.template.module]
    starter = next(starter for starter in read_manifest(directory) if starter.slug == slug)
    save_scene(
        user,
        design_id,
        challenge.template.title,
        (directory / "library" / f"{slug}.json").read_bytes(),
        bounds_mm=starter.bounds_mm,
        duplicate_of_id=uuid4(),
    )
    submit_answer(user, challenge, design_id, index)
    delete_design(user, design_id, uuid4(), base_revision=1)


def submit_answer(user: User, challenge: Challenge, design_id: UUID, index: int) -> None:
    """Submit a design. `index` varies the results, the idea and the reflection."""
    template = challenge.template
    is_met_values = cycle([True, index % 3 != 0])
    preset_id = REFLECTION_PRESET_IDS[index % len(REFLECTION_PRESET_IDS)]
    request = SubmitRequest(
        mutation_id=uuid4(),
        design_id=design_id,
        results=[
            {"criterion_id": criterion["id"], "is_met": next(is_met_values)}
            for criterion in template.criteria
        ],
        idea_id=template.ideas[index % len(template.ideas)]["id"],
        reflection={"preset_ids": [preset_id], "text": ""},
    )
    submit_design(user, challenge.id, request)


def travel_to(user: User, day: date, *, minutes: int) -> time_machine.travel:
    """Set the clock to `minutes` after 16:00 on `day` in the user's time zone."""
    start_time = datetime.combine(day, time(16), ZoneInfo(user.time_zone))
    return time_machine.travel((start_time + timedelta(minutes=minutes)).timestamp())
