from datetime import timedelta

from shapeshore.accounts.service import find_user_by_email
from shapeshore.media import retention
from shapeshore.media.models import Media, MediaKind
from shapeshore.media.service import lock_owned_media
from tests.support import count_rows, list_stored_keys


def purge_media(app):
    with app.app_context():
        retention.delete_expired_media()


def test_unreferenced_media_is_kept_for_7_days(app, account, clock):
    key = account.upload_scene()
    clock.shift(timedelta(days=7, seconds=-1))

    purge_media(app)

    assert list_stored_keys(app) == {key}


def test_expired_media_is_deleted_across_batches(app, account, clock, monkeypatch):
    monkeypatch.setattr(retention, "PURGE_BATCH_SIZE", 2)
    for _ in range(5):
        account.upload_scene()
    clock.shift(timedelta(days=7))

    purge_media(app)

    assert (count_rows(app, Media), list_stored_keys(app)) == (0, set())


def test_referenced_media_is_never_deleted(app, account, clock):
    design = account.add_thumbnail(account.create_design())
    clock.shift(timedelta(days=365))

    purge_media(app)

    assert list_stored_keys(app) == {design["sceneFileKey"], design["thumbnailKey"]}


def test_retention_of_a_replaced_scene_starts_at_its_replacement(app, account, clock):
    design = account.create_design()
    clock.shift(timedelta(days=20))
    account.save_design(design["id"], baseRevision=1, voxel_count=11)

    clock.shift(timedelta(days=6))
    purge_media(app)
    assert design["sceneFileKey"] in list_stored_keys(app)

    clock.shift(timedelta(days=1))
    purge_media(app)
    assert design["sceneFileKey"] not in list_stored_keys(app)


def test_media_that_an_uncommitted_save_uses_is_skipped(app, account, clock):
    key = account.upload_scene()
    clock.shift(timedelta(days=8))

    with app.app_context():
        lock_owned_media(find_user_by_email(account.user["email"]), MediaKind.SCENE, key)
        purge_media(app)

    assert list_stored_keys(app) == {key}
