"""The solver, against the vectors that the app's solver also passes, and the replay of moves."""

import json
from pathlib import Path

import pytest

from shapeshore.errors import ApiError
from shapeshore.maze_runs.replay import build_moves, replay_run
from shapeshore.mazes.layout import (
    Direction,
    Grid,
    find_shortest_path,
    find_shortest_paths,
    parse_rows,
)

VECTORS = json.loads(Path(__file__).with_name("maze_vectors.json").read_bytes())["solver"]
GRID = Grid.from_layout(parse_rows(["SoE.o", ".#...", ".....", ".....", "....."], "hedge"))
UP, DOWN, LEFT, RIGHT = Direction


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_solver_matches_vector(vector):
    grid = Grid.from_layout(vector["layout"])
    path, paths = find_shortest_path(grid), find_shortest_paths(grid)

    assert (path and len(path)) == vector["pathLength"]
    assert [coin in paths for coin in grid.coins] == vector["areCoinsReachable"]


def test_replay_counts_a_revisited_coin_once():
    finish = replay_run(GRID, build_moves([RIGHT, LEFT, RIGHT, RIGHT], 2000))

    assert (finish.time_ms, finish.coins_collected) == (2000, 1)


def test_replay_accepts_exactly_120_ms_per_move():
    assert replay_run(GRID, [(RIGHT, 120), (RIGHT, 240)]).time_ms == 240


@pytest.mark.parametrize(
    ("moves", "code", "message_part"),
    [
        ([], "invalid_run", "doesn't reach the exit"),
        ([(RIGHT, 500)], "invalid_run", "doesn't reach the exit"),
        (build_moves([RIGHT, DOWN, RIGHT, UP], 2000), "invalid_run", "through a wall"),
        (build_moves([UP, RIGHT, RIGHT, DOWN], 2000), "invalid_run", "through a wall"),
        (build_moves([RIGHT, RIGHT, RIGHT, LEFT], 2000), "invalid_run", "past the exit"),
        ([(RIGHT, 50), (RIGHT, 119)], "run_too_fast", "faster than"),
        ([(RIGHT, 119), (RIGHT, 5000)], "run_too_fast", "faster than"),
        ([(RIGHT, 5000), (RIGHT, 5119)], "run_too_fast", "faster than"),
        ([(RIGHT, 5000), (RIGHT, 4000)], "run_too_fast", "faster than"),
        ([(RIGHT, -500), (RIGHT, 4000)], "run_too_fast", "faster than"),
    ],
)
def test_replay_refuses_an_impossible_run(moves, code, message_part):
    with pytest.raises(ApiError, match=code) as error:
        replay_run(GRID, moves)

    assert message_part in error.value.message
