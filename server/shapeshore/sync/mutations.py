"""Stored responses that make the writes of designs and mazes idempotent."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, or_, select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.errors import MutationIdReusedError
from shapeshore.sync.conflicts import DeleteOutcome
from shapeshore.sync.models import Mutation, MutationKind

ResponseBody = dict[str, Any]

# Longer than a school holiday, during which a tablet can hold an unacknowledged write.
RETENTION_PERIOD = timedelta(days=90)


def apply_once(
    user: User,
    mutation_id: UUID,
    kind: MutationKind,
    item_id: UUID,
    apply_change: Callable[[], ResponseBody],
) -> ResponseBody:
    """Call `apply_change` under the user's row lock and commit, or replay its stored response."""
    lock_user(user)
    mutation = db.session.get(Mutation, (user.id, mutation_id))
    if mutation is None:
        mutation = Mutation(
            user_id=user.id,
            mutation_id=mutation_id,
            kind=kind,
            item_id=item_id,
            response_body=apply_change(),
        )
        db.session.add(mutation)
    elif (mutation.kind, mutation.item_id) != (kind, item_id):
        raise MutationIdReusedError
    db.session.commit()
    return mutation.response_body


def erase_item_from_responses(
    user: User, item_id: UUID, item_key: str, erased_fields: ResponseBody
) -> None:
    """Overwrite a deleted item's text, which a response holds under `item_key` or as its copy.

    The rows stay, so that a repeat still changes nothing.
    """
    copy_id = Mutation.response_body["conflictCopy"]["id"].astext
    mutations = db.session.scalars(
        select(Mutation).where(
            Mutation.user_id == user.id, or_(Mutation.item_id == item_id, copy_id == str(item_id))
        )
    )
    for mutation in mutations:
        if mutation.kind is MutationKind.DELETE:
            mutation.response_body = {"outcome": DeleteOutcome.DELETED, item_key: None}
        else:
            key = item_key if mutation.item_id == item_id else "conflictCopy"
            body = mutation.response_body
            mutation.response_body = body | {key: body.get(key) and body[key] | erased_fields}


def delete_expired_mutations() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(Mutation).where(Mutation.created_at <= cutoff))
    db.session.commit()
