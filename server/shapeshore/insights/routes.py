from io import BytesIO
from uuid import UUID

from flask import Response, send_file
from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.classes.authorization import get_taught_class
from shapeshore.insights.schemas import ClassInsightsSchema
from shapeshore.insights.service import load_insights
from shapeshore.insights.student_csv import render_student_csv
from shapeshore.insights.types import ClassInsights

blueprint = Blueprint("insights", __name__, description="Class analytics and exports.")


@blueprint.get("/classes/<uuid:id>/insights")
@jwt_required()
@blueprint.operation("getClassInsights", errors={404: "not_found"})
@blueprint.response(200, ClassInsightsSchema)
def get_insights(id: UUID) -> ClassInsights:
    """Get weekly activity, completion, curriculum coverage and the students who may need help."""
    return load_insights(get_taught_class(id))


@blueprint.get("/classes/<uuid:id>/student-table")
@jwt_required()
@blueprint.operation("downloadStudentTable", errors={404: "not_found"})
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="text/csv")
def download_student_table(id: UUID) -> Response:
    """Download the active students, with their status on each assignment, as CSV."""
    content = render_student_csv(get_taught_class(id))
    response = send_file(BytesIO(content), mimetype="text/csv", download_name="Students.csv")
    response.headers["Cache-Control"] = "no-store"
    return response
