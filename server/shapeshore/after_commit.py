"""Runs Redis calls after a commit, on a thread of their own, so that no write waits for Redis."""

import logging
import time
from collections.abc import Callable, Hashable
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from shapeshore.database import db

# Bounds the backlog while Redis is unresponsive.
MAX_QUEUE_SECONDS = 5
_CALLBACKS_KEY = "after_commit_callbacks"

_logger = logging.getLogger(__name__)
# One thread keeps the calls in commit order. It starts on first use, which is after a fork.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="after-commit")


def call_after_commit(function: Callable[..., object], *arguments: Hashable) -> None:
    """Call `function`, without an application context, if the current transaction commits.

    Equal calls in one transaction run once. A failure is logged and not retried.
    """
    callbacks = db.session.info.setdefault(_CALLBACKS_KEY, {})
    callbacks[function, arguments] = partial(function, *arguments)


@event.listens_for(db.session, "after_commit")
def _submit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    deadline = time.monotonic() + MAX_QUEUE_SECONDS
    for callback in session.info.pop(_CALLBACKS_KEY, {}).values():
        _executor.submit(_run_callback, callback, deadline)


@event.listens_for(db.session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_CALLBACKS_KEY, None)


def _run_callback(callback: Callable[[], object], deadline: float) -> None:
    if time.monotonic() > deadline:
        _logger.warning("Dropped %r after %d s in the queue.", callback, MAX_QUEUE_SECONDS)
        return
    try:
        callback()
    except Exception as error:
        _logger.warning("%r failed: %r", callback, error)
