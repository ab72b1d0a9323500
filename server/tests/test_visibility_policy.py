"""The policy's rules for age, classes, blocks and reports, through the routes that apply them."""

from types import SimpleNamespace

import pytest

from shapeshore.accounts.models import Role
from shapeshore.accounts.system_account import ensure_system_user
from shapeshore.database import db
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer
from tests.class_support import create_class, create_teacher, enrol_account, join_class
from tests.gallery_support import (
    get_detail,
    get_maker,
    get_media,
    list_ids,
    post_action,
    post_remix,
    post_report,
    put_share,
    remove_design,
    share_new_design,
)
from tests.social_support import (
    block_account,
    feature_design,
    list_comments,
    put_comment,
)
from tests.support import assert_error, build_image

ANONYMOUS_FIELDS = {"id": None, "defaultHeroIndex": 0, "level": None, "hero": None}


@pytest.fixture
def people(client, create_account, moderator):
    """`child`, `classmate` and `teacher` share a class; `other_child` is in another."""
    teacher = create_teacher(client)
    school_class = create_class(teacher)
    return SimpleNamespace(
        child=join_class(client, school_class),
        classmate=join_class(client, school_class),
        teacher=teacher,
        other_child=join_class(client, create_class(create_teacher(client))),
        stranger=create_account(),
        moderator=moderator,
    )


@pytest.fixture
def featured(people):
    design = share_new_design(people.stranger)
    feature_design(people.stranger, design["id"])
    return design


@pytest.fixture
def class_design(people):
    return share_new_design(people.child, visibility="class")


def can_see_design(account, design):
    """Return whether the detail and the scene are readable, and check that they agree."""
    status_code = get_detail(account, design["id"]).status_code
    assert get_media(account, design["sceneFileKey"]).status_code == status_code
    return status_code == 200


def list_viewer_names(people, can_see):
    return {name for name, account in vars(people).items() if can_see(account)}


def test_public_design_is_hidden_from_under_13s(people):
    design = share_new_design(people.stranger)

    names = list_viewer_names(people, lambda account: can_see_design(account, design))

    assert names == {"teacher", "stranger", "moderator"}


def test_featured_design_is_visible_to_everyone(people, featured):
    assert all(can_see_design(account, featured) for account in vars(people).values())


def test_class_design_is_visible_to_its_class_and_moderators(people, class_design):
    names = list_viewer_names(people, lambda account: can_see_design(account, class_design))

    assert names == {"child", "classmate", "teacher", "moderator"}


def test_tabs_leave_out_class_designs(people, class_design):
    assert list_viewer_names(people, list_ids) == set()


def test_under_13_finds_only_featured_designs(people, featured):
    share_new_design(people.stranger)

    assert list_ids(people.child) == list_ids(people.child, q="rocket") == [featured["id"]]


def test_under_13_does_not_learn_who_made_a_featured_design(people, featured):
    author = get_detail(people.child, featured["id"]).json["author"]

    assert author == ANONYMOUS_FIELDS | {"displayName": "A maker"}
    assert list_ids(people.child, authorId=people.stranger.user["id"]) == []


def test_under_13s_profile_is_visible_to_their_class_and_moderators(people):
    names = list_viewer_names(
        people, lambda account: get_maker(account, people.child).status_code == 200
    )

    assert names == {"child", "classmate", "teacher", "moderator"}


def test_adults_profile_is_hidden_from_under_13s_outside_the_class(people):
    names = list_viewer_names(
        people, lambda account: get_maker(account, people.teacher).status_code == 404
    )

    assert names == {"other_child"}


def test_under_13_is_a_young_maker_outside_their_class(people, featured):
    put_comment(people.child, featured["id"], presetId="love_it")

    [comment] = list_comments(people.stranger, featured["id"]).json["comments"]

    assert comment["author"] == ANONYMOUS_FIELDS | {"displayName": "A young maker"}


def test_under_13_reads_presets_and_their_own_teacher(people, featured):
    put_comment(people.stranger, featured["id"], body="Hello there")
    put_comment(people.stranger, featured["id"], presetId="love_it")
    put_comment(people.teacher, featured["id"], body="Look at the fins")

    comments = list_comments(people.child, featured["id"]).json["comments"]

    assert [comment["body"] for comment in comments] == ["Look at the fins", "I love it!"]
    assert get_detail(people.child, featured["id"]).json["commentCount"] == 2
    assert get_detail(people.other_child, featured["id"]).json["commentCount"] == 1


@pytest.mark.parametrize(
    ("name", "expected_mode"),
    [("classmate", "preset"), ("moderator", "preset"), ("teacher", "free")],
)
def test_only_the_teacher_writes_freely_to_an_under_13(people, class_design, name, expected_mode):
    detail = get_detail(getattr(people, name), class_design["id"]).json

    assert detail["permissions"]["commentMode"] == expected_mode


def test_under_13_cannot_publish_publicly(people):
    response = put_share(people.child, people.child.create_design()["id"])

    assert_error(response, 403, "audience_not_allowed")


def test_class_audience_needs_a_class(account):
    response = put_share(account, account.create_design()["id"], visibility="class")

    assert_error(response, 403, "audience_not_allowed")


def test_remix_of_a_class_design_stays_in_that_class(people, class_design):
    other_class_id = create_class(people.teacher)["id"]
    remix_id = post_remix(people.teacher, class_design["id"]).json["design"]["id"]

    status_codes = [
        put_share(people.teacher, remix_id, **audience).status_code
        for audience in (
            {"visibility": "public"},
            {"visibility": "class", "classId": other_class_id},
            {"visibility": "class"},
        )
    ]

    assert status_codes == [403, 403, 200]


def test_block_hides_designs_and_profiles_in_both_directions(account, other_account):
    design, other_design = share_new_design(account), share_new_design(other_account)

    block_account(account, other_account)

    assert not can_see_design(account, other_design)
    assert not can_see_design(other_account, design)
    assert (list_ids(account), list_ids(other_account)) == ([design["id"]], [other_design["id"]])
    assert_error(get_maker(account, other_account), 404, "not_found")
    assert_error(get_maker(other_account, account), 404, "not_found")


def test_block_has_no_effect_between_a_teacher_and_their_student(client, account):
    teacher, design = create_teacher(client), share_new_design(account)
    block_account(account, teacher)

    enrol_account(teacher, create_class(teacher), account)

    assert can_see_design(teacher, design)
    assert not get_maker(account, teacher).json["canBlock"]


def test_students_block_does_not_hide_their_teachers_comment(client, account, other_account):
    teacher, design = create_teacher(client), share_new_design(account)
    block_account(account, teacher)
    enrol_account(teacher, create_class(teacher), account)

    put_comment(teacher, design["id"])

    assert get_detail(account, design["id"]).json["commentCount"] == 1
    assert get_detail(other_account, design["id"]).json["commentCount"] == 1


def test_block_hides_nothing_from_a_moderator(people, featured):
    block_account(people.stranger, people.moderator)

    assert can_see_design(people.moderator, featured)


def test_reported_design_vanishes_for_the_reporter_only(people, featured):
    post_report(people.teacher, featured["id"])

    names = list_viewer_names(people, lambda account: not can_see_design(account, featured))

    assert names == {"teacher"}


def test_comment_count_leaves_out_a_reported_comment(account, other_account):
    design = share_new_design(account)
    comment_id = put_comment(other_account, design["id"]).json["id"]

    post_report(account, comment_id, "comment")

    assert get_detail(account, design["id"]).json["commentCount"] == 0
    assert get_detail(other_account, design["id"]).json["commentCount"] == 1


def test_profile_counts_the_designs_that_it_lists(people):
    share_new_design(people.teacher)
    share_new_design(people.teacher, visibility="class")
    people.teacher.create_design()

    for account, expected_count in ((people.teacher, 2), (people.child, 1), (people.stranger, 1)):
        assert get_maker(account, people.teacher).json["sharedCount"] == expected_count
        assert len(list_ids(account, authorId=people.teacher.user["id"])) == expected_count


def test_system_account_keeps_its_name_for_an_under_13(app, account):
    viewer = Viewer(account.user["id"], Role.MAKER, is_minor=True)
    with app.app_context():
        maker = policy.present_maker(viewer, ensure_system_user())
        db.session.rollback()

    assert (maker.id, maker.display_name) == (None, "Shapeshore")


def test_challenge_is_named_only_once_it_opens_for_the_viewer(library, account, create_account):
    author = create_account(timeZone="Pacific/Kiritimati")
    challenge = author.list_challenges().json["today"]
    design = author.create_design(challengeId=challenge["id"])
    put_share(author, design["id"])

    expected_link = {"id": challenge["id"], "title": challenge["title"]}
    assert get_detail(author, design["id"]).json["challenge"] == expected_link
    assert get_detail(account, design["id"]).json["challenge"] is None


def test_another_users_media_is_revalidated_on_each_use(account, other_account):
    key = share_new_design(account)["sceneFileKey"]
    headers = get_media(other_account, key).headers

    response = get_media(other_account, key, headers={"If-None-Match": headers["ETag"]})

    assert (headers["Cache-Control"], response.status_code) == ("private, no-cache", 304)


def test_revalidation_is_404_once_the_design_is_hidden(account, other_account):
    design = share_new_design(account)
    headers = {"If-None-Match": get_media(other_account, design["sceneFileKey"]).headers["ETag"]}

    post_action(account, design["id"], "hide")

    assert get_media(other_account, design["sceneFileKey"], headers=headers).status_code == 404


def test_removed_designs_media_is_readable_by_its_uploader_only(app, people, featured):
    remove_design(app, featured["id"], people.moderator)

    key = featured["sceneFileKey"]
    names = list_viewer_names(people, lambda account: get_media(account, key).status_code == 200)

    assert names == {"stranger"}


def test_moderator_reads_the_media_of_an_open_report(people, featured):
    post_report(people.teacher, featured["id"])
    post_action(people.stranger, featured["id"], "hide")

    key = featured["sceneFileKey"]
    names = list_viewer_names(people, lambda account: get_media(account, key).status_code == 200)

    assert names == {"stranger", "moderator"}


def test_uploaders_filename_is_not_shown_to_others(account, other_account):
    key = account.upload_media("thumbnail", build_image(), "call-me.png").json["key"]
    share_new_design(account, coverKey=key)

    assert "call-me" not in get_media(other_account, key).headers["Content-Disposition"]
