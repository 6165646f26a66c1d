"""UK dates and times of day."""

import re
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, date, datetime, time

from sqlalchemy import Date

from ferrule.imports.columns import CellType
from ferrule.imports.errors import CellError

# Every format but ISO has the day first, so a US date such as 12/25/2026 is refused.
_DATE_FORMATS = ("%d %m %Y", "%d %m %y", "%Y %m %d", "%d %b %Y", "%d %b %y", "%d %B %Y")
_DATE_DECORATIONS = re.compile(
    r"""^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+  # weekday
    | (?<=[0-9])(st|nd|rd|th)\b                    # ordinal suffix
    | (?<=sep)t\b                                  # Excel's "Sept"
    | [\sT][0-9]{1,2}:[0-9:.]+(\s?[ap]m)?$         # time of day, without an offset
    """,
    re.IGNORECASE | re.VERBOSE,
)
_YEAR_RANGE = range(1990, 2100)
_TIME_FORMATS = ("%H:%M", "%H:%M:%S", "%H.%M", "%I%p", "%I:%M%p", "%I.%M%p", "%I:%M:%S%p")


def parse_date(text: str) -> date:
    fields = re.sub(r"[-/.,\s]+", " ", _DATE_DECORATIONS.sub("", text))
    parsed = _parse_first_format(fields, _DATE_FORMATS)
    if parsed is None or parsed.year not in _YEAR_RANGE:
        raise CellError("is not a UK date. Write it as 25/12/2026 or 2026-12-25")
    return parsed.date()


def parse_time(text: str) -> time:
    compact = "".join(text.split())
    # A spreadsheet shortens 7.30 to 7.3, which strptime would read as 07:03.
    has_one_digit_minutes = re.match(r"[0-9]+[.:][0-9](?![0-9])", compact)
    parsed = _parse_first_format(compact, _TIME_FORMATS)
    if parsed is None or parsed.second or has_one_digit_minutes:
        raise CellError("is not a time. Write it as 07:30 or 17:00")
    return parsed.time()


def _parse_first_format(text: str, formats: Sequence[str]) -> datetime | None:
    for format_string in formats:
        with suppress(ValueError):
            return datetime.strptime(text, format_string).replace(tzinfo=UTC)
    return None


DATE = CellType(parse_date, Date())
