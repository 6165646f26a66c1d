"""Queue mail for order status changes."""

import sqlalchemy as sa
from alembic import op

revision = "0003_pending_mail"
down_revision = "0002_search"

# SECURITY DEFINER, because the back office causes mail but cannot write to the queue.
TRIGGERS = """
CREATE FUNCTION queue_order_mail() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO pending_mail (user_id, order_status_event_id)
    SELECT user_id, NEW.id FROM orders WHERE id = NEW.order_id AND user_id IS NOT NULL;
    RETURN NULL;
END $$;

-- An event that is dated before its own transaction is history, and sends no mail.
CREATE TRIGGER queue_order_mail AFTER INSERT ON order_status_events FOR EACH ROW
WHEN (NEW.status IN ('submitted', 'ready', 'dispatched', 'cancelled') AND NEW.occurred_at >= now())
EXECUTE FUNCTION queue_order_mail();
"""


def upgrade() -> None:
    op.create_table(
        "pending_mail",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column(
            "user_id",
            sa.BigInteger(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column(
            "order_status_event_id",
            sa.BigInteger(),
            sa.ForeignKey("order_status_events.id", ondelete="CASCADE"),
        ),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.now(),
            nullable=False,
        ),
    )
    op.create_index("ix_pending_mail_user_id", "pending_mail", ["user_id"])
    op.execute(TRIGGERS)


def downgrade() -> None:
    op.execute("DROP FUNCTION queue_order_mail CASCADE")
    op.drop_table("pending_mail")
