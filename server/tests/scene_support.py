"""Builders of Shaper scenes."""

import json
from uuid import uuid4


def build_node(**overrides):
    return {
        "id": uuid4().hex,
        "type": "cube",
        "positionMm": [0, 10, 0],
        "rotationDeg": [0, 0, 0],
        "sizeMm": [20, 20, 20],
        "color": "#0277B6",
    } | overrides


def build_group(*children, **overrides):
    return build_node(type="group", scale=1, children=children) | overrides


def build_shaper_scene(*nodes):
    return json.dumps({"formatVersion": 1, "module": "shaper", "nodes": nodes}).encode()


def save_shaper_design(account, *nodes):
    key = account.upload_media("scene", build_shaper_scene(*nodes)).json["key"]
    return account.save_design(module="shaper", sceneFileKey=key)
