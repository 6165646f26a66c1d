"""Each factory commits one document with its lines. Keyword arguments override its columns."""

from datetime import date, timedelta
from decimal import Decimal

from ferrule.clock import get_current_time
from ferrule.database import db
from ferrule.invoices.models import Invoice, InvoiceLine
from ferrule.quotes.models import Quote, QuoteLine
from ferrule.statements.models import Statement, StatementTransaction
from tests.factories import create_product, serial_numbers


def save_document(document, build_lines):
    db.session.add(document)
    db.session.flush()
    db.session.add_all(build_lines(document.id))
    db.session.commit()
    db.session.refresh(document)
    return document


def create_quote(*, account, lines=None, **columns):
    """`lines` are (product, qty, unit_price). The default is one line of £100."""
    lines = [(create_product(), 1, "100")] if lines is None else lines
    defaults = {
        "account_id": account.id,
        "number": f"Q-{next(serial_numbers)}",
        "expires_at": get_current_time() + timedelta(days=1),
    }
    return save_document(
        Quote(**defaults | columns),
        lambda quote_id: [
            QuoteLine(
                quote_id=quote_id,
                line_number=line_number,
                product_id=product.id,
                qty=qty,
                unit_price=Decimal(unit_price),
            )
            for line_number, (product, qty, unit_price) in enumerate(lines, start=1)
        ],
    )


def create_invoice(*, account, lines=(), **columns):
    """`lines` are (name, qty, unit_price), and must add up to `net`."""
    defaults = {
        "account_id": account.id,
        "number": f"INV-{next(serial_numbers)}",
        "date": date(2026, 11, 3),
        "due_date": date(2029, 12, 31),
        "net": Decimal("100"),
        "vat": Decimal("20"),
    }
    return save_document(
        Invoice(**defaults | columns),
        lambda invoice_id: [
            InvoiceLine(
                invoice_id=invoice_id,
                line_number=line_number,
                name=name,
                qty=qty,
                unit_price=Decimal(unit_price),
            )
            for line_number, (name, qty, unit_price) in enumerate(lines, start=1)
        ],
    )


def create_statement(*, account, opening="0", transactions=(), **columns):
    """`transactions` are (day of November 2026, ref, type, amount)."""
    defaults = {
        "account_id": account.id,
        "period_start": date(2026, 11, 1),
        "period_end": date(2026, 11, 30),
        "opening": Decimal(opening),
        "closing": Decimal(opening) + sum(Decimal(amount) for *_, amount in transactions),
    }
    return save_document(
        Statement(**defaults | columns),
        lambda statement_id: [
            StatementTransaction(
                statement_id=statement_id,
                line_number=line_number,
                date=date(2026, 11, day),
                ref=ref,
                type=transaction_type,
                amount=Decimal(amount),
            )
            for line_number, (day, ref, transaction_type, amount) in enumerate(transactions, 1)
        ],
    )
