from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model


class Like(Model):
    __tablename__ = "likes"
    # Lets the Popular ranking count recent likes from the index alone.
    __table_args__ = (Index(None, "created_at", "design_id"),)

    design_id: Mapped[UUID] = mapped_column(
        ForeignKey("designs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
