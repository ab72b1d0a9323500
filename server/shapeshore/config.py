"""Flask configuration, read from environment variables."""

from collections.abc import Mapping
from email.utils import parseaddr
from pathlib import Path
from typing import Any
from urllib.parse import unquote, urlsplit

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "MEDIA_DIRECTORY",
    "SMTP_URL",
    "MAIL_SENDER",
)
MAX_JSON_BODY_BYTES = 256 * 1024
SMTP_PORTS_BY_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
REDIS_CLIENT_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}


class ConfigurationError(SystemExit):
    """A missing or malformed setting. As a SystemExit it prints one line and no traceback."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(
            f"Missing required environment variables: {', '.join(missing_names)}."
        )
    if not environment["REDIS_URL"].startswith(("redis://", "rediss://")):
        raise ConfigurationError("REDIS_URL must have the form redis://host:port/database.")

    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "REDIS_URL": environment["REDIS_URL"],
        "REDIS_CLIENT_OPTIONS": REDIS_CLIENT_OPTIONS,
        "MEDIA_DIRECTORY": Path(environment["MEDIA_DIRECTORY"]).resolve(),
        "CHALLENGE_CONTENT_DIRECTORY": Path(__file__).parent / "challenges",
        "STARTER_DIRECTORY": Path(__file__).parent / "starters",
        "TRUSTED_PROXY_COUNT": _parse_proxy_count(environment.get("TRUSTED_PROXY_COUNT") or "0"),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "PROPAGATE_EXCEPTIONS": False,
        **_parse_smtp_url(environment["SMTP_URL"]),
        "MAIL_DEFAULT_SENDER": environment["MAIL_SENDER"],
        "CONTACT_EMAIL": _parse_contact_email(
            environment.get("CONTACT_EMAIL") or environment["MAIL_SENDER"]
        ),
        "CORS_ORIGINS": _parse_list(environment.get("CORS_ORIGINS", "")),
        "CORS_EXPOSE_HEADERS": ["ETag", "Retry-After"],
        "CORS_MAX_AGE": 7200,
        "SQLALCHEMY_DATABASE_URI": _parse_database_url(environment["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c statement_timeout=10s"},
        },
        # Expiry is stored on the session row, so that it can slide without a new token.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        "JWT_DECODE_LEEWAY": 60,
        # A Redis outage degrades rate limits to per-process counters; it never fails a request.
        "RATELIMIT_STORAGE_URI": environment["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": dict(REDIS_CLIENT_OPTIONS),
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_SWALLOW_ERRORS": True,
    }


def _parse_database_url(value: str) -> URL:
    # The value is omitted from the message because it can contain a password.
    error = ConfigurationError("DATABASE_URL must have the form postgresql://user@host/database.")
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        raise error from None
    if url.get_backend_name() not in {"postgres", "postgresql"}:
        raise error
    return url.set(drivername="postgresql+psycopg")


def _parse_smtp_url(value: str) -> dict[str, Any]:
    error = ConfigurationError(
        "SMTP_URL must have the form scheme://user:password@host:port, "
        f"with a scheme among {', '.join(SMTP_PORTS_BY_SCHEME)}."
    )
    try:
        url = urlsplit(value)
        default_port = SMTP_PORTS_BY_SCHEME[url.scheme]
        port = url.port or default_port
    except (KeyError, ValueError):
        raise error from None
    if not url.hostname:
        raise error
    return {
        "MAIL_SERVER": url.hostname,
        "MAIL_PORT": port,
        "MAIL_USE_SSL": url.scheme == "smtps",
        "MAIL_USE_TLS": url.scheme == "smtp+starttls",
        "MAIL_USERNAME": unquote(url.username or ""),
        "MAIL_PASSWORD": unquote(url.password or ""),
    }


def _parse_contact_email(value: str) -> str:
    _, address = parseaddr(value)
    if "@" not in address:
        raise ConfigurationError(
            f"CONTACT_EMAIL, or else MAIL_SENDER, must be an email address, got {value!r}."
        )
    return address


def _parse_proxy_count(value: str) -> int:
    if not value.isdecimal():
        raise ConfigurationError(f"TRUSTED_PROXY_COUNT must be an integer >= 0, got {value!r}.")
    return int(value)


def _parse_list(value: str) -> list[str]:
    return [item.strip() for item in value.split(",") if item.strip()]
