"""Invariants that PostgreSQL holds, because the back office writes plain SQL."""

from decimal import Decimal

import flask_migrate
import pytest
from sqlalchemy import inspect, select, text
from sqlalchemy.exc import IntegrityError

from dev.app import create_app
from dev.databases import create_temporary_database
from ferrule.catalogue.models import Product
from ferrule.catalogue.pricing import ACCOUNT_PRICE
from ferrule.database import db
from ferrule.orders.models import OrderStatusEvent
from tests.factories import create_account, create_account_price, create_order, create_product


@pytest.mark.parametrize("barcode", ["050000463916", "0050000463916", "00050000463916"])
def test_barcode_is_normalized_to_14_digits(barcode):
    product = create_product(barcodes=[barcode])

    assert (product.barcodes, product.normalized_barcodes) == ([barcode], ["00050000463916"])


def test_account_price_applies_only_to_its_account(account):
    product = create_product(list_price=Decimal("10"))
    create_account_price(account=account, product=product, price=Decimal("7.5"))
    query = select(ACCOUNT_PRICE).select_from(Product)

    prices = [
        db.session.scalar(query, {"account_id": account_id})
        for account_id in (account.id, create_account().id, None)
    ]

    assert prices == [Decimal("7.5"), Decimal("10"), Decimal("10")]


def test_status_set_by_sql_is_recorded_once(account):
    create_order(account=account)

    db.session.execute(text("UPDATE orders SET status = 'accepted'"))
    db.session.execute(text("UPDATE orders SET status = 'accepted'"))

    statuses = db.session.scalars(select(OrderStatusEvent.status).order_by(OrderStatusEvent.id))
    assert statuses.all() == ["submitted", "accepted"]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE products SET list_price = -1",
        "UPDATE products SET list_price = 'NaN'",
        "UPDATE products SET name = ' '",
        "UPDATE products SET barcodes = '{NULL}'",
        """UPDATE products SET specs = '[{"key": "Rating"}]'""",
        """UPDATE products SET specs = '[{"key": "Rating", "value": 32}]'""",
        """UPDATE products SET specs = '{"Rating": "32 A"}'""",
        "UPDATE orders SET status = 'shipped'",
        "UPDATE orders SET vat = -1",
        "UPDATE orders SET store_id = NULL",
        "UPDATE orders SET fulfilment = 'delivery'",
        "UPDATE trade_accounts SET link_code_hash = 'PLAIN-CODE'",
        "UPDATE trade_accounts SET credit_limit = -1",
        "UPDATE trade_accounts SET currency = 'EUR'",
        "UPDATE stores SET lat = 91",
        """UPDATE stores SET hours = '[{"day": 7, "open": "07:00", "close": "17:00"}]'""",
        """UPDATE stores SET hours = '[{"day": 1, "open": "7am", "close": "17:00"}]'""",
        """UPDATE stores SET hours = '[{"day": 1, "open": "18:00", "close": "17:00"}]'""",
    ],
)
def test_constraint_refuses_invalid_value(account, statement):
    create_order(account=account, products=[create_product()])

    with pytest.raises(IntegrityError):
        db.session.execute(text(statement))


def test_migrations_downgrade_to_an_empty_schema():
    with create_temporary_database() as database_url, create_app(database_url).app_context():
        flask_migrate.upgrade()
        flask_migrate.downgrade(revision="base")
        assert inspect(db.engine).get_table_names() == ["alembic_version"]

        # A function or sequence that was left behind would make this fail.
        flask_migrate.upgrade()
