from marshmallow import fields, validate

from shapeshore.api.fields import Timestamp
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.badges.catalog import BADGES


class BadgeSchema(CamelCaseSchema):
    id = fields.String(required=True, validate=validate.OneOf([badge.id for badge in BADGES]))
    progress = fields.Integer(required=True, metadata={"description": "At most target."})
    target = fields.Integer(required=True)
    awarded_at = Timestamp(required=True, allow_none=True)


class BadgesResponseSchema(CamelCaseSchema):
    badges = fields.List(fields.Nested(BadgeSchema), required=True)
