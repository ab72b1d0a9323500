from uuid import uuid4

import pytest

from tests.class_support import (
    create_class,
    create_teacher,
    join_class,
    remove_student,
    request_membership,
    update_class,
)
from tests.competition_support import (
    EDITABLE_FIELDS,
    announce_winners,
    close_entries,
    create_entry,
    get_competition,
    get_current_competition,
    list_entries,
    list_entry_titles,
    put_entry,
    set_entry_hidden,
)
from tests.gallery_support import post_remix, remove_design, share_new_design
from tests.moderation_support import (
    decide_item,
    list_notifications,
    list_queue,
    send_block,
    send_report,
    send_successfully,
)
from tests.support import assert_error

EVERYONE = {"entrant", "classmate", "teacher", "outsider", "minor", "other_teacher", "moderator"}
HIDING_PATH = "/classes/{class_id}/hidden-entries/{entry_id}"
# The method, path and allowed callers of each endpoint, for an under-13's entry during judging.
ACCESS_TABLE = {
    "competitions.list_competitions": ("GET", "/competitions", EVERYONE),
    "competitions.get_competition": ("GET", "/competitions/{id}", EVERYONE),
    "competitions.list_entries": ("GET", "/competitions/{id}/entries", EVERYONE),
    "competitions.enter_competition": ("PUT", "/competitions/{id}/entry", {"entrant"}),
    "competitions.get_entry": (
        "GET",
        "/competition-entries/{entry_id}",
        {"entrant", "classmate", "teacher", "moderator"},
    ),
    "competitions.hide_entry": ("PUT", HIDING_PATH, {"teacher"}),
    "competitions.restore_entry": ("DELETE", HIDING_PATH, {"teacher"}),
    "competitions.save_competition": ("PUT", "/moderation/competitions", {"moderator"}),
    "competitions.set_placement": (
        "PUT",
        "/moderation/competition-entries/{entry_id}/placement",
        {"moderator"},
    ),
    "competitions.announce_results": (
        "PUT",
        "/moderation/competitions/{id}/results",
        {"moderator"},
    ),
}
ACCESS_ENDPOINTS = set(ACCESS_TABLE)


@pytest.fixture
def competition(account):
    return get_current_competition(account)


@pytest.fixture
def classmate(client, school_class, student):
    return join_class(client, school_class)


@pytest.fixture
def callers(client, student, classmate, teacher, account, moderator):
    other_teacher = create_teacher(client)
    return {
        "entrant": student,
        "classmate": classmate,
        "teacher": teacher,
        "outsider": account,
        "minor": join_class(client, create_class(other_teacher)),
        "other_teacher": other_teacher,
        "moderator": moderator,
    }


def list_readers(callers, competition, entry):
    """Return who reads `entry`, after checking that the list, detail and media all agree."""
    paths = (f"/competition-entries/{entry['id']}", entry["scenePath"], entry["thumbnailPath"])
    readers = set()
    for name, caller in callers.items():
        is_listed = entry["title"] in list_entry_titles(caller, competition)
        status_codes = [caller.send_request("GET", path).status_code for path in paths]
        assert status_codes == [200 if is_listed else 404] * len(paths), name
        if is_listed:
            readers.add(name)
    return readers


def test_access_table(client, callers, school_class, student, moderator, competition):
    entry = create_entry(student, competition)
    close_entries(moderator, competition)
    competition = get_competition(moderator, competition)
    bodies = {
        "competitions.enter_competition": {"designId": entry["designId"], "title": entry["title"]},
        "competitions.save_competition": {name: competition[name] for name in EDITABLE_FIELDS},
        "competitions.set_placement": {"placement": 1, "version": entry["version"]},
    }
    for endpoint, (method, template, expected) in ACCESS_TABLE.items():
        path = template.format(
            id=competition["id"], entry_id=entry["id"], class_id=school_class["id"]
        )
        body = bodies.get(endpoint)
        assert client.open(path, method=method, json=body).status_code == 401
        for name, caller in callers.items():
            status_code = caller.send_request(method, path, json=body).status_code
            assert status_code in ({200, 204} if name in expected else {403, 404}), (endpoint, name)


def test_under_13_entry_stays_in_the_class_even_if_it_wins(
    callers, student, moderator, competition
):
    entry = create_entry(student, competition)
    announce_winners(moderator, competition, entry)
    expected = {"entrant", "classmate", "teacher", "moderator"}
    assert list_readers(callers, competition, entry) == expected
    for name in EVERYONE - expected:
        [winner] = get_competition(callers[name], competition)["winners"]
        assert (winner["placement"], winner["entry"]) == (1, None)
        assert (winner["author"]["displayName"], winner["author"]["id"]) == ("A young maker", None)


def test_under_13_sees_a_public_entry_once_it_has_won(callers, account, moderator, competition):
    entry = create_entry(account, competition)
    expected = {"teacher", "outsider", "other_teacher", "moderator"}
    assert list_readers(callers, competition, entry) == expected
    announce_winners(moderator, competition, entry)
    assert list_readers(callers, competition, entry) == EVERYONE
    [winner] = get_competition(callers["minor"], competition)["winners"]
    assert winner["author"]["displayName"] == winner["entry"]["author"]["displayName"] == "A maker"
    assert winner["entry"]["designId"] is None


def test_winner_gains_no_thumbnail_after_judging(account, student, moderator, competition):
    design = account.create_design()
    entry = put_entry(account, competition, design["id"]).json["entry"]
    announce_winners(moderator, competition, entry)
    account.add_thumbnail(design)
    assert list_entries(student, competition)["entries"][0]["thumbnailPath"] is None


def test_block_hides_the_entry_and_the_winner(account, other_account, moderator, competition):
    entry = create_entry(account, competition)
    announce_winners(moderator, competition, entry)
    send_block(account, other_account)
    assert list_readers({"blocked": other_account}, competition, entry) == set()
    [winner] = get_competition(other_account, competition)["winners"]
    assert (winner["author"]["id"], winner["entry"]) == (None, None)


def test_teacher_hides_and_restores(teacher, school_class, student, classmate, competition):
    entry = create_entry(student, competition)
    set_entry_hidden(teacher, school_class, entry)
    viewers = {"classmate": classmate, "teacher": teacher}
    assert list_readers(viewers, competition, entry) == {"teacher"}
    assert_error(put_entry(student, competition, entry["designId"], "Again"), 409, "entry_hidden")
    set_entry_hidden(teacher, school_class, entry, is_hidden=False)
    assert list_readers(viewers, competition, entry) == set(viewers)
    assert [item["type"] for item in list_notifications(student)] == ["restored"]


def test_report_reaches_the_teacher_and_removal_is_final(
    teacher, school_class, student, classmate, moderator, competition
):
    entry = create_entry(student, competition)
    assert send_report(classmate, "entry", entry["id"]).status_code == 204
    assert list_readers({"reporter": classmate}, competition, entry) == set()
    [report] = send_successfully(teacher, "GET", f"/classes/{school_class['id']}/reports")[
        "reports"
    ]
    assert (report["targetType"], report["canHide"]) == ("entry", True)
    [item] = list_queue(moderator)
    assert item["design"]["title"] == entry["title"]

    assert decide_item(moderator, "remove", item) == "applied"
    assert list_entry_titles(teacher, competition) == []
    assert set_entry_hidden(teacher, school_class, entry, is_hidden=False).status_code == 404
    assert_error(put_entry(student, competition, entry["designId"]), 409, "entry_removed")
    assert list_notifications(student)[0]["competition"]["id"] == competition["id"]


def test_dismissal_keeps_the_snapshot(account, other_account, moderator, competition):
    entry = create_entry(account, competition)
    send_report(other_account, "entry", entry["id"])
    decide_item(moderator, "dismiss", list_queue(moderator)[0])
    assert list_readers({"moderator": moderator}, competition, entry) == {"moderator"}


def test_removing_the_design_withdraws_its_entry(
    app, account, other_account, moderator, competition
):
    design_id = share_new_design(account)["id"]
    put_entry(account, competition, design_id)
    remove_design(app, design_id, moderator)
    assert list_entry_titles(other_account, competition) == []


def test_class_only_remix_cannot_be_entered_publicly(teacher, student, competition):
    original = share_new_design(student, visibility="class", allowRemix=True)
    remix_id = str(uuid4())
    post_remix(teacher, original["id"], designId=remix_id)
    assert_error(put_entry(teacher, competition, remix_id), 403, "audience_not_allowed")


def test_entered_remix_does_not_follow_its_maker_to_another_class(
    client, teacher, school_class, student, classmate, moderator, competition
):
    original = share_new_design(classmate, visibility="class", allowRemix=True)
    remix = post_remix(student, original["id"], designId=str(uuid4())).json["design"]
    entry = put_entry(student, competition, student.add_thumbnail(remix)["id"]).json["entry"]
    assert list_readers({"classmate": classmate}, competition, entry) == {"classmate"}
    new_teacher = create_teacher(client)
    new_class = create_class(new_teacher)

    remove_student(teacher, school_class, student)
    assert request_membership(student, new_class).status_code == 200

    callers = {
        "entrant": student,
        "moderator": moderator,
        "new_teacher": new_teacher,
        "new_classmate": join_class(client, new_class),
    }
    assert list_readers(callers, competition, entry) == {"entrant", "moderator"}


def test_teacher_of_an_archived_class_cannot_hide(teacher, school_class, student, competition):
    entry = create_entry(student, competition)
    update_class(teacher, school_class, isArchived=True)
    assert_error(set_entry_hidden(teacher, school_class, entry), 409, "class_archived")
