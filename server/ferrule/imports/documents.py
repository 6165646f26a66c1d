"""Stages documents, such as invoices, that a file gives as one row for each line."""

from typing import Any

import sqlalchemy as sa

from ferrule.accounts.models import TradeAccount
from ferrule.database import db
from ferrule.imports.cells.text import parse_code
from ferrule.imports.checks import reject_rows, require_reference
from ferrule.imports.columns import CellType, Column


def build_key_type(max_length: int) -> CellType:
    """Return the type of a code that groups rows. Upper case keeps q1 and Q1 in one document."""
    return CellType(lambda text: parse_code(text, max_length).upper(), sa.Text())


def add_absent_columns(staging: sa.Table, columns: tuple[Column, ...]) -> set[str]:
    """Stage the optional `columns` that the file lacks as blank, and return their names."""
    absent_columns = [column for column in columns if column.name not in staging.c]
    for column in absent_columns:
        add_column(staging, column.name, column.cell_type.sql_type, column.default)
    return {column.name for column in absent_columns}


def copy_stored_values(staging: sa.Table, model: type[Any], name: str) -> None:
    """Fill the staged column `name` from the stored document with the same number."""
    stored_value = getattr(model, name)
    is_stored = (model.number == staging.c.number) & (stored_value != "")
    update_rows(staging, is_stored, **{name: stored_value})


def add_column(
    staging: sa.Table, name: str, sql_type: sa.types.TypeEngine[Any], value: Any
) -> None:
    """Add a staged column. `value` is a constant, or an expression over the staged row."""
    type_name = sql_type.compile(db.engine.dialect)
    db.session.execute(sa.text(f'ALTER TABLE {staging.name} ADD "{name}" {type_name}'))
    staging.append_column(sa.Column(name, sql_type))
    if value is not None:
        update_rows(staging, sa.true(), **{name: value})


def add_account_ids(staging: sa.Table) -> None:
    require_reference(staging.c.account_number, TradeAccount.account_number, "accounts")
    account_id = sa.select(TradeAccount.id).filter_by(account_number=staging.c.account_number)
    add_column(staging, "account_id", sa.BigInteger(), account_id.scalar_subquery())


def add_document_values(
    staging: sa.Table, key: tuple[str, ...], **aggregates: sa.ColumnElement[Any]
) -> None:
    """Stage each of `aggregates`, over its document's rows, as a numeric column of those rows."""
    for name in aggregates:
        add_column(staging, name, sa.Numeric(), None)
    key_columns = [staging.c[name] for name in key]
    labelled = [aggregate.label(name) for name, aggregate in aggregates.items()]
    totals = sa.select(*key_columns, *labelled).group_by(*key_columns).subquery()
    is_same_key = sa.and_(*(column == totals.c[column.name] for column in key_columns))
    update_rows(staging, is_same_key, **{name: totals.c[name] for name in aggregates})


def update_rows(staging: sa.Table, condition: sa.ColumnElement[bool], **values: Any) -> None:
    db.session.execute(sa.update(staging).where(condition).values(values))


def build_line_number(staging: sa.Table, key: tuple[str, ...]) -> sa.ColumnElement[int]:
    line_number = sa.func.row_number().over(
        partition_by=[staging.c[name] for name in key], order_by=staging.c.row_number
    )
    return line_number.label("line_number")


def reject_other_accounts(staging: sa.Table, model: type[Any]) -> None:
    """A reused number would overwrite one account's document and show it to another."""
    reject_rows(
        staging.c.number,
        sa.exists().where(
            model.number == staging.c.number, model.account_id != staging.c.account_id
        ),
        "already belongs to another account",
    )
