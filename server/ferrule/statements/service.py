"""Renders statement PDFs once and keeps them in the file storage."""

from hashlib import sha256

from flask import current_app
from sqlalchemy import func, select, update

from ferrule.adapters import get_file_storage
from ferrule.database import db
from ferrule.statements.models import Statement
from ferrule.statements.pdf import LAYOUT_VERSION, Supplier, render_statement
from ferrule.statements.queries import StatementDetail, get_statement

PDF_MIME_TYPE = "application/pdf"
RENDER_BATCH_SIZE = 100


def load_pdf(statement: StatementDetail) -> bytes:
    """Return the stored PDF, rendering it if there is none. Raises StorageError.

    The key is a hash of everything on the pages, so a corrected statement has a new key.
    """
    supplier = get_supplier()
    digest = sha256(repr((LAYOUT_VERSION, supplier, statement)).encode()).hexdigest()
    key = f"statements/{statement.id}/{digest}.pdf"
    storage = get_file_storage()
    pdf = storage.read_file(key)
    if pdf is None:
        pdf = render_statement(statement, supplier)
        storage.write_file(key, pdf, PDF_MIME_TYPE)
    return pdf


def render_missing_pdfs() -> None:
    """Store the PDFs of one batch of new statements, ahead of their first request."""
    new_statements = db.session.execute(
        select(Statement.account_id, Statement.id)
        .where(Statement.pdf_rendered_at.is_(None))
        .order_by(Statement.id.desc())
        .limit(RENDER_BATCH_SIZE)
    ).all()
    for account_id, statement_id in new_statements:
        load_pdf(get_statement(account_id, statement_id))
        db.session.execute(
            update(Statement).filter_by(id=statement_id).values(pdf_rendered_at=func.now())
        )
        db.session.commit()


def get_supplier() -> Supplier:
    config = current_app.config
    return Supplier(
        name=config["SUPPLIER_NAME"],
        address_lines=config["SUPPLIER_ADDRESS"].split("|"),
        phone=config["SUPPLIER_PHONE"],
        vat_number=config["SUPPLIER_VAT_NUMBER"],
    )
