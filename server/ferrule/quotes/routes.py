from typing import Any

from ferrule.api.blueprint import Blueprint
from ferrule.auth.access import account_required, get_account_id, get_user_id
from ferrule.clock import get_current_time
from ferrule.orders.queries import get_order
from ferrule.orders.schemas import OrderSchema
from ferrule.quotes import queries, service
from ferrule.quotes.schemas import (
    QuoteAcceptanceSchema,
    QuotePageSchema,
    QuoteQuerySchema,
    QuoteSchema,
)

blueprint = Blueprint("quotes", __name__)


@blueprint.get("/quotes")
@account_required
@blueprint.arguments(QuoteQuerySchema, location="query")
@blueprint.response(200, QuotePageSchema)
def list_quotes(query: dict[str, Any]) -> dict[str, Any]:
    """List the account's quotes, newest first."""
    return queries.list_quotes(get_account_id(), get_current_time(), **query)


@blueprint.get("/quotes/<id:quote_id>")
@account_required
@blueprint.response(200, QuoteSchema)
def get_quote(quote_id: int) -> dict[str, Any]:
    """Get a quote with its lines and, once it is accepted, its order."""
    return queries.get_quote(get_account_id(), quote_id, get_current_time())


@blueprint.post("/quotes/<id:quote_id>/accept")
@account_required
@blueprint.arguments(QuoteAcceptanceSchema)
@blueprint.response(201, OrderSchema)
@blueprint.alt_response(200, schema=OrderSchema, description="The original order", success=True)
def accept_quote(body: dict[str, Any], quote_id: int) -> tuple[dict[str, Any], int]:
    """Submit an order at the quoted prices. A repeat returns the original order.

    Answers 409 quote_not_open, quote_empty or prices_changed, or 403 credit_exceeded, and changes
    nothing.
    """
    order_id, is_new = service.accept_quote(
        get_account_id(), get_user_id(), quote_id, body, get_current_time()
    )
    return get_order(get_account_id(), order_id), 201 if is_new else 200


@blueprint.post("/quotes/<id:quote_id>/decline")
@account_required
@blueprint.response(200, QuoteSchema)
def decline_quote(quote_id: int) -> dict[str, Any]:
    """Decline an open quote. A repeat succeeds; an accepted or expired quote answers 409."""
    now = get_current_time()
    service.decline_quote(get_account_id(), quote_id, now)
    return queries.get_quote(get_account_id(), quote_id, now)
