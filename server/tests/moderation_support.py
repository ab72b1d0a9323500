"""Requests and queries shared by the tests of reports, blocks, moderation and access."""

from uuid import uuid4

from sqlalchemy import select

from shapeshore.accounts.models import Role, User
from shapeshore.audit.models import AuditEntry
from shapeshore.database import db
from tests.gallery_support import get_detail, put_share
from tests.social_support import update_row


def make_moderator(account):
    update_row(account, User, account.user["id"], role=Role.MODERATOR)
    return account


def send_successfully(account, method, path, body=None):
    response = account.send_request(method, path, json=body)
    assert response.status_code < 300, (method, path, response.json)
    return response.json if response.data else None


def share_design(owner, design_id, **overrides):
    fields = {
        "description": "It has three fins.",
        "tags": ["space"],
        "coverKey": owner.upload_thumbnail(),
    }
    response = put_share(owner, design_id, **(fields | overrides))
    assert response.status_code == 200, response.json


def create_shared_design(owner, **overrides):
    """Return the id of a new shared design."""
    design_id = owner.create_design()["id"]
    share_design(owner, design_id, **overrides)
    return design_id


def add_comment(account, design_id, text="Nice fins", *, preset_id=None):
    """Return the id of a new comment."""
    comment_id = str(uuid4())
    body = {"presetId": preset_id} if preset_id else {"body": text}
    send_successfully(account, "PUT", f"/gallery/{design_id}/comments/{comment_id}", body)
    return comment_id


def list_comments(account, design_id):
    return send_successfully(account, "GET", f"/gallery/{design_id}/comments")


def list_notifications(account):
    return send_successfully(account, "GET", "/notifications")["notifications"]


def send_report(account, target_type, target_id, reason="unkind"):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    return account.send_request("POST", "/reports", json=body)


def send_block(account, maker, method="PUT"):
    return account.send_request(method, f"/makers/{maker.user['id']}/block")


def get_queue_page(moderator, **query):
    return moderator.send_request("GET", "/moderation/queue", query_string=query).json


def list_queue(moderator):
    return get_queue_page(moderator)["items"]


def send_decision(moderator, action, target_type, target_id, **overrides):
    body = {"targetType": target_type, "targetId": str(target_id), "action": action}
    return moderator.send_request("POST", "/moderation/decisions", json=body | overrides)


def decide_item(moderator, action, item):
    """Decide a queue item as the app does, and return the outcome."""
    target = item["targetType"], item["targetId"]
    return send_decision(moderator, action, *target, reportId=item["reportId"]).json["outcome"]


def send_feature(moderator, design_id, method="PUT"):
    version = get_detail(moderator, design_id).json.get("version", "")
    path = f"/moderation/designs/{design_id}/feature"
    return moderator.send_request(method, path, json={"version": version})


def list_audit_entries(app):
    with app.app_context():
        return [
            (str(entry.actor_id), entry.action, entry.target_type, str(entry.target_id))
            for entry in db.session.scalars(select(AuditEntry).order_by(AuditEntry.id))
        ]
