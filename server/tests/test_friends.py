from datetime import timedelta

import pytest

from shapeshore.friends import service
from shapeshore.friends.models import Friendship
from tests.class_support import (
    create_class,
    enrol_account,
    join_class,
    remove_student,
    request_membership,
    update_class,
)
from tests.friend_support import (
    accept_friend,
    list_friend_ids,
    list_notification_types,
    make_friends,
    remove_friend,
    request_by_code,
    request_classmate,
    request_friend,
)
from tests.social_support import block_account, list_notifications, make_minor, mark_read
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently

UNKNOWN_CODE = "00000000"


@pytest.fixture
def classmate(client, school_class):
    return join_class(client, school_class, displayName="Sunny Fox")


def assert_code_is_unknown(account, other):
    response, expected = request_friend(account, other), request_by_code(account, UNKNOWN_CODE)
    assert (response.status_code, response.json) == (404, expected.json)


def test_request_is_pending_on_both_sides(account, other_account):
    assert request_friend(account, other_account).json["isAccepted"] is False
    assert list_friend_ids(account) == {"outgoing": [other_account.user["id"]]}
    assert list_friend_ids(other_account) == {"incoming": [account.user["id"]]}
    assert list_notification_types(other_account) == ["friend_request"]


def test_acceptance_makes_friends_and_notifies_once(account, other_account):
    make_friends(account, other_account)
    assert accept_friend(other_account, account).json["isAccepted"] is True
    assert list_friend_ids(account) == {"friends": [other_account.user["id"]]}
    assert list_friend_ids(other_account) == {"friends": [account.user["id"]]}
    assert list_notification_types(account) == ["friend_accepted"]
    assert list_notification_types(other_account) == []


def test_requester_cannot_accept(account, other_account):
    request_friend(account, other_account)
    assert_error(accept_friend(account, other_account), 404, "not_found")


def test_code_ignores_case_and_spaces(account, other_account):
    code = other_account.user["friendCode"].lower()
    assert request_by_code(account, f" {code[:4]} {code[4:]} ").status_code == 200


@pytest.mark.parametrize("code", ["", "ABC", "ABCD23456", "ABCD234\x00", 12345678, None])
def test_malformed_code_is_refused(account, code):
    assert_field_error(request_by_code(account, code), "friendCode")


def test_own_code_is_refused(app, account):
    assert_error(request_friend(account, account), 409, "own_friend_code")
    assert count_rows(app, Friendship) == 0


def test_removing_oneself_changes_nothing(account):
    assert remove_friend(account, account).status_code == 204


def test_concurrent_crossing_requests_make_one_friendship(account, other_account):
    pairs = [(account, other_account), (other_account, account)]
    responses = run_concurrently(lambda pair: request_friend(*pair), pairs)
    assert sorted(response.json["isAccepted"] for response in responses) == [False, True]
    assert list_friend_ids(account) == {"friends": [other_account.user["id"]]}


def test_repeated_and_cancelled_requests_notify_once(account, other_account):
    request_friend(account, other_account)
    mark_read(other_account, *list_notifications(other_account)["notifications"])
    request_friend(account, other_account)
    remove_friend(account, other_account)
    assert list_notification_types(other_account) == []

    request_friend(account, other_account)

    page = list_notifications(other_account)
    assert (len(page["notifications"]), page["unreadCount"]) == (1, 0)


@pytest.mark.parametrize("start_friendship", [request_friend, make_friends])
def test_declined_or_removed_user_waits_a_week(account, other_account, clock, start_friendship):
    start_friendship(account, other_account)
    remove_friend(other_account, account)
    remove_friend(account, other_account)
    assert list_friend_ids(account) == list_friend_ids(other_account) == {}
    assert_error(request_friend(account, other_account), 409, "request_too_soon")

    clock.shift(timedelta(days=7))

    assert request_friend(account, other_account).status_code == 200
    assert list_notification_types(other_account) == ["friend_request"]


def test_decliner_can_ask_at_once(account, other_account):
    request_friend(account, other_account)
    remove_friend(other_account, account)
    assert request_friend(other_account, account).json["isAccepted"] is False


def test_eleventh_guess_is_refused_even_if_correct(account, other_account):
    for _ in range(10):
        assert request_by_code(account, UNKNOWN_CODE).status_code == 404
    assert_error(request_friend(account, other_account), 429, "rate_limited")
    assert request_friend(other_account, account).status_code == 200


def test_friend_limit_counts_outgoing_requests(account, other_account, create_account, monkeypatch):
    monkeypatch.setattr(service, "MAX_FRIEND_COUNT", 1)
    third_account = create_account()
    request_friend(account, other_account)
    assert_error(request_friend(account, third_account), 409, "friend_limit_reached")
    request_friend(third_account, account)
    assert_error(accept_friend(account, third_account), 409, "friend_limit_reached")


def test_block_ends_the_friendship_for_good(account, other_account):
    make_friends(account, other_account)
    block_account(account, other_account)
    assert_code_is_unknown(other_account, account)
    account.send_request("DELETE", f"/makers/{other_account.user['id']}/block")
    assert list_friend_ids(account) == list_friend_ids(other_account) == {}


def test_moderator_is_not_exempt_from_a_block(account, moderator):
    block_account(account, moderator)
    assert_code_is_unknown(moderator, account)


def test_under_13_picks_from_classmates_without_the_teacher(student, classmate):
    assert list_friend_ids(student) == {"classmates": [classmate.user["id"]]}
    request_classmate(student, classmate)
    request_friend(classmate, student)
    assert list_friend_ids(student) == {"friends": [classmate.user["id"]]}


def test_codes_across_the_age_rule_are_unknown(
    app, client, student, teacher, school_class, account, other_account, moderator
):
    request_membership(other_account, school_class)
    other_student = join_class(client, create_class(teacher, "Foxes"))
    for outsider in (account, other_account, other_student, teacher, moderator):
        assert_code_is_unknown(outsider, student)
        assert_code_is_unknown(student, outsider)
    assert count_rows(app, Friendship) == 0


def test_under_13_email_account_is_unknown_to_outsiders(account, other_account):
    make_minor(other_account)
    assert_code_is_unknown(account, other_account)


def test_only_a_classmate_can_be_asked_by_id(account, other_account):
    assert_error(request_classmate(account, other_account), 404, "not_found")


def test_friendship_with_an_under_13_ends_with_the_membership(
    teacher, school_class, student, account
):
    make_friends(enrol_account(teacher, school_class, account), student)
    remove_student(teacher, school_class, account)
    assert list_friend_ids(account) == list_friend_ids(student) == {}
    assert list_notification_types(account) == []


def test_archiving_suspends_a_request(teacher, school_class, student, classmate):
    request_classmate(student, classmate)
    update_class(teacher, school_class, isArchived=True)
    assert_error(accept_friend(classmate, student), 404, "not_found")
    update_class(teacher, school_class, isArchived=False)
    assert accept_friend(classmate, student).status_code == 200


def test_request_sends_an_event_to_both_users(account, other_account, published_events):
    request_friend(account, other_account)
    rooms = {room for event_type, room, _ in published_events() if event_type == "friends"}
    assert rooms == {f"user:{account.user['id']}", f"user:{other_account.user['id']}"}


def test_query_count_is_constant(client, school_class, student, classmate, statements):
    def count_queries():
        statements.clear()
        list_friend_ids(student)
        return len(statements)

    make_friends(student, classmate)
    expected = count_queries()
    for _ in range(3):
        make_friends(student, join_class(client, school_class))
        join_class(client, school_class)
    assert count_queries() == expected
