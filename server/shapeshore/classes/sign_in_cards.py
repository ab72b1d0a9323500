"""What each class account needs to sign in, for its teacher."""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from shapeshore.accounts.models import User
from shapeshore.class_accounts.pictures import recover_pictures
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.classes.types import SignInCard
from shapeshore.database import db
from shapeshore.visibility.policy import present_identified_maker


def list_sign_in_cards(school_class: SchoolClass) -> list[SignInCard]:
    """Return a card for each class account, ordered by label, or by name where there is none."""
    members = db.session.scalars(
        select(ClassMember)
        .join(User)
        .options(contains_eager(ClassMember.user))
        .where(ClassMember.class_id == school_class.id)
    )
    cards = [
        SignInCard(
            student=present_identified_maker(member.user),
            label=member.label,
            login_code=member.user.login_code,
            picture_ids=recover_pictures(member.user),
        )
        for member in members
        if member.user.login_code
    ]
    return sorted(cards, key=lambda card: (card.label or card.student.display_name).casefold())
