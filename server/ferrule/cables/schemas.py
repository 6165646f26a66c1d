from marshmallow import fields, validate

from ferrule.api.fields import Money, Quantity
from ferrule.api.schema import BaseSchema
from ferrule.cables.service import Conductors
from ferrule.catalogue.models import CableType
from ferrule.catalogue.schemas import ProductSummarySchema, StoreQuerySchema


class CableQuerySchema(StoreQuerySchema):
    cable_type = fields.Enum(CableType, by_value=True, required=True)
    size_mm2 = fields.Float(required=True, validate=validate.Range(0.5, 1000))
    conductors = fields.Enum(Conductors, by_value=True, required=True)
    length_m = fields.Float(required=True, validate=validate.Range(0.1, 2000))
    is_ring = fields.Boolean(load_default=False)


class CableOfferLineSchema(BaseSchema):
    product = fields.Nested(ProductSummarySchema, required=True)
    qty = Quantity(required=True)
    unit_length_m = fields.Float(required=True)
    is_one_length = fields.Boolean(required=True)


class CableOfferSchema(BaseSchema):
    lines = fields.List(fields.Nested(CableOfferLineSchema), required=True)
    total = Money(required=True)


class CableOfferListSchema(BaseSchema):
    items = fields.List(fields.Nested(CableOfferSchema), required=True)
