import re

import sqlalchemy as sa

from ferrule.imports.cells.numbers import build_coordinate_type
from ferrule.imports.cells.text import build_list_type, build_text_type, clean_text, parse_code
from ferrule.imports.cells.weekly_hours import WEEKLY_HOURS
from ferrule.imports.checks import reject_respelled_codes
from ferrule.imports.columns import CellType, Column
from ferrule.imports.errors import CellError
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import ACTIVE, CODE
from ferrule.imports.staging import get_columns_except
from ferrule.imports.upsert import upsert_rows
from ferrule.stores.models import Store


def parse_phone(text: str) -> str:
    phone = parse_code(text, 30)
    if not re.fullmatch(r"\+?[0-9 ()-]{9,}", phone):
        raise CellError("is not one phone number")
    # A spreadsheet that takes the number for a quantity drops its leading 0 or +.
    if re.fullmatch(r"[1-9][0-9]{8,9}", phone):
        return f"0{phone}"
    return f"+{phone}" if re.fullmatch(r"44[0-9]{10}", phone) else phone


def apply_stores(staging: sa.Table) -> ImportCounts:
    reject_respelled_codes(staging.c.code, Store.code)
    source = sa.select(
        *get_columns_except(staging, "address"), staging.c.address.label("address_lines")
    )
    return upsert_rows(Store, source, key=["code"], keep_if_null=["active"])


ADDRESS_LINES = build_list_type(build_text_type(200).parse, 6)
POSTCODE = CellType(lambda text: clean_text(text, 10).upper(), sa.Text())

KIND = ImportKind(
    name="stores",
    columns=(
        Column("code", CODE, is_required=True, aliases=("store_code", "branch_code")),
        Column("name", build_text_type(100), is_required=True),
        Column("address", ADDRESS_LINES, is_required=True),
        Column("town", build_text_type(100), is_required=True),
        Column("postcode", POSTCODE, is_required=True),
        Column("phone", CellType(parse_phone, sa.Text()), is_required=True, aliases=("telephone",)),
        # The bounds of the British Isles catch a swapped pair and 0, 0.
        Column("lat", build_coordinate_type(49, 61), is_required=True, aliases=("latitude",)),
        Column(
            "lng", build_coordinate_type(-11, 2), is_required=True, aliases=("longitude", "lon")
        ),
        Column("hours", WEEKLY_HOURS, is_required=True, aliases=("opening_hours",)),
        ACTIVE,
    ),
    key=("code",),
    apply=apply_stores,
)
