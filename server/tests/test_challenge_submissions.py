from uuid import uuid4

import pytest

from shapeshore.badges.models import BadgeAward
from shapeshore.challenges import submissions
from shapeshore.challenges.models import ChallengeSubmission
from shapeshore.designs.models import DesignSnapshot
from tests.challenge_support import build_criteria
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently


def build_results(*criterion_ids):
    return [{"criterionId": criterion_id, "isMet": True} for criterion_id in criterion_ids]


def test_submission_is_stored_and_pays_the_reward(account, challenge):
    reflection = {"presetIds": ["proud"], "text": "It stands!"}
    body = account.build_submission_body(challenge, ideaId="cat", reflection=reflection)

    result = account.put_submission(challenge, body).json

    assert result["submission"] == {
        "challengeId": challenge["id"],
        "designId": body["designId"],
        "results": body["results"],
        "hasStar": True,
        "ideaId": "cat",
        "reflection": reflection,
        "submittedAt": "2030-06-15T12:00:00.000Z",
    }
    assert (result["xpAwarded"], result["user"]["xp"]) == (50, 50)
    assert account.list_challenges().json["today"]["submission"] == result["submission"]


def test_unmet_criterion_pays_in_full_without_a_star(account, challenge):
    result = account.submit_challenge(challenge, is_met=False).json

    assert (result["xpAwarded"], result["submission"]["hasStar"]) == (50, False)


def test_results_are_stored_in_the_order_of_the_criteria(account, challenge):
    response = account.submit_challenge(
        challenge, results=build_results("cheerful", "tall", "base")
    )

    assert response.json["submission"]["results"] == build_results("tall", "base", "cheerful")


def test_repeated_mutation_returns_the_first_response(account, challenge):
    body = account.build_submission_body(challenge)

    responses = [account.put_submission(challenge, body).json for _ in range(2)]

    assert responses[0] == responses[1]
    assert account.get_user().json["xp"] == 50


def test_concurrent_repeats_all_succeed_and_pay_once(account, challenge):
    body = account.build_submission_body(challenge)

    responses = run_concurrently(lambda body: account.put_submission(challenge, body), [body] * 8)

    assert {response.status_code for response in responses} == {200}
    assert account.get_user().json["xp"] == 50


def test_one_of_several_concurrent_submissions_is_accepted(account, challenge):
    bodies = [account.build_submission_body(challenge) for _ in range(8)]

    responses = run_concurrently(lambda body: account.put_submission(challenge, body), bodies)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert account.get_user().json["xp"] == 50


def test_one_design_sent_to_several_challenges_at_once_pays_once(account, past_challenges):
    design_id = account.create_design()["id"]

    responses = run_concurrently(
        lambda challenge: account.submit_challenge(challenge, designId=design_id),
        past_challenges[:6],
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_failure_after_the_xp_award_stores_nothing(app, account, challenge, monkeypatch):
    record_metrics = submissions.record_metrics

    def record_metrics_and_raise(*arguments):
        record_metrics(*arguments)
        raise RuntimeError("injected failure")

    monkeypatch.setattr(submissions, "record_metrics", record_metrics_and_raise)

    assert account.submit_challenge(challenge).status_code == 500
    assert account.get_user().json["xp"] == 0
    for model in (ChallengeSubmission, DesignSnapshot, BadgeAward):
        assert count_rows(app, model) == 0


def test_mutation_id_of_another_challenge_is_refused(account, challenge, past_challenges):
    body = account.build_submission_body(challenge)
    account.put_submission(challenge, body)

    assert_error(account.put_submission(past_challenges[0], body), 409, "mutation_id_reused")


def test_second_submission_is_refused(account, challenge):
    account.submit_challenge(challenge)

    assert_error(account.submit_challenge(challenge), 409, "already_submitted")


def test_deleting_the_design_does_not_allow_a_second_submission(account, challenge):
    account.delete_design(account.submit_challenge(challenge).json["submission"]["designId"])

    assert_error(account.submit_challenge(challenge), 409, "already_submitted")


def test_design_answers_one_challenge(account, challenge, past_challenges):
    design_id = account.submit_challenge(challenge).json["submission"]["designId"]

    response = account.submit_challenge(past_challenges[0], designId=design_id)

    assert_error(response, 409, "design_already_submitted")


def test_unknown_design_and_another_users_design_are_refused(account, other_account, challenge):
    for design_id in (str(uuid4()), other_account.create_design()["id"]):
        response = account.submit_challenge(challenge, designId=design_id)

        assert_error(response, 404, "design_not_found")


def test_empty_design_is_refused(account, challenge):
    design_id = account.create_design(voxel_count=0)["id"]

    assert_error(account.submit_challenge(challenge, designId=design_id), 422, "design_empty")


def test_design_of_another_module_is_refused(account, library, challenge):
    criteria = build_criteria()
    # The library skips a template with a rule that its module lacks, such as flatBase in Shaper.
    criteria[1]["rule"] = {"type": "size", "axis": "width", "min": 5}
    library.write_template(challenge["slug"], module="shaper", criteria=criteria)
    library.run_job()

    assert_error(account.submit_challenge(challenge), 422, "wrong_module")


def test_future_challenge_is_refused(account, library, challenge):
    response = account.submit_challenge(library.get_tomorrow_challenge())

    assert_error(response, 409, "challenge_not_open")


def test_unknown_challenge_is_404(account, challenge):
    assert_error(account.submit_challenge(challenge | {"id": uuid4()}), 404, "not_found")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("results", []),
        ("results", build_results("tall", "base")),
        ("results", build_results("tall", "base", "other")),
        ("results", build_results("tall", "base", "cheerful", "cheerful")),
        ("results", [{"criterionId": "tall", "isMet": "true"}]),
        ("ideaId", "unknown"),
        ("reflection", {"presetIds": ["unknown"], "text": ""}),
        ("reflection", {"presetIds": [], "text": "x" * 201}),
        ("reflection", {"presetIds": [], "text": "\0"}),
        ("reflection", None),
        ("hasStar", True),
    ],
)
def test_invalid_field_is_refused(account, challenge, field_name, value):
    assert_field_error(account.submit_challenge(challenge, **{field_name: value}), field_name)


def test_submissions_are_listed_newest_first_across_pages(account, past_challenges):
    for challenge in past_challenges[:3]:
        account.submit_challenge(challenge)

    first_page = account.list_submissions(limit=2).json
    last_page = account.list_submissions(cursor=first_page["nextCursor"]).json

    names = ("title", "illustrationPath", "xpReward")
    assert [
        [item[name] for name in names]
        for item in first_page["submissions"] + last_page["submissions"]
    ] == [[item[name] for name in names] for item in reversed(past_challenges[:3])]
    assert last_page["nextCursor"] is None


def test_totals_cover_all_of_the_users_own_submissions(account, other_account, past_challenges):
    account.submit_challenge(past_challenges[0])
    account.submit_challenge(past_challenges[1], is_met=False)
    other_account.submit_challenge(past_challenges[0])

    page = account.list_submissions(limit=1).json

    assert (page["completedCount"], page["starCount"]) == (2, 1)
