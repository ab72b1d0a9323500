import json
from pathlib import Path

import pytest

from shapeshore.scenes.types import InvalidSceneError
from shapeshore.scenes.validation import validate_scene
from tests.scene_support import build_group, build_node, build_shaper_scene

# The app's parser is tested against the same file.
VECTORS = json.loads(Path(__file__).with_name("scene_vectors.json").read_bytes())


def validate_fields(fields):
    return validate_scene(json.dumps({"formatVersion": 1} | fields).encode())


def build_nested_groups(depth):
    return build_group(build_nested_groups(depth - 1)) if depth else build_node()


@pytest.mark.parametrize("name", VECTORS["valid"])
def test_valid_scene_is_accepted(name):
    fields = VECTORS["valid"][name]
    assert validate_fields(fields).module == fields["module"]


@pytest.mark.parametrize("name", VECTORS["invalid"])
def test_invalid_scene_is_refused(name):
    with pytest.raises(InvalidSceneError):
        validate_fields(VECTORS["invalid"][name])


def test_node_count_is_limited_to_500():
    nodes = [build_node() for _ in range(500)]
    assert not validate_scene(build_shaper_scene(*nodes)).is_empty
    with pytest.raises(InvalidSceneError, match="node count"):
        validate_scene(build_shaper_scene(build_group(*nodes)))


def test_group_depth_is_limited_to_10():
    assert not validate_scene(build_shaper_scene(build_nested_groups(10))).is_empty
    with pytest.raises(InvalidSceneError, match="group depth"):
        validate_scene(build_shaper_scene(build_nested_groups(11)))


def test_integer_beyond_the_range_of_a_float_is_refused():
    with pytest.raises(InvalidSceneError, match="sizeMm"):
        validate_scene(build_shaper_scene(build_node(sizeMm=[10**400, 1, 1])))


def test_scene_of_only_holes_is_empty():
    holes = [build_node(isSubtractive=True), build_group(build_node(isSubtractive=True))]
    assert validate_scene(build_shaper_scene(*holes)).is_empty
