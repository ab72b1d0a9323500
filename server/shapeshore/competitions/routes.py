from typing import Any
from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.classes.authorization import get_taught_class
from shapeshore.competitions import entering, judging, takedowns, views
from shapeshore.competitions.schemas import (
    CompetitionEntryPageSchema,
    CompetitionEntrySchema,
    CompetitionPageSchema,
    CompetitionSchema,
    EnterCompetitionRequestSchema,
    EnterCompetitionResponseSchema,
    PlacementRequestSchema,
    SaveCompetitionRequestSchema,
)
from shapeshore.competitions.types import (
    CompetitionPage,
    CompetitionView,
    EntryPage,
    EntryResult,
    EntryView,
)
from shapeshore.moderation.authorization import require_moderator
from shapeshore.visibility.viewer import get_current_viewer

_NOT_FOUND = {404: "not_found"}
_INVALID = {422: "validation_failed"}

blueprint = Blueprint("competitions", __name__, description="Monthly competitions.")


@blueprint.get("/competitions")
@jwt_required()
@blueprint.operation("listCompetitions", errors=_INVALID)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CompetitionPageSchema)
def list_competitions(query: dict[str, Any]) -> CompetitionPage:
    """List the competitions, newest month first. Only moderators get upcoming ones."""
    return views.list_competitions(get_current_viewer(), **query)


@blueprint.get("/competitions/<uuid:id>")
@jwt_required()
@blueprint.operation("getCompetition", errors=_NOT_FOUND)
@blueprint.response(200, CompetitionSchema)
def get_competition(id: UUID) -> CompetitionView:
    """Return a competition, with the viewer's entry and the winners."""
    return views.get_competition(get_current_viewer(), id)


@blueprint.get("/competitions/<uuid:id>/entries")
@jwt_required()
@blueprint.operation("listCompetitionEntries", errors=_NOT_FOUND | _INVALID)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CompetitionEntryPageSchema)
def list_entries(query: dict[str, Any], id: UUID) -> EntryPage:
    """List the entries that the viewer may see, newest first."""
    return views.list_entries(get_current_viewer(), id, **query)


@blueprint.put("/competitions/<uuid:id>/entry")
@jwt_required()
@blueprint.operation(
    "enterCompetition",
    errors={
        403: "audience_not_allowed, forbidden",
        404: "not_found",
        409: "competition_closed, design_hidden, design_removed, entry_hidden, entry_removed",
        422: "design_empty, text_rejected, validation_failed",
    },
)
@blueprint.arguments(EnterCompetitionRequestSchema)
@blueprint.response(200, EnterCompetitionResponseSchema)
def enter_competition(body: dict[str, Any], id: UUID) -> EntryResult:
    """Enter a snapshot of one of the user's designs, in place of any earlier entry."""
    return entering.enter_competition(get_current_user(), id, **body)


@blueprint.get("/competition-entries/<uuid:id>")
@jwt_required()
@blueprint.operation("getCompetitionEntry", errors=_NOT_FOUND)
@blueprint.response(200, CompetitionEntrySchema)
def get_entry(id: UUID) -> EntryView:
    """Return one entry."""
    return views.get_entry(get_current_viewer(), id)


@blueprint.put("/classes/<uuid:id>/hidden-entries/<uuid:entryId>")
@jwt_required()
@blueprint.operation("hideStudentEntry", errors=_NOT_FOUND | {409: "class_archived"})
@blueprint.response(204)
def hide_entry(id: UUID, entryId: UUID) -> None:  # noqa: N803
    """Hide a student's entry and notify the student."""
    takedowns.set_entry_hidden(get_taught_class(id), entryId, is_hidden=True)


@blueprint.delete("/classes/<uuid:id>/hidden-entries/<uuid:entryId>")
@jwt_required()
@blueprint.operation("restoreStudentEntry", errors=_NOT_FOUND)
@blueprint.response(204)
def restore_entry(id: UUID, entryId: UUID) -> None:  # noqa: N803
    """Restore an entry that a teacher hid."""
    takedowns.set_entry_hidden(get_taught_class(id), entryId, is_hidden=False)


@blueprint.put("/moderation/competitions")
@jwt_required()
@require_moderator
@blueprint.operation(
    "saveCompetition",
    errors=_NOT_FOUND | {409: "results_announced", 422: "text_rejected, validation_failed"},
)
@blueprint.arguments(SaveCompetitionRequestSchema)
@blueprint.response(200, CompetitionSchema)
def save_competition(body: dict[str, Any]) -> CompetitionView:
    """Create or edit the competition of a month."""
    competition = judging.save_competition(get_current_user(), **body)
    return views.get_competition(get_current_viewer(), competition.id)


@blueprint.put("/moderation/competition-entries/<uuid:id>/placement")
@jwt_required()
@require_moderator
@blueprint.operation(
    "setPlacement",
    errors=_NOT_FOUND | _INVALID | {409: "competition_open, entry_changed, results_announced"},
)
@blueprint.arguments(PlacementRequestSchema)
@blueprint.response(204)
def set_placement(body: dict[str, Any], id: UUID) -> None:
    """Award a place, or withdraw it. Only moderators see it until the results are announced."""
    judging.set_placement(get_current_user(), id, **body)


@blueprint.put("/moderation/competitions/<uuid:id>/results")
@jwt_required()
@require_moderator
@blueprint.operation(
    "announceResults", errors=_NOT_FOUND | {409: "competition_open, placements_incomplete"}
)
@blueprint.response(204)
def announce_results(id: UUID) -> None:
    """Publish the places, award the winners' badges and notify every entrant."""
    judging.announce_results(get_current_user(), id)
