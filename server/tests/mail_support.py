"""An SMTP server on a free local port, and access to the outbox."""

import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from sqlalchemy import select

from shapeshore.database import db
from shapeshore.mail.models import OutboxMessage

HOST = "127.0.0.1"


class SmtpServer:
    def __init__(self):
        with socket.create_server((HOST, 0)) as probe:
            self.port = probe.getsockname()[1]
        self.messages = []
        self.recipient_refusal = None
        self.controller = None

    def start(self):
        self.controller = Controller(self, hostname=HOST, port=self.port)
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.recipient_refusal:
            return self.recipient_refusal
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.original_content, policy=policy.default))
        return "250 OK"


def list_outbox(app):
    with app.app_context():
        return db.session.scalars(
            select(OutboxMessage).order_by(OutboxMessage.next_attempt_at)
        ).all()
