"""Filing reports. The visibility policy hides a reported item from its reporter."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from shapeshore.classes.events import publish_student_changed
from shapeshore.competitions.lookups import get_visible_entry
from shapeshore.database import db
from shapeshore.errors import ApiError
from shapeshore.mazes.lookups import get_visible_maze
from shapeshore.realtime.events import (
    MODERATORS_ROOM,
    EventType,
    get_user_room,
    publish_after_commit,
)
from shapeshore.reports.models import Report, ReportReason, TargetType
from shapeshore.reports.targets import lock_post_owner
from shapeshore.visibility import policy
from shapeshore.visibility.lookups import get_visible_comment, get_visible_design
from shapeshore.visibility.viewer import Viewer


def create_report(
    viewer: Viewer, target_type: TargetType, target_id: UUID, reason: ReportReason
) -> None:
    """Store a report with the content as it is now. A repeat keeps the first report unchanged."""
    # Without the lock, the owner could delete the snapshot before the report references it.
    lock_post_owner(target_type, target_id)
    # Checked before visibility, because the first report hid the target from `viewer`.
    if not _has_reported(viewer, target_type, target_id):
        report = Report(
            target_type=target_type,
            target_id=target_id,
            reporter_id=viewer.id,
            reason=reason,
            **_read_content(viewer, target_type, target_id),
        )
        if not policy.can_report(viewer, report.author_id):
            raise ApiError(
                409, "own_content", "This one is yours, so you can take it down yourself."
            )
        db.session.add(report)
        # A teacher gets no sign of a report about themselves.
        if report.author_id not in viewer.teacher_ids:
            publish_student_changed(report.reporter_id)
            publish_student_changed(report.author_id)
        publish_after_commit(EventType.MODERATION, MODERATORS_ROOM)
        publish_after_commit(EventType.NOTIFICATION, get_user_room(viewer.id))
    db.session.commit()


def _has_reported(viewer: Viewer, target_type: TargetType, target_id: UUID) -> bool:
    is_reported = exists().where(
        Report.reporter_id == viewer.id,
        Report.target_type == target_type,
        Report.target_id == target_id,
    )
    return db.session.scalars(select(is_reported)).one()


def _read_content(viewer: Viewer, target_type: TargetType, target_id: UUID) -> dict[str, Any]:
    """Return the report's columns that describe the target."""
    if target_type is TargetType.MAZE:
        maze = get_visible_maze(viewer, target_id)
        content = {"title": maze.title, "layout": maze.layout}
        return {
            "author_id": maze.owner_id,
            "class_id": maze.class_id,
            "maze_id": maze.id,
            "maze_content": content,
        }
    if target_type is TargetType.ENTRY:
        entry = get_visible_entry(viewer, target_id)
        return {
            "author_id": entry.user_id,
            "design_id": entry.design_id,
            "snapshot_id": entry.snapshot_id,
        }
    comment = get_visible_comment(viewer, target_id) if target_type is TargetType.COMMENT else None
    design = get_visible_design(viewer, comment.design_id if comment else target_id)
    return {
        "author_id": comment.author_id if comment else design.owner_id,
        "class_id": design.class_id,
        "design_id": design.id,
        "snapshot_id": design.shared_snapshot_id,
        "comment_body": comment.body if comment else None,
    }
