from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_jwt_extended import jwt_required

from shapeshore.api.blueprint import Blueprint
from shapeshore.designs.schemas import DesignResponseSchema
from shapeshore.gallery import details, lists, remixes, tags
from shapeshore.gallery.schemas import (
    GalleryPageSchema,
    GalleryQuerySchema,
    MakerProfileSchema,
    RemixRequestSchema,
    SharedDesignSchema,
    TagSuggestionsQuerySchema,
    TagSuggestionsSchema,
)
from shapeshore.gallery.types import GalleryPage, GalleryQuery, MakerProfile, SharedDesign
from shapeshore.starters.service import ensure_starters_loaded
from shapeshore.visibility.viewer import get_current_viewer

blueprint = Blueprint("gallery", __name__, description="Shared designs and their makers.")


@blueprint.get("/gallery")
@jwt_required()
@blueprint.operation("listGalleryDesigns", errors={422: "validation_failed"})
@blueprint.arguments(GalleryQuerySchema, location="query")
@blueprint.response(200, GalleryPageSchema)
def list_gallery_designs(query: GalleryQuery) -> GalleryPage:
    """List the shared designs that the current user may see."""
    ensure_starters_loaded()
    return lists.list_designs(get_current_viewer(), query)


@blueprint.get("/gallery/tags")
@jwt_required()
@blueprint.operation("suggestTags", errors={422: "validation_failed"})
@blueprint.arguments(TagSuggestionsQuerySchema, location="query")
@blueprint.response(200, TagSuggestionsSchema)
def suggest_tags(query: dict[str, Any]) -> dict[str, list[str]]:
    """List the curated and Featured tags that start with q."""
    ensure_starters_loaded()
    return {"tags": tags.suggest_tags(get_current_viewer(), query["q"])}


@blueprint.get("/gallery/<uuid:id>")
@jwt_required()
@blueprint.operation("getSharedDesign", errors={404: "not_found"})
@blueprint.response(200, SharedDesignSchema)
def get_shared_design(id: UUID) -> SharedDesign:
    """Return the shared version of a design."""
    return details.get_shared_design(get_current_viewer(), id)


@blueprint.post("/gallery/<uuid:id>/remix")
@jwt_required()
@blueprint.operation(
    "remixDesign",
    errors={
        403: "remix_not_allowed",
        404: "not_found",
        409: "design_limit_reached, design_id_in_use, mutation_id_reused",
        422: "validation_failed",
    },
)
@blueprint.arguments(RemixRequestSchema)
@blueprint.response(200, DesignResponseSchema)
def remix_design(body: dict[str, Any], id: UUID) -> Response:
    """Copy the shared version into a new draft, once per mutationId."""
    return jsonify(remixes.remix_design(get_current_viewer(), id, **body))


@blueprint.get("/makers/<uuid:id>")
@jwt_required()
@blueprint.operation("getMaker", errors={404: "not_found"})
@blueprint.response(200, MakerProfileSchema)
def get_maker(id: UUID) -> MakerProfile:
    """Return a maker's profile."""
    return details.get_maker_profile(get_current_viewer(), id)
