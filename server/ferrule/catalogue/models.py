from decimal import Decimal
from enum import StrEnum

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Numeric,
    SmallInteger,
    Text,
    UniqueConstraint,
    column,
    func,
    text,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.accounts.models import TradeAccount
from ferrule.database import (
    Base,
    BigId,
    OptionalText,
    PrimaryKey,
    TimestampNow,
    UnitPriceColumn,
    build_amount_check,
    build_enum_check,
    build_not_blank_check,
)

# The default sales_rank. It sorts after every ranked product, and keeps keysets free of nulls.
UNRANKED = 1_000_000_000

IS_ACTIVE = text("active")
# In kB. Every search scans a GIN index's pending list, which by default grows to 4 MB.
GIN_OPTIONS = {"gin_pending_list_limit": 256}
# Each band of best sellers has a search index of its own, which rank_products() reads in turn.
SALES_RANK_BANDS = ((1, 1_000), (1_001, 6_000), (6_001, 40_000))


def build_vector_index(name: str, condition: str) -> Index:
    return Index(
        name,
        "search_vector",
        postgresql_using="gin",
        postgresql_where=text(condition),
        postgresql_with=GIN_OPTIONS,
    )


class CableType(StrEnum):
    TWIN_AND_EARTH = "twin_and_earth"
    SINGLES = "singles"
    MULTICORE = "multicore"
    PVC_SWA = "pvc_swa"
    XLPE_SWA = "xlpe_swa"
    FLEX = "flex"


class CableColour(StrEnum):
    BROWN = "brown"
    BLACK = "black"
    GREY = "grey"
    BLUE = "blue"
    GREEN_YELLOW = "green_yellow"


class Category(Base):
    __tablename__ = "categories"
    __table_args__ = (
        UniqueConstraint("parent_id", "name", postgresql_nulls_not_distinct=True),
        build_not_blank_check("name"),
        CheckConstraint("parent_id <> id", name="not_own_parent"),
        Index("ix_categories_search_vector", "search_vector", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    parent_id: Mapped[BigId | None] = mapped_column(ForeignKey("categories.id"))
    sort: Mapped[int] = mapped_column(server_default="0")
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("build_category_vector(name)", persisted=True), deferred=True
    )


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        build_not_blank_check("code"),
        build_not_blank_check("name"),
        build_not_blank_check("unit"),
        build_amount_check("list_price"),
        build_enum_check("cable_type", CableType),
        build_enum_check("cable_colour", CableColour),
        CheckConstraint("sales_rank >= 1", name="sales_rank_positive"),
        CheckConstraint(
            "cable_size_mm2 > 0 AND cable_cores > 0 AND length_m > 0", name="cable_figures_positive"
        ),
        CheckConstraint(
            "array_position(barcodes || images, NULL) IS NULL", name="arrays_without_nulls"
        ),
        CheckConstraint(
            """jsonb_typeof(specs) = 'array' AND NOT specs @? """
            """'$[*] ? (!(@.key.type() == "string" && @.value.type() == "string"))'""",
            name="specs_are_key_value_pairs",
        ),
        Index("ix_products_normalized_barcodes", "normalized_barcodes", postgresql_using="gin"),
        Index("ix_products_by_sales_rank", "sales_rank", "id", postgresql_where=IS_ACTIVE),
        Index(
            "ix_products_by_category", "category_id", "sales_rank", "id", postgresql_where=IS_ACTIVE
        ),
        Index(
            "ix_products_cables",
            "cable_type",
            "cable_size_mm2",
            "cable_cores",
            postgresql_include=["cable_colour", "length_m", "list_price", "id"],
            postgresql_where=text("active AND cable_type IS NOT NULL"),
        ),
        Index("ix_products_normalized_code", func.normalize_product_code(column("code"))),
        Index(
            "ix_products_code_trigrams",
            func.normalize_product_code(column("code")).label("normalized_code"),
            postgresql_ops={"normalized_code": "gin_trgm_ops"},
            postgresql_using="gin",
            postgresql_where=IS_ACTIVE,
            postgresql_with=GIN_OPTIONS,
        ),
        build_vector_index("ix_products_search_vector", "active"),
        *(
            build_vector_index(
                f"ix_products_search_vector_to_rank_{last_rank}",
                f"active AND sales_rank BETWEEN {first_rank} AND {last_rank}",
            )
            for first_rank, last_rank in SALES_RANK_BANDS
        ),
    )

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    description: Mapped[OptionalText]
    category_id: Mapped[BigId] = mapped_column(ForeignKey(Category.id))
    brand: Mapped[OptionalText]
    unit: Mapped[str]
    list_price: Mapped[UnitPriceColumn]
    # As the supplier wrote them.
    barcodes: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    # GTINs padded to 14 digits. Look one up with the SQL function normalize_barcode(code).
    normalized_barcodes: Mapped[list[str]] = mapped_column(
        ARRAY(Text), Computed("normalize_barcodes(barcodes)", persisted=True)
    )
    images: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    specs: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")
    # 1 is the best seller.
    sales_rank: Mapped[int] = mapped_column(server_default=str(UNRANKED))
    active: Mapped[bool] = mapped_column(server_default=true())
    cable_type: Mapped[str | None]
    cable_size_mm2: Mapped[Decimal | None] = mapped_column(Numeric(6, 2))
    # Insulated cores: twin and earth has 2, and a single has 1.
    cable_cores: Mapped[int | None] = mapped_column(SmallInteger)
    cable_colour: Mapped[str | None]
    # Metres in one unit: 1 for cable that is cut to length.
    length_m: Mapped[Decimal | None] = mapped_column(Numeric(8, 2))
    updated_at: Mapped[TimestampNow]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed("build_product_vector(name, brand, specs)", persisted=True),
        deferred=True,
    )


# Lower case, without spaces, hyphens, underscores or slashes.
NORMALIZED_CODE = func.normalize_product_code(Product.code, type_=Text)


class AccountPrice(Base):
    __tablename__ = "account_prices"
    __table_args__ = (build_amount_check("price"),)

    account_id: Mapped[BigId] = mapped_column(
        ForeignKey(TradeAccount.id, ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[BigId] = mapped_column(
        ForeignKey(Product.id, ondelete="CASCADE"), primary_key=True
    )
    price: Mapped[UnitPriceColumn]
