from datetime import timedelta

import pytest

from shapeshore.admin.tasks import send_moderator_digests
from tests.competition_support import close_entries, get_current_competition
from tests.mail_support import list_outbox
from tests.moderation_support import create_shared_design, send_report


@pytest.fixture
def run_job(app, moderator, clock):
    def run_after(**delay):
        clock.shift(timedelta(**delay))
        with app.app_context():
            send_moderator_digests.run()
        return list_outbox(app)

    return run_after


@pytest.fixture
def report_design(account, other_account, clock):
    def send_new_report():
        clock.shift(timedelta(seconds=1))
        send_report(other_account, "design", create_shared_design(account, title="Secret fort"))

    return send_new_report


def test_nothing_is_sent_when_nothing_waits(run_job):
    assert run_job(days=2) == []


def test_digest_has_counts_and_no_user_text(run_job, report_design, moderator, account):
    report_design()
    close_entries(moderator, get_current_competition(moderator))

    (message,) = run_job(minutes=1)

    assert message.recipient == moderator.user["email"]
    assert "Reported items to review: 1\n    Competitions to judge: 1" in message.body
    assert "Secret fort" not in message.body
    assert account.user["displayName"] not in message.body


def test_new_report_waits_for_the_hour_to_pass(run_job, report_design):
    report_design()
    run_job(minutes=1)
    report_design()

    assert len(run_job(minutes=59)) == 1
    assert len(run_job(minutes=1)) == 2


def test_old_report_causes_a_daily_reminder(run_job, report_design):
    report_design()
    run_job(minutes=1)

    assert len(run_job(hours=23)) == 1
    assert len(run_job(hours=1)) == 2
