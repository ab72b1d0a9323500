"""Checks a run by replaying its moves on the grid."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from shapeshore.errors import ApiError
from shapeshore.mazes.layout import Direction, Grid, find_shortest_path

MIN_MOVE_MS = 120
MAX_MOVE_COUNT = 5000
MAX_RUN_MS = 60 * 60 * 1000

# A direction, and the time since the start at which the move completes.
Move = tuple[Direction, int]


@dataclass(frozen=True)
class Finish:
    time_ms: int
    coins_collected: int
    moves: Sequence[Move]


def compute_minimum_time_ms(path_length: int) -> float:
    return 0.5 * path_length * MIN_MOVE_MS


def build_moves(path: Sequence[Direction], time_ms: int) -> list[Move]:
    """Follow `path` at an even pace that ends at `time_ms`."""
    return [(direction, time_ms * count // len(path)) for count, direction in enumerate(path, 1)]


def replay_run(grid: Grid, moves: Sequence[Move]) -> Finish:
    """Raise a 422 unless `moves` lead from the start to the exit, at a possible speed."""
    cell, visited_cells = grid.start, set()
    for direction, _ in moves:
        if cell == grid.exit:
            raise _build_invalid_run_error("That run carries on past the exit")
        cell = cell.get_neighbor(direction)
        if not grid.is_open(cell):
            raise _build_invalid_run_error("That run goes through a wall")
        visited_cells.add(cell)
    if cell != grid.exit:
        raise _build_invalid_run_error("That run doesn't reach the exit")

    times_ms = [0, *(elapsed_ms for _, elapsed_ms in moves)]
    is_below_minimum = times_ms[-1] < compute_minimum_time_ms(len(find_shortest_path(grid) or ()))
    if is_below_minimum or any(end - start < MIN_MOVE_MS for start, end in pairwise(times_ms)):
        raise ApiError(422, "run_too_fast", "That run is faster than anyone can go. Try again!")
    return Finish(times_ms[-1], len(visited_cells.intersection(grid.coins)), moves)


def _build_invalid_run_error(reason: str) -> ApiError:
    return ApiError(422, "invalid_run", f"{reason}, so it can't count. Try again!")
