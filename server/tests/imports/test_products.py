from decimal import Decimal

import pytest
from sqlalchemy import select

from ferrule.catalogue.models import UNRANKED, Category, Product
from ferrule.database import db
from ferrule.imports.cells.products import parse_barcodes
from ferrule.imports.errors import CellError, ImportFileError
from ferrule.imports.kind import ImportCounts
from tests.factories import create_category, create_product

HEADER = "code,name,category,unit,list_price"


def get_product(code):
    return db.session.scalars(select(Product).filter_by(code=code)).one()


def get_category_names():
    return db.session.scalars(select(Category.name).order_by(Category.sort, Category.id)).all()


def test_every_column_is_stored(run_import):
    run_import(
        "products",
        f"{HEADER},brand,description,barcodes,images,specs,sales_rank,active,"
        "cable_type,cable_size_mm2,cable_cores,cable_colour,length_m",
        'S25,Single 2.5mm²,Cable,MTR,£0.145,Aldwick,"One\r\nTwo",5012345678900|AB-1,'
        "https://example.com/a.png|/b.png,Standard: BS 6004|Ratio: 1:1,7,no,"
        "Singles,2.5,1,Green/Yellow,1",
    )

    expected = {
        "name": "Single 2.5mm²",
        "unit": "metre",
        "list_price": Decimal("0.145"),
        "brand": "Aldwick",
        "description": "One\nTwo",
        "barcodes": ["5012345678900", "AB-1"],
        "images": ["https://example.com/a.png", "/b.png"],
        "specs": [{"key": "Standard", "value": "BS 6004"}, {"key": "Ratio", "value": "1:1"}],
        "sales_rank": 7,
        "active": False,
        "cable_type": "singles",
        "cable_size_mm2": Decimal("2.5"),
        "cable_cores": 1,
        "cable_colour": "green_yellow",
        "length_m": 1,
    }
    product = get_product("S25")
    assert {name: getattr(product, name) for name in expected} == expected


def test_sql_and_array_punctuation_is_stored_as_text(run_import):
    run_import("products", f"{HEADER},barcodes", "A,x'); --%s,:a %(b)s,each,1,{A\"\\}")

    product = get_product("A")
    assert (product.name, product.barcodes) == ("x'); --%s", ['{A"\\}'])


def test_counts_separate_added_changed_and_unchanged_rows(run_import):
    run_import("products", HEADER, "A,Socket,Wiring,each,1", "B,Switch,Wiring,each,2")

    counts = run_import(
        "products",
        HEADER,
        "A,Socket,Wiring,each,1.00",
        "B,Switch,Wiring,each,3",
        "C,Box,Wiring,each,4",
    )

    assert counts == ImportCounts(added=1, changed=1, unchanged=1)


def test_absent_optional_columns_keep_stored_values(run_import):
    create_product(code="A", brand="Aldwick", barcodes=["5012345678900"], active=False)

    run_import("products", HEADER, "A,Socket,Wiring,each,2")

    product = get_product("A")
    assert (product.brand, product.barcodes, product.active) == (
        "Aldwick",
        ["5012345678900"],
        False,
    )


def test_blank_optional_cells_clear_stored_values(run_import):
    create_product(code="A", brand="Aldwick", barcodes=["5012345678900"], sales_rank=3)

    run_import("products", f"{HEADER},brand,barcodes,sales_rank", "A,Socket,Wiring,each,2,,NULL,")

    product = get_product("A")
    assert (product.brand, product.barcodes, product.sales_rank) == ("", [], UNRANKED)


def test_blank_active_cell_does_not_restore_withdrawn_product(run_import):
    create_product(code="A", active=False)

    run_import("products", f"{HEADER},active", "A,Socket,Wiring,each,2,")

    assert get_product("A").active is False


def test_blank_active_cell_makes_new_product_active(run_import):
    run_import("products", f"{HEADER},active", "A,Socket,Wiring,each,2,")

    assert get_product("A").active is True


def test_category_path_reuses_stored_categories_in_any_case(run_import):
    category = create_category(name="Twin and earth", parent=create_category(name="Cable"))

    run_import("products", HEADER, "A,Cable,CABLE>twin and  earth,drum,1")

    assert get_product("A").category_id == category.id


def test_new_categories_sort_in_file_order(run_import):
    run_import("products", HEADER, "A,Socket,Wiring,each,1", "B,Flex,Cable,each,1")

    assert get_category_names() == ["Wiring", "Cable"]


def test_same_name_under_two_parents_makes_two_categories(run_import):
    run_import("products", HEADER, "A,Clip,Cable > Spares,each,1", "B,Lamp,Lights > Spares,each,1")

    assert get_product("A").category_id != get_product("B").category_id


@pytest.mark.parametrize("repeated_code", ["TE25", "te25"])
def test_repeated_code_is_refused_with_both_rows(run_import, repeated_code):
    expected = f"Row 3, column code: '{repeated_code}' is also in row 2"
    with pytest.raises(ImportFileError, match=expected):
        run_import("products", HEADER, "TE25,A,Cable,drum,1", f"{repeated_code},B,Cable,drum,2")


def test_code_in_another_case_updates_stored_product(run_import):
    create_product(code="TE25")

    run_import("products", HEADER, "te25,Cable,Cable,drum,2")

    assert get_product("TE25").list_price == 2


def test_code_without_its_stored_leading_zeros_is_refused(run_import):
    create_product(code="00123")

    with pytest.raises(ImportFileError, match="Row 2, column code: '123' is stored as '00123'"):
        run_import("products", HEADER, "123,Socket,Wiring,each,1")


def test_padded_and_unpadded_codes_in_one_file_are_two_products(run_import):
    create_product(code="00123")

    counts = run_import("products", HEADER, "00123,A,Wiring,each,1", "123,B,Wiring,each,1")

    assert counts.added == 1


@pytest.mark.parametrize(
    ("column_name", "cell"),
    [("images", r"C:\a.png"), ("specs", "IP65"), ("cable_type", "coax"), ("sales_rank", "0")],
)
def test_invalid_cell_is_refused_by_row_and_column(run_import, column_name, cell):
    with pytest.raises(ImportFileError, match=f"Row 2, column {column_name}: "):
        run_import("products", f"{HEADER},{column_name}", f"A,Socket,Wiring,each,1,{cell}")


@pytest.mark.parametrize(
    "text", ["5 012345 678900", "5,012,345,678,900", "5012345678900.00", "'5012345678900"]
)
def test_formatted_barcode_is_reduced_to_digits(text):
    assert parse_barcodes(text) == ["5012345678900"]


@pytest.mark.parametrize("separator", ["|", " | ", ", ", ";", "\r\n", " "])
def test_barcode_list_is_split(separator):
    assert parse_barcodes(f"5012345678900{separator}96385074") == ["5012345678900", "96385074"]


@pytest.mark.parametrize("text", ["5.01235E+12", "96385074|5.01235E+12", "5012350000000"])
def test_barcode_rounded_by_a_spreadsheet_is_refused(text):
    with pytest.raises(CellError, match="rounded by a spreadsheet"):
        parse_barcodes(text)


@pytest.mark.parametrize(
    ("text", "expected"), [("36000291452", "036000291452"), ("36000291453", "36000291453")]
)
def test_leading_zero_is_restored_only_to_a_valid_upc_a(text, expected):
    assert parse_barcodes(text) == [expected]
