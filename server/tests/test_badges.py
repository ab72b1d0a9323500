from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support import build_scene, format_past_time, run_concurrently


def get_status(account, badge_id):
    badge = account.get_badge(badge_id)
    return badge["progress"], badge["awardedAt"] is not None


def upload_runs(account, voxel_runs):
    return account.upload_media("scene", build_scene(voxelRuns=voxel_runs)).json["key"]


def test_new_user_has_17_badges_to_earn(account):
    badges = account.send_request("GET", "/me/badges").json["badges"]

    assert [badge["awardedAt"] for badge in badges] == [None] * 17


@pytest.mark.parametrize(
    ("badge_id", "target"), [("first_design", 1), ("busy_builder", 10), ("master_maker", 25)]
)
def test_designs_count_even_past_the_xp_cap(account, badge_id, target):
    key = account.upload_scene()
    for _ in range(target - 1):
        account.create_design(sceneFileKey=key)
    assert get_status(account, badge_id) == (target - 1, False)

    account.create_design()

    assert get_status(account, badge_id) == (target, True)


def test_design_counts_once_when_it_is_first_non_empty(account):
    design = account.create_design(voxel_count=0)
    assert get_status(account, "busy_builder") == (0, False)

    for revision in (1, 2):
        account.save_design(design["id"], baseRevision=revision, voxel_count=revision)

    assert get_status(account, "busy_builder") == (1, False)


def test_concurrent_saves_each_count_once(account):
    run_concurrently(lambda _: account.create_design(), range(8))

    assert get_status(account, "busy_builder") == (8, False)


@pytest.mark.parametrize(
    ("badge_id", "target", "build_runs"),
    [
        ("big_build", 500, lambda count: [[1, count]]),
        ("rainbow", 8, lambda count: [[index + 1, 1] for index in range(count)]),
        ("skyscraper", 20, lambda count: [[1, 1], [0, 63]] * count),
    ],
)
def test_edit_that_reaches_a_scene_target_earns_the_badge(account, badge_id, target, build_runs):
    design = account.create_design(sceneFileKey=upload_runs(account, build_runs(target - 1)))
    assert get_status(account, badge_id) == (target - 1, False)

    key = upload_runs(account, build_runs(target))
    account.save_design(design["id"], baseRevision=1, sceneFileKey=key)

    assert get_status(account, badge_id) == (target, True)


def test_progress_is_the_best_design_not_the_sum_or_the_latest(account):
    for voxel_count in (400, 200):
        account.create_design(voxel_count=voxel_count)

    assert get_status(account, "big_build") == (400, False)


def test_duplicate_earns_no_progress(account):
    design = account.create_design(duplicateOfId=str(uuid4()))

    account.save_design(design["id"], baseRevision=1, voxel_count=500)

    assert get_status(account, "first_design") == get_status(account, "big_build") == (0, False)


def test_conflict_copy_earns_no_progress(account):
    design = account.create_design(voxel_count=0)
    response = account.save_design(design["id"], updatedAt=format_past_time(minutes=20))

    account.save_design(response.json["conflictCopy"]["id"], baseRevision=1, voxel_count=500)

    assert get_status(account, "first_design") == get_status(account, "big_build") == (0, False)


def test_badge_is_never_taken_back_or_awarded_again(account, clock):
    design = account.create_design(voxel_count=500)
    expected = account.get_badge("big_build")
    clock.shift(timedelta(days=1))

    account.delete_design(design["id"])
    assert account.get_badge("big_build") == expected

    account.create_design(voxel_count=600)
    assert account.get_badge("big_build") == expected


@pytest.mark.parametrize(
    ("badge_id", "target", "overrides"),
    [
        ("first_challenge", 1, {"is_met": False}),
        ("problem_solver", 5, {"is_met": False}),
        ("challenge_champion", 15, {"is_met": False}),
        ("first_star", 1, {}),
        ("star_collector", 5, {}),
        ("deep_thinker", 3, {"reflection": {"presetIds": ["proud"], "text": ""}}),
        ("deep_thinker", 3, {"reflection": {"presetIds": [], "text": "It wobbled."}}),
    ],
)
def test_submissions_earn_a_badge(account, past_challenges, badge_id, target, overrides):
    for challenge in past_challenges[1:target]:
        account.submit_challenge(challenge, **overrides)
    assert get_status(account, badge_id) == (target - 1, False)

    account.submit_challenge(past_challenges[0], **overrides)

    assert get_status(account, badge_id) == (target, True)


@pytest.mark.parametrize("badge_id", ["first_star", "tough_cookie", "deep_thinker"])
def test_plain_easy_submission_earns_no_other_progress(account, challenge, badge_id):
    account.submit_challenge(challenge, is_met=False, reflection={"presetIds": [], "text": " "})

    assert get_status(account, badge_id) == (0, False)


def test_hard_challenge_earns_tough_cookie(account, past_challenges):
    account.submit_challenge(next(item for item in past_challenges if item["difficulty"] == "hard"))

    assert get_status(account, "tough_cookie") == (1, True)


@pytest.mark.parametrize(("tags", "expected"), [("1123", (3, False)), ("1234", (4, True))])
def test_explorer_counts_distinct_curriculum_tags(account, past_challenges, tags, expected):
    for tag in tags:
        challenge = next(item for item in past_challenges if item["curriculumTag"] == f"Tag {tag}")
        past_challenges.remove(challenge)
        account.submit_challenge(challenge)

    assert get_status(account, "explorer") == expected


def test_level_badge_arrives_with_the_level(account, past_challenges):
    for challenge in past_challenges:
        level = account.submit_challenge(challenge).json["user"]["level"]

        assert get_status(account, "level_five") == (level, level == 5)
        if level == 5:
            break

    assert get_status(account, "level_ten") == (5, False)
