"""Add lists and the receipts of their edits."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004_lists"
down_revision = "0003_pending_mail"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE list_revision_seq")
    op.create_table(
        "user_lists",
        sa.Column("user_id", sa.BigInteger(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("id", sa.Text()),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lines", JSONB(), nullable=False),
        sa.Column(
            "revision",
            sa.BigInteger(),
            server_default=sa.text("nextval('list_revision_seq'::regclass)"),
            nullable=False,
        ),
        sa.Column(
            "updated_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name_length"),
        sa.CheckConstraint("jsonb_array_length(lines) <= 500", name="line_count"),
    )
    op.create_table(
        "list_edit_receipts",
        sa.Column("user_id", sa.BigInteger(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("edit_id", sa.Text()),
        sa.Column("refusals", JSONB(), nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.PrimaryKeyConstraint("user_id", "edit_id"),
    )
    op.create_index("ix_list_edit_receipts_age", "list_edit_receipts", ["user_id", "created_at"])


def downgrade() -> None:
    op.drop_table("list_edit_receipts")
    op.drop_table("user_lists")
    op.execute("DROP SEQUENCE list_revision_seq")
