"""Entering a design, or swapping the entered one. Repeating a request changes nothing."""

from uuid import UUID

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.accounts.service import lock_user
from shapeshore.badges.service import record_metrics
from shapeshore.clock import get_current_time, get_local_date
from shapeshore.competitions.lookups import get_visible_competition, lock_competition
from shapeshore.competitions.models import (
    Competition,
    CompetitionEntry,
    CompetitionStatus,
    EntryStatus,
)
from shapeshore.competitions.types import EntryResult
from shapeshore.competitions.views import get_entry
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.designs.scene_text import check_scene_text
from shapeshore.designs.sharing import check_not_taken_down, lock_design
from shapeshore.designs.snapshots import create_snapshot, release_snapshot
from shapeshore.errors import ApiError, NotFoundError
from shapeshore.text_filter import check_text_fields
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer, load_viewer
from shapeshore.xp.models import XpReason
from shapeshore.xp.service import award_xp

ENTRY_XP = 40


def enter_competition(user: User, competition_id: UUID, design_id: UUID, title: str) -> EntryResult:
    viewer = load_viewer(user)
    competition = get_visible_competition(viewer, competition_id)
    if not policy.can_enter_competitions(viewer):
        raise ApiError(403, "forbidden", "Moderators judge competitions, so they can't enter.")
    lock_competition(competition, is_shared=True)
    lock_user(user)
    design = lock_design(design_id)
    if design is None or design.owner_id != user.id:
        raise NotFoundError
    entry = db.session.scalar(
        select(CompetitionEntry).filter_by(competition_id=competition.id, user_id=user.id)
    )
    xp_awarded = 0
    # Checked before the deadline, so that the retry of an accepted entry is not refused.
    if entry is None or not _is_unchanged(entry, design, title):
        _check_entry_allowed(viewer, competition, entry)
        _check_design(viewer, design, title)
        entry = _store_entry(viewer, competition, entry, design, title)
        today = get_local_date(user.time_zone)
        xp_awarded = award_xp(user, XpReason.COMPETITION, competition.id, ENTRY_XP, today)
        record_metrics(user, {})
    db.session.commit()
    return EntryResult(get_entry(viewer, entry.id), xp_awarded, user)


def _is_unchanged(entry: CompetitionEntry, design: Design, title: str) -> bool:
    return (
        entry.status is EntryStatus.VISIBLE
        and entry.design_id == design.id
        and entry.snapshot is not None
        and (entry.snapshot.revision, entry.snapshot.title) == (design.revision, title)
    )


def _check_entry_allowed(
    viewer: Viewer, competition: Competition, entry: CompetitionEntry | None
) -> None:
    if competition.status is not CompetitionStatus.OPEN:
        raise ApiError(
            409, "competition_closed", "Entries have closed. Your design is safe in your Workshop."
        )
    if entry and entry.status is EntryStatus.REMOVED:
        raise ApiError(
            409, "entry_removed", "A moderator removed your entry. You can enter next month."
        )
    if entry and not policy.can_replace_entry(viewer, entry):
        raise ApiError(409, "entry_hidden", "Your teacher hid your entry. Ask them about it.")


def _check_design(viewer: Viewer, design: Design, title: str) -> None:
    check_not_taken_down(design)
    if db.session.scalar(
        select(CompetitionEntry.id).filter_by(design_id=design.id, status=EntryStatus.REMOVED)
    ):
        raise ApiError(
            409, "design_removed", "A moderator removed this design, so it can't be entered again."
        )
    if design.scene.is_scene_empty:
        raise ApiError(422, "design_empty", "This design is empty. Build something, then enter it!")
    if not policy.can_enter_design(viewer, design):
        raise ApiError(
            403, "audience_not_allowed", "This remix has to stay in the class that it came from."
        )
    check_text_fields({"title": title})
    check_scene_text(design.scene)


def _store_entry(
    viewer: Viewer,
    competition: Competition,
    entry: CompetitionEntry | None,
    design: Design,
    title: str,
) -> CompetitionEntry:
    snapshot = create_snapshot(design, title=title)
    entry = entry or CompetitionEntry(competition_id=competition.id, user_id=viewer.id)
    previous_design_id, previous_snapshot_id = entry.design_id, entry.snapshot_id
    entry.design_id, entry.snapshot = design.id, snapshot
    entry.status, entry.hidden_by_user_id = EntryStatus.VISIBLE, None
    entry.is_public, entry.entered_at = not viewer.is_minor, get_current_time()
    # A place that was awarded before the deadline was extended belongs to the previous snapshot.
    entry.placement = None
    db.session.add(entry)
    db.session.flush()
    if previous_design_id and previous_snapshot_id:
        release_snapshot(previous_snapshot_id, db.session.get_one(Design, previous_design_id))
    return entry
