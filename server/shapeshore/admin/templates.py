"""Listing, creating and editing challenge templates."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from shapeshore.accounts.models import User
from shapeshore.admin.types import EditableTemplate
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.challenges.library import lock_library
from shapeshore.challenges.models import Challenge, ChallengeTemplate
from shapeshore.challenges.schedule import ensure_schedule
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.errors import ApiError, InvalidRequestError
from shapeshore.realtime.events import EVERYONE_ROOM, EventType, publish_after_commit

# UTC+14, where each date starts first.
_EARLIEST_TIME_ZONE = "Pacific/Kiritimati"
# The references that the five design steps cover, whatever the brief.
_DEFAULT_CURRICULUM = {
    "england": ["Design", "Evaluate"],
    "australia": ["AC9TDE4P01", "AC9TDE4P04"],
    "ngss": ["3-5-ETS1-1", "3-5-ETS1-2"],
}


def select_editable_templates() -> Select[ChallengeTemplate, bool]:
    """Select the fields of EditableTemplate. A module is locked once a design may exist for it."""
    has_opened = exists().where(
        Challenge.template_id == ChallengeTemplate.id,
        or_(Challenge.class_id.is_not(None), Challenge.date <= get_local_date(_EARLIEST_TIME_ZONE)),
    )
    return select(ChallengeTemplate, has_opened.correlate(ChallengeTemplate))


def list_templates(moderator: User) -> list[EditableTemplate]:
    ensure_schedule(get_local_date(moderator.time_zone))
    query = (
        select_editable_templates()
        .where(~ChallengeTemplate.is_retired)
        .order_by(ChallengeTemplate.is_edited.desc(), ChallengeTemplate.title)
    )
    return [EditableTemplate(*row) for row in db.session.execute(query)]


def save_template(moderator: User, template_id: UUID, values: dict[str, Any]) -> EditableTemplate:
    """Create or update a template. A request that changes nothing writes nothing."""
    lock_library()
    stored = _find_template(template_id)
    if stored and stored.is_module_locked and stored.template.module is not values["module"]:
        message = "Makers may have started this challenge, so its tool can't change."
        raise ApiError(409, "module_locked", message, field_errors={"module": message})

    template = stored.template if stored else _build_empty_template(template_id)
    changes = {
        name: value
        for name, value in _build_columns(template, values).items()
        if getattr(template, name) != value
    }
    if changes:
        if stored and "criteria" in changes:
            template.archive_criteria()
        for name, value in changes.items():
            setattr(template, name, value)
        template.is_edited = True
        template.is_retired = False
        db.session.add(template)
        action = AuditAction.EDIT if stored else AuditAction.CREATE
        record_action(moderator, action, AuditTargetType.CHALLENGE, template.id)
        publish_after_commit(EventType.CHALLENGES, EVERYONE_ROOM)
    db.session.commit()
    return stored or EditableTemplate(template, is_module_locked=False)


def _find_template(template_id: UUID) -> EditableTemplate | None:
    query = select_editable_templates().where(ChallengeTemplate.id == template_id)
    row = db.session.execute(query).one_or_none()
    return EditableTemplate(*row) if row else None


def _build_empty_template(template_id: UUID) -> ChallengeTemplate:
    return ChallengeTemplate(
        id=template_id,
        slug=f"custom-{template_id.hex}",
        person={},
        ideas=[{"id": f"idea-{number}"} for number in (1, 2, 3)],
        criteria=[],
        curriculum=_DEFAULT_CURRICULUM,
    )


def _build_columns(template: ChallengeTemplate, values: dict[str, Any]) -> dict[str, Any]:
    """Convert a request to column values. Ideas keep their ids, by index."""
    person = dict(values["person"])
    portrait_hash = person.pop("portrait_hash")
    _check_image(ChallengeTemplate.portrait_hash, portrait_hash, "person")
    _check_image(
        ChallengeTemplate.illustration_hash, values["illustration_hash"], "illustrationPath"
    )
    return values | {
        "person": template.person | person,
        "portrait_hash": portrait_hash,
        "ideas": [old | new for old, new in zip(template.ideas, values["ideas"], strict=True)],
        "criteria": _assign_criterion_ids(template.criteria, values["criteria"]),
    }


def _assign_criterion_ids(
    stored_criteria: Sequence[dict[str, Any]], criteria: Sequence[dict[str, Any]]
) -> list[dict[str, Any]]:
    """Give each changed criterion a new id, so that a result's ids identify its criteria."""
    stored_by_text = {criterion["text"]: criterion for criterion in stored_criteria}

    def assign_id(criterion: dict[str, Any]) -> dict[str, Any]:
        stored = stored_by_text.pop(criterion["text"], None)
        if stored and stored["rule"] == criterion["rule"]:
            return stored
        return criterion | {"id": uuid4().hex}

    return [assign_id(criterion) for criterion in criteria]


def _check_image(column: InstrumentedAttribute[str], content_hash: str, field_name: str) -> None:
    if not db.session.scalar(select(exists().where(column == content_hash))):
        raise InvalidRequestError({field_name: "Please choose one of the pictures."})
