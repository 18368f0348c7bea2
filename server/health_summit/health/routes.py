from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select

from health_summit.accounts.access import allow_public_access
from health_summit.core.schemas import ResponseSchema
from health_summit.extensions import db

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@allow_public_access
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}
