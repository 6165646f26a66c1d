"""Order creation, shared by the cart and quote acceptance."""

from collections.abc import Callable, Mapping, Sequence
from decimal import Decimal
from typing import Any, NamedTuple

from sqlalchemy import insert, select

from ferrule.accounts.models import TradeAccount
from ferrule.accounts.service import get_account_summary
from ferrule.database import db
from ferrule.errors import CreditExceededError, InvalidInputError
from ferrule.money import calculate_line_total
from ferrule.orders.models import Fulfilment, Order, OrderLine
from ferrule.stores.models import Store


class PricedLine(NamedTuple):
    product_id: int
    code: str
    name: str
    unit: str
    qty: int
    unit_price: Decimal


class PlacedOrder(NamedTuple):
    order_id: int
    is_new: bool


def place_order(
    *,
    account_id: int,
    user_id: int,
    client_request_id: str,
    checkout: Mapping[str, Any],
    load_lines: Callable[[], Sequence[PricedLine]],
    source_quote_id: int | None = None,
) -> PlacedOrder:
    """Create and commit an order, or return the one that `client_request_id` already created.

    `checkout` is what CheckoutSchema loads. `load_lines` runs under the account's lock, and
    only for a new order, so a repeat succeeds even if the prices have changed since.

    Each step is a statement of its own: at READ COMMITTED, only a statement that starts after
    the lock is granted sees the orders that the previous holder committed.
    """
    lock_account(account_id)
    existing_order_id = db.session.scalar(
        select(Order.id).filter_by(account_id=account_id, client_request_id=client_request_id)
    )
    if existing_order_id is not None:
        db.session.rollback()
        return PlacedOrder(existing_order_id, is_new=False)

    lines = load_lines()
    destination = resolve_destination(checkout)
    subtotal = sum(calculate_line_total(line.qty, line.unit_price) for line in lines)
    if subtotal > get_account_summary(account_id).available_credit:
        raise CreditExceededError

    order_columns = {
        "account_id": account_id,
        "user_id": user_id,
        "client_request_id": client_request_id,
        "source_quote_id": source_quote_id,
        "fulfilment": checkout["fulfilment"],
        "po_ref": checkout["po_ref"],
        "notes": checkout["notes"],
        "subtotal": subtotal,
        **destination,
    }
    order_id = db.session.scalars(insert(Order).returning(Order.id), order_columns).one()
    insert_lines(order_id, lines)
    db.session.commit()
    return PlacedOrder(order_id, is_new=True)


def lock_account(account_id: int) -> None:
    """FOR NO KEY UPDATE serialises an account's orders, and lets foreign key checks pass."""
    db.session.execute(
        select(TradeAccount.id).filter_by(id=account_id).with_for_update(key_share=True)
    )


def resolve_destination(checkout: Mapping[str, Any]) -> dict[str, Any]:
    """Return the order's store column or its delivery columns."""
    if checkout["fulfilment"] == Fulfilment.DELIVERY:
        delivery_address = checkout["delivery_address"]
        return {
            "delivery_address": delivery_address["address"],
            "delivery_postcode": delivery_address["postcode"],
            "contact_phone": delivery_address["contact_phone"],
        }
    if not db.session.scalar(select(Store.active).filter_by(id=checkout["store_id"])):
        raise InvalidInputError.for_field(
            "store_unavailable", "storeId", "That branch isn't taking orders. Choose another."
        )
    return {"store_id": checkout["store_id"]}


def insert_lines(order_id: int, lines: Sequence[PricedLine]) -> None:
    db.session.execute(
        insert(OrderLine),
        [
            {"order_id": order_id, "line_number": line_number, **line._asdict()}
            for line_number, line in enumerate(lines, start=1)
        ],
    )
