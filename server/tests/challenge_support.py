"""A challenge library for tests."""

import json

from sqlalchemy import select

from shapeshore.challenges.models import Challenge
from shapeshore.challenges.tasks import schedule_daily_challenges
from shapeshore.database import db
from tests.support import build_image

DIFFICULTIES = ["easy"] * 14 + ["medium"] * 11 + ["hard"] * 7
IMAGE = build_image((4, 4))


def build_criteria(first_rule=None, first_id="tall"):
    return [
        {
            "id": first_id,
            "text": "At least 5 blocks tall",
            "rule": first_rule or {"type": "size", "axis": "height", "min": 5},
        },
        {"id": "base", "text": "A flat base", "rule": {"type": "flatBase", "minArea": 9}},
        {"id": "cheerful", "text": "It looks cheerful", "rule": None},
    ]


def build_template(slug, **overrides):
    return {
        "slug": slug,
        "title": f"Title of {slug}",
        "module": "blocker",
        "difficulty": "easy",
        "curriculumTag": "Structures",
        "brief": "Design a bookend.",
        "person": {"portraitId": "librarian", "label": "The librarian", "quote": "Books fall!"},
        "problem": "The books need support.",
        "ideas": [{"id": name, "label": name, "icon": name} for name in ("cat", "tree", "star")],
        "hint": "Start with the base.",
        "testPrompt": "Would it stand?",
        "criteria": build_criteria(),
        "exportScale": 5,
        "curriculum": {"england": ["Design"], "australia": ["AC9TDE4P02"], "ngss": ["K-2-ETS1-2"]},
        "learningObjective": "Relate a wide base to stability.",
        "discussionQuestions": ["Why?", "How?", "What next?"],
    } | overrides


class Library:
    """Library files in a temporary directory, and the schedule that the server makes of them."""

    def __init__(self, app, content_directory):
        self.app = app
        self.directory = content_directory / "library"
        self.directory.mkdir()
        (content_directory / "portraits").mkdir()
        (content_directory / "portraits" / "librarian.png").write_bytes(IMAGE)
        for index, difficulty in enumerate(DIFFICULTIES):
            self.write_template(
                f"template-{index:02}", difficulty=difficulty, curriculumTag=f"Tag {index % 5}"
            )

    def write_template(self, file_stem, image=IMAGE, **overrides):
        path = self.directory / f"{file_stem}.json"
        path.write_text(json.dumps(build_template(file_stem) | overrides))
        path.with_suffix(".png").write_bytes(image)
        return path

    def run_job(self):
        with self.app.app_context():
            schedule_daily_challenges.run()

    def load_schedule(self):
        """Return each Challenge row by its ISO date, oldest first."""
        with self.app.app_context():
            challenges = db.session.scalars(select(Challenge).order_by(Challenge.date))
            return {challenge.date.isoformat(): challenge for challenge in challenges}

    def get_tomorrow_challenge(self):
        return {"id": str(self.load_schedule()["2030-06-16"].id), "criteria": build_criteria()}
