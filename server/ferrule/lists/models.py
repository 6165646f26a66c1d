from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index, Sequence, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.auth.models import User
from ferrule.database import Base, BigId, TimestampNow

MAX_LIST_COUNT = 200
MAX_LIST_LINES = 500
MAX_LIST_NAME_LENGTH = 60

REVISION_SEQUENCE = Sequence("list_revision_seq", metadata=Base.metadata)


class UserList(Base):
    __tablename__ = "user_lists"
    __table_args__ = (
        CheckConstraint(f"char_length(name) BETWEEN 1 AND {MAX_LIST_NAME_LENGTH}", "name_length"),
        CheckConstraint(f"jsonb_array_length(lines) <= {MAX_LIST_LINES}", "line_count"),
    )

    user_id: Mapped[BigId] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    # Chosen by the phone, so that a list can be created and edited offline.
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    # [{productId, qty, sort}] as the API sends it. Lines are only ever read and written together.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Unique across all lists, and replaced on every change.
    revision: Mapped[BigId] = mapped_column(
        server_default=text("nextval('list_revision_seq'::regclass)")
    )
    updated_at: Mapped[TimestampNow]


class ListEditReceipt(Base):
    """The outcome of an edit, which a replay of that edit gets in place of a second effect."""

    __tablename__ = "list_edit_receipts"
    __table_args__ = (Index("ix_list_edit_receipts_age", "user_id", "created_at"),)

    user_id: Mapped[BigId] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    edit_id: Mapped[str] = mapped_column(primary_key=True)
    # Empty if the whole edit was applied.
    refusals: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[TimestampNow]
