from uuid import UUID, uuid4

import pytest

from shapeshore.comments.models import Comment
from shapeshore.designs import events
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.likes.models import Like
from shapeshore.notifications.models import Notification
from tests.gallery_support import (
    get_detail,
    get_media,
    get_page,
    list_ids,
    post_action,
    post_report,
    put_share,
    remove_design,
    share_new_design,
)
from tests.social_support import feature_design, put_comment, put_like, update_row
from tests.support import (
    assert_error,
    assert_field_error,
    count_rows,
    format_past_time,
    list_stored_keys,
    run_concurrently,
)


@pytest.fixture
def draft(account):
    return account.create_design()


@pytest.fixture
def shared(account):
    return share_new_design(account)


@pytest.fixture
def published_events(monkeypatch):
    recorded = []
    monkeypatch.setattr(
        events,
        "publish_after_commit",
        lambda event_type, room, item_id=None: recorded.append(
            (event_type, item_id and str(item_id))
        ),
    )
    return recorded


def edit_design(account, design, **overrides):
    overrides = {"baseRevision": design["revision"], "voxel_count": 20} | overrides
    return account.save_design(design["id"], **overrides).json["design"]


def test_share_changes_the_status_but_not_the_revision_or_draft_title(account, draft):
    design = put_share(account, draft["id"], description="It flies", tags=["space"]).json["design"]

    assert design == draft | {
        "status": "shared",
        "share": {
            "title": "Moon rocket",
            "description": "It flies",
            "tags": ["space"],
            "visibility": "public",
            "classId": None,
            "allowRemix": True,
            "sharedAt": format_past_time(minutes=0),
            "hasUnsharedChanges": False,
            "canUnhide": False,
        },
    }


def test_share_appears_in_the_change_feed(account, draft):
    cursor = account.list_changes().json["nextCursor"]

    design = put_share(account, draft["id"]).json["design"]

    assert account.list_changes(cursor=cursor).json["designs"] == [design]


def test_change_feed_query_count_does_not_grow_with_shared_designs(account, shared, statements):
    account.list_changes()
    expected_count = len(statements)
    for _ in range(3):
        share_new_design(account)
    statements.clear()

    account.list_changes()

    assert len(statements) == expected_count


def test_tags_are_normalised_and_deduplicated(account):
    design = share_new_design(account, tags=[" #Space ", "space", "CAFÉ  life", "חלל"])

    assert design["share"]["tags"] == ["space", "café life", "חלל"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", " ab "),
        ("title", "a" * 41),
        ("title", "abc\0"),
        ("title", "\u200b" * 3),
        ("title", "\u3164" * 3),
        ("tags", ["\u200b" * 2]),
        ("description", "a" * 301),
        ("tags", ["#a"]),
        ("tags", ["a" * 21]),
        ("tags", ["aa", "bb", "cc", "dd", "ee", "ff"]),
        ("tags", "space"),
        ("tags", [None]),
        ("visibility", "friends"),
        ("allowRemix", "yes"),
    ],
)
def test_invalid_field_is_refused(account, draft, field_name, value):
    assert_field_error(put_share(account, draft["id"], **{field_name: value}), field_name)


def test_title_length_counts_code_points(account):
    assert share_new_design(account, title="🚀" * 40)["share"]["title"] == "🚀" * 40


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("title", "shit rocket"), ("description", "Mail me: kid@example.com"), ("tags", ["shit"])],
)
def test_filter_refuses_each_text_field(account, draft, field_name, value):
    response = put_share(account, draft["id"], **{field_name: value})

    assert_error(response, 422, "text_rejected")
    assert list(response.json["fieldErrors"]) == [field_name]
    assert account.list_designs() == [draft]


def test_empty_design_cannot_be_shared(account):
    design = account.create_design(voxel_count=0)

    assert_error(put_share(account, design["id"]), 422, "design_empty")


def test_stale_revision_cannot_be_shared(account, draft):
    edit_design(account, draft)

    assert_error(put_share(account, draft["id"], revision=1), 409, "design_changed")


def test_another_users_design_cannot_be_shared(other_account, draft):
    assert_error(put_share(other_account, draft["id"]), 404, "not_found")


@pytest.mark.parametrize("action", ["hide", "unhide"])
def test_another_user_cannot_hide_or_unhide(other_account, shared, action):
    assert_error(post_action(other_account, shared["id"], action), 404, "not_found")


def test_another_users_cover_is_refused_even_if_it_is_readable(account, other_account, draft):
    key = other_account.upload_thumbnail()
    share_new_design(other_account, coverKey=key)

    assert_error(put_share(account, draft["id"], coverKey=key), 422, "media_not_found")


def test_cover_defaults_to_the_designs_thumbnail(account, draft):
    key = account.add_thumbnail(draft)["thumbnailKey"]
    put_share(account, draft["id"])

    assert get_detail(account, draft["id"]).json["thumbnailPath"] == f"/media/{key}"


def test_late_thumbnail_becomes_the_cover_and_ends_featuring(account, shared):
    feature_design(account, shared["id"])

    key = account.add_thumbnail(shared)["thumbnailKey"]

    detail = get_detail(account, shared["id"]).json
    assert (detail["thumbnailPath"], detail["isFeatured"]) == (f"/media/{key}", False)


def test_new_thumbnail_does_not_replace_a_cover(account):
    key = account.upload_thumbnail()
    design = account.add_thumbnail(share_new_design(account, coverKey=key))

    assert get_detail(account, design["id"]).json["thumbnailPath"] == f"/media/{key}"


def test_repeated_share_does_not_undo_a_later_hide(account, draft):
    mutation_id = str(uuid4())
    first_body = put_share(account, draft["id"], mutationId=mutation_id).json
    post_action(account, draft["id"], "hide")

    assert put_share(account, draft["id"], mutationId=mutation_id).json == first_body
    assert list_ids(account) == []


def test_concurrent_shares_leave_one_snapshot(app, account, draft):
    responses = run_concurrently(lambda _: put_share(account, draft["id"]), range(6))

    assert {response.status_code for response in responses} == {200}
    assert count_rows(app, DesignSnapshot) == 1


def test_later_edits_stay_private(account, other_account, shared):
    expected_detail = get_detail(other_account, shared["id"]).json

    edited = edit_design(account, shared, title="Secret", boundsMm={"x": 9, "y": 9, "z": 9})

    assert edited["share"]["hasUnsharedChanges"]
    assert get_detail(other_account, shared["id"]).json == expected_detail
    assert list_ids(other_account, q="secret") == []
    assert get_media(other_account, edited["sceneFileKey"]).status_code == 404


def test_update_replaces_the_public_scene(account, other_account, shared):
    edited = edit_design(account, shared)

    put_share(account, shared["id"])

    assert get_media(other_account, edited["sceneFileKey"]).status_code == 200
    assert get_media(other_account, shared["sceneFileKey"]).status_code == 404


def test_update_keeps_likes_and_comments(account, other_account, shared):
    put_like(other_account, shared["id"])
    put_comment(other_account, shared["id"])

    put_share(account, shared["id"], title="Mars rocket")

    detail = get_detail(other_account, shared["id"]).json
    assert (detail["title"], detail["likeCount"], detail["commentCount"]) == ("Mars rocket", 1, 1)


def test_update_ends_featuring(account, shared):
    feature_design(account, shared["id"])

    put_share(account, shared["id"])

    assert list_ids(account, tab="featured") == []


def test_update_keeps_the_position_in_new(account, shared, clock):
    newer = share_new_design(account)
    clock.shift(60)

    put_share(account, shared["id"])

    assert list_ids(account) == [newer["id"], shared["id"]]


def test_hidden_design_is_visible_to_nobody(account, other_account, shared):
    design = post_action(account, shared["id"], "hide").json["design"]

    assert (design["status"], design["share"]["canUnhide"]) == ("hidden", True)
    assert list_ids(account) == list_ids(other_account) == []
    assert_error(get_detail(other_account, shared["id"]), 404, "not_found")


def test_unhide_restores_the_same_snapshot(account, other_account, shared):
    expected_page = get_page(other_account).json
    post_action(account, shared["id"], "hide")
    edit_design(account, shared)

    post_action(account, shared["id"], "unhide")

    assert get_page(other_account).json == expected_page
    assert get_media(other_account, shared["sceneFileKey"]).status_code == 200


def test_hidden_design_can_be_republished(account, shared):
    post_action(account, shared["id"], "hide")

    assert put_share(account, shared["id"]).json["design"]["status"] == "shared"


def test_hiding_a_draft_changes_nothing(account, draft):
    assert post_action(account, draft["id"], "hide").json["design"] == draft


def test_draft_cannot_be_unhidden(account, draft):
    assert_error(post_action(account, draft["id"], "unhide"), 409, "design_not_shared")


def test_owner_cannot_reverse_another_users_hide(account, other_account, shared):
    teacher_id = UUID(other_account.user["id"])
    update_row(account, Design, shared["id"], status="hidden", hidden_by_user_id=teacher_id)

    post_action(account, shared["id"], "hide")

    assert_error(post_action(account, shared["id"], "unhide"), 409, "design_hidden")
    assert_error(put_share(account, shared["id"]), 409, "design_hidden")


def test_removal_is_final(app, account, other_account, shared):
    remove_design(app, shared["id"], other_account)

    assert post_action(account, shared["id"], "hide").json["design"]["status"] == "removed"
    assert edit_design(account, shared)["status"] == "removed"
    assert_error(post_action(account, shared["id"], "unhide"), 409, "design_removed")
    assert_error(put_share(account, shared["id"]), 409, "design_removed")


def test_share_publishes_a_gallery_event_without_an_id(account, draft, published_events):
    put_share(account, draft["id"])

    assert published_events == [
        ("own_design", draft["id"]),
        ("design", draft["id"]),
        ("gallery", None),
    ]


def test_hide_publishes_a_gallery_event_with_the_id(account, shared, published_events):
    post_action(account, shared["id"], "hide")

    assert ("gallery", shared["id"]) in published_events


def test_delete_publishes_a_gallery_event_with_the_id(account, shared, published_events):
    account.delete_design(shared["id"])

    assert ("gallery", shared["id"]) in published_events


def test_delete_removes_files_of_every_shared_version(app, account):
    design = share_new_design(account, coverKey=account.upload_thumbnail())
    edit_design(account, design)
    put_share(account, design["id"], coverKey=account.upload_thumbnail())

    account.delete_design(design["id"], base_revision=2)

    assert (list_stored_keys(app), count_rows(app, DesignSnapshot)) == (set(), 0)


def test_delete_removes_likes_comments_and_notifications(app, account, other_account, shared):
    put_like(other_account, shared["id"])
    put_comment(other_account, shared["id"])
    assert count_rows(app, Notification) == 2

    account.delete_design(shared["id"])

    assert [count_rows(app, model) for model in (Like, Comment, Notification)] == [0, 0, 0]


def test_delete_erases_the_shared_text_from_stored_responses(account, draft):
    mutation_id = str(uuid4())
    put_share(account, draft["id"], mutationId=mutation_id)

    account.delete_design(draft["id"])

    assert put_share(account, draft["id"], mutationId=mutation_id).json["design"]["share"] is None


def test_open_report_keeps_its_snapshot_through_a_delete(app, account, other_account, shared):
    post_report(other_account, shared["id"])

    account.delete_design(shared["id"])

    assert (count_rows(app, Design), count_rows(app, DesignSnapshot)) == (0, 1)
    assert list_stored_keys(app) == {shared["sceneFileKey"]}


def test_open_report_keeps_its_snapshot_through_an_update(app, account, other_account, shared):
    post_report(other_account, shared["id"])

    put_share(account, shared["id"], title="Harmless")

    assert count_rows(app, DesignSnapshot) == 2
