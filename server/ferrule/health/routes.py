from marshmallow import fields
from sqlalchemy import text

from ferrule.api.blueprint import Blueprint
from ferrule.api.schema import BaseSchema
from ferrule.auth.access import public
from ferrule.database import db

blueprint = Blueprint("health", __name__)


class HealthSchema(BaseSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@public
@blueprint.response(200, HealthSchema)
def check_health() -> dict[str, str]:
    """Check that the API reaches its database."""
    db.session.execute(text("SELECT 1"))
    return {"status": "ok"}
