from datetime import date, time

import pytest
from sqlalchemy import select

from ferrule.database import db
from ferrule.imports.errors import ImportFileError
from ferrule.imports.kind import ImportCounts
from ferrule.imports.kinds.stores import parse_phone
from ferrule.stores.models import Store, StoreHoursException
from tests.factories import create_store

HEADER = "code,name,address,town,postcode,phone,lat,lng,hours"
ROW = "LDS,Leeds,Unit 4|Foundry Way,Leeds,ls10 1ab,0113 496 0142,53.7869,-1.5382,Sat 08:00-12:00"
HOURS_HEADER = "store_code,date,open,close,reason"


def test_store_is_stored(run_import):
    run_import("stores", HEADER, ROW)

    store = db.session.scalars(select(Store)).one()
    assert (store.address_lines, store.postcode, store.lat, store.lng, store.hours) == (
        ["Unit 4", "Foundry Way"],
        "LS10 1AB",
        53.7869,
        -1.5382,
        [{"day": 6, "open": "08:00", "close": "12:00"}],
    )


def test_repeated_store_is_unchanged(run_import):
    run_import("stores", HEADER, ROW)

    assert run_import("stores", HEADER, ROW) == ImportCounts(0, 0, unchanged=1)


def test_swapped_coordinates_are_refused(run_import):
    with pytest.raises(ImportFileError, match=r"Row 2, column lat: .* outside the range"):
        run_import("stores", HEADER.replace("lat,lng", "lng,lat"), ROW)


@pytest.mark.parametrize(
    ("text", "expected"), [("1134960142", "01134960142"), ("441134960142", "+441134960142")]
)
def test_phone_prefix_dropped_by_a_spreadsheet_is_restored(text, expected):
    assert parse_phone(text) == expected


@pytest.mark.parametrize(
    ("times", "expected"),
    [("8:00,12:00", (time(8), time(12))), (",", (None, None)), ("Closed,", (None, None))],
)
def test_dated_hours_are_stored(run_import, times, expected):
    create_store(code="LDS")

    run_import("store-hours", HOURS_HEADER, f"LDS,03/05/2027,{times},Bank holiday")

    exception = db.session.scalars(select(StoreHoursException)).one()
    assert (exception.date, exception.open_time, exception.close_time) == (
        date(2027, 5, 3),
        *expected,
    )


@pytest.mark.parametrize("times", ["08:00,", ",12:00", "08:00,05:00"])
def test_incomplete_or_reversed_dated_hours_are_refused(run_import, times):
    create_store(code="LDS")

    with pytest.raises(ImportFileError, match="Row 2, column close: "):
        run_import("store-hours", HOURS_HEADER, f"LDS,03/05/2027,{times},")
