from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.designs import changes, service, share_service
from shapeshore.designs.schemas import (
    DeleteDesignResponseSchema,
    DesignChangesResponseSchema,
    DesignResponseSchema,
    SaveDesignRequestSchema,
    SaveDesignResponseSchema,
    SaveThumbnailRequestSchema,
    SaveThumbnailResponseSchema,
    ShareDesignRequestSchema,
)
from shapeshore.designs.types import ChangePage, SaveRequest, ShareRequest, ThumbnailOutcome
from shapeshore.sync.schemas import ChangesQuerySchema, DeleteQuerySchema, MutationRequestSchema

blueprint = Blueprint("designs", __name__, description="The current user's designs.")


@blueprint.get("/designs/changes")
@jwt_required()
@blueprint.operation("listDesignChanges", errors={422: "validation_failed"})
@blueprint.arguments(ChangesQuerySchema, location="query")
@blueprint.response(200, DesignChangesResponseSchema)
def list_design_changes(query: dict[str, Any]) -> ChangePage:
    """List the designs changed or deleted after a cursor, in commit order."""
    return changes.list_changes(get_current_user(), **query)


@blueprint.put("/designs/<uuid:id>")
@jwt_required()
@blueprint.operation(
    "saveDesign",
    errors={
        404: "not_found",
        409: "design_limit_reached, mutation_id_reused",
        422: "validation_failed, media_not_found",
    },
)
@blueprint.arguments(SaveDesignRequestSchema)
@blueprint.response(200, SaveDesignResponseSchema)
def save_design(save_request: SaveRequest, id: UUID) -> Response:
    """Create or update a design. A repeated mutationId returns the first response."""
    return jsonify(service.save_design(get_current_user(), id, save_request))


@blueprint.put("/designs/<uuid:id>/thumbnail")
@jwt_required()
@blueprint.operation(
    "saveDesignThumbnail", errors={404: "not_found", 422: "validation_failed, media_not_found"}
)
@blueprint.arguments(SaveThumbnailRequestSchema)
@blueprint.response(200, SaveThumbnailResponseSchema)
def save_design_thumbnail(body: dict[str, Any], id: UUID) -> dict[str, ThumbnailOutcome]:
    """Set a design's thumbnail. It never raises the revision and is ignored for a stale one."""
    return {"outcome": service.save_thumbnail(get_current_user(), id, **body)}


@blueprint.delete("/designs/<uuid:id>")
@jwt_required()
@blueprint.operation(
    "deleteDesign", errors={404: "not_found", 409: "mutation_id_reused", 422: "validation_failed"}
)
@blueprint.arguments(DeleteQuerySchema, location="query")
@blueprint.response(200, DeleteDesignResponseSchema)
def delete_design(query: dict[str, Any], id: UUID) -> Response:
    """Delete a design, unless it has changed since baseRevision."""
    return jsonify(service.delete_design(get_current_user(), id, **query))


@blueprint.put("/designs/<uuid:id>/share")
@jwt_required()
@blueprint.operation(
    "shareDesign",
    errors={
        403: "audience_not_allowed",
        404: "not_found",
        409: "design_changed, design_hidden, design_removed, mutation_id_reused",
        422: "validation_failed, text_rejected, design_empty, media_not_found",
    },
)
@blueprint.arguments(ShareDesignRequestSchema)
@blueprint.response(200, DesignResponseSchema)
def share_design(body: dict[str, Any], id: UUID) -> Response:
    """Publish a snapshot of the design, replacing any earlier one."""
    mutation_id = body.pop("mutation_id")
    return jsonify(
        share_service.share_design(get_current_user(), id, mutation_id, ShareRequest(**body))
    )


@blueprint.post("/designs/<uuid:id>/hide")
@jwt_required()
@blueprint.operation(
    "hideDesign", errors={404: "not_found", 409: "mutation_id_reused", 422: "validation_failed"}
)
@blueprint.arguments(MutationRequestSchema)
@blueprint.response(200, DesignResponseSchema)
def hide_design(body: dict[str, Any], id: UUID) -> Response:
    """Take a shared design out of the gallery, keeping its snapshot, likes and comments."""
    return jsonify(share_service.hide_design(get_current_user(), id, **body))


@blueprint.post("/designs/<uuid:id>/unhide")
@jwt_required()
@blueprint.operation(
    "unhideDesign",
    errors={
        403: "audience_not_allowed",
        404: "not_found",
        409: "design_hidden, design_not_shared, design_removed, mutation_id_reused",
        422: "validation_failed",
    },
)
@blueprint.arguments(MutationRequestSchema)
@blueprint.response(200, DesignResponseSchema)
def unhide_design(body: dict[str, Any], id: UUID) -> Response:
    """Return the snapshot that the owner hid to the gallery."""
    return jsonify(share_service.unhide_design(get_current_user(), id, **body))
