"""Joining a class with its code, and signing in with pictures."""

import re
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from shapeshore.accounts.models import User
from shapeshore.class_accounts import joining, names
from shapeshore.database import db
from shapeshore.text_filter import check_display_name
from tests.class_support import (
    PICTURE_IDS,
    WRONG_PICTURE_IDS,
    build_join_body,
    create_class,
    join_class,
    post_class_login,
    post_join,
    request_membership,
    update_class,
)
from tests.gallery_support import put_share
from tests.social_support import list_notifications
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently

UNKNOWN_CLASS = {"joinCode": "000000"}


def post_preview(client, join_code):
    return client.post("/auth/join-class/preview", json={"joinCode": join_code})


def test_preview_names_the_class_and_offers_free_names(client, school_class, student, monkeypatch):
    free_names = {f"Zippy {animal}" for animal in ("Bee", "Fox", "Hare", "Lynx", "Owl", "Seal")}
    monkeypatch.setattr(names, "GENERATED_NAMES", free_names | {student.user["displayName"]})

    preview = post_preview(client, school_class["joinCode"]).json

    assert set(preview.pop("nameOptions")) == free_names
    assert preview == {"className": "Otters", "teacherName": "Ms Okoro"}


def test_every_generated_name_is_a_valid_display_name():
    for name in names.GENERATED_NAMES:
        check_display_name(name)
        assert re.fullmatch("[A-Z][a-z]+ [A-Z][a-z]+", name)
    assert max(map(len, names.GENERATED_NAMES)) <= 24


def test_joining_creates_an_active_class_account(client, school_class):
    user = join_class(client, school_class, defaultHeroIndex=4).get_user().json

    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", user["loginCode"])
    assert (user["accountType"], user["email"], user["isMinor"]) == ("class", None, True)
    assert (user["displayName"], user["defaultHeroIndex"]) == ("Brave Otter", 4)
    assert user["classes"] == [{"id": school_class["id"], "name": "Otters", "status": "active"}]


def test_join_code_ignores_case_spaces_and_hyphens(client, school_class):
    code = school_class["joinCode"].lower()

    response = post_join(client, school_class, joinCode=f" {code[:2]} {code[2:4]}-{code[4:]}\n")

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("joinCode", "ABC"),
        ("joinCode", "ABCDE\x00"),
        ("joinCode", 123456),
        ("displayName", "Sam Jones"),
        ("birthYear", 2031),
        ("pictureIds", ["cat", "moon"]),
        ("pictureIds", ["cat", "cat", "moon"]),
        ("pictureIds", ["cat", "moon", "sword"]),
        ("pictureIds", "cat"),
        ("defaultHeroIndex", 6),
    ],
)
def test_invalid_field_is_refused(client, school_class, field_name, value):
    assert_field_error(post_join(client, school_class, **{field_name: value}), field_name)


def test_class_account_of_any_age_follows_the_under_13_rules(client, school_class):
    student = join_class(client, school_class, birthYear=2010)

    assert student.user["isMinor"]
    assert_error(put_share(student, student.create_design()["id"]), 403, "audience_not_allowed")


def test_class_account_reflects_with_presets_only(student, challenge):
    with_text = student.submit_challenge(challenge, reflection={"presetIds": [], "text": "Hello"})

    assert_error(with_text, 403, "preset_required")
    assert student.submit_challenge(challenge).status_code == 200


def test_thirty_simultaneous_joins_get_thirty_names(client, school_class):
    students = run_concurrently(lambda _: join_class(client, school_class), range(30))

    display_names = {student.user["displayName"] for student in students}
    assert len(display_names) == 30
    assert all(name.endswith(" Otter") for name in display_names)


def test_thirty_simultaneous_sign_ins_from_one_address_succeed(client, school_class):
    codes = [join_class(client, school_class).user["loginCode"] for _ in range(30)]

    responses = run_concurrently(lambda code: post_class_login(client, code), codes)

    assert [response.json["user"]["loginCode"] for response in responses] == codes


def test_simultaneous_repeats_of_a_join_create_one_account(client, teacher, school_class):
    body = build_join_body(school_class)

    responses = run_concurrently(lambda _: client.post("/auth/join-class", json=body), range(4))

    assert len({response.json["user"]["id"] for response in responses}) == 1
    assert len(list_notifications(teacher)["notifications"]) == 1


def test_repeated_join_succeeds_after_the_code_is_rotated(client, teacher, school_class):
    mutation_id = str(uuid4())
    student = join_class(client, school_class, mutationId=mutation_id)
    teacher.send_request("POST", f"/classes/{school_class['id']}/join-code")

    repeat = join_class(client, school_class, mutationId=mutation_id)

    assert repeat.get_user().json["id"] == student.user["id"]


def test_mutation_id_gives_no_session_without_the_pictures(app, client, school_class):
    mutation_id = str(uuid4())
    join_class(client, school_class, mutationId=mutation_id)

    response = post_join(client, school_class, mutationId=mutation_id, pictureIds=WRONG_PICTURE_IDS)

    assert_error(response, 409, "mutation_id_reused")
    assert count_rows(app, User) == 2


def test_joining_closes_after_seven_days(client, school_class, clock):
    clock.shift(timedelta(days=7, seconds=-1))
    assert post_join(client, school_class).status_code == 201

    clock.shift(timedelta(seconds=1))
    assert_error(post_join(client, school_class), 409, "joining_closed")
    assert_error(post_preview(client, school_class["joinCode"]), 409, "joining_closed")


def test_simultaneous_joins_stop_at_the_student_limit(client, school_class, monkeypatch):
    monkeypatch.setattr(joining, "MAX_STUDENTS_PER_CLASS", 3)

    responses = run_concurrently(lambda _: post_join(client, school_class), range(5))

    assert sorted(response.json.get("code", "") for response in responses) == (
        ["", "", "", "class_full", "class_full"]
    )


def test_unknown_join_codes_share_one_limit_per_address(client, school_class, account):
    for _ in range(198):
        post_preview(client, UNKNOWN_CLASS["joinCode"])
    assert post_join(client, school_class).status_code == 201
    assert_error(post_join(client, UNKNOWN_CLASS), 404, "join_code_not_found")
    assert_error(request_membership(account, UNKNOWN_CLASS), 404, "join_code_not_found")

    assert_error(post_preview(client, school_class["joinCode"]), 429, "rate_limited")


def test_teacher_is_notified_of_a_join(client, teacher, school_class, published_events):
    student = join_class(client, school_class)

    [notification] = list_notifications(teacher)["notifications"]
    assert (notification["type"], notification["className"]) == ("student_joined", "Otters")
    assert notification["actors"][0]["id"] == student.user["id"]
    assert ("class.changed", f"user:{teacher.user['id']}", school_class["id"]) in published_events()


def test_sign_in_works_after_the_class_is_archived(client, teacher, school_class, student):
    update_class(teacher, school_class, isArchived=True)
    code = student.user["loginCode"].lower()

    response = post_class_login(client, f"{code[:4]} - {code[4:]}")

    assert response.json["user"]["id"] == student.user["id"]


def test_pictures_in_another_order_are_refused(client, student):
    response = post_class_login(client, student.user["loginCode"], PICTURE_IDS[::-1])

    assert_error(response, 401, "invalid_credentials")


def test_unknown_login_code_is_named_as_the_mistake(client):
    assert_error(post_class_login(client, "00000000"), 401, "login_code_not_found")


def test_five_wrong_attempts_delay_the_account_for_a_minute(client, student, clock):
    code = student.user["loginCode"]
    for _ in range(5):
        post_class_login(client, code, WRONG_PICTURE_IDS)

    assert_error(post_class_login(client, code), 429, "login_delayed")
    clock.shift(timedelta(minutes=1))
    assert post_class_login(client, code).status_code == 200


def test_equal_pictures_are_stored_differently(app, client, school_class):
    user_ids = [UUID(join_class(client, school_class).user["id"]) for _ in range(2)]

    with app.app_context():
        hashes = {db.session.get_one(User, user_id).picture_hash for user_id in user_ids}

    assert len(hashes) == 2


def test_class_account_joins_a_second_class_at_once(teacher, student):
    user = request_membership(student, create_class(teacher, "Herons")).json

    assert [user_class["status"] for user_class in user["classes"]] == ["active", "active"]
    assert user["displayName"] == student.user["displayName"]


def test_class_account_is_renamed_if_its_new_class_has_its_name(client, teacher, student):
    other_class = create_class(teacher, "Herons")
    namesake = join_class(client, other_class, displayName=student.user["displayName"])

    user = request_membership(student, other_class).json

    assert user["displayName"] in names.GENERATED_NAMES - {namesake.user["displayName"]}


def test_joining_ones_own_class_again_changes_nothing(teacher, school_class, student):
    update_class(teacher, school_class, isJoiningOpen=False)

    assert request_membership(student, school_class).json == student.user


def test_teacher_cannot_join_a_class(teacher, school_class):
    assert_error(request_membership(teacher, school_class), 403, "makers_only")
