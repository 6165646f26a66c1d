from typing import Any

from flask import Response

from ferrule.api.blueprint import Blueprint
from ferrule.api.downloads import FILE_SCHEMA, build_download_response
from ferrule.auth.access import account_required, get_account_id
from ferrule.exports.catalogue import export_catalogue
from ferrule.exports.csv_stream import CsvStream
from ferrule.exports.invoices import export_invoices
from ferrule.exports.schemas import CatalogueExportQuerySchema, InvoiceExportQuerySchema

CSV_MIME_TYPE = "text/csv"
ROW_COUNT_HEADER = "X-Row-Count"
CSV_HEADERS = {
    ROW_COUNT_HEADER: {
        "description": "Rows after the header. A body with fewer was cut short.",
        "schema": {"type": "integer"},
    }
}

blueprint = Blueprint("exports", __name__)


@blueprint.get("/exports/catalogue")
@account_required
@blueprint.arguments(CatalogueExportQuerySchema, location="query")
@blueprint.response(200, FILE_SCHEMA, content_type=CSV_MIME_TYPE, headers=CSV_HEADERS)
@blueprint.alt_response(204, description="Nothing to export", success=True)
def get_catalogue_export(query: dict[str, Any]) -> Response:
    """Stream the catalogue, at the account's prices, as CSV."""
    return build_csv_response(export_catalogue(get_account_id(), **query), "catalogue.csv")


@blueprint.get("/exports/invoices")
@account_required
@blueprint.arguments(InvoiceExportQuerySchema, location="query")
@blueprint.response(200, FILE_SCHEMA, content_type=CSV_MIME_TYPE, headers=CSV_HEADERS)
@blueprint.alt_response(204, description="Nothing to export", success=True)
def get_invoice_export(query: dict[str, Any]) -> Response:
    """Stream up to 12 months of invoices and credit notes as CSV. Both dates are included.

    The formats xero, sage and sage50 need nominalCode and supplierReference.
    """
    file_name = f"invoices-{query['from_date']}-to-{query['to_date']}.csv"
    return build_csv_response(export_invoices(get_account_id(), **query), file_name)


def build_csv_response(stream: CsvStream | None, file_name: str) -> Response:
    if stream is None:
        return Response(status=204)
    response = build_download_response(stream.chunks, CSV_MIME_TYPE, file_name)
    # A proxy can turn a broken stream into a well-formed response, so the client counts the rows.
    response.headers[ROW_COUNT_HEADER] = str(stream.row_count)
    response.call_on_close(stream.close)
    return response
