"""Routes that play the mail server, the image host and the back office."""

import secrets
from dataclasses import asdict
from decimal import Decimal
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any

from flask import Blueprint, Response, current_app, request, send_from_directory
from sqlalchemy import select

from dev.demo import DEMO_DIRECTORY
from dev.demo.orders import VAT_RATE
from ferrule.accounts.link_codes import generate_link_code, hash_link_code
from ferrule.accounts.models import TradeAccount
from ferrule.database import db
from ferrule.errors import NotFoundError
from ferrule.imports.service import import_file
from ferrule.money import round_to_pence
from ferrule.orders.models import Fulfilment, Order, OrderStatus

IMAGE_DIRECTORY = DEMO_DIRECTORY / "images"
NEXT_STATUSES: dict[str, OrderStatus] = {
    OrderStatus.SUBMITTED: OrderStatus.ACCEPTED,
    OrderStatus.ACCEPTED: OrderStatus.PICKING,
    OrderStatus.PICKING: OrderStatus.READY,
    OrderStatus.READY: OrderStatus.COMPLETED,
    OrderStatus.DISPATCHED: OrderStatus.COMPLETED,
}

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.get("/outbox")
def list_mail() -> list[dict[str, str]]:
    return list(current_app.extensions["mail_sender"].messages)


@blueprint.get("/images/<name>")
def get_image(name: str) -> Response:
    return send_from_directory(IMAGE_DIRECTORY, name, max_age=3600)


@blueprint.post("/orders/advance")
def advance_order() -> dict[str, str]:
    """Move the order `orderId`, or else the newest open order, to its next status."""
    query = select(Order).where(Order.status.in_(NEXT_STATUSES)).order_by(Order.submitted_at.desc())
    if order_id := read_body().get("orderId"):
        query = query.filter_by(id=int(order_id))
    order = db.session.scalar(query.limit(1))
    if order is None:
        raise NotFoundError("There is no open order")

    order.status = NEXT_STATUSES[order.status]
    if order.status == OrderStatus.ACCEPTED:
        order.vat = round_to_pence(order.subtotal * VAT_RATE)
    if order.status == OrderStatus.READY and order.fulfilment == Fulfilment.DELIVERY:
        order.status = OrderStatus.DISPATCHED
    db.session.commit()
    return {"id": str(order.id), "number": order.number, "status": order.status}


@blueprint.post("/accounts")
def create_account() -> tuple[dict[str, str], int]:
    link_code = generate_link_code()
    account = TradeAccount(
        account_number=f"9{secrets.randbelow(10**8):08}",
        name="Test Electrical Ltd",
        credit_limit=Decimal(str(read_body().get("creditLimit", 5000))),
        link_code_hash=hash_link_code(link_code),
    )
    db.session.add(account)
    db.session.commit()
    return {
        "accountId": str(account.id),
        "accountNumber": account.account_number,
        "linkCode": link_code,
    }, 201


@blueprint.post("/imports/<kind_name>")
def import_csv(kind_name: str) -> dict[str, int]:
    """Import the request's body, as `flask import` does a file."""
    with NamedTemporaryFile(suffix=".csv") as csv_file:
        csv_file.write(request.get_data())
        csv_file.flush()
        return asdict(import_file(kind_name, Path(csv_file.name)).counts)


def read_body() -> dict[str, Any]:
    return request.get_json(silent=True) or {}
