from marshmallow import fields

from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.heroes.schemas import HeroSchema


class MakerSchema(CamelCaseSchema):
    """Serialises the result of `policy.present_maker`, never a User."""

    id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "Null when the viewer may not open the profile."},
    )
    display_name = fields.String(required=True)
    default_hero_index = fields.Integer(required=True)
    level = fields.Integer(required=True, allow_none=True)
    hero = fields.Nested(HeroSchema, required=True, allow_none=True)
