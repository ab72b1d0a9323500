"""The `flask create-moderator` command."""

import sys
from typing import Any

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError

from shapeshore.accounts.age import MIN_TEACHER_AGE
from shapeshore.accounts.models import Role
from shapeshore.accounts.schemas import SignUpRequestSchema
from shapeshore.errors import ApiError
from shapeshore.moderation import accounts


@click.command("create-moderator")
@click.argument("email")
@click.option("--display-name", prompt=True, help="Shown on the moderator's comments and designs.")
@click.option("--birth-year", prompt=True, type=int, help="A moderator must be an adult.")
@click.option("--time-zone", default="UTC", show_default=True, help="IANA name.")
@click.option("--password-stdin", is_flag=True, help="Read the password from standard input.")
@with_appcontext
def create_moderator(
    email: str, display_name: str, birth_year: int, time_zone: str, password_stdin: bool
) -> None:
    """Create a moderator account that signs in with EMAIL."""
    values = {
        "email": email,
        "password": _read_password(password_stdin),
        "displayName": display_name,
        "birthYear": birth_year,
        # The year of the 18th birthday is accepted; the operator vouches for the date.
        "hasHadBirthday": True,
        "role": Role.TEACHER,
        "timeZone": time_zone,
    }
    try:
        moderator = accounts.create_moderator(SignUpRequestSchema().load(values))
    except ValidationError as error:
        field_errors = {name: messages[0] for name, messages in error.messages_dict.items()}
        raise click.ClickException(_format_field_errors(field_errors)) from error
    except ApiError as error:
        age_error = {"birthYear": f"Age must be at least {MIN_TEACHER_AGE}, got year {birth_year}."}
        raise click.ClickException(_format_field_errors(error.field_errors or age_error)) from error
    click.echo(f"Created moderator {moderator.email} with id {moderator.id}.")


def _read_password(is_from_stdin: bool) -> str:
    # There is no --password option, because arguments appear in process lists and shell history.
    if is_from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(click.prompt("Password", hide_input=True, confirmation_prompt=True))


def _format_field_errors(field_errors: dict[str, Any]) -> str:
    return " ".join(f"{name}: {message}" for name, message in field_errors.items())
