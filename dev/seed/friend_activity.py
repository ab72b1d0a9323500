"""Gives one maker friends, a friend request and maze challenges in each status."""

from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from class_history import join_single_transaction
from gallery_activity import Event, apply_events
from gallery_designs import get_maker_email
from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.accounts.system_account import SYSTEM_USER_ID
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.friends.models import Friendship
from shapeshore.friends.service import accept_request, request_by_code
from shapeshore.maze_challenges.service import ChallengeRequest, send_challenge
from shapeshore.maze_runs.replay import build_moves
from shapeshore.maze_runs.service import finish_run
from shapeshore.mazes.layout import Grid, find_shortest_path
from shapeshore.mazes.models import Maze
from shapeshore.visibility.viewer import load_viewer

FRIEND_COUNT = 4


def seed_friends(maker: User) -> None:
    """Seed once, after the gallery's makers and the Featured mazes."""
    maker_id = maker.id
    with join_single_transaction():
        user = db.session.get_one(User, maker_id)
        *friends, requester = (
            db.session.scalars(select(User).filter_by(email=get_maker_email(index))).one()
            for index in range(FRIEND_COUNT + 1)
        )
        if db.session.get(Friendship, tuple(sorted([maker_id, requester.id]))) is None:
            apply_events(plan_events(user, friends, requester))


def plan_events(user: User, friends: list[User], requester: User) -> list[Event]:
    actions_by_hours_ago = [
        *((120, partial(make_friends, friend, user)) for friend in friends),
        (50, partial(send_maze, user, friends[2], "Moon Base Dash", 560)),
        (46, partial(run_maze, friends[2], "Moon Base Dash", 480)),
        (27, partial(send_maze, friends[3], user, "Snail Shell Spiral", 620)),
        (25, partial(run_maze, user, "Snail Shell Spiral", 500)),
        (5, partial(send_maze, user, friends[0], "The Garden Path", 540)),
        (3, partial(request_by_code, requester, user.friend_code)),
        (1, partial(send_maze, friends[1], user, "Storm the Keep", 700)),
    ]
    now = get_current_time()
    return [(now - timedelta(hours=hours), action) for hours, action in actions_by_hours_ago]


def make_friends(requester: User, user: User) -> None:
    request_by_code(requester, user.friend_code)
    accept_request(load_viewer(user), requester.id)


def run_maze(runner: User, title: str, move_ms: int) -> tuple[UUID, UUID]:
    """Finish the Featured maze with `title`, and return the ids of the maze and the run."""
    maze = db.session.scalars(select(Maze).filter_by(owner_id=SYSTEM_USER_ID, title=title)).one()
    path, run_id = find_shortest_path(Grid.from_layout(maze.layout)), uuid4()
    finish_run(runner, maze.id, run_id, build_moves(path, len(path) * move_ms))
    return maze.id, run_id


def send_maze(sender: User, friend: User, title: str, move_ms: int) -> None:
    maze_id, run_id = run_maze(sender, title, move_ms)
    send_challenge(load_viewer(sender), uuid4(), ChallengeRequest(maze_id, friend.id, run_id))
