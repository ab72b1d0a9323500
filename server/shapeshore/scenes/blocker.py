"""Validator for Blocker scenes: a palette and a run-length encoded voxel grid."""

import reprlib
from typing import Any

from shapeshore.scenes.fields import check_color
from shapeshore.scenes.types import InvalidSceneError, Module, SceneSummary

GRID_SIZE = 64
CELL_COUNT = GRID_SIZE**3
PALETTE_SIZE = 16


def validate_blocker_scene(scene: dict[str, Any]) -> SceneSummary:
    _check_palette(scene.get("palette"))
    return _summarize_runs(scene.get("voxelRuns"))


def _check_palette(palette: object) -> None:
    if not isinstance(palette, list) or len(palette) != PALETTE_SIZE:
        raise InvalidSceneError(
            f"palette must be an array of {PALETTE_SIZE} colors, got {reprlib.repr(palette)}"
        )
    for color in palette:
        check_color("palette color", color)


def _summarize_runs(runs: object) -> SceneSummary:
    """Validate `runs` and measure the model in the same pass."""
    if not isinstance(runs, list):
        raise InvalidSceneError(f"voxelRuns must be an array, got {reprlib.repr(runs)}")

    cell_count = voxel_count = 0
    color_indices: set[int] = set()
    # A row is the cells along x at one (y, z); its index is y + GRID_SIZE * z.
    row_spans: set[tuple[int, int]] = set()
    for run in runs:
        if not isinstance(run, list) or len(run) != 2:
            raise InvalidSceneError(f"run must be [colorIndex, length], got {reprlib.repr(run)}")
        color_index, length = run
        # type() rather than isinstance(), because bool is a subclass of int.
        if type(color_index) is not int or not 0 <= color_index <= PALETTE_SIZE:
            raise InvalidSceneError(
                f"colorIndex must be in [0, {PALETTE_SIZE}], got {reprlib.repr(color_index)}"
            )
        if type(length) is not int or not 1 <= length <= CELL_COUNT:
            raise InvalidSceneError(
                f"run length must be in [1, {CELL_COUNT}], got {reprlib.repr(length)}"
            )
        if color_index:
            voxel_count += length
            color_indices.add(color_index)
            row_spans.add((cell_count // GRID_SIZE, (cell_count + length - 1) // GRID_SIZE))
        cell_count += length

    if cell_count > CELL_COUNT:
        raise InvalidSceneError(f"run lengths must total at most {CELL_COUNT}, got {cell_count}")
    y_values = {row % GRID_SIZE for first, last in row_spans for row in range(first, last + 1)}
    return SceneSummary(
        Module.BLOCKER,
        is_empty=voxel_count == 0,
        voxel_count=voxel_count,
        color_count=len(color_indices),
        height=max(y_values) - min(y_values) + 1 if y_values else 0,
    )
