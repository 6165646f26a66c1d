"""flask-smorest, configured with this API's body parsing, id converter and error schema."""

from collections.abc import Callable
from typing import TYPE_CHECKING, Any

import flask_smorest
import orjson
from flask import Request
from marshmallow import ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.routing import BaseConverter

from ferrule.api.error_handlers import ErrorSchema
from ferrule.api.fields import ID_PATTERN

View = Callable[..., Any]
ViewDecorator = Callable[[View], View]


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        # Unlike the json module, orjson refuses NaN, lone surrogates and unbounded nesting.
        try:
            return orjson.loads(req.get_data() or b"{}")
        except orjson.JSONDecodeError as error:
            raise ValidationError({"_schema": ["The request body is not valid JSON."]}) from error


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()

    if TYPE_CHECKING:
        # flask-smorest ships no annotations.
        get: Callable[..., ViewDecorator]
        post: Callable[..., ViewDecorator]
        put: Callable[..., ViewDecorator]
        delete: Callable[..., ViewDecorator]
        arguments: Callable[..., ViewDecorator]
        response: Callable[..., ViewDecorator]
        alt_response: Callable[..., ViewDecorator]
        doc: Callable[..., ViewDecorator]


class IdConverter(BaseConverter):
    """`<id:order_id>` in a path. Anything that cannot be a bigint id answers 404."""

    regex = ID_PATTERN

    def to_python(self, value: str) -> int:
        return int(value)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def describe_id_converter(converter: IdConverter) -> dict[str, str]:
    return {"type": "string", "pattern": f"^{ID_PATTERN}$"}
