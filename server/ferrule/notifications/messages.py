"""The wording of the mail that users receive about their account."""

from decimal import Decimal
from typing import Any, NamedTuple

from flask import current_app

from ferrule.database import db
from ferrule.notifications.models import PendingMail
from ferrule.orders.models import Order, OrderStatus, OrderStatusEvent
from ferrule.orders.queries import get_order

ORDER_HEADLINES: dict[str, str] = {
    OrderStatus.SUBMITTED: "We've received order {number}",
    OrderStatus.READY: "Order {number} is ready",
    OrderStatus.DISPATCHED: "Order {number} is on its way",
    OrderStatus.CANCELLED: "Order {number} has been cancelled",
}


class Message(NamedTuple):
    account_id: int
    subject: str
    body: str


def build_message(pending_mail: PendingMail) -> Message:
    return build_order_message(
        db.session.get_one(OrderStatusEvent, pending_mail.order_status_event_id)
    )


def build_order_message(event: OrderStatusEvent) -> Message:
    account_id = db.session.get_one(Order, event.order_id).account_id
    order = get_order(account_id, event.order_id)
    headline = ORDER_HEADLINES[event.status].format(number=order["number"])
    paragraphs = [
        order["po_ref"] and f"Your PO reference: {order['po_ref']}",
        event.status != OrderStatus.CANCELLED and describe_destination(order),
        "\n".join(
            f"{line.qty} × {line.name} ({line.code}): {format_money(line.line_total)}"
            for line in order["lines"]
        ),
        f"Total: {format_money(order['total'])} {'ex' if order['vat'] is None else 'inc'} VAT",
    ]
    return compose_message(account_id, headline, [text for text in paragraphs if text])


def describe_destination(order: dict[str, Any]) -> str:
    if address := order["delivery_address"]:
        return f"Delivery to:\n{address['address']}\n{address['postcode']}"
    return f"Collection from {order['store_name']}"


def compose_message(account_id: int, headline: str, paragraphs: list[str]) -> Message:
    signature = f"{current_app.config['SUPPLIER_NAME']}\n{current_app.config['SUPPLIER_PHONE']}"
    # A subject is one line, whatever the document's number holds.
    subject = " ".join(headline.split())
    return Message(account_id, subject, "\n\n".join([f"{subject}.", *paragraphs, signature]))


def format_money(amount: Decimal) -> str:
    return f"£{amount:,.2f}"
