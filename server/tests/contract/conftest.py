"""A dev server with the demo supplier in a database of its own, whose ids start at 1."""

import json
from pathlib import Path
from threading import Thread

import flask_migrate
import pytest
from sqlalchemy import select
from werkzeug.serving import make_server

from dev.app import create_app
from dev.databases import create_temporary_database
from dev.demo import load_demo
from ferrule.accounts.models import TradeAccount
from ferrule.database import db
from tests.factories import create_auth_headers, create_user
from tests.support import IsolatedClient

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
ACCOUNT_NUMBER_WITH_HISTORY = "100482"


@pytest.fixture(scope="package")
def demo_app(tmp_path_factory):
    with create_temporary_database() as database_url:
        app = create_app(database_url, tmp_path_factory.mktemp("storage"))
        app.test_client_class = IsolatedClient
        with app.app_context():
            flask_migrate.upgrade()
            load_demo()
        yield app


@pytest.fixture(scope="package")
def demo_url(demo_app):
    server = make_server("127.0.0.1", 0, demo_app)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


def sign_in_to_account(demo_app, account_number):
    """Return the Authorization header of a new user of that account."""
    with demo_app.app_context():
        account = db.session.scalars(
            select(TradeAccount).filter_by(account_number=account_number)
        ).one()
        return create_auth_headers(create_user(account=account))
