from decimal import Decimal
from typing import Any
from uuid import uuid4

from sqlalchemy import delete, insert, select

from dev.demo.order_history import OrderPlan
from dev.demo.order_templates import Site
from ferrule.auth.models import User
from ferrule.catalogue.models import Product
from ferrule.catalogue.pricing import ACCOUNT_PRICE
from ferrule.database import db
from ferrule.money import calculate_line_total, round_to_pence
from ferrule.orders.models import Fulfilment, Order, OrderLine, OrderStatus, OrderStatusEvent
from ferrule.stores.models import Store

VAT_RATE = Decimal("0.20")


def seed_orders(plans: list[OrderPlan]) -> None:
    for plan in plans:
        user = db.session.scalars(select(User).filter_by(email=plan.email)).one()
        lines = _price_lines(plan.template.quantities_by_code, user.account_id)
        order_id = _insert_order(plan, user, lines)
        db.session.execute(insert(OrderLine), [{**line, "order_id": order_id} for line in lines])
        _replace_timeline(order_id, plan)


def _price_lines(
    quantities_by_code: dict[str, int], account_id: int | None
) -> list[dict[str, Any]]:
    query = select(
        Product.id.label("product_id"),
        Product.code,
        Product.name,
        Product.unit,
        ACCOUNT_PRICE.label("unit_price"),
    ).where(Product.code.in_(quantities_by_code))
    rows = db.session.execute(query, {"account_id": account_id}).mappings()
    products_by_code = {row["code"]: dict(row) for row in rows}
    return [
        {**products_by_code[code], "qty": qty, "line_number": line_number}
        for line_number, (code, qty) in enumerate(quantities_by_code.items(), 1)
    ]


def _insert_order(plan: OrderPlan, user: User, lines: list[dict[str, Any]]) -> int:
    subtotal = sum(calculate_line_total(line["qty"], line["unit_price"]) for line in lines)
    is_accepted = OrderStatus.ACCEPTED in plan.timeline
    statement = insert(Order).values(
        account_id=user.account_id,
        user_id=user.id,
        client_request_id=str(uuid4()),
        status=list(plan.timeline)[-1],
        po_ref=plan.po_ref,
        subtotal=subtotal,
        vat=round_to_pence(subtotal * VAT_RATE) if is_accepted else None,
        created_at=plan.timeline[OrderStatus.SUBMITTED],
        submitted_at=plan.timeline[OrderStatus.SUBMITTED],
        invoiced_at=plan.timeline.get(OrderStatus.COMPLETED),
        **_get_destination_columns(plan.destination),
    )
    return db.session.scalars(statement.returning(Order.id)).one()


def _get_destination_columns(destination: Site | str) -> dict[str, Any]:
    if isinstance(destination, Site):
        return {
            "fulfilment": Fulfilment.DELIVERY,
            "delivery_address": destination.address,
            "delivery_postcode": destination.postcode,
            "contact_phone": destination.contact_phone,
            "notes": destination.notes,
        }
    return {
        "fulfilment": Fulfilment.COLLECTION,
        "store_id": select(Store.id).filter_by(code=destination).scalar_subquery(),
    }


def _replace_timeline(order_id: int, plan: OrderPlan) -> None:
    # The insert trigger has recorded only the final status, at the time of submission.
    db.session.execute(delete(OrderStatusEvent).filter_by(order_id=order_id))
    db.session.execute(
        insert(OrderStatusEvent),
        [
            {"order_id": order_id, "status": status, "occurred_at": occurred_at}
            for status, occurred_at in plan.timeline.items()
        ],
    )
