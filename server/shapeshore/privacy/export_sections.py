"""The JSON files of an export. Columns are listed by name, so that no new one leaks by default."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, or_, select

from shapeshore.accounts.models import LoginSession, User
from shapeshore.assignments.models import Assignment, AssignmentFeedback
from shapeshore.audit.models import AuditEntry
from shapeshore.badges.models import BadgeAward, UserMetric
from shapeshore.blocks.models import Block
from shapeshore.challenges.models import Challenge, ChallengeSubmission, ChallengeTemplate
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.comments.models import Comment
from shapeshore.competitions.models import Competition, CompetitionEntry
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.friends.filters import select_friendships
from shapeshore.friends.models import Friendship, FriendshipStatus
from shapeshore.likes.models import Like
from shapeshore.maze_challenges.models import MazeChallenge
from shapeshore.maze_runs.models import MazeBestRun, MazePlay, MazeRating, MazeRun
from shapeshore.mazes.models import Maze
from shapeshore.media.models import Media
from shapeshore.notifications.models import Notification
from shapeshore.reports.models import Report
from shapeshore.suspensions.models import Suspension
from shapeshore.visibility.viewer import load_viewer
from shapeshore.xp.models import XpEntry

Query = Select[*tuple[Any, ...]]

# Each file's name, the column that names the user, and the columns to export.
_SINGLE_TABLE_SECTIONS = {
    "account": (
        User.id,
        "id display_name email login_code friend_code role birth_year minor_until time_zone xp "
        "default_hero_index hero hero_design_id created_at last_active_at",
    ),
    "signed-in-devices": (LoginSession.user_id, "expires_at push_token"),
    "suspension": (Suspension.user_id, "reason created_at"),
    "designs": (
        Design.owner_id,
        "id title module status visibility scene_file_key thumbnail_key bounds_mm like_count "
        "allow_remix remix_of_id challenge_id created_at updated_at shared_at featured_at",
    ),
    "uploads": (Media.owner_id, "key kind filename"),
    "xp": (XpEntry.user_id, "reason amount earned_on created_at"),
    "badges": (BadgeAward.user_id, "badge_id awarded_at"),
    "badge-progress": (UserMetric.user_id, "metric value"),
    "likes": (Like.user_id, "design_id created_at"),
    "comments": (Comment.author_id, "design_id body status created_at"),
    "notifications": (Notification.user_id, "type design_id maze_id created_at read_at"),
    "blocks-made": (Block.blocker_id, "created_at"),
    "mazes": (
        Maze.owner_id,
        "id title layout status visibility play_count completion_count rating_count rating_sum "
        "created_at updated_at published_at featured_at",
    ),
    "maze-runs": (MazeRun.user_id, "maze_id time_ms coins_collected moves created_at"),
    "maze-plays": (MazePlay.user_id, "maze_id played_on is_completed"),
    "maze-best-times": (MazeBestRun.user_id, "maze_id time_ms achieved_at"),
    "maze-ratings": (MazeRating.user_id, "maze_id stars"),
    "classes-taught": (SchoolClass.teacher_id, "name join_code created_at archived_at"),
    "actions-taken": (AuditEntry.actor_id, "action target_type created_at"),
}


def build_sections(user: User, requester_id: UUID) -> dict[str, Query]:
    """Return the query of each file, by the file's name without its extension."""
    sections = {
        name: _select_columns(user_column.class_, column_names).where(user_column == user.id)
        for name, (user_column, column_names) in _SINGLE_TABLE_SECTIONS.items()
    }
    return sections | {
        "design-versions": _select_snapshots(user.id),
        "challenges": _select_submissions(user.id),
        "competition-entries": _select_entries(user.id),
        "classes": _select_memberships(user.id, requester_id),
        "feedback-received": _select_feedback(user.id),
        "assignments-set": _select_assignments(user.id),
        "reports-made": _select_reports(user.id, requester_id),
        "friends": _select_friends(user),
        "maze-challenges": _select_maze_challenges(user.id),
    }


def _select_columns(model: Any, column_names: str) -> Query:
    return select(*(getattr(model, name) for name in column_names.split())).select_from(model)


def _add_challenge_title(query: Query, challenge_id: Any) -> Query:
    return (
        query.add_columns(ChallengeTemplate.title.label("challenge_title"))
        .join(Challenge, Challenge.id == challenge_id)
        .join(Challenge.template)
    )


def _select_snapshots(user_id: UUID) -> Query:
    """Exclude a deleted design's snapshot, whose presence would disclose an open report."""
    column_names = "design_id title description tags scene_file_key thumbnail_key created_at"
    return (
        _select_columns(DesignSnapshot, column_names)
        .join(Design, Design.id == DesignSnapshot.design_id)
        .where(Design.owner_id == user_id)
    )


def _select_submissions(user_id: UUID) -> Query:
    query = _select_columns(
        ChallengeSubmission,
        "challenge_id design_id results has_star idea_id reflection_preset_ids reflection_text "
        "xp_reward submitted_at",
    ).filter_by(user_id=user_id)
    return _add_challenge_title(query, ChallengeSubmission.challenge_id)


def _select_entries(user_id: UUID) -> Query:
    placement = case((Competition.announced_at.is_not(None), CompetitionEntry.placement))
    return (
        _select_columns(CompetitionEntry, "design_id status entered_at")
        .filter_by(user_id=user_id)
        .add_columns(Competition.theme, placement.label("placement"))
        .join(Competition)
    )


def _select_memberships(user_id: UUID, requester_id: UUID) -> Query:
    """Include a label only for the teacher who wrote it."""
    label = case((SchoolClass.teacher_id == requester_id, ClassMember.label))
    return (
        _select_columns(ClassMember, "status joined_at")
        .filter_by(user_id=user_id)
        .add_columns(SchoolClass.name.label("class_name"), label.label("teacher_label"))
        .join(SchoolClass)
    )


def _select_feedback(user_id: UUID) -> Query:
    query = _select_columns(AssignmentFeedback, "body sent_at").filter_by(user_id=user_id)
    return _add_challenge_title(query, AssignmentFeedback.challenge_id)


def _select_assignments(user_id: UUID) -> Query:
    query = _select_columns(Assignment, "due_date created_at withdrawn_at")
    return (
        _add_challenge_title(query, Assignment.challenge_id)
        .add_columns(SchoolClass.name.label("class_name"))
        .join(SchoolClass, SchoolClass.id == Challenge.class_id)
        .where(SchoolClass.teacher_id == user_id)
    )


def _select_reports(user_id: UUID, requester_id: UUID) -> Query:
    """Exclude reports about the requester, which a teacher must never learn of."""
    return _select_columns(Report, "target_type reason created_at").where(
        Report.reporter_id == user_id, Report.author_id != requester_id
    )


def _select_friends(user: User) -> Query:
    return select_friendships(load_viewer(user), User.display_name).where(
        Friendship.status == FriendshipStatus.ACCEPTED
    )


def _select_maze_challenges(user_id: UUID) -> Query:
    is_sent = MazeChallenge.from_user_id == user_id
    return (
        _select_columns(MazeChallenge, "maze_id status target_ms created_at")
        .add_columns(is_sent.label("is_sent"))
        .where(or_(is_sent, MazeChallenge.to_user_id == user_id))
    )
