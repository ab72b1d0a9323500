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


def lock_library() -> None:
    """Serialise all loading, editing and scheduling until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(_LIBRARY_LOCK_KEY)))


def load_library() -> list[ChallengeTemplate]:
    """Insert, update and retire templates to match the files; return those to rotate.

    An invalid file is logged and leaves its row unchanged. A row that a moderator edited is never
    changed, and rotates only while it has a file. The caller commits, which releases the lock.
    """
    lock_library()
    templates = {
        template.slug: template for template in db.session.scalars(select(ChallengeTemplate))
    }
    paths = list_template_paths(current_app.config["CHALLENGE_CONTENT_DIRECTORY"])
    edited_slugs = {slug for slug, template in templates.items() if template.is_edited}
    file_slugs = {path.stem for path in paths}

    for path in paths:
        if path.stem in edited_slugs:
            continue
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

    for slug in templates.keys() - file_slugs - edited_slugs:
        templates[slug].is_retired = True
    db.session.flush()
    return [
        template
        for slug, template in templates.items()
        if slug in file_slugs and not template.is_retired
    ]
