from typing import Any

from flask_jwt_extended import jwt_required

from shapeshore.accounts import service, sessions
from shapeshore.accounts.authentication import get_current_session, get_current_user
from shapeshore.accounts.models import User
from shapeshore.accounts.schemas import (
    AuthResponseSchema,
    LoginRequestSchema,
    SignUpRequestSchema,
    UpdateUserRequestSchema,
    UserSchema,
)
from shapeshore.api.blueprint import Blueprint
from shapeshore.extensions import limiter

# High enough for a class of thirty behind one address to mistype five times each.
FAILED_LOGINS_PER_ADDRESS = "200 per 15 minutes"

blueprint = Blueprint("accounts", __name__, description="Sign-up, login and the current user.")


@blueprint.post("/auth/signup")
@blueprint.operation(
    "signUp",
    is_public=True,
    errors={
        403: "class_code_required, teacher_underage",
        409: "email_taken",
        422: "text_rejected, validation_failed",
    },
)
@blueprint.arguments(SignUpRequestSchema)
@blueprint.response(201, AuthResponseSchema)
def sign_up(registration: service.Registration) -> service.AuthResult:
    """Create an email account and start a session."""
    return service.sign_up(registration)


@blueprint.post("/auth/login")
@limiter.limit(FAILED_LOGINS_PER_ADDRESS, deduct_when=lambda response: response.status_code == 401)
@blueprint.operation(
    "logIn",
    is_public=True,
    errors={
        401: "invalid_credentials",
        422: "validation_failed",
        429: "login_delayed, rate_limited",
    },
)
@blueprint.arguments(LoginRequestSchema)
@blueprint.response(200, AuthResponseSchema)
def log_in(credentials: dict[str, str]) -> service.AuthResult:
    """Start a session."""
    return service.log_in(credentials["email"], credentials["password"])


@blueprint.post("/auth/logout")
@jwt_required()
@blueprint.operation("logOut")
@blueprint.response(204)
def log_out() -> None:
    """Revoke the token that authenticates this request."""
    sessions.revoke_session(get_current_session().id)


@blueprint.get("/me")
@jwt_required()
@blueprint.operation("getCurrentUser")
@blueprint.response(200, UserSchema)
def get_user() -> User:
    """Get the current user."""
    return get_current_user()


@blueprint.patch("/me")
@jwt_required()
@blueprint.operation("updateCurrentUser", errors={422: "validation_failed"})
@blueprint.arguments(UpdateUserRequestSchema)
@blueprint.response(200, UserSchema)
def update_user(changes: dict[str, Any]) -> User:
    """Update the current user."""
    return service.update_user(get_current_user(), **changes)
