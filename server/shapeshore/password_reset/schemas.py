from shapeshore.accounts.codes import Code
from shapeshore.accounts.schemas import EmailAddress, NewPassword
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.password_reset.service import CODE_LENGTH


class ResetCodeRequestSchema(CamelCaseSchema):
    email = EmailAddress(required=True)


class PasswordResetRequestSchema(ResetCodeRequestSchema):
    code = Code(
        CODE_LENGTH, required=True, message=f"The code has {CODE_LENGTH} letters and numbers."
    )
    password = NewPassword(required=True)
