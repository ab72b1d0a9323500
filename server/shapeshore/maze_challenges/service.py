"""Sending challenges, and settling them with the recipient's runs."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.errors import ApiError, MutationIdReusedError, NotFoundError
from shapeshore.friends.filters import select_friend_ids
from shapeshore.friends.service import publish_friends_change
from shapeshore.maze_challenges.models import MazeChallenge, MazeChallengeStatus
from shapeshore.maze_challenges.views import (
    MazeChallengeDetail,
    build_incoming_filter,
    get_challenge,
)
from shapeshore.maze_runs.leaderboard import find_best_run
from shapeshore.maze_runs.models import MazeRun
from shapeshore.maze_runs.replay import MIN_MOVE_MS
from shapeshore.mazes.layout import Grid, find_shortest_path
from shapeshore.mazes.lookups import can_user_see_maze, get_visible_maze
from shapeshore.mazes.models import Maze
from shapeshore.notifications.models import NotificationType
from shapeshore.notifications.service import add_notification
from shapeshore.sync.items import insert_item
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer, load_viewer

MAX_WAITING_COUNT_PER_FRIEND = 5
_NOTIFICATION_TYPES = {
    MazeChallengeStatus.PLAYED: NotificationType.MAZE_CHALLENGE_PLAYED,
    MazeChallengeStatus.BEATEN: NotificationType.MAZE_CHALLENGE_BEATEN,
}


@dataclass(frozen=True)
class ChallengeRequest:
    maze_id: UUID
    to_user_id: UUID
    run_id: UUID | None = None
    target_ms: int | None = None


def send_challenge(
    viewer: Viewer, challenge_id: UUID, request: ChallengeRequest
) -> MazeChallengeDetail:
    maze = get_visible_maze(viewer, request.maze_id, for_update=True)
    stored = db.session.get(MazeChallenge, challenge_id)
    if stored is None:
        _insert_challenge(viewer, challenge_id, maze, request)
    elif stored.from_user_id != viewer.id:
        raise NotFoundError
    elif not _matches_request(stored, request):
        raise MutationIdReusedError
    db.session.commit()
    return get_challenge(viewer, challenge_id)


def record_result(
    user: User, maze: Maze, run: MazeRun, maze_challenge_id: UUID | None = None
) -> MazeChallengeDetail | None:
    """Apply a finished run to each of the user's unbeaten challenges on `maze`.

    Return the challenge with `maze_challenge_id`, or else the newest one that was unbeaten. An
    unknown id is ignored, so that the run still counts. The caller holds the maze's row lock.
    """
    viewer = load_viewer(user)
    challenges = db.session.scalars(
        select(MazeChallenge)
        .where(MazeChallenge.maze_id == maze.id, build_incoming_filter(viewer))
        .order_by(MazeChallenge.sequence.desc())
    ).all()
    unbeaten = [row for row in challenges if row.status is not MazeChallengeStatus.BEATEN]
    for challenge in unbeaten:
        _settle_challenge(challenge, _get_time_ms(run))
    candidates = [row for row in challenges if row.id == maze_challenge_id] or unbeaten
    return get_challenge(viewer, candidates[0].id) if candidates else None


def _matches_request(challenge: MazeChallenge, request: ChallengeRequest) -> bool:
    return (
        (challenge.maze_id, challenge.to_user_id) == (request.maze_id, request.to_user_id)
        and request.run_id in {None, challenge.run_id}
        and request.target_ms in {None, challenge.target_ms}
    )


def _insert_challenge(
    viewer: Viewer, challenge_id: UUID, maze: Maze, request: ChallengeRequest
) -> None:
    friend = _get_recipient(viewer, maze, request.to_user_id)
    run = _get_sender_run(viewer, maze, request.run_id)
    target_ms = request.target_ms or _get_time_ms(run)
    _check_target(maze, target_ms)
    _check_waiting_challenges(viewer, maze, friend)
    insert_item(
        MazeChallenge(
            id=challenge_id,
            maze_id=maze.id,
            from_user_id=viewer.id,
            to_user_id=friend.id,
            run_id=run.id,
            target_ms=target_ms,
        )
    )
    add_notification(
        friend.id, NotificationType.MAZE_CHALLENGE, actor_id=viewer.id, maze_id=maze.id
    )
    publish_friends_change(viewer.id, friend.id)


def _get_recipient(viewer: Viewer, maze: Maze, user_id: UUID) -> User:
    if db.session.scalar(select_friend_ids(viewer).where(User.id == user_id)) is None:
        raise ApiError(403, "not_friends", "You can only send a maze to a friend.")
    friend = db.session.get_one(User, user_id)
    if not can_user_see_maze(friend, maze.id):
        message = f"{friend.display_name} can't see this maze. Try a Featured one instead."
        raise ApiError(409, "maze_not_visible", message)
    return friend


def _get_sender_run(viewer: Viewer, maze: Maze, run_id: UUID | None) -> MazeRun:
    run = db.session.get(MazeRun, run_id) if run_id else find_best_run(viewer.id, maze.id)
    if run is None or (run.user_id, run.maze_id) != (viewer.id, maze.id) or run.time_ms is None:
        raise ApiError(409, "run_required", "Finish this maze first, then send it to a friend.")
    return run


def _get_time_ms(run: MazeRun) -> int:
    if run.time_ms is None:
        raise ValueError(f"Run {run.id} has no time_ms.")
    return run.time_ms


def _check_target(maze: Maze, target_ms: int) -> None:
    path = find_shortest_path(Grid.from_layout(maze.layout))
    if path and target_ms < len(path) * MIN_MOVE_MS:
        message = "Nobody can run it that fast! Choose a slower time."
        raise ApiError(422, "target_too_fast", message, field_errors={"targetMs": message})


def _check_waiting_challenges(viewer: Viewer, maze: Maze, friend: User) -> None:
    """Count only mazes that the friend still sees, since they cannot play the others."""
    maze_ids = db.session.scalars(
        select(MazeChallenge.maze_id)
        .filter_by(from_user_id=viewer.id, to_user_id=friend.id, status=MazeChallengeStatus.SENT)
        .join(Maze)
        .where(policy.build_maze_filter(load_viewer(friend)))
    ).all()
    if maze.id in maze_ids:
        message = f"{friend.display_name} already has this maze waiting."
        raise ApiError(409, "challenge_waiting", message)
    if len(maze_ids) >= MAX_WAITING_COUNT_PER_FRIEND:
        message = f"{friend.display_name} already has {len(maze_ids)} of your mazes to play."
        raise ApiError(409, "challenge_limit_reached", message)


def _settle_challenge(challenge: MazeChallenge, time_ms: int) -> None:
    is_beaten = time_ms < challenge.target_ms
    status = MazeChallengeStatus.BEATEN if is_beaten else MazeChallengeStatus.PLAYED
    if status is not challenge.status:
        add_notification(
            challenge.from_user_id,
            _NOTIFICATION_TYPES[status],
            actor_id=challenge.to_user_id,
            maze_id=challenge.maze_id,
        )
    challenge.status = status
    challenge.result_ms = min(time_ms, challenge.result_ms or time_ms)
    publish_friends_change(challenge.from_user_id, challenge.to_user_id)
