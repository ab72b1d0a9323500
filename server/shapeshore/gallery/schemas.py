import re
from collections.abc import Mapping
from typing import Any

from marshmallow import fields, post_load, pre_load, validate

from shapeshore.api.fields import Text, Timestamp
from shapeshore.api.pagination import MAX_PAGE_SIZE
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.designs.schemas import BoundsSchema, Tag
from shapeshore.gallery.types import GalleryQuery, SortKey, Tab
from shapeshore.scenes.types import Module
from shapeshore.sync.schemas import MutationRequestSchema
from shapeshore.visibility.policy import CommentMode
from shapeshore.visibility.schemas import MakerSchema

DEFAULT_PAGE_SIZE = 24
MAX_SEARCH_LENGTH = 100
_SEARCH_MESSAGE = f"Please search with up to {MAX_SEARCH_LENGTH} letters or numbers."
# 17 digits of microseconds stay within the range of datetime.
_CURSOR_PATTERN = re.compile(r"([0-9]{1,17})\.([0-9]{1,18})")


class GalleryCursor(fields.String):
    default_error_messages = {"invalid": "Not a valid cursor."}  # noqa: RUF012

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return f"{value.major}.{value.minor}" if value else None

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        match = _CURSOR_PATTERN.fullmatch(super()._deserialize(value, *args, **kwargs))
        if match is None:
            raise self.make_error("invalid")
        return SortKey(int(match[1]), int(match[2]))


class GalleryQuerySchema(CamelCaseSchema):
    tab = fields.Enum(Tab, by_value=fields.String, load_default=Tab.NEW)
    q = Text(
        0,
        MAX_SEARCH_LENGTH,
        message=_SEARCH_MESSAGE,
        metadata={"description": "Words that must all occur in the title or the tags."},
    )
    tag = Tag(0, MAX_SEARCH_LENGTH, message=_SEARCH_MESSAGE)
    module = fields.Enum(Module, by_value=fields.String)
    author_id = fields.UUID()
    challenge_id = fields.UUID()
    remix_of_id = fields.UUID()
    cursor = GalleryCursor(metadata={"description": "A previous nextCursor of the same tab."})
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )

    @pre_load
    def drop_empty_parameters(self, values: Mapping[str, str], **kwargs: Any) -> dict[str, str]:
        return {name: value for name, value in values.items() if value}

    @post_load
    def build_query(self, values: dict[str, Any], **kwargs: Any) -> GalleryQuery:
        return GalleryQuery(**values)


class CardSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    module = fields.Enum(Module, by_value=fields.String, required=True)
    thumbnail_path = fields.String(required=True, allow_none=True)
    author = fields.Nested(MakerSchema, required=True)
    like_count = fields.Integer(required=True)
    is_liked = fields.Boolean(required=True)
    is_featured = fields.Boolean(required=True)
    shared_at = Timestamp(required=True)


class GalleryPageSchema(CamelCaseSchema):
    designs = fields.List(fields.Nested(CardSchema), required=True)
    next_cursor = GalleryCursor(required=True, allow_none=True)


class TagSuggestionsQuerySchema(CamelCaseSchema):
    q = Tag(0, MAX_SEARCH_LENGTH, message=_SEARCH_MESSAGE, load_default="")


class TagSuggestionsSchema(CamelCaseSchema):
    tags = fields.List(fields.String(), required=True)


class RemixCreditSchema(CamelCaseSchema):
    id = fields.UUID(required=True, allow_none=True)
    title = fields.String(required=True, allow_none=True)
    author = fields.Nested(MakerSchema, required=True)


class ChallengeLinkSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)


class DesignPermissionsSchema(CamelCaseSchema):
    is_owner = fields.Boolean(required=True)
    can_remix = fields.Boolean(required=True)
    comment_mode = fields.Enum(CommentMode, by_value=fields.String, required=True)
    can_report = fields.Boolean(required=True)
    can_moderate = fields.Boolean(required=True)
    hide_class_id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "The class through which the viewer, a teacher, may hide it."},
    )


class SharedDesignSchema(CardSchema):
    version = fields.String(required=True, metadata={"description": "Changes with the content."})
    description = fields.String(required=True)
    tags = fields.List(fields.String(), required=True)
    bounds_mm = fields.Nested(BoundsSchema, required=True)
    scene_path = fields.String(required=True)
    allow_remix = fields.Boolean(required=True)
    comment_count = fields.Integer(required=True)
    remix_count = fields.Integer(required=True)
    remix_of = fields.Nested(RemixCreditSchema, required=True, allow_none=True)
    challenge = fields.Nested(ChallengeLinkSchema, required=True, allow_none=True)
    permissions = fields.Nested(DesignPermissionsSchema, required=True)


class RemixRequestSchema(MutationRequestSchema):
    design_id = fields.UUID(required=True, metadata={"description": "The id of the new draft."})


class MakerProfileSchema(MakerSchema):
    shared_count = fields.Integer(required=True)
    can_block = fields.Boolean(required=True)
