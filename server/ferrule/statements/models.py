import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.accounts.models import TradeAccount
from ferrule.database import Base, BigId, MoneyColumn, OptionalText, PrimaryKey, build_enum_check

MAX_REF_LENGTH = 100


class TransactionType(StrEnum):
    INVOICE = "invoice"
    CREDIT = "credit"
    PAYMENT = "payment"


class Statement(Base):
    """At commit, a trigger requires that `opening` plus the transactions equals `closing`."""

    __tablename__ = "statements"
    __table_args__ = (
        UniqueConstraint("account_id", "period_end"),
        CheckConstraint(
            "isfinite(period_start) AND isfinite(period_end) AND period_start <= period_end",
            name="period_in_order",
        ),
        CheckConstraint("opening + closing <> 'NaN'", name="balances_are_numbers"),
        Index("ix_statements_without_pdf", "id", postgresql_where=text("pdf_rendered_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[BigId] = mapped_column(ForeignKey(TradeAccount.id))
    period_start: Mapped[datetime.date]
    period_end: Mapped[datetime.date]
    # Both are negative when the account is in credit.
    opening: Mapped[MoneyColumn]
    closing: Mapped[MoneyColumn]
    # Null until the background job has stored a first PDF.
    pdf_rendered_at: Mapped[datetime.datetime | None]


class StatementTransaction(Base):
    __tablename__ = "statement_transactions"
    __table_args__ = (
        build_enum_check("type", TransactionType),
        CheckConstraint("isfinite(date)", name="date_finite"),
        CheckConstraint(f"length(ref) <= {MAX_REF_LENGTH}", name="ref_length"),
        CheckConstraint(
            "CASE type WHEN 'invoice' THEN amount >= 0 WHEN 'credit' THEN amount <= 0 END",
            name="amount_signed_by_type",
        ),
    )

    statement_id: Mapped[BigId] = mapped_column(
        ForeignKey(Statement.id, ondelete="CASCADE"), primary_key=True
    )
    line_number: Mapped[int] = mapped_column(primary_key=True)
    date: Mapped[datetime.date]
    # An invoice's or credit note's number links the transaction to it.
    ref: Mapped[OptionalText]
    type: Mapped[str]
    # The change in the balance: a payment is negative, and a refund or a bounced payment positive.
    amount: Mapped[MoneyColumn]
