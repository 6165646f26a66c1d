from datetime import date, datetime, time

import sqlalchemy as sa

from ferrule.api.fields import MAX_QUANTITY
from ferrule.catalogue.models import Product
from ferrule.clock import SUPPLIER_TIME_ZONE
from ferrule.database import db
from ferrule.imports import documents
from ferrule.imports.cells.dates import DATE
from ferrule.imports.cells.numbers import UNIT_PRICE, build_integer_type
from ferrule.imports.cells.text import build_text_type
from ferrule.imports.checks import (
    reject_repeated_keys,
    reject_respelled_codes,
    reject_rows,
    require_reference,
)
from ferrule.imports.columns import Column
from ferrule.imports.document_set import DocumentSet
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import ACCOUNT_NUMBER, PRODUCT_CODE
from ferrule.orders.models import MAX_ORDER_LINES
from ferrule.quotes.models import Quote, QuoteLine, QuoteStatus

KEY = ("number",)
COLUMNS = (
    Column(
        "number",
        documents.build_key_type(64),
        is_required=True,
        aliases=("quote_number", "quote_no"),
    ),
    ACCOUNT_NUMBER,
    Column("date", DATE, is_required=True, aliases=("quote_date",)),
    Column("valid_until", DATE, is_required=True, aliases=("expires", "expiry_date")),
    Column("title", build_text_type(100), default="", aliases=("job",)),
    PRODUCT_CODE,
    Column("qty", build_integer_type(1, MAX_QUANTITY), is_required=True, aliases=("quantity",)),
    Column("unit_price", UNIT_PRICE, is_required=True, aliases=("price",)),
)


def apply_quotes(staging: sa.Table) -> ImportCounts:
    absent_names = documents.add_absent_columns(staging, COLUMNS)
    documents.add_account_ids(staging)
    check_quotes(staging)
    if "title" in absent_names:
        documents.copy_stored_values(staging, Quote, "title")
    quotes = select_quotes(staging)
    changed_ids = quotes.find_changed_ids()
    reject_answered_quotes(staging, changed_ids)
    return quotes.save_documents(changed_ids)


def check_quotes(staging: sa.Table) -> None:
    require_reference(staging.c.product_code, Product.code, "products")
    reject_repeated_keys(staging, ["number", "product_code"])
    reject_respelled_codes(staging.c.number, Quote.number)
    documents.reject_other_accounts(staging, Quote)
    reject_rows(staging.c.valid_until, staging.c.valid_until < staging.c.date, "is before date")
    documents.add_document_values(staging, KEY, line_count=sa.func.count())
    reject_rows(
        staging.c.number,
        staging.c.line_count > MAX_ORDER_LINES,
        f"has more than {MAX_ORDER_LINES} lines. Split the quote",
    )


def select_quotes(staging: sa.Table) -> DocumentSet:
    headers = sa.select(
        staging.c.number,
        staging.c.account_id,
        staging.c.title,
        to_timestamp(staging.c.date, time.min).label("created_at"),
        to_timestamp(staging.c.valid_until, time(23, 59, 59)).label("expires_at"),
    ).distinct()
    lines = sa.select(
        staging.c.number,
        documents.build_line_number(staging, KEY),
        Product.id.label("product_id"),
        staging.c.qty,
        staging.c.unit_price,
    ).join_from(staging, Product, Product.code == staging.c.product_code)
    return DocumentSet(Quote, QuoteLine.__table__.c.quote_id, KEY, headers, lines)


def to_timestamp(day: sa.Column[date], time_of_day: time) -> sa.ColumnElement[datetime]:
    return sa.func.timezone(SUPPLIER_TIME_ZONE.key, day + sa.literal(time_of_day, sa.Time))


def reject_answered_quotes(staging: sa.Table, changed_ids: list[int]) -> None:
    is_changed = Quote.id.in_(changed_ids)
    # Holds off an acceptance until the import ends.
    db.session.execute(sa.select(Quote.id).where(is_changed).with_for_update(key_share=True))
    answered_numbers = sa.select(Quote.number).where(
        is_changed, Quote.status.in_([QuoteStatus.ACCEPTED, QuoteStatus.DECLINED])
    )
    reject_rows(
        staging.c.number,
        staging.c.number.in_(answered_numbers),
        "has been accepted or declined, and cannot change. Issue it under a new number",
    )


KIND = ImportKind(
    name="quotes",
    columns=COLUMNS,
    key=KEY,
    document_columns=("account_number", "date", "valid_until", "title"),
    apply=apply_quotes,
)
