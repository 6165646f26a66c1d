"""Finds the header row and maps its cells to a kind's columns."""

import difflib
import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from ferrule.imports.columns import Column
from ferrule.imports.csv_file import DELIMITERS
from ferrule.imports.errors import ImportFileError, InvalidRowsError, RowError, quote_value

# Title and blank rows may come first.
HEADER_SEARCH_LINE_COUNT = 30
# "sale_rank" scores 0.94 against sales_rank; "cost_price" scores 0.78 against list_price.
_MISSPELLING_MIN_SIMILARITY = 0.85


@dataclass(frozen=True)
class Header:
    cells: list[str]
    columns_by_index: dict[int, Column]
    ignored_names: list[str]


def find_header_index(lines: Sequence[str], columns: Sequence[Column]) -> int:
    """Return the index of the first of the `lines` that name the most columns."""
    known_names = _map_names_to_columns(columns).keys()
    match_counts = [
        len(known_names & map(_normalize_name, re.split(f"[{DELIMITERS}]", line))) for line in lines
    ]
    if not any(match_counts):
        required_names = ", ".join(column.name for column in columns if column.is_required)
        raise ImportFileError(
            f"No header in the first {HEADER_SEARCH_LINE_COUNT} rows. "
            f"Expected a CSV file with the columns {required_names}."
        )
    return match_counts.index(max(match_counts))


def parse_header(row_number: int, cells: list[str], columns: Sequence[Column]) -> Header:
    """Match `cells` to `columns`, whatever their order, case, spacing and punctuation."""
    columns_by_name = _map_names_to_columns(columns)
    columns_by_index: dict[int, Column] = {}
    ignored_names: list[str] = []
    errors: list[RowError] = []
    for index, cell in enumerate(cells):
        column = columns_by_name.get(_normalize_name(cell))
        if column is None:
            if cell.strip():
                ignored_names.append(cell.strip())
        elif column in columns_by_index.values():
            message = f"is in the header twice, the second time as {quote_value(cell)}."
            errors.append(RowError(row_number, column.name, message))
        else:
            columns_by_index[index] = column

    for column in columns:
        if column in columns_by_index.values():
            continue
        if misspelling := _find_misspelling(column, ignored_names):
            message = f"looks misspelt as {quote_value(misspelling)}. Rename or remove that column."
            errors.append(RowError(row_number, column.name, message))
        elif column.is_required:
            errors.append(RowError(row_number, column.name, "is missing from the header."))
    if errors:
        raise InvalidRowsError(errors)
    return Header(cells, columns_by_index, ignored_names)


def _find_misspelling(column: Column, unknown_names: Sequence[str]) -> str | None:
    names = {_normalize_name(name): name for name in unknown_names}
    matches = difflib.get_close_matches(
        _normalize_name(column.name), names, n=1, cutoff=_MISSPELLING_MIN_SIMILARITY
    )
    return names[matches[0]] if matches else None


def _map_names_to_columns(columns: Sequence[Column]) -> dict[str, Column]:
    return {
        _normalize_name(name): column
        for column in columns
        for name in (column.name, *column.aliases)
    }


def _normalize_name(name: str) -> str:
    """Reduce "List Price (£)" to "listprice" and "Cable size mm²" to "cablesizemm2"."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKC", name).lower())
