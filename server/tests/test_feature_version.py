from tests.gallery_support import get_detail
from tests.moderation_support import create_shared_design, share_design
from tests.support import assert_error


def test_update_after_the_review_is_not_featured(account, moderator):
    design_id = create_shared_design(account)
    version = get_detail(moderator, design_id).json["version"]
    share_design(account, design_id, title="Something else")

    response = moderator.send_request(
        "PUT", f"/moderation/designs/{design_id}/feature", json={"version": version}
    )

    assert_error(response, 409, "design_changed")
