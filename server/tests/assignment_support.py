"""Requests for the tests of assignments."""

from uuid import uuid4

from tests.class_support import create_class, create_teacher, join_class

DUE_DATE = "2030-06-20"


class Classroom:
    """A class with its teacher and one student. It needs a library of templates."""

    def __init__(self, client):
        self.client = client
        self.teacher = create_teacher(client)
        self.school_class = create_class(self.teacher)
        self.path = f"/classes/{self.school_class['id']}"
        self.student = self.add_student()
        self.lesson_library = self.teacher.send_request("GET", "/lesson-library").json

    def add_student(self):
        return join_class(self.client, self.school_class)

    def get_template_id(self, slug):
        templates = self.lesson_library["templates"]
        return next(template["id"] for template in templates if template["slug"] == slug)

    def put_assignment(self, assignment_id=None, **overrides):
        """The default template is today's."""
        body = {"templateId": self.lesson_library["todayTemplateId"], "dueDate": DUE_DATE}
        path = f"{self.path}/assignments/{assignment_id or uuid4()}"
        return self.teacher.send_request("PUT", path, json=body | overrides)

    def create_assignment(self, **overrides):
        response = self.put_assignment(**overrides)
        assert response.status_code == 200, response.json
        return response.json["assignment"]

    def send_assignment_request(self, method, assignment, suffix="", **options):
        path = f"{self.path}/assignments/{assignment['id']}{suffix}"
        return self.teacher.send_request(method, path, **options)

    def withdraw_assignment(self, assignment):
        return self.send_assignment_request("DELETE", assignment)

    def put_feedback(self, assignment, body, student=None):
        suffix = f"/feedback/{(student or self.student).user['id']}"
        return self.send_assignment_request("PUT", assignment, suffix, json={"body": body})

    def put_unit(self, unit_id, first_due_date=DUE_DATE):
        body = {"firstDueDate": first_due_date}
        return self.teacher.send_request("PUT", f"{self.path}/units/{unit_id}", json=body)

    def list_assignments(self):
        return self.teacher.send_request("GET", f"{self.path}/assignments").json["assignments"]

    def get_progress(self, assignment, student=None):
        rows = self.send_assignment_request("GET", assignment).json["students"]
        return next(row for row in rows if row["userId"] == (student or self.student).user["id"])


def list_class_challenges(student):
    return student.list_challenges().json["classChallenges"]


def submit_assignment(student, **overrides):
    """Hand in the student's first class challenge."""
    return student.submit_challenge(list_class_challenges(student)[0], **overrides)
