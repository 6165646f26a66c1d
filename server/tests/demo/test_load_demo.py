"""The demo is loaded once, into a database of its own, and the tests only read it."""

from datetime import timedelta

import pytest
from sqlalchemy import NullPool, create_engine, text

from dev.demo import DEMO_DIRECTORY
from ferrule.database import db
from tests.support import open_demo_app

ESTABLISHED_ORDERS = """
    orders JOIN trade_accounts ON trade_accounts.id = account_id AND account_number = '100482'
"""


@pytest.fixture(scope="module")
def demo_app(tmp_path_factory):
    with open_demo_app(tmp_path_factory.mktemp("storage")) as app:
        yield app


@pytest.fixture(scope="module")
def select_values(demo_app):
    """A function that runs SQL on the demo and returns its first column."""
    with demo_app.app_context():
        engine = create_engine(db.engine.url, poolclass=NullPool)
    with engine.connect() as connection:
        yield lambda sql: connection.scalars(text(sql)).all()


def test_catalogue_has_at_least_600_active_products(select_values):
    assert len(select_values("SELECT id FROM products WHERE active")) >= 600


def test_every_product_image_exists(select_values):
    file_names = {path.name for path in (DEMO_DIRECTORY / "images").iterdir()}

    image_paths = select_values("SELECT unnest(images) FROM products")

    assert {path.removeprefix("/dev/images/") for path in image_paths} == file_names


def test_every_barcode_has_a_valid_check_digit(select_values):
    barcodes = select_values("SELECT lpad(unnest(barcodes), 13, '0') FROM products")

    remainders = {
        (sum(map(int, code[::2])) + 3 * sum(map(int, code[1::2]))) % 10 for code in barcodes
    }

    assert remainders == {0}


def test_all_12_stores_have_a_future_closure(select_values):
    store_ids = select_values(
        "SELECT DISTINCT store_id FROM store_hours_exceptions"
        " WHERE date > current_date AND open_time IS NULL"
    )

    assert len(store_ids) == 12


def test_new_account_has_no_user(select_values):
    account_numbers = select_values(
        "SELECT account_number FROM trade_accounts"
        " WHERE NOT EXISTS (SELECT FROM users WHERE account_id = trade_accounts.id)"
    )

    assert account_numbers == ["100517"]


def test_one_account_is_within_100_pounds_of_its_limit(select_values):
    account_numbers = select_values(
        "SELECT account_number FROM trade_accounts WHERE credit_limit - balance BETWEEN 0 AND 100"
    )

    assert account_numbers == ["100236"]


def test_established_account_has_an_overdue_amount(select_values):
    assert "100482" in select_values("SELECT account_number FROM trade_accounts WHERE overdue > 0")


def test_established_account_has_a_year_of_orders(select_values):
    ages = select_values(f"SELECT now() - submitted_at FROM {ESTABLISHED_ORDERS}")

    assert len(ages) >= 40
    assert min(ages) < timedelta(days=1) < timedelta(days=340) < max(ages)


def test_established_account_has_every_submitted_status(select_values):
    statuses = select_values(f"SELECT status FROM {ESTABLISHED_ORDERS}")

    assert set(statuses) == {
        "submitted",
        "accepted",
        "picking",
        "ready",
        "dispatched",
        "completed",
        "cancelled",
    }


def test_each_timeline_ends_at_its_order_status(select_values):
    matches = select_values(
        "SELECT status = (SELECT status FROM order_status_events WHERE order_id = orders.id"
        " ORDER BY occurred_at DESC LIMIT 1) FROM orders"
    )

    assert set(matches) == {True}


def test_each_subtotal_is_the_sum_of_its_lines(select_values):
    differences = select_values(
        "SELECT subtotal - (SELECT sum(line_total) FROM order_lines WHERE order_id = orders.id)"
        " FROM orders"
    )

    assert set(differences) == {0}


def test_one_order_holds_a_withdrawn_product(select_values):
    order_ids = select_values(
        "SELECT order_id FROM order_lines JOIN products ON products.id = product_id"
        " WHERE NOT active"
    )

    assert len(order_ids) == 1


def test_loading_sends_no_mail(demo_app):
    assert demo_app.extensions["mail_sender"].messages == []


def test_quotes_have_every_status(select_values):
    statuses = select_values("SELECT status FROM quotes")

    assert set(statuses) == {"open", "accepted", "declined", "expired"}


def test_each_completed_order_has_an_invoice_for_its_total(select_values):
    differences = select_values(
        "SELECT total - (SELECT gross FROM invoices WHERE order_id = orders.id"
        " AND type = 'invoice') FROM orders WHERE status = 'completed'"
    )

    assert set(differences) == {0}


def test_latest_statement_shows_the_credit_note(select_values):
    transaction_types = select_values(
        "SELECT type FROM statement_transactions JOIN statements ON statements.id = statement_id"
        " WHERE period_end = (SELECT max(period_end) FROM statements)"
    )

    assert set(transaction_types) == {"invoice", "credit", "payment"}


def test_each_statement_opens_at_the_previous_closing_balance(select_values):
    differences = select_values(
        "SELECT opening - lag(closing, 1, 0) OVER (PARTITION BY account_id ORDER BY period_end)"
        " FROM statements"
    )

    assert set(differences) == {0}
