from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import update

from shapeshore.challenges.models import Challenge
from shapeshore.database import db
from tests.support import run_concurrently

pytestmark = pytest.mark.usefixtures("library")


def list_slugs(library):
    return [challenge.template.slug for challenge in library.load_schedule().values()]


def run_job_weekly(library, clock, day_count):
    for _ in range(0, day_count, 7):
        library.run_job()
        clock.shift(timedelta(days=7))


@pytest.mark.parametrize("time_zone", ["UTC", "Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_new_installation_has_31_days_of_different_templates(create_account, time_zone):
    page = create_account(timeZone=time_zone).list_challenges().json
    challenges = [page["today"], *page["past"]]

    today = date.fromisoformat(page["today"]["date"])
    assert [item["date"] for item in challenges[:31]] == [
        str(today - timedelta(days=offset)) for offset in range(31)
    ]
    assert len({item["slug"] for item in challenges}) == len(challenges)


def test_job_fills_the_next_7_days(library):
    library.run_job()

    assert list(library.load_schedule())[-8:] == [f"2030-06-{day}" for day in range(15, 23)]


def test_repeated_job_changes_nothing(library):
    library.run_job()
    ids = [challenge.id for challenge in library.load_schedule().values()]

    library.run_job()

    assert [challenge.id for challenge in library.load_schedule().values()] == ids


def test_job_keeps_a_challenge_that_a_moderator_set(app, library):
    library.run_job()
    today_challenge = library.load_schedule()["2030-06-15"]
    with app.app_context():
        statement = update(Challenge).filter_by(date=date(2030, 6, 18))
        db.session.execute(statement.values(template_id=today_challenge.template_id))
        db.session.commit()

    library.run_job()

    assert library.load_schedule()["2030-06-18"].template_id == today_challenge.template_id


def test_template_returns_only_after_every_other_one(library, clock):
    run_job_weekly(library, clock, 70)

    slugs = list_slugs(library)

    assert {len(set(slugs[start : start + 32])) for start in range(len(slugs) - 31)} == {32}


def test_new_template_is_scheduled_next(library, clock):
    library.run_job()
    library.write_template("zebra-crossing")
    clock.shift(timedelta(days=1))

    library.run_job()

    assert list_slugs(library)[-1] == "zebra-crossing"


def test_deleted_template_is_not_scheduled_again(library, challenge, clock):
    (library.directory / f"{challenge['slug']}.json").unlink()

    run_job_weekly(library, clock, 42)

    assert list_slugs(library).count(challenge["slug"]) == 1


def test_request_fills_the_days_that_a_stopped_worker_missed(account, challenge, clock):
    clock.shift(timedelta(days=20))

    page = account.list_challenges().json

    assert page["today"]["date"] == "2030-07-05"
    assert [item["date"] for item in page["past"]][:20] == [
        str(date(2030, 7, 4) - timedelta(days=offset)) for offset in range(20)
    ]


def test_concurrent_requests_and_jobs_make_one_schedule(account, library):
    calls = [library.run_job, lambda: account.list_challenges().json["today"]["id"]] * 4

    results = run_concurrently(lambda call: call(), calls)

    assert set(results) == {None, str(library.load_schedule()["2030-06-15"].id)}
    assert len(set(list_slugs(library)[:32])) == 32


@pytest.mark.parametrize(
    ("time_zone", "day_start", "hour_count", "expected_dates"),
    [
        ("Pacific/Kiritimati", "2030-07-01T10:00:00Z", 24, ["2030-07-02", "2030-07-03"]),
        ("Pacific/Pago_Pago", "2030-07-01T11:00:00Z", 24, ["2030-07-01", "2030-07-02"]),
        ("Europe/London", "2030-10-26T23:00:00Z", 25, ["2030-10-27", "2030-10-28"]),
        ("Europe/London", "2031-03-30T00:00:00Z", 23, ["2031-03-30", "2031-03-31"]),
    ],
)
def test_challenge_changes_at_local_midnight(
    create_account, clock, time_zone, day_start, hour_count, expected_dates
):
    clock.move_to(datetime.fromisoformat(day_start).timestamp())
    account = create_account(timeZone=time_zone)

    clock.shift(timedelta(hours=hour_count, seconds=-1))
    date_before = account.list_challenges().json["today"]["date"]
    clock.shift(1)

    assert [date_before, account.list_challenges().json["today"]["date"]] == expected_dates
