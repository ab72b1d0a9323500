# Path parameters are camelCase, like the rest of the API.
# ruff: noqa: N803
from typing import Any
from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.classes import hiding, reports, service, sign_in_cards, students
from shapeshore.classes.authorization import (
    get_class_member,
    get_class_student,
    get_current_teacher,
    get_taught_class,
)
from shapeshore.classes.models import ClassMember
from shapeshore.classes.schemas import (
    ClassListResponseSchema,
    ClassMemberSchema,
    ClassReportPageSchema,
    ClassSchema,
    CreateClassRequestSchema,
    PicturePasswordSchema,
    SignInCardListResponseSchema,
    UpdateClassRequestSchema,
    UpdateMemberRequestSchema,
)
from shapeshore.classes.types import ClassReportPage, ClassSummary, SignInCard

_NOT_FOUND = {404: "not_found"}
_TEXT_ERRORS = {422: "text_rejected, validation_failed"}

blueprint = Blueprint("classes", __name__, description="Classes, join codes and members.")


@blueprint.get("/classes")
@jwt_required()
@blueprint.operation("listClasses", errors=_NOT_FOUND)
@blueprint.response(200, ClassListResponseSchema)
def list_classes() -> dict[str, list[ClassSummary]]:
    """List the teacher's classes, archived ones too, newest first."""
    return {"classes": service.list_classes(get_current_teacher())}


@blueprint.post("/classes")
@jwt_required()
@blueprint.operation(
    "createClass",
    errors=_NOT_FOUND | _TEXT_ERRORS | {409: "class_limit_reached, mutation_id_reused"},
)
@blueprint.arguments(CreateClassRequestSchema)
@blueprint.response(201, ClassSchema)
def create_class(body: dict[str, Any]) -> ClassSummary:
    """Create a class that is open for joining. Repeating an id returns that class."""
    school_class = service.create_class(get_current_teacher(), body["id"], body["name"])
    return service.summarize_class(school_class)


@blueprint.get("/classes/<uuid:id>")
@jwt_required()
@blueprint.operation("getClass", errors=_NOT_FOUND)
@blueprint.response(200, ClassSchema)
def get_class(id: UUID) -> ClassSummary:
    """Get one of the teacher's classes."""
    return service.summarize_class(get_taught_class(id))


@blueprint.patch("/classes/<uuid:id>")
@jwt_required()
@blueprint.operation(
    "updateClass", errors=_NOT_FOUND | _TEXT_ERRORS | {409: "class_archived, class_limit_reached"}
)
@blueprint.arguments(UpdateClassRequestSchema)
@blueprint.response(200, ClassSchema)
def update_class(changes: dict[str, Any], id: UUID) -> ClassSummary:
    """Rename, archive or restore a class, or open or close joining."""
    return service.summarize_class(service.update_class(get_taught_class(id), **changes))


@blueprint.post("/classes/<uuid:id>/join-code")
@jwt_required()
@blueprint.operation("rotateJoinCode", errors=_NOT_FOUND | {409: "class_archived"})
@blueprint.response(200, ClassSchema)
def rotate_join_code(id: UUID) -> ClassSummary:
    """Replace the join code and open joining."""
    return service.summarize_class(service.rotate_join_code(get_taught_class(id)))


@blueprint.patch("/classes/<uuid:id>/students/<uuid:userId>")
@jwt_required()
@blueprint.operation("updateStudent", errors=_NOT_FOUND | {422: "validation_failed"})
@blueprint.arguments(UpdateMemberRequestSchema)
@blueprint.response(200, ClassMemberSchema)
def update_student(changes: dict[str, str], id: UUID, userId: UUID) -> ClassMember:
    """Set a member's private label, or approve a pending member."""
    return students.update_member(get_class_member(get_taught_class(id), userId), **changes)


@blueprint.delete("/classes/<uuid:id>/students/<uuid:userId>")
@jwt_required()
@blueprint.operation("removeStudent", errors=_NOT_FOUND)
@blueprint.response(204)
def remove_student(id: UUID, userId: UUID) -> None:
    """Remove a student, or decline a pending member."""
    students.remove_member(get_class_member(get_taught_class(id), userId))


@blueprint.post("/classes/<uuid:id>/students/<uuid:userId>/pictures")
@jwt_required()
@blueprint.operation("resetPictures", errors=_NOT_FOUND | {409: "not_class_account"})
@blueprint.response(200, PicturePasswordSchema)
def reset_pictures(id: UUID, userId: UUID) -> dict[str, list[str]]:
    """Give a class account new random pictures, and revoke its sessions."""
    return {"picture_ids": students.reset_pictures(get_class_student(get_taught_class(id), userId))}


@blueprint.delete("/classes/<uuid:id>/students/<uuid:userId>/login-delay")
@jwt_required()
@blueprint.operation("clearLoginDelay", errors=_NOT_FOUND | {409: "not_class_account"})
@blueprint.response(204)
def clear_login_delay(id: UUID, userId: UUID) -> None:
    """Let a class account try to sign in again at once."""
    students.clear_login_delay(get_class_student(get_taught_class(id), userId))


@blueprint.get("/classes/<uuid:id>/sign-in-cards")
@jwt_required()
@blueprint.operation("listSignInCards", errors=_NOT_FOUND)
@blueprint.response(200, SignInCardListResponseSchema)
def list_sign_in_cards(id: UUID) -> dict[str, list[SignInCard]]:
    """List the login code and pictures of each class account."""
    return {"cards": sign_in_cards.list_sign_in_cards(get_taught_class(id))}


@blueprint.put("/classes/<uuid:id>/hidden-designs/<uuid:designId>")
@jwt_required()
@blueprint.operation("hideStudentDesign", errors=_NOT_FOUND | {409: "class_archived"})
@blueprint.response(204)
def hide_design(id: UUID, designId: UUID) -> None:
    """Hide a student's post and notify the student."""
    hiding.set_design_hidden(get_taught_class(id), designId, is_hidden=True)


@blueprint.delete("/classes/<uuid:id>/hidden-designs/<uuid:designId>")
@jwt_required()
@blueprint.operation("restoreStudentDesign", errors=_NOT_FOUND)
@blueprint.response(204)
def restore_design(id: UUID, designId: UUID) -> None:
    """Restore a post that a teacher hid."""
    hiding.set_design_hidden(get_taught_class(id), designId, is_hidden=False)


@blueprint.put("/classes/<uuid:id>/hidden-mazes/<uuid:mazeId>")
@jwt_required()
@blueprint.operation("hideStudentMaze", errors=_NOT_FOUND | {409: "class_archived"})
@blueprint.response(204)
def hide_maze(id: UUID, mazeId: UUID) -> None:
    """Hide a student's published maze and notify the student."""
    hiding.set_maze_hidden(get_taught_class(id), mazeId, is_hidden=True)


@blueprint.delete("/classes/<uuid:id>/hidden-mazes/<uuid:mazeId>")
@jwt_required()
@blueprint.operation("restoreStudentMaze", errors=_NOT_FOUND)
@blueprint.response(204)
def restore_maze(id: UUID, mazeId: UUID) -> None:
    """Restore a maze that a teacher hid."""
    hiding.set_maze_hidden(get_taught_class(id), mazeId, is_hidden=False)


@blueprint.put("/classes/<uuid:id>/hidden-comments/<uuid:commentId>")
@jwt_required()
@blueprint.operation("hideStudentComment", errors=_NOT_FOUND)
@blueprint.response(204)
def hide_comment(id: UUID, commentId: UUID) -> None:
    """Hide a student's comment and notify the student."""
    hiding.set_comment_hidden(get_taught_class(id), commentId, is_hidden=True)


@blueprint.delete("/classes/<uuid:id>/hidden-comments/<uuid:commentId>")
@jwt_required()
@blueprint.operation("restoreStudentComment", errors=_NOT_FOUND)
@blueprint.response(204)
def restore_comment(id: UUID, commentId: UUID) -> None:
    """Restore a comment that a teacher hid."""
    hiding.set_comment_hidden(get_taught_class(id), commentId, is_hidden=False)


@blueprint.get("/classes/<uuid:id>/reports")
@jwt_required()
@blueprint.operation("listClassReports", errors=_NOT_FOUND | {422: "validation_failed"})
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ClassReportPageSchema)
def list_reports(query: dict[str, Any], id: UUID) -> ClassReportPage:
    """List the open reports that concern the class, except those about its teacher."""
    return reports.list_reports(get_taught_class(id), **query)


@blueprint.put("/classes/<uuid:id>/seen-reports/<uuid:reportId>")
@jwt_required()
@blueprint.operation("markClassReportSeen", errors=_NOT_FOUND)
@blueprint.response(204)
def mark_report_seen(id: UUID, reportId: UUID) -> None:
    """Mark a report as seen by the teacher. It stays in the moderators' queue."""
    reports.mark_report_seen(get_taught_class(id), reportId)
