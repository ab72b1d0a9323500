"""Builds requested archives. An interrupted export restarts at the next run."""

from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import select, update

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.privacy.archive import write_archive
from shapeshore.privacy.exports import EXPORT_LIFETIME, delete_expired_exports, get_archive_path
from shapeshore.privacy.job_lock import try_lock_job
from shapeshore.privacy.models import DataExport, ExportStatus

MAX_ATTEMPT_COUNT = 3
_IS_PREPARING = DataExport.status == ExportStatus.PREPARING


class _ExportDeletedError(Exception):
    """The export's row was deleted while its archive was being written."""


def build_pending_exports() -> None:
    pending_ids = select(DataExport.id).where(_IS_PREPARING).order_by(DataExport.expires_at)
    for export_id in db.session.scalars(pending_ids).all():
        with try_lock_job(export_id) as is_locked:
            if is_locked:
                _attempt_export(export_id)
    delete_expired_exports()


def _attempt_export(export_id: UUID) -> None:
    export = db.session.get(DataExport, export_id, populate_existing=True)
    if export is None or export.status is not ExportStatus.PREPARING:
        return
    path = get_archive_path(export_id)
    try:
        if export.attempt_count < MAX_ATTEMPT_COUNT:
            _build_archive(export)
        else:
            path.unlink(missing_ok=True)
            _update_export(export_id, status=ExportStatus.FAILED)
    except _ExportDeletedError:
        path.unlink(missing_ok=True)
    except Exception:
        current_app.logger.exception("Failed to build the export with id %s", export_id)
        path.unlink(missing_ok=True)
    finally:
        db.session.rollback()


def _build_archive(export: DataExport) -> None:
    _update_export(export.id, attempt_count=export.attempt_count + 1, percent=0)
    path = get_archive_path(export.id)
    user = db.session.get_one(User, export.user_id)
    write_archive(
        path, user, export.requester_id, lambda percent: _update_export(export.id, percent=percent)
    )
    _update_export(
        export.id,
        status=ExportStatus.READY,
        percent=100,
        byte_count=path.stat().st_size,
        expires_at=get_current_time() + EXPORT_LIFETIME,
    )


def _update_export(export_id: UUID, **values: Any) -> None:
    """Commit on a separate connection: the session's commit would close its streaming cursor."""
    with db.engine.begin() as connection:
        result = connection.execute(update(DataExport).filter_by(id=export_id).values(**values))
    if result.rowcount == 0:
        raise _ExportDeletedError
