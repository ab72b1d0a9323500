"""A teacher's actions on one member. Each commits with its audit entry."""

from sqlalchemy import delete, select, update

from shapeshore.accounts import login_delay
from shapeshore.accounts.models import AccountType
from shapeshore.accounts.service import lock_user
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.class_accounts.login import replace_pictures
from shapeshore.classes.events import publish_class_changed, publish_membership_changed
from shapeshore.classes.hidden_posts import release_hidden_posts
from shapeshore.classes.models import ClassMember, MemberStatus
from shapeshore.classes.sign_in_management import find_managing_class
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs import sharing
from shapeshore.designs.models import Design
from shapeshore.errors import ApiError, NotFoundError
from shapeshore.mazes.models import Maze
from shapeshore.mazes.publishing import hide_maze
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.notifications.service import add_notification, publish_notification_change
from shapeshore.push.service import delete_disallowed_tokens


def update_member(
    member: ClassMember, *, label: str | None = None, status: str | None = None
) -> ClassMember:
    _lock_member(member)
    if label is not None and label != member.label:
        member.label = label
        _record_change(member, AuditAction.LABEL)
    if status == MemberStatus.ACTIVE and member.status is MemberStatus.PENDING:
        _approve_member(member)
    db.session.commit()
    return member


def remove_member(member: ClassMember) -> None:
    """Remove a student or decline a request. The account and its designs stay."""
    _lock_member(member)
    _withdraw_class_posts(member)
    _delete_class_notifications(member)
    _record_change(member, AuditAction.REMOVE)
    publish_membership_changed(member.user_id)
    teacher, student = member.school_class.teacher, member.user
    db.session.delete(member)
    db.session.flush()
    release_hidden_posts(teacher, student)
    delete_disallowed_tokens([student])
    db.session.commit()


def reset_pictures(member: ClassMember) -> list[str]:
    _lock_class_account(member)
    picture_ids = replace_pictures(member.user)
    _record_change(member, AuditAction.RESET_PICTURES)
    db.session.commit()
    return picture_ids


def clear_login_delay(member: ClassMember) -> None:
    _lock_class_account(member)
    login_delay.clear_login_delay(member.user)
    _record_change(member, AuditAction.CLEAR_LOGIN_DELAY)
    db.session.commit()


def _lock_member(member: ClassMember) -> None:
    """Take the user's row lock and reload `member`, which may have been removed meanwhile."""
    lock_user(member.user)
    if not db.session.get(ClassMember, (member.class_id, member.user_id), populate_existing=True):
        raise NotFoundError


def _lock_class_account(member: ClassMember) -> None:
    _lock_member(member)
    if member.user.account_type is not AccountType.CLASS:
        raise ApiError(
            409, "not_class_account", "This student signs in with an email and a password."
        )
    managing_class = find_managing_class(member.user_id)
    if managing_class is None or managing_class.teacher_id != member.school_class.teacher_id:
        raise NotFoundError


def _approve_member(member: ClassMember) -> None:
    member.status, member.joined_at = MemberStatus.ACTIVE, get_current_time()
    db.session.execute(
        update(Notification)
        .filter_by(
            class_id=member.class_id, actor_id=member.user_id, type=NotificationType.JOIN_REQUESTED
        )
        .values(type=NotificationType.STUDENT_JOINED)
    )
    publish_notification_change(member.school_class.teacher_id)
    add_notification(
        member.user_id,
        NotificationType.JOIN_APPROVED,
        actor_id=member.school_class.teacher_id,
        class_id=member.class_id,
    )
    _record_change(member, AuditAction.APPROVE)
    publish_membership_changed(member.user_id)


def _withdraw_class_posts(member: ClassMember) -> None:
    """Hide the member's class-only posts in their own name, so they can share them elsewhere."""
    class_filter = {"owner_id": member.user_id, "class_id": member.class_id}
    designs = select(Design).filter_by(**class_filter).with_for_update(key_share=True)
    for design in db.session.scalars(designs).all():
        sharing.hide_design(design, member.user_id)
    mazes = select(Maze).filter_by(**class_filter).with_for_update(key_share=True)
    for maze in db.session.scalars(mazes).all():
        hide_maze(maze, member.user_id)


def _delete_class_notifications(member: ClassMember) -> None:
    """Stop the notifications of this membership from reappearing if the user joins again."""
    db.session.execute(
        delete(Notification).where(
            Notification.class_id == member.class_id,
            (Notification.user_id == member.user_id) | (Notification.actor_id == member.user_id),
        )
    )
    publish_notification_change(member.user_id)
    publish_notification_change(member.school_class.teacher_id)


def _record_change(member: ClassMember, action: AuditAction) -> None:
    record_action(member.school_class.teacher, action, AuditTargetType.USER, member.user_id)
    publish_class_changed(member.class_id)
