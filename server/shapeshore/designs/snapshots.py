"""Copies of a design that later edits do not change. Callers hold the owner's row lock."""

from sqlalchemy import delete, update

from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot


def create_snapshot(design: Design) -> DesignSnapshot:
    snapshot = DesignSnapshot(
        design_id=design.id,
        revision=design.revision,
        module=design.module,
        title=design.title,
        scene_file_key=design.scene_file_key,
        thumbnail_key=design.thumbnail_key,
        bounds_mm=design.bounds_mm,
    )
    db.session.add(snapshot)
    db.session.flush()
    return snapshot


def fill_missing_thumbnails(design: Design) -> None:
    """Give the design's thumbnail to snapshots of its revision that preceded the upload."""
    db.session.execute(
        update(DesignSnapshot)
        .filter_by(design_id=design.id, revision=design.revision, thumbnail_key=None)
        .values(thumbnail_key=design.thumbnail_key)
    )


def delete_snapshots(design: Design) -> set[str]:
    """Delete the design's snapshots and return the media keys that they referenced."""
    rows = db.session.execute(
        delete(DesignSnapshot)
        .filter_by(design_id=design.id)
        .returning(DesignSnapshot.scene_file_key, DesignSnapshot.thumbnail_key)
    )
    return {key for row in rows for key in row if key}
