# Path parameters are camelCase, like the rest of the API.
# ruff: noqa: N803
from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.assignments import library, service, views
from shapeshore.assignments.models import AssignmentFeedback
from shapeshore.assignments.schemas import (
    AssignmentDetailSchema,
    AssignmentListSchema,
    AssignRequestSchema,
    AssignUnitRequestSchema,
    DueDateRequestSchema,
    FeedbackRequestSchema,
    FeedbackSchema,
    LessonLibrarySchema,
)
from shapeshore.assignments.types import AssignmentDetail, AssignmentSummary, LessonLibrary
from shapeshore.classes.authorization import get_current_teacher, get_taught_class

blueprint = Blueprint(
    "assignments", __name__, description="Assignments, feedback and lesson plans."
)

_ASSIGNMENT_PATH = "/classes/<uuid:id>/assignments/<uuid:assignmentId>"
_WRITE_ERRORS = {404: "not_found", 409: "class_archived", 422: "validation_failed"}


@blueprint.get("/lesson-library")
@jwt_required()
@blueprint.operation("getLessonLibrary", errors={404: "not_found"})
@blueprint.response(200, LessonLibrarySchema)
def get_lesson_library() -> LessonLibrary:
    """Get the templates and units that a teacher can assign."""
    return library.load_lesson_library(get_current_teacher())


@blueprint.get("/classes/<uuid:id>/assignments")
@jwt_required()
@blueprint.operation("listAssignments", errors={404: "not_found"})
@blueprint.response(200, AssignmentListSchema)
def list_assignments(id: UUID) -> dict[str, Sequence[AssignmentSummary]]:
    """List a class's assignments by due date."""
    return {"assignments": views.list_assignments(get_taught_class(id))}


@blueprint.get(_ASSIGNMENT_PATH)
@jwt_required()
@blueprint.operation("getAssignment", errors={404: "not_found"})
@blueprint.response(200, AssignmentDetailSchema)
def get_assignment(id: UUID, assignmentId: UUID) -> AssignmentDetail:
    """Get an assignment with each student's status, submission and feedback."""
    return views.load_assignment_detail(get_taught_class(id), assignmentId)


@blueprint.put(_ASSIGNMENT_PATH)
@jwt_required()
@blueprint.operation(
    "assignTemplate",
    errors=_WRITE_ERRORS | {409: "already_assigned, class_archived, mutation_id_reused"},
)
@blueprint.arguments(AssignRequestSchema)
@blueprint.response(200, AssignmentDetailSchema)
def assign_template(body: dict[str, Any], id: UUID, assignmentId: UUID) -> AssignmentDetail:
    """Assign a template and notify the students. Idempotent on the client's assignment id."""
    school_class = get_taught_class(id)
    service.assign_template(school_class, assignmentId, **body)
    return views.load_assignment_detail(school_class, assignmentId)


@blueprint.patch(_ASSIGNMENT_PATH)
@jwt_required()
@blueprint.operation("changeDueDate", errors=_WRITE_ERRORS)
@blueprint.arguments(DueDateRequestSchema)
@blueprint.response(200, AssignmentDetailSchema)
def change_due_date(body: dict[str, date], id: UUID, assignmentId: UUID) -> AssignmentDetail:
    """Change an assignment's due date."""
    school_class = get_taught_class(id)
    service.change_due_date(school_class, assignmentId, body["due_date"])
    return views.load_assignment_detail(school_class, assignmentId)


@blueprint.delete(_ASSIGNMENT_PATH)
@jwt_required()
@blueprint.operation("withdrawAssignment", errors={404: "not_found", 409: "class_archived"})
@blueprint.response(204)
def withdraw_assignment(id: UUID, assignmentId: UUID) -> None:
    """Withdraw an assignment. Students keep their designs, submissions and XP."""
    service.withdraw_assignment(get_taught_class(id), assignmentId)


@blueprint.put(f"{_ASSIGNMENT_PATH}/feedback/<uuid:userId>")
@jwt_required()
@blueprint.operation(
    "sendFeedback", errors=_WRITE_ERRORS | {422: "validation_failed, text_rejected"}
)
@blueprint.arguments(FeedbackRequestSchema)
@blueprint.response(200, FeedbackSchema)
def send_feedback(
    body: dict[str, str], id: UUID, assignmentId: UUID, userId: UUID
) -> AssignmentFeedback:
    """Set the feedback for one student and notify them."""
    return service.send_feedback(get_taught_class(id), assignmentId, userId, body["body"])


@blueprint.put("/classes/<uuid:id>/units/<unitId>")
@jwt_required()
@blueprint.operation("assignUnit", errors=_WRITE_ERRORS)
@blueprint.arguments(AssignUnitRequestSchema)
@blueprint.response(200, AssignmentListSchema)
def assign_unit(
    body: dict[str, date], id: UUID, unitId: str
) -> dict[str, Sequence[AssignmentSummary]]:
    """Assign a unit's lessons with weekly due dates, and list the class's assignments."""
    school_class = get_taught_class(id)
    service.assign_unit(school_class, unitId, body["first_due_date"])
    return {"assignments": views.list_assignments(school_class)}
