"""Copies parsed rows into a temporary table."""

import csv
import io
import json
from collections.abc import Callable, Iterator, Sequence
from contextlib import closing
from itertools import islice
from typing import Any

import sqlalchemy as sa

from ferrule.database import db
from ferrule.imports.columns import Column

_BATCH_ROW_COUNT = 2_000
_NULL = "\\N"
_encode_json = json.JSONEncoder(ensure_ascii=False).encode


def create_staging_table(columns: Sequence[Column]) -> sa.Table:
    staging = sa.Table(
        "import_staging",
        sa.MetaData(),
        sa.Column("row_number", sa.Integer),
        *(sa.Column(column.name, column.cell_type.sql_type) for column in columns),
        prefixes=["TEMPORARY"],
        postgresql_on_commit="DROP",
    )
    staging.create(db.session.connection())
    return staging


def get_present_columns(staging: sa.Table, *names: str) -> list[sa.Column[Any]]:
    """Return the staged columns among `names`, leaving out those that the file does not have."""
    return [staging.c[name] for name in names if name in staging.c]


def get_columns_except(staging: sa.Table, *names: str) -> list[sa.Column[Any]]:
    """Return the staged columns other than `row_number` and `names`."""
    return [column for column in staging.c if column.name not in ("row_number", *names)]


def copy_rows(
    staging: sa.Table, rows: Iterator[list[Any]], on_batch_copied: Callable[[], None]
) -> None:
    """COPY `rows` in batches, so that memory does not grow with the file."""
    encoders = [_get_encoder(column.type) for column in staging.columns]
    statement = f"COPY {staging.name} FROM STDIN (FORMAT csv, NULL '{_NULL}')"
    with closing(db.session.connection().connection.cursor()) as cursor:
        while batch := list(islice(rows, _BATCH_ROW_COUNT)):
            buffer = io.StringIO()
            csv.writer(buffer).writerows(
                [
                    _NULL if value is None else encode(value)
                    for encode, value in zip(encoders, row, strict=True)
                ]
                for row in batch
            )
            buffer.seek(0)
            cursor.copy_expert(statement, buffer)
            on_batch_copied()
    # Autovacuum never analyses a temporary table, and the joins need its row count.
    db.session.execute(sa.text(f"ANALYZE {staging.name}"))


def _get_encoder(sql_type: sa.types.TypeEngine[Any]) -> Callable[[Any], str]:
    if isinstance(sql_type, sa.ARRAY):
        return _encode_text_array
    return _encode_json if isinstance(sql_type, sa.JSON) else str


def _encode_text_array(items: Sequence[str]) -> str:
    # Array literals quote as JSON does, for items without control characters.
    return f"{{{_encode_json(items)[1:-1]}}}"
