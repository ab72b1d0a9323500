from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from shapeshore.api.fields import Timestamp, VisibleText
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.comments.models import MAX_COMMENT_LENGTH
from shapeshore.comments.presets import PRESET_BODIES
from shapeshore.visibility.schemas import MakerSchema

_BODY_MESSAGE = f"Your comment needs 1 to {MAX_COMMENT_LENGTH} characters."


class AddCommentRequestSchema(CamelCaseSchema):
    """Has either `presetId` or `body`."""

    preset_id = fields.String(validate=validate.OneOf(list(PRESET_BODIES)))
    body = VisibleText(1, MAX_COMMENT_LENGTH, message=_BODY_MESSAGE)

    @validates_schema
    def check_single_content(self, values: dict[str, str], **kwargs: Any) -> None:
        if len(values) != 1:
            raise ValidationError("Please write a comment or choose one.", "body")


class CommentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    author = fields.Nested(MakerSchema, required=True)
    body = fields.String(required=True, metadata={"description": "Plain text, never markup."})
    preset_id = fields.String(required=True, allow_none=True)
    created_at = Timestamp(required=True)
    can_delete = fields.Boolean(required=True)
    can_report = fields.Boolean(required=True)
    hide_class_id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "The class through which the viewer, a teacher, may hide it."},
    )


class CommentListResponseSchema(CamelCaseSchema):
    comments = fields.List(fields.Nested(CommentSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    comment_count = fields.Integer(
        required=True, metadata={"description": "The comments that the viewer can read."}
    )
