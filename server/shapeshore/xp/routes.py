from typing import Any

from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.xp import history
from shapeshore.xp.schemas import XpHistoryResponseSchema

blueprint = Blueprint("xp", __name__, description="The current user's XP.")


@blueprint.get("/me/xp-history")
@jwt_required()
@blueprint.operation("listXpHistory", errors={422: "validation_failed"})
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, XpHistoryResponseSchema)
def list_xp_history(query: dict[str, Any]) -> history.XpHistoryPage:
    """List XP awards, newest first, with the state of the daily cap."""
    return history.list_xp_history(get_current_user(), **query)
