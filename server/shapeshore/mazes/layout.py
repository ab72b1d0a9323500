"""The maze grid and its solver. The app's solver is tested against the same vectors."""

from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, NamedTuple, Self
from uuid import UUID, uuid5

MIN_SIDE_LENGTH = 5
MAX_SIDE_LENGTH = 25
MAX_COIN_COUNT = 50
OPEN_CELL = "0"
WALL_CELL = "1"
_LAYOUT_NAMESPACE = UUID("6f1d3c52-8a47-4be0-9c35-d20e7a5b41f8")

LayoutJson = dict[str, Any]


class Theme(StrEnum):
    HEDGE = "hedge"
    CASTLE = "castle"
    SPACE = "space"


class Direction(StrEnum):
    UP = "up"
    DOWN = "down"
    LEFT = "left"
    RIGHT = "right"


_OFFSETS = {
    Direction.UP: (0, -1),
    Direction.DOWN: (0, 1),
    Direction.LEFT: (-1, 0),
    Direction.RIGHT: (1, 0),
}


class Cell(NamedTuple):
    x: int
    y: int

    def get_neighbor(self, direction: Direction) -> "Cell":
        offset_x, offset_y = _OFFSETS[direction]
        return Cell(self.x + offset_x, self.y + offset_y)


@dataclass(frozen=True)
class Grid:
    width: int
    height: int
    cells: str
    start: Cell
    exit: Cell
    coins: tuple[Cell, ...]

    @classmethod
    def from_layout(cls, layout: LayoutJson) -> Self:
        return cls(
            layout["width"],
            layout["height"],
            layout["cells"],
            Cell(**layout["start"]),
            Cell(**layout["exit"]),
            tuple(Cell(**coin) for coin in layout["coins"]),
        )

    def contains_cell(self, cell: Cell) -> bool:
        return 0 <= cell.x < self.width and 0 <= cell.y < self.height

    def is_open(self, cell: Cell) -> bool:
        return self.contains_cell(cell) and self.cells[cell.x + self.width * cell.y] == OPEN_CELL

    def compute_key(self) -> UUID:
        """Identify the walls, start and exit. Coins and the theme do not make a layout distinct."""
        numbers = (self.width, *self.start, *self.exit)
        return uuid5(_LAYOUT_NAMESPACE, f"{numbers}{self.cells}")


def find_shortest_paths(grid: Grid) -> dict[Cell, tuple[Direction, ...]]:
    """Search breadth-first from the start. No path continues past the exit, which ends a run."""
    paths: dict[Cell, tuple[Direction, ...]] = {grid.start: ()}
    queue = deque([grid.start])
    while queue:
        cell = queue.popleft()
        if cell == grid.exit:
            continue
        for direction in Direction:
            neighbor = cell.get_neighbor(direction)
            if neighbor not in paths and grid.is_open(neighbor):
                paths[neighbor] = (*paths[cell], direction)
                queue.append(neighbor)
    return paths


def find_shortest_path(grid: Grid) -> tuple[Direction, ...] | None:
    return find_shortest_paths(grid).get(grid.exit)


def parse_rows(rows: Sequence[str], theme: str) -> LayoutJson:
    """Read a drawing in which # is a wall, S the start, E the exit and o a coin."""
    width, symbols = len(rows[0]), "".join(rows)

    def find_cells(symbol: str) -> list[dict[str, int]]:
        indices = [index for index, other in enumerate(symbols) if other == symbol]
        return [{"x": index % width, "y": index // width} for index in indices]

    return {
        "width": width,
        "height": len(rows),
        "cells": "".join(WALL_CELL if symbol == "#" else OPEN_CELL for symbol in symbols),
        "start": find_cells("S")[0],
        "exit": find_cells("E")[0],
        "coins": find_cells("o"),
        "theme": theme,
    }
