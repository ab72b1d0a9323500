"""Tells whether a remix differs from its original."""

import hashlib
import json

from shapeshore.designs.models import Design
from shapeshore.media import storage
from shapeshore.media.models import Media


def compute_model_hash(scene: Media) -> str:
    """Hash a scene without its formatting and export scale, which change when nothing is built."""
    model = json.loads(storage.get_file_path(scene.key).read_bytes())
    model.pop("exportScale", None)
    return hashlib.sha256(json.dumps(model, sort_keys=True).encode()).hexdigest()


def is_unchanged_remix(design: Design) -> bool:
    original_hash = design.remix_scene_hash
    return original_hash is not None and compute_model_hash(design.scene) == original_hash
