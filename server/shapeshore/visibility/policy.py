"""What a viewer may see and do. Every read of another user's content uses this module.

A `build_*_filter` function returns a SQL predicate on one model, so that lists, counts and single
reads share one rule. The other functions decide on rows that have already passed such a filter.
"""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    and_,
    exists,
    literal,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import aliased

from shapeshore.accounts.models import User
from shapeshore.accounts.system_account import SYSTEM_USER_ID
from shapeshore.blocks.models import Block
from shapeshore.classes.models import ClassMember, MemberStatus, SchoolClass
from shapeshore.comments.models import Comment, CommentStatus
from shapeshore.competitions.models import Competition, CompetitionEntry, EntryStatus
from shapeshore.designs.models import Design, DesignSnapshot, DesignStatus, Visibility
from shapeshore.mazes.models import Maze, MazeStatus
from shapeshore.media.models import Media
from shapeshore.privacy.models import AccountDeletion
from shapeshore.reports.models import Report, ReportStatus, TargetType
from shapeshore.suspensions.models import Suspension
from shapeshore.visibility import teaching
from shapeshore.visibility.viewer import Viewer

Predicate = ColumnElement[bool]
PostModel = type[Design] | type[Maze]

# Rendered inline: a prepared statement cannot use a partial index through a bound parameter.
IS_SHARED = Design.status == literal(DesignStatus.SHARED.value, literal_execute=True)
IS_PUBLISHED = Maze.status == literal(MazeStatus.PUBLISHED.value, literal_execute=True)
_PUBLIC = literal(Visibility.PUBLIC.value, literal_execute=True)
IS_PUBLIC = Design.visibility == _PUBLIC
# A design's removal, or its hiding by a teacher, also applies to its competition entries.
IS_ENTRY_DESIGN_AVAILABLE = (
    exists()
    .where(
        Design.id == CompetitionEntry.design_id,
        or_(Design.hidden_by_user_id.is_(None), Design.hidden_by_user_id == Design.owner_id),
    )
    .correlate_except(Design)
)


class CommentMode(StrEnum):
    FREE = "free"
    PRESET = "preset"
    NONE = "none"


@dataclass(frozen=True)
class Maker:
    """A user as one viewer sees them. `id` is null when the viewer may not open the profile."""

    id: UUID | None
    display_name: str
    default_hero_index: int
    level: int | None
    hero: dict[str, Any] | None = None


ANONYMOUS_MAKER = Maker(None, "A maker", 0, None)
ANONYMOUS_YOUNG_MAKER = Maker(None, "A young maker", 0, None)


def build_design_filter(viewer: Viewer, *, is_public_only: bool = False) -> Predicate:
    """Match the designs whose shared snapshot `viewer` may see, or the public ones among them."""
    return and_(IS_SHARED, _build_post_filter(viewer, Design, TargetType.DESIGN, is_public_only))


def build_class_design_filter(viewer: Viewer) -> Predicate:
    """Match the visible designs that are shared with one of the viewer's classes."""
    return and_(build_design_filter(viewer), _build_class_filter(viewer, Design))


def build_maze_filter(viewer: Viewer, *, is_public_only: bool = False) -> Predicate:
    """Match the published mazes that `viewer` may see, or the public ones among them."""
    return and_(IS_PUBLISHED, _build_post_filter(viewer, Maze, TargetType.MAZE, is_public_only))


def build_class_maze_filter(viewer: Viewer) -> Predicate:
    """Match the visible mazes that are published to one of the viewer's classes."""
    return and_(build_maze_filter(viewer), _build_class_filter(viewer, Maze))


def build_entry_filter(viewer: Viewer) -> Predicate:
    """Match the competition entries whose snapshot `viewer` may see."""
    return and_(
        build_entrant_filter(viewer), IS_ENTRY_DESIGN_AVAILABLE, _build_entry_remix_filter(viewer)
    )


def build_entrant_filter(viewer: Viewer) -> Predicate:
    """Match the entries that `viewer` may see, including those whose design is deleted."""
    return and_(
        CompetitionEntry.status == EntryStatus.VISIBLE,
        _build_entry_audience_filter(viewer),
        build_not_blocked_filter(viewer, CompetitionEntry.user_id),
        _build_not_reported_filter(viewer, TargetType.ENTRY, CompetitionEntry.id),
    )


def build_comment_filter(viewer: Viewer) -> Predicate:
    """Match the comments that `viewer` may read, given that the design is visible."""
    conditions = [
        Comment.status == CommentStatus.VISIBLE,
        build_not_blocked_filter(viewer, Comment.author_id),
        _build_not_reported_filter(viewer, TargetType.COMMENT, Comment.id),
    ]
    if not viewer.is_moderator:
        conditions += [_build_comment_audience_filter(viewer), _build_owner_can_read_filter(viewer)]
    if viewer.is_minor:
        conditions.append(
            or_(Comment.preset_id.is_not(None), Comment.author_id.in_(viewer.teacher_ids))
        )
    return and_(*conditions)


def build_media_filter(viewer: Viewer) -> Predicate:
    """Match the viewer's uploads, and the media of the snapshots that the viewer may see."""
    conditions = [
        Media.owner_id == viewer.id,
        exists().where(
            teaching.SNAPSHOT_REFERENCES_MEDIA,
            Design.shared_snapshot_id == DesignSnapshot.id,
            build_design_filter(viewer),
        ),
        exists().where(
            teaching.SNAPSHOT_REFERENCES_MEDIA,
            CompetitionEntry.snapshot_id == DesignSnapshot.id,
            build_entry_filter(viewer),
        ),
    ]
    if viewer.is_moderator:
        conditions.append(
            exists().where(
                teaching.SNAPSHOT_REFERENCES_MEDIA,
                Report.snapshot_id == DesignSnapshot.id,
                Report.status == ReportStatus.OPEN,
            )
        )
    if viewer.is_teacher:
        conditions.append(teaching.build_media_filter(viewer.id))
    return or_(*conditions)


def build_not_blocked_filter(viewer: Viewer, user_id: SQLColumnExpression[Any]) -> Predicate:
    """Match a non-null `user_id` that has no block with `viewer`, in either direction.

    A block hides nothing from a moderator, or between a teacher and their own student.
    An account that is being deleted counts as blocked for every viewer, moderators included.
    A suspended one does too, except for moderators and its own teachers.
    """
    deleted_ids = (
        select(AccountDeletion.user_id).where(AccountDeletion.user_id.is_not(None)).correlate(None)
    )
    conditions = [user_id.not_in(deleted_ids), _build_no_block_filter(viewer, user_id)]
    if not viewer.is_moderator:
        suspended_ids = select(Suspension.user_id).correlate(None)
        if viewer.student_ids:
            suspended_ids = suspended_ids.where(Suspension.user_id.not_in(viewer.student_ids))
        conditions.append(user_id.not_in(suspended_ids))
    return and_(*conditions)


def select_blocked_ids(viewer: Viewer) -> CompoundSelect[tuple[UUID]]:
    """Select the users who have a block with `viewer`, in either direction, with no exemption."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer.id).correlate(None),
        select(Block.blocker_id).where(Block.blocked_id == viewer.id).correlate(None),
    )


def _build_no_block_filter(viewer: Viewer, user_id: SQLColumnExpression[Any]) -> Predicate:
    if viewer.is_moderator:
        return true()
    blocked_ids = select_blocked_ids(viewer)
    if exempt_ids := viewer.teacher_ids | viewer.student_ids:
        return or_(user_id.in_(exempt_ids), user_id.not_in(blocked_ids))
    return user_id.not_in(blocked_ids)


def can_identify_maker(viewer: Viewer, user: User) -> bool:
    """Whether the age rules let `viewer` know who `user` is. Blocks are a separate filter."""
    if viewer.is_moderator or user.id == viewer.id or user.id in viewer.classmate_ids:
        return True
    return not (viewer.is_minor or user.is_minor)


def present_maker(viewer: Viewer, user: User) -> Maker:
    """Return the only form in which a response may describe `user` to `viewer`."""
    is_identified = can_identify_maker(viewer, user)
    if user.id == SYSTEM_USER_ID:
        maker_id = user.id if is_identified else None
        return Maker(maker_id, user.display_name, user.default_hero_index, None)
    if is_identified:
        return present_identified_maker(user)
    return ANONYMOUS_YOUNG_MAKER if user.is_minor else ANONYMOUS_MAKER


def present_identified_maker(user: User) -> Maker:
    """Describe `user` to a viewer who is known to be entitled, such as their own teacher."""
    level = user.level_progress.level
    return Maker(user.id, user.display_name, user.default_hero_index, level, user.hero)


def can_block(viewer: Viewer, user: User) -> bool:
    exempt_ids = {viewer.id, SYSTEM_USER_ID} | viewer.teacher_ids | viewer.student_ids
    return not viewer.is_moderator and user.id not in exempt_ids


def get_comment_mode(viewer: Viewer, design: Design) -> CommentMode:
    if design.status is not DesignStatus.SHARED:
        return CommentMode.NONE
    if viewer.is_minor or (design.owner.is_minor and design.owner_id not in viewer.student_ids):
        return CommentMode.PRESET
    return CommentMode.FREE


def can_report(viewer: Viewer, author_id: UUID) -> bool:
    return author_id != viewer.id


def can_rate(viewer: Viewer, maze: Maze) -> bool:
    return maze.owner_id != viewer.id


def can_enter_competitions(viewer: Viewer) -> bool:
    return not viewer.is_moderator


def can_replace_entry(viewer: Viewer, own_entry: CompetitionEntry) -> bool:
    """A hidden entry is replaceable once the teacher who hid it no longer teaches `viewer`."""
    if own_entry.status is EntryStatus.HIDDEN:
        return own_entry.hidden_by_user_id not in viewer.teacher_ids
    return own_entry.status is EntryStatus.VISIBLE


def can_enter_design(viewer: Viewer, design: Design) -> bool:
    """A remix of a class-only design can be entered only if the entry reaches no other class."""
    return design.remix_class_id is None or (
        viewer.is_minor and viewer.class_ids <= {design.remix_class_id}
    )


def can_feature(post: Design | Maze) -> bool:
    """Featured is all that an under-13 sees of the public gallery, and never an under-13's work."""
    return post.is_public and not post.owner.is_minor


def can_publish_publicly(viewer: Viewer, post: Design | Maze) -> bool:
    return not viewer.is_minor and (isinstance(post, Maze) or post.remix_class_id is None)


def list_publishable_class_ids(viewer: Viewer, post: Design | Maze) -> frozenset[UUID]:
    """Return the viewer's classes; for a remix of a class-only design, that class alone."""
    if isinstance(post, Design) and post.remix_class_id:
        return viewer.class_ids & {post.remix_class_id}
    return viewer.class_ids


def _build_post_filter(
    viewer: Viewer, model: PostModel, target_type: TargetType, is_public_only: bool
) -> Predicate:
    build_audience_filter = _build_public_filter if is_public_only else _build_audience_filter
    return and_(
        build_audience_filter(viewer, model),
        build_not_blocked_filter(viewer, model.owner_id),
        _build_not_reported_filter(viewer, target_type, model.id),
    )


def _build_public_filter(viewer: Viewer, model: PostModel) -> Predicate:
    is_public = model.visibility == _PUBLIC
    return and_(is_public, model.featured_at.is_not(None)) if viewer.is_minor else is_public


def _build_class_filter(viewer: Viewer, model: PostModel) -> Predicate:
    return and_(model.visibility == Visibility.CLASS, model.class_id.in_(viewer.class_ids))


def _build_audience_filter(viewer: Viewer, model: PostModel) -> Predicate:
    if viewer.is_moderator:
        return true()
    conditions = [_build_public_filter(viewer, model), model.owner_id == viewer.id]
    if viewer.class_ids:
        conditions.append(_build_class_filter(viewer, model))
    return or_(*conditions)


def _build_entry_audience_filter(viewer: Viewer) -> Predicate:
    if viewer.is_moderator:
        return true()
    conditions: list[Predicate] = [CompetitionEntry.is_public.is_(True)]
    if viewer.is_minor:
        announced_ids = select(Competition.id).where(Competition.announced_at.is_not(None))
        conditions += [
            CompetitionEntry.placement.is_not(None),
            CompetitionEntry.competition_id.in_(announced_ids.correlate(None)),
        ]
    return or_(CompetitionEntry.user_id.in_(viewer.classmate_ids | {viewer.id}), and_(*conditions))


def _build_entry_remix_filter(viewer: Viewer) -> Predicate:
    """Keep a remix of a class-only design in that class after its entrant has joined another."""
    if viewer.is_moderator:
        return true()
    design = aliased(Design)
    is_from_other_class = exists().where(
        design.id == CompetitionEntry.design_id,
        design.owner_id != viewer.id,
        design.remix_class_id.is_not(None),
        design.remix_class_id.not_in(viewer.class_ids),
    )
    return ~is_from_other_class.correlate_except(design)


def _build_comment_audience_filter(viewer: Viewer) -> Predicate:
    """Keep a comment in its class after the design has moved to another audience."""
    return or_(
        Comment.class_id.is_(None),
        Comment.class_id.in_(viewer.class_ids),
        Comment.author_id == viewer.id,
    )


def _build_owner_can_read_filter(viewer: Viewer) -> Predicate:
    """Exclude a comment that the design's owner cannot read, and so cannot delete.

    That follows from a block between its author and the owner, or from the owner's open report.
    The author still reads a reported comment, so that the report stays confidential.
    """
    design, block, report = aliased(Design), aliased(Block), aliased(Report)
    is_blocked = exists().where(
        design.id == Comment.design_id,
        or_(
            and_(block.blocker_id == design.owner_id, block.blocked_id == Comment.author_id),
            and_(block.blocker_id == Comment.author_id, block.blocked_id == design.owner_id),
        ),
        ~_build_teaches_filter(block.blocker_id, block.blocked_id),
        ~_build_teaches_filter(block.blocked_id, block.blocker_id),
    )
    is_reported = exists().where(
        design.id == Comment.design_id,
        report.reporter_id == design.owner_id,
        report.target_type == TargetType.COMMENT,
        report.target_id == Comment.id,
        report.status == ReportStatus.OPEN,
    )
    return and_(
        ~is_blocked.correlate(Comment),
        or_(Comment.author_id == viewer.id, ~is_reported.correlate(Comment)),
    )


def _build_teaches_filter(
    teacher_id: SQLColumnExpression[UUID], student_id: SQLColumnExpression[UUID]
) -> Predicate:
    school_class, member = aliased(SchoolClass), aliased(ClassMember)
    is_student = exists().where(
        school_class.teacher_id == teacher_id,
        school_class.archived_at.is_(None),
        member.class_id == school_class.id,
        member.user_id == student_id,
        member.status == MemberStatus.ACTIVE,
    )
    return is_student.correlate_except(school_class, member)


def _build_not_reported_filter(
    viewer: Viewer, target_type: TargetType, target_id: SQLColumnExpression[UUID]
) -> Predicate:
    """A reported item stays hidden from its reporter, whatever the decision."""
    return target_id.not_in(
        select(Report.target_id)
        .where(Report.reporter_id == viewer.id, Report.target_type == target_type)
        .correlate(None)
    )
