from typing import Any

from ferrule.api.blueprint import Blueprint
from ferrule.auth.access import public
from ferrule.clock import get_current_time, to_supplier_date
from ferrule.stores import service
from ferrule.stores.schemas import (
    AvailabilityRequestSchema,
    StoreAvailabilityListSchema,
    StoreListSchema,
)

blueprint = Blueprint("stores", __name__)


@blueprint.get("/stores")
@public
@blueprint.response(200, StoreListSchema)
def list_stores() -> dict[str, Any]:
    """List the active stores by name, with their hours exceptions from yesterday on."""
    return {"items": service.list_stores(to_supplier_date(get_current_time()))}


@blueprint.post("/stores/availability")
@public
@blueprint.arguments(AvailabilityRequestSchema)
@blueprint.response(200, StoreAvailabilityListSchema)
def count_available_lines(body: dict[str, Any]) -> dict[str, Any]:
    """Count the lines of an order that each store can supply."""
    return {"items": service.count_available_lines(body["lines"])}
