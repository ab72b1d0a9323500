"""The facts about a user on which the policy decides."""

from dataclasses import dataclass
from uuid import UUID

from shapeshore.accounts.authentication import get_current_user
from shapeshore.accounts.models import Role, User


@dataclass(frozen=True)
class Viewer:
    id: UUID
    role: Role
    # Whether the under-13 rules apply.
    is_minor: bool
    # The classes that the viewer is in or teaches, and all their members and teachers.
    class_ids: frozenset[UUID] = frozenset()
    classmate_ids: frozenset[UUID] = frozenset()
    # Subsets of `classmate_ids`: those who teach the viewer, and those whom the viewer teaches.
    teacher_ids: frozenset[UUID] = frozenset()
    student_ids: frozenset[UUID] = frozenset()

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR


def load_viewer(user: User) -> Viewer:
    """Describe `user` to the policy. No table records classes, so the class sets are empty."""
    return Viewer(user.id, user.role, user.is_minor)


def get_current_viewer() -> Viewer:
    """Return the viewer of a request that passed `jwt_required`."""
    return load_viewer(get_current_user())
