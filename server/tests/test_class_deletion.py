from types import SimpleNamespace

import pytest

from tests.assignment_support import Classroom, list_class_challenges, submit_assignment
from tests.class_support import (
    create_class,
    create_teacher,
    enrol_account,
    post_class_login,
    post_join,
    set_hidden,
)
from tests.competition_support import (
    create_entry,
    get_competition,
    get_current_competition,
    set_entry_hidden,
)
from tests.gallery_support import get_media, put_share, share_new_design
from tests.privacy_support import delete_account, dump_tables


def delete_class(classroom):
    assert classroom.teacher.send_request("DELETE", classroom.path).status_code == 204


def delete_teacher(classroom):
    delete_account(classroom.teacher)


@pytest.fixture(params=[delete_class, delete_teacher])
def former_class(request, client, library):
    """A deleted class whose student had handed in an assignment and had a post hidden."""
    classroom = Classroom(client)
    student = classroom.student
    classroom.create_assignment()
    submit_assignment(student)
    post_id = share_new_design(student, visibility="class")["id"]
    set_hidden(classroom.teacher, classroom.school_class, "design", post_id)
    previous = SimpleNamespace(
        xp=student.get_user().json["xp"],
        submissions=student.list_submissions().json,
        design_ids={design["id"] for design in student.list_designs()},
    )
    request.param(classroom)
    return SimpleNamespace(classroom=classroom, student=student, post_id=post_id, previous=previous)


def test_student_keeps_designs_submissions_and_xp(client, former_class):
    student, previous = former_class.student, former_class.previous

    user = post_class_login(client, student.user["loginCode"]).json["user"]

    assert (user["xp"], user["classes"]) == (previous.xp, [])
    assert student.list_submissions().json == previous.submissions
    designs = student.list_designs()
    assert {design["id"] for design in designs} == previous.design_ids
    assert {get_media(student, design["sceneFileKey"]).status_code for design in designs} == {200}
    [challenge] = list_class_challenges(student)
    assert student.get_challenge(challenge["id"]).status_code == 200


def test_student_shares_a_hidden_post_with_a_new_class(client, former_class):
    teacher = create_teacher(client)
    student = enrol_account(teacher, create_class(teacher), former_class.student)

    assert put_share(student, former_class.post_id, visibility="class").status_code == 200


def test_join_code_stops_working(client, former_class):
    assert post_join(client, former_class.classroom.school_class).status_code == 404


def test_class_leaves_its_teachers_list_with_an_audit_entry(app, teacher, school_class):
    path = f"/classes/{school_class['id']}"

    teacher.send_request("DELETE", path)

    assert teacher.send_request("GET", "/classes").json["classes"] == []
    assert teacher.send_request("DELETE", path).status_code == 404
    assert f"delete,class,{school_class['id']}" in str(dump_tables(app)["audit_entries"])


@pytest.mark.parametrize("delete", [delete_class, delete_teacher])
def test_student_replaces_a_hidden_competition_entry(client, library, delete):
    classroom = Classroom(client)
    student = classroom.student
    competition = get_current_competition(student)
    set_entry_hidden(classroom.teacher, classroom.school_class, create_entry(student, competition))

    delete(classroom)

    assert get_competition(student, competition)["canEnter"]
    assert create_entry(student, competition, "Tidier bot")["status"] == "visible"
