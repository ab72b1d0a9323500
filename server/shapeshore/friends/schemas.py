from marshmallow import fields

from shapeshore.accounts.codes import Code
from shapeshore.accounts.service import FRIEND_CODE_LENGTH
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.visibility.schemas import MakerSchema


class FriendCodeRequestSchema(CamelCaseSchema):
    friend_code = Code(
        FRIEND_CODE_LENGTH,
        required=True,
        message=f"A friend code has {FRIEND_CODE_LENGTH} letters and numbers.",
    )


class FriendshipSchema(CamelCaseSchema):
    friend = fields.Nested(MakerSchema, required=True)
    is_accepted = fields.Boolean(required=True)


class FriendListsSchema(CamelCaseSchema):
    friends = fields.List(fields.Nested(MakerSchema), required=True)
    incoming = fields.List(fields.Nested(MakerSchema), required=True)
    outgoing = fields.List(fields.Nested(MakerSchema), required=True)
    classmates = fields.List(
        fields.Nested(MakerSchema),
        required=True,
        metadata={"description": "Those who are in none of the other lists."},
    )
