import json
import shutil
from uuid import uuid4

import pytest

from shapeshore.accounts.models import User
from shapeshore.accounts.system_account import SYSTEM_USER_ID
from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.designs.schemas import ShareDesignRequestSchema
from shapeshore.designs.sharing import lock_design_with_owner, remove_design
from shapeshore.starters.service import (
    IS_LOADED_KEY,
    get_starter_id,
    load_starters,
    read_manifest,
)
from tests.support import count_rows, list_stored_keys, run_concurrently


@pytest.fixture(autouse=True)
def new_process(app, client, monkeypatch):
    monkeypatch.setitem(app.extensions, IS_LOADED_KEY, False)


@pytest.fixture
def starters(app):
    return read_manifest(app.config["STARTER_DIRECTORY"])


@pytest.fixture
def starter_directory(app, tmp_path, monkeypatch):
    """A copy of the shipped files, which a test may modify."""
    directory = shutil.copytree(app.config["STARTER_DIRECTORY"], tmp_path / "starters")
    monkeypatch.setitem(app.config, "STARTER_DIRECTORY", directory)
    return directory


def list_cards(account, tab="featured"):
    response = account.send_request("GET", f"/gallery?tab={tab}&limit=50")
    assert response.status_code == 200, response.json
    return response.json["designs"]


def list_titles(account, tab="featured"):
    return [card["title"] for card in list_cards(account, tab)]


def run_loader(app):
    with app.app_context():
        load_starters()


@pytest.mark.parametrize("tab", ["featured", "new"])
def test_first_request_lists_the_starters_in_manifest_order(account, starters, tab):
    assert len(starters) >= 12
    assert list_titles(account, tab) == [starter.title for starter in starters]


def test_every_starter_has_readable_media_and_can_be_remixed(account):
    for card in list_cards(account):
        path = f"/gallery/{card['id']}"
        detail = account.send_request("GET", path).json
        assert detail["author"]["displayName"] == "Shapeshore"
        assert account.send_request("GET", detail["scenePath"]).status_code == 200
        assert account.send_request("GET", detail["thumbnailPath"]).status_code == 200
        body = {"mutationId": str(uuid4()), "designId": str(uuid4())}
        assert account.send_request("POST", f"{path}/remix", json=body).status_code == 200


def test_manifest_text_is_within_the_limits_of_sharing(starters):
    for starter in starters:
        body = {
            "mutationId": str(uuid4()),
            "title": starter.title,
            "description": starter.description,
            "tags": starter.tags,
            "visibility": "public",
            "allowRemix": True,
            "coverKey": None,
        }
        assert ShareDesignRequestSchema().validate(body) == {}


def test_owner_has_no_credentials(app):
    run_loader(app)
    with app.app_context():
        owner = db.session.get_one(User, SYSTEM_USER_ID)
        assert (owner.email, owner.password_hash) == (None, None)


def test_later_requests_do_not_run_the_loader(account, statements):
    list_cards(account)
    statements.clear()
    list_cards(account)
    assert not [statement for statement in statements if statement.startswith("INSERT")]


@pytest.mark.parametrize("has_owner", [False, True])
def test_concurrent_loads_store_each_starter_once(app, starters, starter_directory, has_owner):
    if has_owner:
        manifest_path = starter_directory / "manifest.json"
        manifest = manifest_path.read_bytes()
        manifest_path.write_text("[]")
        run_loader(app)
        manifest_path.write_bytes(manifest)
    run_concurrently(run_loader, [app] * 4)
    assert count_rows(app, Design) == len(starters)
    assert len(list_stored_keys(app)) == 2 * len(starters)


def test_unfeatured_starter_stays_unfeatured(app, account, starters):
    run_loader(app)
    with app.app_context():
        db.session.get_one(Design, get_starter_id(starters[0].slug)).featured_at = None
        db.session.commit()
    run_loader(app)
    assert list_titles(account) == [starter.title for starter in starters[1:]]


def test_removed_starter_stays_removed(app, account, other_account, starters):
    run_loader(app)
    with app.app_context():
        design = lock_design_with_owner(get_starter_id(starters[0].slug))
        remove_design(design, other_account.user["id"])
        db.session.commit()
    run_loader(app)
    assert list_titles(account, "new") == [starter.title for starter in starters[1:]]


def test_starter_added_by_a_release_is_published(app, account, starters, starter_directory):
    manifest_path = starter_directory / "manifest.json"
    entries = json.loads(manifest_path.read_bytes())
    manifest_path.write_text(json.dumps(entries[1:]))
    run_loader(app)
    manifest_path.write_text(json.dumps(entries))
    assert list_titles(account) == [starter.title for starter in starters]


def test_failed_load_is_logged_and_retried(account, starters, starter_directory, caplog):
    path = starter_directory / "library" / f"{starters[-1].slug}.png"
    content = path.read_bytes()
    path.unlink()
    assert list_cards(account) == []
    assert "Failed to load the starter designs" in caplog.text
    path.write_bytes(content)
    assert len(list_cards(account)) == len(starters)


def test_starters_cover_every_module(account):
    assert {card["module"] for card in list_cards(account)} == {"blocker", "shaper", "character"}
