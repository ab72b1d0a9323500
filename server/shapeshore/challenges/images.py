"""Illustrations and portraits, addressed by the hash of their content."""

import hashlib
import re

from sqlalchemy import exists, select

from shapeshore.challenges.models import ChallengeImage
from shapeshore.database import db
from shapeshore.errors import NotFoundError

_HASH_PATTERN = re.compile(r"[0-9a-f]{64}")


def store_image(content: bytes) -> str:
    """Insert `content` unless it is stored, and return its hash. Callers hold the library lock."""
    content_hash = hashlib.sha256(content).hexdigest()
    if not db.session.scalar(select(exists().where(ChallengeImage.content_hash == content_hash))):
        db.session.add(ChallengeImage(content_hash=content_hash, content=content))
        db.session.flush()
    return content_hash


def get_image(content_hash: str) -> ChallengeImage:
    is_valid_hash = _HASH_PATTERN.fullmatch(content_hash)
    image = db.session.get(ChallengeImage, content_hash) if is_valid_hash else None
    if image is None:
        raise NotFoundError
    return image
