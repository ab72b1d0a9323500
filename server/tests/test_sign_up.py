import re
from datetime import UTC, datetime

import pytest

from shapeshore.accounts import service
from shapeshore.accounts.models import User
from tests.support import (
    assert_error,
    assert_field_error,
    build_sign_up_body,
    count_rows,
    run_concurrently,
)


def sign_up(client, **overrides):
    return client.post("/auth/signup", json=build_sign_up_body(**overrides))


def test_new_user_starts_at_level_1(client):
    user = sign_up(client).json["user"]

    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", user.pop("friendCode"))
    assert user.pop("defaultHeroIndex") in range(6)
    assert user.pop("id")
    assert user == {
        "displayName": "Robin",
        "email": "maker@example.com",
        "accountType": "email",
        "loginCode": None,
        "classes": [],
        "hero": None,
        "heroDesignId": None,
        "role": "maker",
        "isMinor": False,
        "emailEligibility": "none",
        "isPushAllowed": True,
        "level": 1,
        "celebratedLevel": 1,
        "timeZone": "UTC",
        "xp": 0,
        "xpIntoLevel": 0,
        "xpForNextLevel": 100,
        "createdAt": "2030-06-15T12:00:00.000Z",
    }


def test_display_name_is_normalised_before_its_length_is_counted(client):
    response = sign_up(client, displayName=" " + "e\u0301" * 23 + "🚀 ")

    assert response.json["user"]["displayName"] == "é" * 23 + "🚀"


def test_email_is_unique_ignoring_case_and_surrounding_spaces(client):
    sign_up(client)

    response = sign_up(client, email=" Maker@Example.COM ")

    assert_error(response, 409, "email_taken")
    assert response.json["fieldErrors"]["email"]


def test_concurrent_sign_ups_create_one_user(client):
    responses = run_concurrently(lambda _: sign_up(client), range(6))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


def test_friend_code_collision_is_retried(client, account, monkeypatch):
    codes = iter([account.user["friendCode"], "ABCD2345"])
    monkeypatch.setattr(service, "generate_code", lambda length: next(codes))

    assert sign_up(client).json["user"]["friendCode"] == "ABCD2345"


@pytest.mark.parametrize(
    ("role", "birth_year", "has_had_birthday", "expected_code"),
    [
        ("maker", 2018, True, "class_code_required"),
        ("maker", 2017, False, "class_code_required"),
        ("teacher", 2020, None, "class_code_required"),
        ("teacher", 2013, True, "teacher_underage"),
        ("teacher", 2012, False, "teacher_underage"),
    ],
)
def test_underage_sign_up_stores_nothing(
    app, client, role, birth_year, has_had_birthday, expected_code
):
    response = sign_up(client, role=role, birthYear=birth_year, hasHadBirthday=has_had_birthday)

    assert_error(response, 403, expected_code)
    assert count_rows(app, User) == 0


@pytest.mark.parametrize(
    ("role", "birth_year", "has_had_birthday"),
    [
        ("maker", 2017, True),
        ("maker", 2016, None),
        ("maker", 2012, None),
        ("teacher", 2012, True),
        ("teacher", 2011, False),
    ],
)
def test_user_of_age_is_not_a_minor(client, role, birth_year, has_had_birthday):
    response = sign_up(client, role=role, birthYear=birth_year, hasHadBirthday=has_had_birthday)

    assert (response.json["user"]["role"], response.json["user"]["isMinor"]) == (role, False)


@pytest.mark.parametrize(("role", "birth_year"), [("maker", 2017), ("teacher", 2012)])
def test_boundary_year_requires_has_had_birthday(client, role, birth_year):
    assert_field_error(sign_up(client, role=role, birthYear=birth_year), "hasHadBirthday")


def test_age_uses_the_year_in_the_users_time_zone(client, clock):
    clock.move_to(datetime(2030, 12, 31, 12, tzinfo=UTC))

    assert sign_up(client, birthYear=2017, timeZone="Pacific/Kiritimati").status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "maker"),
        ("email", "a\0@example.com"),
        ("email", "a" * 250 + "@example.com"),
        ("email", None),
        ("password", "1234567"),
        ("password", "x" * 129),
        ("password", "password\ud800"),
        ("password", 12345678),
        ("displayName", " a "),
        ("displayName", "x" * 25),
        ("displayName", "Ro\0bin"),
        ("displayName", "Ro\udc00bin"),
        ("displayName", ["Robin"]),
        ("birthYear", 1899),
        ("birthYear", 2031),
        ("birthYear", 10**30),
        ("birthYear", "1990"),
        ("birthYear", 1990.5),
        ("birthYear", True),
        ("hasHadBirthday", "yes"),
        ("role", "moderator"),
        ("timeZone", {}),
        ("xp", 1000),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(client, field_name, value):
    assert_field_error(sign_up(client, **{field_name: value}), field_name)


@pytest.mark.parametrize("email", ["zoë@example.com", f"a@{'ü' * 60}.com"], ids=["local", "domain"])
def test_address_that_mail_cannot_reach_is_refused(client, email):
    assert_field_error(client.post("/auth/signup", json=build_sign_up_body(email=email)), "email")


def test_internationalised_domain_is_accepted(client):
    response = client.post("/auth/signup", json=build_sign_up_body(email="zoe@bücher.example"))

    assert response.status_code == 201
