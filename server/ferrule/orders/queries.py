"""Reads of one account's orders. Drafts belong to the back office and are never shown."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, func, select

from ferrule.api.pagination import PAGE_QUERY_LIMIT, build_page
from ferrule.database import AnyRow, db
from ferrule.errors import NotFoundError
from ferrule.filters import (
    build_keyset_filter,
    build_search_filter,
    build_status_filter,
    get_keyset_parameters,
)
from ferrule.orders.models import Fulfilment, Order, OrderLine, OrderStatusEvent
from ferrule.stores.models import Store

RECENT_ADDRESS_COUNT = 10

IS_VISIBLE = (Order.account_id == bindparam("account_id")) & Order.submitted_at.is_not(None)
STORE_NAME = (
    select(Store.name).where(Store.id == Order.store_id).scalar_subquery().label("store_name")
)

SELECT_ORDER = select(Order.__table__, STORE_NAME).where(
    IS_VISIBLE, Order.id == bindparam("order_id")
)
SELECT_LINES = (
    select(OrderLine.__table__)
    .where(OrderLine.order_id == bindparam("order_id"))
    .order_by(OrderLine.line_number)
)
SELECT_TIMELINE = (
    select(OrderStatusEvent.status, OrderStatusEvent.occurred_at)
    .where(OrderStatusEvent.order_id == bindparam("order_id"))
    .order_by(OrderStatusEvent.id)
)

SELECT_ORDER_PAGE = (
    select(
        Order.id,
        Order.number,
        Order.status,
        Order.fulfilment,
        Order.po_ref,
        Order.vat,
        Order.total,
        Order.submitted_at,
        STORE_NAME,
        select(func.count())
        .where(OrderLine.order_id == Order.id)
        .scalar_subquery()
        .label("line_count"),
    )
    .where(
        IS_VISIBLE,
        build_status_filter(Order.status),
        build_search_filter(Order.number, Order.po_ref),
        build_keyset_filter(Order.submitted_at, Order.id),
    )
    .order_by(Order.submitted_at.desc(), Order.id.desc())
    .limit(PAGE_QUERY_LIMIT)
)

ADDRESS_COLUMNS = (
    Order.delivery_address.label("address"),
    Order.delivery_postcode.label("postcode"),
    Order.contact_phone,
)
SELECT_RECENT_ADDRESSES = (
    select(*ADDRESS_COLUMNS)
    .where(IS_VISIBLE, Order.fulfilment == Fulfilment.DELIVERY)
    .group_by(*ADDRESS_COLUMNS)
    .order_by(func.max(Order.submitted_at).desc())
    .limit(RECENT_ADDRESS_COUNT)
)


def get_order(account_id: int, order_id: int) -> dict[str, Any]:
    parameters = {"account_id": account_id, "order_id": order_id}
    order = db.session.execute(SELECT_ORDER, parameters).first()
    if order is None:
        raise NotFoundError("Order not found")
    delivery_address = {
        "address": order.delivery_address,
        "postcode": order.delivery_postcode,
        "contact_phone": order.contact_phone,
    }
    return {
        **order._asdict(),
        "delivery_address": delivery_address if order.fulfilment == Fulfilment.DELIVERY else None,
        "lines": db.session.execute(SELECT_LINES, parameters).all(),
        "timeline": db.session.execute(SELECT_TIMELINE, parameters).all(),
    }


def list_orders(
    account_id: int,
    *,
    cursor: tuple[datetime, int] | None,
    status: str | None = None,
    search: str | None = None,
) -> dict[str, Any]:
    parameters = {
        "account_id": account_id,
        "status": status,
        "search": search,
        **get_keyset_parameters(cursor),
    }
    rows = db.session.execute(SELECT_ORDER_PAGE, parameters).all()
    return build_page(rows, lambda row: (row.submitted_at, row.id))


def list_delivery_addresses(account_id: int) -> Sequence[AnyRow]:
    return db.session.execute(SELECT_RECENT_ADDRESSES, {"account_id": account_id}).all()
