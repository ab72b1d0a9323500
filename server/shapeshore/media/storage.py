"""Media files on disk, under MEDIA_DIRECTORY."""

import os
from collections.abc import Iterable
from pathlib import Path

from flask import current_app


def get_file_path(key: str) -> Path:
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory / key[:2] / key


def write_file(key: str, content: bytes) -> None:
    """Write and flush a new file. No reader knows `key` until its row is committed."""
    path = get_file_path(key)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def delete_files(keys: Iterable[str]) -> None:
    """Delete files whose rows are already gone. A failure is logged: the commit stands."""
    for key in keys:
        try:
            get_file_path(key).unlink(missing_ok=True)
        except OSError:
            current_app.logger.exception("Failed to delete the media file with key %s", key)
