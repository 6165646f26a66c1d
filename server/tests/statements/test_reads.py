from datetime import date

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from ferrule.database import db
from tests.billing_factories import create_invoice, create_statement
from tests.factories import create_account
from tests.support import record_statements


@pytest.fixture
def get_latest(client, headers):
    return lambda: client.get("/statements/latest", headers=headers)


def test_latest_is_the_one_with_the_last_period_end(get_latest, account):
    create_statement(account=account, period_end=date(2026, 12, 31))
    create_statement(account=account)

    assert get_latest().json["periodEnd"] == "2026-12-31"


def test_account_without_a_statement_of_its_own_gets_404(get_latest):
    create_statement(account=create_account())

    assert get_latest().status_code == 404


def test_balance_runs_in_date_order(get_latest, account):
    transactions = [
        (26, "BACS", "payment", "-500"),
        (3, "INV-1", "invoice", "120.60"),
        (3, "CN-1", "credit", "-12"),
    ]
    create_statement(account=account, opening="500", transactions=transactions)

    statement = get_latest().json

    assert [row["balance"] for row in statement["transactions"]] == ["620.60", "608.60", "108.60"]
    assert (statement["opening"], statement["closing"]) == ("500.00", "108.60")


def test_statement_may_have_no_transactions(get_latest, account):
    create_statement(account=account, opening="-25")

    statement = get_latest().json

    assert (statement["transactions"], statement["closing"]) == ([], "-25.00")


def test_transaction_links_only_to_the_accounts_own_invoice(get_latest, account):
    invoice = create_invoice(account=account, number="OWN", po_ref="J-104")
    create_invoice(account=create_account(), number="OTHER", po_ref="Secret")
    transactions = [(3, "OWN", "invoice", "120"), (4, "OTHER", "invoice", "120")]
    create_statement(account=account, transactions=transactions)

    links = [(row["invoiceId"], row["poRef"]) for row in get_latest().json["transactions"]]

    assert links == [(str(invoice.id), "J-104"), (None, "")]


def test_read_is_one_sql_statement_after_authentication(get_latest, account):
    create_statement(account=account, transactions=[(3, "INV", "invoice", "1")] * 20)

    with record_statements() as statements:
        get_latest()

    assert len(statements) == 2


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE statements SET closing = 121",
        "UPDATE statement_transactions SET amount = 121",
        "UPDATE statement_transactions SET amount = 'NaN'",
        "DELETE FROM statement_transactions",
    ],
)
def test_statement_that_does_not_add_up_cannot_be_committed(account, statement):
    create_statement(account=account, transactions=[(3, "INV-1", "invoice", "120")])

    db.session.execute(text(statement))

    with pytest.raises(IntegrityError, match="is not its closing"):
        db.session.commit()
