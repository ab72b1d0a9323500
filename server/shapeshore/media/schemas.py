from marshmallow import fields

from shapeshore.api.fields import UploadedFile
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.media.models import MediaKind


class UploadMediaRequestSchema(CamelCaseSchema):
    kind = fields.Enum(MediaKind, by_value=fields.String, required=True)
    file = UploadedFile(required=True)


class MediaSchema(CamelCaseSchema):
    key = fields.String(required=True)
