from datetime import date
from typing import Any

from marshmallow import fields, validate, validates_schema

from shapeshore.accounts.models import AccountType, Role
from shapeshore.admin.audit_log import AuditCategory
from shapeshore.api.fields import StrictFloat, Text, Timestamp
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.assignments.schemas import LessonTemplateSchema
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.challenges.models import Difficulty
from shapeshore.challenges.schemas import ImagePath
from shapeshore.challenges.template_schemas import (
    IDENTIFIER,
    MAX_CRITERION_COUNT,
    RuleSchema,
    check_rule_types,
)
from shapeshore.scenes.types import Module
from shapeshore.scenes.validation import MAX_EXPORT_SCALE, MIN_EXPORT_SCALE
from shapeshore.suspensions.models import SuspensionReason
from shapeshore.visibility.schemas import MakerSchema


def _build_text_field(max_length: int) -> Text:
    return Text(1, max_length, required=True, message=f"Please use 1 to {max_length} characters.")


class StoredImagePath(ImagePath):
    """Loads the path of a ChallengeImage as its hash."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        path = super()._deserialize(value, *args, **kwargs)
        validate.Regexp(r"/challenge-images/[0-9a-f]{64}\.png\Z", error="Not an image path.")(path)
        return path.removeprefix("/challenge-images/").removesuffix(".png")


class AdminOverviewSchema(CamelCaseSchema):
    judging_count = fields.Integer(required=True)
    suspended_count = fields.Integer(required=True)


class EditableTemplateSchema(LessonTemplateSchema):
    is_edited = fields.Boolean(required=True, attribute="template.is_edited")
    is_module_locked = fields.Boolean(required=True)


class EditableTemplateListSchema(CamelCaseSchema):
    templates = fields.List(fields.Nested(EditableTemplateSchema), required=True)


class PersonInputSchema(CamelCaseSchema):
    label = _build_text_field(40)
    quote = _build_text_field(90)
    portrait_path = StoredImagePath(required=True, attribute="portrait_hash")


class IdeaInputSchema(CamelCaseSchema):
    label = _build_text_field(24)
    icon = fields.String(required=True, validate=IDENTIFIER)


class CriterionInputSchema(CamelCaseSchema):
    text = _build_text_field(120)
    rule = fields.Nested(RuleSchema, required=True, allow_none=True)


class SaveTemplateRequestSchema(CamelCaseSchema):
    title = _build_text_field(32)
    module = fields.Enum(Module, by_value=fields.String, required=True)
    difficulty = fields.Enum(Difficulty, by_value=fields.String, required=True)
    curriculum_tag = _build_text_field(32)
    brief = _build_text_field(140)
    illustration_path = StoredImagePath(required=True, attribute="illustration_hash")
    person = fields.Nested(PersonInputSchema, required=True)
    problem = _build_text_field(80)
    ideas = fields.List(
        fields.Nested(IdeaInputSchema), required=True, validate=validate.Length(equal=3)
    )
    hint = _build_text_field(110)
    test_prompt = _build_text_field(90)
    criteria = fields.List(
        fields.Nested(CriterionInputSchema),
        required=True,
        validate=validate.Length(3, MAX_CRITERION_COUNT),
    )
    export_scale = StrictFloat(
        required=True, validate=validate.Range(MIN_EXPORT_SCALE, MAX_EXPORT_SCALE)
    )
    learning_objective = _build_text_field(300)
    discussion_questions = fields.List(
        _build_text_field(300), required=True, validate=validate.Length(equal=3)
    )

    @validates_schema
    def check_rules(self, template: dict[str, Any], **kwargs: Any) -> None:
        check_rule_types(template)


class CalendarQuerySchema(CamelCaseSchema):
    start_date = fields.Date(required=True, validate=validate.Range(max=date(9000, 1, 1)))


class CalendarDaySchema(CamelCaseSchema):
    date = fields.Date(required=True)
    template = fields.Nested(EditableTemplateSchema, required=True, allow_none=True)
    started_count = fields.Integer(required=True)
    is_past = fields.Boolean(required=True)


class CalendarSchema(CamelCaseSchema):
    days = fields.List(fields.Nested(CalendarDaySchema), required=True)


class ScheduleRequestSchema(CamelCaseSchema):
    date = fields.Date(required=True)
    template_id = fields.UUID(required=True)


class SuspendRequestSchema(CamelCaseSchema):
    reason = fields.Enum(SuspensionReason, by_value=fields.String, required=True)


class SuspensionSchema(SuspendRequestSchema):
    created_at = Timestamp(required=True)


class AdminAccountSchema(CamelCaseSchema):
    maker = fields.Nested(MakerSchema, required=True)
    role = fields.Enum(Role, by_value=fields.String, required=True, attribute="user.role")
    account_type = fields.Enum(
        AccountType, by_value=fields.String, required=True, attribute="user.account_type"
    )
    email = fields.String(required=True, allow_none=True, attribute="user.email")
    friend_code = fields.String(required=True, attribute="user.friend_code")
    created_at = Timestamp(required=True, attribute="user.created_at")
    suspension = fields.Nested(SuspensionSchema, required=True, allow_none=True)
    can_suspend = fields.Boolean(required=True)
    can_reset_pictures = fields.Boolean(required=True)


class AdminAccountsQuerySchema(PageQuerySchema):
    search = Text(0, 254, message="Please use up to 254 characters.")


class AdminAccountPageSchema(CamelCaseSchema):
    accounts = fields.List(fields.Nested(AdminAccountSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class ClassCredentialsSchema(CamelCaseSchema):
    login_code = fields.String(required=True)
    picture_ids = fields.List(fields.String(), required=True)


class AuditQuerySchema(PageQuerySchema):
    category = fields.Enum(AuditCategory, by_value=fields.String)
    user_id = fields.UUID(metadata={"description": "The actor or the target."})


class AuditActorSchema(CamelCaseSchema):
    display_name = fields.String(required=True)
    role = fields.Enum(Role, by_value=fields.String, required=True)


class AuditEntrySchema(CamelCaseSchema):
    id = fields.String(required=True, attribute="entry.id")
    action = fields.Enum(
        AuditAction, by_value=fields.String, required=True, attribute="entry.action"
    )
    target_type = fields.Enum(
        AuditTargetType, by_value=fields.String, required=True, attribute="entry.target_type"
    )
    target_name = fields.String(required=True, allow_none=True)
    actor = fields.Nested(AuditActorSchema, required=True, allow_none=True)
    detail = fields.String(required=True, allow_none=True, attribute="entry.detail")
    created_at = Timestamp(required=True, attribute="entry.created_at")


class AuditPageSchema(CamelCaseSchema):
    entries = fields.List(fields.Nested(AuditEntrySchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
