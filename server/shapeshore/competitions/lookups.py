"""Single competitions and entries. One that the viewer may not see is a 404."""

from uuid import UUID

from sqlalchemy import select

from shapeshore.competitions.models import Competition, CompetitionEntry, CompetitionStatus
from shapeshore.database import db
from shapeshore.errors import NotFoundError
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer


def get_visible_competition(viewer: Viewer, competition_id: UUID) -> Competition:
    competition = db.session.get(Competition, competition_id)
    if competition is None or (
        competition.status is CompetitionStatus.UPCOMING and not viewer.is_moderator
    ):
        raise NotFoundError
    return competition


def get_visible_entry(viewer: Viewer, entry_id: UUID) -> CompetitionEntry:
    entry = db.session.scalar(
        select(CompetitionEntry).where(
            CompetitionEntry.id == entry_id, policy.build_entry_filter(viewer)
        )
    )
    if entry is None:
        raise NotFoundError
    return entry


def lock_competition(competition: Competition, *, is_shared: bool = False) -> None:
    """Reload and lock `competition`. Entrants share the lock; take it before any user's lock."""
    db.session.refresh(
        competition, with_for_update={"read": True} if is_shared else {"key_share": True}
    )


def lock_entry(entry_id: UUID) -> CompetitionEntry | None:
    return db.session.get(
        CompetitionEntry, entry_id, with_for_update={"key_share": True}, populate_existing=True
    )
