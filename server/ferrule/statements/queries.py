"""Reads a statement in one SQL statement, so a concurrent correction cannot split it."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import ColumnElement, bindparam, func, select

from ferrule.accounts.models import TradeAccount
from ferrule.database import AnyRow, AnySelect, db
from ferrule.errors import NotFoundError
from ferrule.invoices.models import Invoice
from ferrule.statements.models import Statement, StatementTransaction, TransactionType


class TransactionDetail(NamedTuple):
    date: datetime.date
    ref: str
    type: str
    amount: Decimal
    balance: Decimal
    invoice_id: int | None
    po_ref: str
    due_date: datetime.date | None


@dataclass(frozen=True)
class StatementDetail:
    id: int
    account_number: str
    account_name: str
    period_start: datetime.date
    period_end: datetime.date
    opening: Decimal
    closing: Decimal
    transactions: list[TransactionDetail]

    def sum_amounts(self, transaction_type: str) -> Decimal:
        amounts = (row.amount for row in self.transactions if row.type == transaction_type)
        return sum(amounts, start=Decimal("0.00"))


HEADER_COLUMNS = (
    Statement.id,
    TradeAccount.account_number,
    TradeAccount.name.label("account_name"),
    Statement.period_start,
    Statement.period_end,
    Statement.opening,
    Statement.closing,
)
TRANSACTION_ORDER = (StatementTransaction.date, StatementTransaction.line_number)
TRANSACTION_COLUMNS = (
    StatementTransaction.date,
    StatementTransaction.ref,
    StatementTransaction.type,
    StatementTransaction.amount,
    Statement.opening + func.sum(StatementTransaction.amount).over(order_by=TRANSACTION_ORDER),
    Invoice.id,
    func.coalesce(Invoice.po_ref, ""),
    Invoice.due_date,
)
IS_OWN = Statement.account_id == bindparam("account_id")
LATEST_ID = (
    select(Statement.id)
    .where(IS_OWN)
    .order_by(Statement.period_end.desc())
    .limit(1)
    .correlate(None)
    .scalar_subquery()
)


def build_statement_select(statement_id: ColumnElement[int]) -> AnySelect:
    is_referenced_invoice = (
        (Invoice.number == StatementTransaction.ref)
        & (Invoice.account_id == Statement.account_id)
        & (StatementTransaction.type != TransactionType.PAYMENT)
    )
    return (
        select(*HEADER_COLUMNS, *TRANSACTION_COLUMNS)
        .join_from(Statement, TradeAccount)
        .outerjoin(StatementTransaction)
        .outerjoin(Invoice, is_referenced_invoice)
        .where(IS_OWN, Statement.id == statement_id)
        .order_by(*TRANSACTION_ORDER)
    )


SELECT_LATEST = build_statement_select(LATEST_ID)
SELECT_BY_ID = build_statement_select(bindparam("statement_id"))


def get_latest_statement(account_id: int) -> StatementDetail:
    return build_detail(db.session.execute(SELECT_LATEST, {"account_id": account_id}).all())


def get_statement(account_id: int, statement_id: int) -> StatementDetail:
    parameters = {"account_id": account_id, "statement_id": statement_id}
    return build_detail(db.session.execute(SELECT_BY_ID, parameters).all())


def build_detail(rows: Sequence[AnyRow]) -> StatementDetail:
    if not rows:
        raise NotFoundError("No statement yet")
    header_length = len(HEADER_COLUMNS)
    # A statement without transactions is one row whose transaction columns are null.
    transactions = [TransactionDetail(*row[header_length:]) for row in rows if row.date]
    header = dict(zip(rows[0]._fields, rows[0][:header_length], strict=False))
    return StatementDetail(**header, transactions=transactions)
