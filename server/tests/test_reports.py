"""POST /reports."""

from datetime import timedelta
from uuid import uuid4

import pytest

from shapeshore.reports.models import Report
from tests.gallery_support import get_detail, list_ids
from tests.moderation_support import (
    add_comment,
    create_shared_design,
    list_comments,
    list_notifications,
    list_queue,
    send_decision,
    send_report,
    share_design,
)
from tests.social_support import hide_design
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


def test_reported_design_is_hidden_from_the_reporter_only(account, other_account, design_id):
    assert send_report(other_account, "design", design_id).status_code == 204

    assert_error(get_detail(other_account, design_id), 404, "not_found")
    assert list_ids(other_account) == []
    assert list_ids(account) == [design_id]


def test_reported_comment_leaves_the_reporters_list_and_count(account, other_account, design_id):
    send_report(account, "comment", add_comment(other_account, design_id))

    assert list_comments(account, design_id)["comments"] == []
    assert get_detail(account, design_id).json["commentCount"] == 0
    assert get_detail(other_account, design_id).json["commentCount"] == 1


def test_reported_comment_leaves_the_reporters_notifications(account, other_account, design_id):
    send_report(account, "comment", add_comment(other_account, design_id))

    assert list_notifications(account) == []


def test_dismissed_design_stays_hidden_from_the_reporter(other_account, moderator, design_id):
    send_report(other_account, "design", design_id)
    send_decision(moderator, "dismiss", "design", design_id)

    assert list_ids(other_account) == []


def test_repeat_succeeds_and_keeps_the_first_reason(other_account, moderator, design_id):
    send_report(other_account, "design", design_id, "scary")

    assert send_report(other_account, "design", design_id, "rude").status_code == 204
    assert list_queue(moderator)[0]["reasons"] == [{"reason": "scary", "count": 1}]


def test_repeat_does_not_reopen_a_dismissed_report(other_account, moderator, design_id):
    send_report(other_account, "design", design_id)
    send_decision(moderator, "dismiss", "design", design_id)

    assert send_report(other_account, "design", design_id).status_code == 204
    assert list_queue(moderator) == []


def test_concurrent_repeats_store_one_report(app, other_account, design_id):
    responses = run_concurrently(
        lambda _: send_report(other_account, "design", design_id), range(8)
    )

    assert {response.status_code for response in responses} == {204}
    assert count_rows(app, Report) == 1


def test_own_design_cannot_be_reported(account, design_id):
    assert_error(send_report(account, "design", design_id), 409, "own_content")


def test_own_comment_cannot_be_reported(other_account, design_id):
    comment_id = add_comment(other_account, design_id)

    assert_error(send_report(other_account, "comment", comment_id), 409, "own_content")


def test_comment_on_a_hidden_design_is_404(account, other_account, design_id):
    comment_id = add_comment(account, design_id)
    hide_design(account, design_id)

    assert_error(send_report(other_account, "comment", comment_id), 404, "not_found")


@pytest.mark.parametrize("target_type", ["design", "comment"])
def test_unknown_target_is_404(account, target_type):
    assert_error(send_report(account, target_type, uuid4()), 404, "not_found")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("targetType", "user"),
        ("targetId", "1' OR '1'='1"),
        ("targetId", 7),
        ("reason", "\0"),
        ("reason", None),
        ("reason", ["rude"]),
    ],
)
def test_invalid_field_is_422(account, field_name, value):
    body = {"targetType": "design", "targetId": str(uuid4()), "reason": "rude", field_name: value}

    assert_field_error(account.send_request("POST", "/reports", json=body), field_name)


def test_31st_report_in_an_hour_is_429_for_that_account_only(account, other_account):
    status_codes = {send_report(account, "design", uuid4()).status_code for _ in range(30)}
    response = send_report(account, "design", uuid4())

    assert status_codes == {404}
    assert_error(response, 429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= timedelta(hours=1).total_seconds()
    assert send_report(other_account, "design", uuid4()).status_code == 404


def update_shared_version(owner, design_id):
    owner.save_design(design_id, baseRevision=1, voxel_count=99)
    share_design(owner, design_id, title="Harmless", description="", tags=[])


def delete_design(owner, design_id):
    assert owner.delete_design(design_id).json["outcome"] == "deleted"


@pytest.mark.parametrize("change_design", [update_shared_version, hide_design, delete_design])
def test_report_keeps_the_design_as_reported(
    account, other_account, moderator, design_id, change_design
):
    reported = get_detail(other_account, design_id).json
    send_report(other_account, "design", design_id)

    change_design(account, design_id)

    preview = list_queue(moderator)[0]["design"]
    for name in ("title", "description", "tags", "scenePath", "thumbnailPath"):
        assert preview[name] == reported[name]
    assert moderator.send_request("GET", preview["scenePath"]).status_code == 200
    assert moderator.send_request("GET", preview["thumbnailPath"]).status_code == 200


def test_report_keeps_the_text_of_a_deleted_comment(account, other_account, moderator, design_id):
    comment_id = add_comment(other_account, design_id, "Mine is better")
    send_report(account, "comment", comment_id)

    response = other_account.send_request("DELETE", f"/gallery/{design_id}/comments/{comment_id}")

    assert response.status_code == 204
    assert list_queue(moderator)[0]["commentBody"] == "Mine is better"


def test_comment_report_survives_deleting_the_design(account, other_account, moderator, design_id):
    send_report(account, "comment", add_comment(other_account, design_id, "Mine is better"))

    delete_design(account, design_id)

    [item] = list_queue(moderator)
    assert (item["commentBody"], item["design"]["title"]) == ("Mine is better", "Moon rocket")


def test_report_racing_a_delete_is_refused_or_keeps_the_design(account, other_account, moderator):
    for design_id in [create_shared_design(account) for _ in range(5)]:
        response, _ = run_concurrently(
            lambda send, design_id=design_id: send(design_id),
            [lambda id: send_report(other_account, "design", id), account.delete_design],
        )

        is_queued = design_id in [item["targetId"] for item in list_queue(moderator)]
        assert (response.status_code, is_queued) in {(204, True), (404, False)}
