"""Competitions and entries as one viewer reads them, in a constant number of queries."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, or_, select
from sqlalchemy.orm import joinedload

from shapeshore.api.pagination import split_page
from shapeshore.competitions.lookups import get_visible_competition
from shapeshore.competitions.models import (
    Competition,
    CompetitionEntry,
    CompetitionStatus,
    EntryStatus,
)
from shapeshore.competitions.themes import fill_month, get_current_month
from shapeshore.competitions.types import (
    CompetitionPage,
    CompetitionView,
    EntryAudience,
    EntryPage,
    EntryView,
    Winner,
)
from shapeshore.database import db
from shapeshore.errors import NotFoundError
from shapeshore.media.paths import build_media_path
from shapeshore.visibility import policy, teaching
from shapeshore.visibility.viewer import Viewer

EntryRow = Row[*tuple[Any, ...]]


def list_competitions(viewer: Viewer, limit: int, cursor: int | None = None) -> CompetitionPage:
    """List the months, newest first. Only moderators get those that have not begun."""
    fill_month(get_current_month())
    query = select(Competition).order_by(Competition.month.desc()).limit(limit + 1)
    if not viewer.is_moderator:
        query = query.where(Competition.month <= get_current_month())
    if cursor is not None:
        cursor_month = date.fromordinal(max(1, min(cursor, date.max.toordinal())))
        query = query.where(Competition.month < cursor_month)
    competitions, next_cursor = split_page(
        db.session.scalars(query).all(), limit, lambda competition: competition.month.toordinal()
    )
    return CompetitionPage(_present_competitions(viewer, competitions), next_cursor)


def get_competition(viewer: Viewer, competition_id: UUID) -> CompetitionView:
    return _present_competitions(viewer, [get_visible_competition(viewer, competition_id)])[0]


def list_entries(
    viewer: Viewer, competition_id: UUID, limit: int, cursor: int | None = None
) -> EntryPage:
    """List the entries, newest first."""
    get_visible_competition(viewer, competition_id)
    query = _select_entries(viewer).where(
        CompetitionEntry.competition_id == competition_id, _build_listed_filter(viewer)
    )
    if cursor is not None:
        query = query.where(CompetitionEntry.sequence < cursor)
    rows, next_cursor = split_page(
        db.session.execute(query.order_by(CompetitionEntry.sequence.desc()).limit(limit + 1)).all(),
        limit,
        lambda row: row.CompetitionEntry.sequence,
    )
    return EntryPage([_present_entry(viewer, row) for row in rows], next_cursor)


def get_entry(viewer: Viewer, entry_id: UUID) -> EntryView:
    is_readable = or_(CompetitionEntry.user_id == viewer.id, _build_listed_filter(viewer))
    row = db.session.execute(
        _select_entries(viewer).where(CompetitionEntry.id == entry_id, is_readable)
    ).first()
    if row is None:
        raise NotFoundError
    return _present_entry(viewer, row)


def _build_listed_filter(viewer: Viewer) -> ColumnElement[bool]:
    """A teacher also lists the hidden entries that they can restore."""
    is_visible = policy.build_entry_filter(viewer)
    if not viewer.is_teacher:
        return is_visible
    is_restorable = (CompetitionEntry.status == EntryStatus.HIDDEN) & (
        teaching.build_hide_class_column(viewer, CompetitionEntry).is_not(None)
    )
    return is_visible | is_restorable


def _select_entries(viewer: Viewer) -> Select[*tuple[Any, ...]]:
    return select(
        CompetitionEntry,
        policy.build_entry_filter(viewer).label("is_visible"),
        policy.build_entrant_filter(viewer).label("is_entrant_visible"),
        policy.IS_ENTRY_DESIGN_AVAILABLE.label("is_design_available"),
        teaching.build_hide_class_column(viewer, CompetitionEntry).label("hide_class_id"),
    ).options(
        joinedload(CompetitionEntry.competition, innerjoin=True),
        joinedload(CompetitionEntry.user, innerjoin=True),
        joinedload(CompetitionEntry.snapshot),
    )


def _present_competitions(
    viewer: Viewer, competitions: Sequence[Competition]
) -> list[CompetitionView]:
    is_included = CompetitionEntry.competition_id.in_([item.id for item in competitions])
    count_rows = db.session.execute(
        select(CompetitionEntry.competition_id, func.count().label("entry_count"))
        .where(is_included, _build_listed_filter(viewer))
        .group_by(CompetitionEntry.competition_id)
    )
    counts_by_id = {row.competition_id: row.entry_count for row in count_rows}
    is_own_or_placed = or_(
        CompetitionEntry.user_id == viewer.id, CompetitionEntry.placement.is_not(None)
    )
    rows = db.session.execute(
        _select_entries(viewer)
        .where(is_included, is_own_or_placed)
        .order_by(CompetitionEntry.placement)
    ).all()
    return [
        _present_competition(
            viewer,
            competition,
            counts_by_id.get(competition.id, 0),
            [row for row in rows if row.CompetitionEntry.competition_id == competition.id],
        )
        for competition in competitions
    ]


def _present_competition(
    viewer: Viewer, competition: Competition, entry_count: int, rows: Sequence[EntryRow]
) -> CompetitionView:
    own_row = next((row for row in rows if row.CompetitionEntry.user_id == viewer.id), None)
    return CompetitionView(
        competition=competition,
        entry_count=entry_count,
        my_entry=_present_entry(viewer, own_row) if own_row else None,
        winners=[
            _present_winner(viewer, row)
            for row in rows
            if _get_placement(viewer, row.CompetitionEntry)
        ],
        can_enter=competition.status is CompetitionStatus.OPEN
        and policy.can_enter_competitions(viewer)
        and (own_row is None or policy.can_replace_entry(viewer, own_row.CompetitionEntry)),
        entry_audience=_get_entry_audience(viewer),
    )


def _get_entry_audience(viewer: Viewer) -> EntryAudience:
    if not viewer.is_minor:
        return EntryAudience.PUBLIC
    return EntryAudience.CLASS if viewer.class_ids else EntryAudience.MODERATORS


def _get_placement(viewer: Viewer, entry: CompetitionEntry) -> int | None:
    return entry.placement if viewer.is_moderator or entry.competition.announced_at else None


def _present_winner(viewer: Viewer, row: EntryRow) -> Winner:
    entry = row.CompetitionEntry
    if row.is_entrant_visible:
        author = policy.present_maker(viewer, entry.user)
    else:
        author = policy.ANONYMOUS_MAKER if entry.is_public else policy.ANONYMOUS_YOUNG_MAKER
    return Winner(entry.placement, author, _present_entry(viewer, row) if row.is_visible else None)


def _present_entry(viewer: Viewer, row: EntryRow) -> EntryView:
    entry: CompetitionEntry = row.CompetitionEntry
    # An open report can keep the snapshot of a deleted design.
    snapshot = entry.snapshot if entry.design_id else None
    is_own = entry.user_id == viewer.id
    is_hidden_with_design = (
        entry.status is EntryStatus.VISIBLE and snapshot and not row.is_design_available
    )
    return EntryView(
        id=entry.id,
        competition_id=entry.competition_id,
        design_id=entry.design_id if is_own else None,
        title=snapshot.title if snapshot else None,
        version=snapshot.version if snapshot else None,
        thumbnail_path=build_media_path(snapshot.thumbnail_key) if snapshot else None,
        scene_path=build_media_path(snapshot.scene_file_key) if snapshot else None,
        author=policy.present_maker(viewer, entry.user),
        is_own=is_own,
        status=EntryStatus.HIDDEN if is_hidden_with_design else entry.status,
        placement=_get_placement(viewer, entry),
        hide_class_id=row.hide_class_id,
    )
