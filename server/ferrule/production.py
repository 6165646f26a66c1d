"""The production entry points of the API, the command line and the order feed."""

import logging
import os

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

import ferrule.app
import ferrule.feed.app
from ferrule.api.request_ids import RequestIdFilter
from ferrule.mail import SmtpMailSender
from ferrule.settings import ApiSettings, FeedSettings, load_settings
from ferrule.storage import S3FileStorage


def create_app() -> Flask:
    settings = load_settings(ApiSettings(), os.environ)
    configure_logging()
    mail_sender = SmtpMailSender()
    app = ferrule.app.create_app(
        settings,
        mail_sender=mail_sender,
        file_storage=S3FileStorage(settings["S3_BUCKET"], settings["S3_ENDPOINT_URL"]),
    )
    mail_sender.init_app(app)
    proxy_count = settings["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]
    return app


def create_feed_app() -> Flask:
    settings = load_settings(FeedSettings(), os.environ)
    configure_logging()
    return ferrule.feed.app.create_app(settings, async_mode="gevent")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(RequestIdFilter())
    logging.basicConfig(
        format="%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s",
        level=logging.INFO,
        handlers=[handler],
    )
    logging.getLogger("botocore").setLevel(logging.WARNING)
