from typing import Any

from flask_jwt_extended import get_jwt_identity, jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.extensions import limiter
from shapeshore.reports import service
from shapeshore.reports.schemas import CreateReportRequestSchema
from shapeshore.visibility.viewer import get_current_viewer

REPORTS_PER_ACCOUNT = "30 per hour"

blueprint = Blueprint("reports", __name__, description="Reports of designs, comments and mazes.")


@blueprint.post("/reports")
@jwt_required()
@limiter.limit(
    REPORTS_PER_ACCOUNT, key_func=get_jwt_identity, error_message="That's a lot of reports!"
)
@blueprint.operation(
    "createReport",
    errors={404: "not_found", 409: "own_content", 422: "validation_failed", 429: "rate_limited"},
)
@blueprint.arguments(CreateReportRequestSchema)
@blueprint.response(204)
def create_report(report: dict[str, Any]) -> None:
    """Report a design, a comment or a maze, which hides it from the current user. Idempotent."""
    service.create_report(get_current_viewer(), **report)
