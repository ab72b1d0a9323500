"""Immutable uploaded files: scenes and thumbnails."""
