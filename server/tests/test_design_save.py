from uuid import uuid4

import pytest

from shapeshore.designs import service
from shapeshore.scenes.shaper import MAX_LENGTH_MM
from shapeshore.scenes.validation import MAX_EXPORT_SCALE
from tests.support import assert_error, assert_field_error, run_concurrently


def test_first_save_creates_a_draft_at_revision_1(account):
    design_id = str(uuid4())
    body = account.build_save_body(title=" Rocket ")

    result = account.put_design(design_id, body).json

    assert (result["outcome"], result["conflictCopy"]) == ("saved", None)
    assert result["design"] == {
        "id": design_id,
        "module": "blocker",
        "title": "Rocket",
        "status": "draft",
        "revision": 1,
        "sceneFileKey": body["sceneFileKey"],
        "thumbnailKey": None,
        "challengeId": None,
        "remixOfId": None,
        "requiredClassId": None,
        "share": None,
        "boundsMm": {"x": 10, "y": 1, "z": 1},
        "createdAt": body["updatedAt"],
        "updatedAt": body["updatedAt"],
    }
    assert account.list_designs() == [result["design"]]


@pytest.mark.parametrize(
    ("changes", "expected_revision"), [({"title": "Boat"}, 2), ({"voxel_count": 11}, 2), ({}, 1)]
)
def test_only_new_content_raises_the_revision(account, changes, expected_revision):
    design = account.create_design()

    response = account.save_design(design["id"], baseRevision=1, **changes)

    assert response.json["design"]["revision"] == expected_revision


@pytest.mark.parametrize(
    ("updated_at", "expected"),
    [
        ("2030-06-15T12:30:00+01:00", "2030-06-15T11:30:00.000Z"),
        ("9999-12-31T23:59:59-12:00", "2030-06-15T12:00:00.000Z"),
        ("0001-01-01T00:00:00+14:00", "1970-01-01T00:00:00.000Z"),
    ],
)
def test_updated_at_is_clamped_and_returned_in_utc(account, updated_at, expected):
    assert account.create_design(updatedAt=updated_at)["updatedAt"] == expected


def test_unknown_media_key_is_refused(account):
    assert_error(account.save_design(sceneFileKey="unknown"), 422, "media_not_found")


def test_media_of_the_wrong_kind_is_refused(account):
    assert_error(
        account.save_design(sceneFileKey=account.upload_thumbnail()), 422, "media_not_found"
    )


def test_another_users_media_is_refused(account, other_account):
    response = account.save_design(sceneFileKey=other_account.upload_scene())

    assert_error(response, 422, "media_not_found")


def test_another_users_design_is_404(account, other_account):
    design = account.create_design()

    assert_error(other_account.save_design(design["id"], baseRevision=1), 404, "not_found")
    assert account.list_designs() == [design]


def test_users_racing_for_one_id_create_one_design(create_account):
    design_id = uuid4()
    accounts = [create_account() for _ in range(4)]
    bodies = {account: account.build_save_body() for account in accounts}

    responses = run_concurrently(
        lambda account: account.put_design(design_id, bodies[account]), accounts
    )

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


class TestDesignLimit:
    @pytest.fixture
    def last_design(self, account, monkeypatch):
        monkeypatch.setattr(service, "MAX_DESIGNS_PER_USER", 2)
        account.create_design()
        return account.create_design()

    def test_new_design_is_refused_with_the_limit_named(self, account, last_design):
        response = account.save_design()

        assert_error(response, 409, "design_limit_reached")
        assert "2 designs" in response.json["message"]

    def test_conflict_copy_is_still_created(self, account, last_design):
        assert account.save_design(last_design["id"], title="Boat").json["conflictCopy"]

    def test_copies_and_deleted_designs_do_not_count(self, account, last_design):
        account.save_design(last_design["id"], title="Boat")
        account.delete_design(last_design["id"])

        assert account.save_design().status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("mutationId", "1"),
        ("mutationId", 1),
        ("baseRevision", -1),
        ("baseRevision", 2**63),
        ("baseRevision", False),
        ("module", "shaper"),
        ("module", ["blocker"]),
        ("title", "  "),
        ("title", "🚀" * 41),
        ("title", "a\0"),
        ("title", "\ud83d"),
        ("sceneFileKey", "\0"),
        ("sceneFileKey", None),
        ("sceneFileKey", "\ud800"),
        ("boundsMm", [1, 1, 1]),
        ("boundsMm", {"x": 1, "y": 1}),
        ("boundsMm", {"x": 1, "y": 1, "z": -1}),
        ("boundsMm", {"x": 1, "y": 1, "z": "1"}),
        ("boundsMm", {"x": 1, "y": 1, "z": True}),
        ("boundsMm", {"x": 1, "y": 1, "z": float("nan")}),
        ("boundsMm", {"x": 1, "y": 1, "z": 10**400}),
        ("updatedAt", "2030-06-15T11:00:00"),
        ("updatedAt", "2030-06-15T11:00:00+99:00"),
        ("updatedAt", 1900000000),
        ("duplicateOfId", 1),
        ("status", "shared"),
    ],
    ids=lambda value: ascii(value)[:40],
)
def test_invalid_field_is_named(account, field_name, value):
    assert_field_error(account.save_design(**{field_name: value}), field_name)


def test_bounds_of_a_long_shape_at_the_largest_export_scale_are_saved(account):
    bounds = {"x": MAX_LENGTH_MM * MAX_EXPORT_SCALE, "y": 1, "z": 1}

    assert account.create_design(boundsMm=bounds)["boundsMm"] == bounds
