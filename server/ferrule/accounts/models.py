from sqlalchemy import CheckConstraint, ColumnElement, Index, SQLColumnExpression, func
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.database import (
    Base,
    MoneyColumn,
    OptionalText,
    PrimaryKey,
    TimestampNow,
    build_amount_check,
    build_not_blank_check,
)


class TradeAccount(Base):
    __tablename__ = "trade_accounts"
    __table_args__ = (
        build_not_blank_check("account_number"),
        build_not_blank_check("name"),
        build_amount_check("credit_limit"),
        build_amount_check("overdue"),
        CheckConstraint("balance <> 'NaN'", name="balance_is_number"),
        # List prices, mail, statements and the app are all in pounds.
        CheckConstraint("currency = 'GBP'", name="currency_is_gbp"),
        CheckConstraint("link_code_hash ^@ '$argon2'", name="link_code_hashed"),
    )

    id: Mapped[PrimaryKey]
    account_number: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # Nobody can link to the account while this is null.
    link_code_hash: Mapped[str | None]
    # The code in the latest accounts file, so that reimporting it cannot restore a replaced code.
    imported_link_code_hash: Mapped[str | None]
    credit_limit: Mapped[MoneyColumn]
    # Negative when the account is in credit.
    balance: Mapped[MoneyColumn] = mapped_column(server_default="0")
    overdue: Mapped[MoneyColumn] = mapped_column(server_default="0")
    currency: Mapped[str] = mapped_column(server_default="GBP")
    price_band: Mapped[OptionalText]
    updated_at: Mapped[TimestampNow]


def build_account_number_key(account_number: SQLColumnExpression[str]) -> ColumnElement[str]:
    """People type an account number in either case, with or without its spaces and hyphens."""
    return func.upper(func.translate(account_number, " -", ""))


ACCOUNT_NUMBER_KEY = build_account_number_key(TradeAccount.account_number)
Index("ix_trade_accounts_account_number_key", ACCOUNT_NUMBER_KEY, unique=True)
