"""Requesting, accepting and ending friendships. Each write holds both users' row locks."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, delete, func, or_, select

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.errors import ApiError, NotFoundError
from shapeshore.friends.filters import build_eligible_filter, list_peer_ids, select_friendships
from shapeshore.friends.models import Friendship, FriendshipStatus
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.notifications.service import add_notification, publish_notification_change
from shapeshore.realtime.events import EventType, get_user_room, publish_after_commit
from shapeshore.visibility.policy import Maker, present_maker
from shapeshore.visibility.viewer import Viewer, load_viewer

MAX_FRIEND_COUNT = 200
REQUEST_COOLDOWN = timedelta(days=7)


@dataclass(frozen=True)
class FriendshipView:
    friend: Maker
    is_accepted: bool


def request_by_code(user: User, friend_code: str) -> FriendshipView:
    """An ineligible user's code takes the same query, and gets the same error, as no one's."""
    if friend_code == user.friend_code:
        message = "That's your own code! Ask your friend for theirs."
        raise ApiError(409, "own_friend_code", message, field_errors={"friendCode": message})
    viewer = load_viewer(user)
    other = db.session.scalar(
        select(User).where(User.friend_code == friend_code, build_eligible_filter(viewer))
    )
    if other is None:
        subject = "anyone in your class" if viewer.is_minor else "a maker"
        message = f"We can't find {subject} with that code. Check it and have another go."
        raise ApiError(404, "friend_code_not_found", message, field_errors={"friendCode": message})
    return _request_friendship(viewer, other)


def request_classmate(viewer: Viewer, user_id: UUID) -> FriendshipView:
    if user_id not in list_peer_ids(viewer):
        raise NotFoundError
    return _request_friendship(viewer, _get_eligible_user(viewer, user_id))


def accept_request(viewer: Viewer, user_id: UUID) -> FriendshipView:
    other = _get_eligible_user(viewer, user_id)
    friendship = _lock_friendship(viewer.id, user_id)
    if friendship and _is_awaiting_answer(friendship, viewer):
        _accept_friendship(viewer, friendship)
    elif friendship is None or friendship.status is not FriendshipStatus.ACCEPTED:
        raise NotFoundError
    db.session.commit()
    return FriendshipView(present_maker(viewer, other), is_accepted=True)


def end_friendship(user_id: UUID, other_id: UUID) -> None:
    """Cancel, decline or remove, whichever applies. The caller commits."""
    friendship = _lock_friendship(user_id, other_id)
    if friendship is None or friendship.status not in {
        FriendshipStatus.PENDING,
        FriendshipStatus.ACCEPTED,
    }:
        return
    if friendship.status is FriendshipStatus.PENDING and friendship.requester_id == user_id:
        friendship.status = FriendshipStatus.CANCELLED
    else:
        friendship.status, friendship.requester_id = FriendshipStatus.DECLINED, other_id
        friendship.changed_at = get_current_time()
    _publish_friendship_change(friendship)


def publish_friends_change(*user_ids: UUID) -> None:
    for user_id in user_ids:
        publish_after_commit(EventType.FRIENDS, get_user_room(user_id))


def _get_eligible_user(viewer: Viewer, user_id: UUID) -> User:
    user = db.session.scalar(select(User).where(User.id == user_id, build_eligible_filter(viewer)))
    if user is None:
        raise NotFoundError
    return user


def _lock_friendship(*user_ids: UUID) -> Friendship | None:
    """Lock the users in id order, because the pair's row may not exist yet."""
    db.session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    return db.session.get(Friendship, tuple(sorted(user_ids)), populate_existing=True)


def _is_awaiting_answer(friendship: Friendship, viewer: Viewer) -> bool:
    return friendship.status is FriendshipStatus.PENDING and friendship.requester_id != viewer.id


def _request_friendship(viewer: Viewer, other: User) -> FriendshipView:
    friendship = _lock_friendship(viewer.id, other.id)
    if friendship is None:
        user_a_id, user_b_id = sorted([viewer.id, other.id])
        friendship = Friendship(user_a_id=user_a_id, user_b_id=user_b_id)
        _open_request(viewer, other, friendship)
    elif _is_awaiting_answer(friendship, viewer):
        _accept_friendship(viewer, friendship)
    elif friendship.status in {FriendshipStatus.CANCELLED, FriendshipStatus.DECLINED}:
        _open_request(viewer, other, friendship)
    db.session.commit()
    is_accepted = friendship.status is FriendshipStatus.ACCEPTED
    return FriendshipView(present_maker(viewer, other), is_accepted)


def _open_request(viewer: Viewer, other: User, friendship: Friendship) -> None:
    """Within the cooldown, refuse a declined request and restore a cancelled one unannounced."""
    now = get_current_time()
    is_repeat = (
        friendship.requester_id == viewer.id and now < friendship.changed_at + REQUEST_COOLDOWN
    )
    if is_repeat and friendship.status is FriendshipStatus.DECLINED:
        message = "You can't ask this maker just now. You can try again in a week."
        raise ApiError(409, "request_too_soon", message)
    _check_friend_limit(viewer)
    friendship.status = FriendshipStatus.PENDING
    if not is_repeat:
        friendship.requester_id, friendship.changed_at = viewer.id, now
        db.session.add(friendship)
        _replace_notification(other.id, NotificationType.FRIEND_REQUEST, viewer.id)
    _publish_friendship_change(friendship)


def _accept_friendship(viewer: Viewer, friendship: Friendship) -> None:
    _check_friend_limit(viewer)
    friendship.status = FriendshipStatus.ACCEPTED
    _replace_notification(friendship.requester_id, NotificationType.FRIEND_ACCEPTED, viewer.id)
    _publish_friendship_change(friendship)


def _check_friend_limit(viewer: Viewer) -> None:
    """Outgoing requests count, so that their acceptance cannot exceed the limit."""
    is_counted = or_(
        Friendship.status == FriendshipStatus.ACCEPTED,
        and_(Friendship.status == FriendshipStatus.PENDING, Friendship.requester_id == viewer.id),
    )
    query = select_friendships(viewer, func.count()).where(is_counted)
    if db.session.scalars(query).one() >= MAX_FRIEND_COUNT:
        message = f"You can have up to {MAX_FRIEND_COUNT} friends. Remove one to make room."
        raise ApiError(409, "friend_limit_reached", message)


def _replace_notification(
    user_id: UUID, notification_type: NotificationType, actor_id: UUID
) -> None:
    """Delete the row of an earlier friendship, which the inbox would list again."""
    db.session.execute(
        delete(Notification).filter_by(user_id=user_id, type=notification_type, actor_id=actor_id)
    )
    add_notification(user_id, notification_type, actor_id=actor_id)


def _publish_friendship_change(friendship: Friendship) -> None:
    for user_id in (friendship.user_a_id, friendship.user_b_id):
        publish_friends_change(user_id)
        publish_notification_change(user_id)
