from datetime import time, timedelta

from ferrule.clock import get_current_time, to_supplier_date
from ferrule.stores.models import StoreHoursException
from tests.factories import create_product, create_stock_level, create_store, save_row
from tests.support import record_statements


def create_exception(store, days_ahead, **columns):
    date = to_supplier_date(get_current_time()) + timedelta(days=days_ahead)
    return save_row(StoreHoursException(store_id=store.id, date=date, **columns))


def test_active_stores_are_listed_by_name(client):
    create_store(name="York")
    create_store(name="Bradford")
    create_store(name="Hull", active=False)

    assert [item["name"] for item in client.get("/stores").json["items"]] == ["Bradford", "York"]


def test_hours_exceptions_start_from_yesterday(client, store):
    create_exception(store, -2)
    closed = create_exception(store, -1, reason="Bank holiday")
    shortened = create_exception(store, 3, open_time=time(8), close_time=time(13, 30))

    assert client.get("/stores").json["items"][0]["hoursExceptions"] == [
        {"date": str(closed.date), "open": None, "close": None, "reason": "Bank holiday"},
        {"date": str(shortened.date), "open": "08:00", "close": "13:30", "reason": ""},
    ]


def test_store_list_has_a_constant_statement_count(client):
    for _ in range(3):
        create_exception(create_store(), 1)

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
