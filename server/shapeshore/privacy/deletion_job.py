"""Deletes closed accounts. Each batch commits, so an interrupted run resumes at the next one."""

from uuid import UUID

from flask import current_app
from sqlalchemy import delete, func, select, update

from shapeshore.accounts.models import User
from shapeshore.accounts.system_account import ensure_system_user
from shapeshore.database import db
from shapeshore.privacy.deletion_steps import Step, build_steps
from shapeshore.privacy.exports import delete_expired_exports
from shapeshore.privacy.job_lock import try_lock_job
from shapeshore.privacy.models import AccountDeletion


def run_pending_deletions() -> None:
    pending_ids = select(AccountDeletion.user_id).where(AccountDeletion.user_id.is_not(None))
    for user_id in filter(None, db.session.scalars(pending_ids).all()):
        try:
            with try_lock_job(user_id) as is_locked:
                if is_locked:
                    _delete_account(user_id)
        except Exception:
            # One account's failure must not block the others.
            current_app.logger.exception("Failed to delete the account with id %s", user_id)
        finally:
            db.session.rollback()


def _delete_account(user_id: UUID) -> None:
    ensure_system_user()
    steps = build_steps(user_id)
    remaining_count = sum(_count_rows(step) for step in steps)
    _record_progress(user_id, total_row_count=AccountDeletion.processed_row_count + remaining_count)
    delete_expired_exports()

    for step in steps:
        while keys := db.session.scalars(step.key_query.limit(step.batch_size)).all():
            step.process_batch(keys)
            processed_count = AccountDeletion.processed_row_count + len(keys)
            _record_progress(user_id, processed_row_count=processed_count)
            db.session.commit()

    # A row that was written after its step violates a foreign key here; the next run removes it.
    _record_progress(user_id, processed_row_count=0, total_row_count=None)
    db.session.execute(delete(User).filter_by(id=user_id))
    db.session.commit()


def _count_rows(step: Step) -> int:
    return db.session.scalars(select(func.count()).select_from(step.key_query.subquery())).one()


def _record_progress(user_id: UUID, **values: object) -> None:
    db.session.execute(update(AccountDeletion).filter_by(user_id=user_id).values(**values))
