"""One shared design, and one maker. Each count uses the filter of the list that it describes."""

from uuid import UUID

from sqlalchemy import func, select

from shapeshore.accounts.models import User
from shapeshore.challenges.models import Challenge
from shapeshore.challenges.service import is_challenge_open
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.errors import NotFoundError
from shapeshore.gallery.cards import build_card, select_cards
from shapeshore.gallery.types import (
    ChallengeLink,
    MakerProfile,
    Permissions,
    RemixCredit,
    SharedDesign,
)
from shapeshore.media.paths import build_media_path
from shapeshore.visibility import lookups, policy, teaching
from shapeshore.visibility.viewer import Viewer


def get_shared_design(viewer: Viewer, design_id: UUID) -> SharedDesign:
    row = db.session.execute(
        select_cards(viewer)
        .add_columns(Design, DesignSnapshot)
        .add_columns(teaching.build_hide_class_column(viewer, Design).label("hide_class_id"))
        .where(Design.id == design_id, policy.build_design_filter(viewer))
    ).first()
    if row is None:
        raise NotFoundError
    design, snapshot = row.Design, row.DesignSnapshot
    return SharedDesign(
        **vars(build_card(viewer, row)),
        version=snapshot.version,
        description=snapshot.description,
        tags=snapshot.tags,
        bounds_mm=snapshot.bounds_mm,
        scene_path=build_media_path(snapshot.scene_file_key),
        allow_remix=design.allow_remix,
        comment_count=lookups.count_visible_comments(viewer, design.id),
        remix_count=_count_designs(viewer, Design.remix_of_id == design.id),
        remix_of=_get_remix_credit(viewer, design),
        challenge=_get_challenge_link(viewer, design),
        permissions=Permissions(
            is_owner=design.owner_id == viewer.id,
            can_remix=design.allow_remix,
            comment_mode=policy.get_comment_mode(viewer, design),
            can_report=policy.can_report(viewer, design.owner_id),
            can_moderate=viewer.is_moderator,
            hide_class_id=row.hide_class_id,
        ),
    )


def get_maker_profile(viewer: Viewer, user_id: UUID) -> MakerProfile:
    user = lookups.find_visible_maker(viewer, user_id)
    if user is None:
        raise NotFoundError
    return MakerProfile(
        **vars(policy.present_maker(viewer, user)),
        shared_count=_count_designs(viewer, Design.owner_id == user.id),
        can_block=policy.can_block(viewer, user),
    )


def _count_designs(viewer: Viewer, condition: policy.Predicate) -> int:
    return db.session.scalars(
        select(func.count())
        .select_from(Design)
        .where(condition, policy.build_design_filter(viewer))
    ).one()


def _get_remix_credit(viewer: Viewer, design: Design) -> RemixCredit | None:
    if design.remix_of_author_id is None:
        return None
    user = lookups.find_unblocked_user(viewer, design.remix_of_author_id)
    author = policy.present_maker(viewer, user) if user else policy.ANONYMOUS_MAKER
    original = db.session.execute(
        select(Design.id, DesignSnapshot.title)
        .join(DesignSnapshot, DesignSnapshot.id == Design.shared_snapshot_id)
        .where(Design.id == design.remix_of_id, policy.build_design_filter(viewer))
    ).first()
    if original is None:
        return RemixCredit(None, None, author)
    return RemixCredit(original.id, original.title, author)


def _get_challenge_link(viewer: Viewer, design: Design) -> ChallengeLink | None:
    """Omit a challenge that has opened in the author's time zone but not yet in the viewer's."""
    if design.challenge_id is None:
        return None
    challenge = db.session.get_one(Challenge, design.challenge_id)
    if not is_challenge_open(db.session.get_one(User, viewer.id), challenge):
        return None
    return ChallengeLink(challenge.id, challenge.template.title)
