"""Reads the audit log."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case, or_, select
from sqlalchemy.orm import aliased

from shapeshore.accounts.models import User
from shapeshore.admin.types import AuditItem, AuditPage
from shapeshore.api.pagination import split_page
from shapeshore.assignments.models import Assignment
from shapeshore.audit.models import AuditEntry, AuditTargetType
from shapeshore.challenges.models import Challenge, ChallengeTemplate
from shapeshore.classes.models import SchoolClass
from shapeshore.competitions.models import Competition, CompetitionEntry
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.mazes.models import Maze


class AuditCategory(StrEnum):
    CONTENT = "content"
    ACCOUNTS = "accounts"
    CHALLENGES = "challenges"
    COMPETITIONS = "competitions"
    CLASSES = "classes"


_TARGET_TYPES_BY_CATEGORY = {
    AuditCategory.CONTENT: (AuditTargetType.DESIGN, AuditTargetType.COMMENT, AuditTargetType.MAZE),
    AuditCategory.ACCOUNTS: (AuditTargetType.USER,),
    AuditCategory.CHALLENGES: (AuditTargetType.CHALLENGE,),
    AuditCategory.COMPETITIONS: (AuditTargetType.COMPETITION, AuditTargetType.ENTRY),
    AuditCategory.CLASSES: (AuditTargetType.CLASS, AuditTargetType.ASSIGNMENT),
}


def list_entries(
    limit: int,
    cursor: int | None = None,
    category: AuditCategory | None = None,
    user_id: UUID | None = None,
) -> AuditPage:
    """List entries newest first, in one query. `user_id` matches the actor or the target."""
    actor = aliased(User)
    query = (
        select(AuditEntry, actor, _build_target_name_column())
        .outerjoin_from(AuditEntry, actor, actor.id == AuditEntry.actor_id)
        .order_by(AuditEntry.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(AuditEntry.id < cursor)
    if category:
        query = query.where(AuditEntry.target_type.in_(_TARGET_TYPES_BY_CATEGORY[category]))
    if user_id:
        query = query.where(or_(AuditEntry.actor_id == user_id, AuditEntry.target_id == user_id))
    items = [AuditItem(*row) for row in db.session.execute(query)]
    return AuditPage(*split_page(items, limit, lambda item: item.entry.id))


def _build_target_name_column() -> ColumnElement[Any]:
    """Select the target's current name, which is null once it is deleted.

    A design's is its shared title, because its Workshop title is private.
    """
    target_id = AuditEntry.target_id
    queries = {
        AuditTargetType.DESIGN: select(DesignSnapshot.title).where(
            Design.id == target_id, DesignSnapshot.id == Design.shared_snapshot_id
        ),
        AuditTargetType.MAZE: select(Maze.title).where(Maze.id == target_id),
        AuditTargetType.ENTRY: select(DesignSnapshot.title).where(
            CompetitionEntry.id == target_id, DesignSnapshot.id == CompetitionEntry.snapshot_id
        ),
        AuditTargetType.COMPETITION: select(Competition.theme).where(Competition.id == target_id),
        AuditTargetType.CLASS: select(SchoolClass.name).where(SchoolClass.id == target_id),
        AuditTargetType.USER: select(User.display_name).where(User.id == target_id),
        AuditTargetType.ASSIGNMENT: select(ChallengeTemplate.title).where(
            Assignment.id == target_id,
            Challenge.id == Assignment.challenge_id,
            ChallengeTemplate.id == Challenge.template_id,
        ),
        AuditTargetType.CHALLENGE: select(ChallengeTemplate.title).where(
            ChallengeTemplate.id == target_id
        ),
    }
    return case(
        *(
            (AuditEntry.target_type == target_type, query.scalar_subquery())
            for target_type, query in queries.items()
        )
    )
