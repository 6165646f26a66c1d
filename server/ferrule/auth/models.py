from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.accounts.models import TradeAccount
from ferrule.database import Base, BigId, PrimaryKey, TimestampNow


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lower_case"),
        CheckConstraint("(account_id IS NULL) = (linked_at IS NULL)", name="link_complete"),
    )

    id: Mapped[PrimaryKey]
    # The subject of the user's tokens.
    auth_uid: Mapped[UUID] = mapped_column(unique=True, server_default=func.gen_random_uuid())
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    account_id: Mapped[BigId | None] = mapped_column(ForeignKey(TradeAccount.id), index=True)
    linked_at: Mapped[datetime | None]
    created_at: Mapped[TimestampNow]


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[BigId] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[TimestampNow]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code mailed to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """Attempts made against one limit by one subject, such as an email or an account number."""

    __tablename__ = "attempt_counters"

    limit_name: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
