from marshmallow import fields

from shapeshore.accounts.models import AccountType
from shapeshore.api.fields import Timestamp
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.challenges.schemas import CriterionResultSchema, ReflectionSchema
from shapeshore.challenges.template_schemas import CriterionSchema
from shapeshore.classes.models import MemberStatus
from shapeshore.mazes.schemas import MazeContentSchema
from shapeshore.scenes.types import Module
from shapeshore.visibility.schemas import MakerSchema


class StudentRowSchema(MakerSchema):
    account_type = fields.Enum(AccountType, by_value=fields.String, required=True)
    status = fields.Enum(MemberStatus, by_value=fields.String, required=True)
    label = fields.String(required=True)
    joined_at = Timestamp(required=True)
    completed_count = fields.Integer(required=True, metadata={"description": "0 while pending."})
    last_active_at = Timestamp(required=True, allow_none=True)
    login_code = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "Null unless the caller manages this class account's sign-in."},
    )
    login_delayed_until = Timestamp(
        required=True, allow_none=True, metadata={"description": "Null unless it is in the future."}
    )


class StudentTableSchema(CamelCaseSchema):
    students = fields.List(fields.Nested(StudentRowSchema), required=True)


class ViewableDesignSchema(CamelCaseSchema):
    id = fields.UUID(required=True, allow_none=True)
    title = fields.String(required=True)
    module = fields.Enum(Module, by_value=fields.String, required=True)
    scene_path = fields.String(required=True)
    thumbnail_path = fields.String(required=True, allow_none=True)


class StudentDesignSchema(ViewableDesignSchema):
    updated_at = Timestamp(required=True)


class StudentPostSchema(ViewableDesignSchema):
    description = fields.String(required=True)
    shared_at = Timestamp(required=True)
    is_hidden = fields.Boolean(required=True)


class StudentMazeSchema(MazeContentSchema):
    play_count = fields.Integer(required=True)
    published_at = Timestamp(required=True)
    is_hidden = fields.Boolean(required=True)


class StudentSubmissionSchema(CamelCaseSchema):
    id = fields.Integer(required=True)
    title = fields.String(required=True, metadata={"description": "The challenge's title."})
    design = fields.Nested(
        ViewableDesignSchema,
        required=True,
        allow_none=True,
        metadata={"description": "As it was handed in. Null once the design is deleted."},
    )
    criteria = fields.List(fields.Nested(CriterionSchema), required=True)
    results = fields.List(fields.Nested(CriterionResultSchema), required=True)
    has_star = fields.Boolean(required=True)
    reflection = fields.Nested(ReflectionSchema, required=True)
    submitted_at = Timestamp(required=True)


class StudentCommentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    body = fields.String(required=True)
    design_title = fields.String(
        required=True, allow_none=True, metadata={"description": "Null unless it is still shared."}
    )
    created_at = Timestamp(required=True)
    is_hidden = fields.Boolean(required=True)


class _PageSchema(CamelCaseSchema):
    next_cursor = fields.String(required=True, allow_none=True)


class StudentDesignPageSchema(_PageSchema):
    items = fields.List(fields.Nested(StudentDesignSchema), required=True)


class StudentSubmissionPageSchema(_PageSchema):
    items = fields.List(fields.Nested(StudentSubmissionSchema), required=True)


class StudentPostPageSchema(_PageSchema):
    items = fields.List(fields.Nested(StudentPostSchema), required=True)


class StudentMazePageSchema(_PageSchema):
    items = fields.List(fields.Nested(StudentMazeSchema), required=True)


class StudentCommentPageSchema(_PageSchema):
    items = fields.List(fields.Nested(StudentCommentSchema), required=True)
