"""Privacy requests and jobs, and an account that has used every feature."""

import json
from io import BytesIO
from types import SimpleNamespace
from zipfile import ZipFile

from sqlalchemy import text

from shapeshore.admin.tasks import send_moderator_digests
from shapeshore.database import db
from shapeshore.privacy.tasks import build_exports, delete_accounts
from shapeshore.suspensions.models import Suspension, SuspensionReason
from tests.assignment_support import Classroom, submit_assignment
from tests.class_support import enrol_account, set_hidden, update_student
from tests.competition_support import announce_winners, create_entry, get_current_competition
from tests.friend_support import make_friends, put_challenge
from tests.gallery_support import get_page, post_remix
from tests.maze_support import (
    create_draft,
    create_published_maze,
    delete_maze,
    finish_run,
    rate_maze,
)
from tests.moderation_support import (
    add_comment,
    make_moderator,
    send_block,
    send_decision,
    send_feature,
    send_report,
    send_successfully,
)
from tests.social_support import create_shared_design, put_like
from tests.support import PASSWORD

# Appears in every text that the subject writes, and that the teacher writes.
SUBJECT_WORD = "Zanzibar"
TEACHER_WORD = "Quokka"


def post_deletion(account, path="/me", **credentials):
    body = credentials or {"password": PASSWORD}
    return account.send_request("POST", f"{path}/deletion", json=body)


def run_deletion_job(app):
    with app.app_context():
        delete_accounts.run()


def delete_account(account):
    assert post_deletion(account).status_code == 204
    run_deletion_job(account.client.application)


def look_up_deletion(account):
    body = {"userIds": [account.user["id"]]}
    deletions = account.client.post("/account-deletions/lookup", json=body).json["deletions"]
    return deletions[0] if deletions else None


def request_export(account, path="/me"):
    return send_successfully(account, "POST", f"{path}/data-export")["dataExport"]


def get_export(account, path="/me"):
    return send_successfully(account, "GET", f"{path}/data-export")["dataExport"]


def run_export_job(app):
    with app.app_context():
        build_exports.run()


def get_archive(account, export, path="/me", **options):
    return account.send_request("GET", f"{path}/data-export/{export['id']}", **options)


def export_archive(account, path="/me"):
    export = request_export(account, path)
    run_export_job(account.client.application)
    return ZipFile(BytesIO(get_archive(account, export, path).data))


def read_section(archive, name):
    return json.loads(archive.read(f"data/{name}.json"))


def dump_tables(app):
    """Return each row as text, by table, for every table that PostgreSQL has."""
    with app.app_context():
        names = db.session.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = current_schema()")
        ).all()
        return {
            name: db.session.scalars(text(f'SELECT row::text FROM "{name}" row ORDER BY 1')).all()
            for name in names
        }


def find_tables_containing(app, values):
    return {
        name
        for name, rows in dump_tables(app).items()
        if any(value.lower() in row.lower() for row in rows for value in values)
    }


def build_community(client, create_account):
    """Use every feature as `subject`, among other users. It needs a library of templates."""
    classroom = Classroom(client)
    community = SimpleNamespace(
        classroom=classroom,
        teacher=classroom.teacher,
        subject=create_account(displayName=SUBJECT_WORD),
        friend=create_account(displayName="Frankie"),
        stranger=create_account(displayName="Stevie"),
        moderator=make_moderator(create_account()),
    )
    _use_class(community)
    _use_gallery(community)
    _use_mazes(community)
    _use_moderation(community)
    _use_account(community)
    return community


def _use_class(community):
    classroom, subject = community.classroom, community.subject
    enrol_account(classroom.teacher, classroom.school_class, subject)
    update_student(classroom.teacher, classroom.school_class, subject, label=TEACHER_WORD)
    send_successfully(classroom.teacher, "PATCH", classroom.path, {"name": TEACHER_WORD})
    assignment = classroom.create_assignment()
    response = submit_assignment(subject, reflection={"presetIds": [], "text": SUBJECT_WORD})
    assert response.status_code == 200, response.json
    assert classroom.put_feedback(assignment, TEACHER_WORD, subject).status_code < 300


def _use_gallery(community):
    subject, friend = community.subject, community.friend
    community.design_id = create_shared_design(subject, SUBJECT_WORD)
    community.friend_design_id = create_shared_design(friend, "Frankie's boat")
    for account in (subject, community.stranger):
        assert put_like(account, community.friend_design_id).status_code == 200
    put_like(friend, community.design_id)
    community.comment_id = add_comment(subject, community.friend_design_id, SUBJECT_WORD)
    community.stranger_comment_id = add_comment(community.stranger, community.friend_design_id)
    add_comment(friend, community.design_id)
    assert get_page(friend, tab="popular").json["designs"]

    remixed_id = create_shared_design(subject, "Tall tower")
    community.remix = post_remix(friend, remixed_id).json["design"]
    assert post_remix(subject, community.friend_design_id).status_code < 300
    subject.delete_design(subject.create_design(title=SUBJECT_WORD)["id"])

    competition = get_current_competition(subject)
    entries = [create_entry(subject, competition, SUBJECT_WORD), create_entry(friend, competition)]
    announce_winners(community.moderator, competition, *entries)
    community.competition = competition


def _use_mazes(community):
    subject, friend = community.subject, community.friend
    community.maze = create_published_maze(subject, title=SUBJECT_WORD)
    community.friend_maze = maze = create_published_maze(community.stranger)
    delete_maze(subject, create_draft(subject))
    finish_run(friend, community.maze)
    make_friends(subject, friend)
    assert finish_run(subject, maze, 9_000).status_code == 200
    challenge_id = put_challenge(subject, maze, friend).json["id"]
    assert finish_run(friend, maze, 12_000, mazeChallengeId=challenge_id).json["mazeChallenge"]
    put_challenge(friend, maze, subject)
    rate_maze(subject, maze, 1)
    rate_maze(friend, maze, 5)


def _use_moderation(community):
    subject, moderator, classroom = community.subject, community.moderator, community.classroom
    reported_id = create_shared_design(subject, SUBJECT_WORD)
    send_report(community.stranger, "design", reported_id)
    subject.delete_design(reported_id)
    send_report(subject, "comment", community.stranger_comment_id)
    assert send_feature(moderator, community.design_id).status_code < 300
    hidden_id = create_shared_design(subject)
    assert (
        set_hidden(classroom.teacher, classroom.school_class, "design", hidden_id).status_code
        == 204
    )
    assert send_decision(moderator, "remove", "design", create_shared_design(subject)).json
    assert send_block(subject, community.stranger).status_code == 204


def _use_account(community):
    subject = community.subject
    subject.client.post("/auth/password-reset", json={"email": subject.user["email"]})
    send_successfully(subject, "PUT", "/me/push-token", {"token": SUBJECT_WORD * 3})
    export_archive(subject)
    with subject.client.application.app_context():
        send_moderator_digests.run()
        # Inserted directly, because the route would also revoke the teacher's token.
        db.session.add(
            Suspension(user_id=community.teacher.user["id"], reason=SuspensionReason.UNKIND)
        )
        db.session.commit()
