from typing import Any

from ferrule.api.blueprint import Blueprint
from ferrule.auth.access import get_user_id, sign_in_required
from ferrule.lists import service
from ferrule.lists.schemas import (
    ListEditBatchSchema,
    ListEditResultSchema,
    ListQuerySchema,
    UserListsSchema,
)

blueprint = Blueprint("lists", __name__)


@blueprint.get("/lists")
@sign_in_required
@blueprint.arguments(ListQuerySchema, location="query")
@blueprint.response(200, UserListsSchema)
def get_lists(query: dict[str, Any]) -> dict[str, Any]:
    """Get all of the user's lists, most recently changed first."""
    return {"items": service.get_lists(get_user_id(), query["known_revisions"])}


@blueprint.put("/lists")
@sign_in_required
@blueprint.arguments(ListQuerySchema, location="query")
@blueprint.arguments(ListEditBatchSchema)
@blueprint.response(200, ListEditResultSchema)
def edit_lists(query: dict[str, Any], body: dict[str, Any]) -> dict[str, Any]:
    """Apply edits in order, each at most once, and return the resulting lists.

    An edit that conflicts with the current lists is reported in `refusals`, and the rest apply.
    """
    refusals = service.apply_edits(get_user_id(), body["edits"])
    items = service.get_lists(get_user_id(), query["known_revisions"])
    return {"items": items, "refusals": refusals}
