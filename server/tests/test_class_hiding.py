"""A teacher hiding and restoring a student's post or comment."""

from datetime import timedelta

import pytest

from tests.class_support import (
    create_class,
    create_teacher,
    enrol_account,
    request_membership,
    set_hidden,
)
from tests.gallery_support import (
    get_detail,
    get_media,
    list_ids,
    post_action,
    put_share,
    share_new_design,
)
from tests.moderation_support import (
    add_comment,
    list_audit_entries,
    list_comments,
    list_notifications,
    send_decision,
)
from tests.support import assert_error


@pytest.fixture
def design(student):
    return share_new_design(student, visibility="class")


@pytest.fixture
def comment_id(classmate, design):
    return add_comment(classmate, design["id"], preset_id="love_it")


def get_hide_class_id(account, design):
    return get_detail(account, design["id"]).json["permissions"]["hideClassId"]


def test_hidden_post_leaves_the_gallery_until_restored(teacher, school_class, classmate, design):
    set_hidden(teacher, school_class, "design", design["id"])
    assert list_ids(classmate, tab="class") == []
    assert get_media(classmate, design["sceneFileKey"]).status_code == 404
    assert get_media(teacher, design["sceneFileKey"]).status_code == 200

    set_hidden(teacher, school_class, "design", design["id"], is_hidden=False)
    assert list_ids(classmate, tab="class") == [design["id"]]


def test_repeated_hiding_notifies_and_audits_once(app, teacher, school_class, student, design):
    for _ in range(2):
        assert set_hidden(teacher, school_class, "design", design["id"]).status_code == 204

    [notification] = list_notifications(student)
    assert (notification["type"], notification["designTitle"]) == ("hidden", design["title"])
    assert notification["actors"][0]["displayName"] == "Ms Okoro"
    assert list_audit_entries(app)[1:] == [(teacher.user["id"], "hide", "design", design["id"])]


def test_restoring_replaces_the_notification(teacher, school_class, student, design):
    set_hidden(teacher, school_class, "design", design["id"])

    set_hidden(teacher, school_class, "design", design["id"], is_hidden=False)

    [notification] = list_notifications(student)
    assert (notification["type"], notification["designId"]) == ("restored", design["id"])


def test_student_cannot_reverse_the_teachers_hiding(teacher, school_class, student, design):
    set_hidden(teacher, school_class, "design", design["id"])
    post_action(student, design["id"], "hide")

    assert_error(post_action(student, design["id"], "unhide"), 409, "design_hidden")
    assert_error(put_share(student, design["id"], visibility="class"), 409, "design_hidden")


def test_teacher_cannot_reverse_the_students_hiding(teacher, school_class, student, design):
    post_action(student, design["id"], "hide")

    response = set_hidden(teacher, school_class, "design", design["id"], is_hidden=False)

    assert_error(response, 404, "not_found")


@pytest.mark.parametrize("target_type", ["design", "comment"])
def test_teacher_cannot_reverse_a_moderators_removal(
    teacher, school_class, moderator, design, comment_id, target_type
):
    target_id = design["id"] if target_type == "design" else comment_id
    set_hidden(teacher, school_class, target_type, target_id)
    send_decision(moderator, "remove", target_type, target_id)

    response = set_hidden(teacher, school_class, target_type, target_id, is_hidden=False)

    assert_error(response, 404, "not_found")


def test_teacher_hides_only_the_public_posts_made_since_joining(
    teacher, school_class, account, clock
):
    earlier = share_new_design(account)
    clock.shift(timedelta(minutes=1))
    later = share_new_design(enrol_account(teacher, school_class, account))

    assert get_hide_class_id(teacher, earlier) is None
    assert set_hidden(teacher, school_class, "design", earlier["id"]).status_code == 404
    assert set_hidden(teacher, school_class, "design", later["id"]).status_code == 204


def test_students_other_teacher_cannot_hide_in_this_class(client, student, design):
    other_teacher = create_teacher(client)
    other_class = create_class(other_teacher)
    request_membership(student, other_class)
    comment_id = add_comment(student, design["id"], preset_id="love_it")

    assert set_hidden(other_teacher, other_class, "design", design["id"]).status_code == 404
    assert set_hidden(other_teacher, other_class, "comment", comment_id).status_code == 404


def test_only_the_teacher_is_offered_hiding_a_post(teacher, school_class, classmate, design):
    create_class(teacher, "Herons")

    assert get_hide_class_id(teacher, design) == school_class["id"]
    assert get_hide_class_id(classmate, design) is None


def test_teacher_is_offered_hiding_their_students_comments_only(
    teacher, school_class, account, other_account
):
    design = share_new_design(other_account)
    for author in (enrol_account(teacher, school_class, account), other_account, teacher):
        add_comment(author, design["id"])

    comments = list_comments(teacher, design["id"])["comments"]

    assert [comment["hideClassId"] for comment in comments] == [None, None, school_class["id"]]


def test_hidden_comment_leaves_the_list_until_restored(
    teacher, school_class, student, design, comment_id
):
    set_hidden(teacher, school_class, "comment", comment_id)
    assert list_comments(student, design["id"])["comments"] == list_notifications(student) == []

    set_hidden(teacher, school_class, "comment", comment_id, is_hidden=False)
    assert list_comments(student, design["id"])["commentCount"] == 1


def test_author_is_told_which_comment_was_hidden(teacher, school_class, classmate, comment_id):
    set_hidden(teacher, school_class, "comment", comment_id)

    [notification] = list_notifications(classmate)
    assert (notification["type"], notification["commentBody"]) == ("hidden", "I love it!")
