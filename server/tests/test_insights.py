"""Class analytics and the student CSV."""

import csv
from codecs import BOM_UTF8
from datetime import timedelta
from io import StringIO

import pytest
from sqlalchemy import update

from shapeshore.accounts.models import User
from shapeshore.assignments.models import Assignment
from shapeshore.challenges.models import ChallengeSubmission
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.clock import get_current_time
from shapeshore.database import db
from tests.assignment_support import Classroom, list_class_challenges, submit_assignment
from tests.class_support import (
    create_class,
    enrol_account,
    request_membership,
    update_class,
    update_student,
)

SUFFIXES = {
    "insights.get_insights": "/insights",
    "insights.download_student_table": "/student-table",
}
ACCESS_ENDPOINTS = set(SUFFIXES)


@pytest.fixture
def classroom(client):
    return Classroom(client)


@pytest.fixture
def update_rows(app):
    def execute_update(model, *conditions, **values):
        with app.app_context():
            db.session.execute(update(model).where(*conditions).values(**values))
            db.session.commit()

    return execute_update


def get_past_time(day_count):
    return get_current_time() - timedelta(days=day_count)


def get_insights(classroom):
    return classroom.teacher.send_request("GET", f"{classroom.path}/insights").json


def get_csv(classroom):
    return classroom.teacher.send_request("GET", f"{classroom.path}/student-table")


def read_csv_rows(classroom):
    return list(csv.DictReader(StringIO(get_csv(classroom).data.decode("utf-8-sig"))))


def assign_slug(classroom, slug):
    return classroom.create_assignment(templateId=classroom.get_template_id(slug))


def list_reasons(classroom):
    return [entry["reasons"] for entry in get_insights(classroom)["studentsNeedingHelp"]]


def submit_two_assignments(classroom):
    for slug in ("key-tag", "egg-cup"):
        assign_slug(classroom, slug)
    for challenge in list_class_challenges(classroom.student):
        classroom.student.submit_challenge(challenge)


@pytest.mark.parametrize("suffix", SUFFIXES.values())
def test_only_the_own_teacher_has_access(client, classroom, account, moderator, suffix):
    other = Classroom(client)
    callers = {
        "own_teacher": classroom.teacher,
        "other_teacher": other.teacher,
        "outsider": account,
        "under_13_outsider": other.student,
        "student": classroom.student,
        "classmate": classroom.add_student(),
        "moderator": moderator,
    }
    path = classroom.path + suffix
    status_codes = {
        name: caller.send_request("GET", path).status_code for name, caller in callers.items()
    }

    assert status_codes == dict.fromkeys(callers, 404) | {"own_teacher": 200}
    assert client.get(path).status_code == 401


def test_a_class_without_students_has_one_empty_week(classroom):
    path = f"/classes/{create_class(classroom.teacher)['id']}/insights"
    insights = classroom.teacher.send_request("GET", path).json

    assert [week["activeStudentCount"] for week in insights["weeks"]] == [0]
    assert insights["assignments"] == insights["studentsNeedingHelp"] == []


def test_the_query_count_does_not_grow_with_the_class(classroom, statements):
    def count_queries():
        statements.clear()
        get_insights(classroom)
        get_csv(classroom)
        return len(statements)

    assign_slug(classroom, "key-tag")
    baseline_count = count_queries()
    for slug in ("egg-cup", "lighthouse", "pencil-pot"):
        assign_slug(classroom, slug)
        submit_assignment(classroom.add_student())

    assert count_queries() == baseline_count


def test_a_week_counts_each_active_student_once(classroom):
    submit_two_assignments(classroom)
    classroom.add_student().create_design()
    classroom.add_student()

    [week] = get_insights(classroom)["weeks"]

    assert (week["activeStudentCount"], week["submissionCount"]) == (2, 2)


def test_an_old_class_has_eight_weeks_oldest_first(classroom, update_rows):
    submit_two_assignments(classroom)
    update_rows(SchoolClass, created_at=get_past_time(100))
    update_rows(ClassMember, joined_at=get_past_time(100))
    update_rows(ChallengeSubmission, submitted_at=get_past_time(14))

    weeks = get_insights(classroom)["weeks"]

    assert [week["submissionCount"] for week in weeks] == [0, 0, 0, 0, 0, 2, 0, 0]


def test_work_from_before_joining_is_not_counted(classroom, account, clock):
    account.submit_challenge(account.list_challenges().json["today"])
    clock.shift(timedelta(minutes=1))
    enrol_account(classroom.teacher, classroom.school_class, account)

    insights = get_insights(classroom)

    assert insights["weeks"][0]["activeStudentCount"] == 0
    assert {item["studentCount"] for item in insights["coverage"]} == {0}


def test_completion_counts_each_status(classroom):
    assign_slug(classroom, "key-tag")
    submit_assignment(classroom.student)
    classroom.add_student()

    [item] = get_insights(classroom)["assignments"]

    assert (item["submittedCount"], item["notStartedCount"], item["lateCount"]) == (1, 1, 0)


def test_coverage_counts_a_student_once_for_each_reference(classroom):
    for slug in ("toy-car-bridge", "lighthouse"):
        assign_slug(classroom, slug)
    for challenge in list_class_challenges(classroom.student):
        classroom.student.submit_challenge(challenge)

    counts = {
        (item["framework"], item["name"]): item["studentCount"]
        for item in get_insights(classroom)["coverage"]
    }

    assert counts["topics", "Structures"] == counts["england", "Design"] == 1
    assert counts["topics", "Nature"] == 0


def test_overdue_work_is_a_reason(classroom, update_rows):
    assign_slug(classroom, "key-tag")
    update_rows(ClassMember, joined_at=get_past_time(5))
    update_rows(Assignment, due_date=get_past_time(3).date())

    assert list_reasons(classroom) == [[{"type": "overdue", "count": 1}]]


def test_inactivity_is_a_reason_only_while_the_class_is_active(classroom, update_rows):
    classmate = classroom.add_student()
    update_rows(ClassMember, joined_at=get_past_time(30))
    update_rows(User, last_active_at=get_past_time(20))
    assert list_reasons(classroom) == []

    update_rows(User, User.id == classmate.user["id"], last_active_at=get_past_time(1))

    assert list_reasons(classroom) == [[{"type": "inactive", "count": 20}]]


@pytest.mark.parametrize(
    ("is_met", "preset_id", "expected_types"),
    [(True, "proud", []), (False, "proud", ["missed_goals"]), (True, "tricky", ["finds_tricky"])],
)
def test_the_last_two_submissions_can_be_a_reason(
    classroom, update_rows, is_met, preset_id, expected_types
):
    submit_two_assignments(classroom)
    results = [{"criterion_id": "size", "is_met": is_met}]
    update_rows(ChallengeSubmission, results=results, reflection_preset_ids=[preset_id])

    types = [reason["type"] for reasons in list_reasons(classroom) for reason in reasons]

    assert types == expected_types


def test_the_csv_has_a_row_for_each_active_student(classroom, account):
    assign_slug(classroom, "toy-car-bridge")
    submit_assignment(classroom.student)
    request_membership(account, classroom.school_class)

    [row] = read_csv_rows(classroom)

    assert get_csv(classroom).data.startswith(BOM_UTF8)
    assert row["Challenges done"] == "1"
    assert row["A bridge for a toy car (due 2030-06-20)"] == "Submitted"


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("Zoë", "Zoë"),
        ('A, "B"; <b>C/D</b>', 'A, "B"; <b>C/D</b>'),
        ("Ann\nLee", "Ann Lee"),
        ("=1+1", "'=1+1"),
        ("+Ann", "'+Ann"),
        ("-Ann", "'-Ann"),
        ("@Ann", "'@Ann"),
        ("\uff1dAnn", "'\uff1dAnn"),
        ("3/4", "'3/4"),
    ],
)
def test_labels_and_class_names_stay_text_in_the_csv(classroom, text, expected_cell):
    update_class(classroom.teacher, classroom.school_class, name=text)
    update_student(classroom.teacher, classroom.school_class, classroom.student, label=text)

    [row] = read_csv_rows(classroom)

    assert (row["Class"], row["Label"]) == (expected_cell, expected_cell)
