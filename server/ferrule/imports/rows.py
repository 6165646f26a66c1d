"""Turns a CSV file into typed rows, collecting its errors by row and column."""

from collections.abc import Iterator, Sequence
from functools import lru_cache, partial
from typing import Any, TextIO

from ferrule.imports import csv_file
from ferrule.imports.columns import Column
from ferrule.imports.errors import (
    MAX_REPORTED_ERRORS,
    CellError,
    ImportFileError,
    InvalidRowsError,
    RowError,
    quote_value,
)
from ferrule.imports.header import HEADER_SEARCH_LINE_COUNT, find_header_index, parse_header

# Per column. Categories, units, brands and store codes repeat from row to row.
_CACHED_CELL_COUNT = 512
# What databases and people write for "no value".
_BLANK_MARKERS = frozenset({"", "NULL", "null", "\\N", "N/A", "n/a"})
_SPREADSHEET_ERRORS = frozenset(
    {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!", "#ERROR!"}
)


class RowReader:
    """Reads the header on construction. Iteration yields `[row_number, *values]`.

    The values follow `columns`: those of the kind's columns that the file has. Invalid rows are
    skipped, and raised together when iteration ends.
    """

    def __init__(self, stream: TextIO, kind_columns: Sequence[Column]) -> None:
        first_lines = csv_file.read_first_lines(stream, HEADER_SEARCH_LINE_COUNT)
        header_index = find_header_index(first_lines, kind_columns)
        delimiter = csv_file.sniff_delimiter(first_lines[header_index])
        self._records = csv_file.iterate_records(stream, delimiter, header_index)
        self._header = parse_header(*next(self._records), kind_columns)
        self._named_cell_count = max(
            index + 1 for index, name in enumerate(self._header.cells) if name.strip()
        )
        self._parsers = [
            (index, column, lru_cache(_CACHED_CELL_COUNT)(partial(_parse_cell, column)))
            for index, column in self._header.columns_by_index.items()
        ]
        self._errors: list[RowError] = []
        self.columns = list(self._header.columns_by_index.values())
        self.ignored_column_names = self._header.ignored_names

    def __iter__(self) -> Iterator[list[Any]]:
        previous_cell_count = 0
        cut_off_row_number = None
        for row_number, cells in self._records:
            # Paged reports repeat their header.
            if not any(map(str.strip, cells)) or cells == self._header.cells:
                continue
            is_short = len(cells) < min(previous_cell_count, self._named_cell_count)
            cut_off_row_number = row_number if is_short else None
            previous_cell_count = len(cells)
            row = self._parse_row(row_number, cells)
            if not self._errors:
                yield row
            elif len(self._errors) >= MAX_REPORTED_ERRORS:
                raise InvalidRowsError(self._errors)
        if cut_off_row_number:
            message = "has fewer cells than the row above, so the file may have been cut off."
            self._errors.append(RowError(cut_off_row_number, None, message))
        if self._errors:
            raise InvalidRowsError(self._errors)
        if previous_cell_count == 0:
            raise ImportFileError("The file has a header but no rows.")

    def _parse_row(self, row_number: int, cells: list[str]) -> list[Any]:
        row: list[Any] = [row_number]
        # A surplus cell, even a blank one, means that an unquoted delimiter shifted the values.
        excess_cell_count = len(cells) - len(self._header.cells)
        if excess_cell_count > 0 or any(map(str.strip, cells[self._named_cell_count :])):
            message = (
                f"has more cells than the header's {self._named_cell_count}. "
                "Put quote marks around a value that contains the separator."
            )
            self._errors.append(RowError(row_number, None, message))
            return row
        # Excel leaves out blank cells at the end of a row.
        cells += [""] * -excess_cell_count
        for index, column, parse_cell in self._parsers:
            text = cells[index].strip()
            try:
                row.append(parse_cell(text))
            except CellError as error:
                is_quotable = text and not column.cell_type.is_secret
                message = f"{quote_value(text)} {error}." if is_quotable else f"{error}."
                self._errors.append(RowError(row_number, column.name, message))
        return row


def _parse_cell(column: Column, text: str) -> Any:
    needs_value = column.is_required and not column.allows_blank
    if text in _BLANK_MARKERS or (text == "-" and not needs_value):
        if needs_value:
            raise CellError("is blank, and this column needs a value")
        return column.default
    if text in _SPREADSHEET_ERRORS:
        raise CellError("is a spreadsheet error, not a value")
    return column.cell_type.parse(text)
