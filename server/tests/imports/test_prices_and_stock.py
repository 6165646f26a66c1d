from decimal import Decimal

import pytest
from sqlalchemy import select

from ferrule.catalogue.models import AccountPrice
from ferrule.database import db
from ferrule.imports.errors import ImportFileError
from ferrule.stores.models import StockLevel
from tests.factories import create_account, create_product, create_store

PRICES_HEADER = "account_number,product_code,price"
STOCK_HEADER = "store_code,product_code,qty"


@pytest.fixture(autouse=True)
def _create_referenced_rows():
    create_account(account_number="A1")
    create_store(code="LDS")
    create_product(code="TE25")


def test_price_replaces_stored_price(run_import):
    run_import("prices", PRICES_HEADER, "A1,TE25,68.40")

    run_import("prices", PRICES_HEADER, "A1,TE25,0.0145")

    assert db.session.scalars(select(AccountPrice.price)).all() == [Decimal("0.0145")]


@pytest.mark.parametrize(("text", "expected"), [('"1,200"', 1200), ("0", 0), ("-3", 0)])
def test_stock_is_stored_and_never_negative(run_import, text, expected):
    run_import("stock", STOCK_HEADER, f"LDS,TE25,{text}")

    assert db.session.scalars(select(StockLevel.qty)).all() == [expected]


@pytest.mark.parametrize(
    ("kind_name", "lines", "column_name"),
    [
        ("prices", (PRICES_HEADER, "X,TE25,1"), "account_number"),
        ("prices", (PRICES_HEADER, "A1,X,1"), "product_code"),
        ("stock", (STOCK_HEADER, "X,TE25,1"), "store_code"),
        ("stock", (STOCK_HEADER, "LDS,X,1"), "product_code"),
    ],
)
def test_unknown_reference_is_refused(run_import, kind_name, lines, column_name):
    with pytest.raises(ImportFileError, match=f"Row 2, column {column_name}: 'X' is unknown"):
        run_import(kind_name, *lines)


def test_references_match_in_any_case(run_import):
    assert run_import("stock", STOCK_HEADER, "lds,te25,1").added == 1


def test_repeated_composite_key_is_refused(run_import):
    with pytest.raises(ImportFileError, match="'LDS' with 'TE25' is also in row 2"):
        run_import("stock", STOCK_HEADER, "LDS,TE25,1", "LDS,TE25,2")
