from marshmallow import fields, validate
from sqlalchemy import select

from shapeshore.api.blueprint import Blueprint
from shapeshore.api.schemas import CamelCaseSchema
from shapeshore.database import db

blueprint = Blueprint("health", __name__, description="Service status.")


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


@blueprint.get("/health")
@blueprint.operation("getHealth", is_public=True, errors={503: "service_unavailable"})
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report whether the API can reach its database."""
    db.session.execute(select(1))
    return {"status": "ok"}
