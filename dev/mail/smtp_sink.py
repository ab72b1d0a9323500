"""Accepts mail at SMTP_URL, prints each message and delivers none."""

import os
from email import message_from_bytes, policy
from threading import Event
from urllib.parse import urlsplit

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class PrintingHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        print(f"To: {message['To']}\nSubject: {message['Subject']}\n\n{message.get_content()}")
        return "250 OK"


if __name__ == "__main__":
    url = urlsplit(os.environ["SMTP_URL"])
    Controller(PrintingHandler(), hostname=url.hostname, port=url.port).start()
    Event().wait()
