from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from shapeshore.accounts.schemas import UserSchema
from shapeshore.api.fields import Text, Timestamp, VisibleText
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.designs.models import MAX_TITLE_LENGTH, Visibility
from shapeshore.designs.schemas import MIN_SHARED_TITLE_LENGTH
from shapeshore.maze_runs.fields import Moves
from shapeshore.mazes.layout import (
    MAX_COIN_COUNT,
    MAX_SIDE_LENGTH,
    MIN_SIDE_LENGTH,
    OPEN_CELL,
    WALL_CELL,
    Grid,
    Theme,
)
from shapeshore.mazes.models import MazeStatus
from shapeshore.mazes.types import MazeTab
from shapeshore.sync.conflicts import DeleteOutcome, SaveOutcome
from shapeshore.sync.schemas import (
    REVISION_RANGE,
    ChangePageSchema,
    MutationRequestSchema,
    SaveRequestSchema,
)
from shapeshore.visibility.schemas import MakerSchema

_SIDE_RANGE = validate.Range(
    MIN_SIDE_LENGTH, MAX_SIDE_LENGTH, error="A maze is {min} to {max} squares along each side."
)


class MazeCellSchema(CamelCaseSchema):
    x = fields.Integer(required=True, strict=True)
    y = fields.Integer(required=True, strict=True)


class MazeLayoutSchema(CamelCaseSchema):
    width = fields.Integer(required=True, strict=True, validate=_SIDE_RANGE)
    height = fields.Integer(required=True, strict=True, validate=_SIDE_RANGE)
    cells = fields.String(
        required=True, metadata={"description": "Row-major, from the top: 0 is open, 1 is a wall."}
    )
    start = fields.Nested(MazeCellSchema, required=True)
    exit = fields.Nested(MazeCellSchema, required=True)
    coins = fields.List(
        fields.Nested(MazeCellSchema),
        required=True,
        validate=validate.Length(max=MAX_COIN_COUNT, error="A maze can hold up to {max} coins."),
    )
    theme = fields.String(required=True, validate=validate.OneOf([str(theme) for theme in Theme]))

    @validates_schema
    def check_grid(self, layout: dict[str, Any], **kwargs: Any) -> None:
        """A draft need not have a path, so that is checked only by publishing."""
        grid = Grid.from_layout(layout)
        if len(grid.cells) != grid.width * grid.height:
            raise ValidationError("The maze's squares don't match its size.")
        if not set(grid.cells) <= {OPEN_CELL, WALL_CELL}:
            raise ValidationError("Each square must be a path or a wall.")
        markers = [("The start", grid.start), ("The exit", grid.exit)]
        for name, cell in markers + [("A coin", coin) for coin in grid.coins]:
            if not grid.contains_cell(cell):
                raise ValidationError(f"{name} can't be outside the maze.")
            if not grid.is_open(cell):
                raise ValidationError(f"{name} can't be on a wall.")
        if grid.start == grid.exit:
            raise ValidationError("The start can't be on the exit.")
        if len(set(grid.coins) - {grid.start, grid.exit}) < len(grid.coins):
            raise ValidationError("Each coin needs a square of its own.")


class MazeContentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    layout = fields.Nested(MazeLayoutSchema, required=True)


class MazeSummarySchema(MazeContentSchema):
    is_featured = fields.Boolean(required=True)
    rating_average = fields.Float(required=True, allow_none=True)
    rating_count = fields.Integer(required=True)
    play_count = fields.Integer(required=True)
    completion_rate = fields.Float(
        required=True, allow_none=True, metadata={"description": "0 to 1; null with no plays."}
    )
    best_ms = fields.Integer(required=True, allow_none=True)


class OwnMazeSchema(MazeSummarySchema):
    """A maze as its owner sees it. A change of its totals does not appear in the change feed."""

    status = fields.Enum(MazeStatus, by_value=fields.String, required=True)
    revision = fields.Integer(required=True)
    visibility = fields.Enum(Visibility, by_value=fields.String, required=True, allow_none=True)
    class_id = fields.UUID(required=True, allow_none=True)
    can_unhide = fields.Boolean(required=True, attribute="can_owner_unhide")
    creator_best_ms = fields.Integer(required=True, allow_none=True)
    published_at = Timestamp(required=True, allow_none=True)
    created_at = Timestamp(required=True)
    updated_at = Timestamp(required=True)


class SaveMazeRequestSchema(SaveRequestSchema):
    title = Text(
        1,
        MAX_TITLE_LENGTH,
        required=True,
        message=f"Your maze's name needs 1 to {MAX_TITLE_LENGTH} characters.",
    )
    layout = fields.Nested(MazeLayoutSchema, required=True)


class SaveMazeResponseSchema(CamelCaseSchema):
    outcome = fields.Enum(SaveOutcome, by_value=fields.String, required=True)
    maze = fields.Nested(OwnMazeSchema, required=True, allow_none=True)
    conflict_copy = fields.Nested(OwnMazeSchema, required=True, allow_none=True)


class DeleteMazeResponseSchema(CamelCaseSchema):
    outcome = fields.Enum(DeleteOutcome, by_value=fields.String, required=True)
    maze = fields.Nested(OwnMazeSchema, required=True, allow_none=True)


class MazeChangesResponseSchema(ChangePageSchema):
    mazes = fields.List(fields.Nested(OwnMazeSchema), required=True)


class PublishMazeRequestSchema(MutationRequestSchema):
    title = VisibleText(
        MIN_SHARED_TITLE_LENGTH,
        MAX_TITLE_LENGTH,
        required=True,
        message=f"Your title needs {MIN_SHARED_TITLE_LENGTH} to {MAX_TITLE_LENGTH} characters.",
    )
    visibility = fields.Enum(Visibility, by_value=fields.String, required=True)
    class_id = fields.UUID(
        allow_none=True, metadata={"description": "Needed only by a member of several classes."}
    )
    moves = Moves(required=True)
    revision = fields.Integer(
        strict=True,
        validate=REVISION_RANGE,
        metadata={"description": "If given, publishing is refused unless this is still current."},
    )


class OwnMazeResponseSchema(CamelCaseSchema):
    maze = fields.Nested(OwnMazeSchema, required=True)


class PublishMazeResponseSchema(OwnMazeResponseSchema):
    xp_awarded = fields.Integer(required=True)
    user = fields.Nested(UserSchema, required=True)


class MazeListQuerySchema(PageQuerySchema):
    tab = fields.Enum(MazeTab, by_value=fields.String, load_default=MazeTab.FEATURED)


class MazeCardSchema(MazeSummarySchema):
    author = fields.Nested(MakerSchema, required=True)
    is_own = fields.Boolean(required=True)
    my_best_ms = fields.Integer(required=True, allow_none=True)


class MazePageSchema(CamelCaseSchema):
    mazes = fields.List(fields.Nested(MazeCardSchema), required=True)
    next_cursor = fields.String(
        required=True, allow_none=True, metadata={"description": "Null on Popular and Hardest."}
    )


class RecordedRunSchema(CamelCaseSchema):
    time_ms = fields.Integer(required=True)
    moves = Moves(required=True)


class MazePermissionsSchema(CamelCaseSchema):
    can_rate = fields.Boolean(required=True)
    can_report = fields.Boolean(required=True)
    can_moderate = fields.Boolean(required=True)
    can_feature = fields.Boolean(required=True)
    hide_class_id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "A class through which the viewer, its teacher, can hide it."},
    )


class MazeDetailSchema(MazeCardSchema):
    visibility = fields.Enum(Visibility, by_value=fields.String, required=True)
    creator_best_ms = fields.Integer(required=True)
    my_stars = fields.Integer(required=True, allow_none=True)
    my_best_run = fields.Nested(RecordedRunSchema, required=True, allow_none=True)
    permissions = fields.Nested(MazePermissionsSchema, required=True)
