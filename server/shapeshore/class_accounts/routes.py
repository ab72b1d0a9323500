from typing import Any

from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.accounts.models import User
from shapeshore.accounts.routes import FAILED_LOGINS_PER_ADDRESS
from shapeshore.accounts.schemas import AuthResponseSchema, UserSchema
from shapeshore.accounts.service import AuthResult
from shapeshore.api.blueprint import Blueprint
from shapeshore.class_accounts import joining, login
from shapeshore.class_accounts.schemas import (
    ClassLoginRequestSchema,
    JoinClassRequestSchema,
    JoinCodeRequestSchema,
    JoinPreviewSchema,
)
from shapeshore.class_accounts.types import JoinPreview, JoinRequest
from shapeshore.extensions import limiter

# High enough for a class of thirty behind one address to mistype five times each.
UNKNOWN_JOIN_CODES_PER_ADDRESS = "200 per 15 minutes"
_JOIN_ERRORS = {
    404: "join_code_not_found",
    409: "class_full, joining_closed",
    422: "validation_failed",
    429: "rate_limited",
}

blueprint = Blueprint(
    "class_accounts", __name__, description="Joining a class and signing in with pictures."
)
limit_unknown_join_codes = limiter.shared_limit(
    UNKNOWN_JOIN_CODES_PER_ADDRESS,
    scope="join_code",
    deduct_when=lambda response: response.status_code == 404,
)


@blueprint.post("/auth/join-class/preview")
@limit_unknown_join_codes
@blueprint.operation("previewClass", is_public=True, errors=_JOIN_ERRORS)
@blueprint.arguments(JoinCodeRequestSchema)
@blueprint.response(200, JoinPreviewSchema)
def preview_class(body: dict[str, str]) -> JoinPreview:
    """Describe the class of a join code, and offer names that are free in it."""
    return joining.preview_class(body["join_code"])


@blueprint.post("/auth/join-class")
@limit_unknown_join_codes
@blueprint.operation(
    "createClassAccount",
    is_public=True,
    errors=_JOIN_ERRORS
    | {409: "class_full, joining_closed, mutation_id_reused", 429: "login_delayed, rate_limited"},
)
@blueprint.arguments(JoinClassRequestSchema)
@blueprint.response(201, AuthResponseSchema)
def create_class_account(request: JoinRequest) -> AuthResult:
    """Create a class account, once per mutationId, and start a session."""
    return joining.create_class_account(request)


@blueprint.post("/auth/class-login")
@limiter.limit(FAILED_LOGINS_PER_ADDRESS, deduct_when=lambda response: response.status_code == 401)
@blueprint.operation(
    "logInWithPictures",
    is_public=True,
    errors={
        401: "invalid_credentials, login_code_not_found",
        422: "validation_failed",
        429: "login_delayed, rate_limited",
    },
)
@blueprint.arguments(ClassLoginRequestSchema)
@blueprint.response(200, AuthResponseSchema)
def log_in_with_pictures(credentials: dict[str, Any]) -> AuthResult:
    """Start a session for a class account."""
    return login.log_in_with_pictures(**credentials)


@blueprint.post("/me/classes")
@limit_unknown_join_codes
@jwt_required()
@blueprint.operation("joinClass", errors=_JOIN_ERRORS | {403: "makers_only"})
@blueprint.arguments(JoinCodeRequestSchema)
@blueprint.response(200, UserSchema)
def join_class(body: dict[str, str]) -> User:
    """Join a class. An email account is pending until the teacher approves it."""
    return joining.join_class(get_current_user(), body["join_code"])
