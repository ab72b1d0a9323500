from datetime import timedelta
from uuid import uuid4

import pytest

from shapeshore.maze_runs import leaderboard
from shapeshore.maze_runs.models import MazeRun
from tests.maze_support import (
    TEST_RUN_MS,
    build_solution,
    create_published_maze,
    finish_run,
    get_leaderboard,
    get_maze,
    rate_maze,
    start_run,
)
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently


@pytest.fixture
def maze(other_account):
    return create_published_maze(other_account)


def get_totals(account, maze):
    detail = get_maze(account, maze).json
    return detail["playCount"], detail["completionRate"]


def list_ranks(account, maze):
    entries = get_leaderboard(account, maze).json["entries"]
    return [(entry["rank"], entry["timeMs"]) for entry in entries]


def test_result_comes_from_the_replayed_moves(account, maze):
    assert finish_run(account, maze, 25_000).json == {
        "timeMs": 25_000,
        "coinsCollected": 1,
        "isPersonalBest": True,
        "personalBestMs": 25_000,
        "rank": 1,
        "mazeChallenge": None,
    }
    detail = get_maze(account, maze).json
    assert detail["myBestRun"] == {
        "timeMs": 25_000,
        "moves": [list(move) for move in build_solution(25_000)],
    }
    assert (detail["bestMs"], detail["creatorBestMs"]) == (25_000, TEST_RUN_MS)


def test_leaderboard_keeps_each_users_best(account, maze):
    results = [finish_run(account, maze, time_ms).json for time_ms in (50_000, 30_000, 30_000)]

    assert [(result["isPersonalBest"], result["rank"]) for result in results] == [
        (True, 2),
        (True, 1),
        (False, 1),
    ]
    assert list_ranks(account, maze) == [(1, 30_000), (2, TEST_RUN_MS)]


def test_repeated_run_id_returns_the_first_result(account, maze):
    run_id = uuid4()
    first_result = finish_run(account, maze, 30_000, run_id).json

    assert finish_run(account, maze, 10_000, run_id).json == first_result
    assert get_maze(account, maze).json["myBestMs"] == 30_000


def test_run_id_of_another_user_or_maze_is_404(account, other_account, maze):
    run_id = uuid4()
    finish_run(account, maze, run_id=run_id)

    assert finish_run(other_account, maze, run_id=run_id).status_code == 404
    assert finish_run(account, create_published_maze(account), run_id=run_id).status_code == 404


def test_run_through_a_wall_changes_nothing(app, account, maze):
    moves = [["right", 500], ["down", 1000]]

    assert_error(finish_run(account, maze, moves=moves), 422, "invalid_run")
    assert get_totals(account, maze) == (0, None)
    assert count_rows(app, MazeRun) == 1


def test_malformed_moves_are_422(account, maze):
    cases = [None, "up", [["up"]], [["north", 500]], [["up", 1.5]], [["up", True]], [[[], 500]]]
    for moves in [*cases, [["up", 3_600_001]], [["up", 500]] * 5001]:
        assert_field_error(finish_run(account, maze, moves=moves), "moves")


def test_play_counts_once_per_user_and_local_day(create_account, maze, clock):
    # 23:00 in this zone at the test's start time.
    runner = create_account(timeZone="Pacific/Noumea")
    start_run(runner, maze)
    start_run(runner, maze)
    assert get_totals(runner, maze) == (1, 0)

    finish_run(runner, maze)
    finish_run(runner, maze)
    assert get_totals(runner, maze) == (1, 1)

    clock.shift(timedelta(hours=1))
    start_run(runner, maze)
    assert get_totals(runner, maze) == (2, 0.5)


def test_run_that_crosses_midnight_completes_the_play_of_its_start(account, maze, clock):
    run_id = uuid4()
    clock.shift(timedelta(hours=11, minutes=59))
    start_run(account, maze, run_id)
    clock.shift(timedelta(minutes=2))
    finish_run(account, maze, run_id=run_id)

    assert get_totals(account, maze) == (1, 1)


def test_owners_run_is_ranked_but_is_not_a_play(other_account, maze):
    finish_run(other_account, maze, 20_000)

    assert get_totals(other_account, maze) == (0, None)
    assert get_maze(other_account, maze).json["creatorBestMs"] == 20_000
    assert list_ranks(other_account, maze) == [(1, 20_000)]


def test_concurrent_runs_are_each_counted_once(create_account, account, maze):
    runners = [account, account, create_account(), create_account()]

    responses = run_concurrently(lambda runner: finish_run(runner, maze), runners)

    assert [response.status_code for response in responses] == [200] * 4
    assert get_totals(account, maze) == (3, 1)
    assert list_ranks(account, maze) == [(1, 30_000)] * 3 + [(4, TEST_RUN_MS)]


def test_own_row_is_ranked_below_the_listed_ones(create_account, maze, monkeypatch):
    monkeypatch.setattr(leaderboard, "LEADERBOARD_SIZE", 1)
    # The times lie on both sides of a bucket boundary.
    expected_ranks = {9_999: 1, 10_000: 2, 10_001: 3, 10_249: 4, 10_250: 5}
    runners = {time_ms: create_account() for time_ms in expected_ranks}
    for time_ms, runner in runners.items():
        finish_run(runner, maze, 10_300)
        finish_run(runner, maze, time_ms)

    boards = {time_ms: get_leaderboard(runner, maze).json for time_ms, runner in runners.items()}

    assert {len(board["entries"]) for board in boards.values()} == {1}
    assert {time: board["myEntry"]["rank"] for time, board in boards.items()} == expected_ranks


def test_leaderboard_query_count_does_not_grow(create_account, account, maze, statements):
    def count_queries():
        statements.clear()
        get_leaderboard(account, maze)
        return len(statements)

    initial_count = count_queries()
    for _ in range(3):
        finish_run(create_account(), maze)

    assert count_queries() == initial_count


def test_rating_is_one_per_user_and_editable(create_account, account, maze):
    rate_maze(create_account(), maze, 5)
    rate_maze(account, maze, 1)

    expected = {"myStars": 4, "ratingAverage": 4.5, "ratingCount": 2}
    assert rate_maze(account, maze, 4).json == expected
    assert get_maze(account, maze).json.items() >= expected.items()


def test_invalid_rating_changes_nothing(account, other_account, maze):
    assert_error(rate_maze(other_account, maze, 5), 409, "own_content")
    for stars in (0, 6, 2.5, "3", True, None):
        assert_field_error(rate_maze(account, maze, stars), "stars")

    assert get_maze(account, maze).json["ratingCount"] == 0
