from typing import Any

from marshmallow import ValidationError, fields, validate

from shapeshore.maze_runs.replay import MAX_MOVE_COUNT, MAX_RUN_MS, Move
from shapeshore.mazes.layout import Direction


class MoveField(fields.Raw):
    """A `[direction, elapsedMs]` pair. OpenAPI 3.0 has no tuple type, hence the metadata."""

    def __init__(self) -> None:
        directions = [str(direction) for direction in Direction]
        items = {"oneOf": [{"type": "string", "enum": directions}, {"type": "integer"}]}
        super().__init__(metadata={"type": "array", "items": items, "minItems": 2, "maxItems": 2})

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Move:
        match value:
            case [str(name), elapsed_ms] if name in list(Direction) and type(elapsed_ms) is int:
                if elapsed_ms > MAX_RUN_MS:
                    raise ValidationError(f"A run can last up to {MAX_RUN_MS // 60_000} minutes.")
                return Direction(name), elapsed_ms
        raise ValidationError("Each move needs a direction and a time.")


class Moves(fields.List[Any]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            MoveField(),
            validate=validate.Length(max=MAX_MOVE_COUNT, error="A run can have up to {max} moves."),
            **kwargs,
        )
