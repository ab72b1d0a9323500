from datetime import timedelta

import pytest

from tests.admin_support import (
    create_template,
    find_template,
    get_audit_page,
    list_audit_actions,
    list_days,
    list_templates,
    put_schedule,
    put_template,
)
from tests.support import assert_error

pytestmark = pytest.mark.usefixtures("library")

TODAY = "2030-06-15"
NEW_CRITERIA = [
    {"text": "At least 5 blocks tall", "rule": {"type": "size", "axis": "height", "min": 9}},
    {"text": "One piece", "rule": {"type": "connected"}},
    {"text": "It looks cheerful", "rule": None},
]


@pytest.fixture
def template(moderator, challenge):
    return find_template(moderator, challenge["slug"])


def test_scheduled_challenge_opens_on_its_date(moderator, account, clock, library):
    put_schedule(moderator, "2030-06-25", create_template(moderator, title="Snow plough"))
    assert "Snow plough" not in account.list_challenges().text

    clock.shift(timedelta(days=10))
    library.run_job()

    assert account.list_challenges().json["today"]["title"] == "Snow plough"


def test_calendar_lists_seven_days_with_started_counts(moderator, account, challenge):
    account.create_design(challengeId=challenge["id"])

    days = list_days(moderator, "2030-06-14")

    assert [(day["isPast"], day["startedCount"]) for day in days[:2]] == [(True, 0), (False, 1)]
    assert days[1]["template"]["slug"] == challenge["slug"]
    assert [day["template"] for day in list_days(moderator, "2030-08-01")] == [None] * 7


@pytest.mark.parametrize("date", ["2030-06-14", "2031-06-17", "soon"])
def test_date_out_of_range_is_refused(moderator, template, date):
    assert_error(put_schedule(moderator, date, template), 422, "validation_failed")


def test_replaced_challenge_is_listed_only_for_those_who_started_it(
    moderator, account, other_account, challenge
):
    account.create_design(challengeId=challenge["id"])
    put_schedule(moderator, TODAY, create_template(moderator, title="Snow plough"))

    page = account.list_challenges().json

    assert page["today"]["title"] == "Snow plough"
    assert [item["id"] for item in page["classChallenges"]] == [challenge["id"]]
    assert challenge["id"] not in other_account.list_challenges().text


def test_replaced_challenge_accepts_work_that_was_never_uploaded(moderator, account, challenge):
    put_schedule(moderator, TODAY, create_template(moderator))

    response = account.put_submission(challenge, account.build_submission_body(challenge))

    assert response.json["xpAwarded"] == challenge["xpReward"]


def test_scheduling_the_replaced_template_again_reuses_its_challenge(
    moderator, account, challenge, template
):
    put_schedule(moderator, TODAY, create_template(moderator))
    put_schedule(moderator, TODAY, template)

    assert account.list_challenges().json["today"]["id"] == challenge["id"]


def test_edit_changes_no_submission(moderator, account, challenge, template):
    account.submit_challenge(challenge)
    before, xp = account.get_challenge(challenge["id"]).json, account.get_user().json["xp"]

    assert (
        put_template(moderator, template, difficulty="hard", criteria=NEW_CRITERIA).status_code
        == 200
    )

    assert account.get_challenge(challenge["id"]).json == before
    assert account.get_user().json["xp"] == xp


def test_submission_queued_before_two_edits_keeps_its_criteria(
    moderator, account, challenge, template
):
    body = account.build_submission_body(challenge)
    put_template(moderator, template, criteria=NEW_CRITERIA)
    put_template(moderator, template, criteria=[*NEW_CRITERIA, {"text": "Fun", "rule": None}])

    response = account.put_submission(challenge, body | {"ideaId": challenge["ideas"][0]["id"]})

    assert response.json["submission"]["hasStar"]
    assert account.get_challenge(challenge["id"]).json["criteria"] == challenge["criteria"]


def test_only_changed_criteria_get_new_ids(moderator, template):
    criteria = put_template(moderator, template, criteria=NEW_CRITERIA).json["criteria"]

    assert {item["id"] for item in criteria} & {"tall", "base", "cheerful"} == {"cheerful"}


def test_module_of_an_opened_challenge_is_locked(moderator, template):
    criteria = [{"text": text, "rule": None} for text in "abc"]

    response = put_template(moderator, template, module="shaper", criteria=criteria)

    assert_error(response, 409, "module_locked")
    assert (
        put_template(
            moderator, create_template(moderator), module="shaper", criteria=criteria
        ).json["module"]
        == "shaper"
    )


def test_loader_neither_overwrites_nor_retires_edited_templates(moderator, library):
    created = create_template(moderator, title="Snow plough")
    for slug in ("template-01", "template-02"):
        put_template(moderator, find_template(moderator, slug), title="Edited")
    library.write_template("template-01", title="From the file")
    (library.directory / "template-02.json").unlink()

    library.run_job()

    titles = [
        find_template(moderator, slug)["title"]
        for slug in (created["slug"], "template-01", "template-02")
    ]
    assert titles == ["Snow plough", "Edited", "Edited"]


def test_created_template_is_never_scheduled_automatically(moderator, library, clock):
    slug = create_template(moderator)["slug"]
    clock.shift(timedelta(days=7))

    library.run_job()

    assert slug not in {item.template.slug for item in library.load_schedule().values()}


@pytest.mark.parametrize(
    "overrides",
    [
        {"title": " "},
        {"brief": "a\x00"},
        {"criteria": NEW_CRITERIA[:2]},
        {"criteria": [*NEW_CRITERIA, {"text": "Words", "rule": {"type": "hasText"}}]},
        {"illustrationPath": f"/challenge-images/{'0' * 64}.png"},
        {"illustrationPath": "picture.png"},
    ],
)
def test_invalid_template_changes_nothing(moderator, template, overrides):
    templates = list_templates(moderator)

    assert_error(put_template(moderator, template, **overrides), 422, "validation_failed")
    assert list_templates(moderator) == templates


def test_each_change_is_audited_once(moderator):
    template = create_template(moderator, title="Snow plough")
    for _ in range(2):
        put_template(moderator, template, difficulty="hard")
        put_schedule(moderator, "2030-06-20", template)

    assert list_audit_actions(moderator) == ["schedule", "edit", "create"]
    entry = get_audit_page(moderator)["entries"][0]
    assert (entry["targetName"], entry["detail"]) == ("Snow plough", "2030-06-20")
