from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from contextvars import Context
from datetime import timedelta
from threading import Barrier
from unittest.mock import patch

import flask_migrate
from flask import has_request_context
from flask.testing import FlaskClient
from sqlalchemy import event, text, update

from dev.app import create_app
from dev.databases import create_temporary_database
from dev.demo import load_demo
from ferrule.database import db


class IsolatedClient(FlaskClient):
    """Runs each request outside the test's app context, so with a database session of its own."""

    def open(self, *args, **kwargs):
        return Context().run(super().open, *args, **{**kwargs, "buffered": True})


def build_reset_script():
    """Copy the rows that migrations seed, and return SQL that restores exactly those rows."""
    deletions, restorations = [], []
    db.session.execute(text("CREATE SCHEMA seed"))
    for table in db.metadata.sorted_tables:
        if db.session.execute(table.select().limit(1)).first() is None:
            deletions.append(f"DELETE FROM {table.name}")
            continue
        # Only the rows that differ are rewritten: the synonyms take longer than most tests.
        columns = ", ".join(column.name for column in table.columns if not column.computed)
        current_rows, seed_table = f"SELECT {columns} FROM {table.name}", f"seed.{table.name}"
        db.session.execute(text(f"CREATE TABLE {seed_table} AS {current_rows}"))
        restorations += [
            f"DELETE FROM {table.name} WHERE ({columns}) NOT IN (TABLE {seed_table})",
            f"INSERT INTO {table.name} ({columns}) TABLE {seed_table} EXCEPT {current_rows}",
        ]
    db.session.commit()
    return text(";".join([*reversed(deletions), *restorations]))


@contextmanager
def open_demo_app(storage_directory):
    """Yield a dev app with the demo supplier in a database of its own, whose ids start at 1."""
    with create_temporary_database() as database_url:
        app = create_app(database_url, storage_directory)
        app.test_client_class = IsolatedClient
        with app.app_context():
            flask_migrate.upgrade()
            load_demo()
        yield app


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements of the requests made in the block."""
    statements = []

    def record_statement(connection, cursor, statement, *args):
        if has_request_context():
            statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def run_in_parallel(function, call_count):
    """Call function(index) from `call_count` threads at once, and return the results in order."""
    barrier = Barrier(call_count)

    def call_after_barrier(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_after_barrier, range(call_count)))


def shift_expiry(model, **duration):
    """Move `expires_at` on every row of `model`. A negative duration simulates elapsed time."""
    db.session.execute(update(model).values(expires_at=model.expires_at + timedelta(**duration)))
    db.session.commit()


def fail_mail(outbox, error_class):
    """Return a context manager in which sending mail raises `error_class`."""
    return patch.object(outbox, "send_mail", side_effect=error_class)
