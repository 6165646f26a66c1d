"""Gives each request an id, which its log lines and its X-Request-Id response header carry."""

import logging
import secrets

from flask import Flask, Response, g, has_request_context


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = g.get("request_id", "-") if has_request_context() else "-"
        return True


def register_request_ids(app: Flask) -> None:
    @app.before_request
    def assign_request_id() -> None:
        g.request_id = secrets.token_hex(8)

    @app.after_request
    def add_request_id_header(response: Response) -> Response:
        response.headers["X-Request-Id"] = g.request_id
        return response
