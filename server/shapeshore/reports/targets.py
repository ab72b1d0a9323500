"""The lock that serialises reports and decisions with each other and with the owner's writes."""

from uuid import UUID

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.comments.models import Comment
from shapeshore.competitions.models import CompetitionEntry
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.mazes.models import Maze
from shapeshore.reports.models import TargetType


def lock_post_owner(target_type: TargetType, target_id: UUID) -> None:
    """Take the `lock_user` lock of the owner of the target, or of a comment's design.

    Read the target afterwards. Nothing is locked if the target does not exist.
    """
    match target_type:
        case TargetType.DESIGN:
            owner_id = select(Design.owner_id).where(Design.id == target_id)
        case TargetType.MAZE:
            owner_id = select(Maze.owner_id).where(Maze.id == target_id)
        case TargetType.ENTRY:
            owner_id = select(CompetitionEntry.user_id).where(CompetitionEntry.id == target_id)
        case TargetType.COMMENT:
            owner_id = select(Design.owner_id).where(
                Comment.design_id == Design.id, Comment.id == target_id
            )
    db.session.execute(
        select(User.id).where(User.id == owner_id.scalar_subquery()).with_for_update(key_share=True)
    )
