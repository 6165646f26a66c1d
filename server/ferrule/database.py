"""The SQLAlchemy extension, the declarative base and the column types that features share."""

from contextlib import suppress
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    URL,
    BigInteger,
    CheckConstraint,
    DateTime,
    Identity,
    MetaData,
    Numeric,
    Row,
    Select,
    Text,
    func,
    make_url,
)
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.orm import DeclarativeBase, mapped_column

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

PrimaryKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]
BigId = Annotated[int, mapped_column(BigInteger)]
MoneyColumn = Annotated[Decimal, mapped_column(Numeric(15, 2))]
UnitPriceColumn = Annotated[Decimal, mapped_column(Numeric(10, 4))]
TimestampNow = Annotated[datetime, mapped_column(server_default=func.now())]
OptionalText = Annotated[str, mapped_column(server_default="")]


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map = {str: Text, datetime: DateTime(timezone=True)}  # noqa: RUF012


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str | URL) -> URL:
    """Name the driver, because SQLAlchemy loads psycopg 3 for a plain postgresql:// URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(app.config["DATABASE_URL"])
    db.init_app(app)
    # Teardown functions run in reverse order, so this precedes Flask-SQLAlchemy's own.
    app.teardown_appcontext(close_session)


def close_session(error: BaseException | None) -> None:
    """A failed rollback on a lost connection must not replace a finished response with a 500."""
    with suppress(OperationalError, InterfaceError):
        db.session.close()


def build_enum_check(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in enum_class)
    return CheckConstraint(f"{column_name} IN ({values})", name=f"{column_name}_known")


def build_amount_check(column_name: str) -> CheckConstraint:
    """Refuse a negative amount, and NaN, which PostgreSQL sorts above every number."""
    return CheckConstraint(
        f"{column_name} >= 0 AND {column_name} <> 'NaN'", name=f"{column_name}_not_negative"
    )


def build_not_blank_check(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"btrim({column_name}) <> ''", name=f"{column_name}_not_blank")
