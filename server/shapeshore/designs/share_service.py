"""The owner's share, hide and unhide requests. Each is applied once per mutation id."""

from collections.abc import Callable
from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.designs import sharing
from shapeshore.designs.models import Design
from shapeshore.designs.schemas import DesignResponseSchema
from shapeshore.designs.types import ShareRequest
from shapeshore.errors import NotFoundError
from shapeshore.sync.models import MutationKind
from shapeshore.sync.mutations import ResponseBody, apply_once


def share_design(
    owner: User, design_id: UUID, mutation_id: UUID, request: ShareRequest
) -> ResponseBody:
    return _change_status(
        owner,
        design_id,
        mutation_id,
        MutationKind.SHARE,
        lambda design: sharing.publish_design(owner, design, request),
    )


def hide_design(owner: User, design_id: UUID, mutation_id: UUID) -> ResponseBody:
    return _change_status(
        owner,
        design_id,
        mutation_id,
        MutationKind.HIDE,
        lambda design: sharing.hide_design(design, owner.id),
    )


def unhide_design(owner: User, design_id: UUID, mutation_id: UUID) -> ResponseBody:
    return _change_status(owner, design_id, mutation_id, MutationKind.UNHIDE, sharing.unhide_design)


def _change_status(
    owner: User,
    design_id: UUID,
    mutation_id: UUID,
    kind: MutationKind,
    change_design: Callable[[Design], None],
) -> ResponseBody:
    def apply_change() -> ResponseBody:
        design = sharing.lock_design(design_id)
        if design is None or design.owner_id != owner.id:
            raise NotFoundError
        change_design(design)
        body: ResponseBody = DesignResponseSchema().dump({"design": design})
        return body

    return apply_once(owner, mutation_id, kind, design_id, apply_change)
