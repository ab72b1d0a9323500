from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.database import Model


class PopularRanking(Model):
    """The Popular order at one moment. A cursor names its ranking, so pages never overlap."""

    __tablename__ = "popular_rankings"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    design_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    computed_at: Mapped[datetime] = mapped_column(index=True)
