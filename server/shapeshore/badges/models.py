from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.badges.catalog import Metric
from shapeshore.clock import get_current_time
from shapeshore.database import Model


class UserMetric(Model):
    """The highest value that a metric has reached for a user."""

    __tablename__ = "user_metrics"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    metric: Mapped[Metric] = mapped_column(primary_key=True)
    value: Mapped[int]


class BadgeAward(Model):
    __tablename__ = "badge_awards"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    badge_id: Mapped[str] = mapped_column(primary_key=True)
    awarded_at: Mapped[datetime] = mapped_column(default=get_current_time)
