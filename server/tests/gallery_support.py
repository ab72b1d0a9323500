"""Requests and stored state for the sharing, gallery and policy tests."""

from uuid import UUID, uuid4

from shapeshore.database import db
from shapeshore.designs import sharing


def put_share(owner, design_id, **overrides):
    body = {
        "mutationId": str(uuid4()),
        "title": "Moon rocket",
        "description": "",
        "tags": [],
        "visibility": "public",
        "allowRemix": True,
        "coverKey": None,
    } | overrides
    return owner.send_request("PUT", f"/designs/{design_id}/share", json=body)


def share_new_design(owner, **overrides):
    """Publish a new design, and return it as its owner sees it."""
    response = put_share(owner, owner.create_design()["id"], **overrides)
    assert response.status_code == 200, response.json
    return response.json["design"]


def post_action(owner, design_id, action):
    body = {"mutationId": str(uuid4())}
    return owner.send_request("POST", f"/designs/{design_id}/{action}", json=body)


def post_remix(account, original_id, **overrides):
    body = {"mutationId": str(uuid4()), "designId": str(uuid4())} | overrides
    return account.send_request("POST", f"/gallery/{original_id}/remix", json=body)


def post_report(account, target_id, target_type="design"):
    body = {"targetType": target_type, "targetId": target_id, "reason": "rude"}
    assert account.send_request("POST", "/reports", json=body).status_code == 204


def get_page(account, **query):
    return account.send_request("GET", "/gallery", query_string=query)


def list_ids(account, **query):
    return [card["id"] for card in get_page(account, **query).json["designs"]]


def list_titles(account, **query):
    return [card["title"] for card in get_page(account, **query).json["designs"]]


def get_detail(account, design_id):
    return account.send_request("GET", f"/gallery/{design_id}")


def get_maker(account, maker_account):
    return account.send_request("GET", f"/makers/{maker_account.user['id']}")


def get_media(account, key, **options):
    return account.send_request("GET", f"/media/{key}", **options)


def remove_design(app, design_id, moderator):
    with app.app_context():
        design = sharing.lock_design_with_owner(UUID(design_id))
        sharing.remove_design(design, UUID(moderator.user["id"]))
        db.session.commit()
