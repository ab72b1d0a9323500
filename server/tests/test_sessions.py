from datetime import timedelta

import jwt
import pytest

from shapeshore.accounts.models import LoginSession
from shapeshore.accounts.sessions import delete_expired_sessions
from tests.support import PASSWORD, Account, assert_error, assert_field_error, count_rows


def test_logout_revokes_only_its_own_token(client, account):
    credentials = {"email": account.user["email"], "password": PASSWORD}
    second_device = Account(client, **client.post("/auth/login", json=credentials).json)

    assert account.send_request("POST", "/auth/logout").status_code == 204

    assert_error(account.get_user(), 401, "unauthorized")
    assert second_device.get_user().json == account.user


def test_unused_session_expires_after_30_days(account, clock):
    clock.shift(timedelta(days=30))

    assert_error(account.get_user(), 401, "unauthorized")


def test_use_extends_the_session(account, clock):
    for _ in range(3):
        clock.shift(timedelta(days=29))
        assert account.get_user().status_code == 200


def test_activity_is_written_at_most_every_five_minutes(account, clock, statements):
    for _ in range(9):
        clock.shift(timedelta(minutes=1))
        account.get_user()

    assert sum("SET last_active_at" in statement for statement in statements) == 1


def test_session_is_written_at_most_daily(account, clock, statements):
    for _ in range(5):
        clock.shift(timedelta(hours=7))
        account.get_user()

    assert sum(statement.startswith("UPDATE login_sessions") for statement in statements) == 1


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer abc", "Bearer a.b.c", "Bearer a b", "Basic abc", "Bearer é"]
)
def test_malformed_authorization_header_is_401(client, header):
    assert_error(client.get("/me", headers={"Authorization": header}), 401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_401(account, key, algorithm):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    account.token = jwt.encode(claims, key, algorithm)

    assert_error(account.get_user(), 401, "unauthorized")


def test_purge_deletes_only_expired_sessions(app, create_account, clock):
    create_account()
    clock.shift(timedelta(days=30))
    active_account = create_account()

    with app.app_context():
        delete_expired_sessions()

    assert count_rows(app, LoginSession) == 1
    assert active_account.get_user().status_code == 200


def test_default_hero_can_be_changed(account):
    hero_index = (account.user["defaultHeroIndex"] + 1) % 6

    response = account.send_request("PATCH", "/me", json={"defaultHeroIndex": hero_index})

    assert (
        response.json == account.get_user().json == account.user | {"defaultHeroIndex": hero_index}
    )


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("defaultHeroIndex", 6),
        ("defaultHeroIndex", -1),
        ("role", "moderator"),
        ("celebratedLevel", 0),
        ("timeZone", None),
    ],
)
def test_invalid_user_update_is_refused(account, field_name, value):
    response = account.send_request("PATCH", "/me", json={"defaultHeroIndex": 0, field_name: value})

    assert_field_error(response, field_name)
