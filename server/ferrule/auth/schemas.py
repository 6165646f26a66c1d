from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from ferrule.api.fields import Id, Text, Timestamp
from ferrule.api.schema import BaseSchema

INVALID_EMAIL_MESSAGE = "Enter a valid email address"


def validate_ascii_email(email: str) -> None:
    """SMTP without extensions carries printable ASCII only."""
    if not (email.isascii() and email.isprintable()):
        raise ValidationError(INVALID_EMAIL_MESSAGE)


class CodeRequestSchema(BaseSchema):
    email = Text(
        max_length=254,
        required=True,
        validate=[validate.Email(error=INVALID_EMAIL_MESSAGE), validate_ascii_email],
        metadata={"format": "email"},
    )

    @post_load
    def normalize_email(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return {**data, "email": data["email"].lower()}


class SessionRequestSchema(CodeRequestSchema):
    code = Text(
        max_length=6,
        required=True,
        validate=validate.Regexp("^[0-9]{6}$", error="Enter the 6-digit code"),
    )


class UserSchema(BaseSchema):
    id = Id(required=True)
    email = fields.String(required=True)
    display_name = fields.String(required=True)
    account_id = Id(required=True, allow_none=True)
    linked_at = Timestamp(required=True, allow_none=True)


class SessionSchema(BaseSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)
