"""Who may export or delete an account."""

from collections.abc import Sequence
from uuid import UUID

from shapeshore.accounts.models import AccountType, User
from shapeshore.accounts.passwords import verify_password
from shapeshore.class_accounts.pictures import verify_pictures
from shapeshore.classes.authorization import get_class_student, get_taught_class
from shapeshore.classes.sign_in_management import find_managing_class
from shapeshore.errors import ApiError, NotFoundError


def get_managed_student(class_id: UUID, user_id: UUID) -> User:
    """Return a class account in the class, if the current user manages its sign-in."""
    school_class = get_taught_class(class_id)
    student = get_class_student(school_class, user_id).user
    managing_class = find_managing_class(student.id)
    is_managed = managing_class and managing_class.teacher_id == school_class.teacher_id
    if student.account_type is not AccountType.CLASS or not is_managed:
        raise NotFoundError
    return student


def check_credentials(user: User, password: str = "", picture_ids: Sequence[str] = ()) -> None:
    """Refuse with 403, because a 401 would end the app's session."""
    if user.account_type is AccountType.CLASS:
        is_valid, field_name = verify_pictures(user, picture_ids), "pictureIds"
        message = "Those aren't quite your pictures. Nothing was deleted."
    else:
        is_valid, field_name = verify_password(password, user.password_hash), "password"
        message = "That isn't your password. Nothing was deleted."
    if not is_valid:
        raise ApiError(403, "invalid_credentials", message, field_errors={field_name: message})
