from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema
from webargs.fields import DelimitedList

from ferrule.api.fields import (
    BoundedList,
    ClientId,
    Id,
    Quantity,
    Text,
    Timestamp,
    build_enum_validator,
)
from ferrule.api.schema import BaseSchema, to_camel_case
from ferrule.lists.edits import EditType, RefusalCode
from ferrule.lists.models import MAX_LIST_COUNT, MAX_LIST_LINES, MAX_LIST_NAME_LENGTH

MAX_EDITS_PER_REQUEST = 50

REQUIRED_EDIT_FIELDS: dict[str, list[str]] = {
    EditType.CREATE_LIST: ["name"],
    EditType.RENAME_LIST: ["name"],
    EditType.DELETE_LIST: [],
    EditType.ADD_LINES: ["lines"],
    EditType.SET_QUANTITY: ["product_id", "qty"],
    EditType.MOVE_LINE: ["product_id", "after_product_id"],
    EditType.REMOVE_LINE: ["product_id"],
}


class ListAdditionSchema(BaseSchema):
    product_id = Id(required=True)
    qty = Quantity(required=True)


class ListEditSchema(BaseSchema):
    id = ClientId(required=True)
    type = fields.String(required=True, validate=build_enum_validator(EditType))
    list_id = ClientId(required=True)
    name = Text(min_length=1, max_length=MAX_LIST_NAME_LENGTH)
    lines = BoundedList(fields.Nested(ListAdditionSchema), max_length=MAX_LIST_LINES)
    product_id = Id()
    qty = Quantity()
    after_product_id = Id(allow_none=True, metadata={"description": "Null moves to the top"})

    @validates_schema
    def validate_required_fields(self, data: dict[str, Any], **kwargs: Any) -> None:
        for name in REQUIRED_EDIT_FIELDS[data["type"]]:
            if name not in data:
                raise ValidationError(f"Required for {data['type']}.", to_camel_case(name))


class ListEditBatchSchema(BaseSchema):
    edits = BoundedList(
        fields.Nested(ListEditSchema), max_length=MAX_EDITS_PER_REQUEST, required=True
    )


class ListQuerySchema(BaseSchema):
    known_revisions = DelimitedList(
        Id(),
        load_default=list,
        validate=validate.Length(max=MAX_LIST_COUNT),
        metadata={"description": "Lists at these revisions are returned with null lines"},
    )


class ListLineSchema(BaseSchema):
    product_id = Id(required=True)
    qty = fields.Integer(required=True)
    sort = fields.Integer(required=True)


class StoredLines(fields.List[Any]):
    """Lines are stored in their JSON form, so they skip marshmallow's per-field dump."""

    def _serialize(self, value: list[Any] | None, *args: Any, **kwargs: Any) -> list[Any] | None:
        return value


class UserListSchema(BaseSchema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    revision = Id(required=True)
    updated_at = Timestamp(required=True)
    lines = StoredLines(fields.Nested(ListLineSchema), required=True, allow_none=True)


class UserListsSchema(BaseSchema):
    items = fields.Nested(UserListSchema, many=True, required=True)


class ListRefusalSchema(BaseSchema):
    edit_id = fields.String(required=True)
    code = fields.String(required=True, validate=build_enum_validator(RefusalCode))
    message = fields.String(required=True)
    product_id = Id(required=True, allow_none=True)


class ListEditResultSchema(UserListsSchema):
    refusals = fields.Nested(ListRefusalSchema, many=True, required=True)
