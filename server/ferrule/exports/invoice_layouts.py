"""The invoice export's layouts. Each row is one invoice or credit note.

A row also has `supplier_name`, and the user's `nominal_code` and `supplier_reference`.
"""

from decimal import Decimal
from typing import NamedTuple

from ferrule.database import AnyRow
from ferrule.exports.csv_stream import Cell, Layout
from ferrule.invoices.models import InvoiceType

UK_DATE = "%d/%m/%Y"
SAGE_50_DETAILS_LENGTH = 60

REDUCED_VAT_RATE = Decimal("0.05")
STANDARD_VAT_RATE = Decimal("0.20")
# A supplier who rounds VAT line by line ends a few pence from the rate.
VAT_ROUNDING_TOLERANCE = Decimal("0.10")


class TaxCodes(NamedTuple):
    xero: str
    sage: str
    sage_50: str


STANDARD_RATED = TaxCodes("20% (VAT on Expenses)", "Standard", "T1")
REDUCED_RATED = TaxCodes("5% (VAT on Expenses)", "Lower Rate", "T5")
ZERO_RATED = TaxCodes("Zero Rated Expenses", "Zero Rated", "T0")

# Split from a line, so that they can be compared with the packages' own templates.
XERO_HEADER = (
    "*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,"
    "PORegion,POPostalCode,POCountry,*InvoiceNumber,*InvoiceDate,*DueDate,Total,InventoryItemCode,"
    "Description,*Quantity,*UnitAmount,*AccountCode,*TaxType,TaxAmount,TrackingName1,"
    "TrackingOption1,TrackingName2,TrackingOption2,Currency"
)
SAGE_HEADER = (
    "Type,Supplier Reference,Date,Supplier Name,Reference,Ledger Account,Details,Net,VAT Rate,VAT,"
    "Total,Analysis Type 1,Analysis Type 2,Analysis Type 3"
)
SAGE_50_HEADER = (
    "Type,Account Reference,Nominal A/C Ref,Department Code,Date,Reference,Details,Net Amount,"
    "Tax Code,Tax Amount"
)
ACCOUNTING_HEADER = "Supplier,Number,Date,Due Date,PO Reference,Type,Net,VAT,Gross,Currency"


def get_tax_codes(invoice: AnyRow) -> TaxCodes:
    """An invoice with mixed rates takes the standard code, and keeps the supplier's VAT amount."""
    if invoice.vat == 0:
        return ZERO_RATED
    reduced_error = abs(invoice.vat - invoice.net * REDUCED_VAT_RATE)
    standard_error = abs(invoice.vat - invoice.net * STANDARD_VAT_RATE)
    is_reduced = reduced_error < min(standard_error, VAT_ROUNDING_TOLERANCE)
    return REDUCED_RATED if is_reduced else STANDARD_RATED


def is_credit_note(invoice: AnyRow) -> bool:
    return bool(invoice.type == InvoiceType.CREDIT_NOTE)


def describe_purchase(invoice: AnyRow) -> str:
    return f"Materials, PO {invoice.po_ref}" if invoice.po_ref else "Materials"


def build_plain_cells(invoice: AnyRow) -> list[Cell]:
    return [invoice.number, invoice.date.isoformat(), invoice.net, invoice.vat, invoice.gross]


def build_accounting_cells(invoice: AnyRow) -> list[Cell]:
    return [
        invoice.supplier_name,
        invoice.number,
        invoice.date.strftime(UK_DATE),
        invoice.due_date.strftime(UK_DATE),
        invoice.po_ref,
        "Credit note" if is_credit_note(invoice) else "Invoice",
        invoice.net,
        invoice.vat,
        invoice.gross,
        invoice.currency,
    ]


def build_xero_cells(invoice: AnyRow) -> list[Cell]:
    """Xero reads a negative total as a credit note."""
    cells: dict[str, Cell] = {
        "*ContactName": invoice.supplier_reference,
        "*InvoiceNumber": invoice.number,
        "*InvoiceDate": invoice.date.strftime(UK_DATE),
        "*DueDate": invoice.due_date.strftime(UK_DATE),
        "Total": invoice.gross,
        "Description": describe_purchase(invoice),
        "*Quantity": 1,
        "*UnitAmount": invoice.net,
        "*AccountCode": invoice.nominal_code,
        "*TaxType": get_tax_codes(invoice).xero,
        "TaxAmount": invoice.vat,
        "Currency": invoice.currency,
    }
    return [cells.get(column_name, "") for column_name in XERO_HEADER.split(",")]


def build_sage_cells(invoice: AnyRow) -> list[Cell]:
    """Both Sage layouts carry the sign in Type, and take positive amounts."""
    return [
        "Cr Note" if is_credit_note(invoice) else "Invoice",
        invoice.supplier_reference,
        invoice.date.strftime("%d-%m-%Y"),
        invoice.supplier_name,
        invoice.number,
        invoice.nominal_code,
        describe_purchase(invoice),
        abs(invoice.net),
        get_tax_codes(invoice).sage,
        abs(invoice.vat),
        abs(invoice.gross),
        "",
        "",
        "",
    ]


def build_sage_50_cells(invoice: AnyRow) -> list[Cell]:
    return [
        "PC" if is_credit_note(invoice) else "PI",
        invoice.supplier_reference,
        invoice.nominal_code,
        "",
        invoice.date.strftime(UK_DATE),
        invoice.number,
        describe_purchase(invoice)[:SAGE_50_DETAILS_LENGTH],
        abs(invoice.net),
        get_tax_codes(invoice).sage_50,
        abs(invoice.vat),
    ]


INVOICE_LAYOUTS = {
    "csv": Layout(
        ["number", "date", "net", "vat", "gross"], build_plain_cells, has_byte_order_mark=True
    ),
    "accounting": Layout(ACCOUNTING_HEADER.split(","), build_accounting_cells),
    "xero": Layout(XERO_HEADER.split(","), build_xero_cells),
    "sage": Layout(SAGE_HEADER.split(","), build_sage_cells),
    "sage50": Layout(SAGE_50_HEADER.split(","), build_sage_50_cells),
}
# The formats that need a nominal code and a supplier reference, with the reference's limit.
SUPPLIER_REFERENCE_LENGTHS = {"xero": 255, "sage": 10, "sage50": 8}
