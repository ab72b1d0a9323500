"""Adds messages to the outbox, in the caller's transaction."""

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.jobs import enqueue_after_commit
from shapeshore.mail.models import OutboxMessage

DELIVERY_TASK_NAME = "mail.deliver"


def enqueue_mail(user: User, subject: str, body: str) -> None:
    """Send a plain-text message to `user`, an email account, after the transaction commits."""
    # A header has one line, and `subject` can contain a user's text.
    one_line_subject = " ".join(subject.split())
    db.session.add(
        OutboxMessage(user_id=user.id, recipient=user.email, subject=one_line_subject, body=body)
    )
    enqueue_after_commit(DELIVERY_TASK_NAME)
