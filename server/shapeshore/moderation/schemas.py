from typing import Any

from marshmallow import fields, post_load

from shapeshore.api.fields import Timestamp
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.mazes.schemas import MazeContentSchema
from shapeshore.moderation.types import Decision, DecisionAction, DecisionOutcome
from shapeshore.reports.models import ReportReason
from shapeshore.reports.schemas import TargetSchema
from shapeshore.visibility.schemas import MakerSchema


class ModerationSummarySchema(CamelCaseSchema):
    waiting_count = fields.Integer(
        required=True, metadata={"description": "Targets with an open report."}
    )


class ReasonCountSchema(CamelCaseSchema):
    reason = fields.Enum(ReportReason, by_value=fields.String, required=True)
    count = fields.Integer(required=True)


class ReportedDesignSchema(CamelCaseSchema):
    """The reported design, or the design of the reported comment, as it was when reported."""

    id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "Null unless it is still shared."}
    )
    title = fields.String(required=True)
    description = fields.String(required=True)
    tags = fields.List(fields.String(), required=True)
    thumbnail_path = fields.String(required=True, allow_none=True)
    scene_path = fields.String(required=True, allow_none=True)


class ReportedMazeSchema(MazeContentSchema):
    id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "Null unless it can be run."}
    )


class ReportedContentSchema(TargetSchema):
    """Exactly one of `design` and `maze` is null."""

    design = fields.Nested(ReportedDesignSchema, required=True, allow_none=True)
    maze = fields.Nested(ReportedMazeSchema, required=True, allow_none=True)
    comment_body = fields.String(required=True, allow_none=True)


class ModerationQueueItemSchema(ReportedContentSchema):
    report_id = fields.UUID(
        required=True, metadata={"description": "The oldest open report, whose content is shown."}
    )
    report_count = fields.Integer(required=True)
    reasons = fields.List(fields.Nested(ReasonCountSchema), required=True)
    first_reported_at = Timestamp(required=True)
    author = fields.Nested(MakerSchema, required=True)


class ModerationQueuePageSchema(CamelCaseSchema):
    items = fields.List(fields.Nested(ModerationQueueItemSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class DecisionRequestSchema(TargetSchema):
    action = fields.Enum(DecisionAction, by_value=fields.String, required=True)
    report_id = fields.UUID(
        allow_none=True,
        metadata={"description": "The queue item's reportId. Nothing changes if it is decided."},
    )

    @post_load
    def build_decision(self, values: dict[str, Any], **kwargs: Any) -> Decision:
        return Decision(**values)


class DecisionResponseSchema(CamelCaseSchema):
    outcome = fields.Enum(DecisionOutcome, by_value=fields.String, required=True)


class FeatureRequestSchema(CamelCaseSchema):
    version = fields.String(required=True, metadata={"description": "The reviewed version."})
