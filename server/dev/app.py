"""The API with its stand-ins. `flask --app dev.app` finds create_app here."""

from pathlib import Path

from flask import Flask
from flask_cors import CORS
from sqlalchemy import URL

import ferrule.app
from dev.databases import get_database_url
from dev.routes import blueprint as dev_blueprint
from dev.stand_ins import DirectoryStorage, Outbox

STORAGE_DIRECTORY = Path(__file__).parent.parent / ".dev-storage"
LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"

DEV_CONFIG = {
    "SECRET_KEY": "development-only-secret-key-of-ferrule",
    "SUPPLIER_NAME": "Northgate Electrical Wholesale Ltd",
    "SUPPLIER_ADDRESS": "Unit 4, Foundry Lane|Leeds|LS9 0RA",
    "SUPPLIER_PHONE": "0113 496 0100",
    "SUPPLIER_VAT_NUMBER": "GB 000 0000 00",
    # Every request comes from the loopback address.
    "SIGN_IN_CODES_PER_IP_ADDRESS": 100_000,
}


def create_app(
    database_url: URL | None = None, storage_directory: Path = STORAGE_DIRECTORY
) -> Flask:
    app = ferrule.app.create_app(
        {**DEV_CONFIG, "DATABASE_URL": database_url or get_database_url()},
        mail_sender=Outbox(),
        file_storage=DirectoryStorage(storage_directory),
    )
    app.register_blueprint(dev_blueprint)
    CORS(
        app,
        origins=[LOOPBACK_ORIGIN_PATTERN],
        expose_headers=["Retry-After", "Content-Disposition", "X-Row-Count"],
        max_age=3600,
    )
    return app
