from datetime import date, time

import pytest

from ferrule.imports.cells.dates import parse_date, parse_time
from ferrule.imports.cells.weekly_hours import parse_weekly_hours
from ferrule.imports.errors import CellError


@pytest.mark.parametrize(
    "text",
    [
        "2026-09-01",
        "01/09/2026",
        "1/9/26",
        "01.09.2026",
        "01-Sep-26",
        "01-Sept-26",
        "1 September 2026",
        "Tuesday, 1st September 2026",
        "01/09/2026 00:00",
        "2026-09-01T00:00:00",
    ],
)
def test_date_is_read_day_first(text):
    assert parse_date(text) == date(2026, 9, 1)


@pytest.mark.parametrize("text", ["12/25/2026", "31/02/2026", "46381", "25/12", "25/12/0026"])
def test_date_that_is_not_a_full_uk_date_is_refused(text):
    with pytest.raises(CellError, match="not a UK date"):
        parse_date(text)


@pytest.mark.parametrize("text", ["17:30", "17:30:00", "17.30", "5:30 PM", "5.30pm"])
def test_time_formats_are_equivalent(text):
    assert parse_time(text) == time(17, 30)


@pytest.mark.parametrize("text", ["7.3", "25:00", "7", "0.3125", "07:30:15"])
def test_unclear_time_is_refused(text):
    with pytest.raises(CellError, match="not a time"):
        parse_time(text)


@pytest.mark.parametrize(
    "text",
    [
        "Thu-Fri 07:00-17:00|Sat 08:00-12:00",
        "sat 8am-12pm; Thurs & Fri: 7am to 5pm",
        "Thursday \u2013 Friday 7.00 \u2013 17.00, Saturday 8.00-12.00, Sunday closed",
    ],
)
def test_weekly_hours_list_each_open_day(text):
    assert parse_weekly_hours(text) == [
        {"day": 4, "open": "07:00", "close": "17:00"},
        {"day": 5, "open": "07:00", "close": "17:00"},
        {"day": 6, "open": "08:00", "close": "12:00"},
    ]


def test_day_range_wraps_past_saturday():
    assert [hours["day"] for hours in parse_weekly_hours("Sat-Sun 08:00-12:00")] == [0, 6]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("Mon-Fri 7:00-5:00", "closes at 05:00"),
        ("Mon-Fri 07:00-17:00|Fri 07:00-16:00", "lists Friday twice"),
        ("Weekdays 07:00-17:00", "not a day of the week"),
        ("07:00-17:00", "not like Mon-Fri"),
    ],
)
def test_invalid_weekly_hours_are_refused(text, expected_message):
    with pytest.raises(CellError, match=expected_message):
        parse_weekly_hours(text)
