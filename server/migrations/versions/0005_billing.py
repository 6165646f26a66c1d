"""Create quotes, invoices and statements."""

import sqlalchemy as sa
from alembic import op

revision = "0005_billing"
down_revision = "0004_lists"

QUOTE_TRIGGERS = """
CREATE FUNCTION reopen_quote() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.status = 'open';
    RETURN NEW;
END $$;

CREATE TRIGGER reopen_quote BEFORE UPDATE OF expires_at ON quotes FOR EACH ROW
WHEN (NEW.status = 'expired' AND NEW.expires_at > greatest(OLD.expires_at, now()))
EXECUTE FUNCTION reopen_quote();

CREATE FUNCTION check_quote_not_ordered() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Waits for an acceptance in progress, so that the next statement sees its order.
    PERFORM FROM quotes WHERE id IN (OLD.quote_id, NEW.quote_id) FOR SHARE;
    IF EXISTS (SELECT FROM orders WHERE source_quote_id IN (OLD.quote_id, NEW.quote_id)) THEN
        RAISE check_violation USING MESSAGE = format(
            'quote id %s has become an order, so its lines cannot change',
            coalesce(OLD.quote_id, NEW.quote_id)
        );
    END IF;
    RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER check_quote_not_ordered AFTER INSERT OR UPDATE OR DELETE ON quote_lines
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_quote_not_ordered();
"""

INVOICE_TRIGGERS = """
CREATE FUNCTION mark_order_invoiced() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM orders WHERE id = NEW.order_id AND account_id <> NEW.account_id) THEN
        RAISE check_violation USING MESSAGE = format(
            'invoice %s and order id %s have different accounts', NEW.number, NEW.order_id
        );
    END IF;
    IF NEW.type = 'invoice' THEN
        UPDATE orders SET invoiced_at = now() WHERE id = NEW.order_id AND invoiced_at IS NULL;
    END IF;
    -- An order whose last invoice was removed, or moved to another order, holds credit again.
    IF OLD.type = 'invoice' THEN
        UPDATE orders SET invoiced_at = NULL WHERE id = OLD.order_id AND NOT EXISTS (
            SELECT FROM invoices WHERE order_id = OLD.order_id AND type = 'invoice'
        );
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER mark_order_invoiced
AFTER INSERT OR DELETE OR UPDATE OF order_id, account_id, type ON invoices
FOR EACH ROW EXECUTE FUNCTION mark_order_invoiced();

-- The argument names the column that holds the invoice's id.
CREATE FUNCTION check_invoice_net() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    invoice_ids bigint[] = ARRAY[to_jsonb(OLD) ->> TG_ARGV[0], to_jsonb(NEW) ->> TG_ARGV[0]];
    invoice_number text;
BEGIN
    SELECT number INTO invoice_number FROM invoices
    WHERE id = ANY (invoice_ids)
        AND net <> (SELECT sum(line_total) FROM invoice_lines WHERE invoice_id = invoices.id);
    IF FOUND THEN
        RAISE check_violation USING MESSAGE = format(
            'the lines of invoice %s do not add up to its net', invoice_number
        );
    END IF;
    RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER check_invoice_net AFTER UPDATE OF net ON invoices
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_invoice_net('id');
CREATE CONSTRAINT TRIGGER check_invoice_net AFTER INSERT OR UPDATE OR DELETE ON invoice_lines
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_invoice_net('invoice_id');
"""

STATEMENT_TRIGGERS = """
-- The argument names the column that holds the statement's id.
CREATE FUNCTION check_statement_closing() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    statement_ids bigint[] = ARRAY[to_jsonb(OLD) ->> TG_ARGV[0], to_jsonb(NEW) ->> TG_ARGV[0]];
    unbalanced_id bigint;
BEGIN
    SELECT id INTO unbalanced_id FROM statements
    WHERE id = ANY (statement_ids) AND closing - opening <> (
        SELECT coalesce(sum(amount), 0) FROM statement_transactions WHERE statement_id = statements.id
    );
    IF FOUND THEN
        RAISE check_violation USING MESSAGE = format(
            'opening plus the transactions of statement id %s is not its closing', unbalanced_id
        );
    END IF;
    RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER check_statement_closing
AFTER INSERT OR UPDATE OF opening, closing ON statements
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_statement_closing('id');
CREATE CONSTRAINT TRIGGER check_statement_closing
AFTER INSERT OR UPDATE OR DELETE ON statement_transactions
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_statement_closing('statement_id');
"""


def upgrade() -> None:
    op.create_table(
        "quotes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.Text(), server_default="", nullable=False),
        sa.Column("status", sa.Text(), server_default="open", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("btrim(number) <> ''", name=op.f("ck_quotes_number_not_blank")),
        sa.CheckConstraint(
            "status IN ('open', 'accepted', 'declined', 'expired')",
            name=op.f("ck_quotes_status_known"),
        ),
        sa.CheckConstraint(
            "isfinite(created_at) AND isfinite(expires_at)", name=op.f("ck_quotes_times_finite")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["trade_accounts.id"], name=op.f("fk_quotes_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
        sa.UniqueConstraint("number", name=op.f("uq_quotes_number")),
    )
    op.create_index("ix_quotes_history", "quotes", ["account_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_quotes_open",
        "quotes",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "statements",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("opening", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("closing", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("pdf_rendered_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "opening + closing <> 'NaN'", name=op.f("ck_statements_balances_are_numbers")
        ),
        sa.CheckConstraint(
            "isfinite(period_start) AND isfinite(period_end) AND period_start <= period_end",
            name=op.f("ck_statements_period_in_order"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["trade_accounts.id"], name=op.f("fk_statements_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statements")),
        sa.UniqueConstraint(
            "account_id", "period_end", name=op.f("uq_statements_account_id_period_end")
        ),
    )
    op.create_index(
        "ix_statements_without_pdf",
        "statements",
        ["id"],
        unique=False,
        postgresql_where=sa.text("pdf_rendered_at IS NULL"),
    )
    op.create_table(
        "quote_lines",
        sa.Column("quote_id", sa.BigInteger(), nullable=False),
        sa.Column("line_number", sa.SmallInteger(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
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
            name=op.f("ck_quote_lines_unit_price_not_negative"),
        ),
        sa.CheckConstraint(
            "line_number BETWEEN 1 AND 200", name=op.f("ck_quote_lines_line_number_range")
        ),
        sa.CheckConstraint("qty BETWEEN 1 AND 9999", name=op.f("ck_quote_lines_qty_range")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_quote_lines_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["quotes.id"], name=op.f("fk_quote_lines_quote_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("quote_id", "line_number", name=op.f("pk_quote_lines")),
        sa.UniqueConstraint(
            "product_id", "quote_id", name=op.f("uq_quote_lines_product_id_quote_id")
        ),
    )
    op.create_table(
        "statement_transactions",
        sa.Column("statement_id", sa.BigInteger(), nullable=False),
        sa.Column("line_number", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("ref", sa.Text(), server_default="", nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.CheckConstraint(
            "CASE type WHEN 'invoice' THEN amount >= 0 WHEN 'credit' THEN amount <= 0 END",
            name=op.f("ck_statement_transactions_amount_signed_by_type"),
        ),
        sa.CheckConstraint(
            "type IN ('invoice', 'credit', 'payment')",
            name=op.f("ck_statement_transactions_type_known"),
        ),
        sa.CheckConstraint("isfinite(date)", name=op.f("ck_statement_transactions_date_finite")),
        sa.CheckConstraint("length(ref) <= 100", name=op.f("ck_statement_transactions_ref_length")),
        sa.ForeignKeyConstraint(
            ["statement_id"],
            ["statements.id"],
            name=op.f("fk_statement_transactions_statement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "statement_id", "line_number", name=op.f("pk_statement_transactions")
        ),
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.Text(), server_default="invoice", nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("order_id", sa.BigInteger(), nullable=True),
        sa.Column("po_ref", sa.Text(), server_default="", nullable=False),
        sa.Column("net", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column(
            "gross",
            sa.Numeric(precision=15, scale=2),
            sa.Computed("net + vat", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint(
            "CASE type WHEN 'credit_note' THEN net <= 0 AND vat <= 0 ELSE net >= 0 AND vat >= 0 AND net + vat <> 'NaN' END",
            name=op.f("ck_invoices_amounts_signed_by_type"),
        ),
        sa.CheckConstraint("btrim(number) <> ''", name=op.f("ck_invoices_number_not_blank")),
        sa.CheckConstraint(
            "type = 'credit_note' OR due_date IS NOT NULL", name=op.f("ck_invoices_due_date_set")
        ),
        sa.CheckConstraint(
            "type IN ('invoice', 'credit_note')", name=op.f("ck_invoices_type_known")
        ),
        sa.CheckConstraint(
            "isfinite(date) AND isfinite(due_date) AND due_date >= date",
            name=op.f("ck_invoices_due_after_date"),
        ),
        sa.CheckConstraint("length(number) <= 25", name=op.f("ck_invoices_number_length")),
        sa.CheckConstraint("length(po_ref) <= 100", name=op.f("ck_invoices_po_ref_length")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["trade_accounts.id"], name=op.f("fk_invoices_account_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_invoices_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("number", name=op.f("uq_invoices_number")),
    )
    op.create_index("ix_invoices_history", "invoices", ["account_id", "date", "id"], unique=False)
    op.create_index(op.f("ix_invoices_order_id"), "invoices", ["order_id"], unique=False)
    op.create_table(
        "invoice_lines",
        sa.Column("invoice_id", sa.BigInteger(), nullable=False),
        sa.Column("line_number", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=True),
        sa.Column("code", sa.Text(), server_default="", nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), server_default="each", nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=10, scale=4), nullable=False),
        sa.Column(
            "line_total",
            sa.Numeric(precision=15, scale=2),
            sa.Computed("round(qty * unit_price, 2)", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint("btrim(name) <> ''", name=op.f("ck_invoice_lines_name_not_blank")),
        sa.CheckConstraint(
            "unit_price >= 0 AND unit_price <> 'NaN'",
            name=op.f("ck_invoice_lines_unit_price_not_negative"),
        ),
        sa.CheckConstraint("qty <> 0", name=op.f("ck_invoice_lines_qty_not_zero")),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["invoices.id"],
            name=op.f("fk_invoice_lines_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_invoice_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("invoice_id", "line_number", name=op.f("pk_invoice_lines")),
    )
    op.create_index(
        op.f("ix_invoice_lines_product_id"), "invoice_lines", ["product_id"], unique=False
    )
    op.execute(QUOTE_TRIGGERS)
    op.execute(INVOICE_TRIGGERS)
    op.execute(STATEMENT_TRIGGERS)


def downgrade() -> None:
    op.drop_table("invoice_lines")
    op.drop_table("invoices")
    op.drop_table("statement_transactions")
    op.drop_table("quote_lines")
    op.drop_table("statements")
    op.drop_table("quotes")
    op.execute(
        "DROP FUNCTION reopen_quote, check_quote_not_ordered, mark_order_invoiced,"
        " check_invoice_net, check_statement_closing"
    )
