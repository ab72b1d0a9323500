from typing import Any
from uuid import UUID

from flask_jwt_extended import get_jwt_identity, jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.comments import service
from shapeshore.comments.schemas import (
    AddCommentRequestSchema,
    CommentListResponseSchema,
    CommentSchema,
)
from shapeshore.extensions import limiter
from shapeshore.visibility.viewer import get_current_viewer

# Refused attempts count too, which limits how fast the text filter can be probed.
COMMENTS_PER_ACCOUNT = "10 per minute;120 per hour"

blueprint = Blueprint("comments", __name__, description="Comments on shared designs.")


@blueprint.get("/gallery/<uuid:id>/comments")
@jwt_required()
@blueprint.operation("listComments", errors={404: "not_found", 422: "validation_failed"})
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CommentListResponseSchema)
def list_comments(query: dict[str, Any], id: UUID) -> service.CommentPage:
    """List the comments that the viewer can read, newest first."""
    return service.list_comments(get_current_viewer(), id, **query)


@blueprint.put("/gallery/<uuid:id>/comments/<uuid:commentId>")
@jwt_required()
@limiter.shared_limit(
    COMMENTS_PER_ACCOUNT,
    scope="comments",
    key_func=get_jwt_identity,
    error_message="That's a lot of comments!",
)
@blueprint.operation(
    "addComment",
    errors={
        403: "preset_required",
        404: "not_found",
        409: "mutation_id_reused",
        422: "text_rejected, validation_failed",
        429: "rate_limited",
    },
)
@blueprint.arguments(AddCommentRequestSchema)
@blueprint.response(200, CommentSchema)
def add_comment(content: dict[str, str], id: UUID, commentId: UUID) -> service.CommentView:  # noqa: N803
    """Add a comment under a client-generated id. A repeat returns the stored comment."""
    return service.add_comment(get_current_viewer(), id, commentId, **content)


@blueprint.delete("/gallery/<uuid:id>/comments/<uuid:commentId>")
@jwt_required()
@blueprint.operation("deleteComment", errors={403: "forbidden", 404: "not_found"})
@blueprint.response(204)
def delete_comment(id: UUID, commentId: UUID) -> None:  # noqa: N803
    """Delete a comment, as its author or as the design's owner."""
    service.delete_comment(get_current_viewer(), id, commentId)
