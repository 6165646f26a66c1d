import gzip
from contextvars import Context
from decimal import Decimal

import pytest
from flask.testing import FlaskClient
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from ferrule.database import db
from ferrule.exports import csv_stream
from tests.exports.support import parse_rows
from tests.factories import create_account, create_account_price, create_order, create_product


@pytest.fixture
def get_export(client, headers):
    return lambda **query: client.get("/exports/catalogue", query_string=query, headers=headers)


@pytest.fixture
def open_stream(app, headers, monkeypatch):
    """Start an export of 3 products, in batches of one, without reading its body."""
    monkeypatch.setattr(csv_stream, "BATCH_ROW_COUNT", 1)
    for _ in range(3):
        create_product()
    db.session.close()
    client = FlaskClient(app, app.response_class)
    return lambda: Context().run(client.get, "/exports/catalogue", headers=headers)


@pytest.mark.parametrize(
    ("format_name", "expected_header"),
    [
        ("csv", "\ufeffcode,name,unit,account price,barcode"),
        ("accounting", "Item Code,Description,Unit,Buy Price,Barcode"),
    ],
)
def test_format_keeps_four_places_and_leading_zeros(
    get_export, account, format_name, expected_header
):
    create_product(code="B", name="Tape", barcodes=["050000463916", "5012345678900"])
    clip = create_product(code="A", name="Clip", unit="box")
    create_account_price(account=account, product=clip, price=Decimal("0.145"))

    assert get_export(format=format_name).text.split("\r\n") == [
        expected_header,
        "A,Clip,box,0.1450,",
        "B,Tape,each,10.0000,050000463916",
        "",
    ]


def test_another_accounts_price_is_not_exported(get_export):
    create_account_price(account=create_account(), product=create_product(), price=Decimal("1"))

    assert parse_rows(get_export())[0]["account price"] == "10.0000"


def test_only_withdrawn_products_is_nothing_to_export(get_export):
    create_product(active=False)

    assert get_export().status_code == 204


def test_bought_before_lists_each_of_the_accounts_products_once(get_export, account):
    bought, other = create_product(code="BOUGHT"), create_product()
    for _ in range(2):
        create_order(account=account, products=[bought])
    create_order(account=create_account(), products=[other])

    assert [row["code"] for row in parse_rows(get_export(boughtBefore="true"))] == ["BOUGHT"]


@pytest.mark.parametrize("name", ["=SUM(A1)", "+44", "-5°C cable", "@home", "\t=1", " =1"])
def test_text_that_would_run_as_a_formula_stays_text(get_export, name):
    create_product(name=name)

    assert parse_rows(get_export())[0]["name"] == f"'{name}"


def test_punctuation_and_symbols_survive(get_export):
    name = 'Cable, 2.5 mm², 1" gland\r\n£5 off'
    create_product(name=name)

    assert parse_rows(get_export())[0]["name"] == name


def test_export_is_compressed(client, headers):
    create_product(name="Tape")

    response = client.get("/exports/catalogue", headers=headers | {"Accept-Encoding": "gzip"})

    assert b"Tape" in gzip.decompress(response.data)


def test_row_count_covers_every_batch(open_stream):
    with open_stream() as response:
        assert (response.headers["X-Row-Count"], len(parse_rows(response))) == ("3", 3)


def test_abandoned_stream_returns_its_connection(open_stream):
    open_stream().close()

    assert db.engine.pool.checkedout() == 0


def test_lost_database_connection_aborts_the_stream(open_stream):
    with open_stream() as response:
        db.session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 2000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'FETCH%'"
            )
        )

        with pytest.raises(OperationalError):
            response.get_data()
