from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from shapeshore.accounts.models import Role, User
from shapeshore.database import db
from shapeshore.notifications import delivery
from shapeshore.notifications.models import Notification, NotificationType
from shapeshore.notifications.service import add_notification
from shapeshore.realtime.events import EventPublisher
from tests.social_support import (
    block_account,
    create_shared_design,
    delete_comment,
    delete_like,
    feature_design,
    list_notifications,
    make_minor,
    mark_read,
    put_comment,
    put_like,
    update_row,
)
from tests.support import count_rows, run_concurrently

EMPTY_PAGE = {"notifications": [], "nextCursor": None, "unreadCount": 0}


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


@pytest.fixture
def remove_item(create_account):
    moderator = create_account()
    update_row(moderator, User, moderator.user["id"], role=Role.MODERATOR)

    def remove(target_type, target_id):
        body = {"targetType": target_type, "targetId": target_id, "action": "remove"}
        assert moderator.send_request("POST", "/moderation/decisions", json=body).status_code == 200

    return remove


@pytest.fixture
def delivered_ids(monkeypatch):
    ids = []

    def record_event(publisher, event_type, room, item_id):
        if event_type == "notification" and item_id:
            ids.append(item_id)

    monkeypatch.setattr(EventPublisher, "publish_event", record_event)
    return ids


def get_only_notification(account):
    (notification,) = list_notifications(account)["notifications"]
    return notification


def deliver_notifications(app):
    with app.app_context():
        delivery.deliver_pending_notifications()


def test_comment_notifies_the_owner(account, other_account, design_id):
    put_comment(other_account, design_id, body="Nice fins")

    notification = get_only_notification(account)

    assert (notification["type"], notification["commentBody"]) == ("comment", "Nice fins")
    assert (notification["designId"], notification["designTitle"]) == (design_id, "Moon rocket")
    assert [actor["id"] for actor in notification["actors"]] == [other_account.user["id"]]
    assert account.send_request("GET", notification["thumbnailPath"]).status_code == 200


def test_repeated_comment_request_notifies_once(app, other_account, design_id):
    comment = put_comment(other_account, design_id).json
    put_comment(other_account, design_id, comment["id"])

    assert count_rows(app, Notification) == 1


def test_own_actions_do_not_notify(account, design_id):
    put_like(account, design_id)
    put_comment(account, design_id)

    assert list_notifications(account) == EMPTY_PAGE


def test_likes_of_one_design_are_one_item_with_the_newest_actors(
    account, create_account, design_id
):
    for name in ("Ann", "Ben", "Cai", "Dee"):
        put_like(create_account(displayName=name), design_id)

    notification = get_only_notification(account)

    assert [actor["displayName"] for actor in notification["actors"]] == ["Dee", "Cai", "Ben"]
    assert notification["actorCount"] == 4
    assert account.send_request("GET", "/notifications/unread-count").json == {"unreadCount": 1}


def test_unlike_withdraws_the_notification(account, other_account, design_id):
    put_like(other_account, design_id)
    delete_like(other_account, design_id)

    assert list_notifications(account) == EMPTY_PAGE


def test_liking_again_does_not_notify_again(account, other_account, design_id):
    put_like(other_account, design_id)
    notification = get_only_notification(account)
    mark_read(account, notification)

    delete_like(other_account, design_id)
    put_like(other_account, design_id)

    assert get_only_notification(account) == notification | {"isRead": True}


def test_reading_a_group_reads_all_of_its_likes(account, create_account, design_id):
    for _ in range(2):
        put_like(create_account(), design_id)

    assert mark_read(account, get_only_notification(account)) == {"unreadCount": 0}


def test_like_that_arrives_after_listing_stays_unread(account, create_account, design_id):
    put_like(create_account(), design_id)
    notification = get_only_notification(account)
    put_like(create_account(), design_id)

    assert mark_read(account, notification) == {"unreadCount": 1}


def test_reading_leaves_other_items_unread(account, other_account, design_id):
    put_comment(other_account, design_id)
    put_like(other_account, create_shared_design(account))
    put_like(other_account, design_id)

    assert mark_read(account, list_notifications(account)["notifications"][0]) == {"unreadCount": 2}


def test_another_users_ids_are_ignored(account, other_account, design_id):
    put_like(other_account, design_id)

    mark_read(other_account, get_only_notification(account), {"id": str(uuid4())})

    assert list_notifications(account)["unreadCount"] == 1


def test_pages_list_a_group_once(account, create_account, other_account, design_id):
    put_like(create_account(), design_id)
    put_comment(other_account, design_id)
    put_like(other_account, design_id)

    first_page = list_notifications(account, limit=1)
    second_page = list_notifications(account, limit=1, cursor=first_page["nextCursor"])

    notifications = first_page["notifications"] + second_page["notifications"]
    assert [notification["type"] for notification in notifications] == ["like", "comment"]
    assert second_page["nextCursor"] is None


def test_block_removes_the_actors_notifications(account, other_account, design_id):
    put_like(other_account, design_id)
    put_comment(other_account, design_id)

    block_account(account, other_account)

    assert list_notifications(account) == EMPTY_PAGE


def test_deleting_a_comment_removes_its_notification(account, other_account, design_id):
    delete_comment(other_account, design_id, put_comment(other_account, design_id).json["id"])

    assert list_notifications(account) == EMPTY_PAGE


def test_deleting_a_design_removes_its_notifications(account, other_account, design_id):
    put_like(other_account, design_id)
    put_comment(other_account, design_id)

    account.delete_design(design_id)

    assert list_notifications(account) == EMPTY_PAGE


def test_removed_comment_notifies_only_its_author(account, other_account, design_id, remove_item):
    remove_item("comment", put_comment(other_account, design_id, body="Ugly").json["id"])

    notification = get_only_notification(other_account)
    assert (notification["type"], notification["commentBody"]) == ("removed", "Ugly")
    assert list_notifications(account) == EMPTY_PAGE


def test_removed_design_leaves_only_the_removal_notice(
    account, other_account, design_id, remove_item
):
    put_like(other_account, design_id)

    remove_item("design", design_id)

    notification = get_only_notification(account)
    assert (notification["type"], notification["designId"]) == ("removed", None)
    assert notification["actors"] == []


def test_removal_notice_does_not_name_a_design_that_the_viewer_cannot_see(
    account, other_account, design_id, remove_item
):
    remove_item("comment", put_comment(other_account, design_id).json["id"])

    block_account(account, other_account)

    notification = get_only_notification(other_account)
    assert (notification["designTitle"], notification["thumbnailPath"]) == (None, None)


def test_minor_actor_is_anonymous(account, other_account, design_id):
    make_minor(other_account)
    feature_design(account, design_id)
    put_like(other_account, design_id)

    (actor,) = get_only_notification(account)["actors"]

    assert (actor["id"], actor["displayName"]) == (None, "A young maker")


def test_query_count_does_not_grow_with_notifications(
    account, create_account, design_id, statements
):
    def add_activity_and_count_statements(design_count):
        for _ in range(design_count):
            actor, new_design_id = create_account(), create_shared_design(account)
            put_like(actor, new_design_id)
            put_comment(actor, new_design_id)
        statements.clear()
        list_notifications(account)
        return len(statements)

    assert add_activity_and_count_statements(1) == add_activity_and_count_statements(3)


def test_rollback_discards_the_notification(app, account, design_id):
    with app.app_context():
        owner_id = UUID(account.user["id"])
        add_notification(owner_id, NotificationType.FEATURED, design_id=UUID(design_id))
        db.session.rollback()

    assert count_rows(app, Notification) == 0


def test_simultaneous_workers_deliver_a_row_once(
    app, account, other_account, design_id, delivered_ids
):
    put_like(other_account, design_id)

    run_concurrently(deliver_notifications, [app] * 4)

    assert delivered_ids == [get_only_notification(account)["id"]]


def test_delivery_drains_every_batch(app, other_account, design_id, delivered_ids, monkeypatch):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 1)
    for _ in range(3):
        put_comment(other_account, design_id)

    deliver_notifications(app)

    assert len(delivered_ids) == 3


def test_failed_delivery_stays_in_the_outbox(app, other_account, design_id, monkeypatch):
    put_like(other_account, design_id)
    # RedisManager returns None when it gives up.
    monkeypatch.setattr("socketio.RedisManager._publish", lambda manager, data: None)

    with pytest.raises(ConnectionError):
        deliver_notifications(app)

    with app.app_context():
        assert db.session.scalars(select(Notification.delivered_at)).one() is None
