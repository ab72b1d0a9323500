"""Mounts the Socket.IO server on the application."""

from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO
from werkzeug.exceptions import ServiceUnavailable

from shapeshore.realtime import handlers
from shapeshore.realtime.events import get_channel_name

# Each socket holds one of gunicorn's threads; see `threads` in gunicorn.conf.py.
MAX_SOCKETS_PER_PROCESS = 400
MAX_MESSAGE_BYTES = 4096
SOCKET_PATH = "/socket.io"


class SocketLimitMiddleware:
    """Refuses sockets past `max_count`, so that threads remain for HTTP requests."""

    def __init__(self, wsgi_app: WSGIApplication, max_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = BoundedSemaphore(max_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            return ServiceUnavailable()(environ, start_response)
        try:
            # This call returns when the socket closes.
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release()


def init_socket_server(app: Flask) -> None:
    socket_server = SocketIO(
        app,
        path=SOCKET_PATH,
        async_mode="threading",
        # Keeps one client's subscribe and unsubscribe messages in order.
        async_handlers=False,
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # The credential is a token and not a cookie, so a foreign origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        message_queue=app.config["REDIS_URL"],
        channel=get_channel_name(app.config["REDIS_URL"]),
    )
    socket_server.on_event("connect", handlers.authenticate_socket)
    socket_server.on_event("subscribe", handlers.subscribe_to_design)
    socket_server.on_event("unsubscribe", handlers.unsubscribe_from_design)
    app.wsgi_app = SocketLimitMiddleware(app.wsgi_app, MAX_SOCKETS_PER_PROCESS)  # type: ignore[method-assign]
