"""The part of the policy that gives a teacher access to their students' content.

`class_id` is a value or a column of an enclosing query. Archived classes are included.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, exists, null, or_, select
from sqlalchemy.orm import aliased

from shapeshore.challenges.models import ChallengeSubmission
from shapeshore.classes.memberships import IS_UNARCHIVED
from shapeshore.classes.models import ClassMember, MemberStatus, SchoolClass
from shapeshore.comments.models import Comment, CommentStatus
from shapeshore.competitions.models import CompetitionEntry, EntryStatus
from shapeshore.designs.models import Design, DesignSnapshot, DesignStatus, Visibility
from shapeshore.mazes.models import Maze, MazeStatus
from shapeshore.media.models import Media
from shapeshore.reports.models import Report, ReportStatus, TargetType
from shapeshore.visibility.viewer import Viewer

Predicate = ColumnElement[bool]
IdOperand = UUID | SQLColumnExpression[Any]

SNAPSHOT_REFERENCES_MEDIA = or_(
    DesignSnapshot.scene_file_key == Media.key, DesignSnapshot.thumbnail_key == Media.key
)


def build_since_joining_filter(
    class_id: IdOperand, user_id: IdOperand, time: SQLColumnExpression[datetime | Any]
) -> Predicate:
    """Match if `user_id` is a student of the class and had joined it by `time`."""
    member = aliased(ClassMember)
    return (
        exists()
        .where(
            member.class_id == class_id,
            member.user_id == user_id,
            member.status == MemberStatus.ACTIVE,
            member.joined_at <= time,
        )
        .correlate_except(member)
    )


def _build_remix_filter(class_id: IdOperand, design: type[Design]) -> Predicate:
    """Exclude a remix of another class's post: it contains the work of that class's student."""
    return or_(design.remix_class_id.is_(None), design.remix_class_id == class_id)


def build_work_filter(class_id: IdOperand) -> Predicate:
    """Match the designs, drafts too, that a student has created or edited since joining."""
    return and_(
        Design.status != DesignStatus.REMOVED,
        _build_remix_filter(class_id, Design),
        build_since_joining_filter(class_id, Design.owner_id, Design.saved_at),
    )


def build_submission_filter(class_id: IdOperand) -> Predicate:
    return build_since_joining_filter(
        class_id, ChallengeSubmission.user_id, ChallengeSubmission.submitted_at
    )


def build_submitted_design_filter(class_id: IdOperand) -> Predicate:
    """Match the submissions whose snapshot the teacher may also see."""
    design = aliased(Design)
    is_design_visible = exists().where(
        design.id == ChallengeSubmission.design_id, _build_remix_filter(class_id, design)
    )
    return and_(build_submission_filter(class_id), is_design_visible.correlate_except(design))


def build_post_filter(class_id: IdOperand) -> Predicate:
    """Match the designs that the teacher may hide or restore.

    They are shared with the class, or were made public since joining. A design that its owner hid
    or a moderator removed is excluded, because a teacher reverses only a teacher's action.
    """
    is_hidden_by_teacher = and_(
        Design.status == DesignStatus.HIDDEN, Design.hidden_by_user_id != Design.owner_id
    )
    snapshot, member = aliased(DesignSnapshot), aliased(ClassMember)
    is_student_post = exists().where(
        snapshot.id == Design.shared_snapshot_id,
        member.class_id == class_id,
        member.user_id == Design.owner_id,
        member.status == MemberStatus.ACTIVE,
        or_(
            Design.class_id == class_id,
            and_(Design.visibility == Visibility.PUBLIC, member.joined_at <= snapshot.created_at),
        ),
    )
    return and_(
        or_(Design.status == DesignStatus.SHARED, is_hidden_by_teacher),
        is_student_post.correlate_except(snapshot, member),
    )


def build_maze_filter(class_id: IdOperand) -> Predicate:
    """Match the mazes that the teacher may hide or restore, by the rules of `build_post_filter`."""
    is_hidden_by_teacher = and_(
        Maze.status == MazeStatus.HIDDEN, Maze.hidden_by_user_id != Maze.owner_id
    )
    member = aliased(ClassMember)
    is_student_maze = exists().where(
        member.class_id == class_id,
        member.user_id == Maze.owner_id,
        member.status == MemberStatus.ACTIVE,
        or_(
            Maze.class_id == class_id,
            and_(Maze.visibility == Visibility.PUBLIC, member.joined_at <= Maze.published_at),
        ),
    )
    return and_(
        or_(Maze.status == MazeStatus.PUBLISHED, is_hidden_by_teacher),
        is_student_maze.correlate_except(member),
    )


def build_entry_filter(class_id: IdOperand) -> Predicate:
    """Match the competition entries that the teacher may hide or restore.

    They are a student's class-only entries, and the public ones made since joining.
    """
    design, member = aliased(Design), aliased(ClassMember)
    is_design_visible = exists().where(
        design.id == CompetitionEntry.design_id, _build_remix_filter(class_id, design)
    )
    is_student_entry = exists().where(
        member.class_id == class_id,
        member.user_id == CompetitionEntry.user_id,
        member.status == MemberStatus.ACTIVE,
        or_(~CompetitionEntry.is_public, member.joined_at <= CompetitionEntry.entered_at),
    )
    return and_(
        CompetitionEntry.status != EntryStatus.REMOVED,
        is_design_visible.correlate_except(design),
        is_student_entry.correlate_except(member),
    )


def build_comment_filter(class_id: IdOperand) -> Predicate:
    """Match the comments that the teacher may hide or restore.

    They are on a class-only design of the class, or a student wrote them on a public design since
    joining. The teacher's own are excluded: they delete those.
    """
    design, school_class = aliased(Design), aliased(SchoolClass)
    is_class_comment = exists().where(
        design.id == Comment.design_id,
        school_class.id == class_id,
        school_class.teacher_id != Comment.author_id,
        or_(Comment.class_id.is_(None), Comment.class_id == school_class.id),
        or_(
            design.class_id == class_id,
            and_(
                design.visibility == Visibility.PUBLIC,
                build_since_joining_filter(school_class.id, Comment.author_id, Comment.created_at),
            ),
        ),
    )
    return and_(
        Comment.status != CommentStatus.REMOVED,
        is_class_comment.correlate_except(design, school_class),
    )


def build_report_filter(class_id: IdOperand, teacher_id: UUID) -> Predicate:
    """Match the open reports of class-only content, and of public content by or from a student."""
    involves_student = or_(
        build_since_joining_filter(class_id, Report.author_id, Report.created_at),
        build_since_joining_filter(class_id, Report.reporter_id, Report.created_at),
    )
    concerns_class = [
        exists()
        .where(
            post.id == post_id,
            # A report holds a copy of the content, so it does not follow a post to another class.
            or_(Report.class_id.is_(None), Report.class_id == class_id),
            or_(
                Report.class_id == class_id,
                post.class_id == class_id,
                and_(post.visibility == Visibility.PUBLIC, involves_student),
            ),
        )
        .correlate_except(post)
        for post, post_id in ((aliased(Design), Report.design_id), (aliased(Maze), Report.maze_id))
    ]
    entry = aliased(CompetitionEntry)
    entry_concerns_class = exists().where(
        entry.id == Report.target_id,
        or_(
            build_since_joining_filter(class_id, Report.author_id, Report.created_at),
            and_(entry.is_public, involves_student),
        ),
    )
    return and_(
        Report.status == ReportStatus.OPEN,
        Report.author_id != teacher_id,
        case(
            (Report.target_type == TargetType.ENTRY, entry_concerns_class.correlate_except(entry)),
            else_=or_(*concerns_class),
        ),
    )


def build_media_filter(teacher_id: UUID) -> Predicate:
    """Match the media of the work, submissions, posts and reports of the teacher's classes."""
    class_id = SchoolClass.id

    def build_any_class_filter(condition: Predicate) -> Predicate:
        is_taught = SchoolClass.teacher_id == teacher_id
        return exists().where(is_taught, condition).correlate_except(SchoolClass)

    is_in_work = exists().where(
        or_(Design.scene_file_key == Media.key, Design.thumbnail_key == Media.key),
        build_any_class_filter(build_work_filter(class_id)),
    )
    snapshot_conditions = [
        (ChallengeSubmission.snapshot_id, build_submitted_design_filter(class_id)),
        (Design.shared_snapshot_id, build_post_filter(class_id)),
        (CompetitionEntry.snapshot_id, build_entry_filter(class_id)),
        (Report.snapshot_id, build_report_filter(class_id, teacher_id)),
    ]
    is_in_snapshots = [
        exists().where(
            SNAPSHOT_REFERENCES_MEDIA,
            snapshot_id == DesignSnapshot.id,
            build_any_class_filter(condition),
        )
        for snapshot_id, condition in snapshot_conditions
    ]
    return or_(is_in_work, *is_in_snapshots)


def build_hide_class_column(
    viewer: Viewer, model: type[Design | Maze | Comment | CompetitionEntry]
) -> ColumnElement[Any]:
    """Select the id of a class through which `viewer` may hide the row of `model`, or null."""
    if not viewer.is_teacher:
        return null()
    build_filter = {
        Design: build_post_filter,
        Maze: build_maze_filter,
        Comment: build_comment_filter,
        CompetitionEntry: build_entry_filter,
    }[model]
    return (
        select(SchoolClass.id)
        .where(SchoolClass.teacher_id == viewer.id, IS_UNARCHIVED, build_filter(SchoolClass.id))
        .correlate_except(SchoolClass)
        .limit(1)
        .scalar_subquery()
    )
