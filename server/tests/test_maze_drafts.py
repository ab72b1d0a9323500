from uuid import uuid4

import pytest

from shapeshore.mazes import drafts
from tests.maze_support import (
    LAYOUT,
    UNSOLVABLE_LAYOUT,
    create_draft,
    create_published_maze,
    delete_maze,
    finish_run,
    get_maze,
    list_maze_changes,
    put_maze,
    rate_maze,
)
from tests.support import assert_error, assert_field_error, format_past_time

CASTLE_LAYOUT = LAYOUT | {"theme": "castle"}


def test_draft_is_stored_whatever_its_path_and_words(account):
    maze = create_draft(account, layout=UNSOLVABLE_LAYOUT, title="mail me@example.com")

    assert (maze["status"], maze["revision"], maze["layout"]) == ("draft", 1, UNSOLVABLE_LAYOUT)
    assert list_maze_changes(account)["mazes"] == [maze]


def test_invalid_layout_is_refused_and_changes_nothing(account):
    maze = create_draft(account)
    cases = [
        ({"cells": "0" * 24}, "don't match its size"),
        ({"cells": "2" * 25}, "a path or a wall"),
        ({"width": 4, "cells": "0" * 20}, "5 to 25"),
        ({"height": 26, "cells": "0" * 130}, "5 to 25"),
        ({"start": {"x": 1, "y": 1}}, "The start can't be on a wall"),
        ({"start": LAYOUT["exit"]}, "The start can't be on the exit"),
        ({"start": {"x": -1, "y": 1}}, "The start can't be outside"),
        ({"exit": {"x": 1, "y": 1}}, "The exit can't be on a wall"),
        ({"coins": [{"x": 5, "y": 0}]}, "A coin can't be outside"),
        ({"coins": [{"x": 1, "y": 1}]}, "A coin can't be on a wall"),
        ({"coins": [LAYOUT["start"]]}, "a square of its own"),
        ({"coins": LAYOUT["coins"] * 2}, "a square of its own"),
        ({"coins": LAYOUT["coins"] * 26}, "up to 50 coins"),
        ({"coins": [{"x": 1.5, "y": 0}]}, "integer"),
        ({"start": None}, "null"),
        ({"theme": "lava"}, "hedge, castle, space"),
    ]
    for changes, message_part in cases:
        response = put_maze(account, maze["id"], baseRevision=1, layout=LAYOUT | changes)

        assert_field_error(response, "layout")
        assert message_part in response.json["fieldErrors"]["layout"]
    assert list_maze_changes(account)["mazes"] == [maze]


def test_save_on_the_current_revision_updates_the_draft(account):
    maze = create_draft(account)

    body = put_maze(account, maze["id"], baseRevision=1, layout=CASTLE_LAYOUT).json

    assert (body["outcome"], body["conflictCopy"]) == ("saved", None)
    assert (body["maze"]["revision"], body["maze"]["layout"]) == (2, CASTLE_LAYOUT)


def test_stale_save_of_the_same_content_is_not_a_conflict(account):
    maze = create_draft(account)

    assert put_maze(account, maze["id"]).json == {
        "outcome": "saved",
        "maze": maze,
        "conflictCopy": None,
    }


@pytest.mark.parametrize(
    ("minutes_ago", "outcome", "titles"),
    [
        (5, "conflict_won", ("Incoming", "Stored copy")),
        (10, "conflict_lost", ("Stored", "Incoming copy")),
    ],
)
def test_conflict_keeps_the_newer_version_and_copies_the_other(
    account, minutes_ago, outcome, titles
):
    maze = create_draft(account, title="Stored")
    updated_at = format_past_time(minutes=minutes_ago)

    body = put_maze(account, maze["id"], title="Incoming", updatedAt=updated_at).json

    assert body["outcome"] == outcome
    assert (body["maze"]["title"], body["conflictCopy"]["title"]) == titles


def test_repeated_save_returns_the_first_response(account):
    maze = create_draft(account)
    fields = {"mutationId": str(uuid4()), "title": "Other"}

    first, second = (put_maze(account, maze["id"], **fields).json for _ in range(2))

    assert first == second
    assert len(list_maze_changes(account)["mazes"]) == 2
    assert_error(put_maze(account, **fields), 409, "mutation_id_reused")


def test_save_over_a_published_maze_becomes_a_new_draft(account):
    maze = create_published_maze(account)

    body = put_maze(account, maze["id"], baseRevision=2, layout=CASTLE_LAYOUT).json

    assert (body["outcome"], body["maze"]) == ("saved_as_copy", maze)
    assert (body["conflictCopy"]["status"], body["conflictCopy"]["layout"]) == (
        "draft",
        CASTLE_LAYOUT,
    )


def test_save_over_a_deleted_maze_becomes_a_copy(account):
    maze = create_draft(account)
    delete_maze(account, maze)

    body = put_maze(account, maze["id"], baseRevision=1).json

    assert (body["outcome"], body["maze"]) == ("saved_as_copy", None)
    assert body["conflictCopy"]["title"] == "My maze copy"


def test_delete_of_a_draft_that_has_since_been_published_is_ignored(account):
    maze = create_published_maze(account)

    assert delete_maze(account, maze, baseRevision=1).json == {"outcome": "ignored", "maze": maze}


def test_deleting_a_played_maze_leaves_a_tombstone(account, other_account):
    maze = create_published_maze(account)
    finish_run(other_account, maze)
    rate_maze(other_account, maze, 4)

    assert delete_maze(account, maze).json == {"outcome": "deleted", "maze": None}

    changes = list_maze_changes(account)
    assert (changes["mazes"], changes["deletedIds"]) == ([], [maze["id"]])
    assert get_maze(other_account, maze).status_code == 404


def test_deleting_erases_the_title_from_stored_responses(account):
    mutation_id = str(uuid4())
    maze = create_draft(account, mutationId=mutation_id)
    delete_maze(account, maze)

    assert put_maze(account, maze["id"], mutationId=mutation_id).json["maze"]["title"] == ""


def test_change_feed_pages_through_mazes_only(account):
    first = create_draft(account)
    account.create_design()
    second = create_draft(account)

    first_page = list_maze_changes(account, limit=1)
    second_page = list_maze_changes(account, limit=1, cursor=first_page["nextCursor"])

    assert (first_page["mazes"], first_page["hasMore"]) == ([first], True)
    assert (second_page["mazes"], second_page["hasMore"]) == ([second], False)


def test_maze_limit_refuses_only_new_mazes(account, monkeypatch):
    monkeypatch.setattr(drafts, "MAX_MAZES_PER_USER", 1)
    maze = create_draft(account)

    assert_error(put_maze(account), 409, "maze_limit_reached")
    assert put_maze(account, maze["id"], title="Conflict").json["conflictCopy"]
