"""Finding accounts, suspending them and resetting their pictures."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, or_, select
from sqlalchemy.orm import aliased

from shapeshore.accounts.codes import normalize_code
from shapeshore.accounts.models import AccountType, Role, User
from shapeshore.accounts.service import lock_user
from shapeshore.accounts.sessions import revoke_user_sessions
from shapeshore.accounts.system_account import SYSTEM_USER_ID
from shapeshore.admin.types import AccountPage, AccountView
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.class_accounts.login import replace_pictures
from shapeshore.classes.sign_in_management import build_manager_id_column
from shapeshore.database import db
from shapeshore.errors import ApiError, NotFoundError
from shapeshore.privacy.models import AccountDeletion
from shapeshore.realtime.events import (
    EVERYONE_ROOM,
    MODERATORS_ROOM,
    EventType,
    close_room_after_commit,
    get_user_room,
    publish_after_commit,
)
from shapeshore.suspensions.models import Suspension, SuspensionReason
from shapeshore.visibility.policy import present_identified_maker


def count_suspensions() -> int:
    return db.session.scalars(select(func.count()).select_from(Suspension)).one()


def list_accounts(limit: int, search: str = "", cursor: int | None = None) -> AccountPage:
    """List the matches of `search`, or without it the suspended accounts. A cursor is an offset."""
    offset = cursor or 0
    rows = db.session.execute(
        _select_accounts()
        .where(_build_search_filter(search) if search else Suspension.user_id.is_not(None))
        .order_by(func.lower(User.display_name), User.id)
        .offset(offset)
        .limit(limit + 1)
    ).all()
    next_cursor = str(offset + limit) if len(rows) > limit else None
    return AccountPage([_build_view(*row) for row in rows[:limit]], next_cursor)


def get_account(user_id: UUID) -> AccountView:
    row = db.session.execute(_select_accounts().where(User.id == user_id)).one_or_none()
    if row is None:
        raise NotFoundError
    return _build_view(*row)


def suspend_account(moderator: User, user_id: UUID, reason: SuspensionReason) -> AccountView:
    """Suspend an account, or change the reason of its suspension."""
    account = _lock_account(user_id)
    if not account.can_suspend:
        raise ApiError(409, "not_suspendable", "Shapeshore's own accounts can't be suspended.")
    if account.suspension is None or account.suspension.reason is not reason:
        suspension = account.suspension or Suspension(user_id=user_id)
        suspension.reason = reason
        db.session.add(suspension)
        revoke_user_sessions(user_id)
        record_action(moderator, AuditAction.SUSPEND, AuditTargetType.USER, user_id, reason.value)
        # The app answers this event with GET /me, whose 401 carries the reason.
        publish_after_commit(EventType.MEMBERSHIP, get_user_room(user_id))
        close_room_after_commit(get_user_room(user_id))
        _publish_visibility_changed()
    db.session.commit()
    return get_account(user_id)


def lift_suspension(moderator: User, user_id: UUID) -> AccountView:
    if suspension := _lock_account(user_id).suspension:
        db.session.delete(suspension)
        record_action(moderator, AuditAction.LIFT_SUSPENSION, AuditTargetType.USER, user_id)
        _publish_visibility_changed()
    db.session.commit()
    return get_account(user_id)


def reset_pictures(moderator: User, user_id: UUID) -> dict[str, object]:
    account = _lock_account(user_id)
    if account.user.account_type is not AccountType.CLASS:
        raise ApiError(409, "not_class_account", "This account signs in with a password.")
    if not account.can_reset_pictures:
        raise ApiError(409, "has_teacher", "This maker's teacher can give them new pictures.")
    picture_ids = replace_pictures(account.user)
    record_action(moderator, AuditAction.RESET_PICTURES, AuditTargetType.USER, user_id)
    db.session.commit()
    return {"login_code": account.user.login_code, "picture_ids": picture_ids}


def _select_accounts() -> Select[User, Suspension, bool]:
    manager = aliased(User)
    has_teacher = exists().where(
        manager.id == build_manager_id_column(User.id),
        manager.id.not_in(select(Suspension.user_id).correlate(None)),
    )
    return (
        select(User, Suspension, has_teacher.correlate(User))
        .outerjoin_from(User, Suspension)
        .where(~exists().where(AccountDeletion.user_id == User.id))
    )


def _build_search_filter(search: str) -> ColumnElement[bool]:
    code = normalize_code(search)
    return or_(
        User.display_name.icontains(search, autoescape=True),
        User.email.istartswith(search, autoescape=True),
        User.login_code == code,
        User.friend_code == code,
    )


def _build_view(user: User, suspension: Suspension | None, has_teacher: bool) -> AccountView:
    return AccountView(
        user,
        present_identified_maker(user),
        suspension,
        can_suspend=user.role is not Role.MODERATOR and user.id != SYSTEM_USER_ID,
        can_reset_pictures=user.account_type is AccountType.CLASS and not has_teacher,
    )


def _lock_account(user_id: UUID) -> AccountView:
    """Take the lock that a login holds, so that no session starts during a suspension."""
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError
    lock_user(user)
    return get_account(user_id)


def _publish_visibility_changed() -> None:
    publish_after_commit(EventType.GALLERY, EVERYONE_ROOM)
    publish_after_commit(EventType.MODERATION, MODERATORS_ROOM)
