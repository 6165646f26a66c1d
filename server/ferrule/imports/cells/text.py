"""Free text, codes, choices and lists."""

import re
import unicodedata
from collections.abc import Callable, Iterable, Mapping
from typing import Any

from sqlalchemy import Boolean, Text
from sqlalchemy.dialects.postgresql import ARRAY

from ferrule.imports.columns import CellType
from ferrule.imports.errors import CellError

# Soft hyphens, zero-width spaces and direction marks, which arrive with text pasted from the web.
_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
_CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f]")
# U+FFFD; UTF-8's £, ² or dash after it was opened as Windows-1252 and saved again; and the mm² and
# °C of Excel's "MS-DOS" and "Macintosh" CSV, whose bytes are also valid Windows-1252.
_MOJIBAKE = re.compile("\ufffd|Â[£²³°½±µ®]|â€|Ã[©—]|mmý|[0-9 ][ø¡]C\\b")
# ="00123" and '00123 stop a spreadsheet from treating a code as a number.
_TEXT_GUARD = re.compile(r"""="(.*)"|'(.+)""")
# A numeric code that was formatted as a quantity: 100,517 or 100517.0.
_FORMATTED_NUMBER = re.compile(r"([1-9][0-9]{0,2}(?:,[0-9]{3})+)(?:\.0+)?|([0-9]{3,})\.0")
_SCIENTIFIC_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?[Ee]\+[0-9]+")
_SPREADSHEET_DATE = re.compile(
    r"[0-9]{2}-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)"
    r"|(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)-[0-9]{2}"
)
_FORMAT_AS_TEXT_ADVICE = "Format the column as Text and enter the original values again"


def clean_text(text: str, max_length: int) -> str:
    """Return `text` on one line, with single spaces and no invisible characters."""
    if not text.isascii():
        if _MOJIBAKE.search(text):
            raise CellError(
                'has characters in the wrong encoding. Correct them and save as "CSV UTF-8"'
            )
        text = _INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    text = " ".join(text.split())
    if not text.isprintable() and _CONTROL_CHARACTERS.search(text):
        raise CellError("contains a control character")
    if not text:
        raise CellError("has no visible text")
    if len(text) > max_length:
        raise CellError(f"is longer than {max_length:,} characters")
    return text


def parse_code(text: str, max_length: int) -> str:
    """Return an identifier, refusing one that a spreadsheet has rewritten beyond recovery."""
    if guard := _TEXT_GUARD.fullmatch(text):
        return clean_text(guard[1] or guard[2] or "", max_length)
    if formatted_number := _FORMATTED_NUMBER.fullmatch(text):
        text = (formatted_number[1] or formatted_number[2]).replace(",", "")
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(f"was rounded by a spreadsheet. {_FORMAT_AS_TEXT_ADVICE}")
    if _SPREADSHEET_DATE.fullmatch(text):
        raise CellError(f"was turned into a date by a spreadsheet. {_FORMAT_AS_TEXT_ADVICE}")
    return clean_text(text, max_length)


def split_items(text: str) -> list[str]:
    """Split a list at "|" and at line breaks, dropping blank items."""
    return [item for part in "|".join(text.splitlines()).split("|") if (item := part.strip())]


def build_text_type(max_length: int) -> CellType:
    return CellType(lambda text: clean_text(text, max_length), Text())


def build_multiline_text_type(max_length: int) -> CellType:
    def parse_lines(text: str) -> str:
        if len(text) > max_length:
            raise CellError(f"is longer than {max_length:,} characters")
        lines = (clean_text(line, max_length) if line.strip() else "" for line in text.splitlines())
        return "\n".join(lines)

    return CellType(parse_lines, Text())


def build_code_type(max_length: int) -> CellType:
    return CellType(lambda text: parse_code(text, max_length), Text())


def build_list_type(parse_item: Callable[[str], str], max_item_count: int) -> CellType:
    """Return the type of a list of text items, separated by "|"."""

    def parse_list(text: str) -> list[str]:
        items = split_items(text)
        if len(items) > max_item_count:
            raise CellError(f"has more than {max_item_count} items")
        return [parse_item(item) for item in items]

    return CellType(parse_list, ARRAY(Text()))


def build_choice_type(choices: Iterable[str]) -> CellType:
    """Return the type of a snake_case choice, which may be written as "Twin and earth"."""
    values_by_name = {str(choice): str(choice) for choice in choices}
    expected = ", ".join(values_by_name)
    return CellType(lambda text: _parse_choice(text, values_by_name, expected), Text())


def _parse_choice(text: str, values_by_name: Mapping[str, Any], expected: str) -> Any:
    name = re.sub(r"[\s/-]+(?=[a-z])", "_", text.lower().replace("&", " and ")).strip("_")
    if name not in values_by_name:
        raise CellError(f"is not one of {expected}")
    return values_by_name[name]


_BOOLEANS = {
    **dict.fromkeys(("yes", "y", "true", "t", "1", "-1", "active"), True),
    **dict.fromkeys(("no", "n", "false", "f", "0", "inactive"), False),
}
BOOLEAN = CellType(lambda text: _parse_choice(text, _BOOLEANS, "yes, no"), Boolean())
