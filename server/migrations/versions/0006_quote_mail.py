"""Queue mail for new quotes, and tie an order to its source quote."""

import sqlalchemy as sa
from alembic import op

revision = "0006_quote_mail"
down_revision = "0005_billing"

TRIGGERS = """
CREATE FUNCTION queue_quote_mail() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO pending_mail (user_id, quote_id)
    SELECT id, NEW.id FROM users WHERE account_id = NEW.account_id;
    RETURN NULL;
END $$;

-- An older quote is history. Four days covers a Friday's quote that is imported on Monday.
CREATE TRIGGER queue_quote_mail AFTER INSERT ON quotes FOR EACH ROW
WHEN (NEW.status = 'open' AND NEW.expires_at > now() AND NEW.created_at > now() - interval '4 days')
EXECUTE FUNCTION queue_quote_mail();
"""


def upgrade() -> None:
    op.create_foreign_key(None, "orders", "quotes", ["source_quote_id"], ["id"])
    op.add_column(
        "pending_mail",
        sa.Column("quote_id", sa.BigInteger(), sa.ForeignKey("quotes.id", ondelete="CASCADE")),
    )
    op.create_check_constraint(
        "one_subject", "pending_mail", "num_nonnulls(order_status_event_id, quote_id) = 1"
    )
    op.execute(TRIGGERS)


def downgrade() -> None:
    op.execute("DROP FUNCTION queue_quote_mail CASCADE")
    op.execute("DELETE FROM pending_mail WHERE quote_id IS NOT NULL")
    op.drop_column("pending_mail", "quote_id")
    op.drop_constraint(op.f("fk_orders_source_quote_id"), "orders")
