from marshmallow import fields, validate

from shapeshore.api.fields import Timestamp
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.maze_challenges.models import MazeChallengeStatus
from shapeshore.maze_runs.replay import MAX_RUN_MS
from shapeshore.mazes.schemas import MazeCardSchema, RecordedRunSchema
from shapeshore.visibility.schemas import MakerSchema


class SendMazeChallengeRequestSchema(CamelCaseSchema):
    maze_id = fields.UUID(required=True)
    to_user_id = fields.UUID(required=True)
    run_id = fields.UUID(metadata={"description": "Defaults to the sender's best run."})
    target_ms = fields.Integer(
        strict=True,
        validate=validate.Range(
            1, MAX_RUN_MS, error=f"Choose a time of up to {MAX_RUN_MS // 60_000} minutes."
        ),
        metadata={"description": "Defaults to the time of that run."},
    )


class MazeChallengeSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    maze = fields.Nested(MazeCardSchema, required=True)
    friend = fields.Nested(MakerSchema, required=True)
    is_incoming = fields.Boolean(required=True)
    target_ms = fields.Integer(required=True)
    status = fields.Enum(MazeChallengeStatus, by_value=fields.String, required=True)
    result_ms = fields.Integer(required=True, allow_none=True)
    created_at = Timestamp(required=True)


class MazeChallengeDetailSchema(MazeChallengeSchema):
    sender_run = fields.Nested(RecordedRunSchema, required=True)


class MazeChallengePageSchema(CamelCaseSchema):
    challenges = fields.List(fields.Nested(MazeChallengeSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    waiting_count = fields.Integer(required=True)
