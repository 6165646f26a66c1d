"""marshmallow fields that every feature's schemas share."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any, TypeVar

from marshmallow import ValidationError, fields, validate

from ferrule.money import round_to_pence

# 18 digits always fit PostgreSQL's bigint.
ID_PATTERN = "[0-9]{1,18}"
MAX_QUANTITY = 9999

Number = TypeVar("Number", int, Decimal)


def build_enum_validator(enum_class: type[StrEnum]) -> validate.OneOf:
    return validate.OneOf([member.value for member in enum_class])


class NumberString(fields.Field[Number]):
    """A number that travels as a JSON string, so that JavaScript cannot round it."""

    pattern: str
    invalid_message: str

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.metadata = {"type": "string", "pattern": f"^{self.pattern}$", **self.metadata}

    def validate_text(self, value: Any) -> str:
        if not isinstance(value, str) or not re.fullmatch(self.pattern, value):
            raise ValidationError(self.invalid_message)
        return value


class Id(NumberString[int]):
    pattern = ID_PATTERN
    invalid_message = "Not a valid id."

    def _serialize(self, value: int | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else str(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        return int(self.validate_text(value))


class DecimalString(NumberString[Decimal]):
    invalid_message = "Not a valid amount."

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Decimal:
        return Decimal(self.validate_text(value))


class Money(DecimalString):
    """A signed total, sent with 2 decimal places."""

    pattern = r"-?[0-9]{1,15}(\.[0-9]{1,2})?"

    def _serialize(self, value: Decimal | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else str(round_to_pence(value))


class UnitPrice(DecimalString):
    """The price of one unit, sent with 4 decimal places."""

    pattern = r"[0-9]{1,6}(\.[0-9]{1,4})?"

    def _serialize(self, value: Decimal | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{value:.4f}"


class Quantity(fields.Integer):
    def __init__(self, **kwargs: Any) -> None:
        quantity_range = validate.Range(1, MAX_QUANTITY, error="Enter a quantity from 1 to 9999")
        super().__init__(strict=True, validate=quantity_range, **kwargs)


class Text(fields.String):
    """User input: trimmed, bounded in length, and free of NUL, which PostgreSQL cannot store."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        error = (
            "Enter {min} to {max} characters" if min_length else "Enter {max} characters or fewer"
        )
        self.validate_length = validate.Length(min_length, max_length, error=error)
        self.validators.append(self.validate_length)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if "\0" in text:
            raise ValidationError("Contains a character that can't be saved")
        # marshmallow runs every validator, so a pattern would otherwise scan an oversized value.
        return self.validate_length(text.strip())


class ClientId(Text):
    """An id that the app generates, so that a repeated request is recognised."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=64, validate=validate.Regexp("^[A-Za-z0-9_-]{8,64}$"), **kwargs)


class BoundedList(fields.List[Any]):
    """Checks its length before it loads any item, so an oversized list is refused quickly."""

    def __init__(
        self, item_field: fields.Field[Any], *, max_length: int, min_length: int = 0, **kwargs: Any
    ) -> None:
        self.validate_length = validate.Length(min_length, max_length)
        super().__init__(item_field, validate=self.validate_length, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.validate_length(value)
        return super()._deserialize(value, *args, **kwargs)


class Timestamp(fields.AwareDateTime):
    """ISO 8601 with an offset. Loads as UTC, since PostgreSQL refuses offsets over 16 hours."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        try:
            return super()._deserialize(value, *args, **kwargs).astimezone(UTC)
        except OverflowError as error:
            raise ValidationError("Not a valid timestamp.") from error
