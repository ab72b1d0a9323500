"""Stored responses that make design writes idempotent. Callers hold the user's row lock."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import DesignMutation, MutationKind
from shapeshore.errors import ApiError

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
        raise ApiError(409, "mutation_id_reused", "That change got mixed up. Please try again.")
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


def delete_expired_mutations() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(DesignMutation).where(DesignMutation.created_at <= cutoff))
    db.session.commit()
