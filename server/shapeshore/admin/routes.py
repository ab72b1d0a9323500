from typing import Any
from uuid import UUID

from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.admin import accounts, audit_log, calendar, digest, schemas, templates
from shapeshore.admin.types import (
    AccountPage,
    AccountView,
    AuditPage,
    CalendarDay,
    EditableTemplate,
)
from shapeshore.api.blueprint import Blueprint
from shapeshore.moderation.authorization import require_moderator

blueprint = Blueprint("admin", __name__, description="For moderators only; other users get a 404.")

_NOT_FOUND = {404: "not_found"}
_INVALID = _NOT_FOUND | {422: "validation_failed"}


@blueprint.get("/moderation/overview")
@jwt_required()
@require_moderator
@blueprint.operation("getAdminOverview", errors=_NOT_FOUND)
@blueprint.response(200, schemas.AdminOverviewSchema)
def get_overview() -> dict[str, int]:
    """Count the competitions to judge and the suspended accounts."""
    return {
        "judging_count": len(digest.list_judging_start_times()),
        "suspended_count": accounts.count_suspensions(),
    }


@blueprint.get("/moderation/calendar")
@jwt_required()
@require_moderator
@blueprint.operation("listCalendarDays", errors=_INVALID)
@blueprint.arguments(schemas.CalendarQuerySchema, location="query")
@blueprint.response(200, schemas.CalendarSchema)
def list_days(query: dict[str, Any]) -> dict[str, list[CalendarDay]]:
    """List the seven days from startDate."""
    return {"days": calendar.list_days(get_current_user(), **query)}


@blueprint.put("/moderation/calendar")
@jwt_required()
@require_moderator
@blueprint.operation("scheduleChallenge", errors=_INVALID)
@blueprint.arguments(schemas.ScheduleRequestSchema)
@blueprint.response(204)
def schedule_template(body: dict[str, Any]) -> None:
    """Make a template a date's challenge. The replaced one stays open to those who have it."""
    calendar.schedule_template(get_current_user(), body["date"], body["template_id"])


@blueprint.get("/moderation/challenge-templates")
@jwt_required()
@require_moderator
@blueprint.operation("listEditableTemplates", errors=_NOT_FOUND)
@blueprint.response(200, schemas.EditableTemplateListSchema)
def list_templates() -> dict[str, list[EditableTemplate]]:
    """List the templates that can be scheduled, with the moderators' own first."""
    return {"templates": templates.list_templates(get_current_user())}


@blueprint.put("/moderation/challenge-templates/<uuid:id>")
@jwt_required()
@require_moderator
@blueprint.operation("saveTemplate", errors=_INVALID | {409: "module_locked"})
@blueprint.arguments(schemas.SaveTemplateRequestSchema)
@blueprint.response(200, schemas.EditableTemplateSchema)
def save_template(values: dict[str, Any], id: UUID) -> EditableTemplate:
    """Create or edit a template. No submission changes."""
    return templates.save_template(get_current_user(), id, values)


@blueprint.get("/moderation/accounts")
@jwt_required()
@require_moderator
@blueprint.operation("listAccounts", errors=_INVALID)
@blueprint.arguments(schemas.AdminAccountsQuerySchema, location="query")
@blueprint.response(200, schemas.AdminAccountPageSchema)
def list_accounts(query: dict[str, Any]) -> AccountPage:
    """Search by name, email, login code or friend code. Without a search, list the suspended."""
    return accounts.list_accounts(**query)


@blueprint.get("/moderation/accounts/<uuid:id>")
@jwt_required()
@require_moderator
@blueprint.operation("getAccount", errors=_NOT_FOUND)
@blueprint.response(200, schemas.AdminAccountSchema)
def get_account(id: UUID) -> AccountView:
    """Get an account and what a moderator can do with it."""
    return accounts.get_account(id)


@blueprint.put("/moderation/accounts/<uuid:id>/suspension")
@jwt_required()
@require_moderator
@blueprint.operation("suspendAccount", errors=_INVALID | {409: "not_suspendable"})
@blueprint.arguments(schemas.SuspendRequestSchema)
@blueprint.response(200, schemas.AdminAccountSchema)
def suspend_account(body: dict[str, Any], id: UUID) -> AccountView:
    """Revoke an account's sessions, refuse its logins and hide what it shared."""
    return accounts.suspend_account(get_current_user(), id, body["reason"])


@blueprint.delete("/moderation/accounts/<uuid:id>/suspension")
@jwt_required()
@require_moderator
@blueprint.operation("liftSuspension", errors=_NOT_FOUND)
@blueprint.response(200, schemas.AdminAccountSchema)
def lift_suspension(id: UUID) -> AccountView:
    """Lift a suspension, if there is one."""
    return accounts.lift_suspension(get_current_user(), id)


@blueprint.post("/moderation/accounts/<uuid:id>/pictures")
@jwt_required()
@require_moderator
@blueprint.operation(
    "resetPicturesAsModerator", errors=_NOT_FOUND | {409: "has_teacher, not_class_account"}
)
@blueprint.response(200, schemas.ClassCredentialsSchema)
def reset_pictures(id: UUID) -> dict[str, object]:
    """Give new random pictures to a class account that has no teacher."""
    return accounts.reset_pictures(get_current_user(), id)


@blueprint.get("/moderation/audit-entries")
@jwt_required()
@require_moderator
@blueprint.operation("listAuditEntries", errors=_INVALID)
@blueprint.arguments(schemas.AuditQuerySchema, location="query")
@blueprint.response(200, schemas.AuditPageSchema)
def list_audit_entries(query: dict[str, Any]) -> AuditPage:
    """List moderators' and teachers' actions, newest first."""
    return audit_log.list_entries(**query)
