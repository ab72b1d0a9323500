import pytest

from shapeshore.accounts.time_zones import resolve_time_zone
from tests.support import build_sign_up_body


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Europe/London", "Europe/London"),
        ("GMT+01:00", "Etc/GMT-1"),
        ("-0800", "Etc/GMT+8"),
        ("UTC+5:45", "Etc/GMT-6"),
        ("GMT+99:00", "UTC"),
        ("Europe", "UTC"),
        ("", "UTC"),
    ],
)
def test_device_zone_resolves_to_an_iana_name(name, expected):
    assert resolve_time_zone(name) == expected


@pytest.mark.parametrize("name", ["GMT+01:00", "Mars/Olympus"])
def test_zone_that_is_not_iana_does_not_block_sign_up(client, name):
    assert client.post("/auth/signup", json=build_sign_up_body(timeZone=name)).status_code == 201
