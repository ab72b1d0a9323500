from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from shapeshore.accounts.codes import Code
from shapeshore.accounts.schemas import HERO_INDEX_RANGE, BirthYear, TimeZone
from shapeshore.api.fields import StrictBoolean, build_error_messages
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.class_accounts.login import LOGIN_CODE_LENGTH
from shapeshore.class_accounts.names import GENERATED_NAMES
from shapeshore.class_accounts.pictures import PICTURE_COUNT, PICTURE_IDS
from shapeshore.class_accounts.types import JoinRequest
from shapeshore.classes.models import JOIN_CODE_LENGTH

_NAME_MESSAGE = "Please choose one of the names."
_PICTURES_MESSAGE = f"Please choose {PICTURE_COUNT} different pictures."


def _check_generated_name(display_name: str) -> None:
    if display_name not in GENERATED_NAMES:
        raise ValidationError(_NAME_MESSAGE)


def _check_distinct_pictures(picture_ids: list[str]) -> None:
    if len(set(picture_ids)) != len(picture_ids):
        raise ValidationError(_PICTURES_MESSAGE)


class PictureIds(fields.List[str]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            fields.String(validate=validate.OneOf(PICTURE_IDS, error=_PICTURES_MESSAGE)),
            validate=[
                validate.Length(equal=PICTURE_COUNT, error=_PICTURES_MESSAGE),
                _check_distinct_pictures,
            ],
            error_messages=build_error_messages(_PICTURES_MESSAGE),
            **kwargs,
        )


class JoinCodeRequestSchema(CamelCaseSchema):
    join_code = Code(
        JOIN_CODE_LENGTH,
        required=True,
        message=f"A class code has {JOIN_CODE_LENGTH} letters and numbers.",
    )


class JoinPreviewSchema(CamelCaseSchema):
    class_name = fields.String(required=True)
    teacher_name = fields.String(required=True)
    name_options = fields.List(
        fields.String(), required=True, metadata={"description": "Different on every request."}
    )


class JoinClassRequestSchema(JoinCodeRequestSchema):
    mutation_id = fields.UUID(required=True)
    display_name = fields.String(
        required=True,
        validate=_check_generated_name,
        error_messages=build_error_messages(_NAME_MESSAGE),
        metadata={"description": "One of nameOptions. Replaced if it has been taken since."},
    )
    birth_year = BirthYear(required=True)
    has_had_birthday = StrictBoolean(allow_none=True)
    default_hero_index = fields.Integer(strict=True, validate=HERO_INDEX_RANGE)
    picture_ids = PictureIds(required=True)
    time_zone = TimeZone(required=True)

    @post_load
    def build_request(self, values: dict[str, Any], **kwargs: Any) -> JoinRequest:
        return JoinRequest(**values)


class ClassLoginRequestSchema(CamelCaseSchema):
    login_code = Code(
        LOGIN_CODE_LENGTH,
        required=True,
        message=f"Your maker code has {LOGIN_CODE_LENGTH} letters and numbers.",
    )
    picture_ids = PictureIds(required=True)
