"""The lock that serialises reports and decisions with each other and with the owner's writes."""

from uuid import UUID

from sqlalchemy import select

from shapeshore.accounts.models import User
from shapeshore.comments.models import Comment
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.reports.models import TargetType


def lock_design_owner(target_type: TargetType, target_id: UUID) -> None:
    """Take the `lock_user` lock of the owner of the target design, or of the comment's design.

    Read the target afterwards. Nothing is locked if the target does not exist.
    """
    owner_id = select(Design.owner_id)
    if target_type is TargetType.DESIGN:
        owner_id = owner_id.where(Design.id == target_id)
    else:
        owner_id = owner_id.join(Comment, Comment.design_id == Design.id).where(
            Comment.id == target_id
        )
    db.session.execute(
        select(User.id).where(User.id == owner_id.scalar_subquery()).with_for_update(key_share=True)
    )
