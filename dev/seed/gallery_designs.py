"""Creates the makers and shared designs that gallery.json describes."""

import json
import subprocess
from datetime import datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4, uuid5
from zoneinfo import ZoneInfo

import time_machine
from flask import current_app
from maker_history import submit_answer
from sample_designs import save_scene, upload_thumbnail
from sqlalchemy import select

from shapeshore.accounts.models import Role, User
from shapeshore.accounts.service import Registration, create_user, find_user_by_email, lock_user
from shapeshore.challenges.models import IS_DAILY, Challenge, ChallengeTemplate
from shapeshore.clock import get_current_time, get_local_date
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignStatus, Visibility
from shapeshore.designs.sharing import publish_design
from shapeshore.designs.types import ShareRequest
from shapeshore.gallery.remixes import remix_design
from shapeshore.starters.service import get_starter_id
from shapeshore.visibility.viewer import load_viewer
from shapeshore.xp.models import XpReason
from shapeshore.xp.service import award_xp

SEED_DIRECTORY = Path(__file__).parent
CONTENT = json.loads((SEED_DIRECTORY / "gallery.json").read_bytes())
TIME_ZONE = "Europe/London"
MAKER_AGE = timedelta(days=60)

Entry = dict[str, Any]


def get_maker_email(index: int) -> str:
    return f"gallery.maker{index + 1}@example.com"


def seed_maker(index: int, entry: Entry) -> User:
    if user := find_user_by_email(get_maker_email(index)):
        return user
    with time_machine.travel(get_current_time() - MAKER_AGE):
        user = create_user(
            Registration(
                email=get_maker_email(index),
                password="shapeshore-dev",
                display_name=entry["displayName"],
                birth_year=2000 + index,
                role=Role.MAKER,
                time_zone=TIME_ZONE,
            )
        )
        user.default_hero_index = entry["defaultHeroIndex"]
        award_xp(user, XpReason.FIRST_SAVE, uuid4(), entry["xp"], get_local_date(TIME_ZONE))
        db.session.commit()
    return user


def share_sample_designs(owner: User) -> list[Design]:
    """Share some of the level 8 maker's samples, skipping any that was edited or deleted."""
    designs = []
    for entry, days_ago in zip(CONTENT["sampleDesigns"], (8, 6, 3), strict=True):
        design = db.session.get(Design, uuid5(owner.id, entry["slug"]))
        if design and design.revision == 1:
            with time_machine.travel(get_current_time() - timedelta(days=days_ago)):
                share_design(owner, design, entry)
            designs.append(design)
    return designs


def seed_challenge_designs(makers: dict[str, User]) -> list[Design]:
    """Share each challenge illustration's scene, on its latest challenge's date if it has one."""
    script_path = SEED_DIRECTORY / "printChallengeScenes.mjs"
    scenes = json.loads(subprocess.check_output(["node", script_path]))
    library_directory = current_app.config["CHALLENGE_CONTENT_DIRECTORY"] / "library"
    designs = []
    for index, entry in enumerate(CONTENT["challengeDesigns"]):
        owner, slug = makers[entry["maker"]], entry["slug"]
        design_id, challenge = uuid5(owner.id, slug), find_latest_challenge(slug)
        with time_machine.travel(choose_share_time(challenge, index)):
            if db.session.get(Design, design_id) is None:
                save_scene(owner, design_id, entry["title"], json.dumps(scenes[slug]).encode())
                upload_thumbnail(owner, design_id, library_directory / f"{slug}.png")
                if challenge and entry["isChallengeAnswer"]:
                    submit_answer(owner, challenge, design_id, index)
            designs.append(db.session.get_one(Design, design_id))
            share_design(owner, designs[-1], entry)
    return designs


def seed_remix(owner: User, sample_owner: User, entry: Entry) -> None:
    """Remix a starter or a sample, if it is still shared, then edit and share the result."""
    slug = entry["originalSlug"]
    original = db.session.get(Design, get_starter_id(slug)) or db.session.get(
        Design, uuid5(sample_owner.id, slug)
    )
    if original is None or original.status is not DesignStatus.SHARED:
        return
    design_id = uuid5(owner.id, entry["slug"])
    if db.session.get(Design, design_id) is None:
        scene_path = SEED_DIRECTORY / "remixes" / f"{entry['slug']}.json"
        remix_design(load_viewer(owner), original.id, uuid4(), design_id)
        save_scene(owner, design_id, entry["title"], scene_path.read_bytes(), base_revision=1)
        upload_thumbnail(owner, design_id, scene_path.with_suffix(".png"))
    share_design(owner, db.session.get_one(Design, design_id), entry)


def share_design(owner: User, design: Design, entry: Entry) -> None:
    if design.status is DesignStatus.DRAFT:
        lock_user(owner)
        request = ShareRequest(
            title=entry["title"],
            description=entry["description"],
            tags=entry["tags"],
            visibility=Visibility.PUBLIC,
            allow_remix=entry.get("allowRemix", True),
        )
        publish_design(owner, design, request)
        db.session.commit()


def find_latest_challenge(slug: str) -> Challenge | None:
    return db.session.scalar(
        select(Challenge)
        .join(ChallengeTemplate)
        .where(
            IS_DAILY, ChallengeTemplate.slug == slug, Challenge.date <= get_local_date(TIME_ZONE)
        )
        .order_by(Challenge.date.desc())
        .limit(1)
    )


def choose_share_time(challenge: Challenge | None, index: int) -> datetime:
    """Return a past time at which `challenge` was open, or without one a time in the last month."""
    if challenge is None:
        return get_current_time() - timedelta(days=1 + index % 28, hours=index % 5)
    days_ago = get_local_date(TIME_ZONE) - challenge.date
    opened_at = datetime.combine(challenge.date, time(), ZoneInfo(TIME_ZONE))
    return max(opened_at, get_current_time() - days_ago - timedelta(minutes=40 + 3 * index))
