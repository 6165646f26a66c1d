from io import BytesIO

import pytest
from pypdf import PdfReader
from sqlalchemy import text

from ferrule.database import db
from ferrule.statements.service import render_missing_pdfs
from tests.billing_factories import create_invoice, create_statement

TRANSACTIONS = [
    (3, "INV-1", "invoice", "1200.60"),
    (9, "CN-1", "credit", "-12"),
    (26, "BACS", "payment", "-500"),
]
MANY_TRANSACTIONS = [(3, f"REF{index:03}", "invoice", "1") for index in range(120)]


@pytest.fixture
def read_pages(client, headers):
    """Return the text of each page of the latest statement, with single spaces."""

    def read_pages():
        pdf_url = client.get("/statements/latest", headers=headers).json["pdfUrl"]
        pdf = PdfReader(BytesIO(client.get(pdf_url, headers=headers).data))
        return [" ".join(page.extract_text().split()) for page in pdf.pages]

    return read_pages


def test_pdf_is_an_uncached_download(client, account, headers):
    statement = create_statement(account=account)

    response = client.get(f"/statements/{statement.id}/pdf", headers=headers)

    assert response.content_type == "application/pdf"
    assert response.headers["Cache-Control"] == "no-store"
    assert "statement-2026-11-30.pdf" in response.headers["Content-Disposition"]


def test_pdf_shows_the_summary(read_pages, account):
    create_statement(account=account, opening="500", transactions=TRANSACTIONS)

    assert "£500.00 £1,200.60 -£12.00 -£500.00 £1,188.60" in read_pages()[0]


def test_pdf_shows_each_transaction_with_its_running_balance(read_pages, account):
    create_invoice(account=account, number="INV-1", po_ref="J-104")
    create_statement(account=account, opening="500", transactions=TRANSACTIONS)

    (page,) = read_pages()

    assert "03/11/2026 Invoice INV-1 J-104 31/12/2029 1,200.60 1,700.60" in page
    assert "09/11/2026 Credit note CN-1 12.00 1,688.60" in page


def test_long_statement_repeats_its_headings(read_pages, account):
    create_statement(account=account, transactions=MANY_TRANSACTIONS)

    pages = read_pages()

    assert len(pages) > 2
    assert all("Debit Credit Balance" in page for page in pages)


def test_long_statement_loses_no_row(read_pages, account):
    create_statement(account=account, transactions=MANY_TRANSACTIONS)

    assert sum(page.count("REF") for page in read_pages()) == 120


@pytest.mark.parametrize("name", ["<b>Smith & Sons</i>", '<img src="logo.png"/>', "Tŷ Łukasz mm²"])
def test_account_name_is_printed_as_written(read_pages, account, name):
    account.name = name
    create_statement(account=account)

    assert name in read_pages()[0]


@pytest.mark.parametrize(
    "correction",
    [
        "UPDATE statement_transactions SET ref = 'CORRECTED' WHERE type = 'payment'",
        "UPDATE invoices SET po_ref = 'CORRECTED'",
        "UPDATE trade_accounts SET name = 'CORRECTED'",
    ],
)
def test_correction_replaces_the_stored_pdf(read_pages, account, correction):
    create_invoice(account=account, number="INV-1")
    create_statement(account=account, transactions=TRANSACTIONS)
    read_pages()

    db.session.execute(text(correction))
    db.session.commit()

    assert "CORRECTED" in read_pages()[0]


def test_job_stores_the_pdf_that_a_request_then_serves(client, account, headers, tmp_path):
    statement = create_statement(account=account, transactions=TRANSACTIONS)

    render_missing_pdfs()

    (path,) = tmp_path.rglob("*.pdf")
    path.write_bytes(b"stored")
    assert client.get(f"/statements/{statement.id}/pdf", headers=headers).data == b"stored"


def test_job_visits_each_statement_once(account, tmp_path):
    create_statement(account=account)
    render_missing_pdfs()
    next(tmp_path.rglob("*.pdf")).unlink()

    render_missing_pdfs()

    assert list(tmp_path.rglob("*.pdf")) == []
