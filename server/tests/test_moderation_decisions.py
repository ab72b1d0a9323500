"""POST /moderation/decisions: outcomes, races, the audit log and released snapshots."""

from uuid import uuid4

import pytest

from shapeshore.designs.models import DesignSnapshot
from shapeshore.moderation import decisions
from tests.gallery_support import get_detail
from tests.moderation_support import (
    add_comment,
    create_shared_design,
    decide_item,
    list_audit_entries,
    list_notifications,
    list_queue,
    make_moderator,
    send_decision,
    send_report,
    share_design,
)
from tests.support import assert_error, count_rows, list_stored_keys, run_concurrently

ACTIONS = ["dismiss", "remove"]


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


@pytest.fixture
def item(other_account, moderator, design_id):
    send_report(other_account, "design", design_id)
    return list_queue(moderator)[0]


@pytest.fixture
def other_moderator(create_account):
    return make_moderator(create_account())


@pytest.mark.parametrize("action", ACTIONS)
def test_decision_closes_every_report_of_the_target(create_account, moderator, item, action):
    send_report(create_account(), "design", item["targetId"])

    assert decide_item(moderator, action, item) == "applied"
    assert list_queue(moderator) == []


@pytest.mark.parametrize("action", ACTIONS)
def test_decision_writes_one_audit_entry(app, moderator, item, design_id, action):
    decide_item(moderator, action, item)

    assert list_audit_entries(app) == [(moderator.user["id"], action, "design", design_id)]


def test_failed_audit_write_rolls_back_the_decision(
    account, moderator, item, design_id, monkeypatch
):
    def raise_error(*arguments):
        raise RuntimeError("audit_entries is unavailable")

    monkeypatch.setattr(decisions, "record_action", raise_error)

    assert send_decision(moderator, "remove", "design", design_id).status_code == 500
    assert get_detail(account, design_id).status_code == 200
    assert (list_queue(moderator), list_notifications(account)) == ([item], [])


def test_dismissal_leaves_the_design_shared_and_the_owner_unnotified(account, moderator, item):
    decide_item(moderator, "dismiss", item)

    assert get_detail(account, item["targetId"]).status_code == 200
    assert list_notifications(account) == []


def test_removal_from_a_stale_queue_does_not_override_a_dismissal(
    account, moderator, other_moderator, item
):
    decide_item(moderator, "dismiss", item)

    assert decide_item(other_moderator, "remove", item) == "already_decided"
    assert get_detail(account, item["targetId"]).status_code == 200


def test_stale_dismissal_leaves_a_later_report_open(create_account, moderator, item):
    decide_item(moderator, "dismiss", item)
    send_report(create_account(), "design", item["targetId"])

    assert decide_item(moderator, "dismiss", item) == "already_decided"
    assert len(list_queue(moderator)) == 1


def test_dismissal_leaves_reports_of_another_version_open(account, create_account, moderator, item):
    share_design(account, item["targetId"], title="Second version")
    send_report(create_account(), "design", item["targetId"])

    decide_item(moderator, "dismiss", item)

    assert [item["design"]["title"] for item in list_queue(moderator)] == ["Second version"]


@pytest.mark.parametrize("target_type", ["design", "comment"])
@pytest.mark.parametrize("is_deleted", [False, True], ids=["shared", "deleted"])
def test_concurrent_decisions_produce_one_action(
    app, account, other_account, moderator, other_moderator, design_id, target_type, is_deleted
):
    target_id = design_id if target_type == "design" else add_comment(account, design_id)
    send_report(other_account, target_type, target_id)
    [item] = list_queue(moderator)
    if is_deleted:
        account.delete_design(design_id)
    attempts = [(actor, action) for actor in (moderator, other_moderator) for action in ACTIONS] * 2

    outcomes = run_concurrently(lambda attempt: decide_item(*attempt, item), attempts)

    assert sorted(outcomes) == ["already_decided"] * 7 + ["applied"]
    actor, action = attempts[outcomes.index("applied")]
    assert list_audit_entries(app) == [(actor.user["id"], action, target_type, target_id)]


def test_concurrent_removals_without_a_report_notify_once(
    app, account, moderator, other_moderator, design_id
):
    responses = run_concurrently(
        lambda actor: send_decision(actor, "remove", "design", design_id),
        [moderator, other_moderator] * 3,
    )

    assert [response.json["outcome"] for response in responses].count("applied") == 1
    assert (len(list_audit_entries(app)), len(list_notifications(account))) == (1, 1)


def test_dismissal_without_an_open_report_changes_nothing(app, moderator, design_id):
    response = send_decision(moderator, "dismiss", "design", design_id)

    assert response.json == {"outcome": "already_decided"}
    assert list_audit_entries(app) == []


@pytest.mark.parametrize("target_type", ["design", "comment"])
def test_unknown_target_is_404(moderator, target_type):
    assert_error(send_decision(moderator, "remove", target_type, uuid4()), 404, "not_found")


def test_draft_cannot_be_removed(account, moderator):
    response = send_decision(moderator, "remove", "design", account.create_design()["id"])

    assert_error(response, 404, "not_found")


def test_report_id_of_another_target_is_404(account, moderator, item):
    design_id = create_shared_design(account)

    response = send_decision(moderator, "remove", "design", design_id, reportId=item["reportId"])

    assert_error(response, 404, "not_found")


@pytest.mark.parametrize("action", ACTIONS)
def test_decision_deletes_the_snapshot_and_files_of_a_deleted_design(
    app, account, moderator, item, action
):
    account.delete_design(item["targetId"])

    assert decide_item(moderator, action, item) == "applied"
    assert (count_rows(app, DesignSnapshot), list_stored_keys(app)) == (0, set())


def test_decision_deletes_a_superseded_snapshot(app, account, moderator, item):
    share_design(account, item["targetId"], title="Second version")

    decide_item(moderator, "dismiss", item)

    assert count_rows(app, DesignSnapshot) == 1
    assert moderator.send_request("GET", item["design"]["thumbnailPath"]).status_code == 404


def test_snapshot_stays_while_another_open_report_references_it(
    account, other_account, moderator, design_id
):
    send_report(other_account, "comment", add_comment(account, design_id))
    send_report(other_account, "design", design_id)
    account.delete_design(design_id)
    comment_item, design_item = list_queue(moderator)

    decide_item(moderator, "remove", comment_item)

    assert moderator.send_request("GET", design_item["design"]["scenePath"]).status_code == 200


def test_concurrent_decisions_on_one_snapshot_delete_it(
    app, account, other_account, moderator, design_id
):
    for _ in range(4):
        send_report(other_account, "comment", add_comment(account, design_id))
    account.delete_design(design_id)

    run_concurrently(lambda item: decide_item(moderator, "dismiss", item), list_queue(moderator))

    assert (count_rows(app, DesignSnapshot), list_stored_keys(app)) == (0, set())
