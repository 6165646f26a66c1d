from datetime import time

import sqlalchemy as sa

from ferrule.imports.cells.dates import DATE, parse_time
from ferrule.imports.cells.text import build_text_type
from ferrule.imports.checks import reject_rows, require_reference
from ferrule.imports.columns import CellType, Column
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import STORE_CODE
from ferrule.imports.staging import get_present_columns
from ferrule.imports.upsert import upsert_rows
from ferrule.stores.models import Store, StoreHoursException


def parse_time_or_closed(text: str) -> time | None:
    return None if text.lower() == "closed" else parse_time(text)


def apply_store_hours(staging: sa.Table) -> ImportCounts:
    require_reference(staging.c.store_code, Store.code, "stores")
    open_time, close_time = staging.c.open, staging.c.close
    reject_rows(
        close_time,
        open_time.is_(None) != close_time.is_(None),
        "does not pair with open. Fill in both, or leave both blank for a closed day",
    )
    reject_rows(close_time, close_time <= open_time, "is not after open")
    source = sa.select(
        Store.id.label("store_id"),
        open_time.label("open_time"),
        close_time.label("close_time"),
        *get_present_columns(staging, "date", "reason"),
    ).join_from(staging, Store, Store.code == staging.c.store_code)
    return upsert_rows(StoreHoursException, source, key=["store_id", "date"])


TIME_OR_CLOSED = CellType(parse_time_or_closed, sa.Time())

KIND = ImportKind(
    name="store-hours",
    columns=(
        STORE_CODE,
        Column("date", DATE, is_required=True),
        Column("open", TIME_OR_CLOSED, is_required=True, allows_blank=True),
        Column("close", TIME_OR_CLOSED, is_required=True, allows_blank=True),
        Column("reason", build_text_type(100), default=""),
    ),
    key=("store_code", "date"),
    apply=apply_store_hours,
)
