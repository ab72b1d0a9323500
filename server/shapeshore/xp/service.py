"""XP awards. Callers hold the user's row lock and commit the transaction."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.xp.daily_cap import compute_cap_day
from shapeshore.xp.models import XpEntry, XpReason

FIRST_SAVE_XP = 10
MAX_FIRST_SAVE_AWARDS_PER_DAY = 5


def award_xp(user: User, reason: XpReason, source_id: UUID, amount: int, earned_on: date) -> int:
    """Append a ledger entry and return the XP paid: 0 if this source has already paid."""
    paid_amount = db.session.scalar(
        insert(XpEntry)
        .values(
            user_id=user.id, reason=reason, source_id=source_id, amount=amount, earned_on=earned_on
        )
        .on_conflict_do_nothing()
        .returning(XpEntry.amount)
    )
    if paid_amount is None:
        return 0
    user.xp += paid_amount
    return paid_amount


def award_first_save_xp(user: User, design_id: UUID) -> int:
    """Pay for a design's first save and return the XP paid: 0 once the daily cap is reached."""
    cap_day = compute_cap_day(user)
    if count_first_save_awards(user, cap_day.date) >= MAX_FIRST_SAVE_AWARDS_PER_DAY:
        return 0
    paid_amount = award_xp(user, XpReason.FIRST_SAVE, design_id, FIRST_SAVE_XP, cap_day.date)
    user.xp_cap_date, user.xp_cap_ends_at = cap_day.date, cap_day.ends_at
    return paid_amount


def count_first_save_awards(user: User, earned_on: date) -> int:
    return db.session.scalars(
        select(func.count())
        .select_from(XpEntry)
        .filter_by(user_id=user.id, reason=XpReason.FIRST_SAVE, earned_on=earned_on)
    ).one()
