"""Who may use each friend and maze challenge route, aimed at one under-13 and their challenge."""

from uuid import uuid4

import pytest

from tests.class_support import create_class, create_teacher, join_class
from tests.friend_support import make_friends, put_challenge
from tests.maze_support import create_published_maze, finish_run

# Each endpoint's method, path and body.
REQUESTS = {
    "friends.list_friends": ("GET", "/friends", None),
    "maze_challenges.list_challenges": ("GET", "/maze-challenges", None),
    "maze_challenges.get_challenge": ("GET", "/maze-challenges/{challenge_id}", None),
    "maze_challenges.send_challenge": (
        "PUT",
        "/maze-challenges/{new_id}",
        {"mazeId": "{maze_id}", "toUserId": "{student_id}"},
    ),
    "friends.accept_request": ("PUT", "/friends/{student_id}", None),
    "friends.request_by_code": ("POST", "/friend-requests", {"friendCode": "{friend_code}"}),
    "friends.request_classmate": ("PUT", "/friend-requests/{student_id}", None),
    "friends.remove_friend": ("DELETE", "/friends/{student_id}", None),
}
ACCESS_ENDPOINTS = set(REQUESTS)
# In the order of REQUESTS.
STATUS_CODES_BY_CALLER = {
    "signed_out": [401] * 8,
    "outsider": [200, 200, 404, 404, 404, 404, 404, 204],
    "under_13_outsider": [200, 200, 404, 404, 404, 404, 404, 204],
    "other_teacher": [200, 200, 404, 404, 404, 404, 404, 204],
    "moderator": [200, 200, 404, 403, 404, 404, 404, 204],
    "own_teacher": [200, 200, 404, 403, 404, 404, 404, 204],
    "classmate": [200, 200, 404, 403, 404, 200, 200, 204],
    "friend": [200, 200, 200, 200, 200, 200, 200, 204],
}


@pytest.mark.parametrize("caller_name", STATUS_CODES_BY_CALLER)
def test_access_table(client, teacher, school_class, student, account, moderator, caller_name):
    friend = make_friends(student, join_class(client, school_class))
    maze = create_published_maze(student, visibility="class")
    challenge = put_challenge(student, maze, friend).json
    finish_run(friend, maze)
    other_teacher = create_teacher(client)
    caller = {
        "signed_out": None,
        "outsider": account,
        "under_13_outsider": join_class(client, create_class(other_teacher)),
        "other_teacher": other_teacher,
        "moderator": moderator,
        "own_teacher": teacher,
        "classmate": join_class(client, school_class),
        "friend": friend,
    }[caller_name]
    values = {
        "challenge_id": challenge["id"],
        "new_id": uuid4(),
        "maze_id": maze["id"],
        "student_id": student.user["id"],
        "friend_code": student.user["friendCode"],
    }

    responses = [
        client.open(
            path.format(**values),
            method=method,
            headers={"Authorization": f"Bearer {caller.token}"} if caller else {},
            json=body and {name: text.format(**values) for name, text in body.items()},
        )
        for method, path, body in REQUESTS.values()
    ]

    assert [response.status_code for response in responses] == STATUS_CODES_BY_CALLER[caller_name]
    response_text = "".join(response.text for response in responses)
    assert values["friend_code"] not in response_text
    assert (values["student_id"] in response_text) == (caller_name in {"classmate", "friend"})
