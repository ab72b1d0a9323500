"""Requests shared by the competition tests."""

from shapeshore.clock import get_current_time
from shapeshore.competitions.tasks import advance_competitions
from tests.moderation_support import send_successfully

EDITABLE_FIELDS = ("month", "theme", "description", "artId", "closesAt")


def list_competitions(account, **query):
    return account.send_request("GET", "/competitions", query_string=query).json


def get_current_competition(account):
    return list_competitions(account)["competitions"][0]


def get_competition(account, competition):
    return send_successfully(account, "GET", f"/competitions/{competition['id']}")


def list_entries(account, competition, **query):
    path = f"/competitions/{competition['id']}/entries"
    return account.send_request("GET", path, query_string=query).json


def list_entry_titles(account, competition):
    return [entry["title"] for entry in list_entries(account, competition)["entries"]]


def put_entry(account, competition, design_id, title="Tidy bot"):
    body = {"designId": design_id, "title": title}
    return account.send_request("PUT", f"/competitions/{competition['id']}/entry", json=body)


def create_entry(account, competition, title="Tidy bot"):
    """Enter a new design that has a thumbnail, and return the entry as its owner sees it."""
    design = account.add_thumbnail(account.create_design())
    response = put_entry(account, competition, design["id"], title)
    assert response.status_code == 200, response.json
    return response.json["entry"]


def put_competition(moderator, competition, **changes):
    body = {name: competition[name] for name in EDITABLE_FIELDS} | changes
    return moderator.send_request("PUT", "/moderation/competitions", json=body)


def close_entries(moderator, competition):
    response = put_competition(moderator, competition, closesAt=get_current_time().isoformat())
    assert response.json["status"] == "judging"


def put_placement(moderator, entry, placement):
    path = f"/moderation/competition-entries/{entry['id']}/placement"
    body = {"placement": placement, "version": entry["version"]}
    return moderator.send_request("PUT", path, json=body)


def put_results(moderator, competition):
    return moderator.send_request("PUT", f"/moderation/competitions/{competition['id']}/results")


def announce_winners(moderator, competition, *entries):
    close_entries(moderator, competition)
    for placement, entry in enumerate(entries, 1):
        assert put_placement(moderator, entry, placement).status_code == 204
    assert put_results(moderator, competition).status_code == 204


def set_entry_hidden(teacher, school_class, entry, is_hidden=True):
    path = f"/classes/{school_class['id']}/hidden-entries/{entry['id']}"
    return teacher.send_request("PUT" if is_hidden else "DELETE", path)


def run_competition_job(app):
    with app.app_context():
        advance_competitions.run()
