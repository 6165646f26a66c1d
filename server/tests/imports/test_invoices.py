from decimal import Decimal

import pytest
from sqlalchemy import select

from ferrule.database import db
from ferrule.imports.errors import ImportFileError
from ferrule.imports.kind import ImportCounts
from ferrule.invoices.models import Invoice, InvoiceLine
from tests.factories import create_account, create_order, create_product

DEFAULT_CELLS = {
    "number": "INV-1",
    "account_number": "A1",
    "date": "03/11/2026",
    "due_date": "31/12/2026",
    "order_number": "",
    "net": "100",
    "vat": "20",
}
CABLE_LINE = {"description": "Cable", "qty": "2", "unit_price": "50"}


@pytest.fixture(autouse=True)
def account():
    return create_account(account_number="A1")


@pytest.fixture
def import_rows(run_import):
    """Each row overrides DEFAULT_CELLS. The first row decides the file's columns."""

    def import_rows(*rows, **options):
        records = [DEFAULT_CELLS | row for row in rows]
        lines = [",".join(record.values()) for record in records]
        return run_import("invoices", ",".join(records[0]), *lines, **options)

    return import_rows


def get_invoice():
    return db.session.scalars(select(Invoice)).one()


def list_lines(*columns):
    return db.session.execute(select(*columns).order_by(InvoiceLine.line_number)).all()


def test_invoice_marks_its_order_invoiced_and_takes_its_po(import_rows, account):
    order = create_order(account=account, po_ref="J-104")

    import_rows({"order_number": order.number})

    assert order.invoiced_at is not None
    assert (get_invoice().order_id, get_invoice().po_ref) == (order.id, "J-104")


def test_another_accounts_order_is_refused(import_rows):
    order = create_order(account=create_account())

    with pytest.raises(ImportFileError, match="is not one of this account's orders"):
        import_rows({"order_number": order.number})


def test_lines_may_be_products_charges_or_discounts(import_rows):
    create_product(code="TE25", name="Twin and earth", unit="drum")

    import_rows(
        {"product_code": "te25", "description": "", "qty": "2", "unit_price": "50"},
        {"product_code": "", "description": "Carriage", "qty": "1", "unit_price": "7.50"},
        {"product_code": "", "description": "Discount", "qty": "1", "unit_price": "-7.50"},
    )

    assert list_lines(InvoiceLine.code, InvoiceLine.name, InvoiceLine.line_total) == [
        ("TE25", "Twin and earth", Decimal("100")),
        ("", "Carriage", Decimal("7.50")),
        ("", "Discount", Decimal("-7.50")),
    ]


@pytest.mark.parametrize(
    "cells",
    [
        {"type": "Credit note", "qty": "2"},
        {"type": "credit", "qty": "-2"},
        {"type": "credit_note", "net": "-100", "vat": "-20", "qty": "2"},
        {"net": "(100.00)", "vat": "20.00 CR", "qty": "-2"},
        {"net": "-100", "vat": "-20", "qty": "2", "unit_price": "-50"},
    ],
)
def test_credit_note_is_stored_negative_however_it_is_signed(import_rows, cells):
    import_rows({"due_date": "", "description": "Return", "unit_price": "50"} | cells)

    assert (get_invoice().type, get_invoice().gross) == ("credit_note", Decimal("-120"))
    assert list_lines(InvoiceLine.qty, InvoiceLine.unit_price) == [(-2, Decimal("50"))]


def test_counts_are_of_invoices(import_rows):
    import_rows({"number": "A"}, {"number": "B"})

    counts = import_rows({"number": "A"}, {"number": "B", "vat": "5"}, {"number": "C"})

    assert counts == ImportCounts(added=1, changed=1, unchanged=1)


def test_file_without_line_columns_keeps_the_stored_lines(import_rows):
    import_rows(CABLE_LINE)

    import_rows({"due_date": "31/01/2027"})

    assert list_lines(InvoiceLine.name, InvoiceLine.qty) == [("Cable", 2)]


def test_dry_run_refuses_a_net_that_contradicts_the_stored_lines(import_rows):
    import_rows(CABLE_LINE)

    with pytest.raises(ImportFileError, match="lines of invoice INV-1 do not add up"):
        import_rows({"net": "90"}, is_dry_run=True)


@pytest.mark.parametrize("absent_name", ["product_code", "description", "po_ref"])
def test_file_without_an_optional_column_changes_nothing(import_rows, absent_name):
    create_product(code="TE25")
    cells = CABLE_LINE | {"product_code": "TE25", "po_ref": "J-104"}
    import_rows(cells)

    counts = import_rows({name: value for name, value in cells.items() if name != absent_name})

    assert counts == ImportCounts(added=0, changed=0, unchanged=1)
    assert list_lines(InvoiceLine.code, InvoiceLine.name) == [("TE25", "Cable")]


def test_number_that_repeats_in_a_file_without_lines_is_refused(import_rows):
    with pytest.raises(ImportFileError, match="Row 3, column number: 'INV-1' is also in row 2"):
        import_rows({}, {})


def test_credit_note_cannot_overwrite_an_invoice_with_its_number(import_rows):
    import_rows({})

    with pytest.raises(ImportFileError, match="cannot share a number"):
        import_rows({"type": "credit_note"})


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"gross": "120.01"}, "column gross: '120.01' is not net plus vat"),
        ({"vat": "-20"}, "column vat: '-20.00' has another sign than net"),
        ({"type": "invoice", "net": "-100", "vat": "-20"}, "column net: '-100.00' is negative"),
        ({"due_date": ""}, "column due_date: is blank on an invoice"),
        ({"due_date": "02/11/2026"}, "column due_date: '2026-11-02' is before date"),
        ({"description": "Cable", "qty": "1"}, "column unit_price: is blank on a line"),
        ({"product_code": "NEW", "qty": "1", "unit_price": "100"}, "needs a description"),
        ({"description": "Cable", "qty": "1", "unit_price": "99"}, "is not the sum of the lines"),
    ],
)
def test_invalid_row_is_named(import_rows, cells, expected_message):
    with pytest.raises(ImportFileError, match=f"Row 2.*{expected_message}"):
        import_rows(cells)
