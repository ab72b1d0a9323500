from typing import Any

from marshmallow import fields, post_load, validate

from shapeshore.accounts.schemas import UserSchema
from shapeshore.api.fields import StrictBoolean, StrictFloat, Text, Timestamp
from shapeshore.api.pagination import MAX_PAGE_SIZE
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.designs.models import MAX_TITLE_LENGTH, DesignStatus
from shapeshore.designs.types import DeleteOutcome, SaveOutcome, SaveRequest, ThumbnailOutcome
from shapeshore.scenes.types import Module

_REVISION_RANGE = validate.Range(0, 2**31 - 1)
_EXTENT_RANGE = validate.Range(0, 1_000_000)
_MEDIA_KEY_MESSAGE = "Not a valid media key."


class BoundsSchema(CamelCaseSchema):
    x = StrictFloat(required=True, validate=_EXTENT_RANGE)
    y = StrictFloat(required=True, validate=_EXTENT_RANGE)
    z = StrictFloat(required=True, validate=_EXTENT_RANGE)


class DesignSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    module = fields.Enum(Module, by_value=fields.String, required=True)
    title = fields.String(required=True)
    status = fields.Enum(DesignStatus, by_value=fields.String, required=True)
    revision = fields.Integer(required=True)
    scene_file_key = fields.String(required=True)
    thumbnail_key = fields.String(required=True, allow_none=True)
    bounds_mm = fields.Nested(BoundsSchema, required=True)
    challenge_id = fields.UUID(required=True, allow_none=True)
    created_at = Timestamp(required=True)
    updated_at = Timestamp(required=True)


class SaveDesignRequestSchema(CamelCaseSchema):
    mutation_id = fields.UUID(required=True)
    base_revision = fields.Integer(
        required=True,
        strict=True,
        validate=_REVISION_RANGE,
        metadata={"description": "The revision that was edited; 0 if never uploaded."},
    )
    module = fields.Enum(Module, by_value=fields.String, required=True)
    title = Text(
        1,
        MAX_TITLE_LENGTH,
        required=True,
        message=f"Your design's name needs 1 to {MAX_TITLE_LENGTH} characters.",
    )
    scene_file_key = Text(1, 255, required=True, message=_MEDIA_KEY_MESSAGE)
    bounds_mm = fields.Nested(BoundsSchema, required=True)
    updated_at = Timestamp(required=True)
    is_duplicate = StrictBoolean(metadata={"description": "A duplicate earns no first-save XP."})
    challenge_id = fields.UUID(
        allow_none=True,
        metadata={"description": "Links an unlinked design; ignored unless the challenge is open."},
    )

    @post_load
    def build_request(self, values: dict[str, Any], **kwargs: Any) -> SaveRequest:
        return SaveRequest(**values)


class SaveDesignResponseSchema(CamelCaseSchema):
    outcome = fields.Enum(SaveOutcome, by_value=fields.String, required=True)
    design = fields.Nested(DesignSchema, required=True, allow_none=True)
    conflict_copy = fields.Nested(DesignSchema, required=True, allow_none=True)
    xp_awarded = fields.Integer(required=True)
    user = fields.Nested(UserSchema, required=True)


class SaveThumbnailRequestSchema(CamelCaseSchema):
    revision = fields.Integer(
        required=True,
        strict=True,
        validate=_REVISION_RANGE,
        metadata={"description": "The revision that the thumbnail shows."},
    )
    thumbnail_key = Text(1, 255, required=True, message=_MEDIA_KEY_MESSAGE)


class SaveThumbnailResponseSchema(CamelCaseSchema):
    outcome = fields.Enum(ThumbnailOutcome, by_value=fields.String, required=True)


class DeleteDesignQuerySchema(CamelCaseSchema):
    mutation_id = fields.UUID(required=True)
    base_revision = fields.Integer(required=True, validate=_REVISION_RANGE)


class DeleteDesignResponseSchema(CamelCaseSchema):
    outcome = fields.Enum(DeleteOutcome, by_value=fields.String, required=True)
    design = fields.Nested(DesignSchema, required=True, allow_none=True)


class DesignChangesQuerySchema(CamelCaseSchema):
    cursor = fields.String(
        load_default="", metadata={"description": "A previous nextCursor; empty for all changes."}
    )
    limit = fields.Integer(load_default=MAX_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE))


class DesignChangesResponseSchema(CamelCaseSchema):
    designs = fields.List(fields.Nested(DesignSchema), required=True)
    deleted_ids = fields.List(fields.UUID(), required=True)
    next_cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)
