"""Inputs and results of the challenge operations."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from shapeshore.accounts.models import User
from shapeshore.challenges.models import Challenge, ChallengeSubmission, ChallengeTemplate

REFLECTION_PRESET_IDS = (
    "proud",
    "tried_again",
    "tricky",
    "would_change",
    "helps_person",
    "learned",
)


@dataclass(frozen=True)
class StudentAssignment:
    id: UUID
    challenge_id: UUID
    due_date: date
    class_name: str
    teacher_name: str
    feedback: str | None


@dataclass(frozen=True)
class UserChallenge:
    """A challenge as one user sees it: once submitted, with the criteria and XP of that time."""

    challenge: Challenge
    submission: ChallengeSubmission | None
    assignment: StudentAssignment | None = None
    # The XP that a new submission would pay. `service` sets it before it returns the challenge.
    unclaimed_xp: int = 0

    @property
    def template(self) -> ChallengeTemplate:
        return self.challenge.template

    @property
    def terms(self) -> ChallengeSubmission | ChallengeTemplate:
        """The source of `criteria` and `difficulty`."""
        return self.submission or self.template

    @property
    def xp_reward(self) -> int:
        return self.submission.xp_reward if self.submission else self.unclaimed_xp


@dataclass(frozen=True)
class ChallengePage:
    today: UserChallenge
    past: Sequence[UserChallenge]
    class_challenges: Sequence[UserChallenge]
    next_cursor: str | None


@dataclass(frozen=True)
class SubmitRequest:
    mutation_id: UUID
    design_id: UUID
    results: list[dict[str, Any]]
    idea_id: str | None
    reflection: dict[str, Any]
    submitted_at: datetime | None = None


@dataclass(frozen=True)
class SubmitResult:
    submission: ChallengeSubmission
    xp_awarded: int
    user: User


@dataclass(frozen=True)
class SubmissionPage:
    submissions: Sequence[ChallengeSubmission]
    next_cursor: str | None
    completed_count: int
    star_count: int
