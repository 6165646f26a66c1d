"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from ferrule.database import parse_database_url


def get_database_url() -> URL:
    return parse_database_url(os.environ.get("DATABASE_URL") or "postgresql:///ferrule_dev")


def connect_to_server(database_url: URL) -> Connection:
    """Connect to the maintenance database, or exit with one line that says what to do."""
    engine = create_engine(
        database_url.set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": 5},
    )
    try:
        return engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            "Start PostgreSQL 15 or newer, or set DATABASE_URL to a running server, such as "
            f"postgresql://user:password@localhost/ferrule_dev ({reason})"
        ) from error


def create_database_if_absent(database_url: URL) -> None:
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": database_url.database}) is None:
            name = connection.dialect.identifier_preparer.quote(str(database_url.database))
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    """Yield the URL of a new, empty database, and drop it on exit."""
    database_url = get_database_url().set(database=f"ferrule_temporary_{uuid4().hex}")
    create_database_if_absent(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {database_url.database} WITH (FORCE)"))
