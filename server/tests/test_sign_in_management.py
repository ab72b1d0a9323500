"""Only the teacher of a class account's oldest membership manages its sign-in."""

from datetime import timedelta

import pytest

from tests.class_support import (
    WRONG_PICTURE_IDS,
    clear_login_delay,
    create_class,
    create_teacher,
    get_printable_cards,
    list_cards,
    list_student_rows,
    post_class_login,
    read_page_texts,
    remove_student,
    request_membership,
    reset_pictures,
    update_class,
)
from tests.moderation_support import list_notifications
from tests.support import assert_error


@pytest.fixture
def second_teacher(client):
    return create_teacher(client)


@pytest.fixture
def second_class(second_teacher, student, clock):
    school_class = create_class(second_teacher, "Herons")
    clock.shift(timedelta(minutes=1))
    request_membership(student, school_class)
    clock.shift(timedelta(minutes=1))
    return school_class


def can_read_login_code(teacher, school_class):
    return list_student_rows(teacher, school_class)[0]["loginCode"] is not None


def test_second_teacher_reads_no_credentials(client, second_teacher, second_class, student):
    for _ in range(5):
        post_class_login(client, student.user["loginCode"], WRONG_PICTURE_IDS)

    [row] = list_student_rows(second_teacher, second_class)
    [card] = list_cards(second_teacher, second_class)

    assert (row["loginCode"], row["loginDelayedUntil"], row["accountType"]) == (None, None, "class")
    assert (card["loginCode"], card["pictureIds"]) == (None, None)


def test_printed_card_refers_to_the_first_teacher(second_teacher, second_class, student):
    [page_text] = read_page_texts(get_printable_cards(second_teacher, second_class))

    assert student.user["loginCode"][:4] not in page_text
    assert "Your first teacher looks after your sign-in." in page_text


@pytest.mark.parametrize("send_request", [reset_pictures, clear_login_delay])
def test_second_teacher_changes_nothing(second_teacher, second_class, student, send_request):
    assert_error(send_request(second_teacher, second_class, student), 404, "not_found")
    assert student.get_user().status_code == 200


def test_first_teacher_manages_through_any_own_class(teacher, second_class, student):
    own_class = create_class(teacher, "Club")
    request_membership(student, own_class)

    assert can_read_login_code(teacher, own_class)
    assert reset_pictures(teacher, own_class, student).status_code == 200


def test_removal_transfers_management(teacher, school_class, second_teacher, second_class, student):
    remove_student(teacher, school_class, student)

    assert can_read_login_code(second_teacher, second_class)


def test_archived_class_gives_no_access(teacher, school_class, student):
    update_class(teacher, school_class, isArchived=True)

    assert not can_read_login_code(teacher, school_class)
    assert list_cards(teacher, school_class)[0]["pictureIds"] is None
    assert_error(reset_pictures(teacher, school_class, student), 404, "not_found")
    assert_error(get_printable_cards(teacher, school_class), 409, "class_archived")


def test_restoring_an_older_class_does_not_regain_management(
    teacher, school_class, second_teacher, second_class
):
    update_class(teacher, school_class, isArchived=True)
    update_class(teacher, school_class, isArchived=False)

    assert not can_read_login_code(teacher, school_class)
    assert can_read_login_code(second_teacher, second_class)


def test_restoring_the_only_class_regains_management(teacher, school_class, student):
    update_class(teacher, school_class, isArchived=True)
    update_class(teacher, school_class, isArchived=False)

    assert can_read_login_code(teacher, school_class)


def test_first_teacher_is_notified_of_another_class(teacher, school_class, second_class):
    notification = list_notifications(teacher)[0]

    assert notification["type"] == "student_joined_elsewhere"
    assert notification["classId"] == school_class["id"]


def test_joining_the_same_teachers_class_sends_one_notification(teacher, student):
    request_membership(student, create_class(teacher, "Club"))

    assert {item["type"] for item in list_notifications(teacher)} == {"student_joined"}
