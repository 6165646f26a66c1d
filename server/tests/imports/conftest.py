import pytest

from ferrule.database import db
from ferrule.imports.service import import_file


@pytest.fixture
def write_csv(tmp_path):
    def write_csv(*lines):
        path = tmp_path / "import.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return path

    return write_csv


@pytest.fixture
def run_import(write_csv):
    """Import `lines` as a file of one kind, and return its ImportCounts."""

    def run_import(kind_name, *lines, **options):
        counts = import_file(kind_name, write_csv(*lines), **options).counts
        db.session.expire_all()
        return counts

    return run_import
