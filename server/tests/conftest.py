"""Fixtures. DATABASE_URL must name a disposable database: every test empties its tables."""

import os
import shutil
from datetime import UTC, datetime
from itertools import count
from threading import Event
from uuid import uuid4

import flask_migrate
import pytest
import time_machine
from sqlalchemy import event

from shapeshore import create_app
from shapeshore.accounts import passwords
from shapeshore.after_commit import call_after_commit
from shapeshore.database import db
from shapeshore.mazes import starters as maze_starters
from shapeshore.realtime.events import EventPublisher
from shapeshore.starters.service import IS_LOADED_KEY
from tests.assignment_support import Classroom
from tests.challenge_support import Library
from tests.class_support import create_class, create_teacher, join_class
from tests.moderation_support import make_moderator
from tests.support import Account, build_sign_up_body

START_TIME = datetime(2030, 6, 15, 12, tzinfo=UTC)


@pytest.fixture(scope="session")
def environment(tmp_path_factory, worker_id):
    # Each xdist worker needs its own stores, such as DATABASE_URL_gw0.
    suffix = "" if worker_id == "master" else f"_{worker_id}"
    return {
        "DATABASE_URL": os.environ.get(f"DATABASE_URL{suffix}", ""),
        "REDIS_URL": os.environ.get(f"REDIS_URL{suffix}", ""),
        # The tests of delivery replace the port with that of their own server.
        "SMTP_URL": "smtp://127.0.0.1:2525",
        "MAIL_SENDER": "Shapeshore <hello@example.com>",
        "SECRET_KEY": "a-test-secret-that-is-at-least-32-bytes",
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
    }


@pytest.fixture(scope="session", autouse=True)
def fast_password_hashing():
    """Use bcrypt's lowest cost; at the real one, sign-ups take most of the suite's time."""
    context = passwords._context.copy(bcrypt_sha256__rounds=4)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(passwords, "_context", context)
        yield


@pytest.fixture(scope="session")
def app(environment):
    app = create_app(environment)
    # The gallery starts empty; test_starters.py clears this flag.
    app.extensions[IS_LOADED_KEY] = True
    app.extensions[maze_starters.IS_LOADED_KEY] = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def clock():
    """Freeze time at START_TIME; tests advance it with `shift` or `move_to`."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


def create_empty_client(app):
    """A client of an empty server, with its own address so that rate limits never carry over."""
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    shutil.rmtree(app.config["MEDIA_DIRECTORY"], ignore_errors=True)
    client = app.test_client(use_cookies=False)
    client.environ_base["REMOTE_ADDR"] = uuid4().hex
    return client


@pytest.fixture
def client(app):
    return create_empty_client(app)


@pytest.fixture
def create_account(client):
    indices = count()

    def create(**overrides):
        body = build_sign_up_body(email=f"maker{next(indices)}@example.com", **overrides)
        response = client.post("/auth/signup", json=body)
        assert response.status_code == 201, response.json
        return Account(client, response.json["token"], response.json["user"])

    return create


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def other_account(create_account):
    return create_account()


@pytest.fixture
def moderator(create_account):
    return make_moderator(create_account())


@pytest.fixture
def teacher(client):
    return create_teacher(client)


@pytest.fixture
def school_class(teacher):
    return create_class(teacher)


@pytest.fixture
def student(client, school_class):
    """A class account in `school_class`."""
    return join_class(client, school_class)


@pytest.fixture
def classmate(client, school_class):
    return join_class(client, school_class)


@pytest.fixture
def library(app, client, tmp_path, monkeypatch):
    """32 test templates, in place of the library that ships with the server."""
    monkeypatch.setitem(app.config, "CHALLENGE_CONTENT_DIRECTORY", tmp_path)
    return Library(app, tmp_path)


@pytest.fixture
def classroom(client, library):
    return Classroom(client)


@pytest.fixture
def assignment(classroom):
    return classroom.create_assignment()


@pytest.fixture
def challenge(library, account):
    """Today's challenge, which is easy."""
    return account.list_challenges().json["today"]


@pytest.fixture
def past_challenges(library, account):
    return account.list_challenges().json["past"]


@pytest.fixture
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture
def statements(engine):
    """The SQL statements executed during the test, in order."""
    recorded = []

    def record_statement(connection, cursor, statement, *args):
        recorded.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield recorded
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def published_events(app, monkeypatch):
    """A function that returns the (type, room, id) of each socket event committed from now on."""
    recorded = []
    monkeypatch.setattr(EventPublisher, "publish_event", lambda _, *event: recorded.append(event))

    def wait_for_events():
        queue_drained = Event()
        with app.app_context():
            call_after_commit(queue_drained.set)
            db.session.commit()
        assert queue_drained.wait(timeout=10)
        return recorded

    return wait_for_events
