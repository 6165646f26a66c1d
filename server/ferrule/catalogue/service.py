from typing import Any

from sqlalchemy import BigInteger, Text, and_, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from ferrule.api.pagination import build_page
from ferrule.catalogue.listing import CatalogueRequest, get_sort_key, list_products
from ferrule.catalogue.models import NORMALIZED_CODE, Category, Product
from ferrule.catalogue.summaries import (
    PRODUCT_COLUMNS,
    SELECT_PRODUCT_SUMMARIES,
    Rows,
    build_barcode_condition,
)
from ferrule.database import AnyRow, AnySelect, db
from ferrule.errors import NotFoundError
from ferrule.search.service import SearchResult, search_products
from ferrule.stores.models import StockLevel

# Bounds the picker if a supplier gives many products one placeholder barcode.
MAX_BARCODE_MATCHES = 30

SELECT_CATEGORIES = select(Category.id, Category.name, Category.parent_id, Category.sort).order_by(
    Category.sort, Category.name, Category.id
)

SELECT_PRODUCTS_BY_ID = SELECT_PRODUCT_SUMMARIES.where(
    Product.id == any_(bindparam("product_ids", type_=ARRAY(BigInteger)))
).order_by(Product.id)

SCANNED_CODE = bindparam("code", type_=Text)
# The first comparison uses the index, and the second keeps separators significant.
IS_SCANNED_PRODUCT_CODE = and_(
    func.normalize_product_code(SCANNED_CODE) == NORMALIZED_CODE,
    func.upper(SCANNED_CODE) == func.upper(Product.code),
)
SELECT_PRODUCTS_BY_BARCODE = (
    SELECT_PRODUCT_SUMMARIES.where(
        Product.active,
        build_barcode_condition(SCANNED_CODE) | IS_SCANNED_PRODUCT_CODE,
    )
    # "+ 0" keeps the planner from walking the sales_rank index in search of a rare barcode.
    .order_by(Product.sales_rank + 0, Product.id)
    .limit(MAX_BARCODE_MATCHES)
)

STOCK_AT_STORES = func.array(
    select(func.json_build_object("store_id", StockLevel.store_id, "qty", StockLevel.qty))
    .where(
        StockLevel.product_id == Product.id,
        StockLevel.store_id == any_(bindparam("store_ids", type_=ARRAY(BigInteger))),
    )
    .order_by(StockLevel.store_id)
    .correlate(Product)
    .scalar_subquery()
)
SELECT_PRODUCT: AnySelect = (
    select(
        *PRODUCT_COLUMNS,
        Product.brand,
        Product.description,
        Product.images,
        Product.specs,
        Product.category_id,
        Category.name.label("category_name"),
        STOCK_AT_STORES.label("stock"),
    )
    .join_from(Product, Category)
    .where(Product.id == bindparam("product_id"))
)


def get_catalogue_page(search: str, request: CatalogueRequest) -> dict[str, Any]:
    result = search_products(search, request) if search else SearchResult(list_products(request))
    return build_page(result.rows, get_sort_key) | {"corrected_search": result.corrected_search}


def list_categories() -> Rows:
    return db.session.execute(SELECT_CATEGORIES).all()


def list_products_by_id(
    product_ids: list[int], *, account_id: int | None, store_id: int | None
) -> Rows:
    """Include withdrawn products, so that a cart or a list can say what became of a line."""
    parameters = {"product_ids": product_ids, "account_id": account_id, "store_id": store_id}
    return db.session.execute(SELECT_PRODUCTS_BY_ID, parameters).all()


def list_products_by_barcode(code: str, *, account_id: int | None, store_id: int | None) -> Rows:
    """Match a GTIN of any length, or the product code that a Code128 shelf label holds."""
    if "\0" in code:
        return []
    parameters = {"code": code.strip(), "account_id": account_id, "store_id": store_id}
    return db.session.execute(SELECT_PRODUCTS_BY_BARCODE, parameters).all()


def get_product(product_id: int, *, account_id: int | None, store_ids: list[int]) -> AnyRow:
    parameters = {"product_id": product_id, "account_id": account_id, "store_ids": store_ids}
    product = db.session.execute(SELECT_PRODUCT, parameters).first()
    if product is None:
        raise NotFoundError("Product not found")
    return product
