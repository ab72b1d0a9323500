from typing import Any

from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.accounts.models import User
from shapeshore.accounts.schemas import UserSchema
from shapeshore.api.blueprint import Blueprint
from shapeshore.heroes import service
from shapeshore.heroes.schemas import SetHeroRequestSchema

blueprint = Blueprint("heroes", __name__, description="The character that represents a user.")


@blueprint.put("/me/hero")
@jwt_required()
@blueprint.operation(
    "setHero", errors={404: "not_found", 409: "design_removed", 422: "validation_failed"}
)
@blueprint.arguments(SetHeroRequestSchema)
@blueprint.response(200, UserSchema)
def set_hero(body: dict[str, Any]) -> User:
    """Make one of the current user's characters their hero. It follows later saves."""
    return service.set_hero(get_current_user(), **body)
