"""The lesson library and units, with the templates that ship with the server."""

import pytest

from shapeshore.assignments.units import UNITS
from tests.assignment_support import Classroom, list_class_challenges
from tests.moderation_support import list_notifications
from tests.support import assert_error, assert_field_error

UNIT = UNITS[0]


@pytest.fixture
def classroom(client):
    return Classroom(client)


def test_library_has_todays_template_and_two_units_of_six_lessons(classroom):
    lesson_library = classroom.lesson_library
    today = classroom.student.list_challenges().json["today"]
    assert lesson_library["todayTemplateId"] == classroom.get_template_id(today["slug"])
    assert [len(unit["lessons"]) for unit in lesson_library["units"]] == [6, 6]


def test_unit_without_its_templates_is_not_offered(client, library):
    assert Classroom(client).lesson_library["units"] == []


def test_unit_assigns_its_lessons_a_week_apart(classroom):
    assignments = classroom.put_unit(UNIT.id).json["assignments"]
    assert [item["template"]["slug"] for item in assignments] == [
        lesson.slug for lesson in UNIT.lessons
    ]
    assert [(item["unit"]["lessonNumber"], item["dueDate"]) for item in assignments] == [
        (1, "2030-06-20"),
        (2, "2030-06-27"),
        (3, "2030-07-04"),
        (4, "2030-07-11"),
        (5, "2030-07-18"),
        (6, "2030-07-25"),
    ]


def test_repeated_unit_assigns_and_notifies_once(classroom):
    assert classroom.put_unit(UNIT.id).json == classroom.put_unit(UNIT.id).json
    assert len(list_class_challenges(classroom.student)) == 6
    assert len(list_notifications(classroom.student)) == 1


def test_existing_assignment_moves_into_the_unit(classroom):
    template_id = classroom.get_template_id(UNIT.lessons[1].slug)
    existing = classroom.create_assignment(templateId=template_id)
    moved = classroom.put_unit(UNIT.id).json["assignments"][1]
    assert (moved["id"], moved["dueDate"]) == (existing["id"], "2030-06-27")


def test_unknown_unit_is_not_found(classroom):
    assert_error(classroom.put_unit("unknown"), 404, "not_found")


def test_past_first_due_date_is_refused(classroom):
    assert_field_error(classroom.put_unit(UNIT.id, "2030-06-01"), "firstDueDate")
