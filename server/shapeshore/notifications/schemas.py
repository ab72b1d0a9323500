from marshmallow import fields, validate

from shapeshore.api.fields import Timestamp
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.challenges.schemas import ImagePath
from shapeshore.mazes.schemas import MazeContentSchema
from shapeshore.notifications.models import NotificationType
from shapeshore.visibility.schemas import MakerSchema

MAX_READ_ID_COUNT = 500


class NotificationChallengeSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True, attribute="template.title")
    illustration_path = ImagePath(required=True, attribute="template.illustration_hash")


class NotificationCompetitionSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    theme = fields.String(required=True)
    art_id = fields.String(required=True)


class NotificationSchema(CamelCaseSchema):
    id = fields.UUID(required=True, metadata={"description": "For likes, that of the newest."})
    type = fields.Enum(NotificationType, by_value=fields.String, required=True)
    design_id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "Null when the viewer cannot open the design."},
    )
    design_title = fields.String(required=True, allow_none=True)
    thumbnail_path = fields.String(required=True, allow_none=True)
    actors = fields.List(
        fields.Nested(MakerSchema), required=True, metadata={"description": "The newest three."}
    )
    actor_count = fields.Integer(required=True)
    comment_body = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "Null unless the item is a comment."},
    )
    class_id = fields.UUID(required=True, allow_none=True)
    class_name = fields.String(required=True, allow_none=True)
    challenge = fields.Nested(NotificationChallengeSchema, required=True, allow_none=True)
    maze = fields.Nested(
        MazeContentSchema,
        required=True,
        allow_none=True,
        metadata={"description": "The recipient's own maze, or that of a maze challenge."},
    )
    competition = fields.Nested(NotificationCompetitionSchema, required=True, allow_none=True)
    placement = fields.Integer(
        required=True, allow_none=True, metadata={"description": "Set in a winner's result."}
    )
    is_read = fields.Boolean(required=True)
    created_at = Timestamp(required=True)


class UnreadCountSchema(CamelCaseSchema):
    unread_count = fields.Integer(required=True)


class NotificationListResponseSchema(UnreadCountSchema):
    notifications = fields.List(fields.Nested(NotificationSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class ReadNotificationsRequestSchema(CamelCaseSchema):
    ids = fields.List(fields.UUID(), required=True, validate=validate.Length(max=MAX_READ_ID_COUNT))
