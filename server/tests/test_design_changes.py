from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from tests.support import assert_field_error


def test_new_account_has_no_changes(account, other_account):
    other_account.delete_design(other_account.create_design()["id"])
    other_account.create_design()

    assert account.list_changes(cursor="").json == {
        "designs": [],
        "deletedIds": [],
        "nextCursor": "0",
        "hasMore": False,
    }


def test_pages_follow_commit_order(account):
    first, second, third, fourth = (account.create_design()["id"] for _ in range(4))
    account.delete_design(second)
    account.save_design(first, baseRevision=1, title="Boat")

    pages, cursor = [], ""
    for _ in range(2):
        page = account.list_changes(cursor=cursor, limit=2).json
        pages.append(
            ([design["id"] for design in page["designs"]], page["deletedIds"], page["hasMore"])
        )
        cursor = page["nextCursor"]

    assert pages == [([third, fourth], [], True), ([first], [second], False)]


def test_save_that_changes_nothing_is_not_listed(account):
    design = account.create_design()
    cursor = account.list_changes().json["nextCursor"]
    account.save_design(design["id"], baseRevision=1, sceneFileKey=design["sceneFileKey"])

    page = account.list_changes(cursor=cursor).json

    assert (page["designs"], page["nextCursor"]) == ([], cursor)


def test_thumbnail_only_change_is_listed(account):
    design = account.create_design()
    cursor = account.list_changes().json["nextCursor"]
    key = account.upload_thumbnail()
    account.put_thumbnail(design["id"], 1, key)

    assert account.list_changes(cursor=cursor).json["designs"] == [design | {"thumbnailKey": key}]


def test_writes_committed_during_a_read_appear_on_the_next_page(account, engine):
    deleted_id = account.create_design()["id"]
    created_designs = []

    def commit_writes():
        created_designs.append(account.create_design())
        account.delete_design(deleted_id)

    def interleave_writes(connection, cursor, statement, *args):
        if "design_tombstones.change_sequence BETWEEN" in statement:
            with ThreadPoolExecutor() as executor:
                executor.submit(commit_writes).result()

    event.listen(engine, "before_cursor_execute", interleave_writes)
    try:
        cursor = account.list_changes().json["nextCursor"]
    finally:
        event.remove(engine, "before_cursor_execute", interleave_writes)

    page = account.list_changes(cursor=cursor).json
    assert (page["designs"], page["deletedIds"]) == (created_designs, [deleted_id])


def test_cursor_ahead_of_the_database_restarts_the_feed(account):
    design = account.create_design()

    assert account.list_changes(cursor="999").json["designs"] == [design]


def test_query_count_is_independent_of_page_size(account, statements):
    for _ in range(20):
        account.create_design()

    for limit in (1, 20):
        statements.clear()
        assert len(account.list_changes(limit=limit).json["designs"]) == limit
        assert len(statements) == 3


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("cursor", "abc"),
        ("cursor", "-1"),
        ("cursor", "\0"),
        ("cursor", "²"),
        ("cursor", "9" * 19),
        ("limit", "0"),
        ("limit", "51"),
        ("limit", "x"),
    ],
)
def test_invalid_query_parameter_is_named(account, field_name, value):
    assert_field_error(account.list_changes(**{field_name: value}), field_name)
