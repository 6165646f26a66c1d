from collections.abc import Mapping
from pathlib import Path
from typing import Any

import jwt
from flask import Flask, Response
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate

from ferrule.accounts.routes import blueprint as accounts_blueprint
from ferrule.adapters import FileStorage, MailSender
from ferrule.api.blueprint import Api, IdConverter, describe_id_converter
from ferrule.api.error_handlers import register_error_handlers
from ferrule.api.request_ids import register_request_ids
from ferrule.auth.routes import blueprint as auth_blueprint
from ferrule.back_office.commands import back_office_commands
from ferrule.cables.routes import blueprint as cables_blueprint
from ferrule.catalogue.routes import blueprint as catalogue_blueprint
from ferrule.config import DEFAULT_CONFIG
from ferrule.database import db, init_database
from ferrule.exports.routes import blueprint as exports_blueprint
from ferrule.health.routes import blueprint as health_blueprint
from ferrule.imports.commands import import_command
from ferrule.invoices.routes import blueprint as invoices_blueprint
from ferrule.jobs.commands import run_job_command
from ferrule.lists.routes import blueprint as lists_blueprint
from ferrule.orders.routes import blueprint as orders_blueprint
from ferrule.quotes.routes import blueprint as quotes_blueprint
from ferrule.statements.routes import blueprint as statements_blueprint
from ferrule.stores.routes import blueprint as stores_blueprint

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = (
    health_blueprint,
    auth_blueprint,
    accounts_blueprint,
    catalogue_blueprint,
    cables_blueprint,
    stores_blueprint,
    lists_blueprint,
    orders_blueprint,
    quotes_blueprint,
    invoices_blueprint,
    statements_blueprint,
    exports_blueprint,
)


def create_app(
    config: Mapping[str, Any], *, mail_sender: MailSender, file_storage: FileStorage
) -> Flask:
    """`config` needs DATABASE_URL, SECRET_KEY and the SUPPLIER_ settings."""
    app = Flask("ferrule", static_folder=None)
    app.config.update({**DEFAULT_CONFIG, **config})
    app.config["JWT_SECRET_KEY"] = jwt.Key.load(config["SECRET_KEY"], "HS256")
    app.extensions.update(mail_sender=mail_sender, file_storage=file_storage)

    init_database(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    Compress(app)
    register_request_ids(app)
    app.after_request(forbid_caching)
    register_routes(app)
    register_error_handlers(app)
    app.cli.add_command(import_command)
    app.cli.add_command(back_office_commands)
    app.cli.add_command(run_job_command)
    return app


def forbid_caching(response: Response) -> Response:
    """Keep account data out of the phone's HTTP cache, which sign-out does not clear."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def register_routes(app: Flask) -> None:
    app.url_map.converters["id"] = IdConverter
    api = Api(app)
    api.register_converter(IdConverter, describe_id_converter)
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
