"""Add search vectors, the spelling vocabulary, the trade synonyms and the catalogue's indexes."""

import csv
from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002_search"
down_revision = "0001"

DATA_DIRECTORY = Path(__file__).parent.parent / "search"
IS_ACTIVE = sa.text("active")

# SECURITY DEFINER, so that the back-office role needs no privilege on the version table.
SYNONYMS_VERSION_TRIGGER = """
INSERT INTO search_synonyms_version VALUES (gen_random_uuid());

CREATE FUNCTION update_search_synonyms_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
    UPDATE public.search_synonyms_version SET version = gen_random_uuid();
    RETURN NULL;
END $$;

CREATE TRIGGER update_search_synonyms_version
AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON search_synonyms
EXECUTE FUNCTION update_search_synonyms_version();
"""


def execute_script(file_name: str) -> None:
    script = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8")
    op.get_bind().exec_driver_sql(script, execution_options={"no_parameters": True})


def add_vector_column(table_name: str, expression: str) -> None:
    computed = sa.Computed(expression, persisted=True)
    column = sa.Column("search_vector", postgresql.TSVECTOR(), computed, nullable=False)
    op.add_column(table_name, column)


def create_product_indexes() -> None:
    op.create_index(
        "ix_products_by_sales_rank", "products", ["sales_rank", "id"], postgresql_where=IS_ACTIVE
    )
    op.create_index(
        "ix_products_by_category",
        "products",
        ["category_id", "sales_rank", "id"],
        postgresql_where=IS_ACTIVE,
    )
    op.create_index(
        "ix_products_cables",
        "products",
        ["cable_type", "cable_size_mm2", "cable_cores"],
        postgresql_include=["cable_colour", "length_m", "list_price", "id"],
        postgresql_where=sa.text("active AND cable_type IS NOT NULL"),
    )
    op.create_index(
        "ix_products_normalized_code", "products", [sa.text("normalize_product_code(code)")]
    )


def create_gin_index(name: str, expression: str, condition: str) -> None:
    op.create_index(
        name,
        "products",
        [sa.text(expression)],
        postgresql_using="gin",
        postgresql_where=sa.text(condition),
        postgresql_with={"gin_pending_list_limit": 256},
    )


def create_search_indexes() -> None:
    op.create_index(
        "ix_categories_search_vector", "categories", ["search_vector"], postgresql_using="gin"
    )
    create_gin_index(
        "ix_products_code_trigrams", "normalize_product_code(code) gin_trgm_ops", "active"
    )
    create_gin_index("ix_products_search_vector", "search_vector", "active")
    for first_rank, last_rank in [(1, 1000), (1001, 6000), (6001, 40000)]:
        create_gin_index(
            f"ix_products_search_vector_to_rank_{last_rank}",
            "search_vector",
            f"active AND sales_rank BETWEEN {first_rank} AND {last_rank}",
        )


def create_synonyms() -> None:
    table = op.create_table(
        "search_synonyms",
        sa.Column("term", sa.Text(), primary_key=True),
        sa.Column("replacement", sa.Text(), primary_key=True),
        sa.Column("relation", sa.Text(), server_default="one_way", nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.true(), nullable=False),
        *(
            sa.CheckConstraint(
                f"{name} = lower(btrim({name})) AND length({name}) BETWEEN 1 AND 100",
                name=f"{name}_format",
            )
            for name in ("term", "replacement")
        ),
        sa.CheckConstraint(
            "relation IN ('one_way', 'equivalent', 'related')", name="relation_known"
        ),
    )
    with (DATA_DIRECTORY / "synonyms.csv").open(encoding="utf-8", newline="") as file:
        op.bulk_insert(table, list(csv.DictReader(file)))
    op.create_table("search_synonyms_version", sa.Column("version", sa.Uuid(), primary_key=True))
    op.execute(SYNONYMS_VERSION_TRIGGER)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    execute_script("normalization.sql")
    execute_script("vectors.sql")
    add_vector_column("products", "build_product_vector(name, brand, specs)")
    add_vector_column("categories", "build_category_vector(name)")
    create_product_indexes()
    create_search_indexes()
    op.create_table("search_words", sa.Column("word", sa.Text(collation="C"), primary_key=True))
    execute_script("vocabulary.sql")
    execute_script("ranking.sql")
    create_synonyms()


def downgrade() -> None:
    op.execute("DROP INDEX ix_products_by_sales_rank, ix_products_by_category, ix_products_cables")
    # CASCADE drops the triggers, the vector columns and the other indexes.
    op.execute(
        "DROP FUNCTION rank_products, update_search_synonyms_version, update_search_words,"
        " delete_unused_search_words, extract_search_words, build_category_vector,"
        " build_product_vector, extract_spec_tokens, derive_search_tokens, build_weighted_vector,"
        " normalize_product_code, normalize_search_text, split_search_text CASCADE"
    )
    op.execute("DROP TABLE search_synonyms, search_synonyms_version, search_words")
