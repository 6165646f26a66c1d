from typing import Any

from ferrule.api.blueprint import Blueprint
from ferrule.auth.access import get_account_id, get_optional_account_id, guest_allowed, public
from ferrule.catalogue import service
from ferrule.catalogue.listing import CatalogueRequest
from ferrule.catalogue.schemas import (
    CataloguePageSchema,
    CatalogueQuerySchema,
    CategoryListSchema,
    ProductListSchema,
    ProductQuerySchema,
    ProductSchema,
    ProductsQuerySchema,
    StoreQuerySchema,
)

blueprint = Blueprint("catalogue", __name__)


@blueprint.get("/catalogue")
@guest_allowed
@blueprint.arguments(CatalogueQuerySchema, location="query")
@blueprint.response(200, CataloguePageSchema)
def get_catalogue_page(query: dict[str, Any]) -> dict[str, Any]:
    """Browse or search the active products.

    A category includes its descendants. boughtBefore needs a linked account.
    """
    request = CatalogueRequest(
        account_id=get_account_id() if query["bought_before"] else get_optional_account_id(),
        store_id=query["store_id"],
        category_ids=[] if query["category_id"] is None else [query["category_id"]],
        is_bought_before=query["bought_before"],
        cursor=query["cursor"],
    )
    return service.get_catalogue_page(query["search"], request)


@blueprint.get("/categories")
@public
@blueprint.response(200, CategoryListSchema)
def list_categories() -> dict[str, Any]:
    """List every category, in display order."""
    return {"items": service.list_categories()}


@blueprint.get("/products")
@guest_allowed
@blueprint.arguments(ProductsQuerySchema, location="query")
@blueprint.response(200, ProductListSchema)
def list_products(query: dict[str, Any]) -> dict[str, Any]:
    """List the products with the given ids, withdrawn ones included."""
    products = service.list_products_by_id(
        query["ids"], account_id=get_optional_account_id(), store_id=query["store_id"]
    )
    return {"items": products}


@blueprint.get("/products/<id:product_id>")
@guest_allowed
@blueprint.arguments(ProductQuerySchema, location="query")
@blueprint.response(200, ProductSchema)
def get_product(query: dict[str, Any], product_id: int) -> object:
    """Get a product, with its stock at those of the given stores that report it."""
    return service.get_product(
        product_id, account_id=get_optional_account_id(), store_ids=query["store_ids"]
    )


@blueprint.get("/products/barcode/<path:code>", merge_slashes=False)
@guest_allowed
@blueprint.arguments(StoreQuerySchema, location="query")
@blueprint.response(200, ProductListSchema)
def list_products_by_barcode(query: dict[str, Any], code: str) -> dict[str, Any]:
    """List the active products that have this barcode or product code."""
    products = service.list_products_by_barcode(
        code, account_id=get_optional_account_id(), store_id=query["store_id"]
    )
    return {"items": products}
