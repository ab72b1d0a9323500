from marshmallow import fields

from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.insights.types import Framework, HelpReasonType
from shapeshore.visibility.schemas import MakerSchema


class WeekActivitySchema(CamelCaseSchema):
    start_date = fields.Date(required=True, metadata={"description": "A Monday."})
    active_student_count = fields.Integer(required=True)
    submission_count = fields.Integer(required=True)


class AssignmentCompletionSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    due_date = fields.Date(required=True)
    submitted_count = fields.Integer(required=True)
    in_progress_count = fields.Integer(required=True)
    late_count = fields.Integer(required=True)
    not_started_count = fields.Integer(required=True)


class CoverageItemSchema(CamelCaseSchema):
    framework = fields.Enum(Framework, by_value=fields.String, required=True)
    name = fields.String(required=True)
    student_count = fields.Integer(required=True)


class HelpReasonSchema(CamelCaseSchema):
    type = fields.Enum(HelpReasonType, by_value=fields.String, required=True)
    count = fields.Integer(
        required=True,
        metadata={"description": "Assignments if overdue, days if inactive, else submissions."},
    )


class LabelledStudentSchema(MakerSchema):
    label = fields.String(required=True)


class StudentNeedingHelpSchema(CamelCaseSchema):
    student = fields.Nested(LabelledStudentSchema, required=True)
    reasons = fields.List(fields.Nested(HelpReasonSchema), required=True)


class ClassInsightsSchema(CamelCaseSchema):
    student_count = fields.Integer(required=True)
    weeks = fields.List(fields.Nested(WeekActivitySchema), required=True)
    assignments = fields.List(fields.Nested(AssignmentCompletionSchema), required=True)
    coverage = fields.List(fields.Nested(CoverageItemSchema), required=True)
    students_needing_help = fields.List(fields.Nested(StudentNeedingHelpSchema), required=True)
