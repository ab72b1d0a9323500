"""Validator for Shaper scenes: a tree of primitives and groups."""

import re
import sys
from collections.abc import Iterator
from typing import Any

from shapeshore.scenes.fields import InvalidFieldError, check_color, require_array, require_object
from shapeshore.scenes.types import Module, SceneSummary

NODE_TYPES = ("cube", "sphere", "cylinder", "cone", "torus", "text", "group")
MAX_NODE_COUNT = 500
MAX_GROUP_DEPTH = 10
MAX_TEXT_LENGTH = 40
# Both apply after multiplying by the scale of every enclosing group.
MIN_SIZE_MM = 0.001
MAX_LENGTH_MM = 100_000
_LINE_BREAK = re.compile("[\n\r\u2028\u2029]")


def validate_shaper_scene(scene: dict[str, Any]) -> SceneSummary:
    nodes = require_array("nodes", scene.get("nodes"))
    _check_nodes(nodes, node_ids=set(), depth=0, scale=1.0)
    return SceneSummary(Module.SHAPER, is_empty=all(map(_is_subtractive, nodes)))


def iterate_texts(nodes: list[dict[str, Any]]) -> Iterator[str]:
    """Yield the text of every text node in a valid tree, holes included."""
    for node in nodes:
        if node["type"] == "group":
            yield from iterate_texts(node["children"])
        elif node["type"] == "text":
            yield node["text"]


def _is_subtractive(node: dict[str, Any]) -> bool:
    if node.get("isSubtractive"):
        return True
    return node["type"] == "group" and all(map(_is_subtractive, node["children"]))


def _check_nodes(nodes: list[Any], node_ids: set[str], depth: int, scale: float) -> None:
    for value in nodes:
        node = require_object("node", value)
        _register_node_id(node.get("id"), node_ids)
        _check_common_fields(node, scale)
        if node["type"] == "group":
            _check_group(node, node_ids, depth, scale)
        else:
            _check_primitive(node, scale)


def _register_node_id(node_id: object, node_ids: set[str]) -> None:
    if not isinstance(node_id, str) or not node_id or node_id in node_ids:
        raise InvalidFieldError("id", "a unique string", node_id)
    node_ids.add(node_id)
    if len(node_ids) > MAX_NODE_COUNT:
        raise InvalidFieldError("node count", f"at most {MAX_NODE_COUNT}", len(node_ids))


def _check_common_fields(node: dict[str, Any], scale: float) -> None:
    if node.get("type") not in NODE_TYPES:
        raise InvalidFieldError("type", f"one of {', '.join(NODE_TYPES)}", node.get("type"))
    _check_lengths(node, "positionMm", scale, -MAX_LENGTH_MM)
    _require_vector(node, "rotationDeg")
    flags = require_array("isMirrored", node.get("isMirrored", [False] * 3))
    if [type(flag) for flag in flags] != [bool] * 3:
        raise InvalidFieldError("isMirrored", "three booleans", flags)
    if not isinstance(node.get("isSubtractive", False), bool):
        raise InvalidFieldError("isSubtractive", "a boolean", node["isSubtractive"])


def _check_group(node: dict[str, Any], node_ids: set[str], depth: int, scale: float) -> None:
    if depth >= MAX_GROUP_DEPTH:
        raise InvalidFieldError("group depth", f"at most {MAX_GROUP_DEPTH}", depth + 1)
    if not _is_number(node.get("scale")) or node["scale"] <= 0:
        raise InvalidFieldError("scale", "a positive number", node.get("scale"))
    children = require_array("children", node.get("children"))
    if not children:
        raise InvalidFieldError("children", "a non-empty array", children)
    _check_nodes(children, node_ids, depth + 1, scale * node["scale"])


def _check_primitive(node: dict[str, Any], scale: float) -> None:
    _check_lengths(node, "sizeMm", scale, MIN_SIZE_MM)
    check_color("color", node.get("color"))
    if node["type"] == "text" and not _is_valid_text(node.get("text")):
        expectation = f"one non-blank line of at most {MAX_TEXT_LENGTH} characters"
        raise InvalidFieldError("text", expectation, node.get("text"))


def _is_valid_text(text: object) -> bool:
    return (
        isinstance(text, str)
        and len(text) <= MAX_TEXT_LENGTH
        and bool(text.strip())
        and not _LINE_BREAK.search(text)
    )


def _check_lengths(node: dict[str, Any], field_name: str, scale: float, minimum: float) -> None:
    lengths = _require_vector(node, field_name)
    if not all(minimum <= length * scale <= MAX_LENGTH_MM for length in lengths):
        expectation = f"in [{minimum}, {MAX_LENGTH_MM}] at scale {scale}"
        raise InvalidFieldError(field_name, expectation, lengths)


def _require_vector(node: dict[str, Any], field_name: str) -> list[float]:
    vector = require_array(field_name, node.get(field_name))
    if len(vector) != 3 or not all(map(_is_number, vector)):
        raise InvalidFieldError(field_name, "three numbers", vector)
    return vector


def _is_number(value: Any) -> bool:
    # type() excludes bool. A JSON integer can exceed the range of a float.
    return type(value) in (int, float) and abs(value) <= sys.float_info.max
