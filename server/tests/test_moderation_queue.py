"""GET /moderation/queue and GET /moderation/summary."""

from datetime import timedelta

import pytest

from tests.moderation_support import (
    add_comment,
    create_shared_design,
    get_queue_page,
    list_queue,
    send_block,
    send_report,
)
from tests.social_support import hide_design
from tests.support import assert_field_error


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


def get_waiting_count(moderator):
    return moderator.send_request("GET", "/moderation/summary").json["waitingCount"]


def report_new_designs(owner, reporter, design_count):
    design_ids = [create_shared_design(owner) for _ in range(design_count)]
    for design_id in design_ids:
        send_report(reporter, "design", design_id)
    return design_ids


def test_queue_starts_empty(moderator):
    assert get_queue_page(moderator) == {"items": [], "nextCursor": None}
    assert get_waiting_count(moderator) == 0


def test_reports_of_one_target_are_one_item(create_account, moderator, design_id, clock):
    for reason in ("copied", "scary", "scary"):
        send_report(create_account(), "design", design_id, reason)
        clock.shift(timedelta(minutes=1))

    [item] = list_queue(moderator)
    assert item["reportCount"] == 3
    assert item["reasons"] == [{"reason": "scary", "count": 2}, {"reason": "copied", "count": 1}]
    assert item["firstReportedAt"] == "2030-06-15T12:00:00.000Z"
    assert get_waiting_count(moderator) == 1


def test_comment_item_names_the_commenter_and_the_design(
    account, other_account, moderator, design_id
):
    comment_id = add_comment(other_account, design_id, "Mine is better")
    send_report(account, "comment", comment_id)

    [item] = list_queue(moderator)
    assert (item["targetType"], item["targetId"]) == ("comment", comment_id)
    assert item["author"]["id"] == other_account.user["id"]
    assert (item["commentBody"], item["design"]["id"]) == ("Mine is better", design_id)


def test_items_are_ordered_by_their_oldest_report(
    account, other_account, create_account, moderator
):
    design_ids = report_new_designs(account, other_account, 2)

    send_report(create_account(), "design", design_ids[0])

    assert [item["targetId"] for item in list_queue(moderator)] == design_ids


def test_new_report_does_not_repeat_an_item_on_the_next_page(
    account, other_account, create_account, moderator
):
    design_ids = report_new_designs(account, other_account, 3)
    first_page = get_queue_page(moderator, limit=2)

    send_report(create_account(), "design", design_ids[0])

    last_page = get_queue_page(moderator, limit=2, cursor=first_page["nextCursor"])
    assert [item["targetId"] for item in first_page["items"] + last_page["items"]] == design_ids
    assert last_page["nextCursor"] is None


def test_query_count_does_not_depend_on_the_item_count(
    account, other_account, moderator, statements
):
    def count_queries():
        statements.clear()
        list_queue(moderator)
        return len(statements)

    report_new_designs(account, other_account, 1)
    baseline_count = count_queries()
    for design_id in report_new_designs(other_account, account, 4):
        send_report(other_account, "comment", add_comment(moderator, design_id))

    assert count_queries() == baseline_count
    assert get_waiting_count(moderator) == 9


def test_design_id_is_null_when_the_design_cannot_be_opened(
    account, other_account, moderator, design_id
):
    send_report(other_account, "design", design_id)

    hide_design(account, design_id)

    assert list_queue(moderator)[0]["design"]["id"] is None


def test_blocking_a_moderator_hides_nothing_from_the_queue(
    account, other_account, moderator, design_id
):
    assert send_block(account, moderator).status_code == 204
    send_report(other_account, "design", design_id)

    [item] = list_queue(moderator)
    assert item["author"]["id"] == account.user["id"]
    assert moderator.send_request("GET", item["design"]["scenePath"]).status_code == 200


def test_moderators_own_report_is_in_the_queue(moderator, design_id):
    send_report(moderator, "design", design_id)

    assert [item["targetId"] for item in list_queue(moderator)] == [design_id]


def test_item_does_not_identify_the_reporter(other_account, moderator, design_id):
    send_report(other_account, "design", design_id)

    assert other_account.user["id"] not in str(list_queue(moderator))


def test_invalid_cursor_is_422(moderator):
    assert_field_error(moderator.send_request("GET", "/moderation/queue?cursor=%00"), "cursor")
