"""Notifications as their recipient reads them: filtered by the policy, with likes grouped."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, Uuid, and_, case, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.orm import aliased, joinedload

from shapeshore.accounts.models import User
from shapeshore.api.pagination import split_page
from shapeshore.assignments.models import IS_ASSIGNED, Assignment
from shapeshore.challenges.models import Challenge
from shapeshore.classes.memberships import IS_UNARCHIVED
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.clock import get_current_time
from shapeshore.comments.models import Comment
from shapeshore.competitions.models import Competition, CompetitionEntry
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.likes.models import Like
from shapeshore.mazes.models import Maze
from shapeshore.media.paths import build_media_path
from shapeshore.notifications.friend_filter import IS_MAZE_CHALLENGE, build_friend_filter
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.notifications.service import publish_notification_change
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer

MAX_LISTED_ACTORS = 3

_IS_LIKE = Notification.type == NotificationType.LIKE
_IS_TAKEDOWN = Notification.type.in_([NotificationType.REMOVED, NotificationType.HIDDEN])
_GROUP_KEY = case((_IS_LIKE, Notification.design_id), else_=Notification.id)


@dataclass(frozen=True)
class NotificationView:
    id: UUID
    type: NotificationType
    design_id: UUID | None
    design_title: str | None
    thumbnail_path: str | None
    actors: list[policy.Maker]
    actor_count: int
    comment_body: str | None
    class_id: UUID | None
    class_name: str | None
    challenge: Challenge | None
    maze: Maze | None
    competition: Competition | None
    placement: int | None
    is_read: bool
    created_at: datetime


@dataclass(frozen=True)
class NotificationPage:
    notifications: list[NotificationView]
    next_cursor: str | None
    unread_count: int


def list_notifications(viewer: Viewer, limit: int, cursor: int | None = None) -> NotificationPage:
    rows, next_cursor = split_page(
        db.session.execute(_build_page_query(viewer, limit + 1, cursor)).all(),
        limit,
        lambda row: row.Notification.sequence,
    )
    actor_ids = {actor_id for row in rows for actor_id in row.actor_ids if actor_id}
    makers_by_id = {
        user.id: policy.present_maker(viewer, user)
        for user in db.session.scalars(select(User).where(User.id.in_(actor_ids)))
    }
    notifications = [_present_notification(row, makers_by_id) for row in rows]
    return NotificationPage(notifications, next_cursor, count_unread_notifications(viewer))


def count_unread_notifications(viewer: Viewer) -> int:
    """Count the unread items of the list, in which a design's likes are one item."""
    query = _select_visible_rows(viewer, func.count(_GROUP_KEY.distinct()))
    unread_count: int = db.session.scalars(query.where(Notification.read_at.is_(None))).one()
    return unread_count


def mark_notifications_read(viewer: Viewer, notification_ids: Sequence[UUID]) -> int:
    """Return the new unread count. A like's id also covers the earlier likes of its design."""
    named = aliased(Notification)
    earlier_likes = (
        select(Notification.id)
        .join(named, named.design_id == Notification.design_id)
        .where(
            _IS_LIKE,
            Notification.read_at.is_(None),
            Notification.sequence < named.sequence,
            named.id.in_(notification_ids),
            named.type == NotificationType.LIKE,
            named.user_id == viewer.id,
        )
        .correlate(None)
    )
    is_covered = or_(Notification.id.in_(notification_ids), Notification.id.in_(earlier_likes))
    updated_ids = db.session.scalars(
        update(Notification)
        .where(Notification.user_id == viewer.id, Notification.read_at.is_(None), is_covered)
        .values(read_at=get_current_time())
        .returning(Notification.id)
        .execution_options(synchronize_session=False)
    ).all()
    if updated_ids:
        publish_notification_change(viewer.id)
    db.session.commit()
    return count_unread_notifications(viewer)


def _select_visible_rows(viewer: Viewer, *columns: Any) -> Select[*tuple[Any, ...]]:
    """Select from the viewer's notifications whose cause still exists and is visible."""
    like_exists = exists().where(
        Like.design_id == Notification.design_id, Like.user_id == Notification.actor_id
    )
    comment_is_visible = exists().where(
        Comment.id == Notification.comment_id, policy.build_comment_filter(viewer)
    )
    cause_is_visible = and_(
        policy.build_design_filter(viewer),
        or_(
            Notification.actor_id.is_(None),
            policy.build_not_blocked_filter(viewer, Notification.actor_id),
        ),
        case(
            (_IS_LIKE, like_exists),
            (Notification.type == NotificationType.COMMENT, comment_is_visible),
            (Notification.type == NotificationType.FEATURED, Design.featured_at.is_not(None)),
            else_=True,
        ),
    )
    own_maze_is_visible = exists().where(
        Maze.id == Notification.maze_id,
        Maze.owner_id == viewer.id,
        policy.IS_PUBLISHED,
        ~IS_MAZE_CHALLENGE,
        or_(Notification.type != NotificationType.FEATURED, Maze.featured_at.is_not(None)),
    )
    membership_exists = (
        exists()
        .where(
            ClassMember.class_id == Notification.class_id,
            ClassMember.user_id.in_([Notification.user_id, Notification.actor_id]),
            SchoolClass.id == ClassMember.class_id,
            IS_UNARCHIVED,
        )
        .correlate(Notification)
    )
    return (
        select(*columns)
        .select_from(Notification)
        .outerjoin(Design, Design.id == Notification.design_id)
        .outerjoin(Assignment, Assignment.id == Notification.assignment_id)
        .where(
            Notification.user_id == viewer.id,
            or_(Notification.assignment_id.is_(None), IS_ASSIGNED),
            or_(
                _IS_TAKEDOWN,
                Notification.competition_id.is_not(None),
                membership_exists,
                cause_is_visible,
                own_maze_is_visible,
                build_friend_filter(viewer),
            ),
        )
    )


def _build_page_query(viewer: Viewer, limit: int, cursor: int | None) -> Select[*tuple[Any, ...]]:
    """Select the newest row of each group, with the group's totals."""
    last_sequence = func.max(Notification.sequence)
    actor_ids = func.array_agg(
        aggregate_order_by(Notification.actor_id, Notification.sequence.desc()), type_=ARRAY(Uuid)
    )
    group_query = (
        _select_visible_rows(
            viewer,
            last_sequence.label("sequence"),
            actor_ids[1:MAX_LISTED_ACTORS].label("actor_ids"),
            func.count(Notification.actor_id).label("actor_count"),
            func.bool_and(Notification.read_at.is_not(None)).label("is_read"),
        )
        .group_by(_GROUP_KEY)
        .order_by(last_sequence.desc())
        .limit(limit)
    )
    if cursor is not None:
        group_query = group_query.having(last_sequence < cursor)
    groups = group_query.subquery()
    is_maze_shown = or_(Maze.owner_id == viewer.id, IS_MAZE_CHALLENGE)
    return (
        select(
            Notification,
            groups.c.actor_ids,
            groups.c.actor_count,
            groups.c.is_read,
            policy.build_design_filter(viewer).label("is_design_visible"),
            case((Design.owner_id == viewer.id, Design.title)).label("own_title"),
            DesignSnapshot.title.label("shared_title"),
            DesignSnapshot.thumbnail_key,
            Comment.body.label("comment_body"),
            SchoolClass.name.label("class_name"),
            Challenge,
            Competition,
            CompetitionEntry.placement,
            Maze,
        )
        .select_from(Notification)
        .join(groups, groups.c.sequence == Notification.sequence)
        .outerjoin(Design, Design.id == Notification.design_id)
        .outerjoin(DesignSnapshot, DesignSnapshot.id == Design.shared_snapshot_id)
        .outerjoin(Comment, Comment.id == Notification.comment_id)
        .outerjoin(Maze, and_(Maze.id == Notification.maze_id, is_maze_shown))
        .outerjoin(SchoolClass, SchoolClass.id == Notification.class_id)
        .outerjoin(Assignment, Assignment.id == Notification.assignment_id)
        .outerjoin(Challenge, Challenge.id == Assignment.challenge_id)
        .outerjoin(Competition, Competition.id == Notification.competition_id)
        .outerjoin(
            CompetitionEntry,
            and_(
                Notification.type == NotificationType.COMPETITION_RESULT,
                CompetitionEntry.competition_id == Notification.competition_id,
                CompetitionEntry.user_id == viewer.id,
            ),
        )
        # The relationship's default inner join would drop the rows that have no challenge.
        .options(joinedload(Challenge.template, innerjoin=False))
        .where(Notification.user_id == viewer.id)
        .order_by(Notification.sequence.desc())
    )


def _present_notification(
    row: Row[*tuple[Any, ...]], makers_by_id: dict[UUID, policy.Maker]
) -> NotificationView:
    notification, is_visible = row.Notification, row.is_design_visible
    return NotificationView(
        id=notification.id,
        type=notification.type,
        design_id=notification.design_id if is_visible else None,
        design_title=row.shared_title if is_visible else row.own_title,
        thumbnail_path=build_media_path(row.thumbnail_key) if is_visible else None,
        actors=[makers_by_id[actor_id] for actor_id in row.actor_ids if actor_id],
        actor_count=row.actor_count,
        comment_body=row.comment_body,
        class_id=notification.class_id,
        class_name=row.class_name,
        challenge=row.Challenge,
        maze=row.Maze,
        competition=row.Competition,
        placement=row.placement,
        is_read=row.is_read,
        created_at=notification.created_at,
    )
