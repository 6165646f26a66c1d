import pytest
from sqlalchemy import select, update

from ferrule.database import db
from ferrule.imports.errors import ImportFileError
from ferrule.imports.kind import ImportCounts
from ferrule.quotes.models import Quote, QuoteLine
from tests.factories import create_account, create_product

HEADER = "number,account_number,date,valid_until,product_code,qty,unit_price"
CABLE_ROW = "Q1,A1,01/06/2026,30/06/2026,TE25,3,£61.20"
SOCKET_ROW = "q1,A1,01/06/2026,30/06/2026,sk2,10,2.5"


@pytest.fixture(autouse=True)
def _create_references():
    for account_number in ("A1", "A2"):
        create_account(account_number=account_number)
    for code in ("TE25", "SK2"):
        create_product(code=code)


def list_line_totals():
    query = select(QuoteLine.line_total).order_by(QuoteLine.line_number)
    return [str(total) for total in db.session.scalars(query)]


def test_rows_with_one_number_are_one_quote(run_import):
    counts = run_import("quotes", HEADER, CABLE_ROW, SOCKET_ROW)

    assert (counts, list_line_totals()) == (ImportCounts(1, 0, 0), ["183.60", "25.00"])


def test_quote_is_valid_to_the_end_of_its_last_uk_day(run_import):
    run_import("quotes", HEADER, CABLE_ROW)

    assert db.session.scalar(select(Quote.expires_at)).isoformat() == "2026-06-30T22:59:59+00:00"


def test_file_without_a_title_column_keeps_the_stored_title(run_import):
    run_import("quotes", f"{HEADER},title", f"{CABLE_ROW},Shop fit")

    run_import("quotes", HEADER, CABLE_ROW, SOCKET_ROW)

    assert db.session.scalar(select(Quote.title)) == "Shop fit"


def test_reimport_replaces_the_lines(run_import):
    run_import("quotes", HEADER, CABLE_ROW, SOCKET_ROW)

    counts = run_import("quotes", HEADER, CABLE_ROW)

    assert (counts, list_line_totals()) == (ImportCounts(0, 1, 0), ["183.60"])


def test_unchanged_reimport_keeps_the_contractors_answer(run_import):
    run_import("quotes", HEADER, CABLE_ROW)
    db.session.execute(update(Quote).values(status="accepted"))

    counts = run_import("quotes", HEADER, CABLE_ROW)

    assert (counts, db.session.scalar(select(Quote.status))) == (ImportCounts(0, 0, 1), "accepted")


@pytest.mark.parametrize("status", ["accepted", "declined"])
def test_answered_quote_cannot_change(run_import, status):
    run_import("quotes", HEADER, CABLE_ROW)
    db.session.execute(update(Quote).values(status=status))

    with pytest.raises(ImportFileError, match="Issue it under a new number"):
        run_import("quotes", HEADER, CABLE_ROW, SOCKET_ROW)


def test_number_cannot_move_to_another_account(run_import):
    run_import("quotes", HEADER, CABLE_ROW)

    with pytest.raises(ImportFileError, match="already belongs to another account"):
        run_import("quotes", HEADER, CABLE_ROW.replace("A1", "A2"))


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (CABLE_ROW, "is also in row 2"),
        ("Q2,A1,01/06/2026,31/05/2026,SK2,1,1", "column valid_until: '2026-05-31' is before date"),
        ("Q2,A1,01/06/2026,30/06/2026,NEW,1,1", "column product_code: 'NEW' is unknown"),
        ("Q1,A2,01/06/2026,30/06/2026,SK2,1,1", "column account_number: 'A2' differs"),
    ],
)
def test_invalid_row_is_named(run_import, row, expected_message):
    with pytest.raises(ImportFileError, match=f"Row 3.*{expected_message}"):
        run_import("quotes", HEADER, CABLE_ROW, row)
