import sqlalchemy as sa

from ferrule.catalogue.models import Product
from ferrule.database import AnySelect
from ferrule.imports import documents
from ferrule.imports.cells.dates import DATE
from ferrule.imports.cells.numbers import AMOUNT, build_decimal_type, build_integer_type
from ferrule.imports.cells.text import build_choice_type, build_text_type
from ferrule.imports.checks import reject_repeated_keys, reject_respelled_codes, reject_rows
from ferrule.imports.columns import Column
from ferrule.imports.document_set import DocumentSet
from ferrule.imports.documents import update_rows
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import ACCOUNT_NUMBER, CODE
from ferrule.invoices.models import (
    MAX_NUMBER_LENGTH,
    MAX_PO_REF_LENGTH,
    Invoice,
    InvoiceLine,
    InvoiceType,
)
from ferrule.money import MAX_UNIT_PRICE
from ferrule.orders.models import Order

KEY = ("number",)
# "credit" is the statement's word for a credit note.
CREDIT = "credit"
HEADER_COLUMNS = (
    ACCOUNT_NUMBER,
    Column("type", build_choice_type([*InvoiceType, CREDIT])),
    Column("date", DATE, is_required=True, aliases=("invoice_date",)),
    Column("due_date", DATE, is_required=True, allows_blank=True, aliases=("due",)),
    Column("order_number", CODE, is_required=True, allows_blank=True, aliases=("order_no",)),
    Column("po_ref", build_text_type(MAX_PO_REF_LENGTH), aliases=("po", "po_reference")),
    Column("net", AMOUNT, is_required=True),
    Column("vat", AMOUNT, is_required=True),
    Column("gross", AMOUNT),
)
COLUMNS = (
    Column(
        "number",
        documents.build_key_type(MAX_NUMBER_LENGTH),
        is_required=True,
        aliases=("invoice_number", "invoice_no"),
    ),
    *HEADER_COLUMNS,
    Column("product_code", CODE, aliases=("sku",)),
    Column("description", build_text_type(300)),
    Column("qty", build_integer_type(-999_999, 999_999), aliases=("quantity",)),
    Column(
        "unit_price",
        build_decimal_type(4, f"-{MAX_UNIT_PRICE}", str(MAX_UNIT_PRICE)),
        aliases=("price",),
    ),
)


LINE_COLUMN_NAMES = {"product_code", "description", "qty", "unit_price"}
# The columns of invoice_lines that each optional column of the file fills.
STORED_LINE_COLUMNS = {"product_code": ("product_id", "code", "unit"), "description": ("name",)}


def apply_invoices(staging: sa.Table) -> ImportCounts:
    absent_names = documents.add_absent_columns(staging, COLUMNS)
    includes_lines = not LINE_COLUMN_NAMES.issubset(absent_names)
    if not includes_lines:
        reject_repeated_keys(staging, KEY)
    documents.add_account_ids(staging)
    normalize_types(staging)
    check_headers(staging)
    check_lines(staging)
    normalize_signs(staging)
    if "po_ref" in absent_names:
        documents.copy_stored_values(staging, Invoice, "po_ref")
    invoices = DocumentSet(
        Invoice,
        InvoiceLine.__table__.c.invoice_id,
        KEY,
        select_headers(staging),
        select_lines(staging),
        absent_line_columns=[
            column for name in absent_names for column in STORED_LINE_COLUMNS.get(name, ())
        ],
        includes_lines=includes_lines,
    )
    return invoices.save_documents(invoices.find_changed_ids())


def normalize_types(staging: sa.Table) -> None:
    """Without a type, the sign of the amounts tells a credit note from an invoice."""
    row = staging.c
    is_credit = (row.type == CREDIT) | (row.type.is_(None) & (row.net + row.vat < 0))
    update_rows(staging, is_credit, type=InvoiceType.CREDIT_NOTE)
    update_rows(staging, row.type.is_(None), type=InvoiceType.INVOICE)


def check_headers(staging: sa.Table) -> None:
    row = staging.c
    is_invoice = row.type == InvoiceType.INVOICE
    reject_respelled_codes(row.number, Invoice.number)
    documents.reject_other_accounts(staging, Invoice)
    reject_rows(
        row.type,
        sa.exists().where(Invoice.number == row.number, Invoice.type != row.type),
        "differs from the stored type. An invoice and a credit note cannot share a number",
    )
    reject_rows(row.vat, row.net * row.vat < 0, "has another sign than net")
    reject_rows(
        row.net, is_invoice & (row.net + row.vat < 0), "is negative. Set type to credit_note"
    )
    reject_rows(row.gross, row.gross != row.net + row.vat, "is not net plus vat")
    reject_rows(row.due_date, is_invoice & row.due_date.is_(None), "is blank on an invoice")
    reject_rows(row.due_date, row.due_date < row.date, "is before date")
    reject_rows(
        row.order_number,
        row.order_number.is_not(None) & ~sa.exists().where(match_order(staging)),
        "is not one of this account's orders. Leave it blank for a sale outside the app",
    )


def check_lines(staging: sa.Table) -> None:
    row = staging.c
    has_line = sa.func.num_nonnulls(row.product_code, row.description, row.qty, row.unit_price) > 0
    for column in (row.qty, row.unit_price):
        reject_rows(column, has_line & column.is_(None), "is blank on a line")
    reject_rows(row.qty, row.qty == 0, "is zero. Leave out a line that was not supplied")
    reject_rows(
        row.product_code,
        has_line & row.description.is_(None) & ~sa.exists().where(match_product(staging)),
        "is not in the catalogue, so the line needs a description",
    )
    line_sum = sa.func.sum(sa.func.round(row.qty * row.unit_price, 2))
    documents.add_document_values(staging, KEY, line_sum=line_sum)
    # A credit note's lines and totals may each be written with either sign.
    is_credit_note = row.type == InvoiceType.CREDIT_NOTE
    reject_rows(
        row.net,
        (row.line_sum != row.net) & ~(is_credit_note & (row.line_sum == -row.net)),
        "is not the sum of the lines, each qty × unit_price rounded to a penny",
    )


def normalize_signs(staging: sa.Table) -> None:
    """Make a credit note negative, and carry each line's sign in its quantity."""
    row = staging.c
    is_credit_note = row.type == InvoiceType.CREDIT_NOTE
    update_rows(staging, is_credit_note, net=-sa.func.abs(row.net), vat=-sa.func.abs(row.vat))
    update_rows(staging, is_credit_note & (row.line_sum > 0), qty=-row.qty)
    update_rows(staging, row.unit_price < 0, qty=-row.qty, unit_price=-row.unit_price)


def select_headers(staging: sa.Table) -> AnySelect:
    return (
        sa.select(
            *staging.c["number", "account_id", "type", "date", "due_date", "net", "vat"],
            Order.id.label("order_id"),
            sa.func.coalesce(staging.c.po_ref, Order.po_ref, "").label("po_ref"),
        )
        .outerjoin_from(staging, Order, match_order(staging))
        .distinct()
    )


def select_lines(staging: sa.Table) -> AnySelect:
    return (
        sa.select(
            *staging.c["number", "qty", "unit_price"],
            documents.build_line_number(staging, KEY),
            Product.id.label("product_id"),
            sa.func.coalesce(Product.code, staging.c.product_code, "").label("code"),
            sa.func.coalesce(staging.c.description, Product.name).label("name"),
            sa.func.coalesce(Product.unit, "each").label("unit"),
        )
        .outerjoin_from(staging, Product, match_product(staging))
        .where(staging.c.qty.is_not(None))
    )


def match_order(staging: sa.Table) -> sa.ColumnElement[bool]:
    return (Order.number == staging.c.order_number) & (Order.account_id == staging.c.account_id)


def match_product(staging: sa.Table) -> sa.ColumnElement[bool]:
    return sa.func.upper(Product.code) == sa.func.upper(staging.c.product_code)


KIND = ImportKind(
    name="invoices",
    columns=COLUMNS,
    key=KEY,
    document_columns=tuple(column.name for column in HEADER_COLUMNS),
    apply=apply_invoices,
)
