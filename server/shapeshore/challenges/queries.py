"""Query fragments about one user's work on challenges."""

from sqlalchemy import ColumnElement, Select, and_, or_, select

from shapeshore.accounts.models import User
from shapeshore.challenges.models import Challenge, ChallengeSubmission
from shapeshore.designs.models import Design


def select_with_submission(user: User) -> Select[Challenge, ChallengeSubmission]:
    return select(Challenge, ChallengeSubmission).outerjoin(
        ChallengeSubmission,
        and_(
            ChallengeSubmission.challenge_id == Challenge.id, ChallengeSubmission.user_id == user.id
        ),
    )


def build_started_filter(user: User) -> ColumnElement[bool]:
    """Match the challenges for which `user` has a submission or a linked design."""
    return or_(
        Challenge.id.in_(
            select(ChallengeSubmission.challenge_id).filter_by(user_id=user.id).correlate(None)
        ),
        Challenge.id.in_(
            select(Design.challenge_id).where(
                Design.owner_id == user.id, Design.challenge_id.is_not(None)
            )
        ),
    )
