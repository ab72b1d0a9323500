"""The size of a Blocker scene, which the app would send with a save."""

from typing import Any

from shapeshore.scenes.blocker import GRID_SIZE


def compute_bounds_mm(scene: dict[str, Any]) -> dict[str, float]:
    """Return the size of the box around the non-empty cells of a valid Blocker `scene`."""
    cell_indices: list[int] = []
    run_start = 0
    for color_index, length in scene["voxelRuns"]:
        if color_index:
            cell_indices.extend(range(run_start, run_start + length))
        run_start += length

    bounds = {}
    for axis, stride in (("x", 1), ("y", GRID_SIZE), ("z", GRID_SIZE**2)):
        coordinates = {index // stride % GRID_SIZE for index in cell_indices}
        cell_count = max(coordinates) - min(coordinates) + 1 if coordinates else 0
        bounds[axis] = float(cell_count * scene.get("exportScale", 1))
    return bounds
