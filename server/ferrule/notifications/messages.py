"""The wording of the mail that users receive about their account."""

from decimal import Decimal
from typing import Any, NamedTuple

from flask import current_app

from ferrule.clock import SUPPLIER_TIME_ZONE, get_current_time
from ferrule.database import db
from ferrule.notifications.models import PendingMail
from ferrule.orders.models import Order, OrderStatus, OrderStatusEvent
from ferrule.orders.queries import get_order
from ferrule.quotes.models import Quote
from ferrule.quotes.queries import get_quote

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
    if pending_mail.quote_id is not None:
        return build_quote_message(db.session.get_one(Quote, pending_mail.quote_id))
    return build_order_message(
        db.session.get_one(OrderStatusEvent, pending_mail.order_status_event_id)
    )


def build_quote_message(quote: Quote) -> Message:
    total = get_quote(quote.account_id, quote.id, get_current_time())["total"]
    expires_at = quote.expires_at.astimezone(SUPPLIER_TIME_ZONE)
    paragraphs = [
        quote.title,
        f"Total: {format_money(total)} ex VAT\nValid until {expires_at:%d/%m/%Y, %H:%M}",
        "To accept or decline it, open Ferrule and go to Account, then Quotations.",
    ]
    return compose_message(quote.account_id, f"Quotation {quote.number} is ready", paragraphs)


def build_order_message(event: OrderStatusEvent) -> Message:
    account_id = db.session.get_one(Order, event.order_id).account_id
    order = get_order(account_id, event.order_id)
    headline = ORDER_HEADLINES[event.status].format(number=order["number"])
    paragraphs = [
        f"Your PO reference: {order['po_ref']}" if order["po_ref"] else "",
        "" if event.status == OrderStatus.CANCELLED else describe_destination(order),
        "\n".join(
            f"{line.qty} × {line.name} ({line.code}): {format_money(line.line_total)}"
            for line in order["lines"]
        ),
        f"Total: {format_money(order['total'])} {'ex' if order['vat'] is None else 'inc'} VAT",
    ]
    return compose_message(account_id, headline, paragraphs)


def describe_destination(order: dict[str, Any]) -> str:
    if address := order["delivery_address"]:
        return f"Delivery to:\n{address['address']}\n{address['postcode']}"
    return f"Collection from {order['store_name']}"


def compose_message(account_id: int, headline: str, paragraphs: list[str]) -> Message:
    signature = f"{current_app.config['SUPPLIER_NAME']}\n{current_app.config['SUPPLIER_PHONE']}"
    # A subject is one line, whatever the document's number holds.
    subject = " ".join(headline.split())
    body = "\n\n".join(text for text in [f"{subject}.", *paragraphs, signature] if text)
    return Message(account_id, subject, body)


def format_money(amount: Decimal) -> str:
    return f"£{amount:,.2f}"
