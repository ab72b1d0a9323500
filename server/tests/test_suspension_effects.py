"""What a suspension changes for the users around the suspended account."""

from datetime import timedelta

from tests.admin_support import get_account_path, lift_suspension, suspend_account
from tests.class_support import (
    create_class,
    create_teacher,
    post_class_login,
    post_join,
    request_membership,
)
from tests.competition_support import create_entry, get_current_competition, list_entry_titles
from tests.friend_support import (
    get_challenge,
    get_challenge_page,
    list_friend_ids,
    list_notification_types,
    make_friends,
    put_challenge,
)
from tests.maze_support import (
    create_published_maze,
    finish_run,
    get_leaderboard,
    get_maze,
    list_maze_ids,
)
from tests.support import assert_error


def assert_hidden_while_suspended(moderator, account, read_visibility):
    """`read_visibility` returns a dict of booleans, each true if another user sees that item."""
    all_visible = dict.fromkeys(read_visibility(), True)
    assert read_visibility() == all_visible

    suspend_account(moderator, account)
    assert read_visibility() == dict.fromkeys(all_visible, False)

    lift_suspension(moderator, account)
    assert read_visibility() == all_visible


def test_maze_is_hidden(moderator, account, other_account):
    maze = create_published_maze(account)

    def read_visibility():
        return {
            "list": maze["id"] in list_maze_ids(other_account, "new"),
            "detail": get_maze(other_account, maze).status_code == 200,
            "leaderboard": get_leaderboard(other_account, maze).status_code == 200,
        }

    assert_hidden_while_suspended(moderator, account, read_visibility)


def test_leaderboard_row_is_hidden(moderator, account, other_account):
    maze = create_published_maze(other_account)
    finish_run(account, maze)

    def read_visibility():
        entries = get_leaderboard(other_account, maze).json["entries"]
        return {"row": account.user["id"] in [entry["maker"]["id"] for entry in entries]}

    assert_hidden_while_suspended(moderator, account, read_visibility)


def test_competition_entry_is_hidden(moderator, account, other_account):
    competition = get_current_competition(account)
    entry = create_entry(account, competition)

    def read_visibility():
        detail = other_account.send_request("GET", f"/competition-entries/{entry['id']}")
        return {
            "list": entry["title"] in list_entry_titles(other_account, competition),
            "detail": detail.status_code == 200,
        }

    assert_hidden_while_suspended(moderator, account, read_visibility)


def test_friendship_and_maze_challenge_are_hidden(moderator, account, other_account):
    make_friends(account, other_account)
    maze = create_published_maze(other_account)
    finish_run(account, maze)
    challenge = put_challenge(account, maze, other_account).json

    def read_visibility():
        page = get_challenge_page(other_account)
        return {
            "friend": bool(list_friend_ids(other_account)),
            "list": bool(page["challenges"]),
            "waiting_count": page["waitingCount"] > 0,
            "detail": get_challenge(other_account, challenge).status_code == 200,
            "notification": "maze_challenge" in list_notification_types(other_account),
        }

    assert_hidden_while_suspended(moderator, account, read_visibility)


def test_nobody_joins_a_suspended_teachers_class(client, moderator, teacher, school_class, account):
    suspend_account(moderator, teacher)
    assert_error(post_join(client, school_class), 409, "joining_closed")
    assert_error(request_membership(account, school_class), 409, "joining_closed")

    lift_suspension(moderator, teacher)
    assert post_join(client, school_class).status_code == 201


def test_moderator_resets_pictures_while_the_managing_teacher_is_suspended(
    client, clock, moderator, teacher, student
):
    clock.shift(timedelta(minutes=1))
    request_membership(student, create_class(create_teacher(client), "Herons"))
    suspend_account(moderator, teacher)

    response = moderator.send_request("POST", f"{get_account_path(student)}/pictures")

    assert response.status_code == 200
    login_code, picture_ids = response.json["loginCode"], response.json["pictureIds"]
    assert post_class_login(client, login_code, picture_ids).status_code == 200
