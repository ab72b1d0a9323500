from typing import Any
from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.moderation import decisions, featuring, queue
from shapeshore.moderation.authorization import require_moderator
from shapeshore.moderation.schemas import (
    DecisionRequestSchema,
    DecisionResponseSchema,
    FeatureRequestSchema,
    ModerationQueuePageSchema,
    ModerationSummarySchema,
)
from shapeshore.moderation.types import Decision, DecisionOutcome, QueuePage
from shapeshore.visibility.viewer import get_current_viewer

blueprint = Blueprint(
    "moderation", __name__, description="For moderators only; other users get a 404."
)


@blueprint.get("/moderation/summary")
@jwt_required()
@require_moderator
@blueprint.operation("getModerationSummary", errors={404: "not_found"})
@blueprint.response(200, ModerationSummarySchema)
def get_summary() -> dict[str, int]:
    """Count the items in the queue."""
    return {"waiting_count": queue.count_waiting_targets()}


@blueprint.get("/moderation/queue")
@jwt_required()
@require_moderator
@blueprint.operation("listModerationQueue", errors={404: "not_found", 422: "validation_failed"})
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ModerationQueuePageSchema)
def list_queue(query: dict[str, Any]) -> QueuePage:
    """List open reports, grouped by target, oldest first."""
    return queue.list_queue(get_current_viewer(), **query)


@blueprint.post("/moderation/decisions")
@jwt_required()
@require_moderator
@blueprint.operation("createDecision", errors={404: "not_found", 422: "validation_failed"})
@blueprint.arguments(DecisionRequestSchema)
@blueprint.response(200, DecisionResponseSchema)
def create_decision(decision: Decision) -> dict[str, DecisionOutcome]:
    """Dismiss a target's reports, or remove the target. Removal needs no report and is final."""
    return {"outcome": decisions.apply_decision(get_current_user(), decision)}


@blueprint.put("/moderation/designs/<uuid:id>/feature")
@jwt_required()
@require_moderator
@blueprint.operation(
    "featureDesign",
    errors={404: "not_found", 409: "not_featurable, design_changed", 422: "validation_failed"},
)
@blueprint.arguments(FeatureRequestSchema)
@blueprint.response(204)
def feature_design(body: dict[str, str], id: UUID) -> None:
    """Add a shared design to Featured. Idempotent."""
    featuring.feature_design(get_current_user(), id, body["version"])


@blueprint.delete("/moderation/designs/<uuid:id>/feature")
@jwt_required()
@require_moderator
@blueprint.operation("unfeatureDesign", errors={404: "not_found"})
@blueprint.response(204)
def unfeature_design(id: UUID) -> None:
    """Take a shared design out of Featured. Idempotent."""
    featuring.unfeature_design(get_current_user(), id)


@blueprint.put("/moderation/mazes/<uuid:id>/feature")
@jwt_required()
@require_moderator
@blueprint.operation("featureMaze", errors={404: "not_found", 409: "not_featurable"})
@blueprint.response(204)
def feature_maze(id: UUID) -> None:
    """Add a published maze to Featured. Idempotent."""
    featuring.feature_maze(get_current_user(), id)


@blueprint.delete("/moderation/mazes/<uuid:id>/feature")
@jwt_required()
@require_moderator
@blueprint.operation("unfeatureMaze", errors={404: "not_found"})
@blueprint.response(204)
def unfeature_maze(id: UUID) -> None:
    """Take a published maze out of Featured. Idempotent."""
    featuring.unfeature_maze(get_current_user(), id)
