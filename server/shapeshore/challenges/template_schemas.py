"""The format of a library file. The API serves its nested parts unchanged."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from shapeshore.api.fields import StrictFloat
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.challenges.models import Difficulty
from shapeshore.scenes.types import Module
from shapeshore.scenes.validation import MAX_EXPORT_SCALE, MIN_EXPORT_SCALE

MAX_CRITERION_COUNT = 5
IDENTIFIER = validate.Regexp(r"^[A-Za-z0-9_-]{1,64}$")

# A rule of these types also takes `min`, `max` or both.
_RANGE_RULE_TYPES = {"size", "voxelCount", "colorCount", "shapeCount", "shapeKindCount"}
_PARAMETERS_BY_RULE_TYPE: dict[str, set[str]] = {
    "size": {"axis"},
    "voxelCount": set(),
    "colorCount": set(),
    "connected": set(),
    "flatBase": {"min_area"},
    "staticStability": set(),
    "mirrorSymmetry": set(),
    "throughHole": {"min_size"},
    "openCavity": {"min_width", "min_depth"},
    "clearSpan": {"min_length", "min_height"},
    "shapeCount": set(),
    "shapeKindCount": set(),
    "shapeUsed": {"shape", "min"},
    "hasText": set(),
    "partUsed": {"kind", "part_ids"},
    "colorUsed": {"kind", "color_ids"},
    "accessoryCount": {"min"},
}
_RULE_TYPES_BY_MODULE = {
    Module.BLOCKER: {
        "size",
        "voxelCount",
        "colorCount",
        "connected",
        "flatBase",
        "staticStability",
        "mirrorSymmetry",
        "throughHole",
        "openCavity",
        "clearSpan",
    },
    Module.SHAPER: {
        "size",
        "shapeCount",
        "shapeKindCount",
        "shapeUsed",
        "colorCount",
        "hasText",
        "connected",
        "staticStability",
    },
    Module.CHARACTER: {"size", "partUsed", "colorUsed", "accessoryCount"},
}


def _build_text_field(max_length: int) -> fields.String:
    return fields.String(required=True, validate=validate.Length(1, max_length))


def _build_count_field() -> fields.Integer:
    return fields.Integer(strict=True, validate=validate.Range(min=1))


def _build_id_list_field() -> fields.List[str]:
    return fields.List(fields.String(validate=IDENTIFIER), validate=validate.Length(min=1))


def _check_unique_ids(items: list[dict[str, Any]]) -> None:
    ids = [item["id"] for item in items]
    if len(set(ids)) != len(ids):
        raise ValidationError(f"ids must be unique, got {ids}")


def check_rule_types(template: dict[str, Any]) -> None:
    allowed_types = _RULE_TYPES_BY_MODULE[template["module"]]
    types = {item["rule"]["type"] for item in template["criteria"] if item["rule"]}
    if not types <= allowed_types:
        raise ValidationError(
            f"rule types must be in {sorted(allowed_types)}, got {sorted(types)}", "criteria"
        )


class RuleSchema(CamelCaseSchema):
    type = fields.String(required=True, validate=validate.OneOf(list(_PARAMETERS_BY_RULE_TYPE)))
    axis = fields.String(validate=validate.OneOf(["height", "length", "width"]))
    min = _build_count_field()
    max = _build_count_field()
    min_area = _build_count_field()
    min_size = _build_count_field()
    min_width = _build_count_field()
    min_depth = _build_count_field()
    min_length = _build_count_field()
    min_height = _build_count_field()
    shape = fields.String(validate=validate.OneOf(["cube", "sphere", "cylinder", "cone", "torus"]))
    kind = fields.String(validate=validate.OneOf(["body", "head", "hair", "outfit", "accessories"]))
    part_ids = _build_id_list_field()
    color_ids = _build_id_list_field()

    @validates_schema
    def check_parameters(self, rule: dict[str, Any], **kwargs: Any) -> None:
        names = set(rule) - {"type"}
        if rule["type"] in _RANGE_RULE_TYPES:
            bounds = [rule[name] for name in ("min", "max") if name in rule]
            if not bounds or bounds != sorted(bounds):
                raise ValidationError(f"rule needs min, max or min <= max, got {rule}")
            names -= {"min", "max"}
        expected_names = _PARAMETERS_BY_RULE_TYPE[rule["type"]]
        if names != expected_names:
            raise ValidationError(f"rule parameters must be {sorted(expected_names)}, got {rule}")


class CriterionSchema(CamelCaseSchema):
    id = fields.String(required=True, validate=IDENTIFIER)
    text = _build_text_field(120)
    rule = fields.Nested(
        RuleSchema,
        required=True,
        allow_none=True,
        metadata={"description": "Null for a criterion that the user ticks."},
    )


class IdeaSchema(CamelCaseSchema):
    id = fields.String(required=True, validate=IDENTIFIER)
    label = _build_text_field(24)
    icon = fields.String(required=True, validate=IDENTIFIER)


class CurriculumSchema(CamelCaseSchema):
    england = fields.List(_build_text_field(200), required=True)
    australia = fields.List(_build_text_field(200), required=True)
    ngss = fields.List(_build_text_field(200), required=True)


class TemplatePersonSchema(CamelCaseSchema):
    portrait_id = fields.String(required=True, validate=IDENTIFIER)
    label = _build_text_field(40)
    quote = _build_text_field(90)


class TemplateFileSchema(CamelCaseSchema):
    slug = fields.String(required=True, validate=IDENTIFIER)
    title = _build_text_field(32)
    module = fields.Enum(Module, by_value=fields.String, required=True)
    difficulty = fields.Enum(Difficulty, by_value=fields.String, required=True)
    curriculum_tag = _build_text_field(32)
    brief = _build_text_field(140)
    person = fields.Nested(TemplatePersonSchema, required=True)
    problem = _build_text_field(80)
    ideas = fields.List(
        fields.Nested(IdeaSchema),
        required=True,
        validate=[validate.Length(equal=3), _check_unique_ids],
    )
    hint = _build_text_field(110)
    test_prompt = _build_text_field(90)
    criteria = fields.List(
        fields.Nested(CriterionSchema),
        required=True,
        validate=[validate.Length(3, MAX_CRITERION_COUNT), _check_unique_ids],
    )
    export_scale = StrictFloat(
        required=True, validate=validate.Range(MIN_EXPORT_SCALE, MAX_EXPORT_SCALE)
    )
    curriculum = fields.Nested(CurriculumSchema, required=True)
    learning_objective = _build_text_field(300)
    discussion_questions = fields.List(
        _build_text_field(300), required=True, validate=validate.Length(equal=3)
    )

    @validates_schema
    def check_rules(self, template: dict[str, Any], **kwargs: Any) -> None:
        check_rule_types(template)
