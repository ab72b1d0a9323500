"""Assigning, changing, withdrawing and feedback."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from shapeshore.assignments.models import Assignment
from shapeshore.audit.models import AuditEntry, AuditTargetType
from shapeshore.database import db
from tests.assignment_support import (
    DUE_DATE,
    Classroom,
    list_class_challenges,
    submit_assignment,
)
from tests.class_support import remove_student, update_class
from tests.moderation_support import list_notifications
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently


def test_student_gets_the_challenge_with_its_due_date(classroom, assignment):
    [challenge] = list_class_challenges(classroom.student)
    assert challenge["id"] == assignment["challengeId"]
    assert challenge["assignment"] == {
        "id": assignment["id"],
        "challengeId": assignment["challengeId"],
        "dueDate": DUE_DATE,
        "className": "Otters",
        "teacherName": "Ms Okoro",
        "feedback": None,
    }


def test_student_is_notified_with_the_challenge(classroom, assignment):
    [notification] = list_notifications(classroom.student)
    assert notification["type"] == "assignment"
    assert notification["challenge"] == {
        "id": assignment["challengeId"],
        "title": assignment["template"]["title"],
        "illustrationPath": assignment["template"]["illustrationPath"],
    }


def test_assigning_publishes_events_to_teacher_and_student(classroom, published_events):
    published_events().clear()
    classroom.create_assignment()
    assert set(published_events()) >= {
        ("class.changed", f"user:{classroom.teacher.user['id']}", classroom.school_class["id"]),
        ("assignment", f"user:{classroom.student.user['id']}", None),
    }


def test_class_challenge_is_hidden_from_outsiders(classroom, assignment, account):
    [challenge] = list_class_challenges(classroom.student)
    assert list_class_challenges(account) == []
    assert_error(account.get_challenge(challenge["id"]), 404, "not_found")
    assert_error(account.submit_challenge(challenge), 404, "not_found")
    assert account.create_design(challengeId=challenge["id"])["challengeId"] is None


def test_class_challenge_leaves_the_daily_list_unchanged(classroom, account, clock):
    expected_page = account.list_challenges().json
    classroom.create_assignment(templateId=classroom.get_template_id("template-20"))
    assert account.list_challenges().json == expected_page
    clock.shift(timedelta(days=1))
    assert account.list_challenges().json["past"][0]["id"] == expected_page["today"]["id"]


def test_concurrent_repeats_of_one_id_assign_and_notify_once(app, classroom):
    responses = run_concurrently(classroom.put_assignment, [uuid4()] * 3)
    assert [response.status_code for response in responses] == [200] * 3
    assert count_rows(app, Assignment) == 1
    assert len(list_notifications(classroom.student)) == 1


def test_assigned_template_cannot_be_assigned_again(classroom, assignment):
    assert_error(classroom.put_assignment(), 409, "already_assigned")


def test_id_of_another_class_is_refused(client, assignment):
    assert_error(Classroom(client).put_assignment(assignment["id"]), 409, "mutation_id_reused")


def test_unknown_template_is_not_found(classroom):
    assert_error(classroom.put_assignment(templateId=str(uuid4())), 404, "not_found")


@pytest.mark.parametrize("due_date", ["2030-06-13", "2031-07-01", "9999-12-31", "Friday", None])
def test_invalid_due_date_is_refused(classroom, due_date):
    assert_field_error(classroom.put_assignment(dueDate=due_date), "dueDate")


def test_archived_class_refuses_writes_and_lists_nothing_to_students(classroom, assignment):
    update_class(classroom.teacher, classroom.school_class, isArchived=True)
    assert_error(classroom.put_assignment(), 409, "class_archived")
    assert list_class_challenges(classroom.student) == []


def test_changed_due_date_reaches_the_student(classroom, assignment):
    classroom.send_assignment_request("PATCH", assignment, json={"dueDate": "2030-07-01"})
    assert list_class_challenges(classroom.student)[0]["assignment"]["dueDate"] == "2030-07-01"


def test_withdrawal_removes_the_assignment_and_its_notification(classroom, assignment):
    statuses = [classroom.withdraw_assignment(assignment).status_code for _ in range(2)]
    assert statuses == [204, 204]
    assert classroom.list_assignments() == []
    assert list_class_challenges(classroom.student) == []
    assert list_notifications(classroom.student) == []


@pytest.mark.parametrize("is_student_removed", [False, True])
def test_started_work_can_be_handed_in_without_its_assignment(
    classroom, assignment, is_student_removed
):
    student = classroom.student
    design = student.create_design(challengeId=assignment["challengeId"])
    if is_student_removed:
        remove_student(classroom.teacher, classroom.school_class, student)
    else:
        classroom.withdraw_assignment(assignment)
    assert list_class_challenges(student)[0]["assignment"] is None
    assert submit_assignment(student, designId=design["id"]).json["xpAwarded"] == 50


def test_assigning_again_restores_work_and_feedback_and_pays_nothing(classroom, assignment):
    submit_assignment(classroom.student)
    classroom.put_feedback(assignment, "Well tested")
    classroom.withdraw_assignment(assignment)
    progress = classroom.get_progress(classroom.create_assignment())
    assert (progress["status"], progress["feedback"]["body"]) == ("submitted", "Well tested")
    assert_error(submit_assignment(classroom.student), 409, "already_submitted")


def test_assignment_pays_nothing_after_the_daily_challenge(classroom, assignment):
    student = classroom.student
    page = student.list_challenges().json
    student.submit_challenge(page["today"])
    assert student.submit_challenge(page["classChallenges"][0]).json["xpAwarded"] == 0
    assert len(student.list_xp_history().json["entries"]) == 1


def test_daily_challenge_pays_nothing_after_the_assignment(classroom, assignment):
    student = classroom.student
    submit_assignment(student)
    assert student.submit_challenge(student.list_challenges().json["today"]).json["xpAwarded"] == 0


def test_challenge_that_pays_nothing_shows_no_reward(classroom, assignment):
    student = classroom.student
    submit_assignment(student)
    listed = student.list_challenges().json["today"]
    linked = student.send_request("GET", f"/challenges/{listed['id']}").json
    assert (listed["xpReward"], linked["xpReward"]) == (0, 0)


def test_submitted_assignment_shows_the_reward_that_it_paid(classroom, assignment):
    expected_xp = submit_assignment(classroom.student).json["xpAwarded"]
    assert list_class_challenges(classroom.student)[0]["xpReward"] == expected_xp > 0


def test_template_pays_when_it_recurs_after_the_assignment(classroom, library, clock):
    tomorrow = library.load_schedule()["2030-06-16"]
    classroom.create_assignment(templateId=str(tomorrow.template_id))
    student = classroom.student
    expected_xp = submit_assignment(student).json["xpAwarded"]
    clock.shift(timedelta(days=1))
    response = student.submit_challenge(student.list_challenges().json["today"])
    assert response.json["xpAwarded"] == expected_xp > 0


def test_feedback_reaches_only_its_student(classroom, assignment):
    classmate = classroom.add_student()
    classroom.put_feedback(assignment, " A <b>strong</b>\nbase ")
    feedback_texts = [
        list_class_challenges(student)[0]["assignment"]["feedback"]
        for student in (classroom.student, classmate)
    ]
    assert feedback_texts == ["A <b>strong</b> base", None]


def test_only_changed_feedback_notifies(classroom, assignment):
    for body in ("Good start", "Good start", "Even better"):
        classroom.put_feedback(assignment, body)
    types = [notification["type"] for notification in list_notifications(classroom.student)]
    assert types == ["feedback", "feedback", "assignment"]


def test_feedback_is_filtered(classroom, assignment):
    assert_error(classroom.put_feedback(assignment, "See www.example.com"), 422, "text_rejected")


@pytest.mark.parametrize("body", ["", " ", "a" * 201, None])
def test_invalid_feedback_is_refused(classroom, assignment, body):
    assert_field_error(classroom.put_feedback(assignment, body), "body")


def test_feedback_for_a_non_member_is_not_found(classroom, assignment, account):
    assert_error(classroom.put_feedback(assignment, "Hello", account), 404, "not_found")


def test_each_write_is_audited(app, classroom, assignment):
    classroom.send_assignment_request("PATCH", assignment, json={"dueDate": "2030-07-01"})
    classroom.put_feedback(assignment, "Good start")
    classroom.withdraw_assignment(assignment)
    query = select(AuditEntry.action).filter_by(target_type=AuditTargetType.ASSIGNMENT)
    with app.app_context():
        actions = db.session.scalars(query.order_by(AuditEntry.id)).all()
    assert actions == ["assign", "change_due_date", "send_feedback", "withdraw"]
