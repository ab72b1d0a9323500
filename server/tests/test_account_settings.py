from datetime import UTC, datetime

import pytest

from shapeshore.config import ConfigurationError, load_config
from tests.class_support import (
    PICTURE_IDS,
    WRONG_PICTURE_IDS,
    create_class,
    create_teacher,
    join_class,
    list_cards,
    post_class_login,
)
from tests.maze_support import create_published_maze
from tests.support import PASSWORD, Account, assert_error, assert_field_error

NEW_PASSWORD = "a-brand-new-password"
EMAIL_BODY = {"email": "teen@example.com", "password": NEW_PASSWORD, "pictureIds": PICTURE_IDS}
PASSWORD_BODY = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
# Each endpoint's method, path and body.
REQUESTS = {
    "account_settings.get_contact": ("GET", "/contact", None),
    "account_settings.change_display_name": ("PUT", "/me/display-name", {"displayName": "Wren"}),
    "account_settings.change_password": ("PUT", "/me/password", PASSWORD_BODY),
    "account_settings.add_email": ("PUT", "/me/email", EMAIL_BODY),
    "push.store_token": ("PUT", "/me/push-token", {"token": "a-device-push-token"}),
    "push.delete_token": ("DELETE", "/me/push-token", None),
}
ACCESS_ENDPOINTS = set(REQUESTS)
# In the order of REQUESTS.
STATUS_CODES_BY_CALLER = {
    "signed_out": [200, 401, 401, 401, 401, 401],
    "outsider": [200, 200, 204, 409, 204, 204],
    "own_teacher": [200, 200, 204, 409, 204, 204],
    "other_teacher": [200, 200, 204, 409, 204, 204],
    "moderator": [200, 200, 204, 409, 204, 204],
    "under_13_outsider": [200, 403, 403, 403, 403, 204],
    "classmate": [200, 403, 403, 403, 403, 204],
    "classmate_aged_14": [200, 403, 403, 200, 204, 204],
}


@pytest.fixture
def teenager(client, school_class):
    return join_class(client, school_class, birthYear=2016)


def post_login(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def put_display_name(account, display_name):
    return account.send_request("PUT", "/me/display-name", json={"displayName": display_name})


def put_password(account, **overrides):
    return account.send_request("PUT", "/me/password", json=PASSWORD_BODY | overrides)


def put_email(account, **overrides):
    return account.send_request("PUT", "/me/email", json=EMAIL_BODY | overrides)


@pytest.mark.parametrize("caller_name", STATUS_CODES_BY_CALLER)
def test_access_table(request, client, student, caller_name):
    fixture_names = {
        "outsider": "account",
        "own_teacher": "teacher",
        "classmate_aged_14": "teenager",
    }
    factories = {
        "signed_out": lambda: None,
        "other_teacher": lambda: create_teacher(client),
        "under_13_outsider": lambda: join_class(client, create_class(create_teacher(client))),
    }
    if caller_name in factories:
        caller = factories[caller_name]()
    else:
        caller = request.getfixturevalue(fixture_names.get(caller_name, caller_name))
    headers = {"Authorization": f"Bearer {caller.token}"} if caller else {}

    status_codes = [
        client.open(path, method=method, headers=headers, json=body).status_code
        for method, path, body in REQUESTS.values()
    ]

    assert status_codes == STATUS_CODES_BY_CALLER[caller_name]
    assert student.get_user().json == student.user


def test_display_name_is_trimmed_and_stored(account):
    put_display_name(account, "  Wren ")

    assert account.get_user().json["displayName"] == "Wren"


@pytest.mark.parametrize("display_name", ["me@example.com", "Shapeshore"])
def test_display_name_is_filtered(account, display_name):
    assert_error(put_display_name(account, display_name), 422, "text_rejected")
    assert account.get_user().json == account.user


def test_password_change_replaces_the_password(client, account):
    put_password(account)

    assert post_login(client, account.user["email"], PASSWORD).status_code == 401
    assert post_login(client, account.user["email"], NEW_PASSWORD).status_code == 200


def test_password_change_revokes_only_other_sessions(client, account):
    other_device = Account(client, **post_login(client, account.user["email"], PASSWORD).json)

    put_password(account)

    assert account.get_user().status_code == 200
    assert other_device.get_user().status_code == 401


def test_wrong_current_password_changes_nothing(client, account):
    response = put_password(account, currentPassword="wrong")

    assert_error(response, 403, "invalid_credentials")
    assert list(response.json["fieldErrors"]) == ["currentPassword"]
    assert post_login(client, account.user["email"], PASSWORD).status_code == 200


def test_wrong_current_passwords_count_towards_the_login_delay(client, account):
    for _ in range(5):
        put_password(account, currentPassword="wrong")

    assert_error(put_password(account), 429, "login_delayed")
    assert_error(post_login(client, account.user["email"], PASSWORD), 429, "login_delayed")


def test_short_new_password_is_refused(account):
    assert_field_error(put_password(account, newPassword="short"), "newPassword")


def test_adding_an_email_lifts_the_under_13_rules_and_keeps_the_class(client, teenager):
    put_email(teenager)

    user = post_login(client, EMAIL_BODY["email"], NEW_PASSWORD).json["user"]
    assert (user["accountType"], user["isMinor"]) == ("email", False)
    assert (user["id"], user["classes"]) == (teenager.user["id"], teenager.user["classes"])


def test_adding_an_email_ends_picture_sign_in(client, teacher, school_class, teenager):
    login_code = teenager.user["loginCode"]
    other_device = Account(client, **post_class_login(client, login_code).json)

    put_email(teenager)

    assert_error(post_class_login(client, login_code), 401, "login_code_not_found")
    assert other_device.get_user().status_code == 401
    assert list_cards(teacher, school_class) == []


def test_earlier_class_work_stays_in_the_class(teenager, classmate, account):
    path = f"/mazes/{create_published_maze(teenager, visibility='class')['id']}"

    put_email(teenager)

    assert classmate.send_request("GET", path).status_code == 200
    assert account.send_request("GET", path).status_code == 404


def test_adding_an_email_can_be_repeated(teenager):
    assert put_email(teenager).json == put_email(teenager).json == teenager.get_user().json


def test_wrong_pictures_add_no_email(teenager):
    assert_error(put_email(teenager, pictureIds=WRONG_PICTURE_IDS), 403, "invalid_credentials")
    assert teenager.get_user().json == teenager.user


def test_taken_email_keeps_the_class_account(teenager, account):
    assert_error(put_email(teenager, email=account.user["email"]), 409, "email_taken")
    assert teenager.get_user().json == teenager.user


def test_boundary_year_needs_the_birthday(client, school_class):
    student = join_class(client, school_class, birthYear=2017)

    assert student.user["emailEligibility"] == "after_birthday"
    assert_field_error(put_email(student), "hasHadBirthday")
    assert_error(put_email(student, hasHadBirthday=False), 403, "underage")
    assert put_email(student, hasHadBirthday=True).json["isMinor"] is False


def test_birthday_answer_is_ignored_before_the_boundary_year(student):
    assert_error(put_email(student, hasHadBirthday=True), 403, "underage")


def test_eligibility_follows_the_date(client, student, clock):
    clock.move_to(datetime(2036, 1, 1, 12, tzinfo=UTC))

    user = post_class_login(client, student.user["loginCode"]).json["user"]

    assert (student.user["emailEligibility"], user["emailEligibility"]) == ("none", "eligible")


def test_contact_address_defaults_to_the_mail_sender(client):
    assert client.get("/contact").json == {"email": "hello@example.com"}


def test_contact_address_is_a_setting(environment):
    config = load_config(environment | {"CONTACT_EMAIL": "help@example.com"})

    assert config["CONTACT_EMAIL"] == "help@example.com"


def test_malformed_contact_address_is_refused(environment):
    with pytest.raises(ConfigurationError, match="CONTACT_EMAIL"):
        load_config(environment | {"CONTACT_EMAIL": "nobody"})
