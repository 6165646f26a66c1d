from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates, validates_schema

from ferrule.api.fields import (
    BoundedList,
    ClientId,
    Id,
    Money,
    Quantity,
    Text,
    Timestamp,
    UnitPrice,
    build_enum_validator,
)
from ferrule.api.pagination import Cursor, PageSchema
from ferrule.api.schema import BaseSchema
from ferrule.orders.models import MAX_ORDER_LINES, Fulfilment, OrderStatus

POSTCODE_PATTERN = r"^[A-Za-z]{1,2} ?[0-9][A-Za-z0-9]?\s*[0-9] ?[A-Za-z]{2}$"
# 10 to 15 digits, with the punctuation that people put between them.
PHONE_PATTERN = r"^[\s(]*\+?([\s().-]*[0-9]){10,15}[\s).]*$"

validate_status = build_enum_validator(OrderStatus)
validate_fulfilment = build_enum_validator(Fulfilment)


class DeliveryAddressSchema(BaseSchema):
    address = fields.String(required=True)
    postcode = fields.String(required=True)
    contact_phone = fields.String(required=True)


class DeliveryAddressInputSchema(BaseSchema):
    address = Text(min_length=1, max_length=300, required=True)
    postcode = Text(
        max_length=12,
        required=True,
        validate=validate.Regexp(POSTCODE_PATTERN, error="Enter a full postcode, like LS9 0RA"),
    )
    contact_phone = Text(
        max_length=30,
        required=True,
        validate=validate.Regexp(PHONE_PATTERN, error="Enter a phone number with its area code"),
    )

    @post_load
    def normalize_postcode(self, data: dict[str, str], **kwargs: Any) -> dict[str, str]:
        postcode = "".join(data["postcode"].split()).upper()
        return {**data, "postcode": f"{postcode[:-3]} {postcode[-3:]}"}


class CheckoutSchema(BaseSchema):
    """What the cart and quote acceptance both ask for. The unused destination is ignored."""

    fulfilment = fields.String(required=True, validate=validate_fulfilment)
    store_id = Id(load_default=None)
    delivery_address = fields.Nested(DeliveryAddressInputSchema, load_default=None)
    po_ref = Text(max_length=40, load_default="")
    notes = Text(max_length=500, load_default="")

    @validates_schema
    def validate_destination(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["fulfilment"] == Fulfilment.COLLECTION and data["store_id"] is None:
            raise ValidationError("Choose a branch to collect from", "store_id")
        if data["fulfilment"] == Fulfilment.DELIVERY and data["delivery_address"] is None:
            raise ValidationError("Enter the delivery address", "delivery_address")


class CartLineSchema(BaseSchema):
    product_id = Id(required=True)
    qty = Quantity(required=True)
    unit_price = UnitPrice(required=True, metadata={"description": "The price that the user saw"})


class OrderRequestSchema(CheckoutSchema):
    client_request_id = ClientId(required=True)
    lines = BoundedList(
        fields.Nested(CartLineSchema), min_length=1, max_length=MAX_ORDER_LINES, required=True
    )

    @validates("lines")
    def validate_distinct_products(self, lines: list[dict[str, Any]], **kwargs: Any) -> None:
        product_ids = [line["product_id"] for line in lines if "product_id" in line]
        if len(set(product_ids)) < len(product_ids):
            raise ValidationError("Each product can be on one line only")


class OrderQuerySchema(BaseSchema):
    status = fields.String(validate=validate_status)
    search = Text(max_length=100, metadata={"description": "Part of a number or PO reference"})
    cursor = Cursor(Timestamp(), Id())


class OrderLineSchema(BaseSchema):
    product_id = Id(required=True)
    code = fields.String(required=True)
    name = fields.String(required=True)
    unit = fields.String(required=True)
    qty = fields.Integer(required=True)
    unit_price = UnitPrice(required=True)
    line_total = Money(required=True)


class OrderStatusEventSchema(BaseSchema):
    status = fields.String(required=True, validate=validate_status)
    occurred_at = Timestamp(required=True)


class OrderHeaderSchema(BaseSchema):
    id = Id(required=True)
    number = fields.String(required=True)
    status = fields.String(required=True, validate=validate_status)
    fulfilment = fields.String(required=True, validate=validate_fulfilment)
    store_name = fields.String(required=True, allow_none=True)
    po_ref = fields.String(required=True)
    vat = Money(required=True, allow_none=True)
    total = Money(required=True, metadata={"description": "Ex VAT while vat is null"})
    submitted_at = Timestamp(required=True)


class OrderSummarySchema(OrderHeaderSchema):
    line_count = fields.Integer(required=True)


class OrderSchema(OrderHeaderSchema):
    store_id = Id(required=True, allow_none=True)
    delivery_address = fields.Nested(DeliveryAddressSchema, required=True, allow_none=True)
    notes = fields.String(required=True)
    subtotal = Money(required=True)
    source_quote_id = Id(required=True, allow_none=True)
    created_at = Timestamp(required=True)
    lines = fields.Nested(OrderLineSchema, many=True, required=True)
    timeline = fields.Nested(OrderStatusEventSchema, many=True, required=True)


class OrderPageSchema(PageSchema):
    items = fields.Nested(OrderSummarySchema, many=True, required=True)


class DeliveryAddressListSchema(BaseSchema):
    items = fields.Nested(DeliveryAddressSchema, many=True, required=True)
