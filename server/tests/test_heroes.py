import json
from uuid import uuid4

import pytest

from tests.class_support import create_class, create_teacher, join_class
from tests.gallery_support import get_detail, get_maker, get_page, put_share, remove_design
from tests.moderation_support import (
    add_comment,
    create_shared_design,
    list_comments,
    list_notifications,
    send_feature,
)
from tests.support import assert_error, assert_field_error

ACCESS_ENDPOINTS = {"heroes.set_hero"}

HERO = {
    "partIds": {
        "body": "tall",
        "head": "wink",
        "hair": "afro",
        "outfit": "labCoat",
        "accessories": ["glasses", "wheelchair"],
    },
    "colors": {"skin": "#77472C", "hair": "#271B2E", "outfit": "#1FB39E"},
}
RECOLORED_HERO = HERO | {"colors": HERO["colors"] | {"hair": "#FF6FAE"}}


def save_character(account, character=HERO, design_id=None, **overrides):
    content = json.dumps({"formatVersion": 1, "module": "character"} | character).encode()
    key = account.upload_media("scene", content).json["key"]
    response = account.save_design(design_id, module="character", sceneFileKey=key, **overrides)
    return response.json["design"]["id"]


def put_hero(account, design_id):
    return account.send_request("PUT", "/me/hero", json={"designId": design_id})


def create_hero(account):
    design_id = save_character(account)
    assert put_hero(account, design_id).status_code == 200
    return design_id


def get_hero_fields(account):
    user = account.get_user().json
    return user["heroDesignId"], user["hero"]


def test_set_hero_returns_the_user_with_the_parts_and_colors(account):
    design_id = save_character(account)

    response = put_hero(account, design_id)

    assert (response.json["heroDesignId"], response.json["hero"]) == (design_id, HERO)
    assert response.json == account.get_user().json


def test_hero_holds_no_other_field_of_the_scene(account):
    note = {"note": "call me"}
    character = {"partIds": HERO["partIds"] | note, "colors": HERO["colors"] | note} | note

    assert put_hero(account, save_character(account, character)).json["hero"] == HERO


def test_hero_follows_a_save_of_its_design(account):
    design_id = create_hero(account)

    save_character(account, RECOLORED_HERO, design_id, baseRevision=1)

    assert get_hero_fields(account) == (design_id, RECOLORED_HERO)


def test_saving_or_deleting_another_character_keeps_the_hero(account):
    design_id = create_hero(account)
    other_id = save_character(account)

    save_character(account, RECOLORED_HERO, other_id, baseRevision=1)
    account.delete_design(other_id, base_revision=2)

    assert get_hero_fields(account) == (design_id, HERO)


def test_saving_the_design_as_another_module_restores_the_default(account):
    account.save_design(create_hero(account), baseRevision=1)

    assert get_hero_fields(account) == (None, None)


def test_deleting_the_design_restores_the_default(account):
    account.delete_design(create_hero(account))

    assert get_hero_fields(account) == (None, None)


def test_choosing_a_default_hero_replaces_the_designed_one(account):
    create_hero(account)

    account.update_user(defaultHeroIndex=2)

    assert get_hero_fields(account) == (None, None)


def test_removed_design_stops_being_the_hero_and_is_refused(app, account, moderator):
    design_id = create_hero(account)
    put_share(account, design_id)

    remove_design(app, design_id, moderator)

    assert get_hero_fields(account) == (None, None)
    assert_error(put_hero(account, design_id), 409, "design_removed")


def test_design_of_another_module_is_refused(account):
    assert_field_error(put_hero(account, account.create_design()["id"]), "designId")


def test_unknown_design_is_not_found_and_keeps_the_hero(account):
    design_id = create_hero(account)

    assert_error(put_hero(account, str(uuid4())), 404, "not_found")
    assert get_hero_fields(account) == (design_id, HERO)


def test_draft_hero_shows_on_cards_profiles_comments_and_notifications(account, other_account):
    create_hero(account)
    own_id = create_shared_design(account)
    other_id = create_shared_design(other_account)
    add_comment(account, other_id)

    cards = {card["id"]: card for card in get_page(other_account, tab="new").json["designs"]}
    assert cards[own_id]["author"]["hero"] == HERO
    assert cards[other_id]["author"]["hero"] is None
    assert get_detail(other_account, own_id).json["author"]["hero"] == HERO
    assert get_maker(other_account, account).json["hero"] == HERO
    assert list_comments(other_account, other_id)["comments"][0]["author"]["hero"] == HERO
    assert list_notifications(other_account)[0]["actors"][0]["hero"] == HERO


def test_gallery_query_count_does_not_depend_on_the_number_of_heroes(
    account, create_account, statements
):
    statement_counts = []
    for _ in range(2):
        maker = create_account()
        create_hero(maker)
        create_shared_design(maker)
        statements.clear()
        get_page(account, tab="new")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


@pytest.fixture
def viewers(client, account, moderator):
    teacher, other_teacher = create_teacher(client), create_teacher(client)
    school_class = create_class(teacher)
    return {
        "owner": join_class(client, school_class),
        "classmate": join_class(client, school_class),
        "own_teacher": teacher,
        "other_teacher": other_teacher,
        "other_minor": join_class(client, create_class(other_teacher)),
        "outsider": account,
        "moderator": moderator,
    }


def test_only_the_owner_can_set_a_design_as_a_hero(client, viewers):
    design_id = save_character(viewers["owner"])

    status_codes = {
        name: put_hero(viewer, design_id).status_code for name, viewer in viewers.items()
    }

    assert status_codes == dict.fromkeys(viewers, 404) | {"owner": 200}
    assert client.put("/me/hero", json={"designId": design_id}).status_code == 401


def test_hero_of_an_under_13_is_visible_only_where_their_name_is(viewers):
    create_hero(viewers["owner"])
    design_id = create_shared_design(viewers["outsider"])
    send_feature(viewers["moderator"], design_id)
    add_comment(viewers["owner"], design_id, preset_id="love_it")

    heroes = {
        name: list_comments(viewer, design_id)["comments"][0]["author"]["hero"]
        for name, viewer in viewers.items()
    }

    assert heroes == {
        "owner": HERO,
        "classmate": HERO,
        "own_teacher": HERO,
        "moderator": HERO,
        "other_teacher": None,
        "other_minor": None,
        "outsider": None,
    }
