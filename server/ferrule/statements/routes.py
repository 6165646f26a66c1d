from flask import Response

from ferrule.api.blueprint import Blueprint
from ferrule.api.downloads import FILE_SCHEMA, build_download_response
from ferrule.auth.access import account_required, get_account_id
from ferrule.statements import queries
from ferrule.statements.schemas import StatementSchema
from ferrule.statements.service import PDF_MIME_TYPE, load_pdf

blueprint = Blueprint("statements", __name__)


@blueprint.get("/statements/latest")
@account_required
@blueprint.response(200, StatementSchema)
def get_latest_statement() -> queries.StatementDetail:
    """Get the statement with the latest period end, or 404 before the first one."""
    return queries.get_latest_statement(get_account_id())


@blueprint.get("/statements/<id:statement_id>/pdf")
@account_required
@blueprint.response(200, FILE_SCHEMA, content_type=PDF_MIME_TYPE)
def get_statement_pdf(statement_id: int) -> Response:
    """Download a statement as a PDF."""
    statement = queries.get_statement(get_account_id(), statement_id)
    pdf = load_pdf(statement)
    return build_download_response(pdf, PDF_MIME_TYPE, f"statement-{statement.period_end}.pdf")
