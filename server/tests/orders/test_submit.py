from decimal import Decimal

import pytest
from sqlalchemy import func, select

from ferrule.database import db
from ferrule.orders.models import Order
from tests.factories import (
    create_account,
    create_account_price,
    create_auth_headers,
    create_product,
    create_store,
    create_user,
    save_row,
)
from tests.orders.payloads import DELIVERY_ADDRESS, build_line, build_order_request
from tests.support import record_statements


def count_orders():
    return db.session.scalar(select(func.count(Order.id)))


def test_collection_order_is_submitted_to_its_store(post_order, product, store):
    body = build_order_request(
        [build_line(product, 2)], fulfilment="collection", storeId=str(store.id), poRef="J-104"
    )

    response = post_order(body)

    expected = {
        "status": "submitted",
        "storeName": store.name,
        "deliveryAddress": None,
        "poRef": "J-104",
        "subtotal": "200.00",
        "vat": None,
        "total": "200.00",
    }
    assert response.status_code == 201
    assert {key: response.json[key] for key in expected} == expected


@pytest.mark.parametrize("postcode", ["LS9 0RA", "ls90ra", " Ls9  0ra "])
def test_delivery_address_is_stored_with_a_normalized_postcode(post_order, product, postcode):
    address = DELIVERY_ADDRESS | {"postcode": postcode}

    response = post_order(build_order_request([build_line(product)], deliveryAddress=address))

    assert response.json["deliveryAddress"] == DELIVERY_ADDRESS


@pytest.mark.parametrize("phone", ["+44 (0)7700 900123", "(0113) 496-0100", "07700900123"])
def test_contact_phone_accepts_usual_punctuation(post_order, product, phone):
    address = DELIVERY_ADDRESS | {"contactPhone": phone}

    response = post_order(build_order_request([build_line(product)], deliveryAddress=address))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("qty", "price", "expected_total"),
    [(7, "0.145", "1.02"), (1000, "0.0145", "14.50"), (1, "0.125", "0.13")],
)
def test_line_total_rounds_half_up(post_order, qty, price, expected_total):
    product = create_product(list_price=Decimal(price))

    order = post_order(build_order_request([build_line(product, qty)])).json

    assert (order["lines"][0]["lineTotal"], order["subtotal"]) == (expected_total, expected_total)


def test_subtotal_adds_the_rounded_line_totals(post_order):
    lines = [build_line(create_product(list_price=Decimal("0.145")), 7) for _ in range(2)]

    assert post_order(build_order_request(lines)).json["subtotal"] == "2.04"


def test_order_uses_the_account_price(post_order, account, product):
    create_account_price(account=account, product=product, price=Decimal("68.40"))

    response = post_order(build_order_request([build_line(product, unitPrice="68.4")]))

    assert response.json["lines"][0]["unitPrice"] == "68.4000"


@pytest.mark.parametrize("shown_price", ["99.9999", "100.01"])
def test_changed_price_creates_no_order(post_order, product, shown_price):
    response = post_order(build_order_request([build_line(product, unitPrice=shown_price)]))

    assert (response.status_code, response.json["code"]) == (409, "prices_changed")
    assert count_orders() == 0


def test_withdrawn_product_is_named_by_its_line(post_order, product):
    lines = [build_line(product), build_line(create_product(active=False))]

    response = post_order(build_order_request(lines))

    assert (response.status_code, response.json["code"]) == (409, "product_withdrawn")
    assert list(response.json["fields"]) == ["lines.1.productId"]


def test_order_may_use_all_the_available_credit(post_order, product):
    assert post_order(build_order_request([build_line(product, 50)])).status_code == 201


def test_order_a_penny_over_the_available_credit_is_refused(post_order):
    product = create_product(list_price=Decimal("5000.01"))

    response = post_order(build_order_request([build_line(product)]))

    assert response.status_code == 403
    assert response.json["message"] == "Exceeds available credit – contact your branch"


def test_repeated_request_id_returns_original_order(post_order, product):
    body = build_order_request([build_line(product, 50)])
    original = post_order(body)
    product.active = False
    save_row(product)

    repeat = post_order(body)

    assert (repeat.status_code, repeat.json) == (200, original.json)


def test_request_id_is_scoped_to_the_account(client, post_order, product):
    body = build_order_request([build_line(product)])
    post_order(body)
    other_headers = create_auth_headers(create_user(account=create_account()))

    assert client.post("/orders", json=body, headers=other_headers).status_code == 201


def test_inactive_store_is_a_field_error(post_order, product):
    store_id = str(create_store(active=False).id)

    response = post_order(
        build_order_request([build_line(product)], fulfilment="collection", storeId=store_id)
    )

    assert (response.status_code, list(response.json["fields"])) == (422, ["storeId"])


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"fulfilment": "collection"}, "storeId"),
        ({"deliveryAddress": None}, "deliveryAddress"),
        ({"deliveryAddress": DELIVERY_ADDRESS | {"address": " "}}, "deliveryAddress.address"),
        ({"deliveryAddress": DELIVERY_ADDRESS | {"postcode": "LS9"}}, "deliveryAddress.postcode"),
        (
            {"deliveryAddress": DELIVERY_ADDRESS | {"contactPhone": "496 0100"}},
            "deliveryAddress.contactPhone",
        ),
        ({"poRef": "x" * 41}, "poRef"),
        ({"notes": "a\0b"}, "notes"),
        ({"clientRequestId": "short"}, "clientRequestId"),
        ({"lines": []}, "lines"),
        ({"lines": [{}] * 201}, "lines"),
        ({"lines": [None]}, "lines.0"),
    ],
)
def test_invalid_field_is_named(post_order, product, overrides, expected_path):
    response = post_order(build_order_request([build_line(product)]) | overrides)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_path])


@pytest.mark.parametrize("qty", [0, 10000, 1.5, "2", True, 10**30])
def test_quantity_is_a_whole_number_from_1_to_9999(post_order, product, qty):
    response = post_order(build_order_request([build_line(product, qty)]))

    assert list(response.json["fields"]) == ["lines.0.qty"]


def test_oversized_phone_is_refused_before_its_pattern_is_tried(post_order, product):
    address = DELIVERY_ADDRESS | {"contactPhone": "(" * 500_000}

    response = post_order(build_order_request([build_line(product)], deliveryAddress=address))

    assert list(response.json["fields"].values()) == ["Enter 30 characters or fewer"]


def test_product_on_two_lines_is_refused(post_order, product):
    assert post_order(build_order_request([build_line(product)] * 2)).status_code == 422


def test_200_lines_take_as_many_statements_as_10(post_order):
    lines = [build_line(create_product()) for _ in range(200)]

    with record_statements() as small_statements:
        post_order(build_order_request(lines[:10]))
    with record_statements() as large_statements:
        response = post_order(build_order_request(lines))

    assert len(response.json["lines"]) == 200
    assert len(large_statements) == len(small_statements)
