from datetime import timedelta

import pytest

from shapeshore.gallery import lists, popular
from shapeshore.gallery.models import PopularRanking
from tests.gallery_support import (
    get_page,
    list_ids,
    list_titles,
    post_action,
    put_share,
    share_new_design,
)
from tests.social_support import delete_like, feature_design, put_like
from tests.support import assert_field_error, count_rows, format_past_time, run_concurrently


@pytest.fixture
def design_ids(account):
    """Five shared designs, newest first. The frozen clock gives them all one sharedAt."""
    return [share_new_design(account)["id"] for _ in range(5)][::-1]


def list_all_ids(account, between_pages, **query):
    ids, cursor = [], ""
    while cursor is not None:
        page = get_page(account, cursor=cursor, limit=2, **query).json
        ids += [card["id"] for card in page["designs"]]
        cursor = page["nextCursor"]
        between_pages()
    return ids


def suggest_tags(account, prefix):
    return account.send_request("GET", "/gallery/tags", query_string={"q": prefix}).json["tags"]


def test_card_describes_the_snapshot_and_its_author(account, other_account):
    key = account.upload_thumbnail()
    design = share_new_design(account, coverKey=key)
    put_like(other_account, design["id"])

    assert get_page(other_account).json == {
        "designs": [
            {
                "id": design["id"],
                "title": "Moon rocket",
                "module": "blocker",
                "thumbnailPath": f"/media/{key}",
                "author": {
                    "id": account.user["id"],
                    "displayName": "Robin",
                    "defaultHeroIndex": account.user["defaultHeroIndex"],
                    "level": 1,
                    "hero": None,
                },
                "likeCount": 1,
                "isLiked": True,
                "isFeatured": False,
                "sharedAt": format_past_time(minutes=0),
            }
        ],
        "nextCursor": None,
    }


def test_new_repeats_and_skips_nothing_while_others_publish(account, design_ids):
    assert list_all_ids(account, lambda: share_new_design(account)) == design_ids


def test_new_repeats_nothing_when_a_seen_design_is_republished(account, design_ids):
    def republish_first():
        post_action(account, design_ids[0], "hide")
        put_share(account, design_ids[0])

    assert list_all_ids(account, republish_first) == design_ids


def test_featured_is_ordered_by_the_time_of_featuring(account, design_ids, clock):
    for design_id in design_ids[:3]:
        clock.shift(1)
        feature_design(account, design_id)

    assert list_all_ids(account, lambda: None, tab="featured") == design_ids[2::-1]


def test_popular_orders_liked_designs_by_like_count(account, other_account, design_ids):
    put_like(account, design_ids[1])
    put_like(account, design_ids[3])
    put_like(other_account, design_ids[3])

    assert list_ids(account, tab="popular") == [design_ids[3], design_ids[1]]


def test_popular_counts_only_the_last_seven_days(account, other_account, design_ids, clock):
    put_like(other_account, design_ids[0])
    clock.shift(timedelta(days=6))
    put_like(other_account, design_ids[1])
    clock.shift(timedelta(days=1, seconds=1))

    assert list_ids(account, tab="popular") == [design_ids[1]]


def test_popular_is_at_most_a_minute_behind_with_no_worker(account, design_ids, clock):
    assert list_ids(account, tab="popular") == []
    put_like(account, design_ids[0])

    clock.shift(59)

    assert list_ids(account, tab="popular") == [design_ids[0]]


def test_popular_is_limited_to_the_top_visible_designs(account, design_ids, clock, monkeypatch):
    monkeypatch.setattr(popular, "RANKING_SIZE", 2)
    for design_id in reversed(design_ids):
        clock.shift(1)
        put_like(account, design_id)
    post_action(account, design_ids[0], "hide")

    assert list_ids(account, tab="popular") == design_ids[1:3]


def test_popular_drops_a_hidden_design_before_its_next_refresh(account, design_ids):
    put_like(account, design_ids[0])
    assert list_ids(account, tab="popular") == [design_ids[0]]

    post_action(account, design_ids[0], "hide")

    assert list_ids(account, tab="popular") == []


def test_popular_repeats_nothing_while_likes_change(account, other_account, design_ids, clock):
    for design_id in reversed(design_ids):
        clock.shift(1)
        put_like(account, design_id)

    def reorder_ranking():
        delete_like(account, design_ids[0])
        put_like(other_account, design_ids[-1])
        clock.shift(60)
        assert list_ids(other_account, tab="popular")[0] == design_ids[-1]

    assert list_all_ids(account, reorder_ranking, tab="popular") == design_ids


def test_popular_cursor_ends_when_its_ranking_has_expired(account, design_ids, clock):
    for design_id in design_ids:
        put_like(account, design_id)
    cursor = get_page(account, tab="popular", limit=2).json["nextCursor"]
    clock.shift(timedelta(days=2))
    get_page(account, tab="popular")

    page = get_page(account, tab="popular", cursor=cursor).json

    assert page == {"designs": [], "nextCursor": None}


def test_concurrent_requests_compute_one_ranking(app, account):
    run_concurrently(lambda _: list_ids(account, tab="popular"), range(6))

    assert count_rows(app, PopularRanking) == 1


@pytest.mark.parametrize("tab", ["featured", "new", "popular"])
def test_query_count_does_not_grow_with_the_page_size(account, create_account, statements, tab):
    for _ in range(4):
        design_id = share_new_design(create_account())["id"]
        feature_design(account, design_id)
        put_like(account, design_id)
    get_page(account, tab=tab)

    query_counts = []
    for limit in (1, 4):
        statements.clear()
        assert len(list_ids(account, tab=tab, limit=limit)) == limit
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("Café Crème", "CAFE creme"),
        ("Cafe table", "café"),
        ("Große Straße", "strasse"),
        ("Smørrebrød", "smorre"),
        ("ΔΡΆΚΟΣ", "δρακος"),
        ("صاروخ فضائي", "صاروخ"),
        ("宇宙ロケット", "宇宙"),
        ("Big 🚀 launch", "🚀"),
        ("Moon buggy", "  buggy   moon "),
        ("Moon buggy", "gg"),
        ("100% cheese", "%"),
        ("snake_case", "_"),
        ('Robin\'s "den"', "'s \""),
        ("Up\\down", "\\"),
        ("Up/down", "/"),
        ("<b>Bold</b>", "<b>"),
    ],
)
def test_search_finds_only_the_matching_title(account, title, text):
    share_new_design(account, title=title)
    share_new_design(account, title="Plain tree")

    assert list_titles(account, q=text) == [title]


def test_search_covers_tags_but_not_descriptions(account):
    tagged = share_new_design(account, tags=["Pokémon"])
    share_new_design(account, description="pokemon")

    assert list_ids(account, q="#pokemon") == [tagged["id"]]


def test_search_forgets_the_text_of_a_replaced_version(account):
    design = share_new_design(account, tags=["space"])

    put_share(account, design["id"], title="Teapot")

    assert list_ids(account, q="rocket") == list_ids(account, tag="space") == []


def test_only_a_short_search_is_limited_to_the_newest_designs(account, clock, monkeypatch):
    monkeypatch.setattr(lists, "SHORT_SEARCH_DESIGN_COUNT", 1)
    share_new_design(account, title="Old owl")
    clock.shift(1)
    share_new_design(account, title="Young owl")

    assert list_titles(account, q="ow") == ["Young owl"]
    assert list_titles(account, q="owl") == ["Young owl", "Old owl"]


def test_tag_filter_matches_a_whole_tag(account):
    design = share_new_design(account, tags=["café"])
    share_new_design(account, title="Cafe", tags=["cafeteria"])

    assert list_ids(account, tag="#CAFE") == [design["id"]]


def test_module_filter(account, design_ids):
    assert list_ids(account, module="blocker") == design_ids
    assert list_ids(account, module="shaper") == []


def test_author_filter(account, other_account, design_ids):
    design = share_new_design(other_account)

    assert list_ids(account, authorId=other_account.user["id"]) == [design["id"]]


def test_challenge_filter(account, challenge, design_ids):
    answer = account.create_design(challengeId=challenge["id"])
    put_share(account, answer["id"])

    assert list_ids(account, challengeId=challenge["id"]) == [answer["id"]]


def test_empty_parameters_are_ignored(account, design_ids):
    assert list_ids(account, q=" ", tag="", module="", authorId="", cursor="") == design_ids


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("q", "a\0b"),
        ("q", "a" * 101),
        ("tag", "\0"),
        ("tab", "oldest"),
        ("limit", 51),
        ("authorId", "1"),
        ("cursor", "abc"),
        ("cursor", f"{'9' * 18}.1"),
    ],
)
def test_invalid_parameter_is_refused(account, name, value):
    assert_field_error(get_page(account, **{name: value}), name)


@pytest.mark.parametrize("tab", ["featured", "new", "popular"])
def test_largest_cursor_is_an_ordinary_page(account, tab):
    assert list_ids(account, tab=tab, cursor=f"{'9' * 17}.{'9' * 18}") == []


def test_suggestions_are_curated_and_featured_tags_only(account):
    share_new_design(account, tags=["spam"])
    feature_design(account, share_new_design(account, tags=["spätzle", "space"])["id"])

    assert suggest_tags(account, "#SPA") == ["space", "spätzle"]
