from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import func, select

from shapeshore.database import db


@contextmanager
def try_lock_job(job_id: UUID) -> Iterator[bool]:
    """Yield whether this worker got the job's lock, which PostgreSQL releases if the worker dies.

    The lock has its own connection, so that it outlasts the session's commits.
    """
    lock_key = int.from_bytes(job_id.bytes[:8], "big", signed=True)
    with db.engine.begin() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))
