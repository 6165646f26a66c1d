from decimal import Decimal

import pytest

from ferrule.imports.cells.numbers import (
    AMOUNT,
    UNIT_PRICE,
    build_coordinate_type,
    build_integer_type,
)
from ferrule.imports.errors import CellError

QUANTITY = build_integer_type(0, 1_000_000)


@pytest.mark.parametrize(
    "text",
    ["1234.5", "£1,234.50", "£ 1,234.50", "1,234.50 GBP", "1 234.50", "1234,50", "1.234,50"],
)
def test_formatted_amount_equals_plain_amount(text):
    assert AMOUNT.parse(text) == Decimal("1234.50")


@pytest.mark.parametrize(
    "text", ["-12.50", "-£12.50", "£-12.50", "(£12.50)", "12.50-", "\u221212.50", "12.50 CR"]
)
def test_accounting_notation_is_negative(text):
    assert AMOUNT.parse(text) == Decimal("-12.50")


def test_debit_suffix_is_positive():
    assert AMOUNT.parse("12.50 DR") == Decimal("12.50")


@pytest.mark.parametrize("text", ["0.145", "0,145", ".145", "0.14500", "0.14499999999999999"])
def test_unit_price_keeps_fractions_of_a_penny(text):
    assert UNIT_PRICE.parse(text) == Decimal("0.145")


def test_comma_before_three_digits_is_thousands_in_an_amount():
    assert AMOUNT.parse("£5,000") == 5000


def test_point_before_three_digits_is_decimal_in_a_unit_price():
    assert UNIT_PRICE.parse("1.234") == Decimal("1.234")


@pytest.mark.parametrize(
    ("cell_type", "text"), [(UNIT_PRICE, "1,234"), (AMOUNT, "5.000"), (QUANTITY, "12.000")]
)
def test_separator_with_two_likely_readings_is_refused(cell_type, text):
    with pytest.raises(CellError, match="ambiguous"):
        cell_type.parse(text)


@pytest.mark.parametrize(
    "text", ["POA", "€12.50", "45p", "1e3", "NaN", "1,23,4", "1.2.3", "--1", ".", "£", "12 50"]
)
def test_malformed_number_is_refused(text):
    with pytest.raises(CellError, match="not a number"):
        AMOUNT.parse(text)


def test_scientific_notation_with_every_digit_is_read():
    assert AMOUNT.parse("8.550E+01") == Decimal("85.50")


def test_scientific_notation_without_pence_is_refused():
    with pytest.raises(CellError, match="rounded by a spreadsheet"):
        AMOUNT.parse("1.27E+03")


def test_excess_decimal_places_are_refused():
    with pytest.raises(CellError, match="more than 4 decimal places"):
        UNIT_PRICE.parse("0.12345")


@pytest.mark.parametrize("text", ["-0.01", "9" * 60])
def test_unit_price_out_of_range_is_refused(text):
    with pytest.raises(CellError, match="outside the range"):
        UNIT_PRICE.parse(text)


@pytest.mark.parametrize("text", ["1200", "1,200", "1200.00"])
def test_formatted_quantity_equals_plain_quantity(text):
    assert QUANTITY.parse(text) == 1200


def test_fractional_quantity_is_refused():
    with pytest.raises(CellError, match="not a whole number"):
        QUANTITY.parse("1.9")


@pytest.mark.parametrize("text", ["-1.549", "-1,549", "-1.54900004"])
def test_coordinate_has_no_thousands_separator(text):
    assert build_coordinate_type(-180, 180).parse(text) == Decimal("-1.549")
