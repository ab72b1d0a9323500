"""Who may use each assignment route."""

from uuid import uuid4

import pytest

from shapeshore.assignments.units import UNITS
from tests.assignment_support import DUE_DATE, Classroom, submit_assignment

ASSIGNMENT_PATH = "{class_path}/assignments/{assignment_id}"
# Each endpoint's method, path and body. The order lets the class's teacher succeed with all.
REQUESTS = {
    "assignments.get_lesson_library": ("GET", "/lesson-library", None),
    "assignments.list_assignments": ("GET", "{class_path}/assignments", None),
    "assignments.get_assignment": ("GET", ASSIGNMENT_PATH, None),
    "assignments.assign_template": (
        "PUT",
        "{class_path}/assignments/{new_id}",
        {"templateId": "{template_id}", "dueDate": DUE_DATE},
    ),
    "assignments.assign_unit": (
        "PUT",
        f"{{class_path}}/units/{UNITS[0].id}",
        {"firstDueDate": DUE_DATE},
    ),
    "assignments.change_due_date": ("PATCH", ASSIGNMENT_PATH, {"dueDate": DUE_DATE}),
    "assignments.send_feedback": (
        "PUT",
        f"{ASSIGNMENT_PATH}/feedback/{{student_id}}",
        {"body": "Good start"},
    ),
    "assignments.withdraw_assignment": ("DELETE", ASSIGNMENT_PATH, None),
}
ACCESS_ENDPOINTS = set(REQUESTS)


@pytest.fixture
def classroom(client):
    return Classroom(client)


@pytest.fixture
def send_all_requests(classroom):
    """A function that sends REQUESTS and returns each endpoint's status code."""
    assignment = classroom.create_assignment(templateId=classroom.get_template_id("key-tag"))
    values = {
        "class_path": classroom.path,
        "assignment_id": assignment["id"],
        "new_id": uuid4(),
        "template_id": classroom.get_template_id("egg-cup"),
        "student_id": classroom.student.user["id"],
    }

    def send(account, **overrides):
        headers = {"Authorization": f"Bearer {account.token}"} if account else {}
        return {
            endpoint: classroom.client.open(
                path.format(**values | overrides),
                method=method,
                headers=headers,
                json=body and {name: text.format(**values) for name, text in body.items()},
            ).status_code
            for endpoint, (method, path, body) in REQUESTS.items()
        }

    return send


def test_own_teacher_may_use_every_route(classroom, send_all_requests):
    expected = dict.fromkeys(REQUESTS, 200) | {"assignments.withdraw_assignment": 204}
    assert send_all_requests(classroom.teacher) == expected


def test_signed_out_caller_is_unauthorised(send_all_requests):
    assert send_all_requests(None) == dict.fromkeys(REQUESTS, 401)


def test_non_teachers_get_nothing(client, classroom, send_all_requests, account, moderator):
    callers = {
        "outsider": account,
        "under_13_outsider": Classroom(client).student,
        "student": classroom.student,
        "classmate": classroom.add_student(),
        "moderator": moderator,
    }
    status_codes = {name: send_all_requests(caller) for name, caller in callers.items()}
    assert status_codes == dict.fromkeys(callers, dict.fromkeys(REQUESTS, 404))


def test_other_teacher_gets_only_the_library(client, send_all_requests):
    expected = dict.fromkeys(REQUESTS, 404) | {"assignments.get_lesson_library": 200}
    assert send_all_requests(Classroom(client).teacher) == expected


def test_assignment_is_not_found_under_another_class(client, send_all_requests):
    other = Classroom(client)
    status_codes = send_all_requests(other.teacher, class_path=other.path)
    endpoints = [name for name, (_, path, _) in REQUESTS.items() if "{assignment_id}" in path]
    assert [status_codes[name] for name in endpoints] == [404] * 4


def test_submitted_scene_is_hidden_from_classmates_and_other_teachers(client, classroom):
    assignment = classroom.create_assignment(templateId=classroom.get_template_id("key-tag"))
    submit_assignment(classroom.student)
    path = classroom.get_progress(assignment)["submission"]["design"]["scenePath"]
    callers = (classroom.teacher, classroom.add_student(), Classroom(client).teacher)
    assert [caller.send_request("GET", path).status_code for caller in callers] == [200, 404, 404]
