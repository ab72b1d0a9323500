from marshmallow import fields

from shapeshore.api.fields import Timestamp, VisibleText, build_error_messages
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.assignments.models import MAX_FEEDBACK_LENGTH
from shapeshore.assignments.progress import AssignmentStatus
from shapeshore.challenges.schemas import (
    BriefSchema,
    CriterionResultSchema,
    ImagePath,
    ReflectionSchema,
)
from shapeshore.challenges.template_schemas import CriterionSchema
from shapeshore.visibility.schemas import MakerSchema


def _build_due_date_field() -> fields.Date:
    return fields.Date(required=True, error_messages=build_error_messages("Please choose a date."))


class LessonTemplateSchema(BriefSchema):
    id = fields.UUID(required=True, attribute="template.id")


class UnitLessonSchema(CamelCaseSchema):
    slug = fields.String(required=True, metadata={"description": "The slug of a template."})
    focus = fields.String(required=True)


class UnitSchema(CamelCaseSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)
    ages = fields.String(required=True)
    summary = fields.String(required=True)
    print_notes = fields.String(required=True)
    lessons = fields.List(fields.Nested(UnitLessonSchema), required=True)


class LessonLibrarySchema(CamelCaseSchema):
    today_template_id = fields.UUID(required=True)
    templates = fields.List(fields.Nested(LessonTemplateSchema), required=True)
    units = fields.List(fields.Nested(UnitSchema), required=True)


class TemplateSummarySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    slug = fields.String(required=True)
    title = fields.String(required=True)
    illustration_path = ImagePath(required=True, attribute="illustration_hash")


class UnitPositionSchema(CamelCaseSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)
    lesson_number = fields.Integer(required=True)


class AssignmentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    challenge_id = fields.UUID(required=True)
    template = fields.Nested(TemplateSummarySchema, required=True)
    due_date = fields.Date(required=True)
    unit = fields.Nested(UnitPositionSchema, required=True, allow_none=True)
    student_count = fields.Integer(required=True)
    submitted_count = fields.Integer(required=True)
    late_count = fields.Integer(required=True)


class AssignmentListSchema(CamelCaseSchema):
    assignments = fields.List(fields.Nested(AssignmentSchema), required=True)


class SubmittedDesignSchema(CamelCaseSchema):
    title = fields.String(required=True)
    scene_path = fields.String(required=True)
    thumbnail_path = fields.String(required=True, allow_none=True)


class SubmittedWorkSchema(CamelCaseSchema):
    submitted_at = Timestamp(required=True)
    is_late = fields.Boolean(required=True)
    is_before_joining = fields.Boolean(
        required=True, metadata={"description": "If true, `reflection` and `design` are null."}
    )
    has_star = fields.Boolean(required=True)
    criteria = fields.List(fields.Nested(CriterionSchema), required=True)
    results = fields.List(fields.Nested(CriterionResultSchema), required=True)
    reflection = fields.Nested(ReflectionSchema, required=True, allow_none=True)
    design = fields.Nested(
        SubmittedDesignSchema,
        required=True,
        allow_none=True,
        metadata={"description": "As it was handed in. Null once it is deleted."},
    )


class FeedbackSchema(CamelCaseSchema):
    body = fields.String(required=True, metadata={"description": "Plain text, never markup."})
    sent_at = Timestamp(required=True)


class StudentProgressSchema(CamelCaseSchema):
    user_id = fields.UUID(required=True)
    maker = fields.Nested(MakerSchema, required=True)
    label = fields.String(required=True, metadata={"description": "Empty when not set."})
    status = fields.Enum(AssignmentStatus, by_value=fields.String, required=True)
    submission = fields.Nested(SubmittedWorkSchema, required=True, allow_none=True)
    feedback = fields.Nested(FeedbackSchema, required=True, allow_none=True)


class AssignmentDetailSchema(CamelCaseSchema):
    assignment = fields.Nested(AssignmentSchema, required=True)
    students = fields.List(fields.Nested(StudentProgressSchema), required=True)


class DueDateRequestSchema(CamelCaseSchema):
    due_date = _build_due_date_field()


class AssignRequestSchema(DueDateRequestSchema):
    template_id = fields.UUID(required=True)


class AssignUnitRequestSchema(CamelCaseSchema):
    first_due_date = _build_due_date_field()


class FeedbackRequestSchema(CamelCaseSchema):
    body = VisibleText(
        1,
        MAX_FEEDBACK_LENGTH,
        required=True,
        message=f"Feedback needs 1 to {MAX_FEEDBACK_LENGTH} characters.",
    )
