"""Reading files as wholesalers save them."""

from decimal import Decimal

import pytest

from ferrule.imports.cells.numbers import UNIT_PRICE
from ferrule.imports.cells.text import build_code_type, build_text_type
from ferrule.imports.columns import Column
from ferrule.imports.csv_file import open_text
from ferrule.imports.errors import ImportFileError, InvalidRowsError
from ferrule.imports.rows import RowReader

COLUMNS = (
    Column("code", build_code_type(40), is_required=True, aliases=("sku",)),
    Column("name", build_text_type(100), is_required=True),
    Column("list_price", UNIT_PRICE, is_required=True),
    Column("description", build_text_type(100)),
)
HEADER = "code,name,list_price\n"
EXPECTED_ROW = {"code": "TE25", "name": "Cable 2.5mm²", "list_price": Decimal("1.20")}


@pytest.fixture
def read_rows(tmp_path):
    def read_rows(content):
        path = tmp_path / "rows.csv"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        with open_text(path) as stream:
            reader = RowReader(stream, COLUMNS)
            names = [column.name for column in reader.columns]
            return [dict(zip(names, row[1:], strict=True)) for row in reader]

    return read_rows


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_short_file_decodes_in_each_excel_encoding(read_rows, encoding):
    assert read_rows(f"{HEADER}TE25,Cable 2.5mm²,£1.20".encode(encoding)) == [EXPECTED_ROW]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_non_ascii_character_in_last_row_decides_the_encoding(read_rows, encoding):
    content = HEADER + "A,Socket,1\n" * 2000 + "TE25,Cable 2.5mm²,1.20"

    assert read_rows(content.encode(encoding))[-1] == EXPECTED_ROW


def test_utf_8_minus_sign_is_not_taken_for_windows_1252(read_rows):
    assert read_rows(f"{HEADER}A,\u22121.5382,1\nB,\u22121.7507,1\n")[0]["name"] == "\u22121.5382"


def test_character_across_sample_blocks_is_decoded(read_rows):
    content = f"{HEADER}TE25,Cable 2.5mm²,1.20"
    padding = "\n" * (255 - content.index("²"))

    assert read_rows(content.replace("\n", f"\n{padding}")) == [EXPECTED_ROW]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("code;name;list_price\nTE25;Cable 2.5mm²;1,20\n", id="semicolons"),
        pytest.param("code\tname\tlist_price\r\nTE25\tCable 2.5mm²\t1.20\r\n", id="tabs"),
        pytest.param("code,name,list_price\rTE25,Cable 2.5mm²,1.20\r", id="carriage-returns"),
        pytest.param('"code", "name", "list_price"\n"TE25", "Cable 2.5mm²", "1.20"', id="quoted"),
        pytest.param("List Price (£),NAME,SKU\n1.20,Cable 2.5mm²,TE25\n", id="header-spelling"),
        pytest.param(f"Prices; by code\n,,\n{HEADER}TE25,Cable 2.5mm²,1.20", id="title-row"),
        pytest.param(f"sep=,\n{HEADER}TE25,Cable 2.5mm²,1.20", id="separator-hint"),
        pytest.param(f"{HEADER}\n,,\n TE25 ,Cable 2.5mm²,1.20\n ,,\n\x1a", id="blank-rows"),
        pytest.param(f"{HEADER}TE25,Cable 2.5mm²,1.20\n{HEADER}", id="repeated-header"),
        pytest.param("code,name,list_price,,\nTE25,Cable 2.5mm²,1.20,,\n", id="blank-columns"),
        pytest.param("code,name,cost_price,list_price\nTE25,Cable 2.5mm²,1,1.20", id="extra"),
    ],
)
def test_saved_variant_equals_clean_file(read_rows, content):
    assert read_rows(content) == [EXPECTED_ROW]


def test_blank_cells_omitted_from_row_end_are_blank(read_rows):
    rows = read_rows("code,name,list_price,description\nTE25,Cable 2.5mm²,1.20\n")

    assert rows == [{**EXPECTED_ROW, "description": None}]


def test_inch_mark_in_unquoted_cell_is_text(read_rows):
    assert read_rows(f'{HEADER}F4,Fan 4" white,9\n')[0]["name"] == 'Fan 4" white'


def test_errors_name_spreadsheet_row_and_column(read_rows):
    with pytest.raises(InvalidRowsError) as refusal:
        read_rows(f'Title\n{HEADER}A,"Two\nlines",1\n\nB,Socket,POA\nC,,#REF!\n')

    assert str(refusal.value).splitlines() == [
        "Row 5, column list_price: 'POA' is not a number.",
        "Row 6, column name: is blank, and this column needs a value.",
        "Row 6, column list_price: '#REF!' is a spreadsheet error, not a value.",
    ]


def test_reading_stops_after_fifty_errors(read_rows):
    with pytest.raises(InvalidRowsError) as refusal:
        read_rows(HEADER + "A,Socket,POA\n" * 200)

    assert len(refusal.value.row_errors) == 50


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "No header"),
        ("TE25,Cable,1.20\n", "No header"),
        (HEADER, "no rows"),
        ("code,name\nA,Socket\n", "column list_price: is missing from the header"),
        ("code,name,list_price,SKU\nA,Socket,1,B\n", "column code: is in the header twice"),
        ("code,name,list_price,descripton\nA,Socket,1,x\n", "looks misspelt as 'descripton'"),
        ("code,name,list_price,description\nA,Board,£1,234.50,\n", "Row 2: has more cells"),
        ("code,name,list_price,\nA,Board,£1,234.50\n", "Row 2: has more cells"),
        (f'{HEADER}A,"Socket,1\nB,Switch,2\n', "Row 2: has a quote mark"),
        ("code,name,list_price,description\nA,Fan,125,x\nB,Fan,12", "Row 3: .* cut off"),
        (b"PK\x03\x04\x81\x8d\x00", "not CSV text"),
        pytest.param(HEADER + "x" * 100_001, "longer than 100,000", id="long-line"),
        pytest.param(
            f"{HEADER}A,2.5mm²,1".encode() + b"\n" * 600 + b"B,4mm\xb2,1",
            "not utf_8 text throughout",
            id="mixed-encodings",
        ),
    ],
)
def test_malformed_file_is_refused_with_its_cause(read_rows, content, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        read_rows(content)


def test_file_over_size_limit_is_refused(tmp_path):
    path = tmp_path / "large.csv"
    with path.open("wb") as stream:
        stream.truncate(500_000_001)

    with pytest.raises(ImportFileError, match="larger than 500 MB"):
        open_text(path)
