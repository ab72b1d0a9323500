from marshmallow import fields, validate

from shapeshore.api.fields import Timestamp
from shapeshore.api.pagination import MAX_PAGE_SIZE
from shapeshore.api.schemas import CamelCaseSchema

REVISION_RANGE = validate.Range(0, 2**31 - 1)


class MutationRequestSchema(CamelCaseSchema):
    mutation_id = fields.UUID(required=True)


class SaveRequestSchema(MutationRequestSchema):
    base_revision = fields.Integer(
        required=True,
        strict=True,
        validate=REVISION_RANGE,
        metadata={"description": "The revision that was edited; 0 if never uploaded."},
    )
    updated_at = Timestamp(required=True)


class DeleteQuerySchema(MutationRequestSchema):
    base_revision = fields.Integer(required=True, validate=REVISION_RANGE)


class ChangesQuerySchema(CamelCaseSchema):
    cursor = fields.String(
        load_default="", metadata={"description": "A previous nextCursor; empty for all changes."}
    )
    limit = fields.Integer(load_default=MAX_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE))


class ChangePageSchema(CamelCaseSchema):
    deleted_ids = fields.List(fields.UUID(), required=True)
    next_cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)
