"""Dismissing reports and removing content. A decision commits with its audit entry."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.audit.models import AuditAction
from shapeshore.audit.service import record_action
from shapeshore.clock import get_current_time
from shapeshore.comments.models import Comment, CommentStatus
from shapeshore.competitions.lookups import lock_entry
from shapeshore.competitions.models import CompetitionEntry, EntryStatus
from shapeshore.competitions.takedowns import remove_entry
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignStatus
from shapeshore.designs.sharing import lock_design_with_owner, remove_design
from shapeshore.designs.snapshots import delete_unused_snapshots
from shapeshore.errors import NotFoundError
from shapeshore.mazes.lookups import lock_maze_with_owner
from shapeshore.mazes.models import Maze, MazeStatus
from shapeshore.mazes.publishing import remove_maze
from shapeshore.media import storage
from shapeshore.moderation.types import Decision, DecisionAction, DecisionOutcome
from shapeshore.notifications.models import NotificationType
from shapeshore.notifications.service import add_notification, publish_notification_change
from shapeshore.realtime.events import (
    MODERATORS_ROOM,
    EventType,
    get_design_room,
    publish_after_commit,
)
from shapeshore.reports.models import Report, ReportStatus, TargetType
from shapeshore.reports.targets import lock_post_owner

Target = Design | Maze | Comment | CompetitionEntry


def apply_decision(moderator: User, decision: Decision) -> DecisionOutcome:
    lock_post_owner(decision.target_type, decision.target_id)
    target = _lock_target(decision.target_type, decision.target_id)
    reports = _lock_reports(decision.target_type, decision.target_id)
    if target is None and not reports:
        raise NotFoundError
    open_reports = [report for report in reports if report.status is ReportStatus.OPEN]
    reviewed_report = _get_reviewed_report(reports, decision.report_id)

    if decision.report_id and reviewed_report is None:
        is_applied = False
    elif decision.action is DecisionAction.REMOVE:
        is_applied = _remove_target(moderator, target) or bool(open_reports)
    else:
        open_reports = [
            report
            for report in open_reports
            if reviewed_report and _has_same_content(report, reviewed_report)
        ]
        is_applied = bool(open_reports)
    if not is_applied:
        db.session.rollback()
        return DecisionOutcome.ALREADY_DECIDED

    deleted_media_keys = _close_reports(moderator, open_reports, decision.action)
    record_action(moderator, AuditAction(decision.action), decision.target_type, decision.target_id)
    publish_after_commit(EventType.MODERATION, MODERATORS_ROOM)
    db.session.commit()
    storage.delete_files(deleted_media_keys)
    return DecisionOutcome.APPLIED


def _lock_target(target_type: TargetType, target_id: UUID) -> Target | None:
    """Return the target, or None if it is deleted or was never published."""
    if target_type is TargetType.COMMENT:
        return db.session.get(Comment, target_id, with_for_update={"key_share": True})
    if target_type is TargetType.ENTRY:
        return lock_entry(target_id)
    if target_type is TargetType.MAZE:
        maze = lock_maze_with_owner(target_id)
        return maze if maze and maze.status is not MazeStatus.DRAFT else None
    design = lock_design_with_owner(target_id)
    return design if design and design.status is not DesignStatus.DRAFT else None


def _lock_reports(target_type: TargetType, target_id: UUID) -> Sequence[Report]:
    """These row locks serialise decisions on a target that no longer exists."""
    return db.session.scalars(
        select(Report)
        .filter_by(target_type=target_type, target_id=target_id)
        .order_by(Report.sequence)
        .with_for_update(key_share=True)
    ).all()


def _get_reviewed_report(reports: Sequence[Report], report_id: UUID | None) -> Report | None:
    """Return the report `report_id`, or by default the oldest one, provided that it is open."""
    candidates = [report for report in reports if report_id in (None, report.id)]
    if report_id and not candidates:
        raise NotFoundError
    return next((report for report in candidates if report.status is ReportStatus.OPEN), None)


def _has_same_content(report: Report, other: Report) -> bool:
    """Limits a dismissal to the version of the target that the moderator was shown."""
    if report.target_type is TargetType.COMMENT:
        return report.comment_body == other.comment_body
    return report.snapshot_id == other.snapshot_id


def _remove_target(moderator: User, target: Target | None) -> bool:
    """Return whether there was anything left to remove."""
    if isinstance(target, Design) and target.status is not DesignStatus.REMOVED:
        remove_design(target, moderator.id)
        add_notification(target.owner_id, NotificationType.REMOVED, design_id=target.id)
        publish_notification_change(target.owner_id)
        return True
    if isinstance(target, Maze) and target.status is not MazeStatus.REMOVED:
        remove_maze(target, moderator.id)
        add_notification(target.owner_id, NotificationType.REMOVED, maze_id=target.id)
        return True
    if isinstance(target, CompetitionEntry) and target.status is not EntryStatus.REMOVED:
        remove_entry(target, moderator)
        return True
    if isinstance(target, Comment) and target.status is not CommentStatus.REMOVED:
        _remove_comment(moderator, target)
        return True
    return False


def _remove_comment(moderator: User, comment: Comment) -> None:
    comment.status = CommentStatus.REMOVED
    comment.hidden_by_user_id = moderator.id
    design_id = comment.design_id
    add_notification(
        comment.author_id, NotificationType.REMOVED, design_id=design_id, comment_id=comment.id
    )
    publish_after_commit(EventType.DESIGN, get_design_room(design_id), design_id)
    publish_notification_change(db.session.get_one(Design, design_id).owner_id)


def _close_reports(
    moderator: User, reports: Sequence[Report], action: DecisionAction
) -> Sequence[str]:
    """Decide `reports` and release their content. Return the keys of the deleted media rows."""
    snapshot_ids = {report.snapshot_id for report in reports if report.snapshot_id}
    is_removal = action is DecisionAction.REMOVE
    for report in reports:
        report.status = ReportStatus.ACTIONED if is_removal else ReportStatus.DISMISSED
        report.decided_at = get_current_time()
        report.decided_by_user_id = moderator.id
        report.snapshot_id = None
        report.comment_body = None
        report.maze_content = None
    db.session.flush()
    return delete_unused_snapshots(snapshot_ids)
