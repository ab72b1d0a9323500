"""Creating, renaming and archiving classes, and opening, closing and rotating their codes."""

import re
from datetime import timedelta
from uuid import uuid4

import pytest

from shapeshore.classes import service
from tests.class_support import (
    create_class,
    create_teacher,
    join_class,
    post_join,
    request_membership,
    update_class,
)
from tests.gallery_support import list_ids, share_new_design
from tests.moderation_support import list_audit_entries
from tests.support import assert_error, assert_field_error


def post_class(teacher, name, class_id=None):
    body = {"id": class_id or str(uuid4()), "name": name}
    return teacher.send_request("POST", "/classes", json=body)


def rotate_join_code(teacher, school_class):
    return teacher.send_request("POST", f"/classes/{school_class['id']}/join-code")


def list_classes(teacher):
    return teacher.send_request("GET", "/classes").json["classes"]


def test_new_class_is_open_for_seven_days(school_class):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", school_class.pop("joinCode"))
    assert school_class.pop("id")
    assert school_class == {
        "name": "Otters",
        "isJoiningOpen": True,
        "joiningClosesAt": "2030-06-22T12:00:00.000Z",
        "isArchived": False,
        "isPushEnabled": False,
        "studentCount": 0,
        "pendingCount": 0,
        "createdAt": "2030-06-15T12:00:00.000Z",
    }


def test_repeated_id_returns_the_first_class(teacher, school_class):
    assert post_class(teacher, "Otters", school_class["id"]).json == school_class
    assert list_classes(teacher) == [school_class]


def test_id_of_another_teachers_class_is_refused(client, school_class):
    response = post_class(create_teacher(client), "Otters", school_class["id"])

    assert_error(response, 409, "mutation_id_reused")


def test_name_stays_text_on_one_line(teacher):
    assert create_class(teacher, " =Year 4/<b>\nOtters ")["name"] == "=Year 4/<b> Otters"


@pytest.mark.parametrize("name", ["", " ", "x" * 41, "a\x00", None, 4])
def test_invalid_name_is_refused(teacher, name):
    assert_field_error(post_class(teacher, name), "name")


def test_name_is_filtered(teacher, school_class):
    assert_error(post_class(teacher, "www.example.com"), 422, "text_rejected")
    assert_error(update_class(teacher, school_class, name="www.example.com"), 422, "text_rejected")


def test_list_counts_students_and_requests_apart(teacher, school_class, student, account, clock):
    request_membership(account, school_class)
    clock.shift(timedelta(minutes=1))
    create_class(teacher, "Herons")

    counts = [
        (row["name"], row["studentCount"], row["pendingCount"]) for row in list_classes(teacher)
    ]

    assert counts == [("Herons", 0, 0), ("Otters", 1, 1)]


def test_rename_reaches_the_students(teacher, school_class, student, published_events):
    update_class(teacher, school_class, name="Herons")

    assert student.get_user().json["classes"][0]["name"] == "Herons"
    assert ("membership", f"user:{student.user['id']}", None) in published_events()


def test_closing_refuses_joins(client, teacher, school_class):
    closed = update_class(teacher, school_class, isJoiningOpen=False).json

    assert (closed["isJoiningOpen"], closed["joiningClosesAt"]) == (False, None)
    assert_error(post_join(client, school_class), 409, "joining_closed")


def test_reopening_restarts_the_seven_days(teacher, school_class, clock):
    clock.shift(timedelta(days=10))
    assert list_classes(teacher)[0]["joiningClosesAt"] is None

    reopened = update_class(teacher, school_class, isJoiningOpen=True).json

    assert reopened["joiningClosesAt"] == "2030-07-02T12:00:00.000Z"


def test_rotation_replaces_the_code_and_keeps_the_students(client, teacher, school_class, student):
    rotated = rotate_join_code(teacher, school_class).json

    assert_error(post_join(client, school_class), 404, "join_code_not_found")
    assert post_join(client, rotated).status_code == 201
    assert student.get_user().json["classes"] == student.user["classes"]


def test_archived_class_cannot_be_opened(client, teacher, school_class):
    update_class(teacher, school_class, isArchived=True)

    assert_error(post_join(client, school_class), 409, "joining_closed")
    assert_error(update_class(teacher, school_class, isJoiningOpen=True), 409, "class_archived")
    assert_error(rotate_join_code(teacher, school_class), 409, "class_archived")


def test_archiving_suspends_the_class_gallery(client, teacher, school_class, student):
    design = share_new_design(join_class(client, school_class), visibility="class")

    update_class(teacher, school_class, isArchived=True)
    assert (list_ids(student, tab="class"), student.get_user().json["classes"]) == ([], [])

    update_class(teacher, school_class, isArchived=False)
    assert list_ids(student, tab="class") == [design["id"]]


def test_limit_counts_unarchived_classes(teacher, school_class, monkeypatch):
    monkeypatch.setattr(service, "MAX_CLASSES_PER_TEACHER", 1)
    assert_error(post_class(teacher, "Herons"), 409, "class_limit_reached")

    update_class(teacher, school_class, isArchived=True)

    assert post_class(teacher, "Herons").status_code == 201
    assert_error(update_class(teacher, school_class, isArchived=False), 409, "class_limit_reached")


def test_each_change_is_audited(app, teacher, school_class):
    update_class(teacher, school_class, name="Herons", isJoiningOpen=False)
    rotate_join_code(teacher, school_class)
    update_class(teacher, school_class, isArchived=True)

    assert list_audit_entries(app) == [
        (teacher.user["id"], action, "class", school_class["id"])
        for action in ("create", "rename", "close_joining", "rotate_join_code", "archive")
    ]


def test_class_post_is_announced_to_the_class_only(teacher, student, account, published_events):
    share_new_design(student, visibility="class")

    rooms = {room for event_type, room, _ in published_events() if event_type == "gallery"}
    assert rooms == {f"user:{member.user['id']}" for member in (teacher, student)}


def test_students_save_is_announced_to_the_teacher(
    teacher, school_class, student, published_events
):
    published_events().clear()

    student.create_design()

    assert ("class.changed", f"user:{teacher.user['id']}", school_class["id"]) in published_events()


def test_class_tab_query_count_does_not_grow_with_the_class(
    client, school_class, student, statements
):
    query_counts = []
    for _ in range(3):
        share_new_design(join_class(client, school_class), visibility="class")
        statements.clear()
        card_count = len(list_ids(student, tab="class"))
        query_counts.append(len(statements))

    assert (card_count, query_counts) == (3, [3, 3, 3])
