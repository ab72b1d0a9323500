"""Deletion of media that nothing references."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select, update

from shapeshore.clock import get_current_time
from shapeshore.database import Model, db
from shapeshore.media import storage
from shapeshore.media.models import Media

RETENTION_PERIOD = timedelta(days=7)
PURGE_BATCH_SIZE = 500


def release_media(keys: Collection[str], row_id: UUID) -> None:
    """Restart the retention period of media that the row `row_id` has stopped referencing."""
    if keys:
        db.session.execute(
            update(Media)
            .where(Media.key.in_(keys))
            .values(released_at=get_current_time(), released_by_id=row_id)
        )


def list_released_keys(row_id: UUID) -> Sequence[str]:
    """Return the media that the row `row_id` was the last to release."""
    return db.session.scalars(select(Media.key).filter_by(released_by_id=row_id)).all()


def delete_unreferenced_rows(keys: Collection[str]) -> Sequence[str]:
    """Delete the unreferenced rows among `keys` and return their keys.

    The caller passes the result to `storage.delete_files` after it commits.
    """
    return db.session.scalars(
        delete(Media).where(Media.key.in_(keys), _build_unreferenced_filter()).returning(Media.key)
    ).all()


def delete_expired_media() -> None:
    """Delete media that has been unreferenced for RETENTION_PERIOD."""
    cutoff = get_current_time() - RETENTION_PERIOD
    # SKIP LOCKED passes over media that a concurrent save is about to reference.
    candidates = (
        select(Media.key)
        .where(Media.released_at <= cutoff, _build_unreferenced_filter())
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while candidate_keys := db.session.scalars(candidates).all():
        deleted_keys = delete_unreferenced_rows(candidate_keys)
        db.session.commit()
        storage.delete_files(deleted_keys)


def _build_unreferenced_filter() -> ColumnElement[bool]:
    """Match media that no foreign key points to, in any table of any feature."""
    return and_(
        *(
            ~exists().where(foreign_key.parent == Media.key)
            for table in Model.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is Media.__table__
        )
    )
