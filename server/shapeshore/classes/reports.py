"""The open reports that concern a class, as its teacher reads them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, case, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from shapeshore.accounts.models import User
from shapeshore.api.pagination import split_page
from shapeshore.classes.events import publish_class_changed
from shapeshore.classes.models import SchoolClass, SeenReport
from shapeshore.classes.types import ClassReport, ClassReportPage
from shapeshore.comments.models import Comment, CommentStatus
from shapeshore.competitions.models import CompetitionEntry, EntryStatus
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot, DesignStatus
from shapeshore.errors import NotFoundError
from shapeshore.mazes.models import Maze, MazeStatus
from shapeshore.moderation.queue import build_reported_design, build_reported_maze
from shapeshore.reports.models import Report, TargetType
from shapeshore.visibility import policy, teaching
from shapeshore.visibility.viewer import Viewer, load_class_viewer


def list_reports(
    school_class: SchoolClass, limit: int, cursor: int | None = None
) -> ClassReportPage:
    """List the reports, newest first."""
    viewer = load_class_viewer(school_class)
    author, reporter = aliased(User, name="author"), aliased(User, name="reporter")
    is_about_design = Report.target_type == TargetType.DESIGN
    is_about_maze = Report.target_type == TargetType.MAZE
    is_about_entry = Report.target_type == TargetType.ENTRY
    query = (
        select(
            Report,
            DesignSnapshot,
            author,
            reporter,
            case((policy.build_design_filter(viewer), Design.id)).label("visible_design_id"),
            case((policy.build_maze_filter(viewer), Maze.id)).label("visible_maze_id"),
            _build_seen_filter(school_class).label("is_seen"),
            case(
                (is_about_design, teaching.build_post_filter(school_class.id)),
                (is_about_maze, teaching.build_maze_filter(school_class.id)),
                (is_about_entry, teaching.build_entry_filter(school_class.id)),
                else_=teaching.build_comment_filter(school_class.id),
            ).label("can_hide"),
            case(
                (is_about_design, Design.status == DesignStatus.HIDDEN),
                (is_about_maze, Maze.status == MazeStatus.HIDDEN),
                (is_about_entry, CompetitionEntry.status == EntryStatus.HIDDEN),
                else_=Comment.status == CommentStatus.HIDDEN,
            ).label("is_hidden"),
        )
        .select_from(Report)
        .outerjoin(DesignSnapshot, DesignSnapshot.id == Report.snapshot_id)
        .outerjoin(Design, Design.id == Report.design_id)
        .outerjoin(Maze, Maze.id == Report.maze_id)
        .outerjoin(CompetitionEntry, and_(is_about_entry, CompetitionEntry.id == Report.target_id))
        .join(author, author.id == Report.author_id)
        .join(reporter, reporter.id == Report.reporter_id)
        .outerjoin(
            Comment, and_(Report.target_type == TargetType.COMMENT, Comment.id == Report.target_id)
        )
        .where(_build_report_filter(school_class))
        .order_by(Report.sequence.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(Report.sequence < cursor)
    rows, next_cursor = split_page(
        db.session.execute(query).all(), limit, lambda row: row.Report.sequence
    )
    reports = [_present_report(viewer, row) for row in rows]
    return ClassReportPage(reports, next_cursor, _count_unseen_reports(school_class))


def mark_report_seen(school_class: SchoolClass, report_id: UUID) -> None:
    if not db.session.scalar(
        select(Report.id).where(Report.id == report_id, _build_report_filter(school_class))
    ):
        raise NotFoundError
    db.session.execute(
        insert(SeenReport)
        .values(class_id=school_class.id, report_id=report_id)
        .on_conflict_do_nothing()
    )
    publish_class_changed(school_class.id)
    db.session.commit()


def _count_unseen_reports(school_class: SchoolClass) -> int:
    return db.session.scalars(
        select(func.count())
        .select_from(Report)
        .where(_build_report_filter(school_class), ~_build_seen_filter(school_class))
    ).one()


def _build_report_filter(school_class: SchoolClass) -> ColumnElement[bool]:
    return teaching.build_report_filter(school_class.id, school_class.teacher_id)


def _build_seen_filter(school_class: SchoolClass) -> ColumnElement[bool]:
    return exists().where(SeenReport.class_id == school_class.id, SeenReport.report_id == Report.id)


def _present_report(viewer: Viewer, row: Row[*tuple[Any, ...]]) -> ClassReport:
    report: Report = row.Report
    is_reporter_in_class = report.reporter_id in viewer.classmate_ids
    return ClassReport(
        id=report.id,
        target_type=report.target_type,
        target_id=report.target_id,
        reason=report.reason,
        created_at=report.created_at,
        author=policy.present_maker(viewer, row.author),
        reporter=policy.present_maker(viewer, row.reporter) if is_reporter_in_class else None,
        design=build_reported_design(row.DesignSnapshot, row.visible_design_id),
        maze=build_reported_maze(report, row.visible_maze_id),
        comment_body=report.comment_body,
        is_seen=row.is_seen,
        can_hide=bool(row.can_hide),
        is_hidden=bool(row.can_hide and row.is_hidden),
    )
