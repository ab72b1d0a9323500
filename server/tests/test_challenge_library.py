from itertools import pairwise

import pytest

from shapeshore.challenges.models import ChallengeImage, ChallengeTemplate
from shapeshore.challenges.template_files import (
    InvalidTemplateError,
    list_template_paths,
    read_template_file,
)
from tests.challenge_support import IMAGE, build_criteria, build_template
from tests.support import assert_error, build_image, count_rows


def test_every_shipped_template_is_valid(app):
    paths = list_template_paths(app.config["CHALLENGE_CONTENT_DIRECTORY"])

    assert len([read_template_file(path) for path in paths]) >= 31


def test_shipped_library_has_an_easy_challenge_at_least_every_fourth_day(account):
    page = account.list_challenges().json
    challenges = [page["today"], *page["past"]]

    indices = [index for index, item in enumerate(challenges) if item["difficulty"] == "easy"]

    assert indices[0] == 0
    assert max(second - first for first, second in pairwise([*indices, 31])) <= 4


def test_shipped_library_starts_with_blocker_and_mixes_modules(account):
    page = account.list_challenges().json
    modules = [item["module"] for item in (page["today"], *page["past"])]

    assert modules[0] == "blocker"
    for start in range(len(modules) - 13):
        assert set(modules[start : start + 14]) == {"blocker", "shaper", "character"}


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"slug": "another"}, "slug"),
        ({"title": "x" * 33}, "title"),
        ({"difficulty": "extreme"}, "difficulty"),
        ({"xpReward": 500}, "xpReward"),
        ({"exportScale": "5"}, "exportScale"),
        ({"ideas": []}, "ideas"),
        ({"discussionQuestions": ["Why?"]}, "discussionQuestions"),
        ({"person": {"portraitId": "unknown", "label": "A", "quote": "B"}}, "unknown.png"),
        ({"image": b"not an image"}, "bookend.png"),
        ({"criteria": [1, 2, 3]}, "criteria"),
        ({"criteria": build_criteria(first_id="base")}, "unique"),
        ({"criteria": build_criteria({"type": "beauty"})}, "type"),
        ({"criteria": build_criteria({"type": "size", "min": 1})}, "axis"),
        ({"criteria": build_criteria({"type": "voxelCount"})}, "min, max"),
        ({"criteria": build_criteria({"type": "voxelCount", "min": 9, "max": 8})}, "min <= max"),
        ({"criteria": build_criteria({"type": "connected", "min": 1})}, "parameters"),
        ({"criteria": build_criteria({"type": "flatBase", "minArea": 1.5})}, "minArea"),
        ({"criteria": build_criteria({"type": "hasText"})}, "rule types"),
        ({"criteria": build_criteria({"type": "shapeUsed", "shape": "egg", "min": 1})}, "shape"),
        ({"criteria": build_criteria({"type": "partUsed", "kind": "hair"})}, "parameters"),
    ],
)
def test_invalid_template_names_its_fault(library, overrides, expected_message):
    with pytest.raises(InvalidTemplateError, match=expected_message):
        read_template_file(library.write_template("bookend", **overrides))


def test_every_template_field_is_served(challenge):
    expected = build_template(challenge["slug"], curriculumTag="Tag 0")
    del expected["person"]["portraitId"]
    del challenge["person"]["portraitPath"]

    assert {name: challenge[name] for name in expected} == expected


def test_loading_twice_adds_no_rows(app, library):
    library.run_job()
    library.run_job()

    assert (count_rows(app, ChallengeTemplate), count_rows(app, ChallengeImage)) == (32, 1)


def test_updated_file_reaches_a_scheduled_challenge(account, library, challenge):
    library.write_template(challenge["slug"], title="Corrected")

    library.run_job()

    assert account.get_challenge(challenge["id"]).json["title"] == "Corrected"


def test_first_request_of_a_process_loads_an_updated_file(app, account, library, challenge):
    library.write_template(challenge["slug"], title="Corrected")
    del app.extensions["is_challenge_library_loaded"]

    assert account.list_challenges().json["today"]["title"] == "Corrected"


def test_updated_file_changes_no_submission(account, library, challenge):
    account.submit_challenge(challenge)
    before = account.get_challenge(challenge["id"]).json, account.list_submissions().json
    library.write_template(
        challenge["slug"],
        difficulty="hard",
        curriculumTag=challenge["curriculumTag"],
        criteria=build_criteria(first_id="renamed"),
    )

    library.run_job()

    assert (account.get_challenge(challenge["id"]).json, account.list_submissions().json) == before
    assert account.get_user().json["xp"] == 50


def test_invalid_file_is_logged_and_keeps_its_row(account, library, challenge, caplog):
    (library.directory / f"{challenge['slug']}.json").write_text("{")

    library.run_job()

    assert challenge["slug"] in caplog.text
    assert account.get_challenge(challenge["id"]).json == challenge


def test_challenge_of_a_deleted_file_stays_open(account, library, challenge):
    (library.directory / f"{challenge['slug']}.json").unlink()

    library.run_job()

    assert account.submit_challenge(challenge).status_code == 200


def test_images_are_public_and_immutable(client, challenge):
    for path in (challenge["illustrationPath"], challenge["person"]["portraitPath"]):
        response = client.get(path)

        assert (response.mimetype, response.data) == ("image/png", IMAGE)
        assert "immutable" in response.headers["Cache-Control"]


def test_replaced_illustration_gets_a_new_path(client, account, library, challenge):
    library.write_template(challenge["slug"], image=build_image((8, 8)))

    library.run_job()

    path = account.get_challenge(challenge["id"]).json["illustrationPath"]
    assert client.get(path).data == build_image((8, 8))
    assert client.get(challenge["illustrationPath"]).data == IMAGE


@pytest.mark.parametrize("content_hash", ["0" * 64, "%00", "bookend"])
def test_unknown_image_is_404(client, content_hash):
    assert_error(client.get(f"/challenge-images/{content_hash}.png"), 404, "not_found")
