from urllib.parse import quote

import pytest

from ferrule.catalogue.schemas import ProductListSchema, ProductSummarySchema
from ferrule.catalogue.service import list_products_by_id
from tests.factories import (
    create_account_price,
    create_category,
    create_product,
    create_stock_level,
    create_store,
)


def scan_code(client, code, headers=None):
    response = client.get(f"/products/barcode/{quote(code, safe='')}", headers=headers)
    return response.json["items"]


def test_detail_has_the_description_specs_and_category(client):
    category = create_category(name="Sockets")
    details = {
        "brand": "Aldwick",
        "description": "Moulded socket.",
        "images": ["/front.png", "/back.png"],
        "specs": [{"key": "Rating", "value": "13 A"}],
    }
    product = create_product(category=category, **details)

    body = client.get(f"/products/{product.id}").json

    expected = details | {"categoryId": str(category.id), "categoryName": "Sockets"}
    assert {key: body[key] for key in expected} == expected


def test_detail_has_the_account_price(client, account, headers):
    product = create_product(list_price=10)
    create_account_price(account=account, product=product, price=8)

    body = client.get(f"/products/{product.id}", headers=headers).json

    assert (body["price"], body["listPrice"]) == ("8.0000", "10.0000")


def test_detail_has_stock_only_for_requested_stores_that_report_it(client):
    product = create_product()
    reporting, silent, unrequested = create_store(), create_store(), create_store()
    create_stock_level(product=product, store=reporting, qty=0)
    create_stock_level(product=product, store=unrequested, qty=4)

    body = client.get(f"/products/{product.id}?storeIds={reporting.id},{silent.id}").json

    assert body["stock"] == [{"storeId": str(reporting.id), "qty": 0}]


def test_absent_product_answers_404(client):
    assert client.get("/products/999999999").status_code == 404


def test_lookup_by_ids_includes_withdrawn_products_and_skips_absent_ones(client):
    active, withdrawn, _ = create_product(), create_product(active=False), create_product()

    items = client.get(f"/products?ids={active.id},{withdrawn.id},999999999").json["items"]

    assert [(item["id"], item["active"]) for item in items] == [
        (str(active.id), True),
        (str(withdrawn.id), False),
    ]


def test_list_dumps_a_product_as_the_summary_schema_does(store):
    product = create_product(images=["/front.png"], barcodes=["5012345678900"])
    create_stock_level(product=product, store=store, qty=3)
    rows = list_products_by_id([product.id], account_id=None, store_id=store.id)

    dumped = ProductListSchema().dump({"items": rows})

    assert dumped["items"] == ProductSummarySchema(many=True).dump(rows)


def test_lookup_refuses_more_than_200_ids(client):
    assert client.get(f"/products?ids={','.join(['1'] * 201)}").status_code == 422


@pytest.mark.parametrize("stored", ["050000463916", "0050000463916", "00050000463916"])
@pytest.mark.parametrize("scanned", ["050000463916", "0050000463916", "00050000463916"])
def test_barcode_matches_at_12_13_or_14_digits(client, stored, scanned):
    create_product(code="TAPE", barcodes=["5012345678900", stored])

    assert [item["code"] for item in scan_code(client, scanned)] == ["TAPE"]


def test_barcode_match_has_the_account_price(client, account, headers):
    product = create_product(barcodes=["5012345678900"])
    create_account_price(account=account, product=product, price=8)

    assert scan_code(client, "5012345678900", headers)[0]["price"] == "8.0000"


def test_shared_barcode_returns_each_active_product(client):
    for code, active in [("A", True), ("B", True), ("C", False)]:
        create_product(code=code, barcodes=["5012345678900"], active=active)

    assert [item["code"] for item in scan_code(client, "5012345678900")] == ["A", "B"]


@pytest.mark.parametrize("code", ["TE25-100", "MCB/B32", "A//B", "BOX 2G+%"])
def test_scanned_text_matches_a_product_code_in_any_case(client, code):
    create_product(code=code)

    assert [item["code"] for item in scan_code(client, code.lower())] == [code]


@pytest.mark.parametrize("code", ["5012345678917", "TE25", "TE2-5100", "\0"])
def test_unknown_or_partial_scan_matches_nothing(client, code):
    create_product(code="TE25-100", barcodes=["5012345678900"])

    assert scan_code(client, code) == []
