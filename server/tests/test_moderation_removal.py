"""The effects of removing a design or a comment."""

from uuid import uuid4

import pytest

from tests.gallery_support import get_detail, list_ids
from tests.moderation_support import (
    add_comment,
    create_shared_design,
    list_comments,
    list_notifications,
    send_decision,
    send_feature,
    send_successfully,
)
from tests.social_support import hide_design
from tests.support import assert_error


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


@pytest.fixture
def comment_id(other_account, design_id):
    return add_comment(other_account, design_id)


def remove_target(moderator, target_type, target_id):
    assert send_decision(moderator, "remove", target_type, target_id).json == {"outcome": "applied"}


@pytest.mark.parametrize("tab", ["featured", "new", "popular"])
def test_design_leaves_a_list_that_was_just_read(other_account, moderator, design_id, tab):
    send_feature(moderator, design_id)
    send_successfully(other_account, "PUT", f"/gallery/{design_id}/like")
    assert list_ids(other_account, tab=tab) == [design_id]

    remove_target(moderator, "design", design_id)

    assert list_ids(other_account, tab=tab) == []


def test_cached_media_fails_revalidation(other_account, moderator, design_id):
    path = get_detail(other_account, design_id).json["thumbnailPath"]
    etag = other_account.send_request("GET", path).headers["ETag"]

    remove_target(moderator, "design", design_id)

    assert_error(other_account.send_request("GET", path, {"If-None-Match": etag}), 404, "not_found")


def test_change_feed_reports_the_removal_at_the_same_revision(account, moderator, design_id):
    cursor = account.list_changes().json["nextCursor"]

    remove_target(moderator, "design", design_id)

    [design] = account.list_changes(cursor=cursor).json["designs"]
    assert (design["id"], design["status"], design["revision"]) == (design_id, "removed", 1)


def test_owner_can_still_edit_the_private_draft(account, moderator, design_id):
    remove_target(moderator, "design", design_id)

    response = account.save_design(design_id, baseRevision=1, voxel_count=20)

    assert (response.json["outcome"], response.json["design"]["status"]) == ("saved", "removed")


def test_removal_notice_replaces_the_designs_other_notifications(
    account, moderator, design_id, comment_id
):
    remove_target(moderator, "design", design_id)

    [notification] = list_notifications(account)
    assert (notification["type"], notification["actors"]) == ("removed", [])
    assert (notification["designTitle"], notification["designId"]) == ("Rocket", None)


@pytest.mark.parametrize("is_hidden", [False, True], ids=["shared", "hidden"])
def test_owner_cannot_reverse_a_removal(account, moderator, design_id, is_hidden):
    if is_hidden:
        hide_design(account, design_id)
    remove_target(moderator, "design", design_id)

    for action in ("hide", "unhide"):
        body = {"mutationId": str(uuid4())}
        account.send_request("POST", f"/designs/{design_id}/{action}", json=body)
    share_body = {"title": "Again", "description": "", "tags": [], "visibility": "public"}
    share_body |= {"mutationId": str(uuid4()), "allowRemix": True, "coverKey": None}
    response = account.send_request("PUT", f"/designs/{design_id}/share", json=share_body)

    assert response.status_code == 409
    assert account.list_designs()[0]["status"] == "removed"


def test_design_removal_publishes_events(account, moderator, design_id, published_events):
    remove_target(moderator, "design", design_id)

    assert {(event_type, room) for event_type, room, _ in published_events()} >= {
        ("design", f"design:{design_id}"),
        ("gallery", "everyone"),
        ("own_design", f"user:{account.user['id']}"),
        ("notification", f"user:{account.user['id']}"),
        ("moderation", "moderators"),
    }


def test_comment_leaves_lists_and_counts_for_everyone(
    account, other_account, moderator, design_id, comment_id
):
    remove_target(moderator, "comment", comment_id)

    for viewer in (account, other_account, moderator):
        assert list_comments(viewer, design_id)["comments"] == []
        assert get_detail(viewer, design_id).json["commentCount"] == 0


def test_comment_leaves_the_design_owners_notifications(account, moderator, comment_id):
    remove_target(moderator, "comment", comment_id)

    page = account.send_request("GET", "/notifications").json
    assert (page["notifications"], page["unreadCount"]) == ([], 0)


def test_comment_author_is_notified(other_account, moderator, comment_id):
    remove_target(moderator, "comment", comment_id)

    [notification] = list_notifications(other_account)
    assert (notification["type"], notification["commentBody"]) == ("removed", "Nice fins")


def test_resending_a_removed_comment_does_not_restore_it(
    other_account, moderator, design_id, comment_id
):
    remove_target(moderator, "comment", comment_id)

    path = f"/gallery/{design_id}/comments/{comment_id}"
    other_account.send_request("DELETE", path)
    other_account.send_request("PUT", path, json={"body": "Nice fins"})

    assert list_comments(other_account, design_id)["comments"] == []


def test_comment_removal_publishes_events(
    account, moderator, design_id, comment_id, published_events
):
    remove_target(moderator, "comment", comment_id)

    assert set(published_events()) >= {
        ("design", f"design:{design_id}", design_id),
        ("notification", f"user:{account.user['id']}", None),
        ("moderation", "moderators", None),
    }
