# Path parameters are camelCase, like the rest of the API.
# ruff: noqa: N803
from io import BytesIO
from typing import Any
from uuid import UUID

from flask import Response, send_file
from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.classes.authorization import get_class_student, get_taught_class
from shapeshore.classes.service import check_not_archived
from shapeshore.classes.sign_in_cards import list_sign_in_cards
from shapeshore.dashboard import student_work
from shapeshore.dashboard.card_sheet import render_card_sheet
from shapeshore.dashboard.schemas import (
    StudentCommentPageSchema,
    StudentDesignPageSchema,
    StudentMazePageSchema,
    StudentPostPageSchema,
    StudentSubmissionPageSchema,
    StudentTableSchema,
)
from shapeshore.dashboard.students import list_student_rows
from shapeshore.dashboard.types import (
    Page,
    StudentComment,
    StudentDesign,
    StudentMaze,
    StudentPost,
    StudentRow,
    StudentSubmission,
)
from shapeshore.errors import ApiError

_LIST_ERRORS = {404: "not_found", 422: "validation_failed"}

blueprint = Blueprint(
    "dashboard", __name__, description="The teacher's student table and student pages."
)


@blueprint.get("/classes/<uuid:id>/students")
@jwt_required()
@blueprint.operation("listStudents", errors={404: "not_found"})
@blueprint.response(200, StudentTableSchema)
def list_students(id: UUID) -> dict[str, list[StudentRow]]:
    """List all active and pending members, in the order in which they joined."""
    return {"students": list_student_rows(get_taught_class(id))}


@blueprint.get("/classes/<uuid:id>/students/<uuid:userId>/designs")
@jwt_required()
@blueprint.operation("listStudentDesigns", errors=_LIST_ERRORS)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, StudentDesignPageSchema)
def list_designs(query: dict[str, Any], id: UUID, userId: UUID) -> Page[StudentDesign]:
    """List the designs, drafts too, that the student has created or edited since joining."""
    return student_work.list_designs(get_class_student(get_taught_class(id), userId), **query)


@blueprint.get("/classes/<uuid:id>/students/<uuid:userId>/submissions")
@jwt_required()
@blueprint.operation("listStudentSubmissions", errors=_LIST_ERRORS)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, StudentSubmissionPageSchema)
def list_submissions(query: dict[str, Any], id: UUID, userId: UUID) -> Page[StudentSubmission]:
    """List what the student has handed in since joining, with goals and reflections."""
    return student_work.list_submissions(get_class_student(get_taught_class(id), userId), **query)


@blueprint.get("/classes/<uuid:id>/students/<uuid:userId>/posts")
@jwt_required()
@blueprint.operation("listStudentPosts", errors=_LIST_ERRORS)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, StudentPostPageSchema)
def list_posts(query: dict[str, Any], id: UUID, userId: UUID) -> Page[StudentPost]:
    """List the student's posts that the teacher may hide or restore."""
    return student_work.list_posts(get_class_student(get_taught_class(id), userId), **query)


@blueprint.get("/classes/<uuid:id>/students/<uuid:userId>/mazes")
@jwt_required()
@blueprint.operation("listStudentMazes", errors=_LIST_ERRORS)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, StudentMazePageSchema)
def list_mazes(query: dict[str, Any], id: UUID, userId: UUID) -> Page[StudentMaze]:
    """List the student's published mazes that the teacher may hide or restore."""
    return student_work.list_mazes(get_class_student(get_taught_class(id), userId), **query)


@blueprint.get("/classes/<uuid:id>/students/<uuid:userId>/comments")
@jwt_required()
@blueprint.operation("listStudentComments", errors=_LIST_ERRORS)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, StudentCommentPageSchema)
def list_comments(query: dict[str, Any], id: UUID, userId: UUID) -> Page[StudentComment]:
    """List the student's comments that the teacher may hide or restore."""
    return student_work.list_comments(get_class_student(get_taught_class(id), userId), **query)


@blueprint.get("/classes/<uuid:id>/printable-cards")
@jwt_required()
@blueprint.operation(
    "downloadSignInCards", errors={404: "not_found", 409: "class_archived, no_class_accounts"}
)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/pdf")
def download_sign_in_cards(id: UUID) -> Response:
    """Download a PDF with a sign-in card for each class account."""
    school_class = get_taught_class(id)
    check_not_archived(school_class)
    cards = list_sign_in_cards(school_class)
    if not cards:
        raise ApiError(
            409, "no_class_accounts", "Nobody needs a card: these students sign in with an email."
        )
    content = render_card_sheet(school_class.name, cards)
    response = send_file(BytesIO(content), download_name="Sign-in-cards.pdf")
    response.headers["Cache-Control"] = "no-store"
    return response
