from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support import assert_error, assert_field_error

pytestmark = pytest.mark.usefixtures("library")


def advance_days(account, clock, day_count):
    """Make a request each day, which keeps the session and the schedule current."""
    for _ in range(day_count):
        clock.shift(timedelta(days=1))
        account.list_challenges(limit=1)


def list_past_ids(account, slug):
    return [item["id"] for item in account.list_challenges().json["past"] if item["slug"] == slug]


@pytest.mark.parametrize(
    ("local_date", "expected"),
    [("2030-06-14", "2030-06-14"), ("9999-12-31", "2030-06-15"), ("0001-01-01", "2030-06-14")],
)
def test_local_date_is_clamped(account, local_date, expected):
    assert account.list_challenges(localDate=local_date).json["today"]["date"] == expected


@pytest.mark.parametrize(
    ("name", "value"), [("localDate", "2030-02-30"), ("cursor", "-1"), ("limit", 0), ("limit", 51)]
)
def test_invalid_parameter_is_refused(account, name, value):
    assert_field_error(account.list_challenges(**{name: value}), name)


@pytest.mark.parametrize("cursor", ["", "0", "9" * 18])
def test_cursor_outside_the_calendar_returns_the_first_page(account, past_challenges, cursor):
    assert account.list_challenges(cursor=cursor).json["past"] == past_challenges


def test_pages_cover_the_past_once(account, past_challenges):
    first_page = account.list_challenges(limit=20).json
    last_page = account.list_challenges(limit=20, cursor=first_page["nextCursor"]).json

    assert first_page["past"] + last_page["past"] == past_challenges
    assert last_page["nextCursor"] is None


def test_difficulty_sets_the_reward(past_challenges):
    rewards = {(item["difficulty"], item["xpReward"]) for item in past_challenges}

    assert rewards == {("easy", 50), ("medium", 100), ("hard", 150)}


def test_repeated_template_is_listed_once_by_its_newest_date(account, challenge, clock):
    advance_days(account, clock, 33)

    past = account.list_challenges().json["past"]

    assert (past[0]["slug"], past[0]["date"]) == (challenge["slug"], "2030-07-17")
    assert len({item["slug"] for item in past}) == len(past) == 31


@pytest.mark.parametrize("day_count", [32, 33])
def test_submitted_challenge_stays_listed_when_its_template_returns(
    account, challenge, clock, day_count
):
    account.submit_challenge(challenge)

    advance_days(account, clock, day_count)

    assert list_past_ids(account, challenge["slug"]) == [challenge["id"]]


def test_challenge_in_progress_stays_listed_when_its_template_returns(account, challenge, clock):
    account.create_design(challengeId=challenge["id"])

    advance_days(account, clock, 33)

    assert list_past_ids(account, challenge["slug"]) == [challenge["id"]]


def test_another_users_submission_is_not_shown(account, other_account, challenge):
    other_account.submit_challenge(challenge)

    assert account.list_challenges().json["today"]["submission"] is None


def test_query_count_does_not_depend_on_the_page(account, past_challenges, statements):
    for challenge in past_challenges[:5]:
        account.submit_challenge(challenge)
    query_counts = []

    for limit in (1, 50):
        statements.clear()
        account.list_challenges(limit=limit)
        account.list_submissions(limit=limit)
        account.list_xp_history(limit=limit)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


def test_future_and_unknown_challenges_are_404(account, library, challenge):
    for challenge_id in (library.get_tomorrow_challenge()["id"], uuid4()):
        assert_error(account.get_challenge(challenge_id), 404, "not_found")
