"""Creates the class in class.json with six weeks of lessons, by setting the clock back."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4, uuid5

import time_machine
from class_designs import SEED_DIRECTORY, ClassDesigns
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from shapeshore.accounts.models import DEFAULT_HERO_COUNT, User
from shapeshore.assignments.models import Assignment, AssignmentFeedback
from shapeshore.assignments.service import assign_template
from shapeshore.badges.catalog import Metric
from shapeshore.badges.service import record_metrics
from shapeshore.challenges.models import ChallengeTemplate
from shapeshore.challenges.submissions import submit_design
from shapeshore.challenges.types import SubmitRequest
from shapeshore.class_accounts.joining import create_class_account
from shapeshore.class_accounts.pictures import PICTURE_COUNT, PICTURE_IDS
from shapeshore.class_accounts.types import JoinRequest
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.classes.service import create_class
from shapeshore.clock import get_current_time, get_local_date
from shapeshore.comments.presets import PRESET_BODIES
from shapeshore.comments.service import add_comment
from shapeshore.database import db
from shapeshore.designs.models import Design, Visibility
from shapeshore.designs.sharing import publish_design
from shapeshore.designs.types import ShareRequest
from shapeshore.heroes.appearance import assign_hero
from shapeshore.likes.service import add_like
from shapeshore.notifications.models import Notification
from shapeshore.visibility.viewer import load_viewer

CONTENT = json.loads((SEED_DIRECTORY / "class.json").read_bytes())
# The day of each lesson, before today. Work is due six days after its lesson.
LESSON_DAYS_AGO = (37, 30, 23, 16, 9, 2)
DAYS_UNTIL_DUE = 6
STUDENT_AGE = 8
POSTS_PER_LESSON = 2

# What each profile does in the six lessons: hands in on Time or Late, leaves a Draft, or nothing.
OUTCOMES_BY_PROFILE = {
    "keen": ["TTTTTT"],
    "steady": ["TTTTTT", "TTTTTD", "TTTTTT", "TTLTT-", "TTTTTD"],
    "late": ["TLTLT-", "LTTTLD"],
    "struggling": ["TTLTTD", "TTTTT-"],
    "missing": ["TT-TD-"],
    "absent": ["TTT---"],
}
VARIANTS_BY_PROFILE = {"keen": ["detailed", "plain", "recolored"], "struggling": ["unfinished"]}
DEFAULT_VARIANTS = ["plain", "recolored", "plain", "recolored", "detailed", "loose"]
REFLECTIONS_BY_PROFILE = {"struggling": ["tricky"]}
DEFAULT_REFLECTIONS = ["proud", "tried_again", "would_change", "helps_person", "learned"]


@dataclass(frozen=True)
class Student:
    user: User
    profile: str
    outcomes: str


def seed_class(teacher: User, class_login: dict[str, Any]) -> None:
    """Seed once. The first student gets the `loginCode` and `pictureIds` of `class_login`."""
    class_id = uuid5(teacher.id, "class")
    if db.session.get(SchoolClass, class_id):
        return
    teacher_id = teacher.id
    with join_single_transaction():
        ClassHistory(db.session.get_one(User, teacher_id), class_id, class_login).seed_lessons()


@contextmanager
def join_single_transaction() -> Iterator[None]:
    """Defer the services' commits, so that an interrupted run stores no partial class."""
    db.session.remove()
    with db.engine.begin() as connection:
        db.session.registry.set(Session(connection, expire_on_commit=False))
        try:
            yield
            db.session.commit()
        finally:
            db.session.remove()


class ClassHistory:
    def __init__(self, teacher: User, class_id: UUID, class_login: dict[str, Any]) -> None:
        self.teacher = teacher
        self.random = Random(CONTENT["name"])
        self.designs = ClassDesigns()
        self.end_time = get_current_time()
        with self.travel_back(LESSON_DAYS_AGO[0] + 1):
            teacher.created_at = get_current_time()
            self.school_class = create_class(teacher, class_id, CONTENT["name"])
            self.students = [
                self.add_student(index, entry, class_login if index == 0 else {})
                for index, entry in enumerate(CONTENT["students"])
            ]

    def travel_back(self, day_count: int) -> time_machine.travel:
        return time_machine.travel(self.end_time - timedelta(days=day_count, hours=1))

    def add_student(self, index: int, entry: dict[str, Any], login: dict[str, Any]) -> Student:
        request = JoinRequest(
            mutation_id=uuid4(),
            join_code=self.school_class.join_code,
            display_name=entry["displayName"],
            birth_year=self.end_time.year - STUDENT_AGE - 1,
            picture_ids=login.get("pictureIds") or self.random.sample(PICTURE_IDS, PICTURE_COUNT),
            time_zone=self.teacher.time_zone,
            default_hero_index=index % DEFAULT_HERO_COUNT,
        )
        user = create_class_account(request).user
        user.login_code = login.get("loginCode", user.login_code)
        db.session.get_one(ClassMember, (self.school_class.id, user.id)).label = entry["label"]
        if "hero" in entry:
            design = self.designs.add_hero(user, entry["label"])
            self.designs.insert_rows()
            assign_hero(user, design)
        # The test login has the current assignment still to do.
        outcomes = "TTTTT-" if login else self.random.choice(OUTCOMES_BY_PROFILE[entry["profile"]])
        return Student(user, entry["profile"], outcomes)

    def seed_lessons(self) -> None:
        for index, entry in enumerate(CONTENT["assignments"]):
            self.seed_lesson(index, entry)
        for student in self.students:
            design_count = len(student.outcomes.replace("-", "")) + bool(student.user.hero)
            record_metrics(student.user, {Metric.DESIGN_COUNT: design_count})
            student.user.celebrated_level = student.user.level_progress.level
        read_time = self.end_time - timedelta(days=LESSON_DAYS_AGO[-1] + 1)
        user_ids = [self.teacher.id, *(student.user.id for student in self.students)]
        db.session.execute(
            update(Notification)
            .where(Notification.user_id.in_(user_ids), Notification.created_at < read_time)
            .values(read_at=read_time)
        )

    def seed_lesson(self, lesson_index: int, entry: dict[str, Any]) -> None:
        days_ago = LESSON_DAYS_AGO[lesson_index]
        with self.travel_back(days_ago):
            assignment = self.create_assignment(entry["slug"])
        submitted = []
        for student in self.students:
            outcome = student.outcomes[lesson_index]
            if outcome == "-":
                continue
            delay_days = DAYS_UNTIL_DUE + 1 if outcome == "L" else self.random.choice((0, 0, 1, 2))
            with self.travel_back(days_ago - delay_days):
                design = self.seed_work(student, lesson_index, assignment)
            if outcome == "T" and student.profile != "struggling":
                submitted.append(design)
        self.designs.insert_rows()
        with self.travel_back(days_ago - 2) as clock:
            clock.shift(timedelta(minutes=10))
            classmates = [item.user for item in self.students if item.outcomes[lesson_index] != "-"]
            for design in self.random.sample(submitted, POSTS_PER_LESSON):
                self.seed_post(design, classmates)

    def create_assignment(self, slug: str) -> Assignment:
        template_id = db.session.scalars(select(ChallengeTemplate.id).filter_by(slug=slug)).one()
        due_date = get_local_date(self.teacher.time_zone) + timedelta(days=DAYS_UNTIL_DUE)
        assignment_id = uuid4()
        assign_template(self.school_class, assignment_id, template_id, due_date)
        return db.session.get_one(Assignment, assignment_id)

    def seed_work(self, student: Student, lesson_index: int, assignment: Assignment) -> Design:
        is_draft = student.outcomes[lesson_index] == "D"
        titles = CONTENT["assignments"][lesson_index]["titles"]
        template = assignment.challenge.template
        variants = VARIANTS_BY_PROFILE.get(student.profile, DEFAULT_VARIANTS)
        variant = "unfinished" if is_draft else self.random.choice(variants)
        model_name, title = f"{template.slug}.{variant}", self.random.choice(titles)
        design = self.designs.add_work(student.user, model_name, title, assignment.challenge_id)
        if is_draft:
            return design

        unmet_ids = set(self.designs.get_unmet_ids(model_name))
        if variant == "unfinished":
            unmet_ids |= {item["id"] for item in template.criteria if item["rule"] is None}
        preset_ids = REFLECTIONS_BY_PROFILE.get(student.profile, DEFAULT_REFLECTIONS)
        request = SubmitRequest(
            mutation_id=uuid4(),
            design_id=design.id,
            results=[
                {"criterion_id": item["id"], "is_met": item["id"] not in unmet_ids}
                for item in template.criteria
            ],
            idea_id=self.random.choice(template.ideas)["id"],
            reflection={"preset_ids": [self.random.choice(preset_ids)], "text": ""},
        )
        if student.outcomes[lesson_index + 1 :].strip("D-"):
            self.designs.add_submission(student.user, assignment.challenge, design, request)
        else:
            # The service awards badges for all of the student's submissions, so it takes the last.
            self.designs.insert_rows()
            submit_design(student.user, assignment.challenge_id, request)
        if variant == "unfinished" or self.random.random() < 0.15:
            body = self.random.choice(CONTENT["feedback"]["unmet" if unmet_ids else "met"])
            db.session.add(
                AssignmentFeedback(
                    challenge_id=assignment.challenge_id,
                    user_id=student.user.id,
                    body=body,
                    sent_at=get_current_time(),
                )
            )
        return design

    def seed_post(self, design: Design, classmates: list[User]) -> None:
        request = ShareRequest(design.title, "", [], Visibility.CLASS, allow_remix=True)
        publish_design(design.owner, design, request)
        others = [user for user in classmates if user.id != design.owner_id]
        viewers = [
            load_viewer(user) for user in self.random.sample(others, self.random.randint(2, 4))
        ]
        for viewer in viewers:
            add_like(viewer, design.id)
        preset_id = self.random.choice(list(PRESET_BODIES))
        add_comment(viewers[0], design.id, uuid4(), preset_id=preset_id)
