from marshmallow import fields

from ferrule.api.fields import Id, Money, Timestamp, build_enum_validator
from ferrule.api.pagination import Cursor, PageSchema
from ferrule.api.schema import BaseSchema
from ferrule.orders.schemas import CheckoutSchema, OrderLineSchema
from ferrule.quotes.models import QuoteStatus

validate_status = build_enum_validator(QuoteStatus)


class QuoteQuerySchema(BaseSchema):
    status = fields.String(validate=validate_status)
    cursor = Cursor(Timestamp(), Id())


class QuoteAcceptanceSchema(CheckoutSchema):
    total = Money(load_default=None, metadata={"description": "The total that the user saw"})


class QuoteHeaderSchema(BaseSchema):
    id = Id(required=True)
    number = fields.String(required=True)
    title = fields.String(required=True)
    status = fields.String(required=True, validate=validate_status)
    total = Money(required=True, metadata={"description": "Ex VAT"})
    created_at = Timestamp(required=True)
    expires_at = Timestamp(required=True)


class QuoteSummarySchema(QuoteHeaderSchema):
    line_count = fields.Integer(required=True)


class QuoteSchema(QuoteHeaderSchema):
    order_id = Id(required=True, allow_none=True)
    order_number = fields.String(required=True, allow_none=True)
    lines = fields.Nested(OrderLineSchema, many=True, required=True)


class QuotePageSchema(PageSchema):
    items = fields.Nested(QuoteSummarySchema, many=True, required=True)
    open_count = fields.Integer(required=True, metadata={"description": "Ignores the filter"})
