"""Writes one user's ZIP archive, a row or a file at a time."""

import json
import os
import re
from collections.abc import Callable, Iterator
from datetime import date
from pathlib import Path
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import RowMapping, func, or_, select

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.media import storage
from shapeshore.media.models import Media, MediaKind
from shapeshore.privacy.export_sections import Query, build_sections

ROWS_PER_FETCH = 100
_README = """\
This is everything that Shapeshore keeps about you.

pictures/   A picture of each design.
scenes/     Each design's 3D model, as the app saves it.
data/       Your account, designs, challenges, XP, mazes, comments and more.
            These are JSON files, which any text editor can open.

The name of a picture or a scene ends with its key, which you can find in
data/designs.json, data/design-versions.json or data/uploads.json.

Your password, and anything private about other people, is left out.
"""


def write_archive(
    path: Path, user: User, requester_id: UUID, report_percent: Callable[[int], None]
) -> None:
    """Create or overwrite `path`. `report_percent` receives each new value below 100."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        with ZipFile(file, "w", ZIP_DEFLATED, strict_timestamps=False) as archive:
            archive.writestr("README.txt", _README)
            for name, query in build_sections(user, requester_id).items():
                _write_section(archive, f"data/{name}.json", query)
            _write_media_files(archive, user.id, report_percent)
        file.flush()
        os.fsync(file.fileno())


def _write_section(archive: ZipFile, entry_name: str, query: Query) -> None:
    with archive.open(entry_name, "w") as entry:
        entry.write(b"[")
        for index, row in enumerate(_stream_rows(query)):
            record = {_convert_to_camel_case(name): value for name, value in row.items()}
            text = json.dumps(record, indent=2, ensure_ascii=False, default=_serialize_value)
            entry.write(f"{',' if index else ''}\n{text}".encode())
        entry.write(b"\n]\n")


def _write_media_files(
    archive: ZipFile, user_id: UUID, report_percent: Callable[[int], None]
) -> None:
    is_owned = Media.owner_id == user_id
    file_count = db.session.scalars(select(func.count()).where(is_owned)).one()
    titles = [
        select(model.title)
        .where(or_(model.scene_file_key == Media.key, model.thumbnail_key == Media.key))
        .limit(1)
        .scalar_subquery()
        for model in (Design, DesignSnapshot)
    ]
    query = select(Media.key, Media.kind, func.coalesce(*titles, "").label("title")).where(is_owned)
    reported_percent = 0
    for index, row in enumerate(_stream_rows(query)):
        _write_media_file(archive, **row)
        percent = min(99, 100 * index // max(file_count, 1))
        if percent > reported_percent:
            report_percent(percent)
            reported_percent = percent


def _write_media_file(archive: ZipFile, key: str, kind: MediaKind, title: str) -> None:
    stem = "-".join([*(re.findall(r"\w+", title) or ["Design"]), key])
    entry_name, compression = (
        (f"scenes/{stem}.json", ZIP_DEFLATED)
        if kind is MediaKind.SCENE
        else (f"pictures/{stem}.png", ZIP_STORED)
    )
    try:
        archive.write(storage.get_file_path(key), entry_name, compression)
    except FileNotFoundError:
        # The user has deleted the design since the query started.
        return


def _stream_rows(query: Query) -> Iterator[RowMapping]:
    with db.session.execute(query, execution_options={"yield_per": ROWS_PER_FETCH}) as result:
        yield from result.mappings()


def _convert_to_camel_case(name: str) -> str:
    return re.sub(r"_(\w)", lambda match: match[1].upper(), name)


def _serialize_value(value: Any) -> str:
    return value.isoformat() if isinstance(value, date) else str(value)
