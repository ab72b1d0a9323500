"""Approving, labelling and removing students, and helping them to sign in."""

import pytest

from tests.class_support import (
    PICTURE_IDS,
    WRONG_PICTURE_IDS,
    clear_login_delay,
    create_class,
    enrol_account,
    join_class,
    list_cards,
    post_class_login,
    remove_student,
    request_membership,
    reset_pictures,
    update_student,
)
from tests.gallery_support import get_media, list_ids, post_action, put_share, share_new_design
from tests.moderation_support import list_audit_entries, list_notifications
from tests.support import assert_error, assert_field_error


def test_email_account_sees_the_class_only_once_approved(teacher, school_class, student, account):
    design = share_new_design(student, visibility="class")

    assert request_membership(account, school_class).json["classes"][0]["status"] == "pending"
    assert list_ids(account, tab="class") == []

    update_student(teacher, school_class, account, status="active")
    assert list_ids(account, tab="class") == [design["id"]]


def test_repeated_approval_notifies_once(teacher, school_class, account):
    enrol_account(teacher, school_class, account)

    update_student(teacher, school_class, account, status="active")

    [notification] = list_notifications(account)
    assert (notification["type"], notification["classId"]) == ("join_approved", school_class["id"])


def test_declining_removes_the_request_and_its_notification(teacher, school_class, account):
    request_membership(account, school_class)

    assert remove_student(teacher, school_class, account).status_code == 204

    assert (account.get_user().json["classes"], list_notifications(teacher)) == ([], [])


def test_label_stays_text_and_can_be_cleared(teacher, school_class, student):
    labels = [
        update_student(teacher, school_class, student, label=label).json["label"]
        for label in ("=Sam\n<b>/J", "")
    ]

    assert labels == ["=Sam <b>/J", ""]


@pytest.mark.parametrize(("field_name", "value"), [("label", "x" * 41), ("status", "pending")])
def test_invalid_change_is_refused(teacher, school_class, student, field_name, value):
    response = update_student(teacher, school_class, student, **{field_name: value})

    assert_field_error(response, field_name)


def test_removed_student_keeps_their_work_and_leaves_the_class_gallery(
    client, teacher, school_class, student
):
    classmate = join_class(client, school_class)
    share_new_design(classmate, visibility="class")
    design = share_new_design(student, visibility="class")

    remove_student(teacher, school_class, student)

    assert [kept["id"] for kept in student.list_designs()] == [design["id"]]
    assert list_ids(student, tab="class") == []
    assert design["id"] not in list_ids(classmate, tab="class")
    assert get_media(teacher, design["sceneFileKey"]).status_code == 404
    assert_error(post_action(student, design["id"], "unhide"), 403, "audience_not_allowed")


def test_removed_student_shares_an_old_post_with_a_new_class(teacher, school_class, student):
    design = share_new_design(student, visibility="class")
    remove_student(teacher, school_class, student)
    new_class = create_class(teacher, "Herons")
    request_membership(student, new_class)

    shared = put_share(student, design["id"], visibility="class").json["design"]

    assert (shared["status"], shared["share"]["classId"]) == ("shared", new_class["id"])


def test_cards_list_class_accounts_by_label(client, teacher, school_class, student, account):
    enrol_account(teacher, school_class, account)
    labelled = join_class(client, school_class, pictureIds=WRONG_PICTURE_IDS)
    update_student(teacher, school_class, labelled, label="ada")

    cards = list_cards(teacher, school_class)

    assert [(card["label"], card["loginCode"], card["pictureIds"]) for card in cards] == [
        ("ada", labelled.user["loginCode"], WRONG_PICTURE_IDS),
        ("", student.user["loginCode"], PICTURE_IDS),
    ]


def test_card_has_no_pictures_after_the_secret_key_changes(
    app, teacher, school_class, student, monkeypatch
):
    monkeypatch.setitem(app.config, "JWT_SECRET_KEY", app.config["SECRET_KEY"])
    monkeypatch.setitem(app.config, "SECRET_KEY", "another-secret")

    assert list_cards(teacher, school_class)[0]["pictureIds"] is None


def test_reset_sets_the_pictures_and_revokes_sessions(client, teacher, school_class, student):
    picture_ids = reset_pictures(teacher, school_class, student).json["pictureIds"]

    assert student.get_user().status_code == 401
    assert post_class_login(client, student.user["loginCode"], picture_ids).status_code == 200
    assert list_cards(teacher, school_class)[0]["pictureIds"] == picture_ids


def test_teacher_clears_a_login_delay(client, teacher, school_class, student):
    for _ in range(5):
        post_class_login(client, student.user["loginCode"], WRONG_PICTURE_IDS)

    clear_login_delay(teacher, school_class, student)

    assert post_class_login(client, student.user["loginCode"]).status_code == 200


@pytest.mark.parametrize("send_request", [reset_pictures, clear_login_delay])
def test_teacher_cannot_touch_an_email_accounts_login(teacher, school_class, account, send_request):
    enrol_account(teacher, school_class, account)

    assert_error(send_request(teacher, school_class, account), 409, "not_class_account")


def test_each_action_is_audited(app, teacher, school_class, student):
    update_student(teacher, school_class, student, label="Sam")
    reset_pictures(teacher, school_class, student)
    clear_login_delay(teacher, school_class, student)
    remove_student(teacher, school_class, student)

    assert list_audit_entries(app)[1:] == [
        (teacher.user["id"], action, "user", student.user["id"])
        for action in ("label", "reset_pictures", "clear_login_delay", "remove")
    ]
