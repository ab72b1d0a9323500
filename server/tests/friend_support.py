"""Requests for the tests that need friends or maze challenges."""

from uuid import uuid4

from tests.social_support import list_notifications


def request_by_code(account, friend_code):
    return account.send_request("POST", "/friend-requests", json={"friendCode": friend_code})


def request_friend(account, other):
    return request_by_code(account, other.user["friendCode"])


def request_classmate(account, other):
    return account.send_request("PUT", f"/friend-requests/{other.user['id']}")


def accept_friend(account, other):
    return account.send_request("PUT", f"/friends/{other.user['id']}")


def remove_friend(account, other):
    return account.send_request("DELETE", f"/friends/{other.user['id']}")


def make_friends(account, other):
    assert request_friend(account, other).status_code == 200
    assert accept_friend(other, account).status_code == 200
    return other


def list_friend_ids(account):
    """Return the ids in each non-empty list."""
    lists = account.send_request("GET", "/friends").json
    return {name: [maker["id"] for maker in makers] for name, makers in lists.items() if makers}


def put_challenge(account, maze, friend, challenge_id=None, **overrides):
    body = {"mazeId": maze["id"], "toUserId": friend.user["id"]} | overrides
    return account.send_request("PUT", f"/maze-challenges/{challenge_id or uuid4()}", json=body)


def get_challenge(account, challenge):
    return account.send_request("GET", f"/maze-challenges/{challenge['id']}")


def get_challenge_page(account, **query):
    return account.send_request("GET", "/maze-challenges", query_string=query).json


def list_notification_types(account):
    return [item["type"] for item in list_notifications(account)["notifications"]]
