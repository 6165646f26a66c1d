from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

SUPPLIER_TIME_ZONE = ZoneInfo("Europe/London")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_supplier_date(timestamp: datetime) -> date:
    return timestamp.astimezone(SUPPLIER_TIME_ZONE).date()
