from datetime import timedelta

import pytest
from sqlalchemy import select

from shapeshore.database import db
from shapeshore.designs.models import DesignSnapshot
from shapeshore.media.retention import delete_expired_media
from tests.support import count_rows, list_stored_keys


@pytest.fixture
def edited_design(account, challenge):
    """The submitted revision of a design that has been edited since."""
    design = account.add_thumbnail(account.create_design())
    account.submit_challenge(challenge, designId=design["id"])
    response = account.save_design(design["id"], baseRevision=1, voxel_count=11, title="Boat")
    account.add_thumbnail(response.json["design"])
    return design


def load_snapshot(app):
    with app.app_context():
        return db.session.scalars(select(DesignSnapshot)).one()


def test_later_edits_do_not_change_the_snapshot(app, edited_design):
    snapshot = load_snapshot(app)

    assert [snapshot.title, snapshot.scene_file_key, snapshot.thumbnail_key] == [
        edited_design[name] for name in ("title", "sceneFileKey", "thumbnailKey")
    ]


def test_snapshot_takes_the_first_thumbnail_of_its_revision(app, account, challenge):
    design = account.create_design()
    account.submit_challenge(challenge, designId=design["id"])

    keys = [account.add_thumbnail(design)["thumbnailKey"] for _ in range(2)]

    assert load_snapshot(app).thumbnail_key == keys[0]


def test_purge_keeps_the_snapshots_media(app, edited_design, clock):
    clock.shift(timedelta(days=365))

    with app.app_context():
        delete_expired_media()

    assert {edited_design["sceneFileKey"], edited_design["thumbnailKey"]} <= list_stored_keys(app)


def test_deleting_the_design_deletes_its_snapshot_and_files(app, account, edited_design):
    account.delete_design(edited_design["id"], base_revision=2)

    assert (count_rows(app, DesignSnapshot), list_stored_keys(app)) == (0, set())


def test_deleting_the_design_keeps_the_submission_and_xp(account, challenge, edited_design):
    submission = account.get_challenge(challenge["id"]).json["submission"]

    account.delete_design(edited_design["id"], base_revision=2)

    expected = submission | {"designId": None}
    assert account.get_challenge(challenge["id"]).json["submission"] == expected
    assert account.get_user().json["xp"] == 60
