"""The changes of a quote's status."""

from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import bindparam, select, update

from ferrule.database import db
from ferrule.errors import ConflictError, NotFoundError
from ferrule.orders.placement import PlacedOrder, PricedLine, place_order
from ferrule.quotes.models import Quote, QuoteStatus
from ferrule.quotes.queries import CURRENT_STATUS, IS_OWN, IS_PAST_EXPIRY, list_quote_lines

NOT_OPEN_MESSAGES: dict[str, str] = {
    QuoteStatus.ACCEPTED: "This quotation has already been accepted",
    QuoteStatus.DECLINED: "This quotation has been declined. Ask your branch for a new one.",
    QuoteStatus.EXPIRED: "This quotation has expired. Ask your branch for a new one.",
}

LOCK_QUOTE = (
    select(CURRENT_STATUS)
    .where(IS_OWN, Quote.id == bindparam("quote_id"))
    .with_for_update(key_share=True)
)


def accept_quote(
    account_id: int, user_id: int, quote_id: int, acceptance: Mapping[str, Any], now: datetime
) -> PlacedOrder:
    """Order the quote's lines at the quoted prices. A repeat returns the original order."""

    def load_lines() -> list[PricedLine]:
        require_open(lock_quote(account_id, quote_id, now))
        lines = load_quoted_lines(quote_id, acceptance["total"])
        set_status(quote_id, QuoteStatus.ACCEPTED)
        return lines

    return place_order(
        account_id=account_id,
        user_id=user_id,
        # The cart's request ids cannot contain a colon.
        client_request_id=f"quote:{quote_id}",
        checkout=acceptance,
        load_lines=load_lines,
        source_quote_id=quote_id,
    )


def decline_quote(account_id: int, quote_id: int, now: datetime) -> None:
    status = lock_quote(account_id, quote_id, now)
    if status != QuoteStatus.DECLINED:
        require_open(status)
        set_status(quote_id, QuoteStatus.DECLINED)
    db.session.commit()


def expire_quotes(now: datetime) -> None:
    """Store the status that reads already report, for the back office's own queries."""
    unlocked_ids = select(Quote.id).where(IS_PAST_EXPIRY).with_for_update(skip_locked=True)
    statement = update(Quote).where(Quote.id.in_(unlocked_ids)).values(status=QuoteStatus.EXPIRED)
    db.session.connection().execute(statement, {"now": now})
    db.session.commit()


def lock_quote(account_id: int, quote_id: int, now: datetime) -> str:
    """Return the quote's status. The lock also holds off changes to its lines."""
    parameters = {"account_id": account_id, "quote_id": quote_id, "now": now}
    status: str | None = db.session.scalar(LOCK_QUOTE, parameters)
    if status is None:
        raise NotFoundError("Quotation not found")
    return status


def require_open(status: str) -> None:
    if status != QuoteStatus.OPEN:
        raise ConflictError("quote_not_open", NOT_OPEN_MESSAGES[status])


def load_quoted_lines(quote_id: int, expected_total: Decimal | None) -> list[PricedLine]:
    lines = list_quote_lines(quote_id)
    if not lines:
        raise ConflictError("quote_empty", "This quotation has no items yet. Contact your branch.")
    if expected_total not in (None, sum(line.line_total for line in lines)):
        raise ConflictError(
            "prices_changed", "Your branch has changed this quotation. Check the new total."
        )
    return [
        PricedLine(line.product_id, line.code, line.name, line.unit, line.qty, line.unit_price)
        for line in lines
    ]


def set_status(quote_id: int, status: QuoteStatus) -> None:
    db.session.execute(update(Quote).filter_by(id=quote_id).values(status=status))
