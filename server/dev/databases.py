"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError

from ferrule.database import parse_database_url

EXAMPLE_URL = "postgresql://user:password@localhost/ferrule_dev"


def get_database_url() -> URL:
    try:
        return parse_database_url(os.environ.get("DATABASE_URL") or "postgresql:///ferrule_dev")
    except (ArgumentError, ValueError):
        raise SystemExit(f"Set DATABASE_URL to a URL such as {EXAMPLE_URL}") from None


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
            f"{EXAMPLE_URL} ({reason})"
        ) from error


def create_database_if_absent(database_url: URL) -> None:
    with connect_to_server(database_url) as connection:
        if (connection.dialect.server_version_info or ()) < (15,):
            raise SystemExit("Set DATABASE_URL to a server that runs PostgreSQL 15 or newer")
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": database_url.database}) is None:
            create_database(connection, str(database_url.database))


def create_database(connection: Connection, database_name: str) -> None:
    quoted_name = connection.dialect.identifier_preparer.quote(database_name)
    try:
        connection.execute(
            text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
        )
    except ProgrammingError as error:
        raise SystemExit(
            f"Set DATABASE_URL to a role that has CREATEDB ({str(error.orig).splitlines()[0]})"
        ) from error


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
