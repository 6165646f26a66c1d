import sqlalchemy as sa

from ferrule.catalogue.models import Product
from ferrule.imports.cells.numbers import build_integer_type
from ferrule.imports.checks import require_reference
from ferrule.imports.columns import Column
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import PRODUCT_CODE, STORE_CODE
from ferrule.imports.upsert import upsert_rows
from ferrule.stores.models import StockLevel, Store


def apply_stock(staging: sa.Table) -> ImportCounts:
    require_reference(staging.c.store_code, Store.code, "stores")
    require_reference(staging.c.product_code, Product.code, "products")
    # Stock systems go negative when a sale is booked before its delivery. None is on the shelf.
    qty = sa.func.greatest(staging.c.qty, 0).label("qty")
    source = (
        sa.select(Product.id.label("product_id"), Store.id.label("store_id"), qty)
        .join_from(staging, Store, Store.code == staging.c.store_code)
        .join(Product, Product.code == staging.c.product_code)
    )
    return upsert_rows(StockLevel, source, key=["product_id", "store_id"])


QUANTITY = build_integer_type(-999_999_999, 999_999_999)

KIND = ImportKind(
    name="stock",
    columns=(
        STORE_CODE,
        PRODUCT_CODE,
        Column("qty", QUANTITY, is_required=True, aliases=("quantity",)),
    ),
    key=("store_code", "product_code"),
    apply=apply_stock,
)
