"""Tag suggestions. They come only from a fixed list and from Featured, which is moderated."""

from sqlalchemy import select

from shapeshore.database import db
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.gallery.search import fold_text
from shapeshore.visibility.policy import build_design_filter
from shapeshore.visibility.viewer import Viewer

MAX_SUGGESTION_COUNT = 12
FEATURED_DESIGN_COUNT = 200
CURATED_TAGS = (
    "animal",
    "space",
    "robot",
    "vehicle",
    "building",
    "nature",
    "food",
    "toy",
    "game",
    "gift",
    "useful",
    "fantasy",
    "art",
    "boat",
    "castle",
    "character",
    "dinosaur",
    "dragon",
    "furniture",
    "garden",
    "house",
    "invention",
    "jewellery",
    "keyring",
    "monster",
    "music",
    "ocean",
    "pattern",
    "pet",
    "school",
    "sport",
    "tool",
)


def suggest_tags(viewer: Viewer, prefix: str) -> list[str]:
    featured_tag_lists = db.session.scalars(
        select(DesignSnapshot.tags)
        .join(Design, Design.shared_snapshot_id == DesignSnapshot.id)
        .where(Design.featured_at.is_not(None), build_design_filter(viewer, is_public_only=True))
        .order_by(Design.featured_at.desc())
        .limit(FEATURED_DESIGN_COUNT)
    )
    tags = dict.fromkeys([*CURATED_TAGS, *(tag for tags in featured_tag_lists for tag in tags)])
    folded_prefix = fold_text(prefix)
    return [tag for tag in tags if fold_text(tag).startswith(folded_prefix)][:MAX_SUGGESTION_COUNT]
