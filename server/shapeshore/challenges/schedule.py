"""Assigns a template to each date that has no challenge."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.challenges.library import load_library
from shapeshore.challenges.models import IS_DAILY, Challenge, ChallengeTemplate, Difficulty
from shapeshore.database import db
from shapeshore.scenes.types import Module

PAST_DAY_COUNT = 30
FUTURE_DAY_COUNT = 7
_IS_LOADED_KEY = "is_challenge_library_loaded"


def ensure_schedule(today: date) -> None:
    """Fill the schedule if `today` or a recent date is empty.

    A process's first call always fills, which loads the library of a new deployment.
    """
    scheduled_count = db.session.scalars(
        select(func.count()).where(
            IS_DAILY, Challenge.date.between(today - timedelta(days=PAST_DAY_COUNT), today)
        )
    ).one()
    if scheduled_count <= PAST_DAY_COUNT or not current_app.extensions.get(_IS_LOADED_KEY):
        fill_schedule(today)
        current_app.extensions[_IS_LOADED_KEY] = True


def fill_schedule(today: date) -> None:
    """Load the library, fill the empty dates around `today` and commit. No row is replaced."""
    rotation = _order_rotation(load_library())
    dates_by_template_id: defaultdict[UUID, list[date]] = defaultdict(list)
    for row in db.session.execute(select(Challenge.template_id, Challenge.date).where(IS_DAILY)):
        dates_by_template_id[row.template_id].append(row.date)
    scheduled_dates = {day for dates in dates_by_template_id.values() for day in dates}

    # Today is first, so that a new installation opens with the rotation's first template. The
    # extra past day serves the time zones in which it is still yesterday.
    offsets = [*range(0, -PAST_DAY_COUNT - 2, -1), *range(1, FUTURE_DAY_COUNT + 1)]
    rows = []
    for day in (today + timedelta(days=offset) for offset in offsets):
        if rotation and day not in scheduled_dates:
            template = _select_template(rotation, dates_by_template_id, day)
            dates_by_template_id[template.id].append(day)
            rows.append({"template_id": template.id, "date": day})
    if rows:
        db.session.execute(insert(Challenge).on_conflict_do_nothing(), rows)
    db.session.commit()


def _order_rotation(templates: Sequence[ChallengeTemplate]) -> list[ChallengeTemplate]:
    """Spread each difficulty, and each module within it, evenly. The first is easy and Blocker."""
    sorted_templates = sorted(templates, key=lambda template: template.slug)

    def list_group(difficulty: Difficulty, module: Module) -> list[ChallengeTemplate]:
        return [
            template
            for template in sorted_templates
            if template.difficulty is difficulty and template.module is module
        ]

    return _interleave_groups(
        [
            _interleave_groups([list_group(difficulty, module) for module in Module])
            for difficulty in Difficulty
        ]
    )


def _interleave_groups(groups: Sequence[list[ChallengeTemplate]]) -> list[ChallengeTemplate]:
    """Spread each group evenly through one list, which starts with the first group."""
    positions = {
        template: (index + rank / len(groups)) / len(group)
        for rank, group in enumerate(groups)
        for index, template in enumerate(group)
    }
    return sorted(positions, key=positions.__getitem__)


def _select_template(
    rotation: Sequence[ChallengeTemplate], dates_by_template_id: dict[UUID, list[date]], day: date
) -> ChallengeTemplate:
    """Return the first template of `rotation` whose nearest use is furthest from `day`."""
    return max(
        rotation,
        key=lambda template: min(
            (abs(day - used_on) for used_on in dates_by_template_id[template.id]),
            default=timedelta.max,
        ),
    )
