from collections.abc import Iterable
from datetime import datetime, time, timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import select

from dev.demo import order_templates as templates
from dev.demo.order_templates import OrderTemplate
from ferrule.accounts.models import TradeAccount
from ferrule.catalogue.models import Product
from ferrule.catalogue.pricing import ACCOUNT_PRICE
from ferrule.clock import SUPPLIER_TIME_ZONE, to_supplier_date
from ferrule.database import db
from ferrule.money import round_to_pence
from ferrule.orders.models import Order, OrderLine, OrderStatus
from ferrule.quotes.models import Quote, QuoteLine, QuoteStatus

VALIDITY = timedelta(days=30)
# A quote is 8% below the account's usual prices.
PRICE_FACTOR = Decimal("0.92")


class QuotePlan(NamedTuple):
    number: str
    title: str
    age_in_days: int
    status: QuoteStatus
    template: OrderTemplate


ESTABLISHED_PLANS = (
    QuotePlan(
        "Q-5102", "Driveway charger, Roundhay", 75, QuoteStatus.DECLINED, templates.CHARGE_POINT
    ),
    QuotePlan(
        "Q-5164", "Car park lights, Otley Road", 41, QuoteStatus.EXPIRED, templates.OUTSIDE_LIGHTS
    ),
    QuotePlan("Q-5203", "Board change, Horsforth", 27, QuoteStatus.OPEN, templates.BOARD_CHANGE),
    QuotePlan("Q-5248", "First fix, plots 7 and 8", 3, QuoteStatus.OPEN, templates.FIRST_FIX),
)
# Its total is above the account's available credit.
NEAR_LIMIT_PLAN = QuotePlan(
    "Q-5239", "Office second fix", 5, QuoteStatus.OPEN, templates.SECOND_FIX
)


def seed_quotes(established: TradeAccount, near_limit: TradeAccount, now: datetime) -> None:
    for plan in ESTABLISHED_PLANS:
        seed_planned_quote(established, plan, now)
    seed_planned_quote(near_limit, NEAR_LIMIT_PLAN, now)
    seed_accepted_quote(established)


def seed_planned_quote(account: TradeAccount, plan: QuotePlan, now: datetime) -> None:
    quantities_by_code = plan.template.quantities_by_code
    query = select(Product.id, Product.code, ACCOUNT_PRICE).where(
        Product.code.in_(quantities_by_code)
    )
    products = {row.code: row for row in db.session.execute(query, {"account_id": account.id})}
    lines = [
        (products[code].id, qty, round_to_pence(products[code].price * PRICE_FACTOR))
        for code, qty in quantities_by_code.items()
    ]
    quote = Quote(number=plan.number, title=plan.title, status=plan.status, account_id=account.id)
    add_quote(quote, now - timedelta(days=plan.age_in_days), lines)


def seed_accepted_quote(account: TradeAccount) -> None:
    """Give the account's accepted order the quote that it came from."""
    order = db.session.scalars(
        select(Order).filter_by(account_id=account.id, status=OrderStatus.ACCEPTED)
    ).one()
    lines = db.session.execute(
        select(OrderLine.product_id, OrderLine.qty, OrderLine.unit_price)
        .filter_by(order_id=order.id)
        .order_by(OrderLine.line_number)
    ).all()
    quote = Quote(
        number="Q-5226",
        title="Garage supply, Wakefield",
        status=QuoteStatus.ACCEPTED,
        account_id=account.id,
    )
    add_quote(quote, order.created_at - timedelta(days=6), lines)
    # The database refuses to commit lines for a quote that already has an order.
    db.session.commit()
    order.source_quote_id = quote.id
    order.client_request_id = f"quote:{quote.id}"


def add_quote(
    quote: Quote, created_at: datetime, lines: Iterable[tuple[int, int, Decimal]]
) -> None:
    last_day = to_supplier_date(created_at) + VALIDITY
    quote.created_at = created_at
    quote.expires_at = datetime.combine(last_day, time(23, 59, 59), SUPPLIER_TIME_ZONE)
    db.session.add(quote)
    db.session.flush()
    db.session.add_all(
        QuoteLine(
            quote_id=quote.id,
            line_number=line_number,
            product_id=product_id,
            qty=qty,
            unit_price=unit_price,
        )
        for line_number, (product_id, qty, unit_price) in enumerate(lines, start=1)
    )
