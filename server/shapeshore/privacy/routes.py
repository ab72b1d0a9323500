# Path parameters are camelCase, like the rest of the API.
# ruff: noqa: N803
from typing import Any
from uuid import UUID

from flask import Response, send_file
from flask_jwt_extended import get_jwt_identity, jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.accounts.models import User
from shapeshore.api.blueprint import Blueprint
from shapeshore.classes.authorization import get_taught_class
from shapeshore.errors import NotFoundError
from shapeshore.extensions import limiter
from shapeshore.privacy import class_deletion, deletion_requests, exports
from shapeshore.privacy.authorization import check_credentials, get_managed_student
from shapeshore.privacy.models import DataExport
from shapeshore.privacy.schemas import (
    DataExportResponseSchema,
    DeleteAccountRequestSchema,
    DeletionLookupRequestSchema,
    DeletionLookupResponseSchema,
)

_STUDENT_PATH = "/classes/<uuid:id>/students/<uuid:userId>"
_ARCHIVE_TYPE = "application/zip"
_BINARY_SCHEMA = {"type": "string", "format": "binary"}
_NOT_FOUND = {404: "not_found"}
_RATE_LIMITED = {429: "rate_limited"}
_CREDENTIAL_ERRORS = _RATE_LIMITED | {403: "invalid_credentials", 422: "validation_failed"}

_limit_failed_confirmations = limiter.shared_limit(
    "5 per 15 minutes",
    scope="account_deletion",
    key_func=get_jwt_identity,
    deduct_when=lambda response: response.status_code == 403,
)

blueprint = Blueprint("privacy", __name__, description="Data exports and deletion.")


@blueprint.get("/me/data-export")
@jwt_required()
@blueprint.operation("getDataExport")
@blueprint.response(200, DataExportResponseSchema)
def get_export() -> dict[str, DataExport | None]:
    """Get the current user's unexpired export, if there is one."""
    return {"data_export": exports.find_export(get_current_user(), get_current_user())}


@blueprint.post("/me/data-export")
@jwt_required()
@limiter.limit("10 per hour", key_func=get_jwt_identity)
@blueprint.operation("requestDataExport", errors=_RATE_LIMITED)
@blueprint.response(202, DataExportResponseSchema)
def request_export() -> dict[str, DataExport]:
    """Start an export, unless one is being prepared. It replaces the previous one."""
    return {"data_export": exports.request_export(get_current_user(), get_current_user())}


@blueprint.get("/me/data-export/<uuid:exportId>")
@jwt_required()
@blueprint.operation("downloadDataExport", errors=_NOT_FOUND)
@blueprint.response(200, _BINARY_SCHEMA, content_type=_ARCHIVE_TYPE)
@blueprint.alt_response(206, schema=_BINARY_SCHEMA, content_type=_ARCHIVE_TYPE, success=True)
def download_export(exportId: UUID) -> Response:
    """Download a ready export, or the part that the Range header names."""
    return _send_archive(get_current_user(), exportId)


@blueprint.get(f"{_STUDENT_PATH}/data-export")
@jwt_required()
@blueprint.operation("getStudentDataExport", errors=_NOT_FOUND)
@blueprint.response(200, DataExportResponseSchema)
def get_student_export(id: UUID, userId: UUID) -> dict[str, DataExport | None]:
    """Get the teacher's unexpired export of a class account, if there is one."""
    student = get_managed_student(id, userId)
    return {"data_export": exports.find_export(student, get_current_user())}


@blueprint.post(f"{_STUDENT_PATH}/data-export")
@jwt_required()
@limiter.limit("200 per hour", key_func=get_jwt_identity)
@blueprint.operation("requestStudentDataExport", errors=_NOT_FOUND | _RATE_LIMITED)
@blueprint.response(202, DataExportResponseSchema)
def request_student_export(id: UUID, userId: UUID) -> dict[str, DataExport]:
    """Start an export of a class account whose sign-in the teacher manages."""
    student = get_managed_student(id, userId)
    return {"data_export": exports.request_export(student, get_current_user())}


@blueprint.get(f"{_STUDENT_PATH}/data-export/<uuid:exportId>")
@jwt_required()
@blueprint.operation("downloadStudentDataExport", errors=_NOT_FOUND)
@blueprint.response(200, _BINARY_SCHEMA, content_type=_ARCHIVE_TYPE)
@blueprint.alt_response(206, schema=_BINARY_SCHEMA, content_type=_ARCHIVE_TYPE, success=True)
def download_student_export(id: UUID, userId: UUID, exportId: UUID) -> Response:
    """Download the teacher's ready export of a class account."""
    return _send_archive(get_managed_student(id, userId), exportId)


@blueprint.post("/me/deletion")
@jwt_required()
@_limit_failed_confirmations
@blueprint.operation("deleteAccount", errors=_CREDENTIAL_ERRORS)
@blueprint.arguments(DeleteAccountRequestSchema)
@blueprint.response(204)
def delete_account(credentials: dict[str, Any]) -> None:
    """Close the current user's account, and start the job that deletes its data."""
    user = get_current_user()
    check_credentials(user, **credentials)
    deletion_requests.request_deletion(user, user)


@blueprint.post(f"{_STUDENT_PATH}/deletion")
@jwt_required()
@_limit_failed_confirmations
@blueprint.operation("deleteStudentAccount", errors=_NOT_FOUND | _CREDENTIAL_ERRORS)
@blueprint.arguments(DeleteAccountRequestSchema)
@blueprint.response(204)
def delete_student_account(credentials: dict[str, Any], id: UUID, userId: UUID) -> None:
    """Delete a class account whose sign-in the teacher manages."""
    student = get_managed_student(id, userId)
    check_credentials(get_current_user(), **credentials)
    deletion_requests.request_deletion(student, get_current_user())


@blueprint.post("/account-deletions/lookup")
@blueprint.operation("lookUpAccountDeletions", is_public=True, errors={422: "validation_failed"})
@blueprint.arguments(DeletionLookupRequestSchema)
@blueprint.response(200, DeletionLookupResponseSchema)
def look_up_deletions(body: dict[str, list[UUID]]) -> dict[str, Any]:
    """Report which accounts are deleted or being deleted. Their devices have no valid token."""
    return {"deletions": deletion_requests.list_deletions(body["user_ids"])}


@blueprint.delete("/classes/<uuid:id>")
@jwt_required()
@blueprint.operation("deleteClass", errors=_NOT_FOUND)
@blueprint.response(204)
def delete_class(id: UUID) -> None:
    """Delete a class. Its students keep their accounts, designs, submissions and XP."""
    class_deletion.delete_class(get_taught_class(id))


def _send_archive(user: User, export_id: UUID) -> Response:
    path = exports.get_ready_archive_path(user, get_current_user(), export_id)
    try:
        response = send_file(path, mimetype=_ARCHIVE_TYPE, download_name="shapeshore-data.zip")
    except FileNotFoundError as error:
        # The export expired or was replaced after its row was read.
        raise NotFoundError from error
    response.headers["Cache-Control"] = "no-store"
    return response
