from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest

from shapeshore.accounts.service import find_user_by_email
from shapeshore.xp.levels import LevelProgress, compute_level_progress
from shapeshore.xp.models import XpReason
from shapeshore.xp.service import award_xp
from tests.support import format_past_time, run_concurrently


def reach_daily_cap(account):
    results = [account.save_design().json for _ in range(5)]
    assert [result["xpAwarded"] for result in results] == [10] * 5
    return [result["design"] for result in results]


@pytest.mark.parametrize(
    ("xp", "expected"),
    [
        (0, LevelProgress(1, 0, 100)),
        (99, LevelProgress(1, 99, 100)),
        (100, LevelProgress(2, 0, 200)),
        (1000, LevelProgress(5, 0, 500)),
        (2799, LevelProgress(7, 699, 700)),
        (2800, LevelProgress(8, 0, 800)),
    ],
)
def test_level_curve(xp, expected):
    assert compute_level_progress(xp) == expected


def test_ledger_pays_each_source_once(app, account):
    with app.app_context():
        user = find_user_by_email(account.user["email"])
        award = (XpReason.FIRST_SAVE, uuid4(), 10, date(2030, 6, 15))

        assert [award_xp(user, *award), award_xp(user, *award), user.xp] == [10, 0, 10]


def test_first_save_returns_the_updated_user(account):
    result = account.save_design().json

    assert (result["xpAwarded"], result["user"]["xp"]) == (10, 10)
    assert result["user"] == account.get_user().json


def test_only_the_first_non_empty_save_pays(account):
    design_id = uuid4()

    responses = [
        account.save_design(design_id, baseRevision=revision, voxel_count=voxel_count)
        for revision, voxel_count in enumerate([0, 5, 0, 6])
    ]

    assert [response.json["xpAwarded"] for response in responses] == [0, 10, 0, 0]


def test_duplicate_never_pays(account):
    design = account.create_design(duplicateOfId=str(uuid4()))

    response = account.save_design(design["id"], baseRevision=1, voxel_count=11)

    assert response.json["user"]["xp"] == 0


def test_conflict_copy_never_pays(account):
    design = account.create_design(voxel_count=0)
    copy = account.save_design(design["id"]).json["conflictCopy"]

    response = account.save_design(copy["id"], baseRevision=1, voxel_count=11)

    assert response.json["user"]["xp"] == 0


def test_first_non_empty_save_pays_when_it_wins_a_conflict(account):
    design = account.create_design(voxel_count=0)

    result = account.save_design(design["id"], updatedAt=format_past_time(minutes=0)).json

    assert (result["outcome"], result["xpAwarded"]) == ("conflict_won", 10)


def test_deleting_a_design_neither_removes_xp_nor_resets_the_cap(account):
    account.delete_design(reach_daily_cap(account)[0]["id"])

    result = account.save_design().json

    assert (result["xpAwarded"], result["user"]["xp"]) == (0, 50)


def test_capped_design_does_not_pay_on_a_later_day(account, clock):
    reach_daily_cap(account)
    design = account.create_design()
    clock.shift(timedelta(days=1))

    assert account.save_design(design["id"], baseRevision=1, voxel_count=11).json["xpAwarded"] == 0


def test_device_clock_does_not_affect_the_cap(account):
    reach_daily_cap(account)

    assert account.save_design(updatedAt="2030-06-01T00:00:00Z").json["xpAwarded"] == 0


def test_concurrent_saves_respect_the_cap(account):
    bodies = [account.build_save_body() for _ in range(10)]

    responses = run_concurrently(lambda body: account.put_design(uuid4(), body), bodies)

    assert sum(response.json["xpAwarded"] for response in responses) == 50
    assert account.get_user().json["xp"] == 50


@pytest.mark.parametrize(
    ("time_zone", "day_start", "hour_count"),
    [
        ("Pacific/Kiritimati", "2030-07-01T10:00:00Z", 24),
        ("Pacific/Pago_Pago", "2030-07-01T11:00:00Z", 24),
        ("Europe/London", "2030-10-26T23:00:00Z", 25),
        ("Europe/London", "2031-03-30T00:00:00Z", 23),
    ],
)
def test_cap_resets_at_local_midnight(create_account, clock, time_zone, day_start, hour_count):
    clock.move_to(datetime.fromisoformat(day_start).timestamp())
    account = create_account(timeZone=time_zone)
    reach_daily_cap(account)

    clock.shift(timedelta(hours=hour_count, seconds=-1))
    assert account.save_design().json["xpAwarded"] == 0

    clock.shift(1)
    assert account.save_design().json["xpAwarded"] == 10


def count_paid_saves(account, save_count=6):
    return sum(account.save_design().json["xpAwarded"] > 0 for _ in range(save_count))


def test_switching_time_zone_back_and_forth_does_not_reset_the_cap(account):
    reach_daily_cap(account)

    for time_zone in ("Pacific/Kiritimati", "Etc/GMT+12", "UTC", "Pacific/Kiritimati"):
        assert account.update_user(timeZone=time_zone).json["timeZone"] == time_zone
        assert account.save_design().json["xpAwarded"] == 0


def test_switching_time_zone_keeps_the_rest_of_the_cap(account):
    count_paid_saves(account, 2)
    account.update_user(timeZone="Pacific/Kiritimati")

    assert count_paid_saves(account) == 3


def test_moving_to_an_earlier_date_does_not_pay_a_date_twice(create_account, clock):
    account = create_account(timeZone="Pacific/Kiritimati")
    reach_daily_cap(account)
    account.update_user(timeZone="Pacific/Pago_Pago")
    clock.shift(timedelta(hours=22))
    assert count_paid_saves(account) == 5

    clock.shift(timedelta(hours=2))

    assert count_paid_saves(account) == 0


def test_following_midnight_around_the_world_pays_each_date_once(account, clock):
    paid_count = 0
    for hour in range(12, 12 + 72, 3):
        # In this zone the date changes within three hours.
        offset = (21 - hour + 11) % 24 - 11
        account.update_user(timeZone=f"UTC{offset:+}")
        paid_count += count_paid_saves(account, 2)
        clock.shift(timedelta(hours=3))

    # The 72 hours overlap four dates in UTC.
    assert paid_count <= 4 * 5


def test_new_time_zone_applies_from_the_next_day(account, clock):
    reach_daily_cap(account)
    account.update_user(timeZone="Asia/Tokyo")
    clock.shift(timedelta(hours=12))
    reach_daily_cap(account)

    clock.shift(timedelta(hours=15, seconds=-1))
    assert account.save_design().json["xpAwarded"] == 0

    clock.shift(1)
    assert account.save_design().json["xpAwarded"] == 10


def test_celebrated_level_is_clamped_to_the_level(account):
    assert account.update_user(celebratedLevel=10**20).json["celebratedLevel"] == 1


def test_level_up_leaves_the_celebrated_level_behind(account, challenge):
    reach_daily_cap(account)

    user = account.submit_challenge(challenge).json["user"]

    assert (user["level"], user["celebratedLevel"]) == (2, 1)


def test_celebrated_level_never_falls(account, challenge):
    reach_daily_cap(account)
    account.submit_challenge(challenge)
    account.update_user(celebratedLevel=2)

    assert account.update_user(celebratedLevel=1).json["celebratedLevel"] == 2
