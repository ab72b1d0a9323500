"""PUT and DELETE /moderation/designs/{id}/feature."""

from uuid import uuid4

import pytest

from shapeshore.designs.models import Design, Visibility
from tests.gallery_support import list_ids
from tests.moderation_support import (
    create_shared_design,
    list_audit_entries,
    list_notifications,
    send_feature,
    share_design,
)
from tests.social_support import hide_design, make_minor, update_row
from tests.support import assert_error, run_concurrently


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


def test_feature_adds_the_design_to_featured(account, moderator, design_id):
    assert send_feature(moderator, design_id).status_code == 204

    assert list_ids(account, tab="featured") == [design_id]


def test_feature_notifies_the_owner(account, moderator, design_id):
    send_feature(moderator, design_id)

    assert [notification["type"] for notification in list_notifications(account)] == ["featured"]


def test_unfeature_keeps_the_design_shared(account, moderator, design_id):
    send_feature(moderator, design_id)

    assert send_feature(moderator, design_id, "DELETE").status_code == 204

    assert list_ids(account, tab="featured") == []
    assert list_ids(account, tab="new") == [design_id]


def test_only_changes_are_audited(app, moderator, design_id):
    for method in ("DELETE", "PUT", "DELETE"):
        run_concurrently(lambda method: send_feature(moderator, design_id, method), [method] * 4)

    assert list_audit_entries(app) == [
        (moderator.user["id"], "feature", "design", design_id),
        (moderator.user["id"], "unfeature", "design", design_id),
    ]


def test_updated_version_is_not_shown_to_under_13s(account, other_account, moderator, design_id):
    send_feature(moderator, design_id)

    share_design(account, design_id, title="Not reviewed")

    make_minor(other_account)
    assert list_ids(other_account, tab="featured") == []


def test_under_13s_design_is_409(account, moderator, design_id):
    make_minor(account)

    assert_error(send_feature(moderator, design_id), 409, "not_featurable")


def test_class_only_design_is_409(moderator, design_id):
    update_row(moderator, Design, design_id, visibility=Visibility.CLASS, class_id=uuid4())

    assert_error(send_feature(moderator, design_id), 409, "not_featurable")


def test_hidden_design_is_404(account, moderator, design_id):
    hide_design(account, design_id)

    assert_error(send_feature(moderator, design_id), 404, "not_found")


def test_feature_publishes_events(moderator, design_id, published_events):
    send_feature(moderator, design_id)

    assert set(published_events()) >= {
        ("design", f"design:{design_id}", design_id),
        ("gallery", "everyone", None),
    }
