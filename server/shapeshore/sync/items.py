"""Rows whose id the device chose. Another user's id is a 404."""

from typing import TypeVar
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from shapeshore.accounts.models import User
from shapeshore.database import Model, db
from shapeshore.designs.models import Design, DesignTombstone
from shapeshore.errors import NotFoundError
from shapeshore.mazes.models import Maze, MazeTombstone

Item = TypeVar("Item", Design, Maze)
Tombstone = TypeVar("Tombstone", DesignTombstone, MazeTombstone)


def find_item_or_tombstone(
    owner: User, item_id: UUID, item_model: type[Item], tombstone_model: type[Tombstone]
) -> Item | Tombstone | None:
    stored = db.session.get(item_model, item_id) or db.session.get(tombstone_model, item_id)
    if stored is not None and stored.owner_id != owner.id:
        raise NotFoundError
    return stored


def insert_item(item: Model) -> None:
    db.session.add(item)
    try:
        db.session.flush()
    except IntegrityError as error:
        if (
            isinstance(error.orig, UniqueViolation)
            and error.orig.diag.constraint_name == f"pk_{item.__tablename__}"
        ):
            # Another user inserted the same id concurrently.
            raise NotFoundError from error
        raise
