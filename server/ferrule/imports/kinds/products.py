import sqlalchemy as sa

from ferrule.catalogue.models import UNRANKED, CableColour, CableType, Product
from ferrule.imports.categories import resolve_category_paths
from ferrule.imports.cells.numbers import UNIT_PRICE, build_decimal_type, build_integer_type
from ferrule.imports.cells.products import BARCODES, CATEGORY_PATH, IMAGES, SPECS, UNIT
from ferrule.imports.cells.text import build_choice_type, build_multiline_text_type, build_text_type
from ferrule.imports.checks import reject_respelled_codes
from ferrule.imports.columns import Column
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import ACTIVE, CODE
from ferrule.imports.staging import get_columns_except
from ferrule.imports.upsert import upsert_rows


def apply_products(staging: sa.Table) -> ImportCounts:
    reject_respelled_codes(staging.c.code, Product.code)
    category_paths = resolve_category_paths(staging.c.category)
    source = sa.select(*get_columns_except(staging, "category"), category_paths.c.category_id).join(
        category_paths, category_paths.c.path == staging.c.category
    )
    return upsert_rows(Product, source, key=["code"], keep_if_null=["active"])


KIND = ImportKind(
    name="products",
    columns=(
        Column("code", CODE, is_required=True, aliases=("product_code", "sku")),
        Column("name", build_text_type(300), is_required=True, aliases=("product_name",)),
        Column("category", CATEGORY_PATH, is_required=True),
        Column("unit", UNIT, is_required=True, aliases=("uom",)),
        Column("list_price", UNIT_PRICE, is_required=True),
        Column("brand", build_text_type(100), default=""),
        Column("description", build_multiline_text_type(10_000), default=""),
        Column("barcodes", BARCODES, default=(), aliases=("barcode", "ean")),
        Column("images", IMAGES, default=(), aliases=("image",)),
        Column("specs", SPECS, default=()),
        Column("sales_rank", build_integer_type(1, UNRANKED), default=UNRANKED),
        ACTIVE,
        Column("cable_type", build_choice_type(CableType)),
        Column("cable_size_mm2", build_decimal_type(2, "0.01", "9999")),
        Column("cable_cores", build_integer_type(1, 999)),
        Column("cable_colour", build_choice_type(CableColour)),
        Column("length_m", build_decimal_type(2, "0.01", "999999")),
    ),
    key=("code",),
    apply=apply_products,
)
