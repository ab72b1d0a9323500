"""Who may be friends. Every read applies these rules, so leaving a class takes effect at once."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, case, or_, select

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.friends.models import Friendship, FriendshipStatus
from shapeshore.suspensions.models import Suspension
from shapeshore.visibility.policy import Predicate, select_blocked_ids
from shapeshore.visibility.viewer import Viewer

# The time zone in which a date starts last.
_LATEST_UTC_OFFSET = timedelta(hours=-12)


def list_peer_ids(viewer: Viewer) -> frozenset[UUID]:
    """Return the viewer's classmates, without their own teachers and students."""
    return viewer.classmate_ids - viewer.teacher_ids - viewer.student_ids - {viewer.id}


def build_eligible_filter(viewer: Viewer) -> Predicate:
    """Match the users with whom `viewer` may be friends. No role is exempt from a block."""
    conditions: list[Predicate] = [User.id.in_(list_peer_ids(viewer))]
    if not viewer.is_minor:
        earliest_date = (get_current_time() + _LATEST_UTC_OFFSET).date()
        conditions.append(and_(User.login_code.is_(None), User.minor_until <= earliest_date))
    return and_(
        or_(*conditions),
        User.id.not_in(select_blocked_ids(viewer)),
        User.id.not_in(select(Suspension.user_id).correlate(None)),
    )


def select_friendships(viewer: Viewer, *columns: Any) -> Select[*tuple[Any, ...]]:
    """Select from the viewer's rows in any status, each joined to its other, eligible User."""
    is_first = Friendship.user_a_id == viewer.id
    other_id = case((is_first, Friendship.user_b_id), else_=Friendship.user_a_id)
    return (
        select(*columns)
        .select_from(Friendship)
        .join(User, User.id == other_id)
        .where(or_(is_first, Friendship.user_b_id == viewer.id), build_eligible_filter(viewer))
        .correlate(None)
    )


def select_friend_ids(viewer: Viewer) -> Select[*tuple[Any, ...]]:
    return select_friendships(viewer, User.id).where(Friendship.status == FriendshipStatus.ACCEPTED)


def select_requester_ids(viewer: Viewer) -> Select[*tuple[Any, ...]]:
    """Select the users whose request awaits the viewer's answer."""
    return select_friendships(viewer, User.id).where(
        Friendship.status == FriendshipStatus.PENDING, Friendship.requester_id != viewer.id
    )
