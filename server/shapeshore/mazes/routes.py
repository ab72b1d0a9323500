from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.mazes import cards, drafts, lists, publish_service
from shapeshore.mazes.schemas import (
    DeleteMazeResponseSchema,
    MazeChangesResponseSchema,
    MazeDetailSchema,
    MazeListQuerySchema,
    MazePageSchema,
    OwnMazeResponseSchema,
    PublishMazeRequestSchema,
    PublishMazeResponseSchema,
    SaveMazeRequestSchema,
    SaveMazeResponseSchema,
)
from shapeshore.mazes.starters import ensure_starter_mazes_loaded
from shapeshore.mazes.types import MazeChangePage, MazeDetail, MazePage, MazeVersion, PublishRequest
from shapeshore.sync.schemas import ChangesQuerySchema, DeleteQuerySchema, MutationRequestSchema
from shapeshore.visibility.viewer import get_current_viewer

_MUTATION_ERRORS = {404: "not_found", 409: "mutation_id_reused", 422: "validation_failed"}

blueprint = Blueprint("mazes", __name__, description="Maze drafts, publishing and lists.")


@blueprint.get("/mazes")
@jwt_required()
@blueprint.operation("listMazes", errors={422: "validation_failed"})
@blueprint.arguments(MazeListQuerySchema, location="query")
@blueprint.response(200, MazePageSchema)
def list_mazes(query: dict[str, Any]) -> MazePage:
    """List the published mazes that the current user may see."""
    ensure_starter_mazes_loaded()
    return lists.list_mazes(get_current_viewer(), **query)


@blueprint.get("/mazes/changes")
@jwt_required()
@blueprint.operation("listMazeChanges", errors={422: "validation_failed"})
@blueprint.arguments(ChangesQuerySchema, location="query")
@blueprint.response(200, MazeChangesResponseSchema)
def list_maze_changes(query: dict[str, Any]) -> MazeChangePage:
    """List the user's mazes changed or deleted after a cursor, in commit order."""
    return drafts.list_changes(get_current_user(), **query)


@blueprint.get("/mazes/<uuid:id>")
@jwt_required()
@blueprint.operation("getMaze", errors={404: "not_found"})
@blueprint.response(200, MazeDetailSchema)
def get_maze(id: UUID) -> MazeDetail:
    """Return a published maze, with the current user's best run and rating."""
    return cards.get_maze_detail(get_current_viewer(), id)


@blueprint.put("/mazes/<uuid:id>")
@jwt_required()
@blueprint.operation(
    "saveMaze", errors=_MUTATION_ERRORS | {409: "maze_limit_reached, mutation_id_reused"}
)
@blueprint.arguments(SaveMazeRequestSchema)
@blueprint.response(200, SaveMazeResponseSchema)
def save_maze(body: dict[str, Any], id: UUID) -> Response:
    """Create or update a draft. A change to a published maze is saved as a copy."""
    version = MazeVersion(body.pop("title"), body.pop("layout"), body.pop("updated_at"))
    return jsonify(drafts.save_maze(get_current_user(), id, version=version, **body))


@blueprint.delete("/mazes/<uuid:id>")
@jwt_required()
@blueprint.operation("deleteMaze", errors=_MUTATION_ERRORS)
@blueprint.arguments(DeleteQuerySchema, location="query")
@blueprint.response(200, DeleteMazeResponseSchema)
def delete_maze(query: dict[str, Any], id: UUID) -> Response:
    """Delete a maze with its runs and ratings, unless it has changed since baseRevision."""
    return jsonify(drafts.delete_maze(get_current_user(), id, **query))


@blueprint.put("/mazes/<uuid:id>/publication")
@jwt_required()
@blueprint.operation(
    "publishMaze",
    errors={
        403: "audience_not_allowed",
        404: "not_found",
        409: "maze_already_published, maze_changed, maze_hidden, maze_removed, mutation_id_reused",
        422: "validation_failed, no_path, invalid_run, run_too_fast, text_rejected",
    },
)
@blueprint.arguments(PublishMazeRequestSchema)
@blueprint.response(200, PublishMazeResponseSchema)
def publish_maze(body: dict[str, Any], id: UUID) -> Response:
    """Publish a draft, given the owner's finished test run of it."""
    mutation_id = body.pop("mutation_id")
    return jsonify(
        publish_service.publish_maze(get_current_user(), id, mutation_id, PublishRequest(**body))
    )


@blueprint.post("/mazes/<uuid:id>/hide")
@jwt_required()
@blueprint.operation("hideMaze", errors=_MUTATION_ERRORS)
@blueprint.arguments(MutationRequestSchema)
@blueprint.response(200, OwnMazeResponseSchema)
def hide_maze(body: dict[str, Any], id: UUID) -> Response:
    """Hide a published maze, keeping its runs and ratings."""
    return jsonify(publish_service.hide_maze(get_current_user(), id, **body))


@blueprint.post("/mazes/<uuid:id>/unhide")
@jwt_required()
@blueprint.operation(
    "unhideMaze",
    errors=_MUTATION_ERRORS
    | {
        403: "audience_not_allowed",
        409: "maze_hidden, maze_not_published, maze_removed, mutation_id_reused",
    },
)
@blueprint.arguments(MutationRequestSchema)
@blueprint.response(200, OwnMazeResponseSchema)
def unhide_maze(body: dict[str, Any], id: UUID) -> Response:
    """Publish again a maze that its owner hid."""
    return jsonify(publish_service.unhide_maze(get_current_user(), id, **body))
