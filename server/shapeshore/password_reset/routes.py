from shapeshore.api.blueprint import Blueprint
from shapeshore.extensions import limiter
from shapeshore.password_reset import service
from shapeshore.password_reset.schemas import PasswordResetRequestSchema, ResetCodeRequestSchema

# High enough for a class of thirty behind one address to ask twice each.
CODE_REQUESTS_PER_ADDRESS = "60 per hour"

blueprint = Blueprint("password_reset", __name__, description="Password reset by emailed code.")


@blueprint.post("/auth/password-reset")
@limiter.limit(CODE_REQUESTS_PER_ADDRESS)
@blueprint.operation(
    "requestResetCode", is_public=True, errors={422: "validation_failed", 429: "rate_limited"}
)
@blueprint.arguments(ResetCodeRequestSchema)
@blueprint.response(204)
def request_reset_code(body: dict[str, str]) -> None:
    """Mail a reset code if the email has an account."""
    service.request_reset_code(body["email"])


@blueprint.post("/auth/password-reset/confirm")
@blueprint.operation(
    "resetPassword", is_public=True, errors={422: "reset_code_invalid, validation_failed"}
)
@blueprint.arguments(PasswordResetRequestSchema)
@blueprint.response(204)
def reset_password(body: dict[str, str]) -> None:
    """Set a new password and revoke every token."""
    service.reset_password(body["email"], body["code"], body["password"])
