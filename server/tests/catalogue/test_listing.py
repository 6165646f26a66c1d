from decimal import Decimal

import pytest

from ferrule.api.pagination import encode_cursor
from ferrule.database import db
from tests.catalogue.support import read_all_pages, read_names
from tests.factories import (
    create_account,
    create_account_price,
    create_auth_headers,
    create_category,
    create_order,
    create_product,
    create_stock_level,
    create_store,
    create_user,
)
from tests.support import record_statements


def test_lists_best_sellers_first_and_unranked_products_last(client):
    create_product(name="Unranked")
    create_product(name="Second", sales_rank=2)
    create_product(name="First", sales_rank=1)

    assert read_names(client) == ["First", "Second", "Unranked"]


def test_omits_withdrawn_products(client):
    create_product(active=False)

    assert client.get("/catalogue").json == {
        "items": [],
        "nextCursor": None,
        "correctedSearch": None,
    }


def test_item_has_the_summary_fields(client):
    product = create_product(
        code="SK2",
        name="Socket",
        list_price=Decimal("2.5"),
        images=["/front.png", "/back.png"],
        barcodes=["050000463916"],
    )

    assert client.get("/catalogue").json["items"] == [
        {
            "id": str(product.id),
            "code": "SK2",
            "name": "Socket",
            "unit": "each",
            "price": "2.5000",
            "listPrice": "2.5000",
            "imageUrl": "/front.png",
            "barcodes": ["050000463916"],
            "active": True,
            "stockQty": None,
        }
    ]


@pytest.mark.parametrize("search", ["", "socket"])
def test_each_caller_sees_only_their_own_price(client, account, headers, search):
    product = create_product(name="Socket", list_price=10)
    create_account_price(account=account, product=product, price=8)
    other_headers = create_auth_headers(create_user(account=create_account()))

    prices = [
        client.get(f"/catalogue?search={search}", headers=caller).json["items"][0]["price"]
        for caller in (headers, other_headers, {})
    ]

    assert prices == ["8.0000", "10.0000", "10.0000"]


def test_stock_is_that_of_the_requested_store_and_null_when_unknown(client):
    store, other_store = create_store(), create_store()
    stocked, sold_out, unknown = (create_product(sales_rank=rank) for rank in (1, 2, 3))
    create_stock_level(product=stocked, store=store, qty=7)
    create_stock_level(product=sold_out, store=store, qty=0)
    create_stock_level(product=unknown, store=other_store, qty=5)

    items = client.get(f"/catalogue?storeId={store.id}").json["items"]

    assert [item["stockQty"] for item in items] == [7, 0, None]


@pytest.mark.parametrize("search", ["", "cable"])
def test_category_includes_its_descendants_only(client, search):
    root = create_category()
    grandchild = create_category(parent=create_category(parent=root))
    create_product(name="Nested cable", category=grandchild, sales_rank=1)
    create_product(name="Root cable", category=root, sales_rank=2)
    create_product(name="Other cable")

    assert read_names(client, categoryId=root.id, search=search) == ["Nested cable", "Root cable"]


def test_category_cycle_does_not_hang(client):
    first = create_category()
    second = create_category(parent=first)
    first.parent_id = second.id
    db.session.commit()
    create_product(name="Cable", category=second)

    assert read_names(client, categoryId=first.id) == ["Cable"]


@pytest.mark.parametrize("search", ["", "cable", "cabel", "QZX"])
@pytest.mark.parametrize("has_category", [False, True])
def test_pages_hold_every_product_once(client, search, has_category):
    root = create_category()
    categories = [create_category(parent=root), create_category(parent=root)]
    products = [
        create_product(
            code=f"QZX{index}",
            name="Cable",
            category=categories[index % 2],
            sales_rank=index % 3 + 1,
        )
        for index in range(32)
    ]
    filters = {"categoryId": root.id} if has_category else {}

    pages = read_all_pages(client, search=search, **filters)

    assert [len(page) for page in pages] == [30, 2]
    expected = sorted(products, key=lambda product: (product.sales_rank, product.id))
    assert [item["id"] for page in pages for item in page] == [str(row.id) for row in expected]


@pytest.mark.parametrize("search", ["", "cable"])
def test_bought_before_holds_the_accounts_uncancelled_purchases(client, account, headers, search):
    bought = create_product(name="Bought cable")
    create_order(account=account, products=[bought])
    create_order(account=account, products=[bought])
    create_order(account=account, products=[create_product(name="Cable")], status="cancelled")
    create_order(account=create_account(), products=[create_product(name="Cable")])

    assert read_names(client, headers, boughtBefore="true", search=search) == ["Bought cable"]


def test_bought_before_needs_a_linked_account(client):
    headers = create_auth_headers(create_user())

    response = client.get("/catalogue?boughtBefore=true", headers=headers)

    assert (response.status_code, response.json["code"]) == (409, "account_not_linked")


@pytest.mark.parametrize(
    "query",
    [
        {"search": "a" * 10_000},
        {"search": "cable\0"},
        {"categoryId": "9" * 30},
        {"cursor": "forged"},
        {"cursor": encode_cursor([0, 10**30, 0, 1])},
    ],
)
def test_refuses_invalid_query(client, query):
    response = client.get("/catalogue", query_string=query)

    assert (response.status_code, list(response.json["fields"])) == (422, list(query))


@pytest.mark.parametrize(("search", "expected_count"), [("", 2), ("cable", 3)])
def test_statement_count_is_independent_of_page_length(client, headers, search, expected_count):
    for _ in range(5):
        create_product(name="Cable")
    # Loads the synonyms, which later searches reuse.
    read_names(client, search=search)

    with record_statements() as statements:
        read_names(client, headers, search=search)

    assert len(statements) == expected_count


def test_categories_come_in_display_order_with_their_parents(client):
    parent = create_category(name="Cable", sort=2)
    child = create_category(name="Flex", parent=parent, sort=1)

    assert client.get("/categories").json["items"] == [
        {"id": str(child.id), "name": "Flex", "parentId": str(parent.id), "sort": 1},
        {"id": str(parent.id), "name": "Cable", "parentId": None, "sort": 2},
    ]
