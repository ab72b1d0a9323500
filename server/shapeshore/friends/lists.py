from dataclasses import dataclass, field

from sqlalchemy import func, select

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.friends.filters import build_eligible_filter, list_peer_ids, select_friendships
from shapeshore.friends.models import Friendship, FriendshipStatus
from shapeshore.visibility.policy import Maker, present_maker
from shapeshore.visibility.viewer import Viewer

_NAME_ORDER = (func.lower(User.display_name), User.id)


@dataclass(frozen=True)
class FriendLists:
    friends: list[Maker] = field(default_factory=list)
    incoming: list[Maker] = field(default_factory=list)
    outgoing: list[Maker] = field(default_factory=list)
    classmates: list[Maker] = field(default_factory=list)


def list_friends(viewer: Viewer) -> FriendLists:
    """Take two queries. `classmates` holds those who are in none of the other lists."""
    lists = FriendLists()
    rows = db.session.execute(
        select_friendships(viewer, Friendship, User)
        .where(Friendship.status.in_([FriendshipStatus.PENDING, FriendshipStatus.ACCEPTED]))
        .order_by(*_NAME_ORDER)
    ).all()
    for friendship, user in rows:
        if friendship.status is FriendshipStatus.ACCEPTED:
            makers = lists.friends
        else:
            makers = lists.outgoing if friendship.requester_id == viewer.id else lists.incoming
        makers.append(present_maker(viewer, user))

    unlisted_ids = list_peer_ids(viewer) - {user.id for _, user in rows}
    classmates = db.session.scalars(
        select(User)
        .where(User.id.in_(unlisted_ids), build_eligible_filter(viewer))
        .order_by(*_NAME_ORDER)
    )
    lists.classmates.extend(present_maker(viewer, user) for user in classmates)
    return lists
