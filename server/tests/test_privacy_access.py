"""Who may use each privacy route, aimed at one class account and its exports."""

from datetime import timedelta

import pytest

from tests.class_support import (
    create_class,
    create_teacher,
    enrol_account,
    get_student_path,
    join_class,
    remove_student,
)
from tests.privacy_support import get_archive, post_deletion, request_export, run_export_job
from tests.support import PASSWORD

CREDENTIALS = {"password": PASSWORD}
# Each endpoint's method, path and body.
REQUESTS = {
    "privacy.look_up_deletions": ("POST", "/account-deletions/lookup", None),
    "privacy.get_export": ("GET", "/me/data-export", None),
    "privacy.download_export": ("GET", "/me/data-export/{own_export_id}", None),
    "privacy.request_export": ("POST", "/me/data-export", None),
    "privacy.get_student_export": ("GET", "{student}/data-export", None),
    "privacy.download_student_export": ("GET", "{student}/data-export/{teacher_export_id}", None),
    "privacy.request_student_export": ("POST", "{student}/data-export", None),
    "privacy.delete_student_account": ("POST", "{student}/deletion", CREDENTIALS),
    "privacy.delete_class": ("DELETE", "/classes/{class_id}", None),
    "privacy.delete_account": ("POST", "/me/deletion", CREDENTIALS),
}
ACCESS_ENDPOINTS = set(REQUESTS)
# In the order of REQUESTS. A class account has no password, so its own deletion is 403.
STATUS_CODES_BY_CALLER = {
    "signed_out": [200, *[401] * 9],
    "outsider": [200, 200, 404, 202, 404, 404, 404, 404, 404, 204],
    "moderator": [200, 200, 404, 202, 404, 404, 404, 404, 404, 204],
    "other_teacher": [200, 200, 404, 202, 404, 404, 404, 404, 404, 204],
    "under_13_outsider": [200, 200, 404, 202, 404, 404, 404, 404, 404, 403],
    "classmate": [200, 200, 404, 202, 404, 404, 404, 404, 404, 403],
    "student": [200, 200, 200, 202, 404, 404, 404, 404, 404, 403],
    "own_teacher": [200, 200, 404, 202, 200, 200, 202, 204, 204, 204],
}


def list_student_status_codes(teacher, path):
    return [
        teacher.send_request("GET", f"{path}/data-export").status_code,
        teacher.send_request("POST", f"{path}/data-export").status_code,
        post_deletion(teacher, path).status_code,
    ]


@pytest.mark.parametrize("caller_name", STATUS_CODES_BY_CALLER)
def test_access(app, client, request, teacher, school_class, student, caller_name):
    path = get_student_path(school_class, student)
    parameters = {
        "student": path,
        "class_id": school_class["id"],
        "own_export_id": request_export(student)["id"],
        "teacher_export_id": request_export(teacher, path)["id"],
    }
    run_export_job(app)
    caller = {
        "signed_out": lambda: None,
        "outsider": lambda: request.getfixturevalue("account"),
        "moderator": lambda: request.getfixturevalue("moderator"),
        "other_teacher": lambda: create_teacher(client),
        "under_13_outsider": lambda: join_class(client, create_class(create_teacher(client))),
        "classmate": lambda: join_class(client, school_class),
        "student": lambda: student,
        "own_teacher": lambda: teacher,
    }[caller_name]()

    status_codes = [
        client.open(
            template.format(**parameters),
            method=method,
            json={"userIds": [student.user["id"]]} if template.endswith("lookup") else body,
            headers={"Authorization": f"Bearer {caller.token}"} if caller else {},
            buffered=True,
        ).status_code
        for method, template, body in REQUESTS.values()
    ]

    assert status_codes == STATUS_CODES_BY_CALLER[caller_name]


def test_second_teacher_cannot_export_or_delete(client, student, clock):
    clock.shift(timedelta(minutes=1))
    teacher = create_teacher(client)
    school_class = create_class(teacher)
    student.send_request("POST", "/me/classes", json={"joinCode": school_class["joinCode"]})
    path = get_student_path(school_class, student)

    assert teacher.send_request("GET", f"{path}/designs").status_code == 200
    assert list_student_status_codes(teacher, path) == [404] * 3


def test_teacher_cannot_export_or_delete_an_email_account(teacher, school_class, account):
    enrol_account(teacher, school_class, account)

    assert list_student_status_codes(teacher, get_student_path(school_class, account)) == [404] * 3


def test_removing_a_student_ends_access_to_their_export(app, teacher, school_class, student):
    path = get_student_path(school_class, student)
    export = request_export(teacher, path)
    run_export_job(app)

    remove_student(teacher, school_class, student)

    assert get_archive(teacher, export, path).status_code == 404
    assert get_archive(teacher, export).status_code == 404
