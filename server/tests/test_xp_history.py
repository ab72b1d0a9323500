from datetime import timedelta


def list_sources(page):
    return [(entry["reason"], entry["amount"], entry["sourceTitle"]) for entry in page["entries"]]


def test_entries_name_their_source_newest_first(account, challenge):
    account.submit_challenge(challenge, designId=account.create_design()["id"])

    assert list_sources(account.list_xp_history().json) == [
        ("challenge", 50, challenge["title"]),
        ("first_save", 10, "Rocket"),
    ]


def test_deleted_design_has_no_title(account):
    account.delete_design(account.create_design()["id"])

    assert list_sources(account.list_xp_history().json) == [("first_save", 10, None)]


def test_another_users_entries_are_not_listed(account, other_account):
    other_account.create_design()

    assert account.list_xp_history().json["entries"] == []


def test_pages_cover_entries_of_the_same_instant_once(account):
    for title in "ABCD":
        account.create_design(title=title)

    first_page = account.list_xp_history(limit=2).json
    last_page = account.list_xp_history(limit=2, cursor=first_page["nextCursor"]).json

    entries = first_page["entries"] + last_page["entries"]
    assert [entry["sourceTitle"] for entry in entries] == list("DCBA")
    assert last_page["nextCursor"] is None


def test_first_save_count_stops_at_the_cap(account):
    for _ in range(6):
        account.create_design()

    assert account.list_xp_history().json["firstSaves"] == {"countToday": 5, "dailyCap": 5}


def test_challenge_xp_does_not_count_toward_the_cap(account, challenge):
    account.submit_challenge(challenge)

    assert account.list_xp_history().json["firstSaves"]["countToday"] == 0


def test_first_save_count_survives_a_time_zone_change(account):
    account.create_design()
    account.update_user(timeZone="Pacific/Kiritimati")

    assert account.list_xp_history().json["firstSaves"]["countToday"] == 1


def test_first_save_count_restarts_at_midnight(account, clock):
    account.create_design()
    clock.shift(timedelta(hours=12))

    assert account.list_xp_history().json["firstSaves"]["countToday"] == 0
