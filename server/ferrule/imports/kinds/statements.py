from dataclasses import replace

import sqlalchemy as sa

from ferrule.imports import documents
from ferrule.imports.cells.dates import DATE
from ferrule.imports.cells.numbers import AMOUNT
from ferrule.imports.cells.text import build_choice_type, build_code_type
from ferrule.imports.checks import reject_rows
from ferrule.imports.columns import Column
from ferrule.imports.document_set import DocumentSet
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import ACCOUNT_NUMBER
from ferrule.invoices.models import InvoiceType
from ferrule.statements.models import (
    MAX_REF_LENGTH,
    Statement,
    StatementTransaction,
    TransactionType,
)

KEY = ("account_id", "period_end")
COLUMNS = (
    replace(ACCOUNT_NUMBER, cell_type=documents.build_key_type(64)),
    Column("period_start", DATE, is_required=True),
    Column("period_end", DATE, is_required=True, aliases=("statement_date",)),
    Column("opening", AMOUNT, is_required=True, aliases=("opening_balance",)),
    Column("closing", AMOUNT, is_required=True, aliases=("closing_balance",)),
    # These are blank on the one row of a statement without transactions.
    Column("date", DATE, is_required=True, allows_blank=True),
    Column(
        "type",
        build_choice_type([*TransactionType, InvoiceType.CREDIT_NOTE]),
        is_required=True,
        allows_blank=True,
    ),
    Column("amount", AMOUNT, is_required=True, allows_blank=True),
    Column("ref", build_code_type(MAX_REF_LENGTH), default="", aliases=("reference",)),
)


def apply_statements(staging: sa.Table) -> ImportCounts:
    absent_names = documents.add_absent_columns(staging, COLUMNS)
    documents.add_account_ids(staging)
    documents.update_rows(
        staging, staging.c.type == InvoiceType.CREDIT_NOTE, type=TransactionType.CREDIT
    )
    # Imported invoice numbers are in upper case, and a ref links to the one that it equals.
    documents.update_rows(
        staging, staging.c.type != TransactionType.PAYMENT, ref=sa.func.upper(staging.c.ref)
    )
    check_rows(staging)
    normalize_signs(staging)
    check_amounts(staging)
    statements = select_statements(staging, absent_names)
    return statements.save_documents(statements.find_changed_ids())


def check_rows(staging: sa.Table) -> None:
    row = staging.c
    reject_rows(row.period_end, row.period_end < row.period_start, "is before period_start")
    has_transaction = (sa.func.num_nonnulls(row.date, row.type, row.amount) > 0) | (row.ref != "")
    for column in (row.date, row.type, row.amount):
        reject_rows(column, has_transaction & column.is_(None), "is blank on a transaction")
    reject_rows(row.date, row.date > row.period_end, "is after period_end")


def normalize_signs(staging: sa.Table) -> None:
    """Negate the credits and payments of a statement that is written without signs.

    A statement that adds up as written is left alone, since a positive payment is a refund.
    """
    row = staging.c
    documents.add_document_values(
        staging, KEY, written_sum=sa.func.sum(row.amount), min_amount=sa.func.min(row.amount)
    )
    is_unsigned = (row.min_amount >= 0) & (row.opening + row.written_sum != row.closing)
    documents.update_rows(
        staging, is_unsigned & (row.type != TransactionType.INVOICE), amount=-row.amount
    )


def check_amounts(staging: sa.Table) -> None:
    row = staging.c
    is_invoice, is_credit = row.type == TransactionType.INVOICE, row.type == TransactionType.CREDIT
    reject_rows(row.amount, is_invoice & (row.amount < 0), "is negative on an invoice")
    reject_rows(row.amount, is_credit & (row.amount > 0), "is positive on a credit")
    amount_sum = sa.func.coalesce(sa.func.sum(row.amount), 0)
    documents.add_document_values(staging, KEY, amount_sum=amount_sum)
    reject_rows(
        row.closing,
        row.opening + row.amount_sum != row.closing,
        "is not opening plus invoices, less credits and payments",
    )


def select_statements(staging: sa.Table, absent_names: set[str]) -> DocumentSet:
    headers = sa.select(*staging.c[*KEY, "period_start", "opening", "closing"]).distinct()
    transactions = sa.select(
        *staging.c[*KEY, "date", "ref", "type", "amount"], documents.build_line_number(staging, KEY)
    ).where(staging.c.amount.is_not(None))
    return DocumentSet(
        Statement,
        StatementTransaction.__table__.c.statement_id,
        KEY,
        headers,
        transactions,
        absent_line_columns=absent_names,
    )


KIND = ImportKind(
    name="statements",
    columns=COLUMNS,
    key=("account_number", "period_end"),
    document_columns=("period_start", "opening", "closing"),
    apply=apply_statements,
)
