import json
import time

import pytest

from shapeshore.comments.presets import PRESET_BODIES
from shapeshore.errors import ApiError
from shapeshore.text_filter import check_text_fields, is_text_allowed
from tests.support import assert_error, build_sign_up_body

MESSAGE = "Please change some words and try again"


def list_strings(value):
    if isinstance(value, dict | list):
        items = value.values() if isinstance(value, dict) else value
        return [text for item in items for text in list_strings(item)]
    return [value] if isinstance(value, str) else []


@pytest.mark.parametrize(
    "text",
    [
        *("cockpit", "Scunthorpe", "class", "assembly", "120 x 80 x 45", "120x80x45mm", "Uranus"),
        *("my pen is red", "it's hit the wall", "who're you", "kung-fu", "blue tit", "shiitake"),
        *("45s", "455 blocks", "1 2 3 4 5 6 7 8 9 10", "1000000", "3.14159265358", "2026-2027"),
        *("11/01/2027", "100 200 300", "I love it.Me too", "*wow*", "👍🏽", "שלום", "Привет", ""),
        *PRESET_BODIES.values(),
    ],
)
def test_innocent_text_is_allowed(text):
    assert is_text_allowed(text)


@pytest.mark.parametrize(
    "text",
    [
        *("shit", "SHIT!", "shït", "sh\u200bit", "s h i t", "s.h.i.t", "sh it", "$h1t", "sh*t"),
        *("shiiiit", "\uff53hit", "sh\u0456t", "BigAss", "big_ass", "a55", "f**k", "cockpit shit"),
        *("you are a t w a t", "kill yourself", "🖕🏽"),
    ],
)
def test_profanity_is_refused_however_it_is_disguised(text):
    assert not is_text_allowed(text)


@pytest.mark.parametrize(
    "text",
    [
        *("https://example.test", "www.example", "Example.COM", "example dot com", "ex.am/ple"),
        *("robin@example.test", "robin at gmail", "07700 900123", "+44 (0)7700-900-123"),
        *("555-0123", "@robin_makes", "zero seven seven zero zero nine zero zero one two three"),
    ],
)
def test_contact_details_are_refused(text):
    assert not is_text_allowed(text)


def test_every_text_in_the_challenge_library_is_allowed(app):
    paths = list(app.config["CHALLENGE_CONTENT_DIRECTORY"].glob("library/*.json"))
    texts = [text for path in paths for text in list_strings(json.loads(path.read_text("utf-8")))]

    assert texts
    assert [text for text in texts if not is_text_allowed(text)] == []


@pytest.mark.parametrize(
    "unit", ["a", "s ", "a.", "a@", "1", "1 ", "1x", "a*", "000 ", "(", "dot "]
)
def test_repetitive_text_does_not_backtrack(unit):
    start_time = time.process_time()

    is_text_allowed(unit * 50_000 + "z")

    # Linear matching takes under a second; quadratic matching would take minutes.
    assert time.process_time() - start_time < 10


def test_refusal_names_each_refused_field():
    with pytest.raises(ApiError) as raised:
        check_text_fields({"title": "Rocket", "description": "shit", "tags": ["space", "shit"]})

    assert raised.value.message == MESSAGE
    assert raised.value.field_errors == {"description": MESSAGE, "tags": MESSAGE}


@pytest.mark.parametrize("name", ["Sh1t Robin", "Shapeshore", "Shape Sh0re team"])
def test_rude_or_reserved_display_name_is_refused(client, name):
    response = client.post("/auth/signup", json=build_sign_up_body(displayName=name))

    assert_error(response, 422, "text_rejected")
    assert response.json["fieldErrors"] == {"displayName": MESSAGE}


def test_refused_reflection_can_be_corrected(account, challenge):
    body = account.build_submission_body(challenge, reflection={"presetIds": [], "text": "shit"})
    assert_error(account.put_submission(challenge, body), 422, "text_rejected")

    body["reflection"]["text"] = "It was tricky"

    assert account.put_submission(challenge, body).status_code == 200


def test_draft_title_is_not_filtered(account):
    assert account.save_design(title="shit").status_code == 200
