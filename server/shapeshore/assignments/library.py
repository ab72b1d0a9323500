"""The templates and units that a teacher can assign."""

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.assignments.types import LessonLibrary, TemplateView
from shapeshore.assignments.units import UNITS
from shapeshore.challenges.models import IS_DAILY, Challenge, ChallengeTemplate, Difficulty
from shapeshore.challenges.schedule import ensure_schedule
from shapeshore.clock import get_local_date
from shapeshore.database import db


def load_lesson_library(teacher: User) -> LessonLibrary:
    """List templates from easy to hard. A unit is omitted if one of its templates is retired."""
    today = get_local_date(teacher.time_zone)
    ensure_schedule(today)
    today_template_id = db.session.scalars(
        select(Challenge.template_id).where(IS_DAILY, Challenge.date == today)
    ).one()
    templates = sorted(
        db.session.scalars(select(ChallengeTemplate).filter_by(is_retired=False)),
        key=lambda template: (list(Difficulty).index(template.difficulty), template.title),
    )
    slugs = {template.slug for template in templates}
    return LessonLibrary(
        today_template_id,
        [TemplateView(template) for template in templates],
        [unit for unit in UNITS if all(lesson.slug in slugs for lesson in unit.lessons)],
    )
