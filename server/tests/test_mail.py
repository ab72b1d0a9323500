from datetime import timedelta

import pytest

from shapeshore.accounts.models import User
from shapeshore.config import ConfigurationError, load_config
from shapeshore.database import db
from shapeshore.mail.delivery import deliver_due_messages
from shapeshore.mail.service import enqueue_mail
from tests.class_support import create_class, create_teacher
from tests.mail_support import SmtpServer, list_outbox
from tests.social_support import update_row


@pytest.fixture
def smtp_server(app, monkeypatch):
    server = SmtpServer()
    monkeypatch.setattr(app.extensions["mail"], "port", server.port)
    server.start()
    yield server
    server.stop()


def add_message(app, account, subject="Hello"):
    with app.app_context():
        enqueue_mail(db.session.get(User, account.user["id"]), subject, "Body")
        db.session.commit()


def deliver_messages(app):
    with app.app_context():
        deliver_due_messages()


def test_message_is_delivered_once(app, account, smtp_server):
    add_message(app, account)

    deliver_messages(app)
    deliver_messages(app)

    assert [message["To"] for message in smtp_server.messages] == [account.user["email"]]


def test_message_is_delivered_after_an_outage(app, account, smtp_server, clock):
    smtp_server.stop()
    add_message(app, account)
    for _ in range(10):
        deliver_messages(app)
        clock.shift(timedelta(minutes=15))

    smtp_server.start()
    deliver_messages(app)

    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize(("reply", "expected_count"), [("451 Later", 1), ("550 No mailbox", 0)])
def test_only_a_permanent_refusal_ends_retries(app, account, smtp_server, reply, expected_count):
    smtp_server.recipient_refusal = reply
    add_message(app, account)

    deliver_messages(app)

    assert len(list_outbox(app)) == expected_count


def test_subject_stays_one_header(app, account, smtp_server):
    add_message(app, account, "Zoë's <b>class</b>\r\nBcc: other@example.com")

    deliver_messages(app)

    [message] = smtp_server.messages
    assert message["Subject"] == "Zoë's <b>class</b> Bcc: other@example.com"
    assert message["Bcc"] is None


@pytest.mark.parametrize("email", ["zoë@example.com", f"a@{'ü' * 60}.com"], ids=["local", "domain"])
def test_unencodable_address_does_not_block_the_outbox(app, client, account, smtp_server, email):
    teacher = create_teacher(client)
    update_row(teacher, User, teacher.user["id"], email=email)
    create_class(teacher)
    add_message(app, account)

    deliver_messages(app)

    assert [message["To"] for message in smtp_server.messages] == [account.user["email"]]
    assert len(list_outbox(app)) == 0


def test_new_class_is_mailed_without_its_join_code(app, client, smtp_server):
    school_class = create_class(create_teacher(client), name="=Year 4/<b>")

    deliver_messages(app)

    [message] = smtp_server.messages
    assert message.get_content_type() == "text/plain"
    assert "=Year 4/<b>" in message.get_content()
    assert school_class["joinCode"] not in message.get_content()


def test_smtp_url_gives_the_connection_settings(environment):
    config = load_config(environment | {"SMTP_URL": "smtp+starttls://a%40b:p%2F@mail.example.com"})
    names = ["MAIL_SERVER", "MAIL_PORT", "MAIL_USE_TLS", "MAIL_USERNAME", "MAIL_PASSWORD"]
    assert [config[name] for name in names] == ["mail.example.com", 587, True, "a@b", "p/"]


@pytest.mark.parametrize("url", ["mail.example.com", "smtp://", "smtp://example.com:port"])
def test_malformed_smtp_url_is_refused(environment, url):
    with pytest.raises(ConfigurationError, match="SMTP_URL"):
        load_config(environment | {"SMTP_URL": url})
