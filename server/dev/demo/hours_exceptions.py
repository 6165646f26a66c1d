import csv
from datetime import date
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import select

from dev.demo.working_days import add_working_days, list_bank_holidays
from ferrule.database import db
from ferrule.imports.service import import_file
from ferrule.stores.models import Store


def import_hours_exceptions(today: date) -> None:
    """Close every store on the bank holidays of the next 12 months, and change two stores soon."""
    holidays = list_bank_holidays(today.year) | list_bank_holidays(today.year + 1)
    rows = [
        (store_code, day, "", "", reason)
        for store_code in db.session.scalars(select(Store.code))
        for day, reason in holidays.items()
        if 0 <= (day - today).days <= 365
    ]
    rows.append(("HFX", add_working_days(today, 1), "", "", "Annual stocktake"))
    rows.append(("WKF", add_working_days(today, 3), "07:00", "13:00", "Staff training"))
    with TemporaryDirectory() as directory:
        path = Path(directory, "store-hours.csv")
        with path.open("w", newline="", encoding="utf-8") as file:
            csv.writer(file).writerows([("store_code", "date", "open", "close", "reason"), *rows])
        import_file("store-hours", path)
