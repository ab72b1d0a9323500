"""The `flask create-moderator` command."""

import pytest

from shapeshore.accounts.models import User
from tests.support import PASSWORD, count_rows

EMAIL = "moderator@example.com"


@pytest.fixture
def run_command(app, client):
    def run(*, email=EMAIL, name="Morgan", birth_year=1985, stdin=PASSWORD, is_prompted=False):
        arguments = [email, f"--display-name={name}", f"--birth-year={birth_year}"]
        if not is_prompted:
            arguments.append("--password-stdin")
        return app.test_cli_runner().invoke(args=["create-moderator", *arguments], input=stdin)

    return run


def log_in(client, password=PASSWORD):
    return client.post("/auth/login", json={"email": EMAIL, "password": password})


def test_created_account_logs_in_as_a_moderator(client, run_command):
    assert run_command(email=" Moderator@Example.com ").exit_code == 0

    assert log_in(client).json["user"]["role"] == "moderator"


def test_stdin_password_keeps_spaces_and_drops_the_line_ending(client, run_command):
    run_command(stdin=" spaced out \r\n")

    assert log_in(client, " spaced out ").status_code == 200


def test_prompted_password_is_confirmed_and_not_echoed(client, run_command):
    result = run_command(stdin=f"{PASSWORD}\n{PASSWORD}\n", is_prompted=True)

    assert PASSWORD not in result.output
    assert log_in(client).status_code == 200


@pytest.mark.parametrize(
    ("options", "field_name"),
    [
        ({"email": "not an address"}, "email"),
        ({"stdin": "short"}, "password"),
        ({"stdin": ""}, "password"),
        ({"name": "M"}, "displayName"),
        ({"name": "www.example.com"}, "displayName"),
        ({"birth_year": 2015}, "birthYear"),
        ({"birth_year": 2025}, "birthYear"),
        ({"birth_year": 2999}, "birthYear"),
    ],
)
def test_invalid_value_is_refused_in_one_line(app, run_command, options, field_name):
    result = run_command(**options)

    assert result.exit_code == 1
    assert result.output.startswith(f"Error: {field_name}: ")
    assert result.output.count("\n") == 1
    assert count_rows(app, User) == 0


def test_existing_account_is_not_promoted(account, run_command):
    result = run_command(email=account.user["email"])

    assert result.exit_code == 1
    assert account.get_user().json["role"] == "maker"
