"""The reports that a teacher reads."""

import pytest

from tests.class_support import create_class, enrol_account, set_hidden
from tests.gallery_support import post_report, share_new_design
from tests.moderation_support import add_comment, list_queue, send_decision
from tests.social_support import feature_design


@pytest.fixture
def reported_design(student, classmate):
    design = share_new_design(student, visibility="class")
    post_report(classmate, design["id"])
    return design


def get_page(teacher, school_class, **query):
    path = f"/classes/{school_class['id']}/reports"
    return teacher.send_request("GET", path, query_string=query).json


def list_reports(teacher, school_class):
    return get_page(teacher, school_class)["reports"]


def test_report_names_the_post_and_both_students(
    teacher, school_class, student, classmate, reported_design
):
    [report] = list_reports(teacher, school_class)

    assert report["targetId"] == report["design"]["id"] == reported_design["id"]
    assert report["author"]["id"] == student.user["id"]
    assert report["reporter"]["id"] == classmate.user["id"]
    assert (report["canHide"], report["isHidden"], report["isSeen"]) == (True, False, False)


def test_report_is_not_listed_in_the_teachers_other_class(teacher, reported_design):
    assert list_reports(teacher, create_class(teacher, "Herons")) == []


def test_report_about_the_teacher_reaches_only_the_moderators(
    teacher, school_class, student, moderator, published_events
):
    design = share_new_design(student, visibility="class")
    comment_id = add_comment(teacher, design["id"])
    published_events().clear()

    post_report(student, comment_id, "comment")

    assert get_page(teacher, school_class) == {"reports": [], "nextCursor": None, "unseenCount": 0}
    assert f"user:{teacher.user['id']}" not in [room for _, room, _ in published_events()]
    assert len(list_queue(moderator)) == 1


def test_students_report_of_an_outsider_cannot_be_hidden(teacher, school_class, student, account):
    design = share_new_design(account)
    feature_design(account, design["id"])

    post_report(student, design["id"])

    assert [report["canHide"] for report in list_reports(teacher, school_class)] == [False]


def test_outside_reporter_is_not_named(teacher, school_class, account, other_account):
    design = share_new_design(enrol_account(teacher, school_class, account))

    post_report(other_account, design["id"])

    assert [report["reporter"] for report in list_reports(teacher, school_class)] == [None]


def test_report_shows_that_its_comment_is_hidden(teacher, school_class, student, classmate):
    design = share_new_design(student, visibility="class")
    comment_id = add_comment(classmate, design["id"], preset_id="love_it")
    post_report(student, comment_id, "comment")

    set_hidden(teacher, school_class, "comment", comment_id)

    [report] = list_reports(teacher, school_class)
    assert (report["commentBody"], report["isHidden"]) == ("I love it!", True)


def test_seen_report_stays_in_the_moderators_queue(
    teacher, school_class, moderator, reported_design
):
    [report] = list_reports(teacher, school_class)

    for _ in range(2):
        path = f"/classes/{school_class['id']}/seen-reports/{report['id']}"
        assert teacher.send_request("PUT", path).status_code == 204

    page = get_page(teacher, school_class)
    assert (page["reports"][0]["isSeen"], page["unseenCount"]) == (True, 0)
    assert len(list_queue(moderator)) == 1


def test_decided_report_leaves_the_list(teacher, school_class, moderator, reported_design):
    send_decision(moderator, "dismiss", "design", reported_design["id"])

    assert list_reports(teacher, school_class) == []


def test_reports_are_paged_newest_first(teacher, school_class, student, classmate, reported_design):
    newer = share_new_design(student, visibility="class")
    post_report(classmate, newer["id"])

    first = get_page(teacher, school_class, limit=1)
    second = get_page(teacher, school_class, limit=1, cursor=first["nextCursor"])

    target_ids = [report["targetId"] for report in first["reports"] + second["reports"]]
    assert target_ids == [newer["id"], reported_design["id"]]
    assert (first["unseenCount"], second["nextCursor"]) == (2, None)
