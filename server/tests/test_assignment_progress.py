"""Each student's status, and what the teacher reads of their work."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.assignment_support import list_class_challenges, submit_assignment
from tests.class_support import enrol_account, request_membership, update_class, update_student
from tests.support import build_scene

AFTER_DUE_DATE = datetime(2030, 6, 21, tzinfo=UTC)


def test_status_follows_the_work(classroom, assignment):
    student = classroom.student
    assert classroom.get_progress(assignment)["status"] == "not_started"
    design = student.create_design(challengeId=assignment["challengeId"])
    assert classroom.get_progress(assignment)["status"] == "in_progress"
    submit_assignment(student, designId=design["id"])
    assert classroom.get_progress(assignment)["status"] == "submitted"


def test_work_of_a_classmate_or_on_another_template_does_not_count(classroom, assignment):
    classmate = classroom.add_student()
    design = classmate.create_design(challengeId=assignment["challengeId"])
    submit_assignment(classmate, designId=design["id"])
    student = classroom.student
    student.submit_challenge(student.list_challenges().json["past"][0])
    assert classroom.get_progress(assignment)["status"] == "not_started"


def test_work_is_late_from_midnight_in_the_teachers_time_zone(classroom, assignment, clock):
    classroom.teacher.update_user(timeZone="America/New_York")
    clock.move_to(AFTER_DUE_DATE + timedelta(hours=3, minutes=59))
    assert classroom.get_progress(assignment)["status"] == "not_started"
    clock.shift(timedelta(minutes=1))
    assert classroom.get_progress(assignment)["status"] == "late"


@pytest.mark.parametrize(("offset_minutes", "is_late"), [(-1, False), (0, True)])
def test_submission_records_lateness(classroom, assignment, clock, offset_minutes, is_late):
    clock.move_to(AFTER_DUE_DATE + timedelta(minutes=offset_minutes))
    submit_assignment(classroom.student)
    clock.shift(timedelta(days=1))
    progress = classroom.get_progress(assignment)
    assert (progress["status"], progress["submission"]["isLate"]) == ("submitted", is_late)


@pytest.mark.parametrize(
    ("submitted_at", "expected_time", "is_late"),
    [
        ("2030-06-20T23:59:00Z", "2030-06-20T23:59:00.000Z", False),
        ("2030-06-21T00:00:00Z", "2030-06-21T00:00:00.000Z", True),
        ("9999-12-31T23:59:59-12:00", "2030-06-22T00:00:00.000Z", True),
        ("0001-01-01T00:00:00+14:00", "2030-06-16T12:00:00.000Z", False),
    ],
    ids=["on_time", "late", "after_upload", "before_assignment"],
)
def test_lateness_uses_the_clamped_device_time(
    classroom, clock, submitted_at, expected_time, is_late
):
    clock.shift(timedelta(days=1))
    assignment = classroom.create_assignment()
    clock.move_to(AFTER_DUE_DATE + timedelta(days=1))
    assert submit_assignment(classroom.student, submittedAt=submitted_at).status_code == 200
    submission = classroom.get_progress(assignment)["submission"]
    assert (submission["submittedAt"], submission["isLate"]) == (expected_time, is_late)


def test_student_who_joins_after_the_due_date_is_not_late(classroom, assignment, clock):
    clock.move_to(AFTER_DUE_DATE)
    assert classroom.get_progress(assignment, classroom.add_student())["status"] == "not_started"


def test_completed_daily_challenge_counts_as_submitted(classroom):
    student = classroom.student
    today = student.list_challenges().json["today"]
    student.submit_challenge(today)
    assignment = classroom.create_assignment()
    assert classroom.get_progress(assignment)["status"] == "submitted"
    [challenge] = list_class_challenges(student)
    assert challenge["submission"]["challengeId"] == challenge["id"] == today["id"]


def test_started_daily_challenge_stands_in_for_the_assignment(classroom):
    student = classroom.student
    today = student.list_challenges().json["today"]
    student.create_design(challengeId=today["id"])
    assignment = classroom.create_assignment()
    assert classroom.get_progress(assignment)["status"] == "in_progress"
    [challenge] = list_class_challenges(student)
    assert (challenge["id"], challenge["assignment"]["id"]) == (today["id"], assignment["id"])


def test_teacher_reads_the_version_that_was_handed_in(classroom, assignment):
    student = classroom.student
    design = student.create_design(voxel_count=7)
    reflection = {"presetIds": ["proud"], "text": ""}
    submit_assignment(student, designId=design["id"], is_met=False, reflection=reflection)
    student.save_design(design["id"], voxel_count=9, baseRevision=1)

    submission = classroom.get_progress(assignment)["submission"]
    assert [result["isMet"] for result in submission["results"]] == [False, True, True]
    assert submission["reflection"] == reflection
    scene = classroom.teacher.send_request("GET", submission["design"]["scenePath"])
    assert scene.data == build_scene(7)


def test_deleted_design_stays_submitted(classroom, assignment):
    design_id = submit_assignment(classroom.student).json["submission"]["designId"]
    classroom.student.delete_design(design_id)
    progress = classroom.get_progress(assignment)
    assert (progress["status"], progress["submission"]["design"]) == ("submitted", None)


def test_submission_before_joining_counts_but_stays_private(classroom, assignment, account, clock):
    account.submit_challenge(account.list_challenges().json["today"])
    clock.shift(timedelta(minutes=1))
    enrol_account(classroom.teacher, classroom.school_class, account)
    submission = classroom.get_progress(assignment, account)["submission"]
    assert submission["isBeforeJoining"]
    assert (submission["design"], submission["reflection"]) == (None, None)


def test_list_counts_active_students_by_status(classroom, assignment, account, clock):
    request_membership(account, classroom.school_class)
    submit_assignment(classroom.add_student())
    classroom.add_student()
    clock.move_to(AFTER_DUE_DATE)
    [listed] = classroom.list_assignments()
    assert (listed["studentCount"], listed["submittedCount"], listed["lateCount"]) == (3, 1, 2)


def test_students_are_sorted_by_label(classroom, assignment):
    for student, label in ((classroom.student, "Zara"), (classroom.add_student(), "aaron")):
        update_student(classroom.teacher, classroom.school_class, student, label=label)
    students = classroom.send_assignment_request("GET", assignment).json["students"]
    assert [student["label"] for student in students] == ["aaron", "Zara"]


def test_archived_class_still_names_its_students(classroom, assignment):
    update_class(classroom.teacher, classroom.school_class, isArchived=True)
    assert classroom.get_progress(assignment)["maker"]["displayName"] == "Brave Otter"


def test_query_counts_do_not_grow_with_students_or_assignments(classroom, assignment, statements):
    def count_queries():
        query_counts = []
        for send_request in (
            classroom.list_assignments,
            lambda: classroom.get_progress(assignment),
            classroom.student.list_challenges,
        ):
            statements.clear()
            send_request()
            query_counts.append(len(statements))
        return query_counts

    submit_assignment(classroom.student)
    expected_counts = count_queries()
    for _ in range(5):
        student = classroom.add_student()
        submit_assignment(student)
        classroom.put_feedback(assignment, "Good start", student)
    for slug in ("template-20", "template-21", "template-22"):
        classroom.create_assignment(templateId=classroom.get_template_id(slug))
    assert count_queries() == expected_counts
