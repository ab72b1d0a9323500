from uuid import uuid4

import pytest

from shapeshore.likes.models import Like
from tests.social_support import create_shared_design, delete_like, hide_design, put_like
from tests.support import assert_error, count_rows, run_concurrently


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


def get_like_count(account, design_id):
    return account.send_request("GET", f"/gallery/{design_id}").json["likeCount"]


def test_like_is_counted_for_every_viewer(account, other_account, design_id):
    assert put_like(other_account, design_id).json == {"likeCount": 1, "isLiked": True}
    assert get_like_count(account, design_id) == 1


def test_repeated_like_counts_once(other_account, design_id):
    put_like(other_account, design_id)

    assert put_like(other_account, design_id).json == {"likeCount": 1, "isLiked": True}


def test_repeated_unlike_removes_only_the_callers_like(account, other_account, design_id):
    put_like(account, design_id)
    put_like(other_account, design_id)
    delete_like(other_account, design_id)

    assert delete_like(other_account, design_id).json == {"likeCount": 1, "isLiked": False}


@pytest.mark.parametrize("send_request", [put_like, delete_like])
def test_unknown_or_hidden_design_is_404(account, other_account, design_id, send_request):
    hide_design(account, design_id)

    assert_error(send_request(other_account, design_id), 404, "not_found")
    assert_error(send_request(other_account, uuid4()), 404, "not_found")


def test_fifty_simultaneous_likes_and_unlikes_leave_the_right_count(
    app, account, create_account, design_id
):
    accounts = [create_account() for _ in range(50)]
    for liker in accounts[:20]:
        put_like(liker, design_id)
    requests = [(delete_like if index < 20 else put_like, accounts[index]) for index in range(50)]

    responses = run_concurrently(lambda request: request[0](request[1], design_id), requests)

    assert {response.status_code for response in responses} == {200}
    assert get_like_count(account, design_id) == count_rows(app, Like) == 30


def test_one_account_racing_itself_keeps_the_count_equal_to_the_rows(app, other_account, design_id):
    responses = run_concurrently(
        lambda send_request: send_request(other_account, design_id), [put_like, delete_like] * 25
    )

    assert {response.status_code for response in responses} == {200}
    assert get_like_count(other_account, design_id) == count_rows(app, Like)


def test_likes_racing_a_delete_leave_no_rows(app, account, create_account, design_id):
    likers = [create_account() for _ in range(5)]

    responses = run_concurrently(
        lambda liker: put_like(liker, design_id) if liker else account.delete_design(design_id),
        [*likers, None],
    )

    assert {response.status_code for response in responses} <= {200, 404}
    assert count_rows(app, Like) == 0
