"""Settings, migrations, the worker and outages of the services that the server depends on."""

import os
import socket
import subprocess
import sys
from pathlib import Path

import pytest
from flask import request
from flask_migrate.cli import db as migration_commands

from shapeshore import create_app
from shapeshore.config import REQUIRED_VARIABLES, ConfigurationError, load_config
from tests.support import assert_error

SERVER_DIRECTORY = Path(__file__).parent.parent


def run_python(environment, *arguments):
    """Use a new process, because the limiter and Celery keep module-level state."""
    return subprocess.run(
        [sys.executable, *arguments],
        env=os.environ | environment,
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=120,
    )


@pytest.fixture
def closed_port():
    """A port that this process has reserved but does not listen on."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_variable_has_no_default(environment, name):
    with pytest.raises(ConfigurationError, match=name):
        load_config(environment | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "shapeshore"),
        ("DATABASE_URL", "sqlite://"),
        ("REDIS_URL", "localhost"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_malformed_variable_is_named(environment, name, value):
    with pytest.raises(ConfigurationError, match=name):
        load_config(environment | {name: value})


def test_missing_variable_prints_one_line(environment):
    arguments = ("-m", "flask", "--app", "shapeshore", "db", "upgrade")

    process = run_python(environment | {"SECRET_KEY": ""}, *arguments)

    assert process.returncode == 1
    assert process.stderr == "Missing required environment variables: SECRET_KEY.\n"


def test_migrations_match_the_models(app):
    with app.app_context():
        result = app.test_cli_runner().invoke(migration_commands, ["check"])

    assert result.exit_code == 0, result.output


def test_cors_allows_only_the_listed_origins(environment):
    app = create_app(environment | {"CORS_ORIGINS": "https://a.example, https://b.example"})

    allowed_origins = [
        app.test_client().get("/me", headers={"Origin": origin}).access_control_allow_origin
        for origin in ("https://b.example", "https://c.example")
    ]

    assert allowed_origins == ["https://b.example", None]


def test_cors_is_off_by_default(client):
    response = client.get("/health", headers={"Origin": "https://a.example"})

    assert response.access_control_allow_origin is None


@pytest.mark.parametrize(("proxy_count", "expected"), [("0", "127.0.0.1"), ("1", "192.0.2.2")])
def test_forwarded_address_is_read_only_from_trusted_proxies(environment, proxy_count, expected):
    app = create_app(environment | {"TRUSTED_PROXY_COUNT": proxy_count})
    app.add_url_rule("/address", "address", lambda: request.remote_addr)

    response = app.test_client().get(
        "/address", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"}
    )

    assert response.text == expected


def test_health_is_503_while_the_database_is_down(environment, closed_port):
    app = create_app(environment | {"DATABASE_URL": f"postgresql://127.0.0.1:{closed_port}/none"})

    assert_error(app.test_client().get("/health"), 503, "service_unavailable")


def test_login_and_save_work_while_redis_is_down(environment, account, closed_port):
    script = f"""
from shapeshore import create_app
from tests.support import PASSWORD, Account
client = create_app().test_client()
credentials = {{"email": {account.user["email"]!r}, "password": PASSWORD}}
print(client.post("/auth/login", json=credentials | {{"password": "incorrect"}}).status_code)
account = Account(client, **client.post("/auth/login", json=credentials).json)
print(account.save_design().status_code)
"""

    process = run_python(
        environment | {"REDIS_URL": f"redis://127.0.0.1:{closed_port}"}, "-c", script
    )

    assert process.stdout.split() == ["401", "200"], process.stderr


def test_every_scheduled_task_runs_in_the_worker_app(environment, client):
    script = """
from shapeshore.worker import app
for entry in app.conf.beat_schedule.values():
    print(app.tasks[entry["task"]].apply().state)
"""

    process = run_python(environment, "-c", script)

    assert process.returncode == 0, process.stderr
    assert set(process.stdout.split()) == {"SUCCESS"}, process.stderr
