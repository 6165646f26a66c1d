"""Prepares the development database, then serves the API on loopback."""

import logging
import os
import signal
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import click
import flask_migrate
from flask import Flask
from sqlalchemy import delete, or_, select
from werkzeug.serving import make_server

from dev.app import create_app
from dev.databases import create_database_if_absent, create_temporary_database, get_database_url
from dev.demo import load_demo
from dev.job_timer import start_job_timer
from ferrule.accounts.models import TradeAccount
from ferrule.catalogue.models import Product
from ferrule.database import db
from ferrule.notifications.models import PendingMail

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


@click.command()
@click.option("--temporary-database", is_flag=True, help="Use a new database, dropped on exit.")
def serve_api(temporary_database: bool) -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)
    if temporary_database:
        with create_temporary_database() as database_url, TemporaryDirectory() as directory:
            run_server(create_app(database_url, Path(directory)))
    else:
        create_database_if_absent(get_database_url())
        run_server(create_app())


def exit_on_signal(signal_number: int, frame: FrameType | None) -> None:
    # Ctrl-C reaches this process twice, from the terminal and from npm. The second signal
    # must not interrupt the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise SystemExit(0)


def run_server(app: Flask) -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with app.app_context():
        flask_migrate.upgrade()
        load_demo_once()
    start_job_timer(app)
    server = make_server("127.0.0.1", int(os.environ.get("API_PORT") or 8000), app, threaded=True)
    print(f"API listening on http://127.0.0.1:{server.port}", flush=True)
    server.serve_forever()


def load_demo_once() -> None:
    if db.session.scalar(
        select(or_(select(Product.id).exists(), select(TradeAccount.id).exists()))
    ):
        return
    print("Loading the demo supplier", flush=True)
    try:
        load_demo()
    except BaseException:
        # The demo commits in steps, and half of it would pass for a loaded database next time.
        db.session.rollback()
        flask_migrate.downgrade(revision="base")
        raise
    db.session.execute(delete(PendingMail))
    db.session.commit()


if __name__ == "__main__":
    serve_api()
