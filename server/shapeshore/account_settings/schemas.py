from marshmallow import fields

from shapeshore.accounts.schemas import CurrentPassword, DisplayName, NewEmailAddress, NewPassword
from shapeshore.api.fields import StrictBoolean
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.class_accounts.schemas import PictureIds


class DisplayNameRequestSchema(CamelCaseSchema):
    display_name = DisplayName(required=True)


class ChangePasswordRequestSchema(CamelCaseSchema):
    current_password = CurrentPassword(required=True)
    new_password = NewPassword(required=True)


class AddEmailRequestSchema(CamelCaseSchema):
    email = NewEmailAddress(required=True)
    password = NewPassword(required=True)
    picture_ids = PictureIds(required=True)
    has_had_birthday = StrictBoolean(
        metadata={"description": "Required if the user's emailEligibility is after_birthday."}
    )


class ContactSchema(CamelCaseSchema):
    email = fields.String(required=True)
