from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import select

from shapeshore.audit.models import AuditEntry
from shapeshore.clock import get_current_time
from shapeshore.competitions.models import Competition, CompetitionEntry
from shapeshore.competitions.themes import THEMES, fill_month, get_current_month, get_next_month
from shapeshore.database import db
from shapeshore.designs.models import DesignSnapshot
from tests.competition_support import (
    announce_winners,
    close_entries,
    create_entry,
    get_competition,
    get_current_competition,
    list_competitions,
    list_entries,
    list_entry_titles,
    put_competition,
    put_entry,
    put_placement,
    put_results,
    run_competition_job,
)
from tests.gallery_support import remove_design, share_new_design
from tests.moderation_support import list_notifications
from tests.scene_support import build_node, save_shaper_design
from tests.support import assert_error, assert_field_error, count_rows, run_concurrently


@pytest.fixture
def competition(account):
    return get_current_competition(account)


def list_audit_actions(app):
    with app.app_context():
        return db.session.scalars(select(AuditEntry.action).order_by(AuditEntry.id)).all()


def list_results(account):
    return [(item["type"], item["placement"]) for item in list_notifications(account)]


def test_month_without_a_competition_gets_its_built_in_theme(competition):
    month = get_current_month()
    assert competition["month"] == f"{month:%Y-%m}"
    assert competition["theme"] == THEMES[month.month - 1].title
    assert (competition["status"], competition["canEnter"]) == ("open", True)


def test_each_month_has_its_own_theme_and_closes_on_its_last_day(app, client):
    with app.app_context():
        for month_number in range(1, 13):
            fill_month(date(2028, month_number, 1))
        competitions = db.session.scalars(select(Competition).order_by(Competition.month)).all()
    assert len({item.art_id for item in competitions}) == 12
    assert competitions[1].closes_at == datetime(2028, 2, 29, 12, tzinfo=UTC)


def test_past_months_are_paged_newest_first(app, account, competition):
    with app.app_context():
        fill_month(date(2020, 5, 1))
    first_page = list_competitions(account, limit=1)
    second_page = list_competitions(account, limit=1, cursor=first_page["nextCursor"])
    assert [item["month"] for item in second_page["competitions"]] == ["2020-05"]
    assert second_page["nextCursor"] is None


def test_entry_pays_once_and_a_swap_replaces_it(app, account, competition):
    first = put_entry(account, competition, account.create_design()["id"]).json
    second = put_entry(account, competition, account.create_design()["id"], "Better bot").json
    assert (first["xpAwarded"], second["xpAwarded"]) == (40, 0)
    assert list_entry_titles(account, competition) == ["Better bot"]
    assert count_rows(app, DesignSnapshot) == 1


def test_concurrent_entries_make_one_row(app, account, competition):
    design_ids = [account.create_design()["id"] for _ in range(3)]
    responses = run_concurrently(lambda id: put_entry(account, competition, id), design_ids)
    assert sorted(response.json["xpAwarded"] for response in responses) == [0, 0, 40]
    assert count_rows(app, CompetitionEntry) == 1


def test_xp_history_names_the_theme(account, competition):
    create_entry(account, competition)
    entry = account.list_xp_history().json["entries"][0]
    assert (entry["reason"], entry["sourceTitle"]) == ("competition", competition["theme"])


def test_later_edit_does_not_change_the_entry(account, competition):
    entry = create_entry(account, competition)
    account.save_design(entry["designId"], baseRevision=1, voxel_count=30, title="Changed")
    assert get_competition(account, competition)["myEntry"] == entry


@pytest.mark.parametrize("delay", [timedelta(0), timedelta(seconds=1)])
def test_late_entry_is_refused_without_a_worker(app, clock, account, moderator, competition, delay):
    design, closes_at = account.create_design(), get_current_time() + timedelta(hours=1)
    put_competition(moderator, competition, closesAt=closes_at.isoformat())
    clock.move_to(closes_at + delay)
    assert_error(put_entry(account, competition, design["id"]), 409, "competition_closed")
    assert (count_rows(app, CompetitionEntry), count_rows(app, DesignSnapshot)) == (0, 0)
    assert account.get_user().json["xp"] == 10


def test_retry_succeeds_after_the_deadline_but_a_swap_does_not(account, moderator, competition):
    entry = create_entry(account, competition)
    close_entries(moderator, competition)
    assert put_entry(account, competition, entry["designId"]).json["entry"] == entry
    swap_response = put_entry(account, competition, entry["designId"], "New name")
    assert_error(swap_response, 409, "competition_closed")


def test_unsuitable_designs_are_refused(app, account, other_account, moderator, competition):
    removed_id = share_new_design(account)["id"]
    remove_design(app, removed_id, moderator)
    rude_node = build_node(type="text", text="shit")
    cases = [
        (account.create_design(voxel_count=0)["id"], "Tidy bot", 422, "design_empty"),
        (other_account.create_design()["id"], "Tidy bot", 404, "not_found"),
        (removed_id, "Tidy bot", 409, "design_removed"),
        (account.create_design(voxel_count=11)["id"], "shit bot", 422, "text_rejected"),
        (save_shaper_design(account, rude_node).json["design"]["id"], "Sign", 422, "text_rejected"),
    ]
    for design_id, title, status_code, code in cases:
        assert_error(put_entry(account, competition, design_id, title), status_code, code)
    assert count_rows(app, CompetitionEntry) == 0


def test_deleted_design_keeps_its_place_and_xp(account, other_account, moderator, competition):
    entry = create_entry(account, competition)
    announce_winners(moderator, competition, entry)
    account.delete_design(entry["designId"])
    [winner] = get_competition(other_account, competition)["winners"]
    assert (winner["author"]["id"], winner["entry"]) == (account.user["id"], None)
    assert get_competition(account, competition)["myEntry"]["placement"] == 1
    assert account.get_user().json["xp"] == 50
    assert account.send_request("GET", entry["scenePath"]).status_code == 404


def test_query_counts_do_not_depend_on_the_entry_count(
    create_account, teacher, competition, statements
):
    def count_queries():
        statements.clear()
        list_entries(teacher, competition)
        list_competitions(teacher)
        return len(statements)

    create_entry(create_account(), competition)
    expected = count_queries()
    for _ in range(3):
        create_entry(create_account(), competition)
    assert count_queries() == expected


def test_entries_are_paged_newest_first(account, other_account, competition):
    create_entry(account, competition, "First")
    create_entry(other_account, competition, "Second")
    cursor = list_entries(account, competition, limit=1)["nextCursor"]
    assert list_entries(account, competition, cursor=cursor)["entries"][0]["title"] == "First"


def test_upcoming_competition_is_for_moderators_only(app, account, moderator, competition):
    month = get_next_month(get_current_month())
    created = put_competition(
        moderator, competition, month=f"{month:%Y-%m}", closesAt=f"{month:%Y-%m}-20T12:00:00Z"
    ).json
    assert created["status"] == "upcoming"
    assert get_current_competition(moderator)["id"] == created["id"]
    assert get_current_competition(account)["id"] == competition["id"]
    assert account.send_request("GET", f"/competitions/{created['id']}").status_code == 404
    assert list_audit_actions(app) == ["create"]


@pytest.mark.parametrize(
    "changes",
    [
        {"month": "2020-01"},
        {"month": "2030-13"},
        {"theme": " "},
        {"artId": "unknown"},
        {"closesAt": "2999-01-01T00:00:00Z"},
    ],
)
def test_invalid_competition_changes_nothing(app, account, moderator, competition, changes):
    assert_field_error(put_competition(moderator, competition, **changes), *changes)
    assert list_competitions(account)["competitions"] == [competition]
    assert list_audit_actions(app) == []


def test_place_needs_closed_entries_and_the_reviewed_version(account, moderator, competition):
    entry = create_entry(account, competition)
    assert_error(put_placement(moderator, entry, 1), 409, "competition_open")
    create_entry(account, competition, "Swapped")
    close_entries(moderator, competition)
    assert_error(put_placement(moderator, entry, 1), 409, "entry_changed")


def test_place_moves_and_is_secret_until_announced(account, other_account, moderator, competition):
    entries = [create_entry(entrant, competition) for entrant in (account, other_account)]
    close_entries(moderator, competition)
    for entry in entries:
        put_placement(moderator, entry, 1)
    [winner] = get_competition(moderator, competition)["winners"]
    assert winner["entry"]["id"] == entries[1]["id"]
    own_view = get_competition(other_account, competition)
    assert (own_view["winners"], own_view["myEntry"]["placement"]) == ([], None)


def test_results_need_places_from_first(account, moderator, competition):
    entry = create_entry(account, competition)
    close_entries(moderator, competition)
    assert_error(put_results(moderator, competition), 409, "placements_incomplete")
    put_placement(moderator, entry, 2)
    assert_error(put_results(moderator, competition), 409, "placements_incomplete")


def test_results_are_final_audited_and_award_the_badge(
    app, account, other_account, moderator, competition
):
    entry = create_entry(account, competition)
    create_entry(other_account, competition)
    announce_winners(moderator, competition, entry)
    assert put_results(moderator, competition).status_code == 204
    assert_error(put_placement(moderator, entry, 2), 409, "results_announced")
    assert_error(put_competition(moderator, competition), 409, "results_announced")
    assert list_audit_actions(app) == ["edit", "award", "announce"]
    assert account.get_badge("competition_winner")["awardedAt"]
    assert other_account.get_badge("competition_winner")["awardedAt"] is None


def test_job_notifies_of_each_status_once(app, account, other_account, moderator, competition):
    entry = create_entry(account, competition)
    create_entry(other_account, competition)
    close_entries(moderator, competition)
    run_competition_job(app)
    run_competition_job(app)
    announce_winners(moderator, competition, entry)
    run_competition_job(app)
    run_competition_job(app)
    closed = ("competition_closed", None)
    assert list_results(account) == [("competition_result", 1), closed]
    assert list_results(other_account) == [("competition_result", None), closed]
    assert list_results(moderator) == [closed]
