from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import BigInteger, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from ferrule.catalogue.models import Product
from ferrule.catalogue.pricing import ACCOUNT_PRICE
from ferrule.database import db
from ferrule.errors import ConflictError
from ferrule.orders.placement import PlacedOrder, PricedLine, place_order

SELECT_ORDERABLE_PRODUCTS = select(
    Product.id, Product.code, Product.name, Product.unit, ACCOUNT_PRICE
).where(Product.id == any_(bindparam("product_ids", type_=ARRAY(BigInteger))), Product.active)


def submit_cart(account_id: int, user_id: int, order_request: Mapping[str, Any]) -> PlacedOrder:
    return place_order(
        account_id=account_id,
        user_id=user_id,
        client_request_id=order_request["client_request_id"],
        checkout=order_request,
        load_lines=lambda: price_cart_lines(account_id, order_request["lines"]),
    )


def price_cart_lines(account_id: int, cart_lines: Sequence[Mapping[str, Any]]) -> list[PricedLine]:
    """Price each line, and refuse the cart unless every price is the one that the user saw."""
    parameters = {
        "account_id": account_id,
        "product_ids": [line["product_id"] for line in cart_lines],
    }
    products = {row.id: row for row in db.session.execute(SELECT_ORDERABLE_PRODUCTS, parameters)}

    lines = []
    withdrawn_fields = {}
    repriced_fields = {}
    for index, line in enumerate(cart_lines):
        product = products.get(line["product_id"])
        if product is None:
            withdrawn_fields[f"lines.{index}.productId"] = "No longer available"
        elif product.price != line["unit_price"]:
            repriced_fields[f"lines.{index}.unitPrice"] = "The price has changed"
        else:
            lines.append(
                PricedLine(
                    product.id, product.code, product.name, product.unit, line["qty"], product.price
                )
            )

    if withdrawn_fields:
        raise ConflictError(
            "product_withdrawn",
            "Some products are no longer available. Check your order.",
            fields=withdrawn_fields | repriced_fields,
        )
    if repriced_fields:
        raise ConflictError(
            "prices_changed", "Some prices have changed. Check your order.", fields=repriced_fields
        )
    return lines
