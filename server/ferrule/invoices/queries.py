"""Reads of one account's invoices and credit notes."""

from datetime import date
from typing import Any

from sqlalchemy import bindparam, select

from ferrule.api.pagination import PAGE_QUERY_LIMIT, build_page
from ferrule.database import db
from ferrule.errors import NotFoundError
from ferrule.filters import (
    build_keyset_filter,
    build_search_filter,
    get_keyset_parameters,
)
from ferrule.invoices.models import Invoice, InvoiceLine
from ferrule.orders.models import Order

IS_OWN = Invoice.account_id == bindparam("account_id")
IS_IN_DATE_RANGE = Invoice.date.between(bindparam("from_date"), bindparam("to_date"))

SELECT_INVOICE = (
    select(Invoice.__table__, Order.number.label("order_number"))
    .outerjoin(Order)
    .where(IS_OWN, Invoice.id == bindparam("invoice_id"))
)
SELECT_LINES = (
    select(InvoiceLine.__table__)
    .where(InvoiceLine.invoice_id == bindparam("invoice_id"))
    .order_by(InvoiceLine.line_number)
)

SELECT_INVOICE_PAGE = (
    select(Invoice.__table__)
    .where(
        IS_OWN,
        IS_IN_DATE_RANGE,
        build_search_filter(Invoice.number, Invoice.po_ref),
        build_keyset_filter(Invoice.date, Invoice.id),
    )
    .order_by(Invoice.date.desc(), Invoice.id.desc())
    .limit(PAGE_QUERY_LIMIT)
)


def get_invoice(account_id: int, invoice_id: int) -> dict[str, Any]:
    parameters = {"account_id": account_id, "invoice_id": invoice_id}
    invoice = db.session.execute(SELECT_INVOICE, parameters).first()
    if invoice is None:
        raise NotFoundError("Invoice not found")
    return {**invoice._asdict(), "lines": db.session.execute(SELECT_LINES, parameters).all()}


def list_invoices(
    account_id: int,
    *,
    cursor: tuple[date, int] | None,
    from_date: date = date.min,
    to_date: date = date.max,
    search: str | None = None,
) -> dict[str, Any]:
    parameters = {
        "account_id": account_id,
        "from_date": from_date,
        "to_date": to_date,
        "search": search,
        **get_keyset_parameters(cursor),
    }
    rows = db.session.execute(SELECT_INVOICE_PAGE, parameters).all()
    return build_page(rows, lambda row: (row.date, row.id))
