"""Applies the text filter to the 3D text of a scene that other users will see."""

import json

from shapeshore.media import storage
from shapeshore.media.models import Media
from shapeshore.scenes.shaper import iterate_texts
from shapeshore.scenes.types import Module
from shapeshore.text_filter.service import TextRejectedError, is_text_allowed


def check_scene_text(scene: Media) -> None:
    """Raise a 422 that names the field `sceneText`."""
    if scene.scene_module is not Module.SHAPER:
        return
    texts = list(iterate_texts(json.loads(storage.get_file_path(scene.key).read_bytes())["nodes"]))
    # A word can be spelled one node at a time. Digits are left out of that reading, because the
    # numbers of a ruler or a clock would form a phone number.
    spelled_text = " ".join(text for text in texts if text.isalpha())
    if not all(map(is_text_allowed, [*texts, spelled_text])):
        raise TextRejectedError(["sceneText"])
