"""Reports, blocks, a teacher's hiding and a moderator's decisions, for mazes."""

import pytest

from tests.class_support import enrol_account, get_student_path, remove_student, set_hidden
from tests.maze_support import (
    LAYOUT,
    create_draft,
    create_published_maze,
    delete_maze,
    finish_run,
    get_leaderboard,
    get_maze,
    list_maze_changes,
    list_maze_ids,
    post_maze_action,
    put_publication,
    send_maze_feature,
)
from tests.moderation_support import (
    decide_item,
    list_audit_entries,
    list_notifications,
    list_queue,
    send_block,
    send_decision,
    send_report,
    send_successfully,
)
from tests.support import assert_error


@pytest.fixture
def maze(account):
    return create_published_maze(account)


@pytest.fixture
def class_maze(student):
    return create_published_maze(student, visibility="class")


def list_maze_notifications(account):
    return [(row["type"], row["maze"]["title"]) for row in list_notifications(account)]


def list_maze_actions(app):
    entries = list_audit_entries(app)
    return [action for _, action, target_type, _ in entries if target_type == "maze"]


def list_student_mazes(teacher, school_class, student):
    path = f"{get_student_path(school_class, student)}/mazes"
    return send_successfully(teacher, "GET", path)["items"]


def test_own_maze_cannot_be_reported(account, maze):
    assert_error(send_report(account, "maze", maze["id"]), 409, "own_content")


def test_queue_shows_a_reported_maze_even_after_its_deletion(
    account, other_account, moderator, maze
):
    send_report(other_account, "maze", maze["id"])
    expected = {"id": maze["id"], "title": "Twisty Garden", "layout": LAYOUT}
    assert [(item["maze"], item["design"]) for item in list_queue(moderator)] == [(expected, None)]

    delete_maze(account, maze)

    [item] = list_queue(moderator)
    assert item["maze"] == expected | {"id": None}
    assert decide_item(moderator, "remove", item) == "applied"


def test_dismissal_keeps_the_maze_for_all_but_its_reporter(app, other_account, moderator, maze):
    send_report(other_account, "maze", maze["id"])

    decide_item(moderator, "dismiss", list_queue(moderator)[0])

    assert (list_queue(moderator), list_maze_actions(app)) == ([], ["dismiss"])
    assert get_maze(moderator, maze).status_code == 200
    assert get_maze(other_account, maze).status_code == 404


def test_removal_is_final_and_covers_the_same_layout(app, account, moderator, maze):
    send_decision(moderator, "remove", "maze", maze["id"])

    assert [row["status"] for row in list_maze_changes(account)["mazes"]] == ["removed"]
    assert list_maze_notifications(account) == [("removed", "Twisty Garden")]
    assert list_maze_actions(app) == ["remove"]
    assert_error(post_maze_action(account, maze, "unhide"), 409, "maze_removed")
    assert_error(put_publication(account, create_draft(account)), 409, "maze_removed")


def test_draft_cannot_be_removed(account, moderator):
    response = send_decision(moderator, "remove", "maze", create_draft(account)["id"])

    assert response.status_code == 404


def test_featuring_is_idempotent_and_reversible(app, account, student, moderator, maze):
    send_maze_feature(moderator, maze)
    send_maze_feature(moderator, maze)
    assert list_maze_ids(student, "featured") == [maze["id"]]
    assert list_maze_notifications(account) == [("featured", "Twisty Garden")]

    send_maze_feature(moderator, maze, "DELETE")

    assert (list_maze_ids(student, "featured"), list_notifications(account)) == ([], [])
    assert list_maze_actions(app) == ["feature", "unfeature"]


def test_class_maze_cannot_be_featured(moderator, class_maze):
    assert_error(send_maze_feature(moderator, class_maze), 409, "not_featurable")


def test_teacher_hides_and_restores(app, teacher, school_class, student, class_maze):
    assert get_maze(teacher, class_maze).json["permissions"]["hideClassId"] == school_class["id"]

    set_hidden(teacher, school_class, "maze", class_maze["id"])
    assert [row["isHidden"] for row in list_student_mazes(teacher, school_class, student)] == [True]
    assert list_maze_notifications(student) == [("hidden", "Twisty Garden")]
    assert_error(post_maze_action(student, class_maze, "unhide"), 409, "maze_hidden")

    set_hidden(teacher, school_class, "maze", class_maze["id"], is_hidden=False)
    assert list_maze_ids(student, "class") == [class_maze["id"]]
    assert list_maze_notifications(student) == [("restored", "Twisty Garden")]
    assert list_maze_actions(app) == ["hide", "restore"]


def test_teachers_hiding_covers_a_copy_with_the_same_layout(
    teacher, school_class, student, class_maze
):
    set_hidden(teacher, school_class, "maze", class_maze["id"])

    response = put_publication(student, create_draft(student), visibility="class")

    assert_error(response, 409, "maze_hidden")


def test_owners_hiding_does_not_cover_a_copy(student, class_maze):
    post_maze_action(student, class_maze, "hide")

    assert put_publication(student, create_draft(student), visibility="class").status_code == 200


def test_teacher_cannot_undo_the_owners_hiding(teacher, school_class, student, class_maze):
    post_maze_action(student, class_maze, "hide")

    response = set_hidden(teacher, school_class, "maze", class_maze["id"], is_hidden=False)

    assert response.status_code == 404


def test_student_page_omits_drafts_and_mazes_from_before_joining(
    teacher, school_class, account, maze, clock
):
    clock.shift(1)
    enrol_account(teacher, school_class, account)
    create_draft(account)
    later_maze = create_published_maze(account)

    rows = list_student_mazes(teacher, school_class, account)

    assert [row["id"] for row in rows] == [later_maze["id"]]
    assert set_hidden(teacher, school_class, "maze", maze["id"]).status_code == 404


def test_teacher_reads_a_report_of_a_class_maze(teacher, school_class, account, class_maze):
    send_report(enrol_account(teacher, school_class, account), "maze", class_maze["id"])
    set_hidden(teacher, school_class, "maze", class_maze["id"])

    page = send_successfully(teacher, "GET", f"/classes/{school_class['id']}/reports")

    [report] = page["reports"]
    assert (report["maze"]["title"], report["design"]) == ("Twisty Garden", None)
    assert (report["canHide"], report["isHidden"], page["unseenCount"]) == (True, True, 1)


def test_removing_a_student_hides_their_class_mazes(teacher, school_class, student, class_maze):
    remove_student(teacher, school_class, student)

    assert list_maze_ids(teacher, "class") == []
    assert_error(post_maze_action(student, class_maze, "unhide"), 403, "audience_not_allowed")


def test_block_hides_a_leaderboard_row_in_both_directions(create_account, maze):
    blocker, blocked = create_account(), create_account()
    finish_run(blocker, maze, 10_000)
    finish_run(blocked, maze, 20_000)
    send_block(blocker, blocked)

    def list_ranks(account):
        return [entry["rank"] for entry in get_leaderboard(account, maze).json["entries"]]

    assert (list_ranks(blocker), list_ranks(blocked)) == ([1, 3], [2, 3])
