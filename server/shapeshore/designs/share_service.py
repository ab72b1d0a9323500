"""The owner's share, hide and unhide requests. Each is applied once per mutation id."""

from collections.abc import Callable
from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.database import db
from shapeshore.designs import sharing
from shapeshore.designs.models import Design, MutationKind
from shapeshore.designs.mutations import ResponseBody, find_response, record_response
from shapeshore.designs.schemas import DesignResponseSchema
from shapeshore.designs.types import ShareRequest
from shapeshore.errors import NotFoundError


def share_design(
    owner: User, design_id: UUID, mutation_id: UUID, request: ShareRequest
) -> ResponseBody:
    return _apply_once(
        owner,
        design_id,
        mutation_id,
        MutationKind.SHARE,
        lambda design: sharing.publish_design(owner, design, request),
    )


def hide_design(owner: User, design_id: UUID, mutation_id: UUID) -> ResponseBody:
    return _apply_once(
        owner,
        design_id,
        mutation_id,
        MutationKind.HIDE,
        lambda design: sharing.hide_design(design, owner.id),
    )


def unhide_design(owner: User, design_id: UUID, mutation_id: UUID) -> ResponseBody:
    return _apply_once(owner, design_id, mutation_id, MutationKind.UNHIDE, sharing.unhide_design)


def _apply_once(
    owner: User,
    design_id: UUID,
    mutation_id: UUID,
    kind: MutationKind,
    change_design: Callable[[Design], None],
) -> ResponseBody:
    lock_user(owner)
    body = find_response(owner, mutation_id, kind, design_id)
    if body is None:
        design = sharing.lock_design(design_id)
        if design is None or design.owner_id != owner.id:
            raise NotFoundError
        change_design(design)
        body = DesignResponseSchema().dump({"design": design})
        record_response(owner, mutation_id, kind, design_id, body)
    db.session.commit()
    return body
