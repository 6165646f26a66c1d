import pytest
from sqlalchemy import select

from ferrule.database import db
from ferrule.imports.errors import ImportFileError
from ferrule.imports.kind import ImportCounts
from ferrule.statements.models import StatementTransaction
from tests.factories import create_account

HEADER = "account_number,period_start,period_end,opening,closing,date,type,amount"
INVOICE_ROW = "A1,01/11/2026,30/11/2026,500,620,03/11/2026,invoice,120"


@pytest.fixture
def import_statement(run_import):
    """Import one statement that opens at 500. Each transaction is "date,type,amount"."""
    create_account(account_number="A1")

    def import_statement(closing, *transactions):
        rows = [f"A1,01/11/2026,30/11/2026,500,{closing},{cells}" for cells in transactions]
        return run_import("statements", HEADER, *rows)

    return import_statement


def list_amounts():
    query = select(StatementTransaction.amount).order_by(StatementTransaction.line_number)
    return db.session.scalars(query).all()


@pytest.mark.parametrize(("credit", "payment"), [("-12", "-500"), ("12", "500")])
def test_credits_and_payments_reduce_the_balance(import_statement, credit, payment):
    import_statement(
        108,
        "03/11/2026,Invoice,120",
        f"09/11/2026,Credit note,{credit}",
        f"26/11/2026,Payment,{payment}",
    )

    assert list_amounts() == [120, -12, -500]


def test_invoice_ref_is_stored_in_upper_case_like_its_number(run_import):
    create_account(account_number="A1")

    run_import("statements", f"{HEADER},ref", f"{INVOICE_ROW},Inv-1")

    assert db.session.scalar(select(StatementTransaction.ref)) == "INV-1"


def test_file_without_a_ref_column_keeps_the_stored_refs(run_import):
    create_account(account_number="A1")
    run_import("statements", f"{HEADER},ref", f"{INVOICE_ROW},INV-1")

    run_import("statements", HEADER, INVOICE_ROW)

    assert db.session.scalar(select(StatementTransaction.ref)) == "INV-1"


def test_refund_stays_positive_when_the_statement_adds_up(import_statement):
    import_statement(540, "26/11/2026,payment,40")

    assert list_amounts() == [40]


def test_statement_may_have_no_transactions(import_statement):
    assert (import_statement(500, ",,"), list_amounts()) == (ImportCounts(1, 0, 0), [])


def test_correction_replaces_the_statement(import_statement):
    import_statement(620, "03/11/2026,invoice,100", "04/11/2026,invoice,20")

    counts = import_statement(600, "03/11/2026,invoice,100")

    assert (counts, list_amounts()) == (ImportCounts(0, 1, 0), [100])


@pytest.mark.parametrize(
    ("closing", "transaction", "expected_message"),
    [
        (621, "03/11/2026,invoice,120", "column closing: '621.00' is not opening plus invoices"),
        (380, "03/11/2026,invoice,-120", "column amount: '-120.00' is negative on an invoice"),
        (620, "03/11/2026,credit,120", "column amount: '120.00' is positive on a credit"),
        (620, "01/12/2026,invoice,120", "column date: '2026-12-01' is after period_end"),
        (620, ",invoice,120", "column date: is blank on a transaction"),
    ],
)
def test_invalid_row_is_named(import_statement, closing, transaction, expected_message):
    with pytest.raises(ImportFileError, match=f"Row 2, {expected_message}"):
        import_statement(closing, transaction)
