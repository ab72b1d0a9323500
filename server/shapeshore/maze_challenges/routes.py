from typing import Any
from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.maze_challenges import service, views
from shapeshore.maze_challenges.schemas import (
    MazeChallengeDetailSchema,
    MazeChallengePageSchema,
    MazeChallengeSchema,
    SendMazeChallengeRequestSchema,
)
from shapeshore.visibility.viewer import get_current_viewer

blueprint = Blueprint("maze_challenges", __name__, description="Mazes sent to friends.")


@blueprint.get("/maze-challenges")
@jwt_required()
@blueprint.operation("listMazeChallenges", errors={422: "validation_failed"})
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, MazeChallengePageSchema)
def list_challenges(query: dict[str, Any]) -> views.MazeChallengePage:
    """List the challenges that wait for the current user, then the others, each newest first."""
    return views.list_challenges(get_current_viewer(), **query)


@blueprint.get("/maze-challenges/<uuid:id>")
@jwt_required()
@blueprint.operation("getMazeChallenge", errors={404: "not_found"})
@blueprint.response(200, MazeChallengeDetailSchema)
def get_challenge(id: UUID) -> views.MazeChallengeDetail:
    """Return a challenge with the sender's run."""
    return views.get_challenge(get_current_viewer(), id)


@blueprint.put("/maze-challenges/<uuid:id>")
@jwt_required()
@blueprint.operation(
    "sendMazeChallenge",
    errors={
        403: "not_friends",
        404: "not_found",
        409: "maze_not_visible, run_required, challenge_waiting, challenge_limit_reached, "
        "mutation_id_reused",
        422: "validation_failed, target_too_fast",
    },
)
@blueprint.arguments(SendMazeChallengeRequestSchema)
@blueprint.response(200, MazeChallengeSchema)
def send_challenge(body: dict[str, Any], id: UUID) -> views.MazeChallengeView:
    """Send a maze to a friend. A repeat returns the stored challenge."""
    return service.send_challenge(get_current_viewer(), id, service.ChallengeRequest(**body))
