"""Duplicates of remixes and of removed designs."""

from uuid import uuid4

import pytest

from tests.gallery_support import get_detail, post_remix
from tests.moderation_support import create_shared_design, send_decision, share_design
from tests.support import assert_error


@pytest.fixture
def original_id(other_account):
    return create_shared_design(other_account)


@pytest.fixture
def remix(account, original_id):
    return post_remix(account, original_id).json["design"]


def test_duplicate_of_a_remix_credits_the_original(account, original_id, remix):
    duplicate = account.create_design(duplicateOfId=remix["id"])
    share_design(account, duplicate["id"])

    assert get_detail(account, duplicate["id"]).json["remixOf"]["id"] == original_id


def test_another_users_design_gives_a_duplicate_no_credit(other_account, remix):
    assert other_account.create_design(duplicateOfId=remix["id"])["remixOfId"] is None


def test_unchanged_remix_cannot_answer_a_challenge(account, challenge, remix):
    body = account.build_submission_body(challenge, designId=remix["id"])

    assert_error(account.put_submission(challenge, body), 422, "design_not_original")


def test_duplicate_of_a_removed_design_cannot_be_shared(other_account, moderator, original_id):
    send_decision(moderator, "remove", "design", original_id)
    duplicate = other_account.create_design(duplicateOfId=original_id)

    response = other_account.send_request(
        "PUT",
        f"/designs/{duplicate['id']}/share",
        json={
            "mutationId": str(uuid4()),
            "title": "Rocket again",
            "visibility": "public",
            "allowRemix": True,
        },
    )

    assert_error(response, 409, "design_removed")
