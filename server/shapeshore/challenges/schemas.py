from typing import Any

from marshmallow import fields, post_load, validate

from shapeshore.accounts.schemas import UserSchema
from shapeshore.api.fields import StrictBoolean, Text, Timestamp
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.challenges.models import Difficulty
from shapeshore.challenges.template_schemas import CriterionSchema, CurriculumSchema, IdeaSchema
from shapeshore.challenges.types import REFLECTION_PRESET_IDS, SubmitRequest
from shapeshore.scenes.types import Module

MAX_REFLECTION_LENGTH = 200


class ImagePath(fields.String):
    """Dumps the hash of a ChallengeImage as the API-relative path that serves it."""

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return f"/challenge-images/{value}.png"


class CriterionResultSchema(CamelCaseSchema):
    criterion_id = fields.String(required=True)
    is_met = StrictBoolean(required=True)


class ReflectionSchema(CamelCaseSchema):
    preset_ids = fields.List(
        fields.String(validate=validate.OneOf(REFLECTION_PRESET_IDS)), required=True
    )
    text = Text(
        0,
        MAX_REFLECTION_LENGTH,
        required=True,
        message=f"Your answer can have up to {MAX_REFLECTION_LENGTH} characters.",
    )


class SubmissionSchema(CamelCaseSchema):
    challenge_id = fields.UUID(required=True)
    design_id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "Null for a deleted design."}
    )
    results = fields.List(fields.Nested(CriterionResultSchema), required=True)
    has_star = fields.Boolean(required=True)
    idea_id = fields.String(required=True, allow_none=True)
    reflection = fields.Nested(ReflectionSchema, required=True)
    submitted_at = Timestamp(required=True)


class PersonSchema(CamelCaseSchema):
    label = fields.String(required=True)
    quote = fields.String(required=True)
    portrait_path = ImagePath(required=True, attribute="portrait_hash")


class BriefSchema(CamelCaseSchema):
    """The fields that a challenge and a lesson's template share."""

    slug = fields.String(required=True, attribute="template.slug")
    title = fields.String(required=True, attribute="template.title")
    module = fields.Enum(Module, by_value=fields.String, required=True, attribute="template.module")
    difficulty = fields.Enum(
        Difficulty, by_value=fields.String, required=True, attribute="terms.difficulty"
    )
    xp_reward = fields.Integer(required=True, attribute="template.xp_reward")
    curriculum_tag = fields.String(required=True, attribute="template.curriculum_tag")
    brief = fields.String(required=True, attribute="template.brief")
    illustration_path = ImagePath(required=True, attribute="template.illustration_hash")
    person = fields.Nested(PersonSchema, required=True, attribute="template.person_with_portrait")
    problem = fields.String(required=True, attribute="template.problem")
    ideas = fields.List(fields.Nested(IdeaSchema), required=True, attribute="template.ideas")
    hint = fields.String(required=True, attribute="template.hint")
    test_prompt = fields.String(required=True, attribute="template.test_prompt")
    criteria = fields.List(
        fields.Nested(CriterionSchema), required=True, attribute="terms.criteria"
    )
    export_scale = fields.Float(required=True, attribute="template.export_scale")
    curriculum = fields.Nested(CurriculumSchema, required=True, attribute="template.curriculum")
    learning_objective = fields.String(required=True, attribute="template.learning_objective")
    discussion_questions = fields.List(
        fields.String(), required=True, attribute="template.discussion_questions"
    )


class StudentAssignmentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    challenge_id = fields.UUID(
        required=True,
        metadata={"description": "The class's challenge, even if the user's work is on another."},
    )
    due_date = fields.Date(required=True)
    class_name = fields.String(required=True)
    teacher_name = fields.String(required=True)
    feedback = fields.String(required=True, allow_none=True)


class ChallengeSchema(BriefSchema):
    id = fields.UUID(required=True, attribute="challenge.id")
    date = fields.Date(required=True, attribute="challenge.date")
    xp_reward = fields.Integer(
        required=True,
        metadata={"description": "0 if another challenge of the template has paid its XP."},
    )
    submission = fields.Nested(SubmissionSchema, required=True, allow_none=True)
    assignment = fields.Nested(
        StudentAssignmentSchema,
        required=True,
        allow_none=True,
        metadata={"description": "Set only in `classChallenges`."},
    )


class ChallengesQuerySchema(PageQuerySchema):
    local_date = fields.Date(
        metadata={"description": "Clamped to the account's date or the day before it."}
    )


class ChallengesResponseSchema(CamelCaseSchema):
    today = fields.Nested(ChallengeSchema, required=True)
    past = fields.List(fields.Nested(ChallengeSchema), required=True)
    class_challenges = fields.List(
        fields.Nested(ChallengeSchema),
        required=True,
        metadata={"description": "Assignments, then other started work. Only on the first page."},
    )
    next_cursor = fields.String(required=True, allow_none=True)


class SubmitChallengeRequestSchema(CamelCaseSchema):
    mutation_id = fields.UUID(required=True)
    design_id = fields.UUID(required=True)
    results = fields.List(
        fields.Nested(CriterionResultSchema),
        required=True,
        metadata={"description": "One result for each of the challenge's criteria."},
    )
    idea_id = fields.String(required=True, allow_none=True)
    reflection = fields.Nested(ReflectionSchema, required=True)
    submitted_at = Timestamp(
        metadata={"description": "The device's time of the hand-in. It decides only lateness."}
    )

    @post_load
    def build_request(self, values: dict[str, Any], **kwargs: Any) -> SubmitRequest:
        return SubmitRequest(**values)


class SubmitChallengeResponseSchema(CamelCaseSchema):
    submission = fields.Nested(SubmissionSchema, required=True)
    xp_awarded = fields.Integer(required=True)
    user = fields.Nested(UserSchema, required=True)


class SubmissionSummarySchema(SubmissionSchema):
    title = fields.String(required=True, attribute="challenge.template.title")
    illustration_path = ImagePath(required=True, attribute="challenge.template.illustration_hash")
    xp_reward = fields.Integer(required=True)


class SubmissionsResponseSchema(CamelCaseSchema):
    submissions = fields.List(fields.Nested(SubmissionSummarySchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    completed_count = fields.Integer(required=True)
    star_count = fields.Integer(required=True)
