"""Picture passwords: three different pictures out of twelve, in order.

There are only 1,320 of them, so a slow hash would protect nothing. The stored value is an HMAC
under SECRET_KEY: the database alone does not reveal it, and the server can recover it for a card.
"""

import hmac
import secrets
from collections.abc import Sequence
from itertools import permutations
from uuid import UUID

from flask import current_app

from shapeshore.accounts.models import User

PICTURE_COUNT = 3
PICTURE_IDS = (
    "apple",
    "boat",
    "cat",
    "duck",
    "fish",
    "flower",
    "house",
    "moon",
    "robot",
    "rocket",
    "star",
    "tree",
)


def generate_pictures() -> list[str]:
    return secrets.SystemRandom().sample(PICTURE_IDS, PICTURE_COUNT)


def hash_pictures(user_id: UUID, picture_ids: Sequence[str]) -> str:
    return _compute_hash(_derive_key(user_id), picture_ids)


def verify_pictures(user: User, picture_ids: Sequence[str]) -> bool:
    return hmac.compare_digest(hash_pictures(user.id, picture_ids), user.picture_hash or "")


def recover_pictures(user: User) -> list[str] | None:
    """Return the user's pictures, or None if SECRET_KEY has changed since they were set."""
    key = _derive_key(user.id)
    for picture_ids in permutations(PICTURE_IDS, PICTURE_COUNT):
        if _compute_hash(key, picture_ids) == user.picture_hash:
            return list(picture_ids)
    return None


def _derive_key(user_id: UUID) -> bytes:
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.digest(secret_key, b"picture-password:" + user_id.bytes, "sha256")


def _compute_hash(key: bytes, picture_ids: Sequence[str]) -> str:
    return hmac.digest(key, " ".join(picture_ids).encode(), "sha256").hex()
