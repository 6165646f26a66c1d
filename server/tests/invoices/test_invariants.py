"""What PostgreSQL holds when the back office writes invoices in plain SQL."""

from decimal import Decimal

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from ferrule.accounts.service import get_account_summary
from ferrule.database import db
from tests.billing_factories import create_invoice
from tests.factories import create_account, create_order


@pytest.fixture
def order(account):
    return create_order(account=account, subtotal=Decimal("100"))


def commit_sql(statement):
    db.session.execute(text(statement))
    db.session.commit()


def test_invoice_releases_the_credit_that_its_order_held(account, order):
    create_invoice(account=account, order_id=order.id)

    assert get_account_summary(account.id).held_by_orders == 0


def test_credit_note_does_not_mark_its_order_invoiced(account, order):
    create_invoice(account=account, order_id=order.id, type="credit_note", net=-5, vat=-1)

    assert get_account_summary(account.id).held_by_orders == 100


@pytest.mark.parametrize(
    "statement", ["DELETE FROM invoices", "UPDATE invoices SET order_id = NULL"]
)
def test_order_that_loses_its_invoice_holds_credit_again(account, order, statement):
    create_invoice(account=account, order_id=order.id)

    commit_sql(statement)

    assert get_account_summary(account.id).held_by_orders == 100


def test_invoice_cannot_refer_to_another_accounts_order(order):
    with pytest.raises(IntegrityError, match="different accounts"):
        create_invoice(account=create_account(), order_id=order.id)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE invoices SET type = 'credit_note'",
        "UPDATE invoices SET vat = -20",
        "UPDATE invoices SET vat = 'NaN'",
        "UPDATE invoices SET due_date = NULL",
        "UPDATE invoices SET due_date = date - 1",
        "UPDATE invoices SET due_date = 'infinity'",
        "UPDATE invoices SET net = 99",
        "UPDATE invoice_lines SET qty = 2",
        "DELETE FROM invoice_lines WHERE line_number = 1",
    ],
)
def test_inconsistent_invoice_is_refused(account, statement):
    create_invoice(account=account, lines=[("Cable", 1, "60"), ("Carriage", 1, "40")])

    with pytest.raises(IntegrityError):
        commit_sql(statement)
