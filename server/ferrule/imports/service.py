"""Imports one file in one transaction."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import sqlalchemy as sa
from sqlalchemy.exc import DataError, IntegrityError, OperationalError

from ferrule.database import db
from ferrule.imports import checks
from ferrule.imports.csv_file import open_text
from ferrule.imports.errors import ImportFileError
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.registry import KINDS
from ferrule.imports.rows import RowReader
from ferrule.imports.staging import copy_rows, create_staging_table


@dataclass(frozen=True)
class ImportSummary:
    counts: ImportCounts
    ignored_column_names: list[str]


def import_file(
    kind_name: str,
    path: Path,
    *,
    is_dry_run: bool = False,
    on_progress: Callable[[int], None] = lambda byte_count: None,
) -> ImportSummary:
    """Import `path` and commit, or raise `ImportFileError` and change nothing.

    A dry run makes the same changes and rolls them back. `on_progress` receives the number of
    bytes read so far.
    """
    try:
        summary = _stage_and_apply(KINDS[kind_name], path, on_progress)
        # Deferred checks would otherwise run at commit, which a dry run never reaches.
        db.session.execute(sa.text("SET CONSTRAINTS ALL IMMEDIATE"))
        if not is_dry_run:
            db.session.commit()
        return summary
    except (IntegrityError, DataError, OperationalError) as error:
        reason = str(error.orig).splitlines()[0]
        raise ImportFileError(f"Database error: {reason}") from error
    finally:
        db.session.rollback()


def _stage_and_apply(
    kind: ImportKind, path: Path, on_progress: Callable[[int], None]
) -> ImportSummary:
    with open_text(path) as stream:
        reader = RowReader(stream, kind.columns)
        _prepare_transaction(kind)
        staging = create_staging_table(reader.columns)
        copy_rows(staging, iter(reader), lambda: on_progress(stream.buffer.tell()))
    if kind.document_columns:
        checks.require_consistent_documents(staging, kind.key, kind.document_columns)
    else:
        checks.reject_repeated_keys(staging, kind.key)
    return ImportSummary(kind.apply(staging), reader.ignored_column_names)


def _prepare_transaction(kind: ImportKind) -> None:
    # The connection's timeouts are sized for API requests.
    db.session.execute(sa.text("SET LOCAL statement_timeout = 0; SET LOCAL lock_timeout = 0"))
    # Two imports of one kind would both insert the same new rows, so the second waits.
    lock_id = sa.func.hashtext(f"import {kind.name}")
    db.session.execute(sa.select(sa.func.pg_advisory_xact_lock(lock_id)))
