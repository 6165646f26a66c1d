from typing import Any

from marshmallow import Schema
from marshmallow.fields import Field


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class BaseSchema(Schema):
    """Has snake_case attributes in Python and camelCase keys in JSON."""

    def on_bind_field(self, field_name: str, field_obj: Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # marshmallow's own accessor tries obj[attr] first, which raises for every Row column.
        if isinstance(obj, dict):
            return obj.get(attr, default)
        return getattr(obj, attr)
