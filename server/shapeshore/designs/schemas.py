import unicodedata
from typing import Any

from marshmallow import fields, post_load, validate

from shapeshore.accounts.schemas import UserSchema
from shapeshore.api.fields import StrictBoolean, StrictFloat, Text, Timestamp, VisibleText
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.designs.models import MAX_TITLE_LENGTH, DesignStatus, Visibility
from shapeshore.designs.types import SaveRequest, ThumbnailOutcome
from shapeshore.scenes.types import Module
from shapeshore.sync.conflicts import DeleteOutcome, SaveOutcome
from shapeshore.sync.schemas import (
    REVISION_RANGE,
    ChangePageSchema,
    MutationRequestSchema,
    SaveRequestSchema,
)

MIN_SHARED_TITLE_LENGTH = 3
MAX_DESCRIPTION_LENGTH = 300
MAX_TAG_COUNT = 5
MIN_TAG_LENGTH = 2
MAX_TAG_LENGTH = 20

# Above the extent of any valid scene at the largest export scale, so that no save is refused.
_EXTENT_RANGE = validate.Range(0, 10**12)
_MEDIA_KEY_MESSAGE = "Not a valid media key."


class Tag(VisibleText):
    def normalize_text(self, text: str) -> str:
        """Lower the case, collapse spaces and drop a leading '#'."""
        words = super().normalize_text(text).lstrip("# ").lower().split()
        return unicodedata.normalize("NFC", " ".join(words))


class BoundsSchema(CamelCaseSchema):
    x = StrictFloat(required=True, validate=_EXTENT_RANGE)
    y = StrictFloat(required=True, validate=_EXTENT_RANGE)
    z = StrictFloat(required=True, validate=_EXTENT_RANGE)


class ShareSchema(CamelCaseSchema):
    """The shared version of a design, as its owner sees it."""

    title = fields.String(required=True, attribute="shared_snapshot.title")
    description = fields.String(required=True, attribute="shared_snapshot.description")
    tags = fields.List(fields.String(), required=True, attribute="shared_snapshot.tags")
    visibility = fields.Enum(Visibility, by_value=fields.String, required=True)
    class_id = fields.UUID(required=True, allow_none=True)
    allow_remix = fields.Boolean(required=True)
    shared_at = Timestamp(required=True)
    has_unshared_changes = fields.Boolean(required=True)
    can_unhide = fields.Boolean(required=True, attribute="can_owner_unhide")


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
    remix_of_id = fields.UUID(required=True, allow_none=True)
    required_class_id = fields.UUID(
        required=True,
        allow_none=True,
        attribute="remix_class_id",
        metadata={"description": "The only audience of a remix of a class-only design."},
    )
    share = fields.Nested(ShareSchema, required=True, allow_none=True)
    created_at = Timestamp(required=True)
    updated_at = Timestamp(required=True)


class SaveDesignRequestSchema(SaveRequestSchema):
    module = fields.Enum(Module, by_value=fields.String, required=True)
    title = Text(
        1,
        MAX_TITLE_LENGTH,
        required=True,
        message=f"Your design's name needs 1 to {MAX_TITLE_LENGTH} characters.",
    )
    scene_file_key = Text(1, 255, required=True, message=_MEDIA_KEY_MESSAGE)
    bounds_mm = fields.Nested(BoundsSchema, required=True)
    duplicate_of_id = fields.UUID(
        allow_none=True,
        metadata={"description": "A duplicate earns no XP, and keeps its source's remix credit."},
    )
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
        validate=REVISION_RANGE,
        metadata={"description": "The revision that the thumbnail shows."},
    )
    thumbnail_key = Text(1, 255, required=True, message=_MEDIA_KEY_MESSAGE)


class SaveThumbnailResponseSchema(CamelCaseSchema):
    outcome = fields.Enum(ThumbnailOutcome, by_value=fields.String, required=True)


class ShareDesignRequestSchema(MutationRequestSchema):
    title = VisibleText(
        MIN_SHARED_TITLE_LENGTH,
        MAX_TITLE_LENGTH,
        required=True,
        message=f"Your title needs {MIN_SHARED_TITLE_LENGTH} to {MAX_TITLE_LENGTH} characters.",
    )
    description = Text(
        0,
        MAX_DESCRIPTION_LENGTH,
        load_default="",
        message=f"Your description can have up to {MAX_DESCRIPTION_LENGTH} characters.",
    )
    tags = fields.List(
        Tag(
            MIN_TAG_LENGTH,
            MAX_TAG_LENGTH,
            message=f"Each tag needs {MIN_TAG_LENGTH} to {MAX_TAG_LENGTH} characters.",
        ),
        load_default=list,
        validate=validate.Length(max=MAX_TAG_COUNT, error="You can add up to {max} tags."),
    )
    visibility = fields.Enum(Visibility, by_value=fields.String, required=True)
    class_id = fields.UUID(
        allow_none=True, metadata={"description": "Needed only by a member of several classes."}
    )
    allow_remix = StrictBoolean(required=True)
    cover_key = Text(
        1,
        255,
        allow_none=True,
        message=_MEDIA_KEY_MESSAGE,
        metadata={"description": "An uploaded thumbnail; null for the design's own."},
    )
    revision = fields.Integer(
        strict=True,
        validate=REVISION_RANGE,
        metadata={"description": "If given, the share is refused unless this is still current."},
    )

    @post_load
    def remove_duplicate_tags(self, values: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return values | {"tags": list(dict.fromkeys(values["tags"]))}


class DesignResponseSchema(CamelCaseSchema):
    design = fields.Nested(DesignSchema, required=True)


class DeleteDesignResponseSchema(CamelCaseSchema):
    outcome = fields.Enum(DeleteOutcome, by_value=fields.String, required=True)
    design = fields.Nested(DesignSchema, required=True, allow_none=True)


class DesignChangesResponseSchema(ChangePageSchema):
    designs = fields.List(fields.Nested(DesignSchema), required=True)
