"""The environment variables of the production processes. docs/deployment.md describes them."""

from collections.abc import Mapping
from email.utils import parseaddr
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate, validates_schema

validate_secret = validate.Length(min=32)


def validate_sender(sender: str) -> None:
    """An unquoted comma in the name would make the words before it the address."""
    if "@" not in parseaddr(sender)[1]:
        raise ValidationError('Must be like "Name, Ltd" <orders@example.com>, with the quotes.')


class DatabaseSettings(Schema):
    DATABASE_URL = fields.String(
        required=True,
        validate=validate.Regexp("postgres(ql)?://", error="Must start with postgresql://."),
    )


class FeedSettings(DatabaseSettings):
    FEED_TOKEN = fields.String(required=True, validate=validate_secret)


class ApiSettings(DatabaseSettings):
    SECRET_KEY = fields.String(required=True, validate=validate_secret)
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=1, validate=validate.Range(min=0))
    SIGN_IN_CODES_PER_IP_ADDRESS = fields.Integer(validate=validate.Range(min=1))
    MAIL_SERVER = fields.String(required=True)
    MAIL_PORT = fields.Integer()
    MAIL_SECURITY = fields.String(
        load_default="starttls", validate=validate.OneOf(["starttls", "tls", "none"])
    )
    MAIL_USERNAME = fields.String()
    MAIL_PASSWORD = fields.String()
    MAIL_DEFAULT_SENDER = fields.String(required=True, validate=validate_sender)
    S3_BUCKET = fields.String(required=True)
    S3_ENDPOINT_URL = fields.String(load_default=None)
    SUPPLIER_NAME = fields.String(required=True)
    SUPPLIER_ADDRESS = fields.String(required=True)
    SUPPLIER_PHONE = fields.String(required=True)
    SUPPLIER_VAT_NUMBER = fields.String(required=True)

    @validates_schema
    def validate_mail_login(self, settings: dict[str, Any], **kwargs: Any) -> None:
        if "MAIL_USERNAME" in settings and "MAIL_PASSWORD" not in settings:
            raise ValidationError("Required with MAIL_USERNAME.", "MAIL_PASSWORD")


class WorkerSettings(ApiSettings):
    REDIS_URL = fields.String(required=True)


def load_settings(schema: Schema, environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the validated settings, or exit with each problem. An empty variable is unset."""
    variables = {name: value for name, value in environment.items() if value}
    try:
        return dict(schema.load(variables, unknown=EXCLUDE))
    except ValidationError as error:
        problems = [f"  {name}: {messages[0]}" for name, messages in error.messages_dict.items()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
