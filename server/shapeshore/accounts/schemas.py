import unicodedata
from typing import Any

from flask_mail import sanitize_address
from marshmallow import ValidationError, fields, post_load, validate

from shapeshore.accounts.age import EmailEligibility, get_email_eligibility
from shapeshore.accounts.models import DEFAULT_HERO_COUNT, AccountType, Role, User
from shapeshore.accounts.service import Registration
from shapeshore.accounts.time_zones import resolve_time_zone
from shapeshore.api.fields import StrictBoolean, Text, Timestamp, VisibleText, build_error_messages
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.classes.memberships import list_user_classes
from shapeshore.classes.models import MemberStatus
from shapeshore.heroes.schemas import HeroSchema
from shapeshore.push.service import is_push_allowed

_BIRTH_YEAR_MESSAGE = "Please choose the year you were born."
HERO_INDEX_RANGE = validate.Range(0, DEFAULT_HERO_COUNT - 1)


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        message = "That doesn't look like an email address."
        super().__init__(3, 254, message=message, metadata={"format": "email"}, **kwargs)
        self.validators.append(validate.Email(error=message))

    def normalize_text(self, text: str) -> str:
        return super().normalize_text(text).lower()


def _check_deliverable(email: str) -> None:
    """Refuse an address that Flask-Mail cannot encode, since it would never receive mail."""
    try:
        sanitize_address(email)
    except UnicodeError as error:
        raise ValidationError(
            "We can't send email to that address. Please use one without accents or other "
            "special letters."
        ) from error


class NewEmailAddress(EmailAddress):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(_check_deliverable)


class Password(Text):
    def normalize_text(self, text: str) -> str:
        """Keep surrounding spaces, which are part of a password."""
        return unicodedata.normalize("NFC", text)


class NewPassword(Password):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(8, 128, message="Your password needs 8 to 128 characters.", **kwargs)


class CurrentPassword(Password):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(1, 128, message="Please check your password.", **kwargs)


class DisplayName(VisibleText):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(2, 24, message="Your name needs 2 to 24 characters.", **kwargs)


class TimeZone(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        description = "IANA name or UTC offset. Any other text means UTC."
        super().__init__(metadata={"description": description}, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return resolve_time_zone(super()._deserialize(value, *args, **kwargs))


class BirthYear(fields.Integer):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            strict=True,
            validate=validate.Range(min=1900, error=_BIRTH_YEAR_MESSAGE),
            error_messages=build_error_messages(_BIRTH_YEAR_MESSAGE),
            **kwargs,
        )


class SignUpRequestSchema(CamelCaseSchema):
    email = NewEmailAddress(required=True)
    password = NewPassword(required=True)
    display_name = DisplayName(required=True)
    birth_year = BirthYear(required=True)
    has_had_birthday = StrictBoolean(
        allow_none=True,
        metadata={"description": "Required in the year the user turns 13, or a teacher 18."},
    )
    role = fields.String(required=True, validate=validate.OneOf([Role.MAKER, Role.TEACHER]))
    time_zone = TimeZone(required=True)

    @post_load
    def build_registration(self, values: dict[str, Any], **kwargs: Any) -> Registration:
        return Registration(role=Role(values.pop("role")), **values)


class LoginRequestSchema(CamelCaseSchema):
    email = EmailAddress(required=True)
    password = CurrentPassword(required=True)


class UpdateUserRequestSchema(CamelCaseSchema):
    default_hero_index = fields.Integer(strict=True, validate=HERO_INDEX_RANGE)
    time_zone = TimeZone()
    celebrated_level = fields.Integer(
        strict=True,
        validate=validate.Range(min=1),
        metadata={"description": "Clamped between its stored value and level."},
    )


class UserClassSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    status = fields.Enum(MemberStatus, by_value=fields.String, required=True)


class UserClasses(fields.List[Any]):
    """Queries the classes of the user that is being serialised."""

    def get_value(self, obj: User, *args: Any, **kwargs: Any) -> Any:
        return list_user_classes(obj)


class UserEmailEligibility(fields.Enum[EmailEligibility]):
    def get_value(self, obj: User, *args: Any, **kwargs: Any) -> Any:
        return get_email_eligibility(obj)


class UserPushPermission(fields.Boolean):
    def get_value(self, obj: User, *args: Any, **kwargs: Any) -> Any:
        return is_push_allowed(obj)


class UserSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    display_name = fields.String(required=True)
    account_type = fields.Enum(AccountType, by_value=fields.String, required=True)
    email = fields.String(required=True, allow_none=True)
    login_code = fields.String(required=True, allow_none=True)
    classes = UserClasses(
        fields.Nested(UserClassSchema),
        required=True,
        metadata={"description": "The unarchived classes that the user is in or teaches."},
    )
    role = fields.Enum(Role, by_value=fields.String, required=True)
    is_minor = fields.Boolean(
        required=True, metadata={"description": "Whether the under-13 rules apply."}
    )
    email_eligibility = UserEmailEligibility(
        EmailEligibility,
        by_value=fields.String,
        required=True,
        metadata={"description": "Whether this is a class account that may add an email."},
    )
    is_push_allowed = UserPushPermission(required=True)
    level = fields.Integer(required=True, attribute="level_progress.level")
    xp = fields.Integer(required=True)
    xp_into_level = fields.Integer(required=True, attribute="level_progress.xp_into_level")
    xp_for_next_level = fields.Integer(
        required=True,
        attribute="level_progress.xp_for_next_level",
        metadata={"description": "The whole cost of the current level, not the remainder."},
    )
    default_hero_index = fields.Integer(required=True, validate=HERO_INDEX_RANGE)
    hero_design_id = fields.UUID(required=True, allow_none=True)
    hero = fields.Nested(HeroSchema, required=True, allow_none=True)
    celebrated_level = fields.Integer(required=True)
    time_zone = fields.String(required=True)
    friend_code = fields.String(required=True)
    created_at = Timestamp(required=True)


class AuthResponseSchema(CamelCaseSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)
