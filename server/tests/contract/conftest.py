"""A dev server with the demo supplier."""

import json
from pathlib import Path
from threading import Thread

import pytest
from sqlalchemy import select
from werkzeug.serving import make_server

from ferrule.accounts.models import TradeAccount
from ferrule.database import db
from tests.factories import create_auth_headers, create_user
from tests.support import open_demo_app

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
ACCOUNT_NUMBER_WITH_HISTORY = "100482"


@pytest.fixture(scope="package")
def demo_app(tmp_path_factory):
    with open_demo_app(tmp_path_factory.mktemp("storage")) as app:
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
