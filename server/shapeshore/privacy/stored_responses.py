"""Erases deleted data from the responses that other users' mutations keep for replay."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, JSONPATH

from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.sync.models import Mutation

_BODY = Mutation.response_body


def erase_class(user_id: UUID, class_id: UUID) -> None:
    """Remove the class from the copies of the user that their responses contain."""
    other_classes = func.jsonb_path_query_array(
        _BODY,
        cast("$.user.classes[*] ? (@.id != $id)", JSONPATH),
        literal({"id": str(class_id)}, JSONB),
    )
    has_class = _BODY.contains({"user": {"classes": [{"id": str(class_id)}]}})
    _set_value(["user", "classes"], other_classes, (Mutation.user_id == user_id) & has_class)


def erase_remix_credits(remix_ids: Sequence[UUID]) -> None:
    is_owner = Mutation.user_id.in_(select(Design.owner_id).where(Design.id.in_(remix_ids)))
    for key in ("design", "conflictCopy"):
        is_remix = _BODY[key]["id"].astext.in_([str(remix_id) for remix_id in remix_ids])
        _set_value([key, "remixOfId"], literal(JSONB.NULL, JSONB), is_owner & is_remix)


def _set_value(
    path: list[str], value: ColumnElement[object], condition: ColumnElement[bool]
) -> None:
    db.session.execute(
        update(Mutation)
        .where(condition)
        .values(response_body=func.jsonb_set(_BODY, literal(path, ARRAY(Text)), value))
        .execution_options(synchronize_session=False)
    )
