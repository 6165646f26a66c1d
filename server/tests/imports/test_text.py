import pytest

from ferrule.imports.cells.text import BOOLEAN, build_choice_type, clean_text, parse_code
from ferrule.imports.errors import CellError


def test_pasted_spacing_is_normalised():
    assert clean_text("Twin\u00a0and  ear\u200bth\n2.5mm²", 100) == "Twin and earth 2.5mm²"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("a\x00b", "control character"),
        ("2.5mmÂ²", "wrong encoding"),
        ("2.5mm²".encode("cp850").decode("cp1252"), "wrong encoding"),
        ("x" * 11, "longer than 10"),
    ],
)
def test_invalid_text_is_refused(text, expected_message):
    with pytest.raises(CellError, match=expected_message):
        clean_text(text, 10)


@pytest.mark.parametrize("text", ["00123", '="00123"', "'00123"])
def test_code_keeps_leading_zeros(text):
    assert parse_code(text, 40) == "00123"


@pytest.mark.parametrize("text", ["100,517", "100517.0", "100,517.00"])
def test_code_formatted_as_a_number_is_restored(text):
    assert parse_code(text, 40) == "100517"


def test_guarded_code_is_taken_literally():
    assert parse_code("'Mar-25", 40) == "Mar-25"


@pytest.mark.parametrize("text", ["5.01235E+12", "5,01235E+12", "5E+12", "01-Feb", "Mar-25"])
def test_code_rewritten_by_a_spreadsheet_is_refused(text):
    with pytest.raises(CellError, match="spreadsheet"):
        parse_code(text, 40)


@pytest.mark.parametrize("text", ["twin_and_earth", "Twin and Earth", "Twin & earth"])
def test_choice_ignores_case_and_spacing(text):
    assert build_choice_type(["twin_and_earth", "flex"]).parse(text) == "twin_and_earth"


@pytest.mark.parametrize(
    ("text", "expected"), [("Yes", True), ("TRUE", True), ("1", True), ("N", False), ("0", False)]
)
def test_boolean_spellings(text, expected):
    assert BOOLEAN.parse(text) is expected


def test_unknown_boolean_is_refused():
    with pytest.raises(CellError, match="not one of yes, no"):
        BOOLEAN.parse("maybe")
