"""The base schema and the error schema."""

from typing import Any

from marshmallow import Schema, fields


class CamelCaseSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class ErrorSchema(CamelCaseSchema):
    code = fields.String(required=True, metadata={"description": "Stable snake_case identifier."})
    message = fields.String(required=True, metadata={"description": "Text for the user."})
    field_errors = fields.Dict(keys=fields.String(), values=fields.String())
