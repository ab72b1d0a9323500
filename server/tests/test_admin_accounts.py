from uuid import uuid4

import pytest

from tests.admin_support import (
    get_account_path,
    get_audit_page,
    lift_suspension,
    list_audit_actions,
    suspend_account,
)
from tests.class_support import post_class_login, remove_student
from tests.friend_support import list_friend_ids, make_friends
from tests.gallery_support import get_detail, get_maker, list_ids
from tests.moderation_support import add_comment, create_shared_design, list_comments, send_decision
from tests.support import assert_error, build_sign_up_body


def post_login(client, account, password=None):
    body = {
        "email": account.user["email"],
        "password": password or build_sign_up_body()["password"],
    }
    return client.post("/auth/login", json=body)


def search_names(moderator, search):
    page = moderator.send_request("GET", "/moderation/accounts", query_string={"search": search})
    return [item["maker"]["displayName"] for item in page.json["accounts"]]


def test_signed_in_device_is_told_the_reason(moderator, account, published_events):
    suspend_account(moderator, account, "personal_info")

    response = account.send_request("GET", "/me")

    assert_error(response, 401, "account_suspended")
    assert "private details" in response.json["message"]
    assert ("membership", f"user:{account.user['id']}", None) in published_events()


def test_login_tells_the_reason_only_with_the_right_password(client, moderator, account):
    suspend_account(moderator, account)

    assert_error(post_login(client, account), 403, "account_suspended")
    assert_error(post_login(client, account, "wrong password"), 401, "invalid_credentials")


def test_picture_login_is_refused(client, moderator, student):
    suspend_account(moderator, student)

    assert_error(post_class_login(client, student.user["loginCode"]), 403, "account_suspended")


def test_lifting_allows_login_and_leaves_old_tokens_revoked(client, moderator, account):
    suspend_account(moderator, account)
    lift_suspension(moderator, account)

    assert post_login(client, account).status_code == 200
    assert_error(account.send_request("GET", "/me"), 401, "unauthorized")


def test_shared_content_is_hidden_until_the_suspension_is_lifted(moderator, account, other_account):
    design_id = create_shared_design(account)
    other_design_id = create_shared_design(other_account)
    add_comment(account, other_design_id)

    def read_visibility():
        return [
            design_id in list_ids(other_account, tab="new"),
            get_detail(other_account, design_id).status_code == 200,
            get_maker(other_account, account).status_code == 200,
            len(list_comments(other_account, other_design_id)["comments"]) == 1,
        ]

    suspend_account(moderator, account)
    assert read_visibility() == [False] * 4
    assert get_detail(moderator, design_id).status_code == 200

    lift_suspension(moderator, account)
    assert read_visibility() == [True] * 4


def test_friend_is_hidden_until_the_suspension_is_lifted(moderator, account, other_account):
    make_friends(account, other_account)

    suspend_account(moderator, account)
    assert list_friend_ids(other_account) == {}

    lift_suspension(moderator, account)
    assert list_friend_ids(other_account) == {"friends": [account.user["id"]]}


def test_moderator_cannot_be_suspended(moderator):
    response = moderator.send_request(
        "PUT", f"{get_account_path(moderator)}/suspension", json={"reason": "unkind"}
    )

    assert_error(response, 409, "not_suspendable")


def test_unknown_account_is_not_found(moderator):
    response = moderator.send_request("DELETE", f"/moderation/accounts/{uuid4()}/suspension")

    assert_error(response, 404, "not_found")


def test_search_matches_a_name_an_email_or_a_code(moderator, create_account, student):
    zara = create_account(displayName="Zara Quill")
    login_code = student.user["loginCode"].lower()

    for search in ("quil", zara.user["email"].upper(), zara.user["friendCode"]):
        assert search_names(moderator, search) == ["Zara Quill"]
    assert search_names(moderator, f"{login_code[:4]}-{login_code[4:]}") == [
        student.user["displayName"]
    ]
    assert search_names(moderator, "%") == []


def test_empty_search_lists_the_suspended(moderator, create_account):
    suspend_account(moderator, create_account(displayName="Zara Quill"))

    assert search_names(moderator, "") == ["Zara Quill"]


def test_pictures_are_reset_for_a_student_with_no_teacher(
    client, moderator, teacher, school_class, student
):
    remove_student(teacher, school_class, student)

    body = moderator.send_request("POST", f"{get_account_path(student)}/pictures").json

    assert post_class_login(client, body["loginCode"], body["pictureIds"]).status_code == 200
    assert student.send_request("GET", "/me").status_code == 401
    assert list_audit_actions(moderator)[0] == "reset_pictures"


@pytest.mark.parametrize(
    ("name", "code"), [("student", "has_teacher"), ("account", "not_class_account")]
)
def test_other_picture_resets_are_refused(request, moderator, name, code):
    path = f"{get_account_path(request.getfixturevalue(name))}/pictures"

    assert_error(moderator.send_request("POST", path), 409, code)


def test_audit_log_pages_and_filters(moderator, account, other_account, school_class):
    send_decision(moderator, "remove", "design", create_shared_design(other_account))
    for _ in range(2):
        suspend_account(moderator, account)
    lift_suspension(moderator, account)

    first_page = get_audit_page(moderator, limit=2)

    assert [(item["action"], item["detail"]) for item in first_page["entries"]] == [
        ("lift_suspension", None),
        ("suspend", "unkind"),
    ]
    assert list_audit_actions(moderator, cursor=first_page["nextCursor"]) == ["remove", "create"]
    assert list_audit_actions(moderator, userId=account.user["id"]) == [
        "lift_suspension",
        "suspend",
    ]
    (entry,) = get_audit_page(moderator, category="classes")["entries"]
    assert (entry["targetName"], entry["actor"]["role"]) == (school_class["name"], "teacher")
