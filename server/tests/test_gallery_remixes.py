import json
from uuid import uuid4

import pytest

from shapeshore.designs import service
from tests.gallery_support import (
    get_detail,
    get_media,
    list_ids,
    post_action,
    post_remix,
    put_share,
    remove_design,
    share_new_design,
)
from tests.social_support import block_account, list_notifications
from tests.support import assert_error, build_scene, list_stored_keys, run_concurrently


@pytest.fixture
def original(other_account):
    return share_new_design(other_account, coverKey=other_account.upload_thumbnail())


@pytest.fixture
def remix(account, original):
    return post_remix(account, original["id"]).json["design"]


@pytest.fixture
def shared_remix(account, remix):
    return put_share(account, remix["id"], title="Mars rocket").json["design"]


def test_remix_is_a_draft_with_the_shared_title(account, original, remix):
    assert (remix["status"], remix["title"], remix["remixOfId"]) == (
        "draft",
        "Moon rocket",
        original["id"],
    )
    assert account.list_designs() == [remix]


def test_remix_copies_the_snapshot_and_not_later_edits(account, other_account, original):
    other_account.save_design(original["id"], baseRevision=1, voxel_count=20)

    remix = post_remix(account, original["id"]).json["design"]

    assert get_media(account, remix["sceneFileKey"]).data == build_scene()


def test_remix_keeps_its_own_files_when_the_original_is_deleted(
    app, other_account, original, remix
):
    other_account.delete_design(original["id"])

    assert list_stored_keys(app) == {remix["sceneFileKey"], remix["thumbnailKey"]}


def test_remix_notifies_the_author(other_account, remix):
    [notification] = list_notifications(other_account)["notifications"]

    assert notification["type"] == "remix"


def test_concurrent_repeats_create_one_remix(account, original):
    body = {"mutationId": str(uuid4()), "designId": str(uuid4())}

    responses = run_concurrently(lambda _: post_remix(account, original["id"], **body), range(4))

    assert [response.json["design"] for response in responses] == account.list_designs() * 4


def test_remix_needs_the_authors_permission(account, other_account):
    design = share_new_design(other_account, allowRemix=False)

    assert not get_detail(account, design["id"]).json["permissions"]["canRemix"]
    assert_error(post_remix(account, design["id"]), 403, "remix_not_allowed")


def test_removed_design_cannot_be_remixed(app, account, original):
    remove_design(app, original["id"], account)

    assert_error(post_remix(account, original["id"]), 404, "not_found")


def test_remix_cannot_take_an_existing_id(account, original):
    response = post_remix(account, original["id"], designId=original["id"])

    assert_error(response, 409, "design_id_in_use")


def test_remix_respects_the_design_limit(account, original, remix, monkeypatch):
    monkeypatch.setattr(service, "MAX_DESIGNS_PER_USER", 1)

    assert_error(post_remix(account, original["id"]), 409, "design_limit_reached")


def test_renamed_and_reformatted_remix_earns_no_xp(account, remix):
    content = json.dumps(json.loads(build_scene(exportScale=2)), indent=1, sort_keys=True)
    key = account.upload_media("scene", content.encode()).json["key"]

    result = account.save_design(remix["id"], baseRevision=1, title="Mine", sceneFileKey=key).json

    assert (result["xpAwarded"], result["user"]["xp"]) == (0, 0)


def test_changed_remix_earns_first_save_xp(account, remix):
    assert account.save_design(remix["id"], baseRevision=1, voxel_count=11).json["xpAwarded"] == 10


def test_remix_credits_the_original(account, original, shared_remix):
    assert get_detail(account, shared_remix["id"]).json["remixOf"] == {
        "id": original["id"],
        "title": "Moon rocket",
        "author": get_detail(account, original["id"]).json["author"],
    }


def test_original_lists_and_counts_only_shared_remixes(account, original, shared_remix):
    post_remix(account, original["id"])

    assert get_detail(account, original["id"]).json["remixCount"] == 1
    assert list_ids(account, remixOfId=original["id"]) == [shared_remix["id"]]


def test_credit_keeps_only_the_author_of_a_deleted_original(
    account, other_account, original, shared_remix
):
    other_account.delete_design(original["id"])

    credit = get_detail(account, shared_remix["id"]).json["remixOf"]

    assert (credit["id"], credit["title"]) == (None, None)
    assert credit["author"]["id"] == other_account.user["id"]


def test_hidden_original_is_not_linked_to_its_remixes(
    account, other_account, original, shared_remix
):
    post_action(other_account, original["id"], "hide")

    assert get_detail(account, shared_remix["id"]).json["remixOf"]["title"] is None
    assert list_ids(account, remixOfId=original["id"]) == []


def test_credit_does_not_name_a_blocked_author(account, other_account, shared_remix):
    block_account(other_account, account)

    author = get_detail(account, shared_remix["id"]).json["remixOf"]["author"]

    assert (author["id"], author["displayName"]) == (None, "A maker")


def test_remix_count_leaves_out_a_blocked_maker(account, other_account, original, shared_remix):
    block_account(other_account, account)

    assert get_detail(other_account, original["id"]).json["remixCount"] == 0
