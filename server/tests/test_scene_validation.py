import json

import pytest

from shapeshore.scenes.types import InvalidSceneError, UnsupportedSceneVersionError
from shapeshore.scenes.validation import validate_scene
from tests.support import build_scene


@pytest.mark.parametrize(
    ("voxel_runs", "is_empty"),
    [([], True), ([[0, 262144]], True), ([[0, 262143], [1, 1]], False), ([[16, 262144]], False)],
)
def test_scene_is_empty_without_a_coloured_cell(voxel_runs, is_empty):
    assert validate_scene(build_scene(voxelRuns=voxel_runs)).is_empty is is_empty


def test_optional_fields_are_accepted():
    assert validate_scene(build_scene(exportScale=2.5, extra={"a": [1]})).module == "blocker"


def test_newer_version_is_unsupported_whatever_else_it_contains():
    with pytest.raises(UnsupportedSceneVersionError):
        validate_scene(b'{"formatVersion": 2}')


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("formatVersion", 0, "formatVersion"),
        ("formatVersion", True, "formatVersion"),
        ("formatVersion", "1", "formatVersion"),
        ("module", "painter", "module"),
        ("module", [], "module"),
        ("exportScale", 0.0009, "exportScale"),
        ("exportScale", 10_001, "exportScale"),
        ("exportScale", True, "exportScale"),
        ("exportScale", None, "exportScale"),
        pytest.param("exportScale", 10**400, "exportScale", id="huge-scale"),
        ("exportScale", float("nan"), "finite"),
        ("extra", float("inf"), "finite"),
        ("extra", json.loads("[" * 40 + "]" * 40), "nesting depth"),
        ("palette", ["#FFFFFF"] * 15, "palette"),
        ("palette", ["#FFFFFF\n"] * 16, "palette color"),
        ("palette", [0] * 16, "palette color"),
        ("voxelRuns", None, "voxelRuns"),
        ("voxelRuns", [1, 2], "run must"),
        ("voxelRuns", [[1, 2, 3]], "run must"),
        ("voxelRuns", [[23, 1]], "colorIndex .* got 23"),
        ("voxelRuns", [[-1, 1]], "colorIndex"),
        ("voxelRuns", [[True, 1]], "colorIndex"),
        ("voxelRuns", [[1, 0]], "run length"),
        ("voxelRuns", [[1, 1.5]], "run length"),
        ("voxelRuns", [[1, True]], "run length"),
        ("voxelRuns", [[1, 262144], [0, 1]], "total"),
    ],
)
def test_invalid_field_is_named(field_name, value, expected_message):
    with pytest.raises(InvalidSceneError, match=expected_message):
        validate_scene(build_scene(**{field_name: value}))


MALFORMED_FILES = {
    "empty": b"",
    "truncated": build_scene()[:-5],
    "array": b"[]",
    "utf-16": build_scene().decode().encode("utf-16"),
    "deep-nesting": b"[" * 100_000,
    "huge-integer": b'{"formatVersion": ' + b"9" * 5000 + b"}",
    "overflowing-float": build_scene()[:-1] + b', "extra": 1e999}',
}


@pytest.mark.parametrize("name", MALFORMED_FILES)
def test_malformed_file_is_invalid(name):
    with pytest.raises(InvalidSceneError):
        validate_scene(MALFORMED_FILES[name])


@pytest.mark.parametrize(
    ("voxel_runs", "expected"),
    [
        ([], (0, 0, 0)),
        ([[1, 64]], (64, 1, 1)),
        ([[1, 64], [2, 1], [1, 1]], (66, 2, 2)),
        ([[0, 64 * 5], [1, 1], [0, 4096 + 64 * 3], [1, 1]], (2, 1, 4)),
        ([[0, 4095], [1, 2]], (2, 1, 64)),
        ([[16, 262144]], (262144, 1, 64)),
    ],
)
def test_voxel_count_color_count_and_height_are_measured(voxel_runs, expected):
    summary = validate_scene(build_scene(voxelRuns=voxel_runs))

    assert (summary.voxel_count, summary.color_count, summary.height) == expected
