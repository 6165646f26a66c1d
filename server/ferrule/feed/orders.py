from collections.abc import Iterator
from datetime import timedelta
from typing import Any

from marshmallow import fields
from sqlalchemy import bindparam, func, select

from ferrule.accounts.models import TradeAccount
from ferrule.database import db
from ferrule.orders.models import Order, OrderStatus
from ferrule.orders.queries import get_order
from ferrule.orders.schemas import OrderSchema
from ferrule.stores.models import Store

# Orders can commit out of id order, so a cursor moves only past those that are older than this.
MAX_COMMIT_DELAY = timedelta(minutes=1)
SELECT_FEED_ORDERS = (
    select(Order.id, (Order.created_at < func.now() - MAX_COMMIT_DELAY).label("is_old"))
    .where(
        Order.submitted_at.is_not(None),
        (Order.id > bindparam("after_id")) | (Order.status == OrderStatus.SUBMITTED),
    )
    .order_by(Order.id)
)


class OrderEventSchema(OrderSchema):
    account_number = fields.String(required=True)
    account_name = fields.String(required=True)
    store_code = fields.String(required=True, allow_none=True)


class OrderCursor:
    """One connection's position in the feed.

    It covers every order after `last_order_id`, whatever its status has become, and earlier ones
    that are still submitted. Without `last_order_id`, it starts at the newest order.
    """

    def __init__(self, last_order_id: int | None) -> None:
        newest_id = db.session.scalar(select(func.max(Order.id))) or 0
        # After a restore from backup, a client's id can be ahead of the database's.
        self.after_id = newest_id if last_order_id is None else min(last_order_id, newest_id)
        self.sent_ids: set[int] = set()

    def iterate_new_events(self) -> Iterator[dict[str, Any]]:
        orders = db.session.execute(SELECT_FEED_ORDERS, {"after_id": self.after_id}).all()
        for order in orders:
            if order.id not in self.sent_ids:
                yield build_order_event(order.id)
                self.sent_ids.add(order.id)
        self.sent_ids = {order.id for order in orders}
        self.after_id = max([self.after_id, *(order.id for order in orders if order.is_old)])


def build_order_event(order_id: int) -> dict[str, Any]:
    references = db.session.execute(
        select(
            Order.account_id,
            TradeAccount.account_number,
            TradeAccount.name.label("account_name"),
            Store.code.label("store_code"),
        )
        .join_from(Order, TradeAccount)
        .outerjoin_from(Order, Store)
        .where(Order.id == order_id)
    ).one()
    order = get_order(references.account_id, order_id)
    return dict(OrderEventSchema().dump(order | references._asdict()))
