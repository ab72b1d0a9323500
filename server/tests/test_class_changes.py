"""A student's content when they are in two classes, or leave one."""

import pytest

from tests.assignment_support import Classroom, submit_assignment
from tests.class_support import (
    create_class,
    create_teacher,
    enrol_account,
    get_student_path,
    join_class,
    remove_student,
    request_membership,
    set_hidden,
    update_class,
)
from tests.gallery_support import (
    get_media,
    list_ids,
    post_action,
    post_remix,
    post_report,
    put_share,
    share_new_design,
)
from tests.maze_support import create_published_maze, post_maze_action
from tests.support import assert_error


@pytest.fixture(params=["remove", "archive"])
def end_membership(request, teacher, school_class):
    if request.param == "remove":
        return lambda student: remove_student(teacher, school_class, student)
    return lambda student: update_class(teacher, school_class, isArchived=True)


def list_items(teacher, school_class, student, list_name):
    path = f"{get_student_path(school_class, student)}/{list_name}"
    return teacher.send_request("GET", path).json["items"]


def test_submitted_remix_stays_in_its_class(client, library, teacher, school_class, student):
    classroom = Classroom(client)
    assignment = classroom.create_assignment()
    request_membership(student, classroom.school_class)
    original = share_new_design(join_class(client, school_class), visibility="class")
    remix = post_remix(student, original["id"]).json["design"]
    student.save_design(remix["id"], baseRevision=remix["revision"], voxel_count=7)
    assert submit_assignment(student, designId=remix["id"]).status_code == 200

    [own_class_item] = list_items(teacher, school_class, student, "submissions")
    [item] = list_items(classroom.teacher, classroom.school_class, student, "submissions")
    scene_key = own_class_item["design"]["scenePath"].rpartition("/")[2]

    assert item["design"] is None
    assert classroom.get_progress(assignment, student)["submission"]["design"] is None
    assert get_media(classroom.teacher, scene_key).status_code == 404
    assert get_media(teacher, scene_key).status_code == 200


def test_report_stays_in_its_class_when_the_post_moves(client, teacher, school_class, student):
    design = share_new_design(student, visibility="class")
    post_report(join_class(client, school_class), design["id"])
    second_teacher = create_teacher(client)
    second_class = create_class(second_teacher)
    request_membership(student, second_class)

    put_share(student, design["id"], visibility="class", classId=second_class["id"])

    report_counts = [
        len(account.send_request("GET", f"/classes/{class_id}/reports").json["reports"])
        for account, class_id in (
            (teacher, school_class["id"]),
            (second_teacher, second_class["id"]),
        )
    ]
    assert report_counts == [1, 0]


def test_hidden_class_post_can_be_shared_after_the_membership_ends(
    client, teacher, school_class, student, end_membership
):
    design = share_new_design(student, visibility="class")
    set_hidden(teacher, school_class, "design", design["id"])

    end_membership(student)

    request_membership(student, create_class(create_teacher(client)))
    assert put_share(student, design["id"], visibility="class").status_code == 200


def test_hidden_public_posts_stay_hidden_until_their_owner_unhides_them(
    teacher, school_class, account, other_account, end_membership
):
    enrol_account(teacher, school_class, account)
    design, maze = share_new_design(account), create_published_maze(account)
    set_hidden(teacher, school_class, "design", design["id"])
    set_hidden(teacher, school_class, "maze", maze["id"])

    end_membership(account)

    assert list_ids(other_account, tab="new") == []
    assert post_action(account, design["id"], "unhide").status_code == 200
    assert post_maze_action(account, maze, "unhide").status_code == 200


def test_hiding_lasts_while_the_teacher_can_restore_through_another_class(
    teacher, school_class, account, end_membership
):
    enrol_account(teacher, school_class, account)
    enrol_account(teacher, create_class(teacher, "Club"), account)
    design = share_new_design(account)
    set_hidden(teacher, school_class, "design", design["id"])

    end_membership(account)

    assert_error(post_action(account, design["id"], "unhide"), 409, "design_hidden")


def test_archived_class_cannot_hide_a_post(teacher, school_class, account):
    design = share_new_design(enrol_account(teacher, school_class, account))
    update_class(teacher, school_class, isArchived=True)

    assert_error(set_hidden(teacher, school_class, "design", design["id"]), 409, "class_archived")
