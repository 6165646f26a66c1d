"""Turns the products that match a cable into priced ways of covering a run."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from math import ceil

from ferrule.api.fields import MAX_QUANTITY
from ferrule.database import AnyRow
from ferrule.money import calculate_line_total

MAX_OFFER_COUNT = 5
CUT_TO_LENGTH_M = 1


@dataclass(frozen=True)
class OfferLine:
    product: AnyRow
    qty: int

    @property
    def unit_length_m(self) -> Decimal:
        length_m: Decimal = self.product.length_m
        return length_m

    @property
    def is_one_length(self) -> bool:
        return self.qty == 1 or self.unit_length_m == CUT_TO_LENGTH_M

    @property
    def total(self) -> Decimal:
        return calculate_line_total(self.qty, self.product.price)


@dataclass(frozen=True)
class Offer:
    lines: Sequence[OfferLine]

    @property
    def total(self) -> Decimal:
        return sum((line.total for line in self.lines), Decimal(0))


def rank_lines(products: Sequence[AnyRow], length_m: float, is_ring: bool) -> list[OfferLine]:
    """Return a line for each product that can cover `length_m`, cheapest first.

    Several drums need a joint, so they are a last resort, except in a ring final, which is cut
    at every socket.
    """
    # str() keeps the decimal that was sent: Decimal(0.3) is slightly less than 0.3.
    run_length_m = Decimal(str(length_m))
    lines = [OfferLine(product, ceil(run_length_m / product.length_m)) for product in products]
    lines = [line for line in lines if line.qty <= MAX_QUANTITY]
    if not is_ring:
        lines = [line for line in lines if line.is_one_length] or lines
    return sorted(lines, key=lambda line: (line.total, line.product.id))


def build_offers(
    product_groups: Sequence[Sequence[AnyRow]], length_m: float, is_ring: bool
) -> list[Offer]:
    """Return offers with one product from every group, cheapest first.

    Offer n takes the nth cheapest of each group, so an empty group gives no offer at all.
    """
    ranked_groups = [rank_lines(products, length_m, is_ring) for products in product_groups]
    offers = [Offer(lines) for lines in zip(*ranked_groups, strict=False)]
    return offers[:MAX_OFFER_COUNT]
