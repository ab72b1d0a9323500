"""Which notifications about friends and their maze challenges are still listed."""

from sqlalchemy import and_, case, exists

from shapeshore.friends.filters import select_friend_ids, select_requester_ids
from shapeshore.mazes.models import Maze
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer

IS_MAZE_CHALLENGE = Notification.type.in_(
    [
        NotificationType.MAZE_CHALLENGE,
        NotificationType.MAZE_CHALLENGE_PLAYED,
        NotificationType.MAZE_CHALLENGE_BEATEN,
    ]
)


def build_friend_filter(viewer: Viewer) -> policy.Predicate:
    """Match no row of any other type."""
    is_from_friend = Notification.actor_id.in_(select_friend_ids(viewer))
    maze_is_visible = exists().where(
        Maze.id == Notification.maze_id, policy.build_maze_filter(viewer)
    )
    return case(
        (
            Notification.type == NotificationType.FRIEND_REQUEST,
            Notification.actor_id.in_(select_requester_ids(viewer)),
        ),
        (Notification.type == NotificationType.FRIEND_ACCEPTED, is_from_friend),
        (IS_MAZE_CHALLENGE, and_(is_from_friend, maze_is_visible)),
        else_=False,
    )
