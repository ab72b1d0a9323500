from datetime import timedelta

import pytest
from sqlalchemy.sql.util import find_tables

from shapeshore.accounts.models import User
from shapeshore.database import db
from shapeshore.privacy import archive as archive_module
from shapeshore.privacy import export_job
from shapeshore.privacy.export_sections import build_sections
from tests.class_support import get_student_path, update_student
from tests.moderation_support import create_shared_design, send_report
from tests.privacy_support import (
    SUBJECT_WORD,
    build_community,
    dump_tables,
    export_archive,
    get_archive,
    get_export,
    post_deletion,
    read_section,
    request_export,
    run_export_job,
)
from tests.support import build_scene, list_stored_keys, run_concurrently

# Bookkeeping and secrets, which say nothing about the user that another file does not.
UNEXPORTED_TABLE_NAMES = {
    "account_deletions",
    "data_exports",
    "design_tombstones",
    "maze_tombstones",
    "moderator_digests",
    "mutations",
    "outbox_messages",
    "password_reset_codes",
}


def list_archive_names(app):
    return {name for name in list_stored_keys(app) if name.endswith(".zip")}


def interrupt_export(app, monkeypatch):
    def exit_worker(*args, **kwargs):
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(archive_module, "_write_media_files", exit_worker)
        with pytest.raises(SystemExit):
            run_export_job(app)


def test_every_table_that_references_a_user_is_exported(app, account):
    with app.app_context():
        user = db.session.get_one(User, account.user["id"])
        exported_names = {
            table.name
            for query in build_sections(user, user.id).values()
            for table in find_tables(query)
        }
    referencing_names = {
        table.name
        for table in db.metadata.tables.values()
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    assert referencing_names - exported_names == UNEXPORTED_TABLE_NAMES


def test_archive_has_the_users_data_and_nothing_private_of_others(client, create_account, library):
    community = build_community(client, create_account)

    archive = export_archive(community.subject)

    assert read_section(archive, "account")[0]["email"] == community.subject.user["email"]
    assert read_section(archive, "challenges")[0]["reflectionText"] == SUBJECT_WORD
    assert [comment["body"] for comment in read_section(archive, "comments")] == [SUBJECT_WORD]
    assert read_section(archive, "friends") == [{"displayName": "Frankie"}]
    assert read_section(archive, "classes")[0]["teacherLabel"] is None
    content = b"".join(archive.read(name) for name in archive.namelist())
    others = (community.friend, community.stranger, community.teacher, community.moderator)
    private_values = [other.user[key] for other in others for key in ("id", "email", "friendCode")]
    for value in (*private_values, "Stevie", "Nice fins", "bcrypt"):
        assert value.encode() not in content


def test_scenes_and_pictures_are_named_after_their_design(account):
    design = account.add_thumbnail(account.create_design(title="../Moon rocket!"))

    archive = export_archive(account)

    assert archive.read(f"scenes/Moon-rocket-{design['sceneFileKey']}.json") == build_scene()
    assert archive.read(f"pictures/Moon-rocket-{design['thumbnailKey']}.png").startswith(b"\x89PNG")


def test_progress_is_readable_while_the_job_runs(app, account, monkeypatch):
    for _ in range(4):
        account.create_design()
    percents = []
    request_export(account)
    monkeypatch.setattr(
        archive_module,
        "_write_media_file",
        lambda *args, **kwargs: percents.extend(
            run_concurrently(lambda _: get_export(account)["percent"], [None])
        ),
    )

    run_export_job(app)

    assert percents == [0, 0, 25, 50]
    assert get_export(account)["percent"] == 100


def test_archive_downloads_in_ranges(app, account):
    export = request_export(account)
    assert get_archive(account, export).status_code == 404
    run_export_job(app)

    whole = get_archive(account, export)
    part = get_archive(account, export, headers={"Range": "bytes=10-19"})

    assert (part.status_code, part.data) == (206, whole.data[10:20])
    assert len(whole.data) == get_export(account)["byteCount"]
    assert whole.headers["Cache-Control"] == "no-store"


def test_repeated_request_returns_the_export_in_progress(account):
    assert request_export(account) == request_export(account)


def test_new_export_replaces_the_previous_archive(app, account):
    export_archive(account)
    export_archive(account)

    assert list_archive_names(app) == {f"{get_export(account)['id']}.zip"}


def test_interrupted_export_finishes_at_the_next_run(app, account, monkeypatch):
    request_export(account)
    interrupt_export(app, monkeypatch)
    assert get_export(account)["status"] == "preparing"

    run_export_job(app)

    assert get_export(account)["status"] == "ready"


def test_export_fails_after_its_last_attempt(app, account, monkeypatch):
    request_export(account)
    for _ in range(export_job.MAX_ATTEMPT_COUNT):
        interrupt_export(app, monkeypatch)

    run_export_job(app)

    assert get_export(account)["status"] == "failed"
    assert list_archive_names(app) == set()


def test_export_expires(app, account, clock):
    export_archive(account)
    export = get_export(account)

    clock.shift(timedelta(days=2))

    assert get_export(account) is None
    assert get_archive(account, export).status_code == 404
    run_export_job(app)
    assert list_archive_names(app) == set()


def test_deletion_during_an_export_leaves_no_archive(app, account, monkeypatch):
    request_export(account)
    monkeypatch.setattr(
        archive_module,
        "_write_media_files",
        lambda *args: run_concurrently(post_deletion, [account]),
    )

    run_export_job(app)

    assert list_archive_names(app) == set()


def test_teacher_exports_a_class_account_with_an_audit_entry(app, teacher, school_class, student):
    update_student(teacher, school_class, student, label="Ada L")

    archive = export_archive(teacher, get_student_path(school_class, student))

    assert read_section(archive, "account")[0]["id"] == student.user["id"]
    assert read_section(archive, "classes")[0]["teacherLabel"] == "Ada L"
    assert f"export_data,user,{student.user['id']}" in str(dump_tables(app)["audit_entries"])
    assert get_export(student) is None


def test_teachers_export_omits_the_students_report_about_that_teacher(
    teacher, school_class, student
):
    design_id = create_shared_design(teacher, visibility="class", classId=school_class["id"])
    send_report(student, "design", design_id)

    teachers_archive = export_archive(teacher, get_student_path(school_class, student))

    assert read_section(teachers_archive, "reports-made") == []
    assert len(read_section(export_archive(student), "reports-made")) == 1
