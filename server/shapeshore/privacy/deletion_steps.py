"""What an account's deletion removes or rewrites, in order.

A table needs a step unless its reference to the user has ON DELETE CASCADE.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, delete, exists, func, select, update
from sqlalchemy.orm import InstrumentedAttribute, aliased

from shapeshore.accounts.models import User
from shapeshore.accounts.system_account import SYSTEM_USER_ID
from shapeshore.audit.models import AuditEntry
from shapeshore.challenges.models import ChallengeSubmission
from shapeshore.classes.models import SchoolClass
from shapeshore.comments.models import Comment
from shapeshore.competitions.models import CompetitionEntry
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot, DesignTombstone
from shapeshore.gallery.models import PopularRanking
from shapeshore.likes.models import Like
from shapeshore.maze_challenges.models import MazeChallenge
from shapeshore.maze_runs.models import MazeRating, MazeRun
from shapeshore.mazes.models import Maze, MazeTombstone
from shapeshore.media import storage
from shapeshore.media.models import Media
from shapeshore.notifications.models import Notification
from shapeshore.privacy.class_deletion import delete_class
from shapeshore.privacy.counters import withdraw_likes, withdraw_maze_activity
from shapeshore.privacy.stored_responses import erase_remix_credits
from shapeshore.reports.models import Report, ReportStatus
from shapeshore.sync.models import Mutation

BATCH_SIZE = 100
# Deleting one maze cascades to all of its runs.
MAZE_BATCH_SIZE = 5
_NIL_ID = UUID(int=0)

Column = InstrumentedAttribute[Any]


@dataclass(frozen=True)
class Step:
    """`process_batch` must remove its keys from the result of `key_query`."""

    key_query: Select[Any]
    process_batch: Callable[[Sequence[Any]], None]
    batch_size: int = BATCH_SIZE


def build_steps(user_id: UUID) -> list[Step]:
    return [
        Step(select(SchoolClass.id).filter_by(teacher_id=user_id), _delete_classes, batch_size=1),
        *_build_activity_steps(user_id),
        *_build_report_steps(user_id),
        *_build_reference_steps(user_id),
        *_build_content_steps(user_id),
    ]


def _build_activity_steps(user_id: UUID) -> list[Step]:
    """The user's contributions to the totals of other users' designs and mazes."""
    run_maze_ids = select(MazeRun.maze_id).filter_by(user_id=user_id).correlate(None)
    rated_maze_ids = select(MazeRating.maze_id).filter_by(user_id=user_id)
    withdraw_from_mazes = partial(withdraw_maze_activity, user_id)
    return [
        Step(select(Like.design_id).filter_by(user_id=user_id), partial(withdraw_likes, user_id)),
        # A friend's stored result describes the sender of the challenge that it answered.
        _build_update_step(
            MazeRun.id,
            MazeRun.maze_id.in_(run_maze_ids)
            & MazeRun.response_body["mazeChallenge"].cast(Text).contains(str(user_id)),
            response_body=MazeRun.response_body.concat({"mazeChallenge": None}),
        ),
        Step(run_maze_ids.distinct(), withdraw_from_mazes, MAZE_BATCH_SIZE),
        Step(rated_maze_ids, withdraw_from_mazes, MAZE_BATCH_SIZE),
        _build_delete_step(MazeChallenge.id, MazeChallenge.to_user_id == user_id),
        _build_delete_step(Notification.id, Notification.actor_id == user_id),
    ]


def _build_report_steps(user_id: UUID) -> list[Step]:
    """An open report stays in the moderators' queue, without its reporter."""
    other = aliased(Report)
    is_transferred = exists().where(
        other.reporter_id == SYSTEM_USER_ID,
        other.target_type == Report.target_type,
        other.target_id == Report.target_id,
    )
    is_reporter = Report.reporter_id == user_id
    return [
        _build_update_step(
            Report.id,
            is_reporter & (Report.status == ReportStatus.OPEN) & ~is_transferred,
            reporter_id=SYSTEM_USER_ID,
        ),
        _build_delete_step(Report.id, is_reporter),
        _build_delete_step(Report.id, Report.author_id == user_id),
        _build_update_step(
            Report.id, Report.decided_by_user_id == user_id, decided_by_user_id=None
        ),
    ]


def _build_reference_steps(user_id: UUID) -> list[Step]:
    """Rows that stay, and lose their reference to the user or to the user's content."""
    target_ids = [
        select(key).where(owner_id == user_id)
        for key, owner_id in (
            (User.id, User.id),
            (Design.id, Design.owner_id),
            (DesignTombstone.design_id, DesignTombstone.owner_id),
            (Maze.id, Maze.owner_id),
            (MazeTombstone.maze_id, MazeTombstone.owner_id),
            (Comment.id, Comment.author_id),
            (CompetitionEntry.id, CompetitionEntry.user_id),
        )
    ]
    return [
        _build_update_step(AuditEntry.id, AuditEntry.actor_id == user_id, actor_id=None),
        *(
            _build_update_step(AuditEntry.id, AuditEntry.target_id.in_(ids), target_id=None)
            for ids in target_ids
        ),
        Step(select(Design.id).filter_by(remix_of_author_id=user_id), _clear_remix_credits),
        # A takedown stays in force.
        *(
            _build_update_step(
                model.id, model.hidden_by_user_id == user_id, hidden_by_user_id=SYSTEM_USER_ID
            )
            for model in (Design, Maze, Comment, CompetitionEntry)
        ),
    ]


def _build_content_steps(user_id: UUID) -> list[Step]:
    media_keys = select(Media.key).filter_by(owner_id=user_id)
    return [
        _build_delete_step(Comment.id, Comment.author_id == user_id),
        _build_delete_step(CompetitionEntry.id, CompetitionEntry.user_id == user_id),
        _build_delete_step(ChallengeSubmission.id, ChallengeSubmission.user_id == user_id),
        _build_delete_step(Maze.id, Maze.owner_id == user_id, MAZE_BATCH_SIZE),
        _build_delete_step(DesignSnapshot.id, DesignSnapshot.scene_file_key.in_(media_keys)),
        Step(select(Design.id).filter_by(owner_id=user_id), _delete_designs),
        Step(media_keys, _delete_media),
        _build_delete_step(Mutation.mutation_id, Mutation.user_id == user_id),
    ]


def _build_delete_step(
    key: Column, condition: ColumnElement[bool], batch_size: int = BATCH_SIZE
) -> Step:
    def delete_rows(keys: Sequence[Any]) -> None:
        statement = delete(key.class_).where(key.in_(keys), condition)
        db.session.execute(statement.execution_options(synchronize_session=False))

    return Step(select(key).where(condition), delete_rows, batch_size)


def _build_update_step(key: Column, condition: ColumnElement[bool], **values: object) -> Step:
    def update_rows(keys: Sequence[Any]) -> None:
        statement = update(key.class_).where(key.in_(keys), condition).values(**values)
        db.session.execute(statement.execution_options(synchronize_session=False))

    return Step(select(key).where(condition), update_rows)


def _delete_classes(class_ids: Sequence[UUID]) -> None:
    for class_id in class_ids:
        delete_class(db.session.get_one(SchoolClass, class_id))


def _clear_remix_credits(remix_ids: Sequence[UUID]) -> None:
    erase_remix_credits(remix_ids)
    db.session.execute(
        update(Design).where(Design.id.in_(remix_ids)).values(remix_of_author_id=None)
    )


def _delete_designs(design_ids: Sequence[UUID]) -> None:
    """Also blank their ids in stored rankings, whose cursors rely on unchanged positions."""
    shared_ids = select(Design.id).where(Design.id.in_(design_ids), Design.shared_at.is_not(None))
    unnested_ids = select(func.unnest(PopularRanking.design_ids))
    for design_id in db.session.scalars(shared_ids.where(Design.id.in_(unnested_ids))).all():
        db.session.execute(
            update(PopularRanking)
            .where(func.array_position(PopularRanking.design_ids, design_id).is_not(None))
            .values(design_ids=func.array_replace(PopularRanking.design_ids, design_id, _NIL_ID))
        )
    db.session.execute(delete(Design).where(Design.id.in_(design_ids)))


def _delete_media(keys: Sequence[str]) -> None:
    """Unlink before the commit, so that an interruption leaves no file without a row."""
    db.session.execute(delete(Media).where(Media.key.in_(keys)))
    for key in keys:
        storage.get_file_path(key).unlink(missing_ok=True)
