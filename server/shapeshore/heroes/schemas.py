from marshmallow import fields

from shapeshore.api.schemas import CamelCaseSchema


class HeroPartIdsSchema(CamelCaseSchema):
    body = fields.String(required=True)
    head = fields.String(required=True)
    hair = fields.String(required=True)
    outfit = fields.String(required=True)
    accessories = fields.List(fields.String(), required=True)


class HeroColorsSchema(CamelCaseSchema):
    skin = fields.String(required=True)
    hair = fields.String(required=True)
    outfit = fields.String(required=True)


class HeroSchema(CamelCaseSchema):
    """The fields of a Character scene that the app draws a hero from."""

    part_ids = fields.Nested(HeroPartIdsSchema, required=True)
    colors = fields.Nested(HeroColorsSchema, required=True)


class SetHeroRequestSchema(CamelCaseSchema):
    design_id = fields.UUID(required=True)
