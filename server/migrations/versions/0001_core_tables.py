"""Create users, accounts, the catalogue, stores and orders."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


# A RETURN body binds the names that it uses when it is created, so the function still works under
# pg_restore's empty search_path.
COLUMN_FUNCTIONS = """
CREATE FUNCTION normalize_barcode(barcode text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN btrim(barcode) ~ '^([0-9]{8}|[0-9]{11,14})$' THEN lpad(btrim(barcode), 14, '0')
    ELSE upper(btrim(barcode))
END;

CREATE FUNCTION normalize_barcodes(barcodes text[]) RETURNS text[] IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT normalize_barcode(barcode) FROM unnest(barcodes) AS barcode);

CREATE FUNCTION is_weekly_hours(hours jsonb) RETURNS boolean IMMUTABLE PARALLEL SAFE
RETURN jsonb_typeof(hours) = 'array' AND NOT EXISTS (
    SELECT FROM jsonb_array_elements(hours) AS entry
    WHERE (
        (entry -> 'day')::text ~ '^[0-6]$'
        AND entry ->> 'open' ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'
        AND entry ->> 'close' ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'
        AND entry ->> 'open' < entry ->> 'close'
    ) IS NOT TRUE
);
"""

TRIGGERS = """
CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_at = now();
    RETURN NEW;
END $$;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON trade_accounts
FOR EACH ROW EXECUTE FUNCTION set_updated_at();
CREATE TRIGGER set_updated_at BEFORE UPDATE ON products
FOR EACH ROW EXECUTE FUNCTION set_updated_at();
CREATE TRIGGER set_updated_at BEFORE UPDATE ON stock_levels
FOR EACH ROW EXECUTE FUNCTION set_updated_at();

-- SECURITY DEFINER, because the back office may set a status but not write the timeline.
CREATE FUNCTION record_order_status() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO order_status_events (order_id, status, occurred_at)
    VALUES (
        NEW.id,
        NEW.status,
        CASE TG_OP WHEN 'INSERT' THEN coalesce(NEW.submitted_at, NEW.created_at) ELSE now() END
    );
    RETURN NULL;
END $$;

CREATE TRIGGER record_first_status AFTER INSERT ON orders
FOR EACH ROW EXECUTE FUNCTION record_order_status();
CREATE TRIGGER record_status_change AFTER UPDATE OF status ON orders
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION record_order_status();
"""


def upgrade() -> None:
    op.execute(COLUMN_FUNCTIONS)
    op.execute("CREATE SEQUENCE order_number_seq START 10001")
    op.create_table(
        "attempt_counters",
        sa.Column("limit_name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("limit_name", "subject", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.BigInteger(), nullable=True),
        sa.Column("sort", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("btrim(name) <> ''", name=op.f("ck_categories_name_not_blank")),
        sa.CheckConstraint("parent_id <> id", name=op.f("ck_categories_not_own_parent")),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["categories.id"], name=op.f("fk_categories_parent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint(
            "parent_id",
            "name",
            name=op.f("uq_categories_parent_id_name"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address_lines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "hours", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.CheckConstraint("btrim(code) <> ''", name=op.f("ck_stores_code_not_blank")),
        sa.CheckConstraint("btrim(name) <> ''", name=op.f("ck_stores_name_not_blank")),
        sa.CheckConstraint(
            "array_position(address_lines, NULL) IS NULL", name=op.f("ck_stores_address_lines")
        ),
        sa.CheckConstraint("is_weekly_hours(hours)", name=op.f("ck_stores_hours_format")),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_stores_coordinates"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("code", name=op.f("uq_stores_code")),
    )
    op.create_table(
        "trade_accounts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("link_code_hash", sa.Text(), nullable=True),
        sa.Column("imported_link_code_hash", sa.Text(), nullable=True),
        sa.Column("credit_limit", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("balance", sa.Numeric(precision=15, scale=2), server_default="0", nullable=False),
        sa.Column("overdue", sa.Numeric(precision=15, scale=2), server_default="0", nullable=False),
        sa.Column("currency", sa.Text(), server_default="GBP", nullable=False),
        sa.Column("price_band", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("balance <> 'NaN'", name=op.f("ck_trade_accounts_balance_is_number")),
        sa.CheckConstraint(
            "btrim(account_number) <> ''", name=op.f("ck_trade_accounts_account_number_not_blank")
        ),
        sa.CheckConstraint("btrim(name) <> ''", name=op.f("ck_trade_accounts_name_not_blank")),
        sa.CheckConstraint(
            "credit_limit >= 0 AND credit_limit <> 'NaN'",
            name=op.f("ck_trade_accounts_credit_limit_not_negative"),
        ),
        sa.CheckConstraint("currency = 'GBP'", name=op.f("ck_trade_accounts_currency_is_gbp")),
        sa.CheckConstraint(
            "link_code_hash ^@ '$argon2'", name=op.f("ck_trade_accounts_link_code_hashed")
        ),
        sa.CheckConstraint(
            "overdue >= 0 AND overdue <> 'NaN'", name=op.f("ck_trade_accounts_overdue_not_negative")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trade_accounts")),
        sa.UniqueConstraint("account_number", name=op.f("uq_trade_accounts_account_number")),
    )
    op.create_index(
        "ix_trade_accounts_account_number_key",
        "trade_accounts",
        [sa.literal_column("upper(translate(account_number, ' -', ''))")],
        unique=True,
    )
    op.create_table(
        "products",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("category_id", sa.BigInteger(), nullable=False),
        sa.Column("brand", sa.Text(), server_default="", nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("list_price", sa.Numeric(precision=10, scale=4), nullable=False),
        sa.Column("barcodes", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "normalized_barcodes",
            postgresql.ARRAY(sa.Text()),
            sa.Computed("normalize_barcodes(barcodes)", persisted=True),
            nullable=False,
        ),
        sa.Column("images", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "specs", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("sales_rank", sa.Integer(), server_default="1000000000", nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("cable_type", sa.Text(), nullable=True),
        sa.Column("cable_size_mm2", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column("cable_cores", sa.SmallInteger(), nullable=True),
        sa.Column("cable_colour", sa.Text(), nullable=True),
        sa.Column("length_m", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("btrim(code) <> ''", name=op.f("ck_products_code_not_blank")),
        sa.CheckConstraint("btrim(name) <> ''", name=op.f("ck_products_name_not_blank")),
        sa.CheckConstraint("btrim(unit) <> ''", name=op.f("ck_products_unit_not_blank")),
        sa.CheckConstraint(
            "cable_colour IN ('brown', 'black', 'grey', 'blue', 'green_yellow')",
            name=op.f("ck_products_cable_colour_known"),
        ),
        sa.CheckConstraint(
            "cable_type IN ('twin_and_earth', 'singles', 'multicore', 'pvc_swa', 'xlpe_swa', 'flex')",
            name=op.f("ck_products_cable_type_known"),
        ),
        sa.CheckConstraint(
            "list_price >= 0 AND list_price <> 'NaN'",
            name=op.f("ck_products_list_price_not_negative"),
        ),
        sa.CheckConstraint(
            "array_position(barcodes || images, NULL) IS NULL",
            name=op.f("ck_products_arrays_without_nulls"),
        ),
        sa.CheckConstraint(
            "cable_size_mm2 > 0 AND cable_cores > 0 AND length_m > 0",
            name=op.f("ck_products_cable_figures_positive"),
        ),
        sa.CheckConstraint(
            "jsonb_typeof(specs) = 'array' AND NOT specs @? '$[*] ? (!(@.key.type() == \"string\" && @.value.type() == \"string\"))'",
            name=op.f("ck_products_specs_are_key_value_pairs"),
        ),
        sa.CheckConstraint("sales_rank >= 1", name=op.f("ck_products_sales_rank_positive")),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_products_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("code", name=op.f("uq_products_code")),
    )
    op.create_index(
        "ix_products_normalized_barcodes",
        "products",
        ["normalized_barcodes"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "store_hours_exceptions",
        sa.Column("store_id", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("open_time", sa.Time(), nullable=True),
        sa.Column("close_time", sa.Time(), nullable=True),
        sa.Column("reason", sa.Text(), server_default="", nullable=False),
        sa.CheckConstraint(
            "(open_time IS NULL) = (close_time IS NULL) AND open_time < close_time",
            name=op.f("ck_store_hours_exceptions_times"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_store_hours_exceptions_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "date", name=op.f("pk_store_hours_exceptions")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "auth_uid", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("account_id", sa.BigInteger(), nullable=True),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(account_id IS NULL) = (linked_at IS NULL)", name=op.f("ck_users_link_complete")
        ),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_lower_case")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["trade_accounts.id"], name=op.f("fk_users_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_users_auth_uid")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_account_id"), "users", ["account_id"], unique=False)
    op.create_table(
        "account_prices",
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("price", sa.Numeric(precision=10, scale=4), nullable=False),
        sa.CheckConstraint(
            "price >= 0 AND price <> 'NaN'", name=op.f("ck_account_prices_price_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["trade_accounts.id"],
            name=op.f("fk_account_prices_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_account_prices_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "product_id", name=op.f("pk_account_prices")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "number",
            sa.Text(),
            server_default=sa.text("(nextval('order_number_seq'::regclass))::text"),
            nullable=False,
        ),
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("client_request_id", sa.Text(), nullable=False),
        sa.Column("source_quote_id", sa.BigInteger(), nullable=True),
        sa.Column("status", sa.Text(), server_default="submitted", nullable=False),
        sa.Column("fulfilment", sa.Text(), nullable=False),
        sa.Column("store_id", sa.BigInteger(), nullable=True),
        sa.Column("delivery_address", sa.Text(), nullable=True),
        sa.Column("delivery_postcode", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("po_ref", sa.Text(), server_default="", nullable=False),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column(
            "total",
            sa.Numeric(precision=15, scale=2),
            sa.Computed("subtotal + coalesce(vat, 0)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "submitted_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=True,
        ),
        sa.Column("invoiced_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'draft') = (submitted_at IS NULL)", name=op.f("ck_orders_submitted_at_set")
        ),
        sa.CheckConstraint(
            "CASE fulfilment WHEN 'collection' THEN store_id IS NOT NULL ELSE num_nulls(delivery_address, delivery_postcode, contact_phone) = 0 END",
            name=op.f("ck_orders_destination_complete"),
        ),
        sa.CheckConstraint(
            "fulfilment IN ('delivery', 'collection')", name=op.f("ck_orders_fulfilment_known")
        ),
        sa.CheckConstraint(
            "status IN ('draft', 'submitted', 'accepted', 'picking', 'ready', 'dispatched', 'completed', 'cancelled')",
            name=op.f("ck_orders_status_known"),
        ),
        sa.CheckConstraint(
            "subtotal >= 0 AND subtotal <> 'NaN'", name=op.f("ck_orders_subtotal_not_negative")
        ),
        sa.CheckConstraint("vat >= 0 AND vat <> 'NaN'", name=op.f("ck_orders_vat_not_negative")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["trade_accounts.id"], name=op.f("fk_orders_account_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_orders_store_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "account_id", "client_request_id", name=op.f("uq_orders_account_id_client_request_id")
        ),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
        sa.UniqueConstraint("source_quote_id", name=op.f("uq_orders_source_quote_id")),
    )
    op.create_index(
        "ix_orders_history", "orders", ["account_id", "submitted_at", "id"], unique=False
    )
    op.create_index(
        "ix_orders_holding_credit",
        "orders",
        ["account_id"],
        unique=False,
        postgresql_where=sa.text("invoiced_at IS NULL AND status NOT IN ('draft', 'cancelled')"),
    )
    op.create_index(
        "ix_orders_submitted",
        "orders",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status = 'submitted'"),
    )
    op.create_index(op.f("ix_orders_user_id"), "orders", ["user_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "stock_levels",
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.BigInteger(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("qty >= 0", name=op.f("ck_stock_levels_qty_not_negative")),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_stock_levels_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_stock_levels_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("product_id", "store_id", name=op.f("pk_stock_levels")),
    )
    op.create_table(
        "order_lines",
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.Column("line_number", sa.SmallInteger(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=10, scale=4), nullable=False),
        sa.Column(
            "line_total",
            sa.Numeric(precision=15, scale=2),
            sa.Computed("round(qty * unit_price, 2)", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint(
            "unit_price >= 0 AND unit_price <> 'NaN'",
            name=op.f("ck_order_lines_unit_price_not_negative"),
        ),
        sa.CheckConstraint("qty BETWEEN 1 AND 9999", name=op.f("ck_order_lines_qty_range")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "line_number", name=op.f("pk_order_lines")),
    )
    op.create_index(op.f("ix_order_lines_product_id"), "order_lines", ["product_id"], unique=False)
    op.create_table(
        "order_status_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column(
            "occurred_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('draft', 'submitted', 'accepted', 'picking', 'ready', 'dispatched', 'completed', 'cancelled')",
            name=op.f("ck_order_status_events_status_known"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"],
            ["orders.id"],
            name=op.f("fk_order_status_events_order_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_status_events")),
    )
    op.create_index(
        op.f("ix_order_status_events_order_id"), "order_status_events", ["order_id"], unique=False
    )
    op.execute(TRIGGERS)


def downgrade() -> None:
    op.drop_table("order_status_events")
    op.drop_table("order_lines")
    op.drop_table("stock_levels")
    op.drop_table("sessions")
    op.drop_table("orders")
    op.drop_table("account_prices")
    op.drop_table("users")
    op.drop_table("store_hours_exceptions")
    op.drop_table("products")
    op.drop_table("trade_accounts")
    op.drop_table("stores")
    op.drop_table("sign_in_codes")
    op.drop_table("categories")
    op.drop_table("attempt_counters")
    op.execute("DROP SEQUENCE order_number_seq")
    op.execute(
        "DROP FUNCTION record_order_status, set_updated_at, is_weekly_hours,"
        " normalize_barcodes, normalize_barcode"
    )
