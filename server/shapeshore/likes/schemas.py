from marshmallow import fields

from shapeshore.api.schemas import CamelCaseSchema


class LikeStateSchema(CamelCaseSchema):
    like_count = fields.Integer(required=True)
    is_liked = fields.Boolean(required=True)
