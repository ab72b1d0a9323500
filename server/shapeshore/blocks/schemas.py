from marshmallow import fields

from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.visibility.schemas import MakerSchema


class BlockPageSchema(CamelCaseSchema):
    makers = fields.List(fields.Nested(MakerSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
