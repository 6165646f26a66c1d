"""Kinds that have one row for each line of a document."""

import pytest

from ferrule.imports.cells.dates import DATE
from ferrule.imports.checks import require_consistent_documents
from ferrule.imports.columns import Column
from ferrule.imports.errors import ImportFileError
from ferrule.imports.kinds.shared_columns import CODE
from ferrule.imports.staging import copy_rows, create_staging_table


def test_only_the_row_that_contradicts_its_document_is_refused():
    staging = create_staging_table([Column("number", CODE), Column("date", DATE)])
    rows = [[2, "Q1", "2027-01-04"], [3, "Q2", "2027-01-05"], [4, "Q1", "2027-01-05"]]
    copy_rows(staging, iter(rows), lambda: None)

    with pytest.raises(ImportFileError) as refusal:
        require_consistent_documents(staging, ["number"], ["date"])

    assert str(refusal.value) == (
        "Row 4, column date: '2027-01-05' differs from the first row with the same number."
    )
