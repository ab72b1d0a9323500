from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.badges import service
from shapeshore.badges.schemas import BadgesResponseSchema

blueprint = Blueprint("badges", __name__, description="The current user's badges.")


@blueprint.get("/me/badges")
@jwt_required()
@blueprint.operation("listBadges")
@blueprint.response(200, BadgesResponseSchema)
def list_badges() -> dict[str, list[service.BadgeProgress]]:
    """List every badge with the current user's progress."""
    return {"badges": service.list_badges(get_current_user())}
