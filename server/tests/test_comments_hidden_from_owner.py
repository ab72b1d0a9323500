"""A comment that the design's owner cannot read must not stay public."""

import pytest

from tests.moderation_support import (
    add_comment,
    create_shared_design,
    list_comments,
    send_block,
    send_decision,
    send_report,
)


@pytest.fixture
def design_id(account):
    return create_shared_design(account)


@pytest.fixture
def comment_id(other_account, design_id):
    return add_comment(other_account, design_id)


@pytest.fixture
def reader(create_account):
    return create_account()


def count_comments(viewer, design_id):
    return list_comments(viewer, design_id)["commentCount"]


@pytest.mark.usefixtures("comment_id")
@pytest.mark.parametrize("is_owner_blocking", [True, False])
def test_block_hides_the_comment_from_everyone(
    account, other_account, reader, design_id, is_owner_blocking
):
    send_block(*((account, other_account) if is_owner_blocking else (other_account, account)))

    assert count_comments(reader, design_id) == 0


def test_owners_report_hides_the_comment_from_others(account, reader, design_id, comment_id):
    send_report(account, "comment", comment_id)

    assert count_comments(reader, design_id) == 0


def test_author_does_not_learn_of_the_report(account, other_account, design_id, comment_id):
    send_report(account, "comment", comment_id)

    assert count_comments(other_account, design_id) == 1


def test_dismissal_restores_the_comment(account, reader, moderator, design_id, comment_id):
    send_report(account, "comment", comment_id)
    send_decision(moderator, "dismiss", "comment", comment_id)

    assert count_comments(reader, design_id) == 1
