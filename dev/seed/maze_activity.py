"""Publishes the mazes in mazes.json, then adds runs and ratings with the clock set back."""

import json
from datetime import timedelta
from functools import partial
from itertools import product
from pathlib import Path
from random import Random
from typing import Any
from uuid import UUID, uuid4, uuid5

import time_machine
from class_history import join_single_transaction
from gallery_activity import Event, apply_events
from gallery_designs import CONTENT, get_maker_email
from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.accounts.system_account import SYSTEM_USER_ID
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.maze_runs.ratings import rate_maze
from shapeshore.maze_runs.replay import build_moves
from shapeshore.maze_runs.service import finish_run, start_run
from shapeshore.mazes.layout import Grid, find_shortest_path, parse_rows
from shapeshore.mazes.models import Maze
from shapeshore.mazes.starters import load_starter_mazes, publish_solved_maze
from shapeshore.mazes.types import MazeVersion
from shapeshore.visibility.viewer import load_viewer

ENTRIES = json.loads(Path(__file__).with_name("mazes.json").read_bytes())
ACTIVITY_DAY_COUNT = 6
# Under-13s see only Featured mazes, so the smallest and the largest get enough plays for Hardest.
STARTER_ACTIVITY = {"The Garden Path": (21, 0.9), "The Great Labyrinth": (21, 0.35)}
DEFAULT_ACTIVITY = (3, 0.9)


def seed_mazes(teacher: User) -> None:
    """Seed once, after the gallery's makers and the teacher's class."""
    teacher_id = teacher.id
    if db.session.get(Maze, get_maze_id(teacher_id, ENTRIES[0])):
        return
    with join_single_transaction():
        emails = [get_maker_email(index) for index in range(len(CONTENT["makers"]))]
        makers = [db.session.scalars(select(User).filter_by(email=email)).one() for email in emails]
        members = db.session.scalars(
            select(ClassMember)
            .join(SchoolClass)
            .where(SchoolClass.teacher_id == teacher_id)
            .order_by(ClassMember.joined_at, ClassMember.label)
        ).all()

        with time_machine.travel(get_current_time() - timedelta(days=ACTIVITY_DAY_COUNT + 1)):
            load_starter_mazes()
            mazes = [publish_entry(teacher_id, entry, makers, members) for entry in ENTRIES]
        events: list[Event] = []
        for starter in db.session.scalars(select(Maze).filter_by(owner_id=SYSTEM_USER_ID)).all():
            activity = STARTER_ACTIVITY.get(starter.title, DEFAULT_ACTIVITY)
            events += plan_plays(starter, makers, *activity)
        for maze, entry in zip(mazes, ENTRIES, strict=True):
            if "makerIndex" in entry:
                events += plan_plays(maze, makers, entry["playCount"], entry["completionRate"])
        apply_events(events)


def get_maze_id(teacher_id: UUID, entry: dict[str, Any]) -> UUID:
    return uuid5(teacher_id, entry["title"])


def publish_entry(
    teacher_id: UUID,
    entry: dict[str, Any],
    makers: list[User],
    members: list[ClassMember],
) -> Maze:
    layout = parse_rows(entry["rows"], entry["theme"])
    version = MazeVersion(entry["title"], layout, get_current_time())
    maze_id = get_maze_id(teacher_id, entry)
    if "makerIndex" in entry:
        return publish_solved_maze(makers[entry["makerIndex"]], maze_id, version)
    member = members[entry["studentIndex"]]
    return publish_solved_maze(member.user, maze_id, version, member.class_id)


def plan_plays(
    maze: Maze, makers: list[User], play_count: int, completion_rate: float
) -> list[Event]:
    """Return runs by distinct pairs of a maker and a day, and a rating by each who finished."""
    random, now = Random(maze.title), get_current_time()
    path = find_shortest_path(Grid.from_layout(maze.layout))
    runners = [maker for maker in makers if maker.id != maze.owner_id]
    plays = random.sample(list(product(runners, range(ACTIVITY_DAY_COUNT))), play_count)
    events: list[Event] = []
    rater_ids = set()
    for index, (runner, days_ago) in enumerate(plays):
        play_time = now - timedelta(days=days_ago, minutes=5)
        if index >= play_count * completion_rate:
            events.append((play_time, partial(start_run, runner, maze.id, uuid4())))
            continue
        moves = build_moves(path, round(len(path) * random.uniform(380, 900)))
        events.append((play_time, partial(finish_run, runner, maze.id, uuid4(), moves)))
        if runner.id not in rater_ids:
            rater_ids.add(runner.id)
            stars = random.choice([3, 4, 4, 5, 5, 5])
            events.append((play_time, partial(rate_maze, load_viewer(runner), maze.id, stars)))
    return events
