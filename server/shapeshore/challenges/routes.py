from io import BytesIO
from typing import Any
from uuid import UUID

from flask import Response, send_file
from flask_jwt_extended import jwt_required

from shapeshore.accounts.authentication import get_current_user
from shapeshore.api.blueprint import Blueprint
from shapeshore.api.pagination import PageQuerySchema
from shapeshore.challenges import images, service, submissions
from shapeshore.challenges.schemas import (
    ChallengeSchema,
    ChallengesQuerySchema,
    ChallengesResponseSchema,
    SubmissionsResponseSchema,
    SubmitChallengeRequestSchema,
    SubmitChallengeResponseSchema,
)
from shapeshore.challenges.types import (
    ChallengePage,
    SubmissionPage,
    SubmitRequest,
    SubmitResult,
    UserChallenge,
)

blueprint = Blueprint("challenges", __name__, description="Daily challenges and submissions.")


@blueprint.get("/challenges")
@jwt_required()
@blueprint.operation("listChallenges", errors={422: "validation_failed"})
@blueprint.arguments(ChallengesQuerySchema, location="query")
@blueprint.response(200, ChallengesResponseSchema)
def list_challenges(query: dict[str, Any]) -> ChallengePage:
    """Get today's challenge, and list past ones newest first with each template once."""
    return service.list_challenges(get_current_user(), **query)


@blueprint.get("/challenges/<uuid:id>")
@jwt_required()
@blueprint.operation("getChallenge", errors={404: "not_found"})
@blueprint.response(200, ChallengeSchema)
def get_challenge(id: UUID) -> UserChallenge:
    """Get a challenge whose date has come in the account's time zone, or one of a class."""
    return service.get_challenge(get_current_user(), id)


@blueprint.put("/challenges/<uuid:id>/submission")
@jwt_required()
@blueprint.operation(
    "submitChallenge",
    errors={
        403: "preset_required",
        404: "not_found, design_not_found",
        409: "already_submitted, challenge_not_open, design_already_submitted, mutation_id_reused",
        422: "validation_failed, design_empty, design_not_original, text_rejected, wrong_module",
    },
)
@blueprint.arguments(SubmitChallengeRequestSchema)
@blueprint.response(200, SubmitChallengeResponseSchema)
def submit_challenge(submit_request: SubmitRequest, id: UUID) -> SubmitResult:
    """Hand in a design. A repeated mutationId returns the same submission and xpAwarded."""
    return submissions.submit_design(get_current_user(), id, submit_request)


@blueprint.get("/me/submissions")
@jwt_required()
@blueprint.operation("listSubmissions", errors={422: "validation_failed"})
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, SubmissionsResponseSchema)
def list_submissions(query: dict[str, Any]) -> SubmissionPage:
    """List the current user's submissions, newest first."""
    return submissions.list_submissions(get_current_user(), **query)


@blueprint.get("/challenge-images/<hash>.png")
@blueprint.operation("downloadChallengeImage", is_public=True, errors={404: "not_found"})
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/png")
@blueprint.alt_response(304, description="If-None-Match equals the ETag.")
def download_challenge_image(hash: str) -> Response:
    """Download an illustration or a portrait. The content of a path never changes."""
    image = images.get_image(hash)
    response = send_file(BytesIO(image.content), mimetype="image/png", etag=image.content_hash)
    response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response
