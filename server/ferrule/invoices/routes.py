from typing import Any

from ferrule.api.blueprint import Blueprint
from ferrule.auth.access import account_required, get_account_id
from ferrule.invoices import queries
from ferrule.invoices.schemas import InvoicePageSchema, InvoiceQuerySchema, InvoiceSchema

blueprint = Blueprint("invoices", __name__)


@blueprint.get("/invoices")
@account_required
@blueprint.arguments(InvoiceQuerySchema, location="query")
@blueprint.response(200, InvoicePageSchema)
def list_invoices(query: dict[str, Any]) -> dict[str, Any]:
    """List the account's invoices and credit notes, newest first."""
    return queries.list_invoices(get_account_id(), **query)


@blueprint.get("/invoices/<id:invoice_id>")
@account_required
@blueprint.response(200, InvoiceSchema)
def get_invoice(invoice_id: int) -> dict[str, Any]:
    """Get an invoice or a credit note with its lines."""
    return queries.get_invoice(get_account_id(), invoice_id)
