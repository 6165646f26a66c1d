from typing import Any

from marshmallow import fields
from sqlalchemy import select

from ferrule.accounts.models import TradeAccount
from ferrule.database import db
from ferrule.orders.models import Order, OrderStatus
from ferrule.orders.queries import get_order
from ferrule.orders.schemas import OrderSchema
from ferrule.stores.models import Store


class OrderEventSchema(OrderSchema):
    account_number = fields.String(required=True)
    account_name = fields.String(required=True)
    store_code = fields.String(required=True, allow_none=True)


def list_submitted_order_ids() -> set[int]:
    return set(db.session.scalars(select(Order.id).filter_by(status=OrderStatus.SUBMITTED)))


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
