from datetime import date
from typing import Any

from marshmallow import fields, post_load, validate

from shapeshore.accounts.schemas import UserSchema
from shapeshore.api.fields import Timestamp, VisibleText, build_error_messages
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.competitions.models import MAX_PLACEMENT, CompetitionStatus, EntryStatus
from shapeshore.competitions.themes import THEMES
from shapeshore.competitions.types import CompetitionFields, EntryAudience
from shapeshore.designs.models import MAX_TITLE_LENGTH
from shapeshore.visibility.schemas import MakerSchema

MIN_TEXT_LENGTH = 3
MAX_THEME_LENGTH = 40
MAX_DESCRIPTION_LENGTH = 200
_MONTH_MESSAGE = "Choose a month."


def _build_text_field(max_length: int) -> VisibleText:
    message = f"Use {MIN_TEXT_LENGTH} to {max_length} letters."
    return VisibleText(MIN_TEXT_LENGTH, max_length, message=message, required=True)


class CompetitionEntrySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    competition_id = fields.UUID(required=True)
    design_id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "Set for the entrant only."}
    )
    title = fields.String(
        required=True, allow_none=True, metadata={"description": "Null if the design is deleted."}
    )
    version = fields.String(required=True, allow_none=True)
    thumbnail_path = fields.String(required=True, allow_none=True)
    scene_path = fields.String(required=True, allow_none=True)
    author = fields.Nested(MakerSchema, required=True)
    is_own = fields.Boolean(required=True)
    status = fields.Enum(EntryStatus, by_value=fields.String, required=True)
    placement = fields.Integer(required=True, allow_none=True)
    hide_class_id = fields.UUID(required=True, allow_none=True)


class CompetitionEntryPageSchema(CamelCaseSchema):
    entries = fields.List(fields.Nested(CompetitionEntrySchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class WinnerSchema(CamelCaseSchema):
    placement = fields.Integer(required=True)
    author = fields.Nested(MakerSchema, required=True)
    entry = fields.Nested(
        CompetitionEntrySchema,
        required=True,
        allow_none=True,
        metadata={"description": "Null when the viewer may see the place only."},
    )


class CompetitionSchema(CamelCaseSchema):
    id = fields.UUID(required=True, attribute="competition.id")
    month = fields.Function(
        lambda view: f"{view.competition.month:%Y-%m}", required=True, metadata={"type": "string"}
    )
    theme = fields.String(required=True, attribute="competition.theme")
    description = fields.String(required=True, attribute="competition.description")
    art_id = fields.String(required=True, attribute="competition.art_id")
    closes_at = Timestamp(required=True, attribute="competition.closes_at")
    status = fields.Enum(
        CompetitionStatus, by_value=fields.String, required=True, attribute="competition.status"
    )
    entry_count = fields.Integer(required=True, metadata={"description": "Counted per viewer."})
    my_entry = fields.Nested(CompetitionEntrySchema, required=True, allow_none=True)
    winners = fields.List(fields.Nested(WinnerSchema), required=True)
    can_enter = fields.Boolean(required=True)
    entry_audience = fields.Enum(
        EntryAudience,
        by_value=fields.String,
        required=True,
        metadata={"description": "Who would see an entry that the viewer made now."},
    )


class CompetitionPageSchema(CamelCaseSchema):
    competitions = fields.List(fields.Nested(CompetitionSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class EnterCompetitionRequestSchema(CamelCaseSchema):
    design_id = fields.UUID(required=True)
    title = _build_text_field(MAX_TITLE_LENGTH)


class EnterCompetitionResponseSchema(CamelCaseSchema):
    entry = fields.Nested(CompetitionEntrySchema, required=True)
    xp_awarded = fields.Integer(required=True)
    user = fields.Nested(UserSchema, required=True)


class SaveCompetitionRequestSchema(CamelCaseSchema):
    month = fields.String(
        required=True,
        validate=validate.Regexp(r"^2[0-9]{3}-(0[1-9]|1[0-2])(?!\n)$", error=_MONTH_MESSAGE),
        error_messages=build_error_messages(_MONTH_MESSAGE),
    )
    theme = _build_text_field(MAX_THEME_LENGTH)
    description = _build_text_field(MAX_DESCRIPTION_LENGTH)
    art_id = fields.String(
        required=True, validate=validate.OneOf([theme.art_id for theme in THEMES])
    )
    closes_at = Timestamp(required=True)

    @post_load
    def build_arguments(self, values: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        month = date.fromisoformat(f"{values.pop('month')}-01")
        return {"month": month, "fields": CompetitionFields(**values)}


class PlacementRequestSchema(CamelCaseSchema):
    placement = fields.Integer(
        required=True, strict=True, allow_none=True, validate=validate.Range(1, MAX_PLACEMENT)
    )
    version = fields.String(required=True, metadata={"description": "The reviewed version."})
