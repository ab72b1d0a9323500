"""Layouts and requests for the tests that need a maze."""

from uuid import uuid4

from shapeshore.maze_runs.replay import build_moves
from shapeshore.mazes.layout import Grid, find_shortest_path, parse_rows
from tests.support import format_past_time

# The shortest path is 8 moves and passes one of the two coins.
LAYOUT = parse_rows(["S.o..", ".###.", ".#o#.", ".#.#.", ".#..E"], "hedge")
UNSOLVABLE_LAYOUT = parse_rows(["S....", ".....", ".....", "...##", "...#E"], "hedge")
TEST_RUN_MS = 40_000


def build_solution(time_ms=TEST_RUN_MS, layout=LAYOUT):
    """Return the moves of the shortest path, ending at `time_ms`."""
    return build_moves(find_shortest_path(Grid.from_layout(layout)), time_ms)


def put_maze(account, maze_id=None, **overrides):
    body = {
        "mutationId": str(uuid4()),
        "baseRevision": 0,
        "title": "My maze",
        "layout": LAYOUT,
        "updatedAt": format_past_time(minutes=10),
    }
    return account.send_request("PUT", f"/mazes/{maze_id or uuid4()}", json=body | overrides)


def create_draft(account, **overrides):
    response = put_maze(account, **overrides)
    assert response.status_code == 200, response.json
    return response.json["maze"]


def delete_maze(account, maze, **overrides):
    query = {"mutationId": uuid4(), "baseRevision": maze["revision"]} | overrides
    return account.send_request("DELETE", f"/mazes/{maze['id']}", query_string=query)


def list_maze_changes(account, **query):
    return account.send_request("GET", "/mazes/changes", query_string=query).json


def put_publication(account, maze, **overrides):
    if "moves" not in overrides:
        overrides["moves"] = build_solution(layout=maze["layout"])
    body = {"mutationId": str(uuid4()), "title": "Twisty Garden", "visibility": "public"}
    return account.send_request("PUT", f"/mazes/{maze['id']}/publication", json=body | overrides)


def create_published_maze(account, layout=LAYOUT, **overrides):
    """Return the owner's view of a new maze, whose test run took TEST_RUN_MS."""
    response = put_publication(account, create_draft(account, layout=layout), **overrides)
    assert response.status_code == 200, response.json
    return response.json["maze"]


def post_maze_action(account, maze, action):
    """`action` is "hide" or "unhide"."""
    body = {"mutationId": str(uuid4())}
    return account.send_request("POST", f"/mazes/{maze['id']}/{action}", json=body)


def get_maze(account, maze):
    return account.send_request("GET", f"/mazes/{maze['id']}")


def get_maze_page(account, tab, **query):
    return account.send_request("GET", "/mazes", query_string={"tab": tab} | query).json


def list_maze_ids(account, tab):
    return [card["id"] for card in get_maze_page(account, tab)["mazes"]]


def start_run(account, maze, run_id=None):
    return account.send_request("PUT", f"/mazes/{maze['id']}/runs/{run_id or uuid4()}")


def finish_run(account, maze, time_ms=30_000, run_id=None, **overrides):
    body = {"moves": build_solution(time_ms, maze["layout"])} | overrides
    path = f"/mazes/{maze['id']}/runs/{run_id or uuid4()}/result"
    return account.send_request("PUT", path, json=body)


def get_leaderboard(account, maze):
    return account.send_request("GET", f"/mazes/{maze['id']}/leaderboard")


def rate_maze(account, maze, stars):
    return account.send_request("PUT", f"/mazes/{maze['id']}/rating", json={"stars": stars})


def send_maze_feature(moderator, maze, method="PUT"):
    return moderator.send_request(method, f"/moderation/mazes/{maze['id']}/feature")
