import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shapeshore.clock import get_current_time
from shapeshore.database import Model
from shapeshore.scenes.types import Module


class Difficulty(StrEnum):
    EASY = "easy"
    MEDIUM = "medium"
    HARD = "hard"


XP_BY_DIFFICULTY = {Difficulty.EASY: 50, Difficulty.MEDIUM: 100, Difficulty.HARD: 150}


class ChallengeImage(Model):
    """An illustration or a portrait. A row, so that its URL outlives the library file."""

    __tablename__ = "challenge_images"

    # SHA-256 of `content`, in hexadecimal.
    content_hash: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]


class ChallengeTemplate(Model):
    """A brief. `library.load_library` keeps each row equal to its file until it is edited."""

    __tablename__ = "challenge_templates"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    slug: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    module: Mapped[Module]
    difficulty: Mapped[Difficulty]
    curriculum_tag: Mapped[str]
    brief: Mapped[str]
    person: Mapped[dict[str, str]] = mapped_column(JSONB)
    problem: Mapped[str]
    ideas: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    hint: Mapped[str]
    test_prompt: Mapped[str]
    criteria: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    export_scale: Mapped[float]
    curriculum: Mapped[dict[str, list[str]]] = mapped_column(JSONB)
    learning_objective: Mapped[str]
    discussion_questions: Mapped[list[str]] = mapped_column(JSONB)
    illustration_hash: Mapped[str] = mapped_column(ForeignKey("challenge_images.content_hash"))
    portrait_hash: Mapped[str] = mapped_column(ForeignKey("challenge_images.content_hash"))
    # True once its file is gone: it is not scheduled again, and its challenges stay open.
    is_retired: Mapped[bool]
    # True once a moderator has created or changed it. Loading then leaves the row alone.
    is_edited: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Each earlier value of `criteria`, oldest first, for submissions that were queued offline.
    earlier_criteria: Mapped[list[list[dict[str, Any]]]] = mapped_column(
        JSONB, server_default="[]", deferred=True
    )

    def archive_criteria(self) -> None:
        """Call it before assigning different `criteria`."""
        self.earlier_criteria = [*self.earlier_criteria, self.criteria]

    @property
    def xp_reward(self) -> int:
        return XP_BY_DIFFICULTY[self.difficulty]

    @property
    def person_with_portrait(self) -> dict[str, str]:
        return self.person | {"portrait_hash": self.portrait_hash}


class Challenge(Model):
    """A template on a date, or a template for a class.

    A daily challenge opens for each user on its date in their time zone. A class's challenge is
    open to that class from the start, and its date is that of its first assignment.
    """

    __tablename__ = "challenges"
    __table_args__ = (
        Index(
            "ix_challenges_daily",
            "date",
            unique=True,
            postgresql_where=text("class_id IS NULL AND NOT is_replaced"),
        ),
        UniqueConstraint("class_id", "template_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    template_id: Mapped[UUID] = mapped_column(ForeignKey("challenge_templates.id"))
    date: Mapped[datetime.date]
    # Null for a daily challenge.
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"))
    # True for a former daily challenge. It stays open, and is listed for those who started it.
    is_replaced: Mapped[bool] = mapped_column(default=False, server_default="false")

    template: Mapped[ChallengeTemplate] = relationship(lazy="joined", innerjoin=True)


IS_DAILY = Challenge.class_id.is_(None) & ~Challenge.is_replaced


class ChallengeSubmission(Model):
    __tablename__ = "challenge_submissions"
    __table_args__ = (
        UniqueConstraint("user_id", "challenge_id"),
        UniqueConstraint("user_id", "mutation_id"),
        Index(None, "user_id", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id"))
    mutation_id: Mapped[UUID]
    # Both are null once the design is deleted.
    design_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("designs.id", ondelete="SET NULL"), unique=True
    )
    snapshot_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("design_snapshots.id", ondelete="SET NULL"), index=True
    )
    results: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    has_star: Mapped[bool]
    idea_id: Mapped[str | None]
    reflection_preset_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    reflection_text: Mapped[str]
    submitted_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
    # The time of the hand-in on the device, if it sent one. Never after `submitted_at`.
    device_submitted_at: Mapped[datetime.datetime | None]

    # Copied from the template, so that a library update changes no submission.
    criteria: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    difficulty: Mapped[Difficulty]
    curriculum_tag: Mapped[str]
    xp_reward: Mapped[int]

    challenge: Mapped[Challenge] = relationship()

    @property
    def reflection(self) -> dict[str, Any]:
        return {"preset_ids": self.reflection_preset_ids, "text": self.reflection_text}
