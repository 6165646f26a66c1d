"""Cells that only products have."""

import re

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from ferrule.imports.cells.text import build_list_type, clean_text, parse_code, split_items
from ferrule.imports.columns import CellType
from ferrule.imports.errors import CellError, quote_value

CATEGORY_SEPARATOR = " > "
MAX_CATEGORY_DEPTH = 6
MAX_BARCODE_COUNT = 20
MAX_SPEC_COUNT = 100

_UNIT_ALIASES = {
    **dict.fromkeys(("ea", "pc", "pcs"), "each"),
    **dict.fromkeys(("m", "mtr", "meter", "metres"), "metre"),
    "pk": "pack",
    "bx": "box",
}
# Barcodes have at least 8 digits, so a separator between two such runs ends a barcode.
_BARCODE_BOUNDARY = re.compile(r"(?<=[0-9]{8})[\s,;/]+(?=[0-9]{8})")
# As printed under the bars, or as a spreadsheet formats a number: 5 012345 678900, 5012345678900.00
_FORMATTED_BARCODE = re.compile(r"([0-9]{1,7}(?:[ ,][0-9]{1,7})+|[0-9]{8,})(?:\.0+)?")
# 5.01235E+12 after it was formatted as a number again.
_ROUNDED_BARCODE = re.compile(r"[1-9][0-9]{5}0{6,8}")
_IMAGE_ADDRESS = re.compile(r"(https?://|/)[^/].*", re.IGNORECASE)


def parse_category_path(text: str) -> str:
    names = [name.strip() for name in text.split(">")]
    if not all(names):
        raise CellError("has a blank level. Write it as Cable > Twin and earth")
    if len(names) > MAX_CATEGORY_DEPTH:
        raise CellError(f"has more than {MAX_CATEGORY_DEPTH} levels")
    return CATEGORY_SEPARATOR.join(clean_text(name, 100) for name in names)


def parse_unit(text: str) -> str:
    unit = clean_text(text, 30).lower().removesuffix(".")
    return _UNIT_ALIASES.get(unit, unit)


def parse_barcodes(text: str) -> list[str]:
    barcodes = dict.fromkeys(map(_parse_barcode, split_items(_BARCODE_BOUNDARY.sub("|", text))))
    if len(barcodes) > MAX_BARCODE_COUNT:
        raise CellError(f"has more than {MAX_BARCODE_COUNT} barcodes")
    return list(barcodes)


def _parse_barcode(text: str) -> str:
    barcode = parse_code(text, 64)
    if not barcode.isdigit() and (formatted := _FORMATTED_BARCODE.fullmatch(barcode)):
        barcode = re.sub("[ ,]", "", formatted[1])
    if _ROUNDED_BARCODE.fullmatch(barcode):
        raise CellError("was rounded by a spreadsheet. Enter the original barcode again")
    # Eleven digits that pass the GTIN check are a UPC-A whose leading zero a spreadsheet dropped.
    if len(barcode) == 11 and barcode.isdecimal() and _has_gtin_check_digit(barcode):
        return f"0{barcode}"
    return barcode


def _has_gtin_check_digit(barcode: str) -> bool:
    digits = [int(digit) for digit in reversed(barcode)]
    return (sum(digits[::2]) + 3 * sum(digits[1::2])) % 10 == 0


def parse_image_address(text: str) -> str:
    address = clean_text(text, 2_000)
    if not _IMAGE_ADDRESS.fullmatch(address):
        raise CellError("has an image that is neither a URL nor a path starting with /")
    return address.replace(" ", "%20")


def parse_specs(text: str) -> list[dict[str, str]]:
    specs = []
    for item in split_items(text):
        key, separator, value = clean_text(item, 500).partition(":")
        if not (key and separator):
            raise CellError(f"has {quote_value(item)}, which is not like Key: value")
        # Exports list every attribute of a range, including those that a product lacks.
        if value:
            specs.append({"key": key.rstrip(), "value": value.lstrip()})
    if len(specs) > MAX_SPEC_COUNT:
        raise CellError(f"has more than {MAX_SPEC_COUNT} specs")
    return specs


CATEGORY_PATH = CellType(parse_category_path, Text())
UNIT = CellType(parse_unit, Text())
BARCODES = CellType(parse_barcodes, ARRAY(Text()))
IMAGES = build_list_type(parse_image_address, 20)
SPECS = CellType(parse_specs, JSONB())
