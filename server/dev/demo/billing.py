"""Adds the quotes, invoices and statements that go with the seeded orders."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from itertools import count

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from dev.demo.ledger import PAYMENT_TERMS, seed_ledger
from dev.demo.orders import VAT_RATE
from dev.demo.quotes import seed_quotes
from dev.demo.working_days import add_working_days
from ferrule.accounts.models import TradeAccount
from ferrule.clock import to_supplier_date
from ferrule.database import db
from ferrule.invoices.models import Invoice, InvoiceLine, InvoiceType
from ferrule.money import calculate_line_total, round_to_pence
from ferrule.orders.models import Order, OrderLine

ESTABLISHED_ACCOUNT_NUMBER = "100482"
NEAR_LIMIT_ACCOUNT_NUMBER = "100236"
NEAR_LIMIT_AVAILABLE_CREDIT = Decimal("61.80")
FIRST_INVOICE_NUMBER = 70101


def seed_billing(now: datetime) -> None:
    today = to_supplier_date(now)
    established, near_limit = (
        db.session.scalars(select(TradeAccount).filter_by(account_number=number)).one()
        for number in (ESTABLISHED_ACCOUNT_NUMBER, NEAR_LIMIT_ACCOUNT_NUMBER)
    )
    seed_invoices()
    seed_credit_note(established, today)
    seed_ledger(established, today, has_overdue_invoice=True)
    seed_ledger(near_limit, today, has_overdue_invoice=False)
    near_limit.credit_limit = near_limit.balance + NEAR_LIMIT_AVAILABLE_CREDIT
    seed_quotes(established, near_limit, now)


def seed_invoices() -> None:
    orders = db.session.scalars(
        select(Order).where(Order.invoiced_at.is_not(None)).order_by(Order.invoiced_at)
    )
    for number, order in zip(count(FIRST_INVOICE_NUMBER), orders.all()):
        invoice_date = to_supplier_date(order.invoiced_at or order.created_at)
        invoice = Invoice(
            number=f"INV-{number}", date=invoice_date, due_date=invoice_date + PAYMENT_TERMS
        )
        add_invoice(invoice, order, [(line, line.qty) for line in list_order_lines(order)])


def seed_credit_note(account: TradeAccount, today: date) -> None:
    """Credit one unit from last month's first invoice, so that the latest statement shows it."""
    last_month_start = today + relativedelta(months=-1, day=1)
    invoice, order = db.session.execute(
        select(Invoice, Order)
        .join(Order)
        .where(Invoice.account_id == account.id, Invoice.date >= last_month_start)
        .order_by(Invoice.date)
        .limit(1)
    ).one()
    credit_note = Invoice(
        number="CN-3021", type=InvoiceType.CREDIT_NOTE, date=add_working_days(invoice.date, 2)
    )
    add_invoice(credit_note, order, [(list_order_lines(order)[0], -1)])


def list_order_lines(order: Order) -> Sequence[OrderLine]:
    query = select(OrderLine).filter_by(order_id=order.id).order_by(OrderLine.line_number)
    return db.session.scalars(query).all()


def add_invoice(
    invoice: Invoice, order: Order, lines_with_qty: Sequence[tuple[OrderLine, int]]
) -> None:
    line_totals = (calculate_line_total(qty, line.unit_price) for line, qty in lines_with_qty)
    invoice.net = sum(line_totals, start=Decimal(0))
    invoice.vat = round_to_pence(invoice.net * VAT_RATE)
    invoice.account_id = order.account_id
    invoice.order_id = order.id
    invoice.po_ref = order.po_ref
    db.session.add(invoice)
    db.session.flush()
    db.session.add_all(
        InvoiceLine(
            invoice_id=invoice.id,
            line_number=line_number,
            product_id=line.product_id,
            code=line.code,
            name=line.name,
            unit=line.unit,
            qty=qty,
            unit_price=line.unit_price,
        )
        for line_number, (line, qty) in enumerate(lines_with_qty, start=1)
    )
