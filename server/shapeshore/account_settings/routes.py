from typing import Any

from flask import current_app
from flask_jwt_extended import jwt_required

from shapeshore.account_settings import service
from shapeshore.account_settings.schemas import (
    AddEmailRequestSchema,
    ChangePasswordRequestSchema,
    ContactSchema,
    DisplayNameRequestSchema,
)
from shapeshore.accounts.authentication import get_current_session, get_current_user
from shapeshore.accounts.models import User
from shapeshore.accounts.schemas import UserSchema
from shapeshore.api.blueprint import Blueprint

blueprint = Blueprint(
    "account_settings", __name__, description="Names, credentials and the operator's address."
)


@blueprint.put("/me/display-name")
@jwt_required()
@blueprint.operation(
    "changeDisplayName",
    errors={403: "email_account_required", 422: "text_rejected, validation_failed"},
)
@blueprint.arguments(DisplayNameRequestSchema)
@blueprint.response(200, UserSchema)
def change_display_name(body: dict[str, str]) -> User:
    """Change an email account's display name."""
    return service.change_display_name(get_current_user(), body["display_name"])


@blueprint.put("/me/password")
@jwt_required()
@blueprint.operation(
    "changePassword",
    errors={
        403: "email_account_required, invalid_credentials",
        422: "validation_failed",
        429: "login_delayed",
    },
)
@blueprint.arguments(ChangePasswordRequestSchema)
@blueprint.response(204)
def change_password(body: dict[str, str]) -> None:
    """Change an email account's password, and end its other sessions."""
    service.change_password(get_current_session(), **body)


@blueprint.put("/me/email")
@jwt_required()
@blueprint.operation(
    "addEmail",
    errors={
        403: "invalid_credentials, underage",
        409: "email_already_set, email_taken",
        422: "validation_failed",
        429: "login_delayed",
    },
)
@blueprint.arguments(AddEmailRequestSchema)
@blueprint.response(200, UserSchema)
def add_email(body: dict[str, Any]) -> User:
    """Replace a class account's picture sign-in with an email and a password."""
    return service.add_email(get_current_session(), **body)


@blueprint.get("/contact")
@blueprint.operation("getContact", is_public=True)
@blueprint.response(200, ContactSchema)
def get_contact() -> dict[str, str]:
    """Get the operator's contact address."""
    return {"email": current_app.config["CONTACT_EMAIL"]}
