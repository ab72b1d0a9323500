"""Crosses every kind of viewer with every kind of maze, on every maze route."""

from uuid import uuid4

import pytest

from tests.class_support import (
    create_class,
    create_teacher,
    enrol_account,
    get_student_path,
    join_class,
    set_hidden,
)
from tests.maze_support import (
    create_draft,
    create_published_maze,
    delete_maze,
    finish_run,
    get_leaderboard,
    get_maze,
    get_maze_page,
    list_maze_changes,
    list_maze_ids,
    post_maze_action,
    put_maze,
    put_publication,
    rate_maze,
    send_maze_feature,
    start_run,
)
from tests.moderation_support import send_block, send_decision, send_report
from tests.support import Account

ACCESS_ENDPOINTS = {
    *(f"mazes.{name}_maze" for name in ("get", "save", "delete", "publish", "hide", "unhide")),
    "mazes.list_mazes",
    "mazes.list_maze_changes",
    "maze_runs.start_run",
    "maze_runs.finish_run",
    "maze_runs.get_leaderboard",
    "maze_runs.rate_maze",
    "moderation.feature_maze",
    "moderation.unfeature_maze",
    "classes.hide_maze",
    "classes.restore_maze",
    "dashboard.list_mazes",
}
# The owner is an email account in the class. No viewer sees a draft, hidden or removed maze.
VISIBLE_MAZES = {
    "owner": {"public", "featured", "class"},
    "outsider": {"public", "featured"},
    "outside_child": {"featured"},
    "classmate": {"featured", "class"},
    "teacher": {"public", "featured", "class"},
    "other_teacher": {"public", "featured"},
    "moderator": {"public", "featured", "class"},
    "blocker": set(),
    "reporter": {"featured"},
}


@pytest.fixture
def viewers(client, create_account, teacher, school_class, student, moderator):
    other_teacher = create_teacher(client)
    return {
        "owner": enrol_account(teacher, school_class, create_account(displayName="Owner")),
        "outsider": create_account(displayName="Outsider"),
        "outside_child": join_class(client, create_class(other_teacher), displayName="Jolly Fox"),
        "classmate": student,
        "teacher": teacher,
        "other_teacher": other_teacher,
        "moderator": moderator,
        "blocker": create_account(),
        "reporter": create_account(),
        "signed_out": Account(client, "", None),
    }


@pytest.fixture
def mazes(viewers, school_class):
    owner, moderator = viewers["owner"], viewers["moderator"]
    names = ("public", "featured", "owner_hidden", "teacher_hidden", "removed")
    mazes = {name: create_published_maze(owner) for name in names}
    mazes["class"] = create_published_maze(owner, visibility="class")
    mazes["draft"] = create_draft(owner)
    send_maze_feature(moderator, mazes["featured"])
    post_maze_action(owner, mazes["owner_hidden"], "hide")
    set_hidden(viewers["teacher"], school_class, "maze", mazes["teacher_hidden"]["id"])
    send_decision(moderator, "remove", "maze", mazes["removed"]["id"])
    send_block(viewers["blocker"], owner)
    send_report(viewers["reporter"], "maze", mazes["public"]["id"])
    return mazes


def get_refusal_status(viewer_name):
    return 401 if viewer_name == "signed_out" else 404


def test_reads_and_runs_follow_the_table(viewers, mazes):
    for viewer_name, viewer in viewers.items():
        for maze_name, maze in mazes.items():
            responses = [send(viewer, maze) for send in (get_maze, get_leaderboard, start_run)]
            responses += [finish_run(viewer, maze), rate_maze(viewer, maze, 3)]

            expected = [get_refusal_status(viewer_name)] * 5
            if maze_name in VISIBLE_MAZES.get(viewer_name, ()):
                expected = [200, 200, 204, 200, 409 if viewer_name == "owner" else 200]
            statuses = [response.status_code for response in responses]
            assert statuses == expected, (viewer_name, maze_name)


def test_lists_follow_the_table(viewers, mazes):
    for name in ("public", "featured", "class"):
        start_run(viewers["teacher"], mazes[name])
    names_by_id = {maze["id"]: name for name, maze in mazes.items()}
    public_names = {"public", "featured"}
    names_by_tab = {"featured": {"featured"}, "new": public_names, "popular": public_names}

    for viewer_name, visible_names in VISIBLE_MAZES.items():
        viewer = viewers[viewer_name]
        class_names = set() if viewer_name == "moderator" else {"class"}
        for tab, tab_names in (names_by_tab | {"class": class_names}).items():
            listed_names = {names_by_id[maze_id] for maze_id in list_maze_ids(viewer, tab)}
            assert listed_names == tab_names & visible_names, (viewer_name, tab)
        own_count = len(mazes) if viewer_name == "owner" else 0
        assert len(list_maze_changes(viewer)["mazes"]) == own_count
    assert get_maze_page(viewers["signed_out"], "new")["code"] == "unauthorized"
    assert list_maze_changes(viewers["signed_out"])["code"] == "unauthorized"


def test_restricted_routes_refuse_everyone_else(viewers, mazes, school_class):
    maze, draft = mazes["public"], mazes["draft"]
    student_path = f"{get_student_path(school_class, viewers['owner'])}/mazes"
    requests_by_allowed_name = {
        "owner": [
            lambda viewer: put_maze(viewer, draft["id"], baseRevision=1, title=uuid4().hex),
            lambda viewer: delete_maze(viewer, draft),
            lambda viewer: put_publication(viewer, draft),
            lambda viewer: post_maze_action(viewer, maze, "hide"),
            lambda viewer: post_maze_action(viewer, mazes["owner_hidden"], "unhide"),
        ],
        "teacher": [
            lambda viewer: set_hidden(viewer, school_class, "maze", maze["id"]),
            lambda viewer: set_hidden(viewer, school_class, "maze", maze["id"], is_hidden=False),
            lambda viewer: viewer.send_request("GET", student_path),
        ],
        "moderator": [
            lambda viewer: send_maze_feature(viewer, maze),
            lambda viewer: send_maze_feature(viewer, maze, "DELETE"),
        ],
    }

    for allowed_name, requests in requests_by_allowed_name.items():
        for name in viewers.keys() - {allowed_name}:
            statuses = {send(viewers[name]).status_code for send in requests}
            assert statuses == {get_refusal_status(name)}, (allowed_name, name)


def test_leaderboard_and_card_name_people_by_the_policy(viewers, mazes):
    maze, child_name = mazes["featured"], viewers["classmate"].user["displayName"]
    finish_run(viewers["classmate"], maze, 10_000)
    finish_run(viewers["outsider"], maze, 20_000)
    expected_names = {
        "classmate": [child_name, "A maker", "Owner"],
        "outside_child": ["A young maker", "A maker", "A maker"],
        "outsider": ["A young maker", "Outsider", "Owner"],
        "teacher": [child_name, "Outsider", "Owner"],
        "other_teacher": ["A young maker", "Outsider", "Owner"],
        "moderator": [child_name, "Outsider", "Owner"],
    }

    for viewer_name, names in expected_names.items():
        viewer = viewers[viewer_name]
        makers = [entry["maker"] for entry in get_leaderboard(viewer, maze).json["entries"]]
        assert [maker["displayName"] for maker in makers] == names, viewer_name
        assert [maker["id"] is None for maker in makers] == [name[:2] == "A " for name in names]
        assert get_maze_page(viewer, "featured")["mazes"][0]["author"] == makers[-1]
