from datetime import datetime
from enum import StrEnum

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    SmallInteger,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.accounts.models import TradeAccount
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
    build_not_blank_check,
)
from ferrule.orders.models import MAX_ORDER_LINES


class QuoteStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"


class Quote(Base):
    """A trigger reopens an expired quote when its `expires_at` moves into the future."""

    __tablename__ = "quotes"
    __table_args__ = (
        build_not_blank_check("number"),
        build_enum_check("status", QuoteStatus),
        CheckConstraint("isfinite(created_at) AND isfinite(expires_at)", name="times_finite"),
        Index("ix_quotes_history", "account_id", "created_at", "id"),
        Index("ix_quotes_open", "expires_at", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[PrimaryKey]
    number: Mapped[str] = mapped_column(unique=True)
    account_id: Mapped[BigId] = mapped_column(ForeignKey(TradeAccount.id))
    # The job that the quote is for.
    title: Mapped[OptionalText]
    status: Mapped[str] = mapped_column(server_default=QuoteStatus.OPEN.value)
    created_at: Mapped[TimestampNow]
    expires_at: Mapped[datetime]


class QuoteLine(Base):
    """A trigger refuses any change to the lines of a quote that has become an order."""

    __tablename__ = "quote_lines"
    __table_args__ = (
        # An accepted quote becomes an order, so it has an order's limits.
        UniqueConstraint("product_id", "quote_id"),
        CheckConstraint(f"line_number BETWEEN 1 AND {MAX_ORDER_LINES}", name="line_number_range"),
        CheckConstraint("qty BETWEEN 1 AND 9999", name="qty_range"),
        build_amount_check("unit_price"),
    )

    quote_id: Mapped[BigId] = mapped_column(
        ForeignKey(Quote.id, ondelete="CASCADE"), primary_key=True
    )
    line_number: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    product_id: Mapped[BigId] = mapped_column(ForeignKey(Product.id))
    qty: Mapped[int]
    unit_price: Mapped[UnitPriceColumn]
    line_total: Mapped[MoneyColumn] = mapped_column(
        Computed("round(qty * unit_price, 2)", persisted=True)
    )
