from typing import Any
from uuid import UUID

from flask_jwt_extended import get_jwt_identity, jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.database import db
from shapeshore.extensions import limiter
from shapeshore.friends import lists, service
from shapeshore.friends.schemas import FriendCodeRequestSchema, FriendListsSchema, FriendshipSchema
from shapeshore.visibility.viewer import get_current_viewer

UNKNOWN_CODES_PER_ACCOUNT = "10 per 15 minutes;50 per day"
_REQUEST_CONFLICTS = "request_too_soon, friend_limit_reached"

blueprint = Blueprint("friends", __name__, description="Friend requests and lists.")


@blueprint.get("/friends")
@jwt_required()
@blueprint.operation("listFriends")
@blueprint.response(200, FriendListsSchema)
def list_friends() -> lists.FriendLists:
    """List friends, open requests and the classmates who can be asked, each by name."""
    return lists.list_friends(get_current_viewer())


@blueprint.post("/friend-requests")
@jwt_required()
@limiter.limit(
    UNKNOWN_CODES_PER_ACCOUNT,
    key_func=get_jwt_identity,
    deduct_when=lambda response: response.status_code == 404,
)
@blueprint.operation(
    "requestFriendByCode",
    errors={
        404: "friend_code_not_found",
        409: f"own_friend_code, {_REQUEST_CONFLICTS}",
        422: "validation_failed",
        429: "rate_limited",
    },
)
@blueprint.arguments(FriendCodeRequestSchema)
@blueprint.response(200, FriendshipSchema)
def request_by_code(body: dict[str, Any]) -> service.FriendshipView:
    """Ask a code's owner to be friends, or accept their request. Idempotent."""
    return service.request_by_code(get_current_user(), body["friend_code"])


@blueprint.put("/friend-requests/<uuid:id>")
@jwt_required()
@blueprint.operation("requestClassmate", errors={404: "not_found", 409: _REQUEST_CONFLICTS})
@blueprint.response(200, FriendshipSchema)
def request_classmate(id: UUID) -> service.FriendshipView:
    """Ask a classmate to be friends, or accept their request. Idempotent."""
    return service.request_classmate(get_current_viewer(), id)


@blueprint.put("/friends/<uuid:id>")
@jwt_required()
@blueprint.operation("acceptFriend", errors={404: "not_found", 409: "friend_limit_reached"})
@blueprint.response(200, FriendshipSchema)
def accept_request(id: UUID) -> service.FriendshipView:
    """Accept a user's request. Idempotent."""
    return service.accept_request(get_current_viewer(), id)


@blueprint.delete("/friends/<uuid:id>")
@jwt_required()
@blueprint.operation("removeFriend")
@blueprint.response(204)
def remove_friend(id: UUID) -> None:
    """Remove a friend, decline their request or cancel one's own. Idempotent."""
    service.end_friendship(get_current_user().id, id)
    db.session.commit()
