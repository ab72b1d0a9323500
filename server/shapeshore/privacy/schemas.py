from marshmallow import fields, validate

from shapeshore.accounts.schemas import Password
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.class_accounts.schemas import PictureIds
from shapeshore.privacy.models import ExportStatus

MAX_LOOKUP_COUNT = 100


class DataExportSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(ExportStatus, by_value=fields.String, required=True)
    percent = fields.Integer(required=True)
    byte_count = fields.Integer(required=True, allow_none=True)
    expires_at = fields.DateTime(required=True)


class DataExportResponseSchema(CamelCaseSchema):
    data_export = fields.Nested(DataExportSchema, required=True, allow_none=True)


class DeleteAccountRequestSchema(CamelCaseSchema):
    """The caller's own credentials: `pictureIds` for a class account, and otherwise `password`."""

    password = Password(1, 128, message="Please check your password.")
    picture_ids = PictureIds()


class DeletionLookupRequestSchema(CamelCaseSchema):
    user_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(min=1, max=MAX_LOOKUP_COUNT)
    )


class AccountDeletionSchema(CamelCaseSchema):
    user_id = fields.UUID(required=True)
    percent = fields.Integer(required=True)
    is_complete = fields.Boolean(required=True)


class DeletionLookupResponseSchema(CamelCaseSchema):
    deletions = fields.List(fields.Nested(AccountDeletionSchema), required=True)
