import re
from datetime import timedelta

import pytest

from tests.mail_support import list_outbox
from tests.support import PASSWORD, assert_error, assert_field_error

NEW_PASSWORD = "a new password"


def request_code(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def read_latest_code(app):
    return re.search(r"^ +(\w{8})$", list_outbox(app)[-1].body, re.MULTILINE)[1]


def reset_password(account, code, password=NEW_PASSWORD):
    body = {"email": account.user["email"], "code": code, "password": password}
    return account.client.post("/auth/password-reset/confirm", json=body)


def log_in(account, password):
    body = {"email": account.user["email"], "password": password}
    return account.client.post("/auth/login", json=body)


@pytest.fixture
def code(app, account):
    request_code(account.client, f" {account.user['email'].upper()} ")
    return read_latest_code(app)


def test_code_replaces_the_password(account, code):
    assert reset_password(account, code).status_code == 204
    assert log_in(account, NEW_PASSWORD).status_code == 200
    assert log_in(account, PASSWORD).status_code == 401


def test_code_ignores_case_spaces_and_hyphens(account, code):
    assert reset_password(account, f" {code[:4].lower()} - {code[4:]}").status_code == 204


def test_reset_revokes_tokens(account, code):
    reset_password(account, code)
    assert account.get_user().status_code == 401


def test_reset_clears_the_login_delay(account, code):
    for _ in range(5):
        log_in(account, "wrong password")
    reset_password(account, code)
    assert log_in(account, NEW_PASSWORD).status_code == 200


def test_code_works_once(account, code):
    reset_password(account, code)
    assert_error(reset_password(account, code), 422, "reset_code_invalid")


def test_code_expires(account, code, clock):
    clock.shift(timedelta(hours=1))
    assert_error(reset_password(account, code), 422, "reset_code_invalid")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
def test_code_allows_five_attempts(account, code, failure_count, expected_status):
    for _ in range(failure_count):
        reset_password(account, "22222222")
    assert reset_password(account, code).status_code == expected_status


def test_code_does_not_reset_another_account(other_account, code):
    assert_error(reset_password(other_account, code), 422, "reset_code_invalid")


def test_short_password_keeps_the_code_usable(account, code):
    assert_field_error(reset_password(account, code, "short"), "password")
    assert reset_password(account, code).status_code == 204


def test_new_code_replaces_the_previous_one(app, account, code, clock):
    clock.shift(timedelta(minutes=1))
    request_code(account.client, account.user["email"])

    assert reset_password(account, code).status_code == 422
    assert reset_password(account, read_latest_code(app)).status_code == 204


def test_immediate_repeat_sends_no_second_mail(app, account, code):
    request_code(account.client, account.user["email"])
    assert len(list_outbox(app)) == 1


def test_unknown_email_gets_the_same_reply_and_no_mail(app, client):
    assert request_code(client, "nobody@example.com").status_code == 204
    assert list_outbox(app) == []
