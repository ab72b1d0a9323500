import pytest

from tests.gallery_support import put_share
from tests.scene_support import build_group, build_node, save_shaper_design
from tests.support import assert_error


def build_text_nodes(texts):
    return [build_node(type="text", text=text) for text in texts]


def test_draft_with_refused_text_is_stored(account):
    assert save_shaper_design(account, *build_text_nodes(["shit"])).status_code == 200


@pytest.mark.parametrize("texts", [["shit"], ["07700 900123"], list("SHIT")])
def test_refused_text_in_a_group_blocks_publishing(account, texts):
    design = save_shaper_design(account, build_group(*build_text_nodes(texts))).json["design"]

    response = put_share(account, design["id"])

    assert_error(response, 422, "text_rejected")
    assert list(response.json["fieldErrors"]) == ["sceneText"]


@pytest.mark.parametrize("texts", [["Zoë"], [str(hour) for hour in range(1, 13)]])
def test_innocent_text_is_published(account, texts):
    design = save_shaper_design(account, *build_text_nodes(texts)).json["design"]
    assert put_share(account, design["id"]).status_code == 200
