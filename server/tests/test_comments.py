from uuid import uuid4

import pytest

from shapeshore.comments.models import Comment
from tests.social_support import (
    block_account,
    create_shared_design,
    delete_comment,
    feature_design,
    hide_design,
    list_comments,
    make_minor,
    put_comment,
)
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


@pytest.fixture
def comment(other_account, design_id):
    return put_comment(other_account, design_id).json


def list_bodies(account, design_id):
    page = list_comments(account, design_id).json
    assert page["commentCount"] == len(page["comments"])
    return [comment["body"] for comment in page["comments"]]


def test_comment_is_listed_with_its_author(other_account, design_id, comment):
    assert list_comments(other_account, design_id).json["comments"] == [comment]
    assert comment["author"]["id"] == other_account.user["id"]


def test_preset_has_the_servers_text(account, design_id):
    comment = put_comment(account, design_id, presetId="great_colours").json

    assert (comment["presetId"], comment["body"]) == ("great_colours", "Great colours!")


@pytest.mark.parametrize(
    "body",
    [
        "👩‍🚀🚀",
        "🚀" * 200,
        "Très élégant",
        "تصميم رائع",
        "100% _cool_ 'a' \"b\" \\",
        "<b>hi</b> &amp;",
    ],
    ids=["emoji", "longest", "accents", "right_to_left", "sql_characters", "markup"],
)
def test_text_is_stored_unchanged(account, design_id, body):
    put_comment(account, design_id, body=body)

    assert list_bodies(account, design_id) == [body]


def test_text_is_trimmed_and_normalised(account, design_id):
    assert put_comment(account, design_id, body="  cafe\u0301\nroof ").json["body"] == "café roof"


@pytest.mark.parametrize("body", ["", "  ", "\u200b \u200d", "x" * 201, "a\0b", "\ud800", None, 5])
def test_invalid_body_is_refused(account, design_id, body):
    assert_field_error(put_comment(account, design_id, body=body), "body")


def test_unknown_preset_is_refused(account, design_id):
    assert_field_error(put_comment(account, design_id, presetId="unknown"), "presetId")


@pytest.mark.parametrize("content", [{}, {"body": "Hi", "presetId": "love_it"}])
def test_request_needs_exactly_one_kind_of_content(account, design_id, content):
    response = account.send_request("PUT", f"/gallery/{design_id}/comments/{uuid4()}", json=content)

    assert_field_error(response, "body")


def test_filtered_text_is_refused(account, design_id):
    response = put_comment(account, design_id, body="visit example.com")

    assert_error(response, 422, "text_rejected")
    assert response.json["fieldErrors"] == {"body": "Please change some words and try again"}
    assert list_bodies(account, design_id) == []


def test_simultaneous_repeats_store_one_comment(app, other_account, design_id):
    responses = run_concurrently(
        lambda comment_id: put_comment(other_account, design_id, comment_id), [uuid4()] * 5
    )

    assert {response.status_code for response in responses} == {200}
    assert count_rows(app, Comment) == 1


def test_id_cannot_be_reused_for_other_text(other_account, design_id, comment):
    response = put_comment(other_account, design_id, comment["id"], body="Changed")

    assert_error(response, 409, "mutation_id_reused")


def test_id_cannot_be_reused_by_another_user(account, design_id, comment):
    assert_error(put_comment(account, design_id, comment["id"]), 409, "mutation_id_reused")


def test_pages_are_newest_first_and_unaffected_by_new_comments(account, design_id):
    for body in "abc":
        put_comment(account, design_id, body=body)
    first_page = list_comments(account, design_id, limit=2).json
    put_comment(account, design_id, body="d")

    second_page = list_comments(account, design_id, limit=2, cursor=first_page["nextCursor"]).json

    comments = first_page["comments"] + second_page["comments"]
    assert [comment["body"] for comment in comments] == ["c", "b", "a"]
    assert (second_page["nextCursor"], second_page["commentCount"]) == (None, 4)


def test_query_count_does_not_grow_with_authors(
    account, create_account, design_id, comment, statements
):
    def count_statements():
        statements.clear()
        list_comments(account, design_id)
        return len(statements)

    expected_count = count_statements()
    for _ in range(3):
        put_comment(create_account(), design_id)

    assert count_statements() == expected_count


@pytest.mark.parametrize("deleter_name", ["account", "other_account"], ids=["owner", "author"])
def test_owner_and_author_can_delete(request, design_id, comment, deleter_name):
    deleter = request.getfixturevalue(deleter_name)
    assert list_comments(deleter, design_id).json["comments"][0]["canDelete"]

    assert delete_comment(deleter, design_id, comment["id"]).status_code == 204
    assert list_bodies(deleter, design_id) == []


def test_other_users_cannot_delete(create_account, design_id, comment):
    reader = create_account()

    assert not list_comments(reader, design_id).json["comments"][0]["canDelete"]
    assert_error(delete_comment(reader, design_id, comment["id"]), 403, "forbidden")


def test_owning_a_different_design_does_not_allow_deleting(create_account, comment):
    reader = create_account()

    response = delete_comment(reader, create_shared_design(reader), comment["id"])

    assert_error(response, 404, "not_found")


def test_hidden_design_cannot_be_read_or_commented_on(account, other_account, design_id):
    hide_design(account, design_id)

    assert_error(list_comments(other_account, design_id), 404, "not_found")
    assert_error(put_comment(other_account, design_id), 404, "not_found")


def test_block_hides_a_comment_from_the_blocker_only(
    account, other_account, create_account, design_id, comment
):
    reader = create_account()

    block_account(reader, other_account)

    assert list_bodies(reader, design_id) == []
    assert list_bodies(account, design_id) == [comment["body"]]


def test_minor_writes_presets_only(other_account, design_id):
    feature_design(other_account, design_id)
    make_minor(other_account)

    assert_error(put_comment(other_account, design_id), 403, "preset_required")
    assert put_comment(other_account, design_id, presetId="love_it").status_code == 200


def test_minor_reads_presets_only(account, create_account, design_id, comment):
    minor = create_account()
    make_minor(minor)
    feature_design(account, design_id)
    put_comment(account, design_id, presetId="love_it")

    assert list_bodies(minor, design_id) == ["I love it!"]


def test_eleventh_comment_in_a_minute_is_refused_on_any_design(account, design_id):
    for _ in range(10):
        put_comment(account, design_id)

    response = put_comment(account, create_shared_design(account))

    assert_error(response, 429, "rate_limited")
    assert response.json["message"].startswith("That's a lot of comments! Please wait 1 minute")


def test_rate_limit_is_per_account(account, other_account, design_id):
    for _ in range(11):
        put_comment(account, design_id)

    assert put_comment(other_account, design_id).status_code == 200
