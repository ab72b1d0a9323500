"""Requests for the tests that need a class."""

from io import BytesIO
from uuid import uuid4

from pypdf import PdfReader

from tests.support import Account, build_sign_up_body

PICTURE_IDS = ["cat", "moon", "rocket"]
WRONG_PICTURE_IDS = ["moon", "cat", "rocket"]


def create_teacher(client, **overrides):
    defaults = {"email": f"{uuid4().hex}@example.com", "displayName": "Ms Okoro", "role": "teacher"}
    return _build_account(
        client, client.post("/auth/signup", json=build_sign_up_body(**defaults | overrides))
    )


def create_class(teacher, name="Otters"):
    response = teacher.send_request("POST", "/classes", json={"id": str(uuid4()), "name": name})
    assert response.status_code == 201, response.json
    return response.json


def update_class(teacher, school_class, **changes):
    return teacher.send_request("PATCH", f"/classes/{school_class['id']}", json=changes)


def build_join_body(school_class, **overrides):
    return {
        "mutationId": str(uuid4()),
        "joinCode": school_class["joinCode"],
        "displayName": "Brave Otter",
        "birthYear": 2022,
        "pictureIds": PICTURE_IDS,
        "timeZone": "UTC",
    } | overrides


def post_join(client, school_class, **overrides):
    return client.post("/auth/join-class", json=build_join_body(school_class, **overrides))


def join_class(client, school_class, **overrides):
    """Create an eight-year-old's class account and return it as an Account."""
    return _build_account(client, post_join(client, school_class, **overrides))


def post_class_login(client, login_code, picture_ids=PICTURE_IDS):
    return client.post(
        "/auth/class-login", json={"loginCode": login_code, "pictureIds": picture_ids}
    )


def request_membership(account, school_class):
    return account.send_request("POST", "/me/classes", json={"joinCode": school_class["joinCode"]})


def get_student_path(school_class, student):
    return f"/classes/{school_class['id']}/students/{student.user['id']}"


def update_student(teacher, school_class, student, **changes):
    return teacher.send_request("PATCH", get_student_path(school_class, student), json=changes)


def remove_student(teacher, school_class, student):
    return teacher.send_request("DELETE", get_student_path(school_class, student))


def enrol_account(teacher, school_class, account):
    """Make an existing account an active member, and return it."""
    assert request_membership(account, school_class).status_code == 200
    assert update_student(teacher, school_class, account, status="active").status_code == 200
    return account


def list_cards(teacher, school_class):
    return teacher.send_request("GET", f"/classes/{school_class['id']}/sign-in-cards").json["cards"]


def reset_pictures(teacher, school_class, student):
    return teacher.send_request("POST", f"{get_student_path(school_class, student)}/pictures")


def clear_login_delay(teacher, school_class, student):
    return teacher.send_request("DELETE", f"{get_student_path(school_class, student)}/login-delay")


def list_student_rows(teacher, school_class):
    return teacher.send_request("GET", f"/classes/{school_class['id']}/students").json["students"]


def get_printable_cards(teacher, school_class):
    return teacher.send_request("GET", f"/classes/{school_class['id']}/printable-cards")


def read_page_texts(response):
    return [page.extract_text() for page in PdfReader(BytesIO(response.data)).pages]


def _build_account(client, response):
    assert response.status_code == 201, response.json
    return Account(client, response.json["token"], response.json["user"])


def set_hidden(teacher, school_class, target_type, target_id, is_hidden=True):
    path = f"/classes/{school_class['id']}/hidden-{target_type}s/{target_id}"
    return teacher.send_request("PUT" if is_hidden else "DELETE", path)
