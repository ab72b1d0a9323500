from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.likes import service
from shapeshore.likes.schemas import LikeStateSchema
from shapeshore.visibility.viewer import get_current_viewer

blueprint = Blueprint("likes", __name__, description="Likes on shared designs.")


@blueprint.put("/gallery/<uuid:id>/like")
@jwt_required()
@blueprint.operation("likeDesign", errors={404: "not_found"})
@blueprint.response(200, LikeStateSchema)
def add_like(id: UUID) -> service.LikeState:
    """Like a design. A repeat changes nothing."""
    return service.add_like(get_current_viewer(), id)


@blueprint.delete("/gallery/<uuid:id>/like")
@jwt_required()
@blueprint.operation("unlikeDesign", errors={404: "not_found"})
@blueprint.response(200, LikeStateSchema)
def remove_like(id: UUID) -> service.LikeState:
    """Take back a like. A repeat changes nothing."""
    return service.remove_like(get_current_viewer(), id)
