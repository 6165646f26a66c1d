"""Derives an account's payments, statements and balance from its invoices."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from dev.demo.working_days import add_working_days
from ferrule.accounts.models import TradeAccount
from ferrule.database import db
from ferrule.invoices.models import Invoice, InvoiceType
from ferrule.statements.models import Statement, StatementTransaction, TransactionType

MONTH_END = relativedelta(day=31)
# An invoice falls due at the end of the next month.
PAYMENT_TERMS = relativedelta(months=1, day=31)


class LedgerEntry(NamedTuple):
    date: date
    ref: str
    type: TransactionType
    amount: Decimal


def seed_ledger(account: TradeAccount, today: date, *, has_overdue_invoice: bool) -> None:
    invoices = db.session.scalars(
        select(Invoice).filter_by(account_id=account.id).order_by(Invoice.date, Invoice.id)
    ).all()
    past_due = [invoice for invoice in invoices if invoice.due_date and invoice.due_date < today]
    overdue = past_due[-1:] if has_overdue_invoice else []
    payments = plan_payments(invoice for invoice in invoices if invoice not in overdue)
    entries = sorted(
        [*map(build_entry, invoices), *(payment for payment in payments if payment.date < today)]
    )
    account.balance = sum_amounts(entries)
    account.overdue = sum_amounts(map(build_entry, overdue))

    period_start = entries[0].date.replace(day=1)
    while period_start + MONTH_END < today:
        add_statement(account, period_start, entries)
        period_start += relativedelta(months=1)


def build_entry(invoice: Invoice) -> LedgerEntry:
    is_credit = invoice.type == InvoiceType.CREDIT_NOTE
    entry_type = TransactionType.CREDIT if is_credit else TransactionType.INVOICE
    return LedgerEntry(invoice.date, invoice.number, entry_type, invoice.gross)


def plan_payments(invoices: Iterable[Invoice]) -> list[LedgerEntry]:
    """A month's invoices are paid together, shortly before they fall due."""
    amounts_by_date: dict[date, Decimal] = defaultdict(Decimal)
    for invoice in invoices:
        amounts_by_date[add_working_days(invoice.date + PAYMENT_TERMS, -2)] -= invoice.gross
    return [
        LedgerEntry(day, f"BACS {day:%y%m%d}", TransactionType.PAYMENT, amount)
        for day, amount in amounts_by_date.items()
    ]


def add_statement(
    account: TradeAccount, period_start: date, entries: Sequence[LedgerEntry]
) -> None:
    period_end = period_start + MONTH_END
    opening = sum_amounts(entry for entry in entries if entry.date < period_start)
    period_entries = [entry for entry in entries if period_start <= entry.date <= period_end]
    statement = Statement(
        account_id=account.id,
        period_start=period_start,
        period_end=period_end,
        opening=opening,
        closing=opening + sum_amounts(period_entries),
    )
    db.session.add(statement)
    db.session.flush()
    db.session.add_all(
        StatementTransaction(statement_id=statement.id, line_number=line_number, **entry._asdict())
        for line_number, entry in enumerate(period_entries, start=1)
    )


def sum_amounts(entries: Iterable[LedgerEntry]) -> Decimal:
    return sum((entry.amount for entry in entries), start=Decimal(0))
