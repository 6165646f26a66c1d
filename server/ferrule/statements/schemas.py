from flask import url_for
from marshmallow import fields

from ferrule.api.fields import Id, Money, build_enum_validator
from ferrule.api.schema import BaseSchema
from ferrule.statements.models import TransactionType


class StatementTransactionSchema(BaseSchema):
    date = fields.Date(required=True)
    ref = fields.String(required=True)
    type = fields.String(required=True, validate=build_enum_validator(TransactionType))
    amount = Money(required=True, metadata={"description": "The change in the balance"})
    balance = Money(required=True, metadata={"description": "After this transaction"})
    invoice_id = Id(required=True, allow_none=True)
    po_ref = fields.String(required=True)


class StatementSchema(BaseSchema):
    id = Id(required=True)
    period_start = fields.Date(required=True)
    period_end = fields.Date(required=True)
    opening = Money(required=True)
    closing = Money(required=True)
    pdf_url = fields.Function(
        lambda statement: url_for(".get_statement_pdf", statement_id=statement.id),
        required=True,
        metadata={"type": "string", "description": "A path on the API's host; needs the token"},
    )
    transactions = fields.Nested(StatementTransactionSchema, many=True, required=True)
