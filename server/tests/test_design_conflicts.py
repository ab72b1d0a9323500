import pytest

from tests.support import format_past_time, run_concurrently


@pytest.fixture
def design(account):
    """A design at revision 2, edited 5 minutes ago."""
    design_id = account.create_design()["id"]
    response = account.save_design(
        design_id,
        baseRevision=1,
        voxel_count=20,
        updatedAt=format_past_time(minutes=5),
    )
    return account.add_thumbnail(response.json["design"])


def save_stale_edit(account, design, *, minutes_ago, **overrides):
    edit = {"voxel_count": 30, "title": "Boat", "updatedAt": format_past_time(minutes=minutes_ago)}
    return account.save_design(design["id"], baseRevision=1, **edit | overrides).json


def test_newer_edit_wins_and_the_stored_version_becomes_a_copy(account, design):
    result = save_stale_edit(account, design, minutes_ago=1)

    assert result["outcome"] == "conflict_won"
    assert (result["design"]["title"], result["design"]["revision"]) == ("Boat", 3)
    copy = result["conflictCopy"]
    assert (copy["title"], copy["revision"]) == ("Rocket copy", 1)
    for key in ("sceneFileKey", "thumbnailKey", "boundsMm", "updatedAt"):
        assert copy[key] == design[key]
    assert account.list_designs() == [copy, result["design"]]


@pytest.mark.parametrize("minutes_ago", [5, 6])
def test_edit_that_is_not_newer_becomes_a_copy(account, design, minutes_ago):
    key = account.upload_scene(30)

    result = save_stale_edit(account, design, minutes_ago=minutes_ago, sceneFileKey=key)

    assert (result["outcome"], result["design"]) == ("conflict_lost", design)
    copy = result["conflictCopy"]
    assert (copy["title"], copy["sceneFileKey"], copy["thumbnailKey"]) == ("Boat copy", key, None)


def test_losing_rename_shares_the_thumbnail_of_the_identical_scene(account, design):
    result = save_stale_edit(account, design, minutes_ago=6, voxel_count=20)

    assert result["conflictCopy"]["thumbnailKey"] == design["thumbnailKey"]


def test_stale_base_with_identical_content_is_not_a_conflict(account, design):
    result = save_stale_edit(account, design, minutes_ago=1, voxel_count=20, title="Rocket")

    assert (result["outcome"], result["design"]["revision"]) == ("saved", 2)
    assert len(account.list_designs()) == 1


def test_current_base_is_not_a_conflict_even_with_an_older_timestamp(account, design):
    response = account.save_design(
        design["id"], baseRevision=2, updatedAt=format_past_time(minutes=60)
    )

    assert response.json["outcome"] == "saved"


def test_fast_device_clock_does_not_beat_a_later_edit(account, clock):
    design = account.create_design(updatedAt="2099-01-01T00:00:00Z")
    clock.shift(60)

    response = account.save_design(
        design["id"], title="Boat", updatedAt=format_past_time(minutes=0)
    )

    assert response.json["outcome"] == "conflict_won"


def test_copy_title_fits_in_40_code_points(account, design):
    result = save_stale_edit(account, design, minutes_ago=6, title="🚀" * 40)

    assert result["conflictCopy"]["title"] == "🚀" * 35 + " copy"


def test_edit_of_a_deleted_design_becomes_a_copy(account, design):
    account.delete_design(design["id"], base_revision=2)

    result = save_stale_edit(account, design, minutes_ago=1)

    assert (result["outcome"], result["design"]) == ("saved_as_copy", None)
    assert result["conflictCopy"]["id"] != design["id"]
    assert account.list_designs() == [result["conflictCopy"]]


def test_concurrent_edits_all_survive(account, design):
    bodies = [account.build_save_body(30 + index, baseRevision=2) for index in range(5)]

    run_concurrently(lambda body: account.put_design(design["id"], body), bodies)

    stored_keys = {stored["sceneFileKey"] for stored in account.list_designs()}
    assert stored_keys == {body["sceneFileKey"] for body in bodies}
