from datetime import timedelta
from uuid import uuid4

from shapeshore.sync.models import Mutation
from shapeshore.sync.mutations import delete_expired_mutations
from tests.support import assert_error, count_rows, run_concurrently


def test_repeated_save_returns_the_first_response_after_later_edits(account):
    design_id, body = uuid4(), account.build_save_body()
    first_response = account.put_design(design_id, body)
    latest = account.save_design(design_id, baseRevision=1, title="Boat").json["design"]

    assert account.put_design(design_id, body).json == first_response.json
    assert account.list_designs() == [latest]


def test_repeated_save_does_not_restore_a_deleted_design(account):
    design_id, body = uuid4(), account.build_save_body()
    first_response = account.put_design(design_id, body)
    account.delete_design(design_id)

    erased_design = first_response.json["design"] | {"title": ""}
    expected = first_response.json | {"design": erased_design}
    assert account.put_design(design_id, body).json == expected
    assert account.list_designs() == []


def test_concurrent_repeats_apply_once(account):
    design_id, body = uuid4(), account.build_save_body()

    responses = run_concurrently(lambda _: account.put_design(design_id, body), range(8))

    assert [response.json for response in responses] == [responses[0].json] * 8
    assert responses[0].json["xpAwarded"] == account.get_user().json["xp"] == 10


def test_repeated_delete_returns_the_first_response(account):
    design_id, mutation_id = account.create_design()["id"], uuid4()
    first_response = account.delete_design(design_id, 0, mutation_id)
    account.save_design(design_id, baseRevision=1, title="Boat")

    assert account.delete_design(design_id, 0, mutation_id).json == first_response.json
    assert first_response.json["outcome"] == "ignored"


def test_refused_save_can_be_retried_with_the_same_mutation_id(account):
    mutation_id = str(uuid4())
    account.save_design(mutationId=mutation_id, sceneFileKey="unknown")

    assert account.save_design(mutationId=mutation_id).status_code == 200


def test_mutation_id_of_another_write_is_refused(account):
    mutation_id = str(uuid4())
    design = account.create_design(mutationId=mutation_id)

    assert_error(account.save_design(mutationId=mutation_id), 409, "mutation_id_reused")
    assert_error(account.delete_design(design["id"], 1, mutation_id), 409, "mutation_id_reused")


def test_mutation_ids_are_scoped_to_the_user(account, other_account):
    mutation_id = str(uuid4())
    account.save_design(mutationId=mutation_id)

    response = other_account.save_design(mutationId=mutation_id)

    assert response.json["user"]["id"] == other_account.user["id"]


def test_responses_are_purged_after_90_days(app, account, clock):
    account.save_design()
    clock.shift(timedelta(days=1))
    account.save_design()
    clock.shift(timedelta(days=89))

    with app.app_context():
        delete_expired_mutations()

    assert count_rows(app, Mutation) == 1
