"""Single items, read through the policy. An item that the viewer may not see is a 404."""

from uuid import UUID

from sqlalchemy import func, select

from shapeshore.accounts.models import User
from shapeshore.comments.models import Comment
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.errors import NotFoundError
from shapeshore.visibility import policy
from shapeshore.visibility.viewer import Viewer


def find_visible_design(
    viewer: Viewer, design_id: UUID, *, for_update: bool = False
) -> Design | None:
    """With `for_update`, hold the row lock that hiding, removing and deleting also take."""
    statement = select(Design).where(Design.id == design_id, policy.build_design_filter(viewer))
    if for_update:
        statement = statement.with_for_update(of=Design, key_share=True).execution_options(
            populate_existing=True
        )
    return db.session.scalar(statement)


def get_visible_design(viewer: Viewer, design_id: UUID, *, for_update: bool = False) -> Design:
    design = find_visible_design(viewer, design_id, for_update=for_update)
    if design is None:
        raise NotFoundError
    return design


def get_visible_comment(viewer: Viewer, comment_id: UUID) -> Comment:
    comment = db.session.scalar(
        select(Comment)
        .join(Design, Design.id == Comment.design_id)
        .where(
            Comment.id == comment_id,
            policy.build_comment_filter(viewer),
            policy.build_design_filter(viewer),
        )
    )
    if comment is None:
        raise NotFoundError
    return comment


def count_visible_comments(viewer: Viewer, design_id: UUID) -> int:
    return db.session.scalars(
        select(func.count())
        .select_from(Comment)
        .where(Comment.design_id == design_id, policy.build_comment_filter(viewer))
    ).one()


def find_unblocked_user(viewer: Viewer, user_id: UUID) -> User | None:
    """Return the user unless a block applies. Pass the result to `policy.present_maker`."""
    return db.session.scalar(
        select(User).where(User.id == user_id, policy.build_not_blocked_filter(viewer, User.id))
    )


def find_visible_maker(viewer: Viewer, user_id: UUID) -> User | None:
    """Return the user if `viewer` may open their profile."""
    user = find_unblocked_user(viewer, user_id)
    return user if user and policy.can_identify_maker(viewer, user) else None
