"""Turns a query's rows into CSV, one batch at a time, so that memory does not grow with them."""

import csv
import io
import re
from collections.abc import Callable, Generator, Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import chain
from typing import Any

from sqlalchemy import Engine, func

from ferrule.database import AnyRow, AnySelect, db

BATCH_ROW_COUNT = 2_000
# Spreadsheets skip leading white space, and Excel also accepts the full-width signs.
FORMULA_PREFIX = re.compile(r"\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")

Cell = str | Decimal | int


@dataclass(frozen=True)
class Layout:
    header: Sequence[str]
    # Returns cells in the order of `header`. A number must not be a str, or it is escaped.
    build_cells: Callable[[AnyRow], Sequence[Cell]]
    # Excel needs a byte order mark to read UTF-8, but it can break an importer's first column.
    has_byte_order_mark: bool = False


@dataclass(frozen=True)
class CsvStream:
    row_count: int
    chunks: Iterable[bytes]
    # Returns the database connection, whether or not `chunks` was read to its end.
    close: Callable[[], None]


def open_csv_stream(
    query: AnySelect, parameters: Mapping[str, Any], layout: Layout
) -> CsvStream | None:
    """Run `query` and return its CSV, or None if it has no rows."""
    # The stream outlives the request's session, and must not hold two of the pool's connections.
    db.session.close()
    counted_query = query.add_columns(func.count().over().label("row_count"))
    batches = fetch_batches(db.engine, counted_query, parameters)
    first_batch = next(batches, None)
    if first_batch is None:
        return None
    encoding = "utf-8-sig" if layout.has_byte_order_mark else "utf-8"
    header = format_csv([layout.header]).encode(encoding)
    body = (encode_batch(batch, layout) for batch in chain([first_batch], batches))
    return CsvStream(first_batch[0].row_count, chain([header], body), batches.close)


def fetch_batches(
    engine: Engine, query: AnySelect, parameters: Mapping[str, Any]
) -> Generator[Sequence[AnyRow], None, None]:
    with engine.connect() as connection:
        # yield_per selects a server-side cursor.
        connection.execution_options(yield_per=BATCH_ROW_COUNT)
        yield from connection.execute(query, parameters).partitions()


def encode_batch(rows: Sequence[AnyRow], layout: Layout) -> bytes:
    return format_csv(map(escape_formula, layout.build_cells(row)) for row in rows).encode()


def escape_formula(cell: Cell) -> Cell:
    """A leading apostrophe makes a spreadsheet treat the cell as text."""
    return f"'{cell}" if isinstance(cell, str) and FORMULA_PREFIX.match(cell) else cell


def format_csv(records: Iterable[Iterable[Cell]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(records)
    return buffer.getvalue()
