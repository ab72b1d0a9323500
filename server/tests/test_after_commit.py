from threading import Event

import pytest
from sqlalchemy import select

from shapeshore.after_commit import call_after_commit
from shapeshore.database import db


@pytest.fixture(autouse=True)
def transaction(app):
    with app.app_context():
        db.session.execute(select(1))
        yield


def commit_and_wait():
    finished = Event()
    call_after_commit(finished.set)
    db.session.commit()
    assert finished.wait(timeout=5)


def test_equal_calls_run_once_and_in_order():
    values = []
    for value in (1, 2, 1):
        call_after_commit(values.append, value)

    commit_and_wait()

    assert values == [1, 2]


def test_rollback_discards_calls_even_after_a_released_savepoint():
    values = []
    call_after_commit(values.append, 1)
    db.session.begin_nested().commit()
    db.session.rollback()

    commit_and_wait()

    assert values == []


def test_failure_does_not_stop_later_calls():
    values = []
    call_after_commit(int, "not a number")
    call_after_commit(values.append, 1)

    commit_and_wait()

    assert values == [1]
