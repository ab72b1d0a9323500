from uuid import uuid4

import pytest
from sqlalchemy import select

from shapeshore.database import db
from shapeshore.media.models import Media
from shapeshore.sync.models import Mutation
from tests.support import (
    assert_error,
    assert_field_error,
    count_rows,
    format_past_time,
    list_stored_keys,
)

DELETED = {"outcome": "deleted", "design": None}


def test_delete_leaves_only_a_tombstone(app, account):
    design = account.add_thumbnail(account.create_design())

    assert account.delete_design(design["id"]).json == DELETED

    changes = account.list_changes().json
    assert (changes["designs"], changes["deletedIds"]) == ([], [design["id"]])
    assert (count_rows(app, Media), list_stored_keys(app)) == (0, set())


def test_media_that_another_design_references_is_kept(app, account):
    design = account.add_thumbnail(account.create_design())
    account.create_design(sceneFileKey=design["sceneFileKey"], duplicateOfId=str(uuid4()))

    account.delete_design(design["id"])

    assert list_stored_keys(app) == {design["sceneFileKey"]}


def test_delete_removes_the_files_of_earlier_versions(app, account):
    design = account.add_thumbnail(account.create_design())
    account.save_design(design["id"], baseRevision=1, voxel_count=11)

    account.delete_design(design["id"], 2)

    assert (count_rows(app, Media), list_stored_keys(app)) == (0, set())


def test_earlier_version_that_became_a_conflict_copy_is_kept(app, account):
    design = account.create_design()
    account.save_design(design["id"], voxel_count=11, updatedAt=format_past_time(minutes=1))

    account.delete_design(design["id"], 2)

    assert list_stored_keys(app) == {design["sceneFileKey"]}


def test_delete_erases_the_title_from_stored_responses(app, account):
    design_id = account.create_design(title="Secret")["id"]
    account.delete_design(design_id, 0)
    edit = {"title": "Secret 2", "updatedAt": format_past_time(minutes=20)}
    copy = account.save_design(design_id, **edit).json["conflictCopy"]
    account.create_design(title="Kept")

    account.delete_design(design_id)
    account.delete_design(copy["id"])

    with app.app_context():
        stored_text = str(db.session.scalars(select(Mutation.response_body)).all())
    assert ("Secret" in stored_text, "Kept" in stored_text) == (False, True)


def test_stale_delete_is_ignored(account):
    design_id = account.create_design()["id"]
    design = account.save_design(design_id, baseRevision=1, title="Boat").json["design"]

    assert account.delete_design(design_id).json == {"outcome": "ignored", "design": design}
    assert account.list_designs() == [design]


def test_unknown_design_counts_as_deleted(account):
    assert account.delete_design(uuid4()).json == DELETED


def test_second_delete_counts_as_deleted(account):
    design_id = account.create_design()["id"]
    account.delete_design(design_id)

    assert account.delete_design(design_id, base_revision=0).json == DELETED


def test_another_users_design_is_404(account, other_account):
    design = account.create_design()

    assert_error(other_account.delete_design(design["id"]), 404, "not_found")
    assert account.list_designs() == [design]


@pytest.mark.parametrize("base_revision", ["", "x", "-1", "9" * 30, "\0"])
def test_invalid_base_revision_is_refused(account, base_revision):
    assert_field_error(account.delete_design(uuid4(), base_revision), "baseRevision")
