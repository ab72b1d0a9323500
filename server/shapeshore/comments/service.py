"""Reading, adding and deleting comments."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from shapeshore.api.pagination import split_page
from shapeshore.comments.models import Comment
from shapeshore.comments.presets import PRESET_BODIES
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.errors import ApiError, MutationIdReusedError, NotFoundError
from shapeshore.notifications.models import NotificationType
from shapeshore.notifications.service import add_notification, publish_notification_change
from shapeshore.realtime.events import EventType, get_design_room, publish_after_commit
from shapeshore.text_filter import check_text_fields
from shapeshore.visibility import policy, teaching
from shapeshore.visibility.lookups import (
    count_visible_comments,
    get_visible_comment,
    get_visible_design,
)
from shapeshore.visibility.viewer import Viewer


@dataclass(frozen=True)
class CommentView:
    id: UUID
    author: policy.Maker
    body: str
    preset_id: str | None
    created_at: datetime
    can_delete: bool
    can_report: bool
    hide_class_id: UUID | None


@dataclass(frozen=True)
class CommentPage:
    comments: list[CommentView]
    next_cursor: str | None
    comment_count: int


def list_comments(
    viewer: Viewer, design_id: UUID, limit: int, cursor: int | None = None
) -> CommentPage:
    design = get_visible_design(viewer, design_id)
    query = (
        select(Comment, teaching.build_hide_class_column(viewer, Comment))
        .where(Comment.design_id == design_id, policy.build_comment_filter(viewer))
        .options(joinedload(Comment.author, innerjoin=True))
        .order_by(Comment.sequence.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(Comment.sequence < cursor)
    rows, next_cursor = split_page(
        db.session.execute(query).all(), limit, lambda row: row.Comment.sequence
    )
    return CommentPage(
        [_present_comment(viewer, design, *row) for row in rows],
        next_cursor,
        count_visible_comments(viewer, design_id),
    )


def add_comment(
    viewer: Viewer, design_id: UUID, comment_id: UUID, body: str = "", preset_id: str | None = None
) -> CommentView:
    """Store a comment once. Repeating the request returns the stored comment."""
    design = get_visible_design(viewer, design_id, for_update=True)
    if preset_id:
        body = PRESET_BODIES[preset_id]
    else:
        _check_free_text(viewer, design, body)

    is_inserted = db.session.scalar(
        insert(Comment)
        .values(
            id=comment_id,
            design_id=design_id,
            author_id=viewer.id,
            class_id=design.class_id,
            body=body,
            preset_id=preset_id,
        )
        .on_conflict_do_nothing()
        .returning(Comment.id)
    )
    comment = get_visible_comment(viewer, comment_id)
    if (comment.design_id, comment.author_id, comment.body) != (design_id, viewer.id, body):
        raise MutationIdReusedError
    if is_inserted:
        add_notification(
            design.owner_id,
            NotificationType.COMMENT,
            design_id=design_id,
            actor_id=viewer.id,
            comment_id=comment_id,
        )
        publish_after_commit(EventType.DESIGN, get_design_room(design_id), design_id)
    view = _present_comment(viewer, design, comment)
    db.session.commit()
    return view


def delete_comment(viewer: Viewer, design_id: UUID, comment_id: UUID) -> None:
    """Delete a comment and its notification. A report keeps its own copy of the text."""
    design = get_visible_design(viewer, design_id, for_update=True)
    comment = get_visible_comment(viewer, comment_id)
    if comment.design_id != design_id:
        raise NotFoundError
    if not _can_delete(viewer, design, comment):
        raise ApiError(
            403, "forbidden", "You can only delete your own comments, or comments on your designs."
        )
    db.session.execute(delete(Comment).filter_by(id=comment_id))
    publish_notification_change(design.owner_id)
    publish_after_commit(EventType.DESIGN, get_design_room(design_id), design_id)
    db.session.commit()


def _check_free_text(viewer: Viewer, design: Design, body: str) -> None:
    if policy.get_comment_mode(viewer, design) is not policy.CommentMode.FREE:
        raise ApiError(403, "preset_required", "Please choose one of the ready-made comments.")
    check_text_fields({"body": body})


def _can_delete(viewer: Viewer, design: Design, comment: Comment) -> bool:
    return viewer.id in {comment.author_id, design.owner_id}


def _present_comment(
    viewer: Viewer, design: Design, comment: Comment, hide_class_id: UUID | None = None
) -> CommentView:
    return CommentView(
        id=comment.id,
        author=policy.present_maker(viewer, comment.author),
        body=comment.body,
        preset_id=comment.preset_id,
        created_at=comment.created_at,
        can_delete=_can_delete(viewer, design, comment),
        can_report=policy.can_report(viewer, comment.author_id),
        hide_class_id=hide_class_id,
    )
