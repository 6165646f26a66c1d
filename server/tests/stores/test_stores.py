from datetime import UTC, date, datetime, time

import pytest

from ferrule.stores.models import StoreHoursException
from tests.factories import create_product, create_stock_level, create_store, save_row
from tests.support import record_statements


@pytest.fixture(autouse=True)
def _set_current_time(monkeypatch):
    """In British Summer Time, this is already 10 June."""
    now = datetime(2026, 6, 9, 23, 30, tzinfo=UTC)
    monkeypatch.setattr("ferrule.stores.routes.get_current_time", lambda: now)


def create_exception(store, day_in_june, **columns):
    day = date(2026, 6, day_in_june)
    save_row(StoreHoursException(store_id=store.id, date=day, **columns))


def test_active_stores_are_listed_by_name(client):
    create_store(name="York")
    create_store(name="Bradford")
    create_store(name="Hull", active=False)

    assert [item["name"] for item in client.get("/stores").json["items"]] == ["Bradford", "York"]


def test_hours_exceptions_start_from_yesterday(client, store):
    create_exception(store, 8)
    create_exception(store, 9, reason="Bank holiday")
    create_exception(store, 13, open_time=time(8), close_time=time(13, 30))

    assert client.get("/stores").json["items"][0]["hoursExceptions"] == [
        {"date": "2026-06-09", "open": None, "close": None, "reason": "Bank holiday"},
        {"date": "2026-06-13", "open": "08:00", "close": "13:30", "reason": ""},
    ]


def test_store_list_has_a_constant_statement_count(client):
    for _ in range(3):
        create_exception(create_store(), 11)

    with record_statements() as statements:
        client.get("/stores")

    assert len(statements) == 2


def test_availability_separates_unknown_stock_from_too_little(client, store):
    products = [create_product() for _ in range(4)]
    for product, qty in zip(products, [5, 4, 0], strict=False):
        create_stock_level(product=product, store=store, qty=qty)
    store_without_stock = create_store()
    create_store(active=False)
    lines = [{"productId": str(product.id), "qty": 5} for product in products]

    response = client.post("/stores/availability", json={"lines": lines})

    assert response.json["items"] == [
        {"storeId": str(store.id), "inStockLineCount": 1, "unknownLineCount": 1},
        {"storeId": str(store_without_stock.id), "inStockLineCount": 0, "unknownLineCount": 4},
    ]
