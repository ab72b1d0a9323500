from typing import Any

from flask import Response, request, send_file
from flask_jwt_extended import jwt_required
from werkzeug.exceptions import RequestEntityTooLarge

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.api.error_handlers import build_error_response
from shapeshore.errors import NotFoundError
from shapeshore.media import service, storage
from shapeshore.media.models import Media
from shapeshore.media.schemas import MediaSchema, UploadMediaRequestSchema
from shapeshore.visibility.viewer import get_current_viewer

MULTIPART_OVERHEAD_BYTES = 64 * 1024
_BINARY_SCHEMA = {"type": "string", "format": "binary"}

blueprint = Blueprint("media", __name__, description="Scene files and thumbnails.")


@blueprint.before_request
def _set_upload_size_limit() -> None:
    request.max_content_length = service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def _handle_oversized_body(error: RequestEntityTooLarge) -> Response:
    """The body is refused unread, so `kind` is unknown; only a scene can plausibly be so large."""
    return build_error_response(service.SceneTooLargeError())


@blueprint.post("/media")
@jwt_required()
@blueprint.operation(
    "uploadMedia",
    errors={
        413: "scene_too_large",
        422: "validation_failed, scene_invalid, scene_version_unsupported, thumbnail_invalid",
    },
)
@blueprint.arguments(UploadMediaRequestSchema, location="files")
@blueprint.response(201, MediaSchema)
def upload_media(upload: dict[str, Any]) -> Media:
    """Validate and store a scene file or a thumbnail."""
    file = upload["file"]
    return service.create_media(get_current_user(), upload["kind"], file.read(), file.filename)


@blueprint.get("/media/<key>")
@jwt_required()
@blueprint.operation("downloadMedia", errors={404: "not_found"})
@blueprint.response(200, _BINARY_SCHEMA, content_type="application/json")
@blueprint.alt_response(200, schema=_BINARY_SCHEMA, content_type="image/png", success=True)
@blueprint.alt_response(304, description="If-None-Match equals the ETag.")
def download_media(key: str) -> Response:
    """Download a file that the current user may read."""
    viewer = get_current_viewer()
    media = service.get_readable_media(viewer, key)
    is_owner = media.owner_id == viewer.id
    try:
        response = send_file(
            storage.get_file_path(media.key),
            mimetype=media.content_type,
            # The uploader's filename is unfiltered text.
            download_name=media.filename if is_owner else media.kind.value,
            etag=media.content_hash,
        )
    except FileNotFoundError as error:
        # A concurrent request deleted the media after its row was read.
        raise NotFoundError from error
    # Another user's media is revalidated on each use, so that hiding it takes effect at once.
    response.headers["Cache-Control"] = (
        "private, max-age=31536000, immutable" if is_owner else "private, no-cache"
    )
    # Users of a shared device share one HTTP cache.
    response.vary.add("Authorization")
    return response
