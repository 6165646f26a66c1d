"""Turns every failure into the one error body: {code, message, fields}."""

import logging
from collections.abc import Iterator, Mapping
from typing import Any

from flask import Flask, Response, jsonify
from marshmallow import fields
from psycopg2.errors import LockNotAvailable
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, UnprocessableEntity

from ferrule.adapters import StorageError
from ferrule.api.schema import BaseSchema
from ferrule.errors import ApiError, InvalidInputError, UnavailableError

logger = logging.getLogger(__name__)

HTTP_ERROR_MESSAGES = {
    404: "We couldn't find that",
    413: "That is too much to send at once",
}
DEFAULT_ERROR_MESSAGE = "Something went wrong. Please try again."


class ErrorSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    # Schema.fields is taken by marshmallow, so the attribute has another name.
    field_messages = fields.Dict(
        keys=fields.String(), values=fields.String(), required=True, data_key="fields"
    )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(UnprocessableEntity, handle_validation_error)
    app.register_error_handler(StorageError, handle_storage_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in (OperationalError, InterfaceError, PoolTimeoutError):
        app.register_error_handler(error_class, handle_database_error)


def handle_api_error(error: ApiError) -> Response:
    response = build_error_response(error.status, error.code, error.message, error.fields)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_validation_error(error: Any) -> Response:
    """webargs attaches marshmallow's messages to `error.data`, keyed by request location."""
    field_messages = {
        path: message
        for location_messages in error.data["messages"].values()
        for path, message in flatten_messages(location_messages)
    }
    return handle_api_error(
        InvalidInputError("invalid_input", "Check the details and try again", fields=field_messages)
    )


def handle_http_exception(error: HTTPException) -> Response:
    status = error.code or 500
    code = error.name.lower().replace(" ", "_")
    message = HTTP_ERROR_MESSAGES.get(status, DEFAULT_ERROR_MESSAGE)
    response = build_error_response(status, code, message, {})
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_database_error(error: Exception) -> Response:
    cause = getattr(error, "orig", error)
    logger.warning("Database error %s: %s", type(cause).__name__, str(cause).strip())
    if isinstance(cause, LockNotAvailable):
        return handle_api_error(
            UnavailableError("busy", "Your account is being updated. Try again in a moment.")
        )
    return handle_api_error(
        UnavailableError("unavailable", "The service is unavailable. Try again in a moment.")
    )


def handle_storage_error(error: StorageError) -> Response:
    return handle_api_error(
        UnavailableError("storage_unavailable", "That file is unavailable. Try again in a moment.")
    )


def build_error_response(
    status: int, code: str, message: str, field_messages: Mapping[str, str]
) -> Response:
    response = jsonify(code=code, message=message, fields=field_messages)
    response.status_code = status
    return response


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted path, first message) for each leaf of marshmallow's nested messages."""
    if isinstance(messages, Mapping):
        for key, nested_messages in messages.items():
            nested_path = path if key == "_schema" and path else (*path, str(key))
            yield from flatten_messages(nested_messages, nested_path)
    elif isinstance(messages, list):
        yield from flatten_messages(messages[0], path)
    else:
        yield ".".join(path), str(messages)
