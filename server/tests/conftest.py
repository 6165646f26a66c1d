import flask_migrate
import pytest

from dev.app import DEV_CONFIG
from dev.databases import create_temporary_database
from dev.stand_ins import DirectoryStorage, Outbox
from ferrule.app import create_app
from ferrule.database import db
from tests.factories import create_account, create_auth_headers, create_store, create_user
from tests.support import IsolatedClient, build_reset_script


@pytest.fixture(scope="session")
def app():
    with create_temporary_database() as database_url:
        app = create_app(
            {**DEV_CONFIG, "DATABASE_URL": database_url, "TESTING": True},
            mail_sender=Outbox(),
            file_storage=None,
        )
        app.test_client_class = IsolatedClient
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture(scope="session")
def reset_script(app):
    with app.app_context():
        return build_reset_script()


@pytest.fixture(autouse=True)
def _isolate_test(app, reset_script, tmp_path):
    """Give each test an app context, new stand-ins and the freshly migrated database's rows."""
    app.extensions.update(mail_sender=Outbox(), file_storage=DirectoryStorage(tmp_path / "storage"))
    with app.app_context():
        yield
        db.session.rollback()
        db.session.execute(reset_script)
        db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def outbox(app):
    return app.extensions["mail_sender"]


@pytest.fixture
def account():
    return create_account()


@pytest.fixture
def user(account):
    return create_user(account=account)


@pytest.fixture
def headers(user):
    """The Authorization header of `user`, who is linked to `account`."""
    return create_auth_headers(user)


@pytest.fixture
def store():
    return create_store()
