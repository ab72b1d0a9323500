"""A moderator's changes to a competition. Each commits with its audit entry."""

from dataclasses import asdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.badges.catalog import Metric
from shapeshore.badges.service import get_metric, record_metrics
from shapeshore.clock import get_current_time
from shapeshore.competitions.events import publish_competition_change
from shapeshore.competitions.lookups import (
    get_visible_competition,
    get_visible_entry,
    lock_competition,
    lock_entry,
)
from shapeshore.competitions.models import Competition, CompetitionEntry, CompetitionStatus
from shapeshore.competitions.themes import get_current_month
from shapeshore.competitions.types import CompetitionFields
from shapeshore.database import db
from shapeshore.errors import ApiError, InvalidRequestError
from shapeshore.jobs import enqueue_after_commit
from shapeshore.realtime.events import MODERATORS_ROOM
from shapeshore.text_filter import check_text_fields
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import load_viewer

NOTIFICATION_TASK_NAME = "shapeshore.competitions.tasks.advance_competitions"
MAX_DURATION = timedelta(days=62)


def save_competition(moderator: User, month: date, fields: CompetitionFields) -> Competition:
    """Create or edit the competition of `month`. A new `closes_at` in the past means now."""
    check_text_fields({"theme": fields.theme, "description": fields.description})
    created_id = db.session.scalar(
        insert(Competition)
        .values(month=month, **asdict(fields))
        .on_conflict_do_nothing()
        .returning(Competition.id)
    )
    competition = db.session.scalars(select(Competition).filter_by(month=month)).one()
    lock_competition(competition)
    if created_id and month < get_current_month():
        raise InvalidRequestError({"month": "Choose this month or a later one."})
    if competition.announced_at:
        raise _build_announced_error()
    if created_id or fields.closes_at != competition.closes_at:
        closes_at = max(fields.closes_at, get_current_time())
        latest_time = competition.opens_at + MAX_DURATION
        if closes_at <= competition.opens_at or fields.closes_at > latest_time:
            raise InvalidRequestError(
                {"closesAt": f"Choose a day within {MAX_DURATION.days} days of the month's start."}
            )
        competition.closes_at = closes_at
    competition.theme, competition.description = fields.theme, fields.description
    competition.art_id = fields.art_id
    if competition.status is CompetitionStatus.OPEN:
        competition.notified_status = None
    if created_id or db.session.is_modified(competition):
        action = AuditAction.CREATE if created_id else AuditAction.EDIT
        record_action(moderator, action, AuditTargetType.COMPETITION, competition.id)
        publish_competition_change(competition.id)
    db.session.commit()
    return competition


def set_placement(moderator: User, entry_id: UUID, placement: int | None, version: str) -> None:
    """Give the entry `placement`, which its previous holder loses. None clears the entry's."""
    viewer = load_viewer(moderator)
    competition = get_visible_entry(viewer, entry_id).competition
    lock_competition(competition)
    _check_judging(competition)
    lock_entry(entry_id)
    entry = get_visible_entry(viewer, entry_id)
    if entry.snapshot is None or entry.snapshot.version != version:
        raise ApiError(409, "entry_changed", "This entry has changed. Have another look first.")
    if entry.placement != placement:
        if placement:
            db.session.execute(
                update(CompetitionEntry)
                .filter_by(competition_id=competition.id, placement=placement)
                .values(placement=None)
            )
        entry.placement = placement
        action = AuditAction.AWARD if placement else AuditAction.WITHDRAW
        record_action(moderator, action, AuditTargetType.ENTRY, entry.id)
        publish_competition_change(competition.id, MODERATORS_ROOM)
    db.session.commit()


def announce_results(moderator: User, competition_id: UUID) -> None:
    """Make the placements public and final, and award the badges. A repeat changes nothing."""
    viewer = load_viewer(moderator)
    competition = get_visible_competition(viewer, competition_id)
    lock_competition(competition)
    if competition.announced_at:
        return
    _check_judging(competition)
    is_included = CompetitionEntry.competition_id == competition.id
    is_eligible = policy.build_entry_filter(viewer)
    # An entry that was deleted, hidden or removed during judging cannot win.
    db.session.execute(
        update(CompetitionEntry)
        .where(is_included, CompetitionEntry.placement.is_not(None), ~is_eligible)
        .values(placement=None)
    )
    winners = db.session.scalars(
        select(CompetitionEntry)
        .where(is_included, CompetitionEntry.placement.is_not(None))
        .order_by(CompetitionEntry.user_id)
    ).all()
    has_entries = db.session.scalar(select(func.count()).where(is_included, is_eligible))
    expected_placements = set(range(1, max(len(winners), 1) + 1)) if has_entries else set()
    if {winner.placement for winner in winners} != expected_placements:
        raise ApiError(
            409, "placements_incomplete", "Award the places in order, starting with 1st."
        )
    for winner in winners:
        lock_user(winner.user)
        win_count = get_metric(winner.user, Metric.WIN_COUNT) + 1
        record_metrics(winner.user, {Metric.WIN_COUNT: win_count})
    competition.announced_at = get_current_time()
    record_action(moderator, AuditAction.ANNOUNCE, AuditTargetType.COMPETITION, competition.id)
    publish_competition_change(competition.id)
    enqueue_after_commit(NOTIFICATION_TASK_NAME)
    db.session.commit()


def _check_judging(competition: Competition) -> None:
    if competition.announced_at:
        raise _build_announced_error()
    if competition.status is not CompetitionStatus.JUDGING:
        raise ApiError(409, "competition_open", "Judging starts when entries close.")


def _build_announced_error() -> ApiError:
    return ApiError(409, "results_announced", "The results are out, so this can't be changed.")
