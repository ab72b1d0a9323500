from datetime import timedelta

import pytest

from shapeshore.class_accounts.pictures import PICTURE_IDS as ALL_PICTURE_IDS
from shapeshore.dashboard.card_sheet import PICTURE_DIRECTORY
from tests.class_support import (
    WRONG_PICTURE_IDS,
    create_class,
    create_teacher,
    enrol_account,
    get_printable_cards,
    get_student_path,
    join_class,
    list_student_rows,
    post_class_login,
    read_page_texts,
    remove_student,
    request_membership,
    update_student,
)
from tests.gallery_support import get_media, post_action, post_remix, put_share
from tests.social_support import put_comment
from tests.support import assert_error, format_past_time

LIST_NAMES = ["designs", "submissions", "posts", "comments"]
ACCESS_ENDPOINTS = {
    "dashboard.list_students",
    "dashboard.download_sign_in_cards",
    *(f"dashboard.list_{name}" for name in LIST_NAMES),
}


def get_list(teacher, school_class, student, list_name, **query):
    path = f"{get_student_path(school_class, student)}/{list_name}"
    return teacher.send_request("GET", path, query_string=query).json


def create_current_design(owner, **overrides):
    return owner.create_design(updatedAt=format_past_time(minutes=0), **overrides)


def share_with_class(owner, school_class, **overrides):
    design = owner.create_design()
    response = put_share(
        owner, design["id"], visibility="class", classId=school_class["id"], **overrides
    )
    assert response.status_code == 200, response.json
    return design


def test_only_the_own_teacher_reads_the_dashboard(
    client, teacher, school_class, student, account, other_account, moderator
):
    other_teacher = create_teacher(client)
    callers = {
        "own teacher": teacher,
        "student": student,
        "classmate": join_class(client, school_class),
        "adult member": enrol_account(teacher, school_class, other_account),
        "outsider": account,
        "under-13 outsider": join_class(client, create_class(other_teacher)),
        "other teacher": other_teacher,
        "moderator": moderator,
    }
    paths = [f"/classes/{school_class['id']}/{name}" for name in ("students", "printable-cards")]
    paths += [f"{get_student_path(school_class, student)}/{name}" for name in LIST_NAMES]
    expected = dict.fromkeys(callers, 404) | {"own teacher": 200}

    for path in paths:
        statuses = {
            name: caller.send_request("GET", path).status_code for name, caller in callers.items()
        }
        assert (path, statuses, client.get(path).status_code) == (path, expected, 401)


@pytest.mark.parametrize("list_name", LIST_NAMES)
def test_a_pending_member_or_an_outsider_has_no_page(
    teacher, school_class, account, other_account, list_name
):
    request_membership(account, school_class)
    for non_student in (account, other_account):
        assert get_list(teacher, school_class, non_student, list_name)["code"] == "not_found"


def test_a_row_describes_a_student(teacher, school_class, student, challenge):
    update_student(teacher, school_class, student, label="Amira")
    student.submit_challenge(challenge)

    [row] = list_student_rows(teacher, school_class)

    expected = {
        "id": student.user["id"],
        "displayName": "Brave Otter",
        "label": "Amira",
        "status": "active",
        "level": 1,
        "completedCount": 1,
        "loginCode": student.user["loginCode"],
        "loginDelayedUntil": None,
    }
    assert {name: row[name] for name in expected} == expected
    assert row["lastActiveAt"] is not None


def test_a_pending_row_has_no_activity(teacher, school_class, account, challenge):
    account.submit_challenge(challenge)
    request_membership(account, school_class)

    [row] = list_student_rows(teacher, school_class)

    assert (row["status"], row["completedCount"], row["lastActiveAt"]) == ("pending", 0, None)


def test_a_row_shows_a_login_delay_until_it_ends(client, clock, teacher, school_class, student):
    for _ in range(5):
        post_class_login(client, student.user["loginCode"], WRONG_PICTURE_IDS)
    assert list_student_rows(teacher, school_class)[0]["loginDelayedUntil"] is not None

    clock.shift(timedelta(minutes=2))

    assert list_student_rows(teacher, school_class)[0]["loginDelayedUntil"] is None


def test_the_query_count_does_not_grow_with_the_class(
    client, teacher, school_class, student, challenge, statements
):
    def count_queries():
        statements.clear()
        list_student_rows(teacher, school_class)
        get_printable_cards(teacher, school_class)
        return len(statements)

    baseline_count = count_queries()
    for _ in range(5):
        join_class(client, school_class).submit_challenge(challenge)

    assert count_queries() == baseline_count


def test_a_design_from_before_joining_appears_once_it_is_edited(
    teacher, school_class, account, clock
):
    design = account.create_design()
    clock.shift(timedelta(minutes=1))
    enrol_account(teacher, school_class, account)
    assert get_list(teacher, school_class, account, "designs")["items"] == []
    assert get_media(teacher, design["sceneFileKey"]).status_code == 404

    account.save_design(
        design["id"], baseRevision=1, title="Edited", updatedAt=format_past_time(minutes=0)
    )

    [item] = get_list(teacher, school_class, account, "designs")["items"]
    assert item["title"] == "Edited"
    assert teacher.send_request("GET", item["scenePath"]).status_code == 200


def test_a_design_from_a_device_with_a_slow_clock_is_listed(teacher, school_class, student):
    design = student.create_design(updatedAt="2020-01-01T00:00:00Z")

    [item] = get_list(teacher, school_class, student, "designs")["items"]

    assert item["id"] == design["id"]


def test_only_the_own_teacher_reads_a_drafts_media(client, teacher, school_class, student):
    design = student.add_thumbnail(create_current_design(student))
    readers = [teacher, create_teacher(client), join_class(client, school_class)]

    for key in (design["sceneFileKey"], design["thumbnailKey"]):
        assert [get_media(reader, key).status_code for reader in readers] == [200, 404, 404]


def test_a_remix_from_another_class_is_private(client, teacher, school_class, student):
    other_teacher = create_teacher(client)
    other_class = create_class(other_teacher)
    original = share_with_class(join_class(client, other_class), other_class)
    request_membership(student, other_class)

    remix = post_remix(student, original["id"]).json["design"]

    assert get_list(teacher, school_class, student, "designs")["items"] == []
    assert get_media(teacher, remix["sceneFileKey"]).status_code == 404
    assert get_media(other_teacher, remix["sceneFileKey"]).status_code == 200


def test_removal_ends_access_to_media(teacher, school_class, student):
    design = create_current_design(student)

    remove_student(teacher, school_class, student)

    assert get_media(teacher, design["sceneFileKey"]).status_code == 404


def test_designs_are_paged_newest_first_without_empty_ones(teacher, school_class, student):
    for title in ("One", "Two", "Three"):
        create_current_design(student, title=title)
    create_current_design(student, voxel_count=0)

    first = get_list(teacher, school_class, student, "designs", limit=2)
    second = get_list(teacher, school_class, student, "designs", cursor=first["nextCursor"])

    assert [item["title"] for item in first["items"] + second["items"]] == ["Three", "Two", "One"]
    assert second["nextCursor"] is None


def test_a_submission_has_goals_a_reflection_and_its_scene(
    teacher, school_class, account, challenge
):
    student = enrol_account(teacher, school_class, account)
    reflection = {"presetIds": ["proud"], "text": "It stood up."}
    student.submit_challenge(challenge, is_met=False, reflection=reflection)

    [item] = get_list(teacher, school_class, student, "submissions")["items"]

    assert (item["title"], item["criteria"]) == (challenge["title"], challenge["criteria"])
    assert [result["isMet"] for result in item["results"][:2]] == [False, True]
    assert item["reflection"] == reflection
    assert teacher.send_request("GET", item["design"]["scenePath"]).status_code == 200


def test_a_submission_outlives_its_design(teacher, school_class, student, challenge):
    student.delete_design(student.submit_challenge(challenge).json["submission"]["designId"])

    [item] = get_list(teacher, school_class, student, "submissions")["items"]

    assert item["design"] is None


def test_a_submission_from_before_joining_is_not_listed(
    clock, teacher, school_class, account, challenge
):
    account.submit_challenge(challenge)
    clock.shift(timedelta(minutes=1))
    enrol_account(teacher, school_class, account)

    assert get_list(teacher, school_class, account, "submissions")["items"] == []


def test_a_post_that_the_teacher_hid_stays_listed_and_viewable(teacher, school_class, student):
    design = share_with_class(student, school_class, title="Duck")
    teacher.send_request("PUT", f"/classes/{school_class['id']}/hidden-designs/{design['id']}")

    [post] = get_list(teacher, school_class, student, "posts")["items"]

    assert (post["title"], post["isHidden"]) == ("Duck", True)
    assert teacher.send_request("GET", post["scenePath"]).status_code == 200


def test_a_post_that_its_owner_hid_is_not_listed(teacher, school_class, student):
    post_action(student, share_with_class(student, school_class)["id"], "hide")

    assert get_list(teacher, school_class, student, "posts")["items"] == []


def test_comments_have_their_hidden_state(client, teacher, school_class, student):
    design = share_with_class(join_class(client, school_class), school_class, title="Duck")
    hidden_id = put_comment(student, design["id"], presetId="love_it").json["id"]
    put_comment(student, design["id"], presetId="clever_idea")
    teacher.send_request("PUT", f"/classes/{school_class['id']}/hidden-comments/{hidden_id}")

    items = get_list(teacher, school_class, student, "comments")["items"]

    assert [(item["body"], item["designTitle"], item["isHidden"]) for item in items] == [
        ("Clever idea!", "Duck", False),
        ("I love it!", "Duck", True),
    ]


def test_cards_fill_a_second_page_after_eight(client, teacher, school_class):
    codes = [join_class(client, school_class).user["loginCode"] for _ in range(9)]

    response = get_printable_cards(teacher, school_class)

    assert (response.mimetype, response.headers["Cache-Control"]) == ("application/pdf", "no-store")
    page_texts = read_page_texts(response)
    assert [text.count("Maker code") for text in page_texts] == [8, 1]
    assert all(f"{code[:4]} {code[4:]}" in "".join(page_texts) for code in codes)
    assert school_class["joinCode"] not in "".join(page_texts)


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Ana\nLee", "Ana Lee"),
        ("4A/4B ..\\(x)", "4A/4B ..\\(x)"),
        ("<b>**Zoë**</b> {nb}", "<b>**Zoë**</b> {nb}"),
        ("=Łukasz Nguyễn", "=Łukasz Nguyễn"),
        ("Wei 伟", "Wei"),
    ],
)
def test_a_label_stays_text_on_its_card(teacher, school_class, student, label, expected):
    update_student(teacher, school_class, student, label=label)

    [text] = read_page_texts(get_printable_cards(teacher, school_class))

    assert expected in text.splitlines()


@pytest.mark.parametrize(
    ("label", "has_notice"), [("Wei 伟", True), ("أميرة", True), ("Zoë 🦊", False), ("", False)]
)
def test_a_card_says_that_letters_of_its_label_are_missing(
    teacher, school_class, student, label, has_notice
):
    update_student(teacher, school_class, student, label=label)

    [text] = read_page_texts(get_printable_cards(teacher, school_class))

    assert ("Please write it in" in text) is has_notice


def test_a_class_without_class_accounts_has_no_cards(teacher, school_class, account):
    enrol_account(teacher, school_class, account)

    assert_error(get_printable_cards(teacher, school_class), 409, "no_class_accounts")


def test_every_login_picture_has_a_card_picture():
    names = {path.stem for path in PICTURE_DIRECTORY.iterdir()}

    assert names == {f"card-{picture_id}" for picture_id in ALL_PICTURE_IDS}
