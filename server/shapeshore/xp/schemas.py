from marshmallow import fields

from shapeshore.api.fields import Timestamp
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.xp.models import XpReason


class XpEntrySchema(CamelCaseSchema):
    id = fields.String(required=True)
    reason = fields.Enum(XpReason, by_value=fields.String, required=True)
    amount = fields.Integer(required=True)
    source_title = fields.String(
        required=True, allow_none=True, metadata={"description": "Null for a deleted design."}
    )
    created_at = Timestamp(required=True)


class FirstSaveUsageSchema(CamelCaseSchema):
    count_today = fields.Integer(required=True)
    daily_cap = fields.Integer(required=True)


class XpHistoryResponseSchema(CamelCaseSchema):
    entries = fields.List(fields.Nested(XpEntrySchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    first_saves = fields.Nested(FirstSaveUsageSchema, required=True)
