from marshmallow import fields

from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.reports.models import ReportReason, TargetType


class TargetSchema(CamelCaseSchema):
    target_type = fields.Enum(TargetType, by_value=fields.String, required=True)
    target_id = fields.UUID(required=True)


class CreateReportRequestSchema(TargetSchema):
    reason = fields.Enum(ReportReason, by_value=fields.String, required=True)
