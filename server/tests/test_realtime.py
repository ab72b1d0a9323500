"""Real sockets, against gunicorn and a Celery worker that the module starts."""

import json
import os
import socket
import subprocess
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from threading import Event, Thread
from urllib.request import Request, urlopen

import pytest
from simple_websocket import Client, ConnectionClosed
from werkzeug.test import Client as WsgiClient
from werkzeug.wrappers import Response

from shapeshore.accounts.models import Role, User
from shapeshore.realtime.events import get_channel_name
from shapeshore.realtime.server import SocketLimitMiddleware
from tests.social_support import (
    create_shared_design,
    hide_design,
    list_notifications,
    put_comment,
    put_like,
    update_row,
)
from tests.test_deployment import run_python

SERVER_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_SECONDS = 30


class SocketClient:
    """Speaks the Socket.IO wire format: 40 connect, 42 event, 43 acknowledgement, 44 refusal."""

    def __init__(self, port, auth):
        self.websocket = Client.connect(
            f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket",
            headers={"Origin": "https://app.example"},
        )
        self.changes = []
        self.websocket.send(f"40{json.dumps(auth)}")
        self.connect_reply = self.receive_until("40", "44")

    def receive_until(self, *prefixes):
        while True:
            packet = self.websocket.receive(timeout=TIMEOUT_SECONDS)
            assert packet is not None, f"no packet with a prefix in {prefixes}"
            if packet.startswith("42"):
                self.changes.append(json.loads(packet[2:])[1])
            if packet.startswith(prefixes):
                return packet

    def send_message(self, name, message):
        self.websocket.send(f"421{json.dumps([name, message])}")
        return json.loads(self.receive_until("431")[3:])[0]

    def subscribe(self, design_id):
        return self.send_message("subscribe", {"designId": design_id})["isSubscribed"]

    def wait_for_change(self, change_type):
        while not (matches := [item for item in self.changes if item["type"] == change_type]):
            self.receive_until("42")
        return matches[0]

    def close(self):
        with suppress(ConnectionClosed, OSError):
            self.websocket.close()


@pytest.fixture(autouse=True)
def clock():
    """Use the real time, which the subprocesses check tokens against."""


@pytest.fixture(scope="module")
def port(app, environment):
    with ExitStack() as stack:

        def start_process(*arguments, **options):
            command = [sys.executable, "-m", *arguments]
            process = subprocess.Popen(
                command, env=os.environ | environment, cwd=SERVER_DIRECTORY, **options
            )
            stack.callback(process.wait)
            stack.callback(process.terminate)

        listener = stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        start_process(
            "gunicorn",
            f"--bind=fd://{listener.fileno()}",
            "--workers=2",
            "--graceful-timeout=1",
            pass_fds=[listener.fileno()],
        )
        start_process("celery", "--quiet", "--app", "shapeshore.worker", "worker", "--pool=solo")
        yield listener.getsockname()[1]


@pytest.fixture
def open_socket(app, client, port):
    with ExitStack() as stack:

        def open_client(auth):
            socket_client = SocketClient(port, auth)
            stack.callback(socket_client.close)
            return socket_client

        yield open_client


@pytest.fixture
def connect(open_socket):
    return lambda account: open_socket({"token": account.token})


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


def list_change_types(socket_client, account):
    """Return the types received so far. Events are ordered, so a later publish marks the end."""
    socket_client.changes[:] = [item for item in socket_client.changes if item["type"] != "gallery"]
    create_shared_design(account)
    socket_client.wait_for_change("gallery")
    return {change["type"] for change in socket_client.changes}


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 5}, {"token": "\ud800"}])
def test_connection_needs_a_valid_token(open_socket, auth):
    assert open_socket(auth).connect_reply == '44{"message":"unauthorized"}'


def test_revoked_token_is_refused(connect, account):
    account.send_request("POST", "/auth/logout")

    assert connect(account).connect_reply.startswith("44")


def test_subscribing_after_logout_disconnects(connect, account, design_id):
    socket_client = connect(account)
    account.send_request("POST", "/auth/logout")

    socket_client.websocket.send(f"42{json.dumps(['subscribe', {'designId': design_id}])}")

    assert socket_client.receive_until("41") == "41"


def test_like_reaches_subscribers_in_every_gunicorn_worker(connect, port, account, design_id):
    socket_clients = [connect(account) for _ in range(12)]
    assert all(socket_client.subscribe(design_id) for socket_client in socket_clients)
    request = Request(
        f"http://127.0.0.1:{port}/gallery/{design_id}/like",
        method="PUT",
        headers={"Authorization": f"Bearer {account.token}"},
    )

    urlopen(request, timeout=TIMEOUT_SECONDS).close()

    for socket_client in socket_clients:
        assert socket_client.wait_for_change("design") == {"type": "design", "id": design_id}


def test_worker_delivers_a_notification_to_its_recipient(
    connect, account, other_account, design_id
):
    socket_client = connect(account)

    put_comment(other_account, design_id)

    (notification,) = list_notifications(account)["notifications"]
    while {"type": "notification", "id": notification["id"]} not in socket_client.changes:
        socket_client.receive_until("42")


def test_unsubscribed_socket_gets_no_design_event(connect, account, other_account, design_id):
    socket_client = connect(other_account)
    socket_client.subscribe(design_id)
    socket_client.send_message("unsubscribe", {"designId": design_id})
    socket_client.changes.clear()

    put_like(other_account, design_id)

    assert "design" not in list_change_types(socket_client, account)


def test_hidden_design_cannot_be_subscribed_to(connect, account, other_account, design_id):
    hide_design(account, design_id)

    assert not connect(other_account).subscribe(design_id)


@pytest.mark.parametrize("message", [None, "text", {"designId": 5}, {"designId": "\0"}])
def test_malformed_subscription_is_refused(connect, account, message):
    assert connect(account).send_message("subscribe", message) == {"isSubscribed": False}


def test_report_event_reaches_moderators_only(
    connect, account, other_account, create_account, design_id
):
    moderator = create_account()
    update_row(moderator, User, moderator.user["id"], role=Role.MODERATOR)
    moderator_socket, maker_socket = connect(moderator), connect(account)

    report = {"targetType": "design", "targetId": design_id, "reason": "other"}
    other_account.send_request("POST", "/reports", json=report)

    assert moderator_socket.wait_for_change("moderation")
    assert "moderation" not in list_change_types(maker_socket, account)


def test_redis_indices_do_not_share_a_channel():
    assert get_channel_name("redis://host/1") != get_channel_name("redis://host/2")


def test_socket_limit_refuses_sockets_but_not_requests():
    socket_opened, socket_closed = Event(), Event()

    def serve_request(environ, start_response):
        if environ["PATH_INFO"] == "/socket.io/":
            socket_opened.set()
            socket_closed.wait(TIMEOUT_SECONDS)
        return Response()(environ, start_response)

    client = WsgiClient(SocketLimitMiddleware(serve_request, max_count=1))
    thread = Thread(target=client.get, args=["/socket.io/"])
    thread.start()
    socket_opened.wait(TIMEOUT_SECONDS)
    status_codes = [client.get(path).status_code for path in ("/socket.io/", "/health")]
    socket_closed.set()
    thread.join()

    assert [*status_codes, client.get("/socket.io/").status_code] == [503, 200, 200]


def test_writes_succeed_while_redis_does_not_answer(environment, account, other_account, design_id):
    script = f"""
from shapeshore import create_app
from tests.social_support import put_comment, put_like
from tests.support import Account
account = Account(create_app().test_client(), {other_account.token!r}, None)
print(put_like(account, {design_id!r}).status_code, put_comment(account, {design_id!r}).status_code)
"""

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        redis_url = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"
        process = run_python(environment | {"REDIS_URL": redis_url}, "-c", script)

    assert process.stdout.split() == ["200", "200"], process.stderr
    assert list_notifications(account)["unreadCount"] == 2
