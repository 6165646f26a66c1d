"""Reads of one account's orders. Drafts belong to the back office and are never shown."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Text, bindparam, func, or_, select, tuple_

from ferrule.api.pagination import PAGE_QUERY_LIMIT, build_page
from ferrule.database import AnyRow, db
from ferrule.errors import NotFoundError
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

# PostgreSQL drops a filter whose parameter is null before it plans the query.
STATUS = bindparam("status", type_=Text)
SEARCH = bindparam("search", type_=Text)
BEFORE_TIME = bindparam("before_time", type_=Order.submitted_at.type)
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
        or_(STATUS.is_(None), Order.status == STATUS),
        or_(
            SEARCH.is_(None),
            func.strpos(func.lower(Order.number), func.lower(SEARCH)) > 0,
            func.strpos(func.lower(Order.po_ref), func.lower(SEARCH)) > 0,
        ),
        or_(
            BEFORE_TIME.is_(None),
            tuple_(Order.submitted_at, Order.id) < tuple_(BEFORE_TIME, bindparam("before_id")),
        ),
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
    before_time, before_id = cursor or (None, None)
    parameters = {
        "account_id": account_id,
        "status": status,
        "search": search,
        "before_time": before_time,
        "before_id": before_id,
    }
    rows = db.session.execute(SELECT_ORDER_PAGE, parameters).all()
    return build_page(rows, lambda row: (row.submitted_at, row.id))


def list_delivery_addresses(account_id: int) -> Sequence[AnyRow]:
    return db.session.execute(SELECT_RECENT_ADDRESSES, {"account_id": account_id}).all()
