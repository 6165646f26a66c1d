from marshmallow import fields, validate

from ferrule.api.fields import BoundedList, Id, Quantity
from ferrule.api.schema import BaseSchema
from ferrule.orders.models import MAX_ORDER_LINES

TIME_METADATA = {"pattern": "^[0-9]{2}:[0-9]{2}$"}


class OpeningHoursSchema(BaseSchema):
    day = fields.Integer(
        required=True, validate=validate.Range(0, 6), metadata={"description": "0 is Sunday"}
    )
    open = fields.String(required=True, metadata=TIME_METADATA)
    close = fields.String(required=True, metadata=TIME_METADATA)


class HoursExceptionSchema(BaseSchema):
    date = fields.Date(required=True)
    open = fields.String(required=True, allow_none=True, metadata=TIME_METADATA)
    close = fields.String(required=True, allow_none=True, metadata=TIME_METADATA)
    reason = fields.String(required=True)


class StoreSchema(BaseSchema):
    id = Id(required=True)
    code = fields.String(required=True)
    name = fields.String(required=True)
    address_lines = fields.List(fields.String(), required=True)
    town = fields.String(required=True)
    postcode = fields.String(required=True)
    phone = fields.String(required=True)
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    hours = fields.List(fields.Nested(OpeningHoursSchema), required=True)
    hours_exceptions = fields.List(fields.Nested(HoursExceptionSchema), required=True)


class StoreListSchema(BaseSchema):
    items = fields.List(fields.Nested(StoreSchema), required=True)


class AvailabilityLineSchema(BaseSchema):
    product_id = Id(required=True)
    qty = Quantity(required=True)


class AvailabilityRequestSchema(BaseSchema):
    lines = BoundedList(
        fields.Nested(AvailabilityLineSchema), max_length=MAX_ORDER_LINES, required=True
    )


class StoreAvailabilitySchema(BaseSchema):
    store_id = Id(required=True)
    in_stock_line_count = fields.Integer(required=True)
    unknown_line_count = fields.Integer(required=True)


class StoreAvailabilityListSchema(BaseSchema):
    items = fields.List(fields.Nested(StoreAvailabilitySchema), required=True)
