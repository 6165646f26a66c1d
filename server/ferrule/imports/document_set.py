"""Compares a file's documents with the stored ones, and saves the differences."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any

import sqlalchemy as sa

from ferrule.database import AnySelect, db
from ferrule.imports.kind import ImportCounts
from ferrule.imports.upsert import disable_nested_loops, upsert_rows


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

    def save_documents(self, changed_ids: list[int]) -> ImportCounts:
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
