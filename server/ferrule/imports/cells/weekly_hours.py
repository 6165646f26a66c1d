"""A store's week: "Mon-Fri 07:00-17:00|Sat 08:00-12:00"."""

import re
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB

from ferrule.imports.cells.dates import parse_time
from ferrule.imports.columns import CellType
from ferrule.imports.errors import CellError, quote_value

# The index is the API's day number.
_DAY_NAMES = ("sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday")
_TIME = r"[0-9][0-9:.]*(?:\s?[ap]m)?"
_RANGE_SEPARATOR = r"\s*(?:[-\u2013\u2014]|\bto\b)\s*"
_ENTRY = re.compile(
    rf"(?P<days>[a-z][^0-9:]*?)[:\s]+"
    rf"(?:closed|(?P<open>{_TIME}){_RANGE_SEPARATOR}(?P<close>{_TIME}))"
)
# A comma ends an entry after its hours. Before them, it separates days: "Sat, Sun".
_ENTRY_SEPARATOR = re.compile(r"[|;\n]|(?:(?<=[0-9])|(?<=[ap]m)|(?<=closed))\s*,")


def parse_weekly_hours(text: str) -> list[dict[str, Any]]:
    """Return `{day, open, close}` for each open day, Sunday first. Unlisted days are closed."""
    listed_days: set[int] = set()
    hours: list[dict[str, Any]] = []
    entries = (" ".join(part.split()) for part in _ENTRY_SEPARATOR.split(text.lower()))
    for entry in filter(None, entries):
        match = _ENTRY.fullmatch(entry)
        if match is None:
            raise CellError(f"has {quote_value(entry)}, which is not like Mon-Fri 07:00-17:00")
        for day in _parse_days(match["days"]):
            if day in listed_days:
                raise CellError(f"lists {_DAY_NAMES[day].title()} twice")
            listed_days.add(day)
            if match["open"]:
                hours.append({"day": day, **_parse_opening_times(match["open"], match["close"])})
    return sorted(hours, key=lambda day_hours: day_hours["day"])


def _parse_opening_times(open_text: str, close_text: str) -> dict[str, str]:
    open_time, close_time = parse_time(open_text), parse_time(close_text)
    if close_time <= open_time:
        raise CellError(f"closes at {close_time:%H:%M}, which is not after {open_time:%H:%M}")
    return {"open": f"{open_time:%H:%M}", "close": f"{close_time:%H:%M}"}


def _parse_days(text: str) -> list[int]:
    days: list[int] = []
    for day_range in re.split(r"[,&/]|\band\b", text):
        bounds = [_parse_day(name) for name in re.split(_RANGE_SEPARATOR, day_range, maxsplit=1)]
        day_count = (bounds[-1] - bounds[0]) % 7 + 1
        days.extend((bounds[0] + offset) % 7 for offset in range(day_count))
    return days


def _parse_day(text: str) -> int:
    name = text.strip(" .")
    prefix = name.removesuffix("s")
    for day, day_name in enumerate(_DAY_NAMES):
        if len(prefix) >= 2 and day_name.startswith(prefix):
            return day
    raise CellError(f"has {quote_value(name)}, which is not a day of the week")


WEEKLY_HOURS = CellType(parse_weekly_hours, JSONB())
