"""Copies the library files that ship with the server into ChallengeTemplate rows."""

from flask import current_app
from sqlalchemy import func, select

from shapeshore.challenges.images import store_image
from shapeshore.challenges.models import ChallengeTemplate
from shapeshore.challenges.template_files import (
    InvalidTemplateError,
    list_template_paths,
    read_template_file,
)
from shapeshore.database import db

# An arbitrary key of a PostgreSQL advisory lock.
_LIBRARY_LOCK_KEY = 1


def load_library() -> list[ChallengeTemplate]:
    """Insert, update and retire templates to match the files; return those not retired.

    An invalid file is logged and leaves its row unchanged. The caller commits, and until then
    holds a lock that serialises all loading and scheduling.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(_LIBRARY_LOCK_KEY)))
    templates = {
        template.slug: template for template in db.session.scalars(select(ChallengeTemplate))
    }
    paths = list_template_paths(current_app.config["CHALLENGE_CONTENT_DIRECTORY"])

    for path in paths:
        try:
            file = read_template_file(path)
        except InvalidTemplateError as error:
            current_app.logger.error("Skipped the challenge template %s: %s", path.stem, error)
            continue
        values = file.values | {
            "illustration_hash": store_image(file.illustration),
            "portrait_hash": store_image(file.portrait),
            "is_retired": False,
        }
        template = templates.setdefault(path.stem, ChallengeTemplate())
        for name, value in values.items():
            setattr(template, name, value)
        db.session.add(template)

    for slug in templates.keys() - {path.stem for path in paths}:
        templates[slug].is_retired = True
    db.session.flush()
    return [template for template in templates.values() if not template.is_retired]
