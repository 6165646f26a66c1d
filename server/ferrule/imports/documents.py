"""Stores documents, such as invoices, that a file gives as one row for each line."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any

import sqlalchemy as sa

from ferrule.accounts.models import TradeAccount
from ferrule.database import AnySelect, db
from ferrule.imports.cells.text import parse_code
from ferrule.imports.checks import reject_rows, require_reference
from ferrule.imports.columns import CellType, Column
from ferrule.imports.kind import ImportCounts
from ferrule.imports.upsert import disable_nested_loops, upsert_rows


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


@dataclass(frozen=True)
class DocumentSet:
    """The file's documents. The columns of `headers` and `lines` are labelled as their tables'.

    `lines` has the `key` columns in place of `parent_column`, its reference to the header.
    `absent_line_columns` hold only defaults, so a line that is otherwise unchanged keeps its
    stored values. Without `includes_lines`, every stored line is left alone.
    """

    model: type[Any]
    parent_column: Any
    key: tuple[str, ...]
    headers: AnySelect
    lines: AnySelect
    absent_line_columns: Collection[str] = ()
    includes_lines: bool = True

    def find_changed_ids(self) -> list[int]:
        """Return the stored documents whose header or lines differ from the file's."""
        table = self.model.__table__
        headers = self.headers.subquery()
        is_header_changed = sa.or_(
            *(table.c[name].is_distinct_from(value) for name, value in headers.c.items())
        )
        queries = [sa.select(table.c.id).where(self._match_key(headers), is_header_changed)]
        if self.includes_lines:
            file_lines, stored_lines = self._select_comparable_lines()
            differences = (file_lines.except_(stored_lines), stored_lines.except_(file_lines))
            queries += [
                sa.select(lines.subquery().c[self.parent_column.name]) for lines in differences
            ]
        return list(db.session.scalars(sa.union(*queries)))

    def save(self, changed_ids: list[int]) -> ImportCounts:
        """Add the new documents and update the stored ones. Counts are of documents."""
        header_counts = upsert_rows(self.model, self.headers, self.key)
        if self.includes_lines:
            with disable_nested_loops():
                self._delete_outdated_lines()
                self._insert_missing_lines()
        stored_count = header_counts.changed + header_counts.unchanged
        return ImportCounts(header_counts.added, len(changed_ids), stored_count - len(changed_ids))

    def _delete_outdated_lines(self) -> None:
        file_lines, stored_lines = self._select_comparable_lines()
        outdated_lines = stored_lines.except_(file_lines).subquery()
        db.session.execute(
            sa.delete(self.parent_column.table).where(self._match_line(outdated_lines))
        )

    def _insert_missing_lines(self) -> None:
        file_lines = self._select_file_lines().subquery()
        missing_lines = sa.select(file_lines).where(
            ~sa.exists().where(self._match_line(file_lines))
        )
        db.session.execute(
            sa.insert(self.parent_column.table).from_select(file_lines.c.keys(), missing_lines)
        )

    def _select_comparable_lines(self) -> tuple[AnySelect, AnySelect]:
        """Return the file's lines and its documents' stored lines, in the columns that it has."""
        file_lines = self._select_file_lines().subquery()
        names = [name for name, _ in file_lines.c.items() if name not in self.absent_line_columns]
        stored_ids = sa.select(self.model.id).where(self._match_key(self.headers.subquery()))
        stored_lines = sa.select(*self.parent_column.table.c[*names]).where(
            self.parent_column.in_(stored_ids)
        )
        return sa.select(*file_lines.c[*names]), stored_lines

    def _select_file_lines(self) -> AnySelect:
        lines = self.lines.subquery()
        return sa.select(
            self.model.id.label(self.parent_column.name),
            *(column for name, column in lines.c.items() if name not in self.key),
        ).where(self._match_key(lines))

    def _match_line(self, lines: sa.Subquery) -> sa.ColumnElement[bool]:
        primary_key = self.parent_column.table.primary_key
        return sa.and_(*(column == lines.c[column.name] for column in primary_key))

    def _match_key(self, rows: sa.Subquery) -> sa.ColumnElement[bool]:
        return sa.and_(*(self.model.__table__.c[name] == rows.c[name] for name in self.key))
