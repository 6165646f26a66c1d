"""Amounts, prices and whole numbers."""

import re
from decimal import Decimal

from sqlalchemy import Double, Integer, Numeric

from ferrule.imports.columns import CellType
from ferrule.imports.errors import CellError
from ferrule.money import MAX_UNIT_PRICE

_PLAIN_NUMBER = re.compile(r"[0-9]{1,15}(\.[0-9]{1,2})?")
_CURRENCY = re.compile(r"\s*(£|GBP)\s*", re.IGNORECASE)
# -1, 1-, (1) and 1 CR are all negative in accounting programs; 1 DR is positive.
_NEGATIVE = re.compile(r"[-\u2212\u2013](.+)|(.+)-|\((.+)\)|(.+)CR", re.IGNORECASE)
_POSITIVE = re.compile(r"^\+|DR$", re.IGNORECASE)
_DECIMAL_POINT = re.compile(r"([1-9][0-9]{0,2}(?:[,\s][0-9]{3})+|[0-9]*)(?:\.([0-9]*))?")
_DECIMAL_COMMA = re.compile(r"([1-9][0-9]{0,2}(?:[.\s][0-9]{3})+|[0-9]+),([0-9]+)")
_SCIENTIFIC_NOTATION = re.compile(r"[0-9](\.[0-9]+)?[Ee][-+][0-9]{1,2}")
# The separator of 1,234 or 1.234 marks thousands in one locale and decimals in another.
_ONE_SEPARATOR = re.compile(r"([1-9][0-9]{0,2})([.,])([0-9]{3})")
# Spreadsheets write binary fractions: 0.14499999999999999 for 0.145.
_FLOAT_TOLERANCE = Decimal("1e-9")


def build_decimal_type(places: int, minimum: str, maximum: str) -> CellType:
    """Return the type of a number from `minimum` to `maximum`. Nothing is rounded to fit."""
    lower_bound, upper_bound = Decimal(minimum), Decimal(maximum)
    quantum = Decimal(1).scaleb(-places)

    def parse_decimal(text: str) -> Decimal:
        if _PLAIN_NUMBER.fullmatch(text):
            number = Decimal(text)
        else:
            number = _parse_formatted_number(text, places, upper_bound)
        if not lower_bound <= number <= upper_bound:
            raise CellError(f"is outside the range {lower_bound:,} to {upper_bound:,}")
        rounded = number.quantize(quantum)
        if abs(rounded - number) > _FLOAT_TOLERANCE:
            raise CellError(
                f"has more than {places} decimal places" if places else "is not a whole number"
            )
        return rounded

    return CellType(parse_decimal, Numeric())


def build_integer_type(minimum: int, maximum: int) -> CellType:
    parse_decimal = build_decimal_type(0, str(minimum), str(maximum)).parse
    return CellType(lambda text: int(parse_decimal(text)), Integer())


def build_coordinate_type(minimum: int, maximum: int) -> CellType:
    """Return the type of a latitude or longitude in degrees, with any number of places."""

    def parse_coordinate(text: str) -> Decimal:
        degrees = _parse_formatted_number(text.removesuffix("°"), 6, Decimal(maximum))
        if not minimum <= degrees <= maximum:
            raise CellError(f"is outside the range {minimum} to {maximum}")
        # Six places are about 10 cm.
        return round(degrees, 6)

    return CellType(parse_coordinate, Double())


def _parse_formatted_number(text: str, places: int, maximum: Decimal) -> Decimal:
    text = _CURRENCY.sub("", text)
    # Excel's Accounting format shows zero as a dash. As a unit price, a dash means no price.
    if text == "-" and places <= 2:
        return Decimal(0)
    if negative := _NEGATIVE.fullmatch(text):
        digits = next(group for group in negative.groups() if group)
        return -_parse_unsigned_number(digits.strip(), places, maximum)
    return _parse_unsigned_number(_POSITIVE.sub("", text).strip(), places, maximum)


def _parse_unsigned_number(text: str, places: int, maximum: Decimal) -> Decimal:
    if one_separator := _ONE_SEPARATOR.fullmatch(text):
        return _resolve_separator(*one_separator.groups(), places=places, maximum=maximum)
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        return _parse_scientific_notation(text, places)
    match = _DECIMAL_POINT.fullmatch(text) or _DECIMAL_COMMA.fullmatch(text)
    if match is None or not any(match.groups()):
        raise CellError("is not a number")
    whole, fraction = match.groups("")
    return Decimal(f"0{re.sub(r'[^0-9]', '', whole)}.{fraction}")


def _parse_scientific_notation(text: str, places: int) -> Decimal:
    """Accept 8.550E+01, but not 1.27E+03, whose units or pence may have been rounded away."""
    number = Decimal(text)
    if int(number.as_tuple().exponent) > -min(places, 2):
        raise CellError("was rounded by a spreadsheet. Format the column as Number")
    return number


def _resolve_separator(
    whole: str, separator: str, digits: str, *, places: int, maximum: Decimal
) -> Decimal:
    """Read 1,234 or 1.234 the UK way, unless the column makes the other reading as likely."""
    as_thousands, as_fraction = Decimal(whole + digits), Decimal(f"{whole}.{digits}")
    allows_fraction = places >= len(digits)
    if maximum < 1000 or (separator == "." and allows_fraction):
        return as_fraction
    if separator == "," and not allows_fraction:
        return as_thousands
    raise CellError(f"is ambiguous. Write {as_thousands} or {as_fraction.normalize():f}")


AMOUNT = build_decimal_type(2, "-999999999.99", "999999999.99")
NON_NEGATIVE_AMOUNT = build_decimal_type(2, "0", "999999999.99")
UNIT_PRICE = build_decimal_type(4, "0", str(MAX_UNIT_PRICE))
