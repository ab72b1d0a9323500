from datetime import timedelta

import pytest
from passlib.hash import bcrypt_sha256

from shapeshore.accounts import service
from tests.support import PASSWORD, assert_error, run_concurrently


def log_in(client, email="maker0@example.com", password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def fail_login(client, attempt_count):
    for _ in range(attempt_count):
        assert_error(log_in(client, password="incorrect"), 401, "invalid_credentials")


@pytest.fixture
def fast_password_check(monkeypatch):
    """Skip bcrypt in tests that send hundreds of logins."""
    monkeypatch.setattr(service, "verify_password", lambda password, _: password == PASSWORD)


def test_login_ignores_email_case_and_surrounding_spaces(client, account):
    assert log_in(client, email=" MAKER0@example.com ").json["user"] == account.user


def test_unknown_email_and_incorrect_password_get_the_same_response(client, account):
    response = log_in(client, email="nobody@example.com")

    assert_error(response, 401, "invalid_credentials")
    assert response.json == log_in(client, password="incorrect").json


def test_unknown_email_still_costs_a_hash(client, monkeypatch):
    verify, calls = bcrypt_sha256.verify.__func__, []

    def record_call(handler, *args, **kwargs):
        calls.append(args)
        return verify(handler, *args, **kwargs)

    monkeypatch.setattr(bcrypt_sha256, "verify", classmethod(record_call))

    log_in(client, email="nobody@example.com")

    assert len(calls) == 1


def test_password_bytes_after_the_72nd_are_significant(client, create_account):
    create_account(password="🚀" * 127 + "a")

    assert log_in(client, password="🚀" * 127 + "b").status_code == 401
    assert log_in(client, password="🚀" * 127 + "a").status_code == 200


def test_password_matches_in_either_unicode_form(client, create_account):
    create_account(password="café au lait")

    assert log_in(client, password="cafe\u0301 au lait").status_code == 200


def test_five_failures_delay_even_the_correct_password(client, account):
    fail_login(client, 5)

    response = log_in(client)

    assert_error(response, 429, "login_delayed")
    assert "1 minute," in response.json["message"]


def test_delay_doubles_up_to_15_minutes(client, account, clock):
    fail_login(client, 4)
    delays = []
    for _ in range(6):
        fail_login(client, 1)
        delays.append(int(log_in(client).headers["Retry-After"]))
        clock.shift(timedelta(seconds=delays[-1]))

    assert delays == [60, 120, 240, 480, 900, 900]


def test_successful_login_resets_the_failure_count(client, account):
    fail_login(client, 4)
    log_in(client)
    fail_login(client, 4)

    assert log_in(client).status_code == 200


def test_concurrent_failures_are_all_counted(client, account):
    responses = run_concurrently(lambda _: log_in(client, password="incorrect"), range(8))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 3


def test_delay_does_not_affect_other_accounts(client, account, other_account):
    fail_login(client, 5)

    assert log_in(client, email=other_account.user["email"]).status_code == 200


@pytest.mark.usefixtures("fast_password_check")
def test_address_is_limited_after_200_failures(client):
    fail_login(client, 200)

    response = log_in(client)

    assert_error(response, 429, "rate_limited")
    assert "15 minutes" in response.json["message"]


@pytest.mark.usefixtures("fast_password_check")
def test_successful_logins_do_not_count_against_the_address(client, account):
    assert {log_in(client).status_code for _ in range(201)} == {200}
