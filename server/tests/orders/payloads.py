from uuid import uuid4

DELIVERY_ADDRESS = {
    "address": "Plot 4\nMill Lane",
    "postcode": "LS9 0RA",
    "contactPhone": "07700 900123",
}


def build_line(product, qty=1, **overrides):
    return {
        "productId": str(product.id),
        "qty": qty,
        "unitPrice": str(product.list_price),
    } | overrides


def build_order_request(lines, **overrides):
    return {
        "clientRequestId": uuid4().hex,
        "fulfilment": "delivery",
        "deliveryAddress": DELIVERY_ADDRESS,
        "lines": lines,
    } | overrides
