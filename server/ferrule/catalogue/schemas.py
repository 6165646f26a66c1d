from typing import Any

from marshmallow import fields, validate
from webargs.fields import DelimitedList

from ferrule.api.fields import Id, Text, UnitPrice
from ferrule.api.pagination import Cursor, PageSchema
from ferrule.api.schema import BaseSchema

MAX_SEARCH_LENGTH = 200
MAX_PRODUCT_IDS = 200
MAX_STORE_IDS = 10
INTEGER_RANGE = validate.Range(-(2**31), 2**31 - 1)


class StoreQuerySchema(BaseSchema):
    store_id = Id(load_default=None)


class CatalogueQuerySchema(StoreQuerySchema):
    search = Text(max_length=MAX_SEARCH_LENGTH, load_default="")
    category_id = Id(load_default=None)
    bought_before = fields.Boolean(load_default=False)
    cursor = Cursor(*(fields.Integer(validate=INTEGER_RANGE) for _ in range(3)), Id())


class ProductsQuerySchema(StoreQuerySchema):
    ids = DelimitedList(Id(), required=True, validate=validate.Length(max=MAX_PRODUCT_IDS))


class ProductQuerySchema(BaseSchema):
    store_ids = DelimitedList(Id(), load_default=list, validate=validate.Length(max=MAX_STORE_IDS))


class ProductBaseSchema(BaseSchema):
    id = Id(required=True)
    code = fields.String(required=True)
    name = fields.String(required=True)
    unit = fields.String(required=True)
    price = UnitPrice(required=True)
    list_price = UnitPrice(required=True)
    image_url = fields.String(required=True, allow_none=True)
    barcodes = fields.List(fields.String(), required=True)
    active = fields.Boolean(required=True)


class ProductSummarySchema(ProductBaseSchema):
    stock_qty = fields.Integer(required=True, allow_none=True)


class ProductSummaries(fields.List[Any]):
    """Dumps as ProductSummarySchema does, without marshmallow's four calls for every value.

    Those calls were a sixth of a search's response time. A test holds the two dumps equal.
    """

    def __init__(self) -> None:
        super().__init__(fields.Nested(ProductSummarySchema), required=True)

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> list[dict[str, Any]]:
        return [
            {
                "id": str(row.id),
                "code": row.code,
                "name": row.name,
                "unit": row.unit,
                "price": f"{row.price:.4f}",
                "listPrice": f"{row.list_price:.4f}",
                "imageUrl": row.image_url,
                "barcodes": row.barcodes,
                "active": row.active,
                "stockQty": row.stock_qty,
            }
            for row in value
        ]


class ProductListSchema(BaseSchema):
    items = ProductSummaries()


class CataloguePageSchema(PageSchema, ProductListSchema):
    corrected_search = fields.String(required=True, allow_none=True)


class ProductSpecSchema(BaseSchema):
    key = fields.String(required=True)
    value = fields.String(required=True)


class ProductStockSchema(BaseSchema):
    store_id = Id(required=True)
    qty = fields.Integer(required=True)


class ProductSchema(ProductBaseSchema):
    brand = fields.String(required=True)
    description = fields.String(required=True)
    images = fields.List(fields.String(), required=True)
    specs = fields.List(fields.Nested(ProductSpecSchema), required=True)
    category_id = Id(required=True)
    category_name = fields.String(required=True)
    stock = fields.List(fields.Nested(ProductStockSchema), required=True)


class CategorySchema(BaseSchema):
    id = Id(required=True)
    name = fields.String(required=True)
    parent_id = Id(required=True, allow_none=True)
    sort = fields.Integer(required=True)


class CategoryListSchema(BaseSchema):
    items = fields.List(fields.Nested(CategorySchema), required=True)
