"""Copies of a design that later edits do not change. Callers hold the owner's row lock."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update

from shapeshore.challenges.models import ChallengeSubmission
from shapeshore.competitions.models import CompetitionEntry
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.media import retention
from shapeshore.reports.models import Report, ReportStatus

_HAS_OPEN_REPORT = exists().where(
    Report.snapshot_id == DesignSnapshot.id, Report.status == ReportStatus.OPEN
)
_IS_UNUSED = (
    ~_HAS_OPEN_REPORT
    & ~exists().where(Design.shared_snapshot_id == DesignSnapshot.id)
    & ~exists().where(ChallengeSubmission.snapshot_id == DesignSnapshot.id)
    & ~exists().where(CompetitionEntry.snapshot_id == DesignSnapshot.id)
)


def create_snapshot(
    design: Design,
    *,
    title: str | None = None,
    description: str = "",
    tags: Sequence[str] = (),
    thumbnail_key: str | None = None,
) -> DesignSnapshot:
    """Copy the current revision. `title` and `thumbnail_key` default to the design's."""
    snapshot = DesignSnapshot(
        design_id=design.id,
        revision=design.revision,
        module=design.module,
        title=title or design.title,
        description=description,
        tags=list(tags),
        scene_file_key=design.scene_file_key,
        thumbnail_key=thumbnail_key or design.thumbnail_key,
        bounds_mm=design.bounds_mm,
    )
    db.session.add(snapshot)
    db.session.flush()
    return snapshot


def fill_missing_thumbnails(design: Design) -> Sequence[UUID]:
    """Give the design's thumbnail to snapshots that preceded its upload; return their ids.

    An entry with a placement is left as the moderator judged it, because under-13s see winners.
    """
    is_placed = exists().where(
        CompetitionEntry.snapshot_id == DesignSnapshot.id, CompetitionEntry.placement.is_not(None)
    )
    return db.session.scalars(
        update(DesignSnapshot)
        .filter_by(design_id=design.id, revision=design.revision, thumbnail_key=None)
        .where(~is_placed)
        .values(thumbnail_key=design.thumbnail_key)
        .returning(DesignSnapshot.id)
    ).all()


def release_snapshot(snapshot_id: UUID, design: Design) -> None:
    """Delete a replaced snapshot unless it is in use, and start its media's retention period."""
    retention.release_media(_delete_rows(DesignSnapshot.id == snapshot_id, _IS_UNUSED), design.id)


def delete_snapshots(design: Design) -> set[str]:
    """Delete the design's snapshots, except under an open report; return their media keys."""
    return _delete_rows(DesignSnapshot.design_id == design.id, ~_HAS_OPEN_REPORT)


def delete_unused_snapshots(snapshot_ids: Collection[UUID]) -> Sequence[str]:
    """Delete the snapshots that only decided reports reference, with their unshared media rows.

    The caller passes the result to `storage.delete_files` after it commits.
    """
    is_candidate = DesignSnapshot.id.in_(snapshot_ids)
    # Of two decisions on one snapshot, the second waits here and then sees both reports closed.
    db.session.execute(
        select(DesignSnapshot.id)
        .where(is_candidate)
        .order_by(DesignSnapshot.id)
        .with_for_update(key_share=True)
    )
    return retention.delete_unreferenced_rows(_delete_rows(is_candidate, _IS_UNUSED))


def _delete_rows(*conditions: ColumnElement[bool]) -> set[str]:
    rows = db.session.execute(
        delete(DesignSnapshot)
        .where(*conditions)
        .returning(DesignSnapshot.scene_file_key, DesignSnapshot.thumbnail_key)
    )
    return {key for row in rows for key in row if key}
