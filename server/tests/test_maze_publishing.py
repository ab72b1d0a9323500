import json
from uuid import uuid4

import pytest

from shapeshore.mazes import starters
from shapeshore.mazes.layout import Grid, Theme, find_shortest_paths, parse_rows
from shapeshore.mazes.schemas import MazeLayoutSchema
from tests.maze_support import (
    LAYOUT,
    TEST_RUN_MS,
    UNSOLVABLE_LAYOUT,
    build_solution,
    create_draft,
    create_published_maze,
    delete_maze,
    get_leaderboard,
    get_maze,
    get_maze_page,
    list_maze_changes,
    list_maze_ids,
    post_maze_action,
    put_publication,
    send_maze_feature,
)
from tests.support import assert_error

STARTERS = json.loads(starters.STARTERS_PATH.read_bytes())


def test_publishing_pays_30_xp_and_ranks_the_test_run(account):
    body = put_publication(account, create_draft(account)).json
    maze = body["maze"]

    assert (body["xpAwarded"], body["user"]["xp"]) == (30, 30)
    assert (maze["status"], maze["title"], maze["playCount"]) == ("published", "Twisty Garden", 0)
    assert maze["creatorBestMs"] == maze["bestMs"] == TEST_RUN_MS
    assert get_leaderboard(account, maze).json["myEntry"]["timeMs"] == TEST_RUN_MS
    [entry] = account.list_xp_history().json["entries"]
    assert (entry["reason"], entry["sourceTitle"]) == ("maze", "Twisty Garden")


def test_xp_is_paid_once_per_layout_and_user(account, other_account):
    def publish_layout(owner, **changes):
        draft = create_draft(owner, layout=LAYOUT | changes)
        return put_publication(owner, draft).json["xpAwarded"]

    delete_maze(account, create_published_maze(account))

    assert publish_layout(account) == 0
    assert publish_layout(account, theme="space", coins=[]) == 0
    assert publish_layout(account, cells="0" * 25) == 30
    assert publish_layout(other_account) == 30


def test_maze_with_no_path_is_refused(account):
    response = put_publication(account, create_draft(account, layout=UNSOLVABLE_LAYOUT), moves=[])

    assert_error(response, 422, "no_path")
    assert response.json["message"] == "No path from start to exit"


@pytest.mark.parametrize(
    ("overrides", "status_code", "code"),
    [
        ({"moves": build_solution()[:-1]}, 422, "invalid_run"),
        ({"moves": build_solution(400)}, 422, "run_too_fast"),
        ({"title": "mail me@example.com"}, 422, "text_rejected"),
        ({"title": "ab"}, 422, "validation_failed"),
        ({"visibility": "class"}, 403, "audience_not_allowed"),
        ({"revision": 7}, 409, "maze_changed"),
    ],
)
def test_refused_publication_changes_nothing(account, overrides, status_code, code):
    draft = create_draft(account)

    assert_error(put_publication(account, draft, **overrides), status_code, code)
    assert list_maze_changes(account)["mazes"] == [draft]
    assert account.get_user().json["xp"] == 0


def test_under_13_publishes_to_the_class_only(student, school_class):
    draft = create_draft(student)

    assert_error(put_publication(student, draft), 403, "audience_not_allowed")
    maze = put_publication(student, draft, visibility="class").json["maze"]
    assert maze["classId"] == school_class["id"]


def test_publication_is_replayed_and_cannot_be_repeated(account):
    draft, mutation_id = create_draft(account), str(uuid4())

    first, second = (put_publication(account, draft, mutationId=mutation_id) for _ in range(2))

    assert first.json == second.json
    assert_error(put_publication(account, draft), 409, "maze_already_published")


def test_owner_hides_and_unhides(account, other_account):
    maze = create_published_maze(account)

    assert post_maze_action(account, maze, "hide").json["maze"]["canUnhide"]
    assert get_maze(other_account, maze).status_code == 404
    assert post_maze_action(account, maze, "unhide").json["maze"] == maze
    assert get_maze(other_account, maze).status_code == 200


def test_draft_cannot_be_unhidden(account):
    response = post_maze_action(account, create_draft(account), "unhide")

    assert_error(response, 409, "maze_not_published")


@pytest.mark.parametrize("starter", STARTERS, ids=lambda starter: starter["slug"])
def test_starter_is_valid_and_every_open_cell_is_reachable(starter):
    layout = parse_rows(starter["rows"], starter["theme"])

    assert MazeLayoutSchema().validate(layout) == {}
    assert len(find_shortest_paths(Grid.from_layout(layout))) == layout["cells"].count("0")


def test_first_list_loads_the_starters_as_featured(app, student, monkeypatch):
    monkeypatch.setitem(app.extensions, starters.IS_LOADED_KEY, False)

    cards = get_maze_page(student, "featured")["mazes"]

    assert len(cards) >= 8
    assert [card["title"] for card in cards] == [starter["title"] for starter in STARTERS]
    assert {card["layout"]["theme"] for card in cards} == set(Theme)
    assert {card["author"]["displayName"] for card in cards} == {"Shapeshore"}


def test_reloading_the_starters_keeps_a_moderators_decision(app, moderator, monkeypatch):
    monkeypatch.setitem(app.extensions, starters.IS_LOADED_KEY, False)
    first_id, *other_ids = list_maze_ids(moderator, "featured")
    send_maze_feature(moderator, {"id": first_id}, "DELETE")
    app.extensions[starters.IS_LOADED_KEY] = False

    assert list_maze_ids(moderator, "featured") == other_ids
