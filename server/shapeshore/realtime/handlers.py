"""Handlers of the messages that a client sends."""

from uuid import UUID

from flask import session
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import ConnectionRefusedError, disconnect, join_room, leave_room, rooms
from jwt import PyJWTError

from shapeshore.accounts.sessions import SESSION_ID_CLAIM, resume_session
from shapeshore.errors import NotFoundError
from shapeshore.realtime.events import (
    EVERYONE_ROOM,
    MODERATORS_ROOM,
    get_design_room,
    get_user_room,
)
from shapeshore.visibility.lookups import get_visible_design
from shapeshore.visibility.viewer import Viewer, load_viewer

MAX_ROOMS_PER_SOCKET = 50


def authenticate_socket(auth: object = None) -> None:
    # Flask-SocketIO keeps one `session` per socket, in memory.
    session["login_session_id"] = _decode_session_id(auth)
    viewer = _find_viewer()
    if viewer is None:
        raise ConnectionRefusedError("unauthorized")
    join_room(EVERYONE_ROOM)
    join_room(get_user_room(viewer.id))
    if viewer.is_moderator:
        join_room(MODERATORS_ROOM)


def subscribe_to_design(message: object = None) -> dict[str, bool]:
    """Join a design's room. The result is sent as the message's acknowledgement."""
    viewer = _find_viewer()
    if viewer is None:
        disconnect()
        return {"isSubscribed": False}
    design_id = _parse_design_id(message)
    if design_id is None or len(rooms()) >= MAX_ROOMS_PER_SOCKET:
        return {"isSubscribed": False}
    try:
        get_visible_design(viewer, design_id)
    except NotFoundError:
        return {"isSubscribed": False}
    join_room(get_design_room(design_id))
    return {"isSubscribed": True}


def unsubscribe_from_design(message: object = None) -> dict[str, bool]:
    if design_id := _parse_design_id(message):
        leave_room(get_design_room(design_id))
    return {"isSubscribed": False}


def _find_viewer() -> Viewer | None:
    session_id = session.get("login_session_id")
    login_session = resume_session(session_id) if session_id else None
    return load_viewer(login_session.user) if login_session else None


def _decode_session_id(auth: object) -> UUID | None:
    try:
        return UUID(decode_token(_get_string(auth, "token"))[SESSION_ID_CLAIM])
    except (JWTExtendedException, PyJWTError, KeyError, ValueError):
        return None


def _parse_design_id(message: object) -> UUID | None:
    try:
        return UUID(_get_string(message, "designId"))
    except ValueError:
        return None


def _get_string(message: object, key: str) -> str:
    value = message.get(key) if isinstance(message, dict) else None
    return value if isinstance(value, str) else ""
