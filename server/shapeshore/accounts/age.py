"""Age rules. Only the birth year is collected, so a boundary year needs `has_had_birthday`."""

from datetime import date
from enum import StrEnum

from shapeshore.accounts.models import AccountType, Role, User
from shapeshore.clock import get_local_date
from shapeshore.errors import ApiError, InvalidRequestError

MIN_EMAIL_ACCOUNT_AGE = 13
MIN_TEACHER_AGE = 18


class EmailEligibility(StrEnum):
    NONE = "none"
    AFTER_BIRTHDAY = "after_birthday"
    ELIGIBLE = "eligible"


def get_email_eligibility(user: User) -> EmailEligibility:
    """Whether `user` is a class account that is old enough to add an email."""
    if user.account_type is not AccountType.CLASS:
        return EmailEligibility.NONE
    if not user.is_under_thirteen:
        return EmailEligibility.ELIGIBLE
    if get_local_date(user.time_zone).year == user.birth_year + MIN_EMAIL_ACCOUNT_AGE:
        return EmailEligibility.AFTER_BIRTHDAY
    return EmailEligibility.NONE


def check_birth_year(birth_year: int, today: date) -> None:
    if birth_year > today.year:
        raise InvalidRequestError({"birthYear": "Please choose the year you were born."})


def check_sign_up_age(
    role: Role, birth_year: int, has_had_birthday: bool | None, today: date
) -> None:
    check_birth_year(birth_year, today)
    if not _has_reached_age(MIN_EMAIL_ACCOUNT_AGE, birth_year, has_had_birthday, today):
        raise ApiError(
            403,
            "class_code_required",
            "Makers under 13 join with a class code. Ask your teacher or a grown-up for one.",
        )
    if role is Role.TEACHER and not _has_reached_age(
        MIN_TEACHER_AGE, birth_year, has_had_birthday, today
    ):
        raise ApiError(
            403,
            "teacher_underage",
            "Teachers and parents need to be 18 or over. You can join as a maker!",
        )


def compute_minor_until(birth_year: int, has_had_birthday: bool | None, today: date) -> date:
    """Return the first date on which the user is certainly 13."""
    boundary_year = birth_year + MIN_EMAIL_ACCOUNT_AGE
    if today.year == boundary_year and has_had_birthday:
        return today
    return date(boundary_year + 1, 1, 1)


def _has_reached_age(age: int, birth_year: int, has_had_birthday: bool | None, today: date) -> bool:
    if today.year != birth_year + age:
        return today.year > birth_year + age
    if has_had_birthday is None:
        raise InvalidRequestError({"hasHadBirthday": "Have you had your birthday this year?"})
    return has_had_birthday
