"""Open reports, grouped by target. Blocks and the moderator's own reports hide nothing here."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, and_, cast, func, literal, select

from shapeshore.accounts.models import User
from shapeshore.api.pagination import split_page
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.mazes.models import Maze
from shapeshore.media.paths import build_media_path
from shapeshore.moderation.types import (
    QueueItem,
    QueuePage,
    ReasonCount,
    ReportedDesign,
    ReportedMaze,
)
from shapeshore.reports.models import Report, ReportReason, ReportStatus
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer

# Rendered inline, so that a prepared statement can use the partial index of open reports.
IS_OPEN = Report.status == literal(ReportStatus.OPEN.value, literal_execute=True)


def count_waiting_targets() -> int:
    targets = select(Report.target_type, Report.target_id).where(IS_OPEN).distinct().subquery()
    return db.session.scalars(select(func.count()).select_from(targets)).one()


def list_queue(viewer: Viewer, limit: int, cursor: int | None = None) -> QueuePage:
    """List targets by their oldest open report, with that report's content, in one query."""
    first_sequence = func.min(Report.sequence)
    groups = (
        select(
            first_sequence.label("first_sequence"),
            func.array_agg(cast(Report.reason, Text)).label("reasons"),
        )
        .where(IS_OPEN)
        .group_by(Report.target_type, Report.target_id)
        .having(first_sequence > (cursor or 0))
        .order_by(first_sequence)
        .limit(limit + 1)
        .subquery()
    )
    query = (
        select(Report, groups.c.reasons, User, DesignSnapshot, Design.id, Maze.id)
        .join_from(Report, groups, Report.sequence == groups.c.first_sequence)
        .join(User, User.id == Report.author_id)
        .outerjoin(DesignSnapshot, DesignSnapshot.id == Report.snapshot_id)
        .outerjoin(Design, and_(Design.id == Report.design_id, policy.build_design_filter(viewer)))
        .outerjoin(Maze, and_(Maze.id == Report.maze_id, policy.build_maze_filter(viewer)))
        .where(IS_OPEN)
        .order_by(Report.sequence)
    )
    rows, next_cursor = split_page(
        db.session.execute(query).all(), limit, lambda row: row.Report.sequence
    )
    return QueuePage([_build_item(viewer, *row) for row in rows], next_cursor)


def build_reported_design(
    snapshot: DesignSnapshot | None, visible_id: UUID | None
) -> ReportedDesign | None:
    if snapshot is None:
        return None
    return ReportedDesign(
        id=visible_id,
        title=snapshot.title,
        description=snapshot.description,
        tags=snapshot.tags,
        thumbnail_path=build_media_path(snapshot.thumbnail_key),
        scene_path=build_media_path(snapshot.scene_file_key),
    )


def build_reported_maze(report: Report, visible_id: UUID | None) -> ReportedMaze | None:
    return ReportedMaze(visible_id, **report.maze_content) if report.maze_content else None


def _build_item(
    viewer: Viewer,
    report: Report,
    reasons: Sequence[str],
    author: User,
    snapshot: DesignSnapshot | None,
    visible_design_id: UUID | None,
    visible_maze_id: UUID | None,
) -> QueueItem:
    return QueueItem(
        target_type=report.target_type,
        target_id=report.target_id,
        report_id=report.id,
        report_count=len(reasons),
        reasons=[
            ReasonCount(ReportReason(reason), count)
            for reason, count in Counter(sorted(reasons)).most_common()
        ],
        first_reported_at=report.created_at,
        author=policy.present_maker(viewer, author),
        design=build_reported_design(snapshot, visible_design_id),
        maze=build_reported_maze(report, visible_maze_id),
        comment_body=report.comment_body,
    )
