"""Fails if the migrations build another schema than the models declare."""

import flask_migrate

from dev.app import create_app
from dev.databases import create_temporary_database


def check_migrations() -> None:
    with create_temporary_database() as database_url, create_app(database_url).app_context():
        flask_migrate.upgrade()
        flask_migrate.check()


if __name__ == "__main__":
    check_migrations()
