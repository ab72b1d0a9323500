from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_session
from shapeshore.api.blueprint import Blueprint
from shapeshore.api.fields import Text
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.push import service

blueprint = Blueprint("push", __name__, description="The push token of the current session.")


class PushTokenRequestSchema(CamelCaseSchema):
    token = Text(16, 512, required=True, message="Alerts couldn't be set up on this device.")


@blueprint.put("/me/push-token")
@jwt_required()
@blueprint.operation("storePushToken", errors={403: "push_not_allowed", 422: "validation_failed"})
@blueprint.arguments(PushTokenRequestSchema)
@blueprint.response(204)
def store_token(body: dict[str, str]) -> None:
    """Store this device's token until the session ends."""
    service.store_token(get_current_session(), body["token"])


@blueprint.delete("/me/push-token")
@jwt_required()
@blueprint.operation("deletePushToken")
@blueprint.response(204)
def delete_token() -> None:
    """Delete this device's token."""
    service.delete_token(get_current_session())
