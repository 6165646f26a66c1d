"""The declaration of one KIND of `flask import`."""

from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy import Table

from ferrule.imports.columns import Column


@dataclass(frozen=True)
class ImportCounts:
    added: int
    changed: int
    unchanged: int


@dataclass(frozen=True)
class ImportKind:
    """A file layout and the statements that apply it.

    `key` names the columns of the natural key, which no two rows may share. A kind with
    `document_columns` has one row per line of a document instead: rows share a key, and must
    agree in those columns.

    `apply` receives the staging table, which has `row_number` and the columns that the file
    has. It does not commit.
    """

    name: str
    columns: tuple[Column, ...]
    key: tuple[str, ...]
    apply: Callable[[Table], ImportCounts]
    document_columns: tuple[str, ...] = ()
