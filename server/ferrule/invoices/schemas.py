from marshmallow import fields

from ferrule.api.fields import Id, Money, Text, build_enum_validator
from ferrule.api.pagination import Cursor, PageSchema
from ferrule.api.schema import BaseSchema
from ferrule.invoices.models import InvoiceType
from ferrule.orders.schemas import OrderLineSchema


class InvoiceQuerySchema(BaseSchema):
    from_date = fields.Date(data_key="from", metadata={"description": "Included"})
    to_date = fields.Date(data_key="to", metadata={"description": "Included"})
    search = Text(max_length=100, metadata={"description": "Part of a number or PO reference"})
    cursor = Cursor(fields.Date(), Id())


class InvoiceLineSchema(OrderLineSchema):
    product_id = Id(required=True, allow_none=True)


class InvoiceSummarySchema(BaseSchema):
    """A credit note's amounts are negative."""

    id = Id(required=True)
    number = fields.String(required=True)
    type = fields.String(required=True, validate=build_enum_validator(InvoiceType))
    date = fields.Date(required=True)
    due_date = fields.Date(required=True, allow_none=True)
    order_id = Id(required=True, allow_none=True)
    po_ref = fields.String(required=True)
    net = Money(required=True)
    vat = Money(required=True)
    gross = Money(required=True)


class InvoiceSchema(InvoiceSummarySchema):
    order_number = fields.String(required=True, allow_none=True)
    lines = fields.Nested(InvoiceLineSchema, many=True, required=True)


class InvoicePageSchema(PageSchema):
    items = fields.Nested(InvoiceSummarySchema, many=True, required=True)
