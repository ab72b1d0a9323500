"""Connects Flask-JWT-Extended to login sessions."""

from typing import Any, cast
from uuid import UUID

import flask_jwt_extended
from flask import Response

from shapeshore.accounts import sessions
from shapeshore.accounts.models import LoginSession, User
from shapeshore.api.error_handlers import build_error_response
from shapeshore.errors import ApiError
from shapeshore.extensions import jwt
from shapeshore.suspensions.errors import find_suspension_error


def get_current_session() -> LoginSession:
    """Return the session of a request that passed `jwt_required`."""
    return cast(LoginSession, flask_jwt_extended.get_current_user())


def get_current_user() -> User:
    return get_current_session().user


@jwt.user_lookup_loader
def _load_session(header: dict[str, Any], claims: dict[str, Any]) -> LoginSession | None:
    session_id = claims.get(sessions.SESSION_ID_CLAIM)
    return sessions.resume_session(UUID(session_id)) if session_id else None


@jwt.user_lookup_error_loader
def _build_revoked_response(header: dict[str, Any], claims: dict[str, Any]) -> Response:
    """The token's signature is valid, so its holder may learn of the account's suspension."""
    return _build_challenge_response(find_suspension_error(UUID(claims["sub"]), 401))


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.expired_token_loader
def _build_unauthorized_response(*details: object) -> Response:
    return _build_challenge_response()


def _build_challenge_response(error: ApiError | None = None) -> Response:
    response = build_error_response(error or ApiError(401, "unauthorized", "Please sign in again."))
    response.headers["WWW-Authenticate"] = "Bearer"
    return response
