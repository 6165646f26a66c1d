import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.accounts.models import TradeAccount
from ferrule.catalogue.models import Product
from ferrule.database import (
    Base,
    BigId,
    MoneyColumn,
    OptionalText,
    PrimaryKey,
    UnitPriceColumn,
    build_amount_check,
    build_enum_check,
    build_not_blank_check,
)
from ferrule.orders.models import Order

# The length of Sage Accounting's Reference, the shortest field that an export puts a number in.
MAX_NUMBER_LENGTH = 25
MAX_PO_REF_LENGTH = 100


class InvoiceType(StrEnum):
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"


class Invoice(Base):
    """An invoice or a credit note, whose amounts are negative.

    Triggers keep the order's `invoiced_at` in step, and refuse another account's order.
    """

    __tablename__ = "invoices"
    __table_args__ = (
        build_not_blank_check("number"),
        build_enum_check("type", InvoiceType),
        CheckConstraint(f"length(number) <= {MAX_NUMBER_LENGTH}", name="number_length"),
        CheckConstraint(f"length(po_ref) <= {MAX_PO_REF_LENGTH}", name="po_ref_length"),
        CheckConstraint(
            "CASE type WHEN 'credit_note' THEN net <= 0 AND vat <= 0"
            " ELSE net >= 0 AND vat >= 0 AND net + vat <> 'NaN' END",
            name="amounts_signed_by_type",
        ),
        CheckConstraint(
            "isfinite(date) AND isfinite(due_date) AND due_date >= date", name="due_after_date"
        ),
        CheckConstraint("type = 'credit_note' OR due_date IS NOT NULL", name="due_date_set"),
        Index("ix_invoices_history", "account_id", "date", "id"),
    )

    id: Mapped[PrimaryKey]
    number: Mapped[str] = mapped_column(unique=True)
    account_id: Mapped[BigId] = mapped_column(ForeignKey(TradeAccount.id))
    type: Mapped[str] = mapped_column(server_default=InvoiceType.INVOICE.value)
    date: Mapped[datetime.date]
    due_date: Mapped[datetime.date | None]
    # Null for a sale at the counter or by phone.
    order_id: Mapped[BigId | None] = mapped_column(ForeignKey(Order.id), index=True)
    po_ref: Mapped[OptionalText]
    net: Mapped[MoneyColumn]
    vat: Mapped[MoneyColumn]
    gross: Mapped[MoneyColumn] = mapped_column(Computed("net + vat", persisted=True))


class InvoiceLine(Base):
    """An invoice may have no lines. If it has any, a trigger requires that they add up to `net`."""

    __tablename__ = "invoice_lines"
    __table_args__ = (
        build_not_blank_check("name"),
        CheckConstraint("qty <> 0", name="qty_not_zero"),
        build_amount_check("unit_price"),
    )

    invoice_id: Mapped[BigId] = mapped_column(
        ForeignKey(Invoice.id, ondelete="CASCADE"), primary_key=True
    )
    line_number: Mapped[int] = mapped_column(primary_key=True)
    # Null for carriage, a discount or a special order.
    product_id: Mapped[BigId | None] = mapped_column(ForeignKey(Product.id), index=True)
    code: Mapped[OptionalText]
    name: Mapped[str]
    unit: Mapped[str] = mapped_column(server_default="each")
    # Negative for a return or a discount.
    qty: Mapped[int]
    unit_price: Mapped[UnitPriceColumn]
    line_total: Mapped[MoneyColumn] = mapped_column(
        Computed("round(qty * unit_price, 2)", persisted=True)
    )
