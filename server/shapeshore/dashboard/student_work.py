"""The lists on a student's page, newest first. `visibility.teaching` decides what they contain."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, select
from sqlalchemy.orm import QueryableAttribute

from shapeshore.api.pagination import split_page
from shapeshore.challenges.models import Challenge, ChallengeSubmission, ChallengeTemplate
from shapeshore.classes.models import ClassMember
from shapeshore.comments.models import Comment, CommentStatus
from shapeshore.dashboard.types import (
    Page,
    StudentComment,
    StudentDesign,
    StudentMaze,
    StudentPost,
    StudentSubmission,
    ViewableDesign,
)
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot, DesignStatus
from shapeshore.mazes.models import Maze, MazeStatus
from shapeshore.media.paths import build_media_path
from shapeshore.visibility import policy, teaching


def list_designs(member: ClassMember, limit: int, cursor: int | None = None) -> Page[StudentDesign]:
    """List the current version of each design. An empty one has nothing to show."""
    statement = select(Design).where(
        Design.owner_id == member.user_id,
        Design.scene.has(is_scene_empty=False),
        teaching.build_work_filter(member.class_id),
    )
    rows, next_cursor = _fetch_page(statement, Design.change_sequence, limit, cursor)
    designs = [
        StudentDesign(**vars(_present_design(design.id, design)), updated_at=design.updated_at)
        for design, _ in rows
    ]
    return Page(designs, next_cursor)


def list_submissions(
    member: ClassMember, limit: int, cursor: int | None = None
) -> Page[StudentSubmission]:
    statement = (
        select(ChallengeSubmission, ChallengeTemplate.title, DesignSnapshot)
        .join(Challenge, Challenge.id == ChallengeSubmission.challenge_id)
        .join(ChallengeTemplate, ChallengeTemplate.id == Challenge.template_id)
        .outerjoin(
            DesignSnapshot,
            and_(
                DesignSnapshot.id == ChallengeSubmission.snapshot_id,
                teaching.build_submitted_design_filter(member.class_id),
            ),
        )
        .where(
            ChallengeSubmission.user_id == member.user_id,
            teaching.build_submission_filter(member.class_id),
        )
    )
    rows, next_cursor = _fetch_page(statement, ChallengeSubmission.id, limit, cursor)
    submissions = [
        StudentSubmission(
            id=submission.id,
            title=title,
            design=_present_design(submission.design_id, snapshot) if snapshot else None,
            criteria=submission.criteria,
            results=submission.results,
            has_star=submission.has_star,
            reflection=submission.reflection,
            submitted_at=submission.submitted_at,
        )
        for submission, title, snapshot, _ in rows
    ]
    return Page(submissions, next_cursor)


def list_posts(member: ClassMember, limit: int, cursor: int | None = None) -> Page[StudentPost]:
    statement = (
        select(Design, DesignSnapshot)
        .join(DesignSnapshot, DesignSnapshot.id == Design.shared_snapshot_id)
        .where(Design.owner_id == member.user_id, teaching.build_post_filter(member.class_id))
    )
    rows, next_cursor = _fetch_page(statement, Design.share_sequence, limit, cursor)
    posts = [
        StudentPost(
            **vars(_present_design(design.id, snapshot)),
            description=snapshot.description,
            shared_at=design.shared_at,
            is_hidden=design.status is DesignStatus.HIDDEN,
        )
        for design, snapshot, _ in rows
    ]
    return Page(posts, next_cursor)


def list_mazes(member: ClassMember, limit: int, cursor: int | None = None) -> Page[StudentMaze]:
    statement = select(Maze).where(
        Maze.owner_id == member.user_id, teaching.build_maze_filter(member.class_id)
    )
    rows, next_cursor = _fetch_page(statement, Maze.publish_sequence, limit, cursor)
    mazes = [
        StudentMaze(
            id=maze.id,
            title=maze.title,
            layout=maze.layout,
            play_count=maze.play_count,
            published_at=maze.published_at,
            is_hidden=maze.status is MazeStatus.HIDDEN,
        )
        for maze, _ in rows
    ]
    return Page(mazes, next_cursor)


def list_comments(
    member: ClassMember, limit: int, cursor: int | None = None
) -> Page[StudentComment]:
    statement = (
        select(Comment, DesignSnapshot.title)
        .join(Design, Design.id == Comment.design_id)
        .outerjoin(
            DesignSnapshot, and_(DesignSnapshot.id == Design.shared_snapshot_id, policy.IS_SHARED)
        )
        .where(Comment.author_id == member.user_id, teaching.build_comment_filter(member.class_id))
    )
    rows, next_cursor = _fetch_page(statement, Comment.sequence, limit, cursor)
    comments = [
        StudentComment(
            id=comment.id,
            body=comment.body,
            design_title=design_title,
            created_at=comment.created_at,
            is_hidden=comment.status is CommentStatus.HIDDEN,
        )
        for comment, design_title, _ in rows
    ]
    return Page(comments, next_cursor)


def _fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_key: QueryableAttribute[Any],
    limit: int,
    cursor: int | None,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page and the next cursor. Each row gains `sort_key` as its last column."""
    if cursor is not None:
        statement = statement.where(sort_key < cursor)
    rows = db.session.execute(
        statement.add_columns(sort_key).order_by(sort_key.desc()).limit(limit + 1)
    ).all()
    return split_page(rows, limit, lambda row: row[-1])


def _present_design(design_id: UUID | None, version: Design | DesignSnapshot) -> ViewableDesign:
    return ViewableDesign(
        id=design_id,
        title=version.title,
        module=version.module,
        scene_path=build_media_path(version.scene_file_key),
        thumbnail_path=build_media_path(version.thumbnail_key),
    )
