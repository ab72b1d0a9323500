"""Creates the development accounts, their designs, the gallery and a class. Idempotent.

Run from the repository root, with the server's environment variables set:

    PYTHONPATH=server python dev/seed/seed_database.py
"""

import json
from pathlib import Path
from typing import Any

from class_history import seed_class
from competition_history import seed_competitions
from friend_activity import seed_friends
from gallery_activity import seed_gallery
from maker_history import seed_history
from maze_activity import seed_mazes
from sample_designs import SCENE_PATHS, seed_design

from shapeshore import create_app
from shapeshore.accounts.models import Role, User
from shapeshore.accounts.service import Registration, create_user, find_user_by_email
from shapeshore.challenges.schedule import fill_schedule
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.moderation.accounts import create_moderator

ACCOUNTS_PATH = Path(__file__).parent / "accounts.json"


def seed_database() -> None:
    users_by_label = {}
    accounts = json.loads(ACCOUNTS_PATH.read_bytes())
    for account in (account for account in accounts if "email" in account):
        fill_schedule(get_local_date(account["timeZone"]))
        user = find_user_by_email(account["email"]) or create_account(account)
        users_by_label[account["label"]] = user
        if account["ownsSampleDesigns"]:
            for scene_path in SCENE_PATHS:
                seed_design(user, scene_path)
    seed_gallery(users_by_label["Level 8 maker"], users_by_label["Moderator"])
    class_login = next(account for account in accounts if "loginCode" in account)
    seed_class(users_by_label["Teacher"], class_login)
    seed_mazes(users_by_label["Teacher"])
    seed_friends(users_by_label["Level 8 maker"])
    seed_competitions(users_by_label["Moderator"])


def create_account(account: dict[str, Any]) -> User:
    create = create_moderator if account["role"] == Role.MODERATOR else create_user
    user = create(
        Registration(
            email=account["email"],
            password=account["password"],
            display_name=account["displayName"],
            birth_year=account["birthYear"],
            role=Role(account["role"]),
            time_zone=account["timeZone"],
        )
    )
    user.default_hero_index = account["defaultHeroIndex"]
    db.session.commit()
    if account["xp"]:
        seed_history(user, account["xp"])
    return user


if __name__ == "__main__":
    with create_app().app_context():
        seed_database()
