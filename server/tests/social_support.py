"""Requests and stored state for the like, comment, notification and socket tests."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import update

from shapeshore.accounts.models import User
from shapeshore.clock import get_current_time
from shapeshore.database import db
from shapeshore.designs.models import Design
from tests.gallery_support import post_action, put_share


def create_shared_design(owner, title="Moon rocket"):
    """Publish a new design and return its id."""
    design = owner.add_thumbnail(owner.create_design())
    response = put_share(owner, design["id"], title=title)
    assert response.status_code == 200, response.json
    return design["id"]


def hide_design(owner, design_id):
    post_action(owner, design_id, "hide")


def update_row(account, model, row_id, **values):
    with account.client.application.app_context():
        db.session.execute(update(model).filter_by(id=UUID(row_id)).values(**values))
        db.session.commit()


def make_minor(account):
    update_row(account, User, account.user["id"], minor_until=date(2040, 1, 1))


def feature_design(account, design_id):
    update_row(account, Design, design_id, featured_at=get_current_time())


def block_account(account, blocked_account):
    response = account.send_request("PUT", f"/makers/{blocked_account.user['id']}/block")
    assert response.status_code == 204


def put_like(account, design_id):
    return account.send_request("PUT", f"/gallery/{design_id}/like")


def delete_like(account, design_id):
    return account.send_request("DELETE", f"/gallery/{design_id}/like")


def put_comment(account, design_id, comment_id=None, **content):
    path = f"/gallery/{design_id}/comments/{comment_id or uuid4()}"
    return account.send_request("PUT", path, json=content or {"body": "Nice fins"})


def delete_comment(account, design_id, comment_id):
    return account.send_request("DELETE", f"/gallery/{design_id}/comments/{comment_id}")


def list_comments(account, design_id, **query):
    return account.send_request("GET", f"/gallery/{design_id}/comments", query_string=query)


def list_notifications(account, **query):
    return account.send_request("GET", "/notifications", query_string=query).json


def mark_read(account, *notifications):
    body = {"ids": [notification["id"] for notification in notifications]}
    return account.send_request("POST", "/notifications/read", json=body).json
