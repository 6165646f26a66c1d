"""The product columns that every list of products shows."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, bindparam, func, select
from sqlalchemy.dialects.postgresql import array

from ferrule.catalogue.models import Product
from ferrule.catalogue.pricing import ACCOUNT_PRICE
from ferrule.database import AnyRow
from ferrule.stores.models import StockLevel

Rows = Sequence[AnyRow]

STOCK_QTY = (
    select(StockLevel.qty)
    .where(
        StockLevel.product_id == Product.id,
        StockLevel.store_id == bindparam("store_id", type_=BigInteger),
    )
    .correlate(Product)
    .scalar_subquery()
    .label("stock_qty")
)

PRODUCT_COLUMNS = (
    Product.id,
    Product.code,
    Product.name,
    Product.unit,
    ACCOUNT_PRICE,
    Product.list_price,
    Product.images[1].label("image_url"),
    Product.barcodes,
    Product.active,
)

# Rows for ProductSummarySchema. Execute with {"account_id": ..., "store_id": ...}; either may be
# None. Withdrawn products are included unless the caller adds `.where(Product.active)`.
SELECT_PRODUCT_SUMMARIES = select(*PRODUCT_COLUMNS, STOCK_QTY)


def build_barcode_condition(barcode: ColumnElement[Any]) -> ColumnElement[bool]:
    return Product.normalized_barcodes.contains(array([func.normalize_barcode(barcode)]))
