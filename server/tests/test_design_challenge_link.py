from uuid import uuid4

import pytest

from tests.support import format_past_time


def test_save_links_an_open_challenge(account, challenge):
    design = account.create_design(challengeId=challenge["id"])

    assert design["challengeId"] == challenge["id"]
    assert account.list_designs() == [design]


def test_unknown_or_future_challenge_is_dropped_from_a_save(account, library, challenge):
    for challenge_id in (str(uuid4()), library.get_tomorrow_challenge()["id"]):
        result = account.save_design(challengeId=challenge_id).json

        assert (result["outcome"], result["design"]["challengeId"]) == ("saved", None)


def test_later_saves_keep_the_link(account, challenge, past_challenges):
    design = account.create_design(challengeId=challenge["id"])

    for challenge_id in (None, past_challenges[0]["id"]):
        result = account.save_design(design["id"], challengeId=challenge_id).json

        assert result["design"]["challengeId"] == challenge["id"]


def test_duplicate_has_no_link(account, challenge):
    design = account.create_design(challengeId=challenge["id"], duplicateOfId=str(uuid4()))

    assert design["challengeId"] is None


@pytest.mark.parametrize("age_minutes", [0, 20], ids=["won", "lost"])
def test_conflict_copy_has_no_link(account, challenge, age_minutes):
    design = account.create_design(challengeId=challenge["id"])

    result = account.save_design(
        design["id"],
        voxel_count=11,
        challengeId=challenge["id"],
        updatedAt=format_past_time(minutes=age_minutes),
    ).json

    assert result["design"]["challengeId"] == challenge["id"]
    assert result["conflictCopy"]["challengeId"] is None


def test_submission_links_the_design_in_the_change_feed(account, challenge):
    design = account.create_design()
    cursor = account.list_changes().json["nextCursor"]

    account.submit_challenge(challenge, designId=design["id"])

    expected = design | {"challengeId": challenge["id"]}
    assert account.list_changes(cursor=cursor).json["designs"] == [expected]
