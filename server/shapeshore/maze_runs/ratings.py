"""One editable rating per user and maze."""

from uuid import UUID

from shapeshore.database import db
from shapeshore.errors import ApiError
from shapeshore.maze_runs.models import MazeRating
from shapeshore.mazes.lookups import get_visible_maze
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer


def rate_maze(viewer: Viewer, maze_id: UUID, stars: int) -> dict[str, float | None]:
    maze = get_visible_maze(viewer, maze_id, for_update=True)
    if not policy.can_rate(viewer, maze):
        raise ApiError(409, "own_content", "You can't rate your own maze.")
    rating = db.session.get(MazeRating, (maze_id, viewer.id))
    if rating is None:
        rating = MazeRating(maze_id=maze_id, user_id=viewer.id, stars=0)
        db.session.add(rating)
        maze.rating_count += 1
    maze.rating_sum += stars - rating.stars
    rating.stars = stars
    db.session.commit()
    return {
        "my_stars": stars,
        "rating_average": maze.rating_average,
        "rating_count": maze.rating_count,
    }
