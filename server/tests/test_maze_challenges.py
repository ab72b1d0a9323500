from uuid import uuid4

import pytest

from shapeshore.maze_challenges.models import MazeChallenge
from tests.class_support import enrol_account
from tests.friend_support import (
    get_challenge,
    get_challenge_page,
    list_notification_types,
    make_friends,
    put_challenge,
    remove_friend,
    request_friend,
)
from tests.maze_support import TEST_RUN_MS, create_published_maze, finish_run, post_maze_action
from tests.social_support import list_notifications
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently

TARGET_MS = 30_000


@pytest.fixture
def friend(account, other_account):
    return make_friends(account, other_account)


@pytest.fixture
def maze(account):
    return create_published_maze(account)


@pytest.fixture
def sent_challenge(account, maze, friend):
    return put_challenge(account, maze, friend, targetMs=TARGET_MS).json


def test_target_and_replay_default_to_the_best_run(account, maze, friend):
    detail = get_challenge(friend, put_challenge(account, maze, friend).json).json
    assert (detail["status"], detail["isIncoming"]) == ("sent", True)
    assert detail["friend"]["id"] == account.user["id"]
    assert detail["targetMs"] == detail["senderRun"]["moves"][-1][1] == TEST_RUN_MS


def test_named_run_sets_the_target_and_the_replay(account, maze, friend):
    run_id = str(uuid4())
    finish_run(account, maze, 55_000, run_id)
    detail = get_challenge(friend, put_challenge(account, maze, friend, runId=run_id).json).json
    assert detail["targetMs"] == detail["senderRun"]["timeMs"] == 55_000


def test_recipient_is_notified_with_the_maze(friend, maze, sent_challenge):
    [notification] = list_notifications(friend)["notifications"]
    assert (notification["type"], notification["maze"]["id"]) == ("maze_challenge", maze["id"])
    assert get_challenge_page(friend)["waitingCount"] == 1


@pytest.mark.parametrize(
    ("time_ms", "status"),
    [(TARGET_MS - 1, "beaten"), (TARGET_MS, "played"), (TARGET_MS + 1, "played")],
)
def test_only_a_faster_time_beats_the_target(
    account, friend, maze, sent_challenge, time_ms, status
):
    result = finish_run(friend, maze, time_ms, mazeChallengeId=sent_challenge["id"]).json
    assert result["mazeChallenge"]["status"] == status
    assert get_challenge(account, sent_challenge).json["resultMs"] == time_ms
    assert list_notification_types(account)[0] == f"maze_challenge_{status}"
    assert get_challenge_page(friend)["waitingCount"] == 0


def test_each_status_notifies_once_and_beaten_is_final(account, friend, maze, sent_challenge):
    for time_ms in (35_000, 33_000, 25_000, 50_000, 20_000):
        finish_run(friend, maze, time_ms)
    detail = get_challenge(account, sent_challenge).json
    assert (detail["status"], detail["resultMs"]) == ("beaten", 25_000)
    expected = ["maze_challenge_beaten", "maze_challenge_played", "friend_accepted"]
    assert list_notification_types(account) == expected


def test_run_by_anyone_else_settles_nothing(account, create_account, maze, sent_challenge):
    for runner in (account, create_account()):
        result = finish_run(runner, maze, 9000, mazeChallengeId=sent_challenge["id"]).json
        assert result["mazeChallenge"] is None
    assert get_challenge(account, sent_challenge).json["status"] == "sent"


def test_recipient_can_send_a_rematch(account, friend, maze, sent_challenge):
    finish_run(friend, maze, 25_000)
    assert put_challenge(friend, maze, account).json["targetMs"] == 25_000
    assert get_challenge_page(account)["waitingCount"] == 1


def test_concurrent_repeats_store_one_challenge(account, maze, friend):
    responses = run_concurrently(
        lambda challenge_id: put_challenge(account, maze, friend, challenge_id), [uuid4()] * 2
    )
    assert [response.status_code for response in responses] == [200, 200]
    assert list_notification_types(friend) == ["maze_challenge"]


def test_reused_id_is_refused(account, maze, friend, sent_challenge):
    response = put_challenge(account, maze, friend, sent_challenge["id"], targetMs=9000)
    assert_error(response, 409, "mutation_id_reused")


def test_pending_friend_is_refused(app, account, other_account, maze):
    request_friend(account, other_account)
    assert_error(put_challenge(account, maze, other_account), 403, "not_friends")
    assert count_rows(app, MazeChallenge) == 0


def test_unfeatured_public_maze_cannot_reach_an_under_13(
    teacher, school_class, student, account, maze
):
    make_friends(enrol_account(teacher, school_class, account), student)
    assert_error(put_challenge(account, maze, student), 409, "maze_not_visible")


def test_sender_needs_an_own_finished_run(account, maze, friend):
    run_id = str(uuid4())
    finish_run(account, maze, 9000, run_id)
    assert_error(put_challenge(friend, maze, account), 409, "run_required")
    assert_error(put_challenge(friend, maze, account, runId=run_id), 409, "run_required")


@pytest.mark.parametrize("target_ms", [0, -1, 1.5, "30", None, 3_600_001, 10**30])
def test_malformed_target_is_refused(account, maze, friend, target_ms):
    assert_field_error(put_challenge(account, maze, friend, targetMs=target_ms), "targetMs")


def test_target_below_the_fastest_possible_run_is_refused(account, maze, friend):
    assert_error(put_challenge(account, maze, friend, targetMs=959), 422, "target_too_fast")


def test_waiting_challenges_are_limited(account, maze, friend, sent_challenge):
    assert_error(put_challenge(account, maze, friend), 409, "challenge_waiting")
    responses = [put_challenge(account, create_published_maze(account), friend) for _ in range(5)]
    assert [response.status_code for response in responses[:4]] == [200] * 4
    assert_error(responses[4], 409, "challenge_limit_reached")


def test_hiding_the_maze_hides_the_challenge(account, maze, friend, sent_challenge):
    post_maze_action(account, maze, "hide")
    assert get_challenge_page(friend) == {"challenges": [], "nextCursor": None, "waitingCount": 0}
    assert list_notification_types(friend) == []


def test_ending_the_friendship_hides_the_challenge(account, maze, friend, sent_challenge):
    finish_run(friend, maze)
    remove_friend(friend, account)
    for user in (account, friend):
        assert_error(get_challenge(user, sent_challenge), 404, "not_found")
        assert list_notification_types(user) == []


def test_waiting_challenges_come_first_across_pages(account, friend, sent_challenge):
    newer = put_challenge(friend, create_published_maze(friend), account).json
    first_page = get_challenge_page(friend, limit=1)
    second_page = get_challenge_page(friend, limit=1, cursor=first_page["nextCursor"])
    listed_ids = [page["challenges"][0]["id"] for page in (first_page, second_page)]
    assert (listed_ids, second_page["nextCursor"]) == ([sent_challenge["id"], newer["id"]], None)


def test_query_count_is_constant(friend, create_account, sent_challenge, statements):
    def count_queries():
        statements.clear()
        get_challenge_page(friend)
        return len(statements)

    expected = count_queries()
    for _ in range(3):
        sender = make_friends(friend, create_account())
        assert put_challenge(sender, create_published_maze(sender), friend).status_code == 200
    assert count_queries() == expected
