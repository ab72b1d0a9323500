from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shapeshore.clock import get_current_time
from shapeshore.database import Model
from shapeshore.scenes.types import Module


class MediaKind(StrEnum):
    SCENE = "scene"
    THUMBNAIL = "thumbnail"


class Media(Model):
    """An uploaded file. Its content never changes."""

    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MediaKind]
    filename: Mapped[str]
    # SHA-256 of the stored bytes, in hexadecimal.
    content_hash: Mapped[str]
    # Both are null for a thumbnail.
    scene_module: Mapped[Module | None]
    is_scene_empty: Mapped[bool | None]
    # Measured at upload for badge progress; 0 except for a Blocker scene.
    scene_voxel_count: Mapped[int] = mapped_column(server_default="0")
    scene_color_count: Mapped[int] = mapped_column(server_default="0")
    scene_height: Mapped[int] = mapped_column(server_default="0")
    # The time of the upload, or the latest time at which a row stopped referencing it.
    released_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    # The row that did so. Not a foreign key: it may belong to any table.
    released_by_id: Mapped[UUID | None] = mapped_column(index=True)

    @property
    def content_type(self) -> str:
        return "application/json" if self.kind is MediaKind.SCENE else "image/png"
