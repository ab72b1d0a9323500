from uuid import uuid4

import pytest

from tests.support import assert_error, assert_field_error

IGNORED = {"outcome": "ignored"}


def test_thumbnail_changes_neither_revision_nor_updated_at(account):
    design = account.create_design()
    key = account.upload_thumbnail()

    assert account.put_thumbnail(design["id"], 1, key).json == {"outcome": "saved"}
    assert account.list_designs() == [design | {"thumbnailKey": key}]


def test_repeated_thumbnail_is_not_a_new_change(account):
    design = account.add_thumbnail(account.create_design())
    cursor = account.list_changes().json["nextCursor"]

    account.put_thumbnail(design["id"], 1, design["thumbnailKey"])

    assert account.list_changes(cursor=cursor).json["designs"] == []


def test_thumbnail_of_a_stale_revision_is_ignored(account):
    design_id = account.create_design()["id"]
    design = account.save_design(design_id, baseRevision=1, voxel_count=11).json["design"]

    assert account.put_thumbnail(design_id, 1, account.upload_thumbnail()).json == IGNORED
    assert account.list_designs() == [design]


def test_thumbnail_of_a_deleted_design_is_ignored(account):
    design_id = account.create_design()["id"]
    account.delete_design(design_id)

    assert account.put_thumbnail(design_id, 1, account.upload_thumbnail()).json == IGNORED
    assert account.list_designs() == []


def test_new_scene_clears_the_thumbnail_without_a_conflict(account):
    design = account.add_thumbnail(account.create_design())

    result = account.save_design(design["id"], baseRevision=1, voxel_count=11).json

    assert (result["outcome"], result["design"]["thumbnailKey"]) == ("saved", None)


def test_rename_keeps_the_thumbnail(account):
    design = account.add_thumbnail(account.create_design())

    result = account.save_design(design["id"], baseRevision=1, title="Boat").json

    assert result["design"]["thumbnailKey"] == design["thumbnailKey"]


def test_unknown_or_foreign_design_is_404(account, other_account):
    key = account.upload_thumbnail()

    for design_id in (uuid4(), other_account.create_design()["id"]):
        assert_error(account.put_thumbnail(design_id, 1, key), 404, "not_found")


def test_key_that_is_not_an_own_thumbnail_is_refused(account, other_account):
    design_id = account.create_design()["id"]

    for key in ("unknown", account.upload_scene(), other_account.upload_thumbnail()):
        assert_error(account.put_thumbnail(design_id, 1, key), 422, "media_not_found")


@pytest.mark.parametrize(
    ("revision", "key", "field_name"),
    [("1", "key", "revision"), (1, None, "thumbnailKey"), (1, "\ud800", "thumbnailKey")],
)
def test_malformed_request_is_refused(account, revision, key, field_name):
    assert_field_error(account.put_thumbnail(uuid4(), revision, key), field_name)
