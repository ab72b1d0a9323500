"""Requests for data exports, and the lifetime of their archives."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.errors import NotFoundError
from shapeshore.jobs import enqueue_after_commit
from shapeshore.privacy.models import DataExport, ExportStatus

EXPORT_TASK_NAME = "privacy.build_exports"
EXPORT_LIFETIME = timedelta(days=2)


def find_export(user: User, requester: User) -> DataExport | None:
    return db.session.scalar(
        select(DataExport)
        .filter_by(user_id=user.id, requester_id=requester.id)
        .where(DataExport.expires_at > get_current_time())
    )


def request_export(user: User, requester: User) -> DataExport:
    """Return the export that is being prepared, or else replace the previous one."""
    lock_user(user)
    export = find_export(user, requester)
    if export is None or export.status is not ExportStatus.PREPARING:
        key = {"user_id": user.id, "requester_id": requester.id}
        db.session.execute(delete(DataExport).filter_by(**key))
        export = DataExport(**key, expires_at=get_current_time() + EXPORT_LIFETIME)
        db.session.add(export)
        if requester.id != user.id:
            record_action(requester, AuditAction.EXPORT_DATA, AuditTargetType.USER, user.id)
        enqueue_after_commit(EXPORT_TASK_NAME)
    db.session.commit()
    return export


def get_ready_archive_path(user: User, requester: User, export_id: UUID) -> Path:
    export = find_export(user, requester)
    if export is None or export.id != export_id or export.status is not ExportStatus.READY:
        raise NotFoundError
    return get_archive_path(export.id)


def get_archive_path(export_id: UUID) -> Path:
    return _get_archive_directory() / f"{export_id}.zip"


def delete_expired_exports() -> None:
    """Delete the expired rows, and then every archive that has no row. Commits."""
    db.session.execute(delete(DataExport).where(DataExport.expires_at <= get_current_time()))
    # Listed before the ids are read: a row is committed before its archive is created.
    paths = set(_get_archive_directory().glob("*.zip"))
    export_ids = db.session.scalars(select(DataExport.id)).all()
    db.session.commit()
    for path in paths - {get_archive_path(export_id) for export_id in export_ids}:
        path.unlink(missing_ok=True)


def _get_archive_directory() -> Path:
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory / "exports"
