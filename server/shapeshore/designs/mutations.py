"""Stored responses that make design writes idempotent. Callers hold the user's row lock."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, or_, select

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import DesignMutation, MutationKind
from shapeshore.designs.types import DeleteOutcome
from shapeshore.errors import MutationIdReusedError

ResponseBody = dict[str, Any]

# Longer than a school holiday, during which a tablet can hold an unacknowledged write.
RETENTION_PERIOD = timedelta(days=90)


def find_response(
    user: User, mutation_id: UUID, kind: MutationKind, design_id: UUID
) -> ResponseBody | None:
    mutation = db.session.get(DesignMutation, (user.id, mutation_id))
    if mutation is None:
        return None
    if (mutation.kind, mutation.design_id) != (kind, design_id):
        raise MutationIdReusedError
    return mutation.response_body


def record_response(
    user: User, mutation_id: UUID, kind: MutationKind, design_id: UUID, body: ResponseBody
) -> None:
    db.session.add(
        DesignMutation(
            user_id=user.id,
            mutation_id=mutation_id,
            kind=kind,
            design_id=design_id,
            response_body=body,
        )
    )


def erase_design_from_responses(user: User, design_id: UUID) -> None:
    """Remove a deleted design's text. The rows stay, so that a repeat still changes nothing."""
    copy_id = DesignMutation.response_body["conflictCopy"]["id"].astext
    mutations = db.session.scalars(
        select(DesignMutation).where(
            DesignMutation.user_id == user.id,
            or_(DesignMutation.design_id == design_id, copy_id == str(design_id)),
        )
    )
    for mutation in mutations:
        if mutation.kind is MutationKind.DELETE:
            mutation.response_body = {"outcome": DeleteOutcome.DELETED, "design": None}
        else:
            name = "design" if mutation.design_id == design_id else "conflictCopy"
            body = mutation.response_body
            erased_fields = {"title": "", "share": None}
            mutation.response_body = body | {name: body[name] and body[name] | erased_fields}


def delete_expired_mutations() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(DesignMutation).where(DesignMutation.created_at <= cutoff))
    db.session.commit()
