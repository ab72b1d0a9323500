"""Drains the outbox. Each message is delivered at least once."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from flask import current_app
from flask_mail import Message, sanitize_address
from sqlalchemy import select

from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.mail.connection import VerifiedConnection
from shapeshore.mail.models import OutboxMessage

MAX_RETRY_DELAY_MINUTES = 15
MIN_PERMANENT_REPLY_CODE = 500
NON_ASCII_ADDRESS_REPLY = (553, b"Non-ASCII addresses are not permitted")

_logger = logging.getLogger(__name__)


def deliver_due_messages() -> None:
    """Stop at the first failure, so that an unresponsive server costs one timeout per run."""
    while message := _lock_next_message():
        try:
            _send_message(message)
        except OSError as error:
            # The text of an SMTP error can contain the recipient's address.
            _logger.warning("Message %s was not delivered: %s", message.id, type(error).__name__)
            if not _is_permanent_refusal(error):
                _schedule_retry(message)
                db.session.commit()
                return
        db.session.delete(message)
        db.session.commit()


def _lock_next_message() -> OutboxMessage | None:
    return db.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= get_current_time())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _send_message(message: OutboxMessage) -> None:
    _check_recipient(message.recipient)
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(message.subject, [message.recipient], message.body))


def _check_recipient(recipient: str) -> None:
    """Refuse an address that has no ASCII form, as a server without SMTPUTF8 does."""
    try:
        sanitize_address(recipient)
    except UnicodeError as error:
        raise SMTPRecipientsRefused({recipient: NON_ASCII_ADDRESS_REPLY}) from error


def _is_permanent_refusal(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        code >= MIN_PERMANENT_REPLY_CODE for code, _ in error.recipients.values()
    )


def _schedule_retry(message: OutboxMessage) -> None:
    delay_minutes = min(2**message.attempt_count, MAX_RETRY_DELAY_MINUTES)
    message.attempt_count += 1
    message.next_attempt_at = get_current_time() + timedelta(minutes=delay_minutes)
