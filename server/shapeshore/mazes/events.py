"""The socket events of a change to a maze's status. They are sent after the commit."""

from shapeshore.classes.events import publish_student_changed
from shapeshore.mazes.models import Maze
from shapeshore.notifications.service import publish_notification_change
from shapeshore.realtime.events import EventType, get_user_room, publish_after_commit


def publish_status_events(maze: Maze) -> None:
    publish_after_commit(EventType.OWN_MAZE, get_user_room(maze.owner_id), maze.id)
    publish_notification_change(maze.owner_id)
    publish_student_changed(maze.owner_id)
