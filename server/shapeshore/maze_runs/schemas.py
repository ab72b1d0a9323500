from marshmallow import fields, validate

from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.maze_challenges.schemas import MazeChallengeSchema
from shapeshore.maze_runs.fields import Moves
from shapeshore.visibility.schemas import MakerSchema


class FinishRunRequestSchema(CamelCaseSchema):
    moves = Moves(required=True)
    maze_challenge_id = fields.UUID(allow_none=True)


class RunResultSchema(CamelCaseSchema):
    time_ms = fields.Integer(required=True)
    coins_collected = fields.Integer(required=True)
    is_personal_best = fields.Boolean(required=True)
    personal_best_ms = fields.Integer(required=True)
    rank = fields.Integer(required=True, metadata={"description": "That of the personal best."})
    maze_challenge = fields.Nested(MazeChallengeSchema, required=True, allow_none=True)


class LeaderboardEntrySchema(CamelCaseSchema):
    rank = fields.Integer(required=True, metadata={"description": "Equal times share a rank."})
    maker = fields.Nested(MakerSchema, required=True)
    time_ms = fields.Integer(required=True)
    is_me = fields.Boolean(required=True)


class LeaderboardSchema(CamelCaseSchema):
    entries = fields.List(fields.Nested(LeaderboardEntrySchema), required=True)
    my_entry = fields.Nested(LeaderboardEntrySchema, required=True, allow_none=True)


class RateMazeRequestSchema(CamelCaseSchema):
    stars = fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(1, 5, error="Choose {min} to {max} stars."),
    )


class MazeRatingSchema(CamelCaseSchema):
    my_stars = fields.Integer(required=True)
    rating_average = fields.Float(required=True)
    rating_count = fields.Integer(required=True)
