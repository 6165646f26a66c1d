"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Any, TypeVar

import orjson
from marshmallow import ValidationError, fields

from ferrule.api.schema import BaseSchema

PAGE_SIZE = 30
# The extra row shows whether another page follows.
PAGE_QUERY_LIMIT = PAGE_SIZE + 1

RowType = TypeVar("RowType")


class Cursor(fields.Field[tuple[Any, ...]]):
    """Loads `?cursor=` as a tuple that `key_fields` have validated, or None on the first page.

    An Integer key field needs a Range validator that fits its column.
    """

    def __init__(self, *key_fields: fields.Field[Any]) -> None:
        super().__init__(load_default=None, metadata={"type": "string"})
        self.sort_key_field = fields.Tuple(key_fields)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> tuple[Any, ...]:
        try:
            return tuple(self.sort_key_field.deserialize(orjson.loads(urlsafe_b64decode(value))))
        except (ValueError, ValidationError) as error:
            raise ValidationError("Not a valid cursor.") from error


class PageSchema(BaseSchema):
    """A subclass adds `items`."""

    next_cursor = fields.String(required=True, allow_none=True)


def encode_cursor(sort_key: Sequence[object]) -> str:
    """Encode every value as a string, which is the form that Id and Timestamp load."""
    return urlsafe_b64encode(orjson.dumps([str(value) for value in sort_key])).decode()


def build_page(
    rows: Sequence[RowType], get_sort_key: Callable[[RowType], Sequence[object]]
) -> dict[str, Any]:
    """Build {items, next_cursor} from `rows` that were selected with PAGE_QUERY_LIMIT."""
    items = rows[:PAGE_SIZE]
    has_next_page = len(rows) > PAGE_SIZE
    next_cursor = encode_cursor(get_sort_key(items[-1])) if has_next_page else None
    return {"items": items, "next_cursor": next_cursor}
