# ruff: noqa: N803
from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.maze_runs import leaderboard, ratings, service
from shapeshore.maze_runs.schemas import (
    FinishRunRequestSchema,
    LeaderboardSchema,
    MazeRatingSchema,
    RateMazeRequestSchema,
    RunResultSchema,
)
from shapeshore.visibility.viewer import get_current_viewer

blueprint = Blueprint("maze_runs", __name__, description="Runs, leaderboards and ratings.")


@blueprint.put("/mazes/<uuid:id>/runs/<uuid:runId>")
@jwt_required()
@blueprint.operation("startMazeRun", errors={404: "not_found"})
@blueprint.response(204)
def start_run(id: UUID, runId: UUID) -> None:
    """Start a run, which counts as a play once per user, maze and day. Idempotent."""
    service.start_run(get_current_user(), id, runId)


@blueprint.put("/mazes/<uuid:id>/runs/<uuid:runId>/result")
@jwt_required()
@blueprint.operation(
    "finishMazeRun", errors={404: "not_found", 422: "validation_failed, invalid_run, run_too_fast"}
)
@blueprint.arguments(FinishRunRequestSchema)
@blueprint.response(200, RunResultSchema)
def finish_run(body: dict[str, Any], id: UUID, runId: UUID) -> Response:
    """Finish a run, starting it if necessary. A repeated runId returns the first result."""
    return jsonify(service.finish_run(get_current_user(), id, runId, **body))


@blueprint.get("/mazes/<uuid:id>/leaderboard")
@jwt_required()
@blueprint.operation("getMazeLeaderboard", errors={404: "not_found"})
@blueprint.response(200, LeaderboardSchema)
def get_leaderboard(id: UUID) -> leaderboard.Leaderboard:
    """List the 20 fastest users, and the current user's own row."""
    return leaderboard.get_leaderboard(get_current_viewer(), id)


@blueprint.put("/mazes/<uuid:id>/rating")
@jwt_required()
@blueprint.operation(
    "rateMaze", errors={404: "not_found", 409: "own_content", 422: "validation_failed"}
)
@blueprint.arguments(RateMazeRequestSchema)
@blueprint.response(200, MazeRatingSchema)
def rate_maze(body: dict[str, int], id: UUID) -> dict[str, float | None]:
    """Set or change the current user's rating."""
    return ratings.rate_maze(get_current_viewer(), id, body["stars"])
