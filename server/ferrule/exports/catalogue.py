"""The catalogue export: active products at the account's prices, in code order."""

from sqlalchemy import func, select

from ferrule.catalogue.listing import SELECT_BOUGHT_PRODUCT_IDS
from ferrule.catalogue.models import Product
from ferrule.catalogue.pricing import ACCOUNT_PRICE
from ferrule.database import AnyRow
from ferrule.exports.csv_stream import Cell, CsvStream, Layout, open_csv_stream

SELECT_PRODUCTS = (
    select(
        Product.code,
        Product.name,
        Product.unit,
        ACCOUNT_PRICE,
        func.coalesce(Product.barcodes[1], "").label("barcode"),
    )
    .where(Product.active)
    .order_by(Product.code)
)
SELECT_BOUGHT_PRODUCTS = SELECT_PRODUCTS.where(Product.id.in_(SELECT_BOUGHT_PRODUCT_IDS))


def build_product_cells(product: AnyRow) -> list[Cell]:
    return [product.code, product.name, product.unit, product.price, product.barcode]


CATALOGUE_LAYOUTS = {
    "csv": Layout(
        ["code", "name", "unit", "account price", "barcode"],
        build_product_cells,
        has_byte_order_mark=True,
    ),
    "accounting": Layout(
        ["Item Code", "Description", "Unit", "Buy Price", "Barcode"], build_product_cells
    ),
}


def export_catalogue(account_id: int, *, format_name: str, bought_before: bool) -> CsvStream | None:
    query = SELECT_BOUGHT_PRODUCTS if bought_before else SELECT_PRODUCTS
    return open_csv_stream(query, {"account_id": account_id}, CATALOGUE_LAYOUTS[format_name])
