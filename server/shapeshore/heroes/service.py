from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignStatus
from shapeshore.errors import ApiError, InvalidRequestError, NotFoundError
from shapeshore.heroes.appearance import assign_hero
from shapeshore.scenes.types import Module


def set_hero(user: User, design_id: UUID) -> User:
    # Saves, deletions and removals of the design take this lock too.
    lock_user(user)
    design = db.session.get(Design, design_id)
    if design is None or design.owner_id != user.id:
        raise NotFoundError
    if design.module is not Module.CHARACTER:
        raise InvalidRequestError({"designId": "Only a character can be your hero."})
    if design.status is DesignStatus.REMOVED:
        raise ApiError(
            409, "design_removed", "A moderator removed this design, so it can't be your hero."
        )
    assign_hero(user, design)
    db.session.commit()
    return user
