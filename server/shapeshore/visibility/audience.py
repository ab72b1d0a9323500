"""The audience of a design or a maze that its owner publishes."""

from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.designs.models import Design, Visibility
from shapeshore.errors import ApiError, InvalidRequestError
from shapeshore.mazes.models import Maze
from shapeshore.visibility import policy
from shapeshore.visibility import viewer as viewers


def resolve_audience(
    owner: User, post: Design | Maze, visibility: Visibility, class_id: UUID | None
) -> UUID | None:
    """Return the id of the class to publish to, or None for the public."""
    viewer = viewers.load_viewer(owner)
    if visibility is Visibility.PUBLIC:
        if not policy.can_publish_publicly(viewer, post):
            noun = "design" if isinstance(post, Design) else "maze"
            raise ApiError(
                403, "audience_not_allowed", f"This {noun} can only be shared with your class."
            )
        return None

    class_ids = policy.list_publishable_class_ids(viewer, post)
    if class_id:
        class_ids &= {class_id}
    if not class_ids:
        raise _build_outside_class_error()
    if len(class_ids) > 1:
        raise InvalidRequestError({"classId": "Please choose a class."})
    return next(iter(class_ids))


def check_class_membership(owner: User, class_id: UUID | None) -> None:
    """Refuse an owner who has left the class of their post. A public post has no `class_id`."""
    if class_id and class_id not in viewers.load_viewer(owner).class_ids:
        raise _build_outside_class_error()


def _build_outside_class_error() -> ApiError:
    return ApiError(403, "audience_not_allowed", "You need to be in the class to share with it.")
