"""Reads of one account's quotes."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import bindparam, case, func, select, true

from ferrule.api.pagination import PAGE_QUERY_LIMIT, build_page
from ferrule.catalogue.models import Product
from ferrule.database import AnyRow, db
from ferrule.errors import NotFoundError
from ferrule.filters import (
    build_keyset_filter,
    build_status_filter,
    get_keyset_parameters,
)
from ferrule.orders.models import Order
from ferrule.quotes.models import Quote, QuoteLine, QuoteStatus

IS_OWN = Quote.account_id == bindparam("account_id")
IS_PAST_EXPIRY = (Quote.status == QuoteStatus.OPEN) & (Quote.expires_at <= bindparam("now"))
# The stored status lags until the expiry job has run.
CURRENT_STATUS = case((IS_PAST_EXPIRY, QuoteStatus.EXPIRED.value), else_=Quote.status)
HEADER_COLUMNS = (
    Quote.id,
    Quote.number,
    Quote.title,
    CURRENT_STATUS.label("status"),
    Quote.created_at,
    Quote.expires_at,
)

SELECT_QUOTE = (
    select(*HEADER_COLUMNS, Order.id.label("order_id"), Order.number.label("order_number"))
    .outerjoin(Order, (Order.source_quote_id == Quote.id) & (Order.account_id == Quote.account_id))
    .where(IS_OWN, Quote.id == bindparam("quote_id"))
)
SELECT_LINES = (
    select(QuoteLine.__table__, Product.code, Product.name, Product.unit)
    .join(Product)
    .where(QuoteLine.quote_id == bindparam("quote_id"))
    .order_by(QuoteLine.line_number)
)

LINE_TOTALS = (
    select(
        func.count().label("line_count"),
        func.coalesce(func.sum(QuoteLine.line_total), 0).label("total"),
    )
    .where(QuoteLine.quote_id == Quote.id)
    .lateral()
)
SELECT_QUOTE_PAGE = (
    select(*HEADER_COLUMNS, LINE_TOTALS)
    .join_from(Quote, LINE_TOTALS, true())
    .where(
        IS_OWN,
        build_status_filter(CURRENT_STATUS),
        build_keyset_filter(Quote.created_at, Quote.id),
    )
    .order_by(Quote.created_at.desc(), Quote.id.desc())
    .limit(PAGE_QUERY_LIMIT)
)
SELECT_OPEN_COUNT = select(func.count()).where(IS_OWN, CURRENT_STATUS == QuoteStatus.OPEN)


def get_quote(account_id: int, quote_id: int, now: datetime) -> dict[str, Any]:
    parameters = {"account_id": account_id, "quote_id": quote_id, "now": now}
    quote = db.session.execute(SELECT_QUOTE, parameters).first()
    if quote is None:
        raise NotFoundError("Quotation not found")
    lines = list_quote_lines(quote_id)
    total = sum((line.line_total for line in lines), start=Decimal(0))
    return {**quote._asdict(), "lines": lines, "total": total}


def list_quote_lines(quote_id: int) -> Sequence[AnyRow]:
    return db.session.execute(SELECT_LINES, {"quote_id": quote_id}).all()


def list_quotes(
    account_id: int,
    now: datetime,
    *,
    cursor: tuple[datetime, int] | None,
    status: str | None = None,
) -> dict[str, Any]:
    parameters = {
        "account_id": account_id,
        "now": now,
        "status": status,
        **get_keyset_parameters(cursor),
    }
    rows = db.session.execute(SELECT_QUOTE_PAGE, parameters).all()
    return {
        **build_page(rows, lambda row: (row.created_at, row.id)),
        "open_count": db.session.scalar(SELECT_OPEN_COUNT, parameters),
    }
