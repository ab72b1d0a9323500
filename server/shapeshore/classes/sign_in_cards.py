"""What each class account needs to sign in, for its teacher."""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from shapeshore.class_accounts.pictures import recover_pictures
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.classes.sign_in_management import build_managed_filter
from shapeshore.classes.types import SignInCard
from shapeshore.database import db
from shapeshore.visibility.policy import present_identified_maker


def list_sign_in_cards(school_class: SchoolClass) -> list[SignInCard]:
    """Return a card for each class account, ordered by label, or by name where there is none."""
    rows = db.session.execute(
        select(ClassMember, build_managed_filter(school_class.teacher_id))
        .join(ClassMember.user)
        .options(contains_eager(ClassMember.user))
        .where(ClassMember.class_id == school_class.id)
    )
    cards = [
        SignInCard(
            student=present_identified_maker(member.user),
            label=member.label,
            login_code=member.user.login_code if is_managed else None,
            picture_ids=recover_pictures(member.user) if is_managed else None,
        )
        for member, is_managed in rows
        if member.user.login_code
    ]
    return sorted(cards, key=lambda card: (card.label or card.student.display_name).casefold())
