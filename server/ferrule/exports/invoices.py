"""The invoice export: invoices and credit notes in a date range, oldest first."""

from datetime import date

from flask import current_app
from sqlalchemy import Text, bindparam, func, select

from ferrule.accounts.models import TradeAccount
from ferrule.exports.csv_stream import CsvStream, open_csv_stream
from ferrule.exports.invoice_layouts import INVOICE_LAYOUTS
from ferrule.invoices.models import Invoice
from ferrule.invoices.queries import IS_IN_DATE_RANGE, IS_OWN

SELECT_INVOICES = (
    select(
        Invoice.number,
        Invoice.type,
        Invoice.date,
        # A credit note may have no due date, and Xero requires one.
        func.coalesce(Invoice.due_date, Invoice.date).label("due_date"),
        Invoice.po_ref,
        Invoice.net,
        Invoice.vat,
        Invoice.gross,
        TradeAccount.currency,
        *(
            bindparam(name, type_=Text).label(name)
            for name in ("supplier_name", "supplier_reference", "nominal_code")
        ),
    )
    .join(TradeAccount)
    .where(IS_OWN, IS_IN_DATE_RANGE)
    .order_by(Invoice.date, Invoice.id)
)


def export_invoices(
    account_id: int,
    *,
    format_name: str,
    from_date: date,
    to_date: date,
    nominal_code: str,
    supplier_reference: str,
) -> CsvStream | None:
    parameters = {
        "account_id": account_id,
        "from_date": from_date,
        "to_date": to_date,
        "supplier_name": current_app.config["SUPPLIER_NAME"],
        "supplier_reference": supplier_reference,
        "nominal_code": nominal_code,
    }
    return open_csv_stream(SELECT_INVOICES, parameters, INVOICE_LAYOUTS[format_name])
