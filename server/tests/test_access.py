"""Crosses every kind of viewer with every status and visibility, against access_rules.py.

The scenario is built once and shared. A test sends only reads, and writes that must be refused.
"""

from datetime import timedelta
from functools import cache
from uuid import uuid4

import pytest
import time_machine

from shapeshore.extensions import limiter
from tests.access_requests import (
    LIST_QUERIES,
    build_class_writes,
    build_design_writes,
    build_member_writes,
    build_moderator_writes,
    build_owner_writes,
    list_class_paths,
    list_read_paths,
    list_separately_tested_endpoints,
    list_unrefused,
    resolve_endpoints,
)
from tests.access_rules import (
    CLASS_DESIGNS,
    COMMENT_VIEWERS,
    DESIGN_VIEWERS,
    MEDIA_VIEWERS,
    PRIVATE_MEDIA_VIEWERS,
    PROFILE_VIEWERS,
    PUBLIC_DESIGNS,
    RULES_BY_ENDPOINT,
    SIGNED_OUT,
    TEACHERS,
    VIEWERS,
    Rule,
    build_expected_statuses,
    list_allowed,
)
from tests.access_scenario import (
    EMAIL_STUDENTS,
    MINOR_NAMES,
    Scenario,
    get_design_names,
    list_forbidden_terms,
)
from tests.conftest import START_TIME, create_empty_client
from tests.support import Account

for_each_viewer = pytest.mark.parametrize("viewer", VIEWERS)


@pytest.fixture(scope="module")
def scenario(app):
    with time_machine.travel(START_TIME, tick=False), pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(limiter, "enabled", False)
        with time_machine.travel(START_TIME - timedelta(hours=1), tick=False):
            scenario = Scenario(create_empty_client(app))
        scenario.create_content()
        yield scenario


@pytest.fixture(scope="module")
def fetch_path(scenario):
    """GET a path as a viewer, once for the whole module."""
    signed_out = Account(scenario.accounts["owner"].client, "", None)
    accounts = scenario.accounts | {SIGNED_OUT: signed_out}
    return cache(lambda viewer, path: accounts[viewer].send_request("GET", path))


def test_every_route_has_an_access_rule(app):
    assert set(app.view_functions) == set(RULES_BY_ENDPOINT) | list_separately_tested_endpoints()


def test_every_read_route_is_in_the_scenario(app, scenario):
    read_endpoints = {
        rule.endpoint
        for rule in app.url_map.iter_rules()
        if "GET" in rule.methods and RULES_BY_ENDPOINT.get(rule.endpoint) not in {None, Rule.PUBLIC}
    }

    requests = [("GET", path) for path in list_read_paths(scenario)]
    assert resolve_endpoints(app, requests) == read_endpoints


def test_every_restricted_write_route_is_in_the_scenario(app, scenario):
    design = scenario.designs["public"]
    requests_by_rule = {
        Rule.DESIGN: build_design_writes(design),
        Rule.DESIGN_OWNER: build_owner_writes(scenario.accounts["owner"], design),
        Rule.MODERATOR: build_moderator_writes(design),
        Rule.CLASS_TEACHER: build_class_writes(scenario),
    }
    write_endpoints = {
        rule.endpoint for rule in app.url_map.iter_rules() if "GET" not in rule.methods
    }

    for rule, requests in requests_by_rule.items():
        expected = {name for name in write_endpoints if RULES_BY_ENDPOINT.get(name) is rule}
        assert resolve_endpoints(app, requests) == expected


def test_signed_out_viewer_reads_nothing(scenario, fetch_path):
    assert {fetch_path(SIGNED_OUT, path).status_code for path in list_read_paths(scenario)} == {401}


@for_each_viewer
@pytest.mark.parametrize("suffix", ["", "/comments"], ids=["detail", "comments"])
def test_design_routes(scenario, fetch_path, viewer, suffix):
    statuses = {
        name: fetch_path(viewer, f"/gallery/{design.id}{suffix}").status_code
        for name, design in scenario.designs.items()
    }

    assert statuses == build_expected_statuses(DESIGN_VIEWERS, viewer)


@for_each_viewer
@pytest.mark.parametrize("index", [0, 1], ids=["scene", "cover"])
def test_shared_media(scenario, fetch_path, viewer, index):
    statuses = {
        name: fetch_path(viewer, f"/media/{design.media_keys[index]}").status_code
        for name, design in scenario.designs.items()
    }

    assert statuses == build_expected_statuses(MEDIA_VIEWERS, viewer)


@for_each_viewer
def test_media_of_unpublished_edits(scenario, fetch_path, viewer):
    for name, viewers in PRIVATE_MEDIA_VIEWERS.items():
        design = scenario.designs[name]
        statuses = {
            fetch_path(viewer, f"/media/{key}").status_code for key in design.private_media_keys
        }

        assert statuses == {200 if viewer in viewers else 404}, name


@for_each_viewer
def test_tabs_search_and_filters(scenario, fetch_path, viewer):
    expected = list_allowed(DESIGN_VIEWERS, viewer) & PUBLIC_DESIGNS

    for query in LIST_QUERIES:
        assert get_design_names(scenario, fetch_path(viewer, f"/gallery?{query}")) == expected, (
            query
        )


@for_each_viewer
def test_featured_tab(scenario, fetch_path, viewer):
    names = get_design_names(scenario, fetch_path(viewer, "/gallery?tab=featured"))

    assert names == list_allowed(DESIGN_VIEWERS, viewer) & {"featured"}


@for_each_viewer
@pytest.mark.parametrize("query", ["tab=class", "tab=class&q=lighthouse"])
def test_class_tab(scenario, fetch_path, viewer, query):
    expected = set() if viewer == "moderator" else list_allowed(DESIGN_VIEWERS, viewer)

    names = get_design_names(scenario, fetch_path(viewer, f"/gallery?{query}"))

    assert names == expected & CLASS_DESIGNS


@for_each_viewer
def test_tag_suggestions(scenario, fetch_path, viewer):
    expected = [scenario.designs["featured"].tag] if viewer in DESIGN_VIEWERS["featured"] else []

    assert fetch_path(viewer, "/gallery/tags?q=label").json["tags"] == expected


@for_each_viewer
def test_challenge_answers(scenario, fetch_path, viewer):
    response = fetch_path(viewer, f"/gallery?challengeId={scenario.challenge_id}")

    assert get_design_names(scenario, response) == list_allowed(DESIGN_VIEWERS, viewer)


@for_each_viewer
def test_remix_credit_and_remix_list_link_only_to_a_visible_original(scenario, fetch_path, viewer):
    credited_names, listed_names = set(), set()
    for name, design in scenario.designs.items():
        if design.remix_id:
            if fetch_path(viewer, f"/gallery/{design.remix_id}").json.get("remixOf", {}).get("id"):
                credited_names.add(name)
            if fetch_path(viewer, f"/gallery?remixOfId={design.id}").json["designs"]:
                listed_names.add(name)

    assert credited_names == listed_names == list_allowed(DESIGN_VIEWERS, viewer)


@for_each_viewer
def test_comments_and_their_counts(scenario, fetch_path, viewer):
    path = f"/gallery/{scenario.comment_design_id}"
    page = fetch_path(viewer, f"{path}/comments").json
    names_by_id = {comment_id: name for name, comment_id in scenario.comment_ids.items()}
    expected = list_allowed(COMMENT_VIEWERS, viewer)

    assert {names_by_id[comment["id"]] for comment in page["comments"]} == expected
    assert page["commentCount"] == fetch_path(viewer, path).json["commentCount"] == len(expected)


@for_each_viewer
def test_profiles(scenario, fetch_path, viewer):
    statuses = {
        name: fetch_path(viewer, f"/makers/{scenario.accounts[name].user['id']}").status_code
        for name in PROFILE_VIEWERS
    }

    assert statuses == build_expected_statuses(PROFILE_VIEWERS, viewer)


@for_each_viewer
@pytest.mark.parametrize("maker", ["owner", "minor_owner"])
def test_profile_designs_and_their_count(scenario, fetch_path, viewer, maker):
    maker_id = scenario.accounts[maker].user["id"]
    owned = {name for name, design in scenario.designs.items() if design.owner_name == maker}
    is_profile_visible = viewer in PROFILE_VIEWERS[maker]
    expected = list_allowed(DESIGN_VIEWERS, viewer) & owned if is_profile_visible else set()

    response = fetch_path(viewer, f"/gallery?authorId={maker_id}")

    assert get_design_names(scenario, response) == expected
    assert fetch_path(viewer, f"/makers/{maker_id}").json.get("sharedCount", 0) == len(expected)


@pytest.mark.parametrize(
    ("viewer", "comment_name", "display_name"),
    [
        ("stranger", "minor_owner_preset", "A young maker"),
        ("teacher", "minor_owner_preset", "A young maker"),
        ("minor", "owner_preset", "A maker"),
    ],
)
def test_anonymous_commenter(scenario, fetch_path, viewer, comment_name, display_name):
    comments = fetch_path(viewer, f"/gallery/{scenario.comment_design_id}/comments").json[
        "comments"
    ]
    authors = {comment["id"]: comment["author"] for comment in comments}

    expected = {"id": None, "displayName": display_name, "defaultHeroIndex": 0, "level": None}
    assert authors[scenario.comment_ids[comment_name]] == expected | {"hero": None}


@for_each_viewer
def test_notifications(scenario, fetch_path, viewer):
    names_by_id = {design.id: name for name, design in scenario.designs.items()}
    names_by_id[scenario.comment_design_id] = "comment_design"
    social_types = ("like", "comment", "remix")
    expected = {
        "owner": [(name, kind) for name in ("public", "featured", "class") for kind in social_types]
        + [("featured", "featured")]
        + [("", "removed")] * 3,
        "minor_owner": [("minor_class", kind) for kind in social_types],
        "stranger": [("comment_design", "featured")] + [("comment_design", "comment")] * 7,
        "teacher": [("", "student_joined")],
        "class_teacher": [("", "student_joined")] * 8 + [("", "join_requested")],
    }.get(viewer, [])
    if viewer in EMAIL_STUDENTS:
        expected.append(("", "join_approved"))

    items = fetch_path(viewer, "/notifications").json["notifications"]

    actual = [(names_by_id.get(item["designId"], ""), item["type"]) for item in items]
    assert sorted(actual) == sorted(expected)
    assert fetch_path(viewer, "/notifications/unread-count").json["unreadCount"] == len(expected)


@for_each_viewer
def test_moderation_reads(fetch_path, viewer):
    statuses = {
        fetch_path(viewer, f"/moderation/{name}").status_code for name in ("summary", "queue")
    }

    assert statuses == {200 if viewer == "moderator" else 404}


@for_each_viewer
def test_no_response_mentions_anything_forbidden(scenario, fetch_path, viewer):
    """Searches whole responses, and so also covers fields that no other test names."""
    forbidden = list_forbidden_terms(scenario, viewer)

    # The list of blocks is the one response that names a blocked maker.
    responses = {
        path: fetch_path(viewer, path) for path in list_read_paths(scenario) if path != "/me/blocks"
    }
    texts = {path: response.text for path, response in responses.items() if response.is_json}
    assert [(path, term) for path in texts for term in forbidden if term in texts[path]] == []


@for_each_viewer
def test_block_list(scenario, fetch_path, viewer):
    expected = {"owner": ["blocked"], "blocker": ["owner"]}.get(viewer, [])

    makers = fetch_path(viewer, "/me/blocks").json["makers"]

    assert [maker["id"] for maker in makers] == [
        scenario.accounts[name].user["id"] for name in expected
    ]


@for_each_viewer
def test_writes_to_an_invisible_design_are_refused(scenario, viewer):
    # One design of each status stands for those that nobody can see.
    names = ["public", "featured", "class", "minor_class", "draft"]
    names += ["hidden_featured", "removed_featured"]
    requests = [
        request
        for name in names
        if viewer not in DESIGN_VIEWERS[name]
        for request in build_design_writes(scenario.designs[name])
        # Repeating a report succeeds.
        if (viewer, request[1]) != ("reporter", "/reports")
    ]

    assert list_unrefused(scenario.accounts[viewer], requests) == []


@pytest.mark.parametrize("viewer", [viewer for viewer in VIEWERS if viewer != "reporter"])
def test_reports_of_an_invisible_comment_are_refused(scenario, viewer):
    requests = [
        ("POST", "/reports", {"targetType": "comment", "targetId": comment_id, "reason": "rude"})
        for name, comment_id in scenario.comment_ids.items()
        if viewer not in COMMENT_VIEWERS[name]
    ]

    assert list_unrefused(scenario.accounts[viewer], requests) == []


@pytest.mark.parametrize("viewer", [viewer for viewer in VIEWERS if viewer != "owner"])
def test_owner_writes_are_refused(scenario, viewer):
    account = scenario.accounts[viewer]

    assert list_unrefused(account, build_owner_writes(account, scenario.designs["featured"])) == []


@pytest.mark.parametrize("viewer", [viewer for viewer in VIEWERS if viewer != "moderator"])
def test_moderator_writes_are_refused(scenario, viewer):
    requests = build_moderator_writes(scenario.designs["featured"])

    assert list_unrefused(scenario.accounts[viewer], requests) == []


@for_each_viewer
def test_blocks_across_the_age_boundary_are_refused(scenario, viewer):
    requests = [
        ("PUT", f"/makers/{scenario.accounts[name].user['id']}/block", None)
        for name, viewers in PROFILE_VIEWERS.items()
        if viewer not in viewers and MINOR_NAMES.keys() & {name, viewer}
    ]

    assert list_unrefused(scenario.accounts[viewer], requests) == []


@for_each_viewer
def test_class_list(scenario, fetch_path, viewer):
    response = fetch_path(viewer, "/classes")

    class_ids = [school_class["id"] for school_class in response.json.get("classes", [])]
    expected = (200, [scenario.classes[viewer]["id"]]) if viewer in TEACHERS else (404, [])
    assert (response.status_code, class_ids) == expected


@for_each_viewer
@pytest.mark.parametrize("teacher", sorted(TEACHERS))
def test_class_reads(scenario, fetch_path, viewer, teacher):
    paths = list_class_paths(scenario, teacher)

    statuses = {fetch_path(viewer, path).status_code for path in paths}

    assert statuses == {200 if viewer == teacher else 404}


@pytest.mark.parametrize("viewer", [viewer for viewer in VIEWERS if viewer not in TEACHERS])
def test_only_a_teacher_creates_a_class(scenario, viewer):
    requests = [("POST", "/classes", {"id": str(uuid4()), "name": "Otters"})]

    assert list_unrefused(scenario.accounts[viewer], requests) == []


@pytest.mark.parametrize("viewer", [viewer for viewer in VIEWERS if viewer != "class_teacher"])
def test_class_writes_are_refused(scenario, viewer):
    assert list_unrefused(scenario.accounts[viewer], build_class_writes(scenario)) == []


def test_teacher_cannot_reach_another_classes_student_through_their_own_class(scenario):
    requests = build_member_writes(scenario, "teacher")

    assert list_unrefused(scenario.accounts["teacher"], requests) == []
