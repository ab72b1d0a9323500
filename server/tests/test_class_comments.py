"""A comment on a class-only post stays in that class when the post changes its audience."""

import pytest

from tests.class_support import create_class, create_teacher, enrol_account, request_membership
from tests.gallery_support import put_share
from tests.social_support import list_comments, put_comment

BODY = "Well done, Amira! Show it to Ben."


def share_with_class(owner, design_id, school_class):
    response = put_share(owner, design_id, visibility="class", classId=school_class["id"])
    assert response.status_code == 200, response.json


def list_comment_bodies(account, design_id):
    page = list_comments(account, design_id).json
    assert page["commentCount"] == len(page["comments"])
    return [comment["body"] for comment in page["comments"]]


@pytest.fixture
def create_commented_post(teacher, school_class):
    def create_post(owner):
        design_id = owner.create_design()["id"]
        share_with_class(owner, design_id, school_class)
        assert put_comment(teacher, design_id, body=BODY).status_code == 200
        return design_id

    return create_post


def test_comment_does_not_reach_the_public(
    teacher, school_class, account, other_account, create_commented_post
):
    design_id = create_commented_post(enrol_account(teacher, school_class, account))

    assert put_share(account, design_id, visibility="public").status_code == 200

    assert list_comment_bodies(other_account, design_id) == []
    assert list_comment_bodies(account, design_id) == [BODY]


def test_comment_does_not_reach_another_class(client, student, create_commented_post):
    design_id = create_commented_post(student)
    other_teacher = create_teacher(client)
    other_class = create_class(other_teacher)
    request_membership(student, other_class)

    share_with_class(student, design_id, other_class)

    assert list_comment_bodies(other_teacher, design_id) == []
    assert list_comment_bodies(student, design_id) == [BODY]
