from datetime import datetime
from enum import StrEnum

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Sequence,
    SmallInteger,
    UniqueConstraint,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.accounts.models import TradeAccount
from ferrule.auth.models import User
from ferrule.catalogue.models import Product
from ferrule.database import (
    Base,
    BigId,
    MoneyColumn,
    OptionalText,
    PrimaryKey,
    TimestampNow,
    UnitPriceColumn,
    build_amount_check,
    build_enum_check,
)
from ferrule.stores.models import Store

MAX_ORDER_LINES = 200
ORDER_NUMBER_SEQUENCE = Sequence("order_number_seq", start=10001, metadata=Base.metadata)
HOLDS_CREDIT = text("invoiced_at IS NULL AND status NOT IN ('draft', 'cancelled')")


class OrderStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    ACCEPTED = "accepted"
    PICKING = "picking"
    READY = "ready"
    DISPATCHED = "dispatched"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class Fulfilment(StrEnum):
    DELIVERY = "delivery"
    COLLECTION = "collection"


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("account_id", "client_request_id"),
        build_enum_check("status", OrderStatus),
        build_enum_check("fulfilment", Fulfilment),
        build_amount_check("subtotal"),
        build_amount_check("vat"),
        CheckConstraint(
            "CASE fulfilment WHEN 'collection' THEN store_id IS NOT NULL"
            " ELSE num_nulls(delivery_address, delivery_postcode, contact_phone) = 0 END",
            name="destination_complete",
        ),
        CheckConstraint("(status = 'draft') = (submitted_at IS NULL)", name="submitted_at_set"),
        Index("ix_orders_history", "account_id", "submitted_at", "id"),
        Index("ix_orders_holding_credit", "account_id", postgresql_where=HOLDS_CREDIT),
        Index("ix_orders_submitted", "id", postgresql_where=text("status = 'submitted'")),
    )

    id: Mapped[PrimaryKey]
    number: Mapped[str] = mapped_column(
        unique=True, server_default=text("(nextval('order_number_seq'::regclass))::text")
    )
    account_id: Mapped[BigId] = mapped_column(ForeignKey(TradeAccount.id))
    # Null once the user has deleted their sign-in.
    user_id: Mapped[BigId | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    client_request_id: Mapped[str]
    source_quote_id: Mapped[BigId | None] = mapped_column(ForeignKey("quotes.id"), unique=True)
    status: Mapped[str] = mapped_column(server_default=OrderStatus.SUBMITTED.value)
    fulfilment: Mapped[str]
    store_id: Mapped[BigId | None] = mapped_column(ForeignKey(Store.id))
    delivery_address: Mapped[str | None]
    delivery_postcode: Mapped[str | None]
    contact_phone: Mapped[str | None]
    po_ref: Mapped[OptionalText]
    notes: Mapped[OptionalText]
    subtotal: Mapped[MoneyColumn]
    # Null until the back office accepts the order.
    vat: Mapped[MoneyColumn | None]
    total: Mapped[MoneyColumn] = mapped_column(
        Computed("subtotal + coalesce(vat, 0)", persisted=True)
    )
    created_at: Mapped[TimestampNow]
    submitted_at: Mapped[datetime | None] = mapped_column(server_default=func.now())
    # Set when the order's invoice joins the balance. Until then its total holds credit.
    invoiced_at: Mapped[datetime | None]


class OrderLine(Base):
    """Copies the product's code, name, unit and price, so that later edits leave history alone."""

    __tablename__ = "order_lines"
    __table_args__ = (
        CheckConstraint("qty BETWEEN 1 AND 9999", name="qty_range"),
        build_amount_check("unit_price"),
    )

    order_id: Mapped[BigId] = mapped_column(
        ForeignKey(Order.id, ondelete="CASCADE"), primary_key=True
    )
    line_number: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    product_id: Mapped[BigId] = mapped_column(ForeignKey(Product.id), index=True)
    code: Mapped[str]
    name: Mapped[str]
    unit: Mapped[str]
    qty: Mapped[int]
    unit_price: Mapped[UnitPriceColumn]
    line_total: Mapped[MoneyColumn] = mapped_column(
        Computed("round(qty * unit_price, 2)", persisted=True)
    )


class OrderStatusEvent(Base):
    """Written by a trigger on `orders`, so a status that plain SQL sets is recorded too."""

    __tablename__ = "order_status_events"
    __table_args__ = (build_enum_check("status", OrderStatus),)

    id: Mapped[PrimaryKey]
    order_id: Mapped[BigId] = mapped_column(ForeignKey(Order.id, ondelete="CASCADE"), index=True)
    status: Mapped[str]
    occurred_at: Mapped[TimestampNow]
