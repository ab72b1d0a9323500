"""Closes an account in one transaction. `deletion_job` deletes its data afterwards."""

from collections.abc import Sequence
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy import delete, or_, select, update

from shapeshore.accounts.models import Role, User
from shapeshore.accounts.service import lock_user
from shapeshore.accounts.sessions import revoke_user_sessions
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.classes.events import publish_membership_changed, publish_student_changed
from shapeshore.classes.memberships import IS_UNARCHIVED
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.friends.models import Friendship
from shapeshore.jobs import enqueue_after_commit
from shapeshore.mail.models import OutboxMessage
from shapeshore.maze_challenges.models import MazeChallenge
from shapeshore.privacy.models import AccountDeletion, DataExport
from shapeshore.realtime.events import (
    EVERYONE_ROOM,
    MODERATORS_ROOM,
    EventType,
    publish_after_commit,
)
from shapeshore.reports.models import Report

DELETION_TASK_NAME = "privacy.delete_accounts"


@dataclass(frozen=True)
class DeletionStatus:
    user_id: UUID
    percent: int
    is_complete: bool


def request_deletion(user: User, requester: User) -> None:
    """Commit the deletion, after which the policy hides all of the user's content. Idempotent."""
    lock_user(user)
    user_id_hash = _hash_user_id(user.id)
    if db.session.get(AccountDeletion, user_id_hash) is None:
        db.session.add(AccountDeletion(user_id_hash=user_id_hash, user_id=user.id))
        if requester.id != user.id:
            record_action(requester, AuditAction.DELETE, AuditTargetType.USER, user.id)
        _publish_events(user)
        _clear_identity(user)
        _delete_relationships(user.id)
        enqueue_after_commit(DELETION_TASK_NAME)
    db.session.commit()


def list_deletions(user_ids: Sequence[UUID]) -> list[DeletionStatus]:
    """Omit an unknown id, as after a database restore: its devices must keep their data."""
    ids_by_hash = {_hash_user_id(user_id): user_id for user_id in user_ids}
    deletions = db.session.scalars(
        select(AccountDeletion).where(AccountDeletion.user_id_hash.in_(ids_by_hash))
    )
    return [
        DeletionStatus(ids_by_hash[deletion.user_id_hash], deletion.percent, deletion.is_complete)
        for deletion in deletions
    ]


def _hash_user_id(user_id: UUID) -> str:
    return sha256(user_id.bytes).hexdigest()


def _publish_events(user: User) -> None:
    # The user's other devices refetch, receive a 401 and look the deletion up.
    publish_membership_changed(user.id)
    publish_student_changed(user.id)
    publish_after_commit(EventType.GALLERY, EVERYONE_ROOM)
    publish_after_commit(EventType.MODERATION, MODERATORS_ROOM)


def _clear_identity(user: User) -> None:
    """End every way to sign in to or contact the account, and release its email address."""
    revoke_user_sessions(user.id)
    user.email = user.password_hash = None
    user.login_code = user.picture_hash = user.join_mutation_id = None
    user.friend_code = uuid4().hex
    user.display_name = ""
    user.role = Role.MAKER
    user.clear_hero()


def _delete_relationships(user_id: UUID) -> None:
    """Remove the rows through which others reach the user without the policy's user filter."""
    for columns in (
        [ClassMember.user_id],
        [Friendship.user_a_id, Friendship.user_b_id],
        [MazeChallenge.from_user_id, MazeChallenge.to_user_id],
        [Report.author_id],
        [OutboxMessage.user_id],
        [DataExport.user_id, DataExport.requester_id],
    ):
        names_user = or_(*(column == user_id for column in columns))
        db.session.execute(delete(columns[0].class_).where(names_user))
    db.session.execute(
        update(SchoolClass)
        .where(SchoolClass.teacher_id == user_id, IS_UNARCHIVED)
        .values(archived_at=get_current_time(), joining_closes_at=None)
    )
