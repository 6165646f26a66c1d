"""Set-based checks of staged rows. Each raises `InvalidRowsError` with the rows that fail."""

from collections.abc import Sequence
from typing import Any

import sqlalchemy as sa
from sqlalchemy.orm import QueryableAttribute

from ferrule.database import AnySelect, db
from ferrule.imports.errors import MAX_REPORTED_ERRORS, InvalidRowsError, RowError, quote_value
from ferrule.imports.staging import get_present_columns


def reject_rows(column: sa.Column[Any], condition: sa.ColumnElement[bool], message: str) -> None:
    """Refuse the rows that meet `condition`. `message` follows the value of the staged `column`."""
    rows = _fetch_first_rows(sa.select(column.table.c.row_number, column).where(condition))
    _raise_errors(
        [
            RowError(row_number, column.name, f"{_describe_value(value)}{message}.")
            for row_number, value in rows
        ]
    )


def require_reference(
    column: sa.Column[Any], target: QueryableAttribute[Any], kind_name: str
) -> None:
    """Refuse the rows whose `column` names no stored `target` in any case. A blank cell passes."""
    _adopt_stored_case(column, target)
    is_unknown = column.is_not(None) & ~sa.exists().where(target == column)
    reject_rows(column, is_unknown, f"is unknown. Import it with the {kind_name} first")


def reject_respelled_codes(column: sa.Column[Any], target: QueryableAttribute[Any]) -> None:
    """Keep a file's te25 or 123 from duplicating a stored TE25 or 00123.

    The first takes the stored case. The second is refused, because it may be a new code.
    """
    _adopt_stored_case(column, target)
    staging = column.table
    new_codes = (
        sa.select(staging.c.row_number, column.label("code"))
        .where(~sa.exists().where(target == column))
        .subquery()
    )
    rows = _fetch_first_rows(
        sa.select(new_codes, target).where(
            target.startswith("0"),
            sa.func.ltrim(target, "0") == sa.func.ltrim(new_codes.c.code, "0"),
            # A file that has both spellings means two records.
            ~sa.exists().where(column == target),
        )
    )
    _raise_errors(
        [
            RowError(
                row_number,
                column.name,
                f"{quote_value(code)} is stored as {quote_value(stored_code)}. "
                "Format the column as Text, to keep leading zeros.",
            )
            for row_number, code, stored_code in rows
        ]
    )


def reject_repeated_keys(staging: sa.Table, key: Sequence[str]) -> None:
    key_columns = [staging.c[name] for name in key]
    caseless_key = [
        sa.func.upper(column).collate("C") if isinstance(column.type, sa.Text) else column
        for column in key_columns
    ]
    first_row_number = sa.func.min(staging.c.row_number).over(partition_by=caseless_key)
    ranked = sa.select(
        staging.c.row_number, first_row_number.label("first_row_number"), *key_columns
    ).subquery()
    rows = _fetch_first_rows(
        sa.select(ranked).where(ranked.c.row_number > ranked.c.first_row_number)
    )
    _raise_errors(
        [
            RowError(
                row_number,
                key[-1],
                f"{'with '.join(map(_describe_value, values))}is also in row {first_number}.",
            )
            for row_number, first_number, *values in rows
        ]
    )


def require_consistent_documents(
    staging: sa.Table, key: Sequence[str], document_columns: Sequence[str]
) -> None:
    """Refuse rows that share `key` with an earlier row but differ in one of `document_columns`."""
    key_columns = [staging.c[name] for name in key]
    for column in get_present_columns(staging, *document_columns):
        first_value = sa.func.first_value(column).over(
            partition_by=key_columns, order_by=staging.c.row_number
        )
        compared = sa.select(
            staging.c.row_number, column.is_distinct_from(first_value).label("is_different")
        ).subquery()
        reject_rows(
            column,
            staging.c.row_number.in_(
                sa.select(compared.c.row_number).where(compared.c.is_different)
            ),
            f"differs from the first row with the same {' and '.join(key)}",
        )


def _adopt_stored_case(column: sa.Column[Any], target: QueryableAttribute[Any]) -> None:
    """Rewrite each staged code that matches a stored `target` only when case is ignored."""
    exact = sa.select(target.label("code")).subquery()
    db.session.execute(
        sa.update(column.table)
        .where(~sa.exists().where(exact.c.code == column))
        .where(sa.func.upper(target) == sa.func.upper(column))
        .values({column: target})
    )


def _fetch_first_rows(query: AnySelect) -> Sequence[Sequence[Any]]:
    return db.session.execute(query.order_by("row_number").limit(MAX_REPORTED_ERRORS)).all()


def _describe_value(value: object) -> str:
    return "" if value is None else f"{quote_value(str(value))} "


def _raise_errors(row_errors: Sequence[RowError]) -> None:
    if row_errors:
        raise InvalidRowsError(row_errors)
