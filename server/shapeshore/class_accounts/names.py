"""Generated display names. A class account never has a name that a child typed."""

import secrets
from collections.abc import Collection
from itertools import product
from uuid import UUID

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.classes.models import ClassMember
from shapeshore.database import db

# No adjective describes a body or ranks ability, and no animal is a playground insult.
_ADJECTIVES = """
    Amber Bold Bouncy Brave Breezy Bright Calm Cheery Coral Cosmic Curious Daring Dazzling Eager
    Friendly Gentle Glowing Golden Happy Helpful Jazzy Jolly Kind Lively Lucky Magic Merry Mighty
    Nimble Plucky Rainbow Silver Snowy Sparkly Speedy Starry Sunny Super Swift Zippy
"""
_ANIMALS = """
    Badger Bear Bee Cheetah Dolphin Dragon Eagle Falcon Finch Firefly Fox Gecko Hare Hedgehog Heron
    Jaguar Kiwi Koala Lemur Leopard Lion Llama Lynx Meerkat Narwhal Otter Owl Panda Panther Parrot
    Penguin Puffin Robin Seahorse Seal Squirrel Starfish Tiger Toucan Zebra
"""
GENERATED_NAMES = frozenset(map(" ".join, product(_ADJECTIVES.split(), _ANIMALS.split())))


def list_taken_names(class_ids: Collection[UUID]) -> set[str]:
    query = select(User.display_name).join(ClassMember).where(ClassMember.class_id.in_(class_ids))
    return set(db.session.scalars(query))


def pick_free_names(taken_names: set[str], count: int) -> list[str]:
    return secrets.SystemRandom().sample(list(GENERATED_NAMES - taken_names), count)


def resolve_name(preferred_name: str, taken_names: set[str]) -> str:
    """Return `preferred_name` if it is free, or else a free name, with its animal if possible."""
    if preferred_name not in taken_names:
        return preferred_name
    animal = preferred_name.split()[-1]
    free_names = GENERATED_NAMES - taken_names
    similar_names = [name for name in free_names if name.split()[-1] == animal]
    return secrets.choice(similar_names or list(free_names))
