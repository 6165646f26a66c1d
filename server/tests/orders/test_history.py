from datetime import UTC, datetime

import pytest
from sqlalchemy import null, text

from ferrule.database import db
from tests.factories import create_account, create_order, create_product
from tests.support import record_statements


def list_numbers(client, headers, **query):
    page = client.get("/orders", query_string=query, headers=headers).json
    return [item["number"] for item in page["items"]]


def create_delivery(account, address):
    return create_order(
        account=account,
        fulfilment="delivery",
        store_id=None,
        delivery_address=address,
        delivery_postcode="LS9 0RA",
        contact_phone="07700 900123",
    )


def list_addresses(client, headers):
    items = client.get("/orders/delivery-addresses", headers=headers).json["items"]
    return [item["address"] for item in items]


def test_orders_are_listed_newest_first(client, headers, account):
    for number, day in [("B", 2), ("C", 3), ("A", 1)]:
        create_order(
            account=account, number=number, submitted_at=datetime(2026, 5, day, tzinfo=UTC)
        )

    assert list_numbers(client, headers) == ["C", "B", "A"]


def test_pages_of_30_cover_orders_with_equal_timestamps(client, headers, account, store):
    submitted_at = datetime(2026, 5, 1, 7, 30, 0, 123456, tzinfo=UTC)
    orders = [
        create_order(account=account, store_id=store.id, submitted_at=submitted_at)
        for _ in range(32)
    ]

    first_page = client.get("/orders", headers=headers).json
    query = {"cursor": first_page["nextCursor"]}
    last_page = client.get("/orders", query_string=query, headers=headers).json

    assert (len(first_page["items"]), last_page["nextCursor"]) == (30, None)
    assert [item["id"] for item in first_page["items"] + last_page["items"]] == [
        str(order.id) for order in reversed(orders)
    ]


def test_status_filters_the_list(client, headers, account):
    create_order(account=account, number="A", status="ready")
    create_order(account=account, number="B")

    assert list_numbers(client, headers, status="ready") == ["A"]


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [("0427", ["10427"]), ("j-104", ["20000"]), ("%", []), (" ", ["20000", "10427"])],
)
def test_search_matches_part_of_a_number_or_po(client, headers, account, search, expected_numbers):
    create_order(account=account, number="10427")
    create_order(account=account, number="20000", po_ref="J-104")

    assert list_numbers(client, headers, search=search) == expected_numbers


def test_summary_counts_the_lines(client, headers, account):
    create_order(account=account, products=[create_product(), create_product()], qty=5)

    assert client.get("/orders", headers=headers).json["items"][0]["lineCount"] == 2


def test_list_has_a_constant_statement_count(client, headers, account, product):
    for _ in range(3):
        create_order(account=account, products=[product])

    with record_statements() as statements:
        client.get("/orders", headers=headers)

    assert len(statements) == 2


def test_timeline_shows_a_status_set_by_sql(client, headers, account):
    order = create_order(account=account)
    db.session.execute(text("UPDATE orders SET status = 'accepted'"))
    db.session.commit()

    timeline = client.get(f"/orders/{order.id}", headers=headers).json["timeline"]

    assert [event["status"] for event in timeline] == ["submitted", "accepted"]


def test_draft_is_hidden(client, headers, account):
    order = create_order(account=account, status="draft", submitted_at=null())

    assert list_numbers(client, headers) == []
    assert client.get(f"/orders/{order.id}", headers=headers).status_code == 404


def test_another_accounts_order_is_not_listed(client, headers):
    create_delivery(create_account(), "Their site")

    assert list_numbers(client, headers) == []


def test_another_accounts_order_answers_404(client, headers):
    order = create_delivery(create_account(), "Their site")

    assert client.get(f"/orders/{order.id}", headers=headers).status_code == 404


def test_another_accounts_delivery_address_is_not_offered(client, headers):
    create_delivery(create_account(), "Their site")

    assert list_addresses(client, headers) == []


def test_delivery_addresses_are_the_latest_10_distinct(client, headers, account):
    for index in [*range(11), 5]:
        create_delivery(account, str(index))
    create_order(account=account)

    assert list_addresses(client, headers) == ["5", "10", "9", "8", "7", "6", "4", "3", "2", "1"]
