import pytest
from sqlalchemy import func, select

from ferrule.catalogue.models import Category, Product
from ferrule.database import db
from ferrule.imports.service import import_file
from tests.support import run_in_parallel

HEADER = "code,name,category,unit,list_price"
ROW = "A,Socket,Wiring,each,1"
# One more row than a COPY batch.
MANY_ROWS = [f"P{index},Socket,Wiring,each,1" for index in range(2001)]


@pytest.fixture
def invoke_import(app, write_csv):
    def invoke_import(*lines, options=()):
        arguments = ["import", "products", str(write_csv(*lines)), *options]
        return app.test_cli_runner().invoke(args=arguments)

    return invoke_import


def count_catalogue_rows():
    return sum(db.session.scalar(select(func.count(model.id))) for model in (Product, Category))


def test_summary_is_printed(invoke_import):
    result = invoke_import(HEADER, ROW)

    assert (result.exit_code, result.output) == (0, "products: 1 added, 0 changed, 0 unchanged\n")


def test_ignored_columns_are_named(invoke_import):
    result = invoke_import(f"{HEADER},Bin location", f"{ROW},A4")

    assert result.stderr == "Ignored columns: Bin location\n"


def test_dry_run_reports_counts(invoke_import):
    result = invoke_import(HEADER, ROW, options=["--dry-run"])

    assert result.output == "products: 1 added, 0 changed, 0 unchanged (dry run, nothing saved)\n"


def test_dry_run_saves_nothing(invoke_import):
    invoke_import(HEADER, ROW, options=["--dry-run"])

    assert count_catalogue_rows() == 0


def test_bad_file_exits_with_row_and_column(invoke_import):
    result = invoke_import(HEADER, "A,Socket,Wiring,each,POA")

    assert result.exit_code == 1
    assert "Row 2, column list_price: 'POA' is not a number." in result.stderr


def test_error_in_last_row_saves_nothing(invoke_import):
    invoke_import(HEADER, *MANY_ROWS, "Z,Socket,Wiring,each,POA")

    assert count_catalogue_rows() == 0


def test_progress_reaches_file_size(write_csv):
    path = write_csv(HEADER, *MANY_ROWS)
    byte_counts = []

    import_file("products", path, is_dry_run=True, on_progress=byte_counts.append)

    assert byte_counts[-1] == path.stat().st_size


def test_parallel_imports_add_each_row_once(app, write_csv):
    path = write_csv(HEADER, ROW)

    def count_added_rows(index):
        with app.app_context():
            return import_file("products", path).counts.added

    assert sorted(run_in_parallel(count_added_rows, 4)) == [0, 0, 0, 1]
