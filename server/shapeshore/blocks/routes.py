from typing import Any
from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.blocks import service
from shapeshore.blocks.schemas import BlockPageSchema
from shapeshore.visibility.viewer import get_current_viewer

blueprint = Blueprint("blocks", __name__, description="Blocks between users.")


@blueprint.put("/makers/<uuid:id>/block")
@jwt_required()
@blueprint.operation("blockMaker", errors={404: "not_found", 409: "not_blockable"})
@blueprint.response(204)
def add_block(id: UUID) -> None:
    """Hide the current user and a maker from each other. Idempotent."""
    service.add_block(get_current_viewer(), id)


@blueprint.delete("/makers/<uuid:id>/block")
@jwt_required()
@blueprint.operation("unblockMaker")
@blueprint.response(204)
def remove_block(id: UUID) -> None:
    """Remove the current user's block of a maker. Idempotent."""
    service.remove_block(get_current_viewer(), id)


@blueprint.get("/me/blocks")
@jwt_required()
@blueprint.operation("listBlocks", errors={422: "validation_failed"})
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, BlockPageSchema)
def list_blocks(query: dict[str, Any]) -> service.BlockPage:
    """List the makers whom the current user has blocked, newest first."""
    return service.list_blocks(get_current_viewer(), **query)
