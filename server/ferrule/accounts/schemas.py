from marshmallow import fields

from ferrule.api.fields import Id, Money, Text, Timestamp
from ferrule.api.schema import BaseSchema


class LinkRequestSchema(BaseSchema):
    account_number = Text(min_length=1, max_length=64, required=True)
    link_code = Text(min_length=1, max_length=128, required=True)


class AccountSchema(BaseSchema):
    id = Id(required=True)
    account_number = fields.String(required=True)
    name = fields.String(required=True)
    balance = Money(required=True)
    credit_limit = Money(required=True)
    available_credit = Money(
        required=True, metadata={"description": "Negative when the account is over its limit"}
    )
    held_by_orders = Money(required=True)
    overdue = Money(required=True)
    currency = fields.String(required=True)
    updated_at = Timestamp(required=True)
    ready_order_count = fields.Integer(required=True)
