"""The reasons that an import is refused."""

from collections.abc import Sequence
from dataclasses import dataclass

# An import stops here, so that a file with one fault in every row fails quickly.
MAX_REPORTED_ERRORS = 50


class CellError(ValueError):
    """A cell's text is invalid. The message reads as a predicate: "is not a number"."""


@dataclass(frozen=True)
class RowError:
    """One fault. `row_number` is the number that a spreadsheet shows beside the row."""

    row_number: int
    column_name: str | None
    message: str

    def __str__(self) -> str:
        column = f", column {self.column_name}" if self.column_name else ""
        return f"Row {self.row_number}{column}: {self.message}"


class ImportFileError(Exception):
    """The file was refused and the database is unchanged."""


class InvalidRowsError(ImportFileError):
    """The file was refused because of `row_errors`."""

    def __init__(self, row_errors: Sequence[RowError]) -> None:
        self.row_errors = list(row_errors[:MAX_REPORTED_ERRORS])
        lines = [str(row_error) for row_error in self.row_errors]
        if len(lines) == MAX_REPORTED_ERRORS:
            lines.append(f"Stopped after {MAX_REPORTED_ERRORS} errors.")
        super().__init__("\n".join(lines))


def quote_value(text: str) -> str:
    """Return `text` for an error message: quoted, shortened and free of control characters."""
    return repr(text if len(text) <= 40 else f"{text[:40]}...")
