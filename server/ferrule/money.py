from decimal import ROUND_HALF_UP, Decimal

PENNY = Decimal("0.01")
MAX_UNIT_PRICE = Decimal("999999.9999")


def round_to_pence(amount: Decimal) -> Decimal:
    """Round half up, as PostgreSQL's round() and the app do."""
    return amount.quantize(PENNY, ROUND_HALF_UP)


def calculate_line_total(qty: int, unit_price: Decimal) -> Decimal:
    return round_to_pence(qty * unit_price)
