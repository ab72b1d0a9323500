from datetime import timedelta

import pytest

from shapeshore.mazes.models import Maze
from shapeshore.mazes.types import MazeTab
from tests.class_support import enrol_account
from tests.maze_support import (
    create_published_maze,
    get_maze,
    get_maze_page,
    list_maze_ids,
    send_maze_feature,
    start_run,
)
from tests.social_support import update_row
from tests.support import assert_field_error


def list_all_pages(account, tab):
    maze_ids, cursor = [], ""
    while cursor is not None:
        page = get_maze_page(account, tab, limit=2, cursor=cursor)
        maze_ids += [card["id"] for card in page["mazes"]]
        cursor = page["nextCursor"]
    return maze_ids


def test_new_pages_from_the_latest_publication(account):
    maze_ids = [create_published_maze(account)["id"] for _ in range(3)]

    assert list_all_pages(account, "new") == maze_ids[::-1]


def test_featured_pages_from_the_latest_featuring(account, moderator):
    mazes = [create_published_maze(account) for _ in range(4)]
    for index in (2, 0, 1):
        send_maze_feature(moderator, mazes[index])

    assert list_all_pages(account, "featured") == [mazes[index]["id"] for index in (1, 0, 2)]


def test_popular_counts_the_plays_of_the_last_7_days(account, create_account, clock):
    older, newer, _ = (create_published_maze(account) for _ in range(3))
    runners = [create_account() for _ in range(2)]
    for runner in runners:
        start_run(runner, older)
    clock.shift(timedelta(days=7, seconds=-1))
    start_run(runners[0], newer)
    assert list_maze_ids(account, "popular") == [older["id"], newer["id"]]

    clock.shift(timedelta(seconds=1))

    assert list_maze_ids(account, "popular") == [newer["id"]]
    assert get_maze(account, older).json["playCount"] == 2


def test_expired_play_is_subtracted_once(account, other_account, clock):
    maze = create_published_maze(account)
    start_run(other_account, maze)
    clock.shift(timedelta(days=8))
    start_run(other_account, maze)

    assert [list_maze_ids(account, "popular") for _ in range(2)] == [[maze["id"]]] * 2


def test_hardest_sorts_by_completion_rate_from_20_plays(account):
    maze_ids = []
    for play_count, completion_count in [(20, 10), (19, 0), (100, 20)]:
        maze_ids.append(create_published_maze(account)["id"])
        update_row(
            account, Maze, maze_ids[-1], play_count=play_count, completion_count=completion_count
        )

    cards = get_maze_page(account, "hardest")["mazes"]

    assert [(card["id"], card["completionRate"]) for card in cards] == [
        (maze_ids[2], 0.2),
        (maze_ids[0], 0.5),
    ]


def test_query_count_does_not_depend_on_the_page_size(
    create_account, teacher, school_class, moderator, statements
):
    for _ in range(3):
        owner = enrol_account(teacher, school_class, create_account())
        create_published_maze(owner, visibility="class")
        maze = create_published_maze(owner)
        send_maze_feature(moderator, maze)
        update_row(owner, Maze, maze["id"], play_count=20, recent_play_count=20)

    def count_queries(tab, limit):
        statements.clear()
        assert len(get_maze_page(teacher, tab, limit=limit)["mazes"]) == limit
        return len(statements)

    for tab in MazeTab:
        assert count_queries(tab, 1) == count_queries(tab, 3), tab


@pytest.mark.parametrize("query", [{"tab": "best"}, {"cursor": "x"}, {"limit": 51}])
def test_invalid_parameter_is_422(account, query):
    response = account.send_request("GET", "/mazes", query_string=query)

    assert_field_error(response, next(iter(query)))
