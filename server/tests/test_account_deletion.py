from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from shapeshore.database import db
from shapeshore.designs.models import Design
from shapeshore.mazes.models import Maze
from shapeshore.media.models import Media
from shapeshore.privacy import deletion_steps
from shapeshore.privacy.job_lock import try_lock_job
from tests.class_support import PICTURE_IDS, get_student_path, post_class_login
from tests.competition_support import get_competition
from tests.friend_support import list_friend_ids, request_friend
from tests.gallery_support import get_detail, get_maker, get_media, list_ids
from tests.maze_support import finish_run, get_leaderboard, get_maze
from tests.moderation_support import list_audit_entries, list_queue
from tests.privacy_support import (
    SUBJECT_WORD,
    TEACHER_WORD,
    build_community,
    delete_account,
    dump_tables,
    find_tables_containing,
    look_up_deletion,
    post_deletion,
    run_deletion_job,
)
from tests.social_support import create_shared_design, list_comments
from tests.support import PASSWORD, assert_error, build_sign_up_body, list_stored_keys


@pytest.fixture
def community(client, create_account, library):
    return build_community(client, create_account)


def list_identifying_values(app, account):
    """The user's id, address and codes, and the ids of their designs, mazes and files."""
    user = account.user
    with app.app_context():
        content_ids = [
            str(key)
            for column in (Design.id, Maze.id, Media.key)
            for key in db.session.scalars(select(column).filter_by(owner_id=UUID(user["id"])))
        ]
    return [user["id"], user["email"], user["friendCode"], user["displayName"], *content_ids]


def list_media_keys(app):
    with app.app_context():
        return set(db.session.scalars(select(Media.key)))


def test_community_uses_every_table_that_references_a_user(app, community):
    """A new table fails this until `build_community` fills it, so the walks below cover it."""
    accounts = (community.subject, community.teacher, community.moderator)
    referencing_names = {
        table.name
        for table in db.metadata.tables.values()
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    used_names = find_tables_containing(app, [account.user["id"] for account in accounts])

    assert referencing_names - used_names == {"account_deletions"}


@pytest.mark.parametrize(
    ("name", "words"), [("subject", [SUBJECT_WORD]), ("teacher", [TEACHER_WORD]), ("moderator", [])]
)
def test_no_table_or_file_holds_anything_of_a_deleted_user(app, community, name, words):
    account = getattr(community, name)
    values = list_identifying_values(app, account) + words
    audit_entry_count = len(list_audit_entries(app))

    delete_account(account)

    assert look_up_deletion(account)["isComplete"]
    assert find_tables_containing(app, values) == set()
    assert len(list_audit_entries(app)) >= audit_entry_count
    archive_count = len(dump_tables(app)["data_exports"])
    assert len(list_stored_keys(app) - list_media_keys(app)) == archive_count
    assert list_media_keys(app) <= list_stored_keys(app)


def test_content_disappears_before_the_job_runs(community):
    subject, friend = community.subject, community.friend
    scene_path = get_detail(friend, community.design_id).json["scenePath"]

    assert post_deletion(subject).status_code == 204

    assert subject.get_user().status_code == 401
    for viewer in (friend, community.moderator, community.teacher):
        assert list_ids(viewer, tab="new") == [community.friend_design_id]
        responses = [
            get_detail(viewer, community.design_id),
            get_maker(viewer, subject),
            get_maze(viewer, community.maze),
            viewer.send_request("GET", scene_path),
        ]
        assert [response.status_code for response in responses] == [404] * 4
        assert SUBJECT_WORD not in list_comments(viewer, community.friend_design_id).text
        assert subject.user["id"] not in get_leaderboard(viewer, community.friend_maze).text
        assert subject.user["id"] not in str(get_competition(viewer, community.competition))
        assert subject.user["id"] not in viewer.send_request("GET", "/notifications").text
    assert list_friend_ids(friend) == {}
    assert request_friend(friend, subject).status_code == 404


def test_totals_of_other_users_stay_right(community, create_account):
    friend, maze = community.friend, community.friend_maze

    delete_account(community.subject)

    design = get_detail(friend, community.friend_design_id).json
    assert (design["likeCount"], design["commentCount"]) == (1, 1)
    card = get_maze(friend, maze).json
    assert (card["playCount"], card["completionRate"], card["bestMs"]) == (1, 1, 12_000)
    assert (card["ratingCount"], card["ratingAverage"]) == (1, 5)
    assert finish_run(create_account(), maze, 13_000).json["rank"] == 2


def test_remix_of_a_deleted_users_design_survives(community):
    delete_account(community.subject)

    friend, remix = community.friend, community.remix
    assert remix["id"] in [design["id"] for design in friend.list_designs()]
    assert get_media(friend, remix["sceneFileKey"]).status_code == 200


def test_open_report_by_a_deleted_user_stays_in_the_queue(community):
    delete_account(community.subject)

    target_ids = [item["targetId"] for item in list_queue(community.moderator)]
    assert target_ids == [community.stranger_comment_id]


@pytest.mark.parametrize("credentials", [{"password": "wrong horse"}, {"pictureIds": PICTURE_IDS}])
def test_wrong_credentials_change_nothing(app, account, credentials):
    create_shared_design(account)
    tables = dump_tables(app)

    assert_error(post_deletion(account, **credentials), 403, "invalid_credentials")

    assert dump_tables(app) == tables
    assert look_up_deletion(account) is None


def test_five_wrong_passwords_delay_the_next_attempt(account):
    for _ in range(5):
        post_deletion(account, password="wrong horse")

    assert_error(post_deletion(account), 429, "rate_limited")
    assert account.get_user().status_code == 200


def test_class_account_confirms_with_its_pictures(client, student):
    assert post_deletion(student, pictureIds=PICTURE_IDS[::-1]).status_code == 403
    assert post_deletion(student, password=PASSWORD).status_code == 403
    assert post_deletion(student, pictureIds=PICTURE_IDS).status_code == 204

    assert_error(post_class_login(client, student.user["loginCode"]), 401, "login_code_not_found")


def test_email_address_is_released_at_once(client, account):
    post_deletion(account)

    body = build_sign_up_body(email=account.user["email"])
    assert client.post("/auth/signup", json=body).status_code == 201


def test_interrupted_deletion_reports_progress_and_finishes_later(app, account, monkeypatch):
    for _ in range(3):
        create_shared_design(account)
    values = list_identifying_values(app, account)
    post_deletion(account)
    assert look_up_deletion(account)["percent"] == 0

    def unlink_one_file_and_exit(keys):
        deletion_steps.storage.delete_files(keys[:1])
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(deletion_steps, "_delete_media", unlink_one_file_and_exit)
        with pytest.raises(SystemExit):
            run_deletion_job(app)
    assert 0 < look_up_deletion(account)["percent"] < 100

    run_deletion_job(app)

    assert look_up_deletion(account)["percent"] == 100
    assert find_tables_containing(app, values) == list_stored_keys(app) == set()


def test_job_skips_an_account_that_another_worker_is_deleting(app, account):
    post_deletion(account)

    with app.app_context(), try_lock_job(UUID(account.user["id"])):
        run_deletion_job(app)

    assert not look_up_deletion(account)["isComplete"]


def test_lookup_omits_existing_and_unknown_accounts(client, account, clock):
    clock.shift(timedelta(days=31))
    body = {"userIds": [account.user["id"], str(uuid4())]}

    assert client.post("/account-deletions/lookup", json=body).json == {"deletions": []}


def test_teacher_deletes_a_class_account_with_an_audit_entry(app, teacher, school_class, student):
    path = get_student_path(school_class, student)
    assert post_deletion(teacher, path, password="wrong horse").status_code == 403
    assert student.get_user().status_code == 200

    assert post_deletion(teacher, path).status_code == 204
    run_deletion_job(app)

    assert find_tables_containing(app, [student.user["id"], student.user["loginCode"]]) == set()
    assert f"{teacher.user['id']},delete,user,," in str(dump_tables(app)["audit_entries"])
    assert teacher.get_user().status_code == 200
