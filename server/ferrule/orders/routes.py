from typing import Any

from ferrule.api.blueprint import Blueprint
from ferrule.auth.access import account_required, get_account_id, get_user_id
from ferrule.orders import queries
from ferrule.orders.cart import submit_cart
from ferrule.orders.schemas import (
    DeliveryAddressListSchema,
    OrderPageSchema,
    OrderQuerySchema,
    OrderRequestSchema,
    OrderSchema,
)

blueprint = Blueprint("orders", __name__)


@blueprint.post("/orders")
@account_required
@blueprint.arguments(OrderRequestSchema)
@blueprint.response(201, OrderSchema)
@blueprint.alt_response(200, schema=OrderSchema, description="The original order", success=True)
def submit_order(body: dict[str, Any]) -> tuple[dict[str, Any], int]:
    """Submit an order. A repeated clientRequestId returns the original order.

    Answers 409 prices_changed or product_withdrawn, or 403 credit_exceeded, and creates nothing.
    """
    order_id, is_new = submit_cart(get_account_id(), get_user_id(), body)
    return queries.get_order(get_account_id(), order_id), 201 if is_new else 200


@blueprint.get("/orders")
@account_required
@blueprint.arguments(OrderQuerySchema, location="query")
@blueprint.response(200, OrderPageSchema)
def list_orders(query: dict[str, Any]) -> dict[str, Any]:
    """List the account's orders, newest first."""
    return queries.list_orders(get_account_id(), **query)


@blueprint.get("/orders/<id:order_id>")
@account_required
@blueprint.response(200, OrderSchema)
def get_order(order_id: int) -> dict[str, Any]:
    """Get an order with its lines and timeline."""
    return queries.get_order(get_account_id(), order_id)


@blueprint.get("/orders/delivery-addresses")
@account_required
@blueprint.response(200, DeliveryAddressListSchema)
def list_delivery_addresses() -> dict[str, Any]:
    """List the account's 10 latest distinct delivery addresses."""
    return {"items": queries.list_delivery_addresses(get_account_id())}
