import pytest
from sqlalchemy import select

from shapeshore.accounts.models import LoginSession
from shapeshore.database import db
from tests.class_support import (
    create_class,
    remove_student,
    request_membership,
    reset_pictures,
    update_class,
)
from tests.support import assert_error, assert_field_error

TOKEN = "a-device-push-token"


def put_token(account, token=TOKEN):
    return account.send_request("PUT", "/me/push-token", json={"token": token})


def list_token_owner_ids(app):
    with app.app_context():
        query = select(LoginSession.user_id).where(LoginSession.push_token.is_not(None))
        return [str(user_id) for user_id in db.session.scalars(query)]


@pytest.fixture
def registered_student(teacher, school_class, student):
    update_class(teacher, school_class, isPushEnabled=True)
    assert put_token(student).status_code == 204
    return student


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me/push-token")]
)
def test_logout_and_opt_out_delete_the_token(app, account, method, path):
    put_token(account)
    assert list_token_owner_ids(app) == [account.user["id"]]

    account.send_request(method, path)

    assert list_token_owner_ids(app) == []


def test_token_moves_to_the_next_user_of_the_device(app, account, other_account):
    put_token(account)
    put_token(other_account)

    assert list_token_owner_ids(app) == [other_account.user["id"]]


@pytest.mark.parametrize("token", ["", "x" * 513, 7, f"{TOKEN}\0"])
def test_malformed_token_is_refused(account, token):
    assert_field_error(put_token(account, token), "token")


def test_push_is_off_for_a_minor_by_default(school_class, student):
    assert (school_class["isPushEnabled"], student.user["isPushAllowed"]) == (False, False)
    assert_error(put_token(student), 403, "push_not_allowed")


def test_teacher_enables_push_for_the_class(app, registered_student):
    assert registered_student.get_user().json["isPushAllowed"] is True
    assert list_token_owner_ids(app) == [registered_student.user["id"]]


def test_student_cannot_enable_push(school_class, student):
    assert update_class(student, school_class, isPushEnabled=True).status_code == 404


@pytest.mark.parametrize("changes", [{"isPushEnabled": False}, {"isArchived": True}])
def test_disabling_or_archiving_deletes_the_tokens(
    app, teacher, school_class, registered_student, changes
):
    update_class(teacher, school_class, **changes)

    assert list_token_owner_ids(app) == []
    assert_error(put_token(registered_student), 403, "push_not_allowed")


@pytest.mark.parametrize("send_request", [remove_student, reset_pictures])
def test_removal_or_revocation_deletes_the_token(
    app, teacher, school_class, registered_student, send_request
):
    send_request(teacher, school_class, registered_student)

    assert list_token_owner_ids(app) == []


def test_token_stays_while_another_class_has_push(app, teacher, school_class, registered_student):
    other_class = create_class(teacher, "Foxes")
    request_membership(registered_student, other_class)
    update_class(teacher, other_class, isPushEnabled=True)

    update_class(teacher, school_class, isPushEnabled=False)

    assert list_token_owner_ids(app) == [registered_student.user["id"]]
