from typing import Any

from marshmallow import fields, validate

from shapeshore.api.fields import StrictBoolean, Text, Timestamp, VisibleText
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.class_accounts.schemas import PictureIds
from shapeshore.classes.models import MAX_CLASS_NAME_LENGTH, MAX_LABEL_LENGTH, MemberStatus
from shapeshore.moderation.schemas import ReportedContentSchema
from shapeshore.reports.models import ReportReason
from shapeshore.visibility.schemas import MakerSchema


class ClassName(VisibleText):
    def __init__(self, **kwargs: Any) -> None:
        message = f"A class name needs 1 to {MAX_CLASS_NAME_LENGTH} characters."
        super().__init__(1, MAX_CLASS_NAME_LENGTH, message=message, **kwargs)


class CreateClassRequestSchema(CamelCaseSchema):
    id = fields.UUID(required=True, metadata={"description": "Client-generated; reused on retry."})
    name = ClassName(required=True)


class UpdateClassRequestSchema(CamelCaseSchema):
    name = ClassName()
    is_archived = StrictBoolean(metadata={"description": "Archiving also closes joining."})
    is_joining_open = StrictBoolean(metadata={"description": "True restarts the 7 days."})
    is_push_enabled = StrictBoolean(metadata={"description": "Lets minors opt in to push."})


class ClassSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    join_code = fields.String(required=True)
    joining_closes_at = Timestamp(
        required=True, allow_none=True, metadata={"description": "Null while joining is closed."}
    )
    is_joining_open = fields.Boolean(required=True)
    is_archived = fields.Boolean(required=True)
    is_push_enabled = fields.Boolean(required=True)
    student_count = fields.Integer(required=True)
    pending_count = fields.Integer(required=True)
    created_at = Timestamp(required=True)


class ClassListResponseSchema(CamelCaseSchema):
    classes = fields.List(fields.Nested(ClassSchema), required=True)


class UpdateMemberRequestSchema(CamelCaseSchema):
    label = Text(
        0, MAX_LABEL_LENGTH, message=f"A label can have up to {MAX_LABEL_LENGTH} characters."
    )
    status = fields.String(validate=validate.OneOf([MemberStatus.ACTIVE]))


class ClassMemberSchema(CamelCaseSchema):
    user_id = fields.UUID(required=True)
    status = fields.Enum(MemberStatus, by_value=fields.String, required=True)
    label = fields.String(required=True)
    joined_at = Timestamp(required=True)


class PicturePasswordSchema(CamelCaseSchema):
    picture_ids = PictureIds(required=True)


class SignInCardSchema(CamelCaseSchema):
    student = fields.Nested(MakerSchema, required=True)
    label = fields.String(required=True)
    login_code = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "Null unless the caller manages this student's sign-in."},
    )
    picture_ids = PictureIds(
        required=True,
        allow_none=True,
        metadata={"description": "Null if loginCode is null, or if they need a reset."},
    )


class SignInCardListResponseSchema(CamelCaseSchema):
    cards = fields.List(fields.Nested(SignInCardSchema), required=True)


class ClassReportSchema(ReportedContentSchema):
    id = fields.UUID(required=True)
    reason = fields.Enum(ReportReason, by_value=fields.String, required=True)
    created_at = Timestamp(required=True)
    author = fields.Nested(MakerSchema, required=True)
    reporter = fields.Nested(
        MakerSchema,
        required=True,
        allow_none=True,
        metadata={"description": "Null when the reporter is outside the class."},
    )
    is_seen = fields.Boolean(required=True)
    can_hide = fields.Boolean(
        required=True, metadata={"description": "Whether the teacher may hide or restore it."}
    )
    is_hidden = fields.Boolean(required=True, metadata={"description": "By a teacher."})


class ClassReportPageSchema(CamelCaseSchema):
    reports = fields.List(fields.Nested(ClassReportSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    unseen_count = fields.Integer(required=True)
