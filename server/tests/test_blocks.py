"""Blocking, unblocking and GET /me/blocks. test_access.py checks what a block hides."""

from uuid import uuid4

import pytest

from shapeshore.accounts.system_account import ensure_system_user
from shapeshore.database import db
from tests.gallery_support import list_ids
from tests.moderation_support import create_shared_design, send_block
from tests.social_support import make_minor
from tests.support import assert_error, run_concurrently


def get_block_page(account, **query):
    return account.send_request("GET", "/me/blocks", query_string=query).json


def list_blocked_ids(account):
    return [maker["id"] for maker in get_block_page(account)["makers"]]


def test_block_hides_designs_in_both_directions(account, other_account):
    own_id, other_id = create_shared_design(account), create_shared_design(other_account)

    assert send_block(account, other_account).status_code == 204

    assert list_ids(account) == [own_id]
    assert list_ids(other_account) == [other_id]


def test_unblock_restores_designs(account, other_account):
    design_id = create_shared_design(other_account)
    send_block(account, other_account)

    assert send_block(account, other_account, "DELETE").status_code == 204

    assert list_ids(account) == [design_id]


def test_blocked_user_cannot_remove_the_block(account, other_account):
    send_block(account, other_account)

    send_block(other_account, account, "DELETE")

    assert list_blocked_ids(account) == [other_account.user["id"]]


def test_blocked_user_is_not_told_of_the_block(account, other_account):
    send_block(account, other_account)

    assert list_blocked_ids(other_account) == []


def test_mutual_block_lasts_until_both_unblock(account, other_account):
    create_shared_design(other_account)
    send_block(account, other_account)
    send_block(other_account, account)

    send_block(account, other_account, "DELETE")

    assert list_ids(account) == []


def test_concurrent_repeats_store_one_block(account, other_account):
    responses = run_concurrently(lambda _: send_block(account, other_account), range(8))

    assert {response.status_code for response in responses} == {204}
    assert list_blocked_ids(account) == [other_account.user["id"]]


def test_unblock_without_a_block_succeeds(account):
    assert account.send_request("DELETE", f"/makers/{uuid4()}/block").status_code == 204


def test_blocking_oneself_is_409(account):
    assert_error(send_block(account, account), 409, "not_blockable")


def test_blocking_the_system_account_is_409(app, account):
    with app.app_context():
        system_user_id = ensure_system_user().id
        db.session.commit()

    response = account.send_request("PUT", f"/makers/{system_user_id}/block")

    assert_error(response, 409, "not_blockable")


def test_blocking_an_under_13_outside_the_class_is_404(account, other_account):
    make_minor(other_account)

    assert_error(send_block(account, other_account), 404, "not_found")


@pytest.mark.parametrize("maker_id", ["00000000-0000-4000-8000-00000000dead", "not-a-uuid"])
def test_blocking_an_unknown_id_is_404(account, maker_id):
    assert_error(account.send_request("PUT", f"/makers/{maker_id}/block"), 404, "not_found")


def test_list_is_paged_newest_first(account, create_account):
    for name in ("Ada", "Ben", "Cai"):
        send_block(account, create_account(displayName=name))

    first_page = get_block_page(account, limit=2)
    last_page = get_block_page(account, limit=2, cursor=first_page["nextCursor"])

    assert [maker["displayName"] for maker in first_page["makers"]] == ["Cai", "Ben"]
    assert [maker["displayName"] for maker in last_page["makers"]] == ["Ada"]
    assert last_page["nextCursor"] is None
