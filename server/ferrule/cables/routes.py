from typing import Any

from ferrule.api.blueprint import Blueprint
from ferrule.auth.access import get_optional_account_id, guest_allowed
from ferrule.cables import service
from ferrule.cables.schemas import CableOfferListSchema, CableQuerySchema

blueprint = Blueprint("cables", __name__)


@blueprint.get("/cables")
@guest_allowed
@blueprint.arguments(CableQuerySchema, location="query")
@blueprint.response(200, CableOfferListSchema)
def list_cable_offers(query: dict[str, Any]) -> dict[str, Any]:
    """List the ways to buy a run of cable, cheapest first.

    Every offer includes a protective conductor. An offer of singles has a line for each colour.
    """
    request = service.CableRequest(**query, account_id=get_optional_account_id())
    return {"items": service.list_offers(request)}
