"""Runs the SQL of docs/back-office.md as the role that the page describes."""

import re
from decimal import Decimal
from pathlib import Path
from uuid import uuid4

import pytest
from psycopg2.errors import InsufficientPrivilege
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from ferrule.database import db
from tests.factories import create_account, create_order, create_product, create_store

MANUAL_PATH = Path(__file__).parents[3] / "docs" / "back-office.md"
SQL_EXAMPLES = re.findall(r"```sql\n(.*?)```", MANUAL_PATH.read_text(encoding="utf-8"), re.DOTALL)


@pytest.fixture
def run_as_back_office(app):
    # Roles belong to the whole PostgreSQL server, so the name must not clash with another run's.
    role_name = f"ferrule_temporary_{uuid4().hex}"

    def run_sql(sql):
        with db.engine.begin() as connection:
            connection.execute(text(f"SET LOCAL ROLE {role_name}"))
            return connection.execute(text(sql)).rowcount

    db.session.execute(text(f"CREATE ROLE {role_name}; GRANT {role_name} TO CURRENT_USER"))
    db.session.commit()
    app.test_cli_runner().invoke(args=["back-office", "grant", role_name], catch_exceptions=False)
    yield run_sql
    db.session.rollback()
    db.session.execute(text(f"DROP OWNED BY {role_name}; DROP ROLE {role_name}"))
    db.session.commit()


@pytest.fixture
def account():
    return create_account(account_number="100482")


@pytest.fixture
def order(account, user):
    return create_order(
        account=account,
        user=user,
        number="10427",
        products=[create_product(list_price=Decimal("97"))],
        store_id=create_store(code="LDS").id,
    )


@pytest.fixture
def example_row_counts(order, run_as_back_office):
    # run_as_back_office gives each example a transaction of its own.
    return [run_as_back_office(re.sub("BEGIN;|COMMIT;", "", sql)) for sql in SQL_EXAMPLES]


@pytest.fixture
def get_json(client, headers, example_row_counts):
    """Reads the API after all the examples have run."""
    return lambda path: client.get(path, headers=headers).json


def test_every_example_finds_its_rows(example_row_counts):
    assert min(example_row_counts) >= 1


def test_published_product_is_found_with_its_price_and_stock(get_json, order):
    [item] = get_json(f"/catalogue?search=2.5 twin&storeId={order.store_id}")["items"]

    assert (item["code"], item["price"], item["stockQty"]) == ("TE25-100", "68.4000", 14)


def test_accepted_order_has_its_vat(get_json, order):
    assert get_json(f"/orders/{order.id}")["total"] == "116.40"


def test_status_changes_join_the_timeline(get_json, order):
    timeline = get_json(f"/orders/{order.id}")["timeline"]

    assert [event["status"] for event in timeline] == ["submitted", "accepted", "ready"]


def test_published_quote_is_open(get_json):
    [quote] = get_json("/quotes")["items"]

    assert (quote["status"], quote["total"]) == ("open", "620.00")


def test_published_invoice_moves_the_order_from_held_credit_to_the_balance(get_json):
    account = get_json("/account")

    assert (account["heldByOrders"], account["balance"]) == ("0.00", "116.40")


def test_published_statement_is_the_latest(get_json):
    assert get_json("/statements/latest")["closing"] == "116.40"


@pytest.mark.parametrize(
    "sql",
    [
        "SELECT 1 FROM sessions",
        "SELECT 1 FROM sign_in_codes",
        "SELECT 1 FROM user_lists",
        "SELECT link_code_hash FROM trade_accounts",
        "UPDATE users SET account_id = NULL",
        "UPDATE orders SET subtotal = 0",
        "DELETE FROM orders",
        "DELETE FROM order_status_events",
    ],
)
def test_role_is_refused(run_as_back_office, sql):
    with pytest.raises(ProgrammingError) as error:
        run_as_back_office(sql)

    assert isinstance(error.value.orig, InsufficientPrivilege)
