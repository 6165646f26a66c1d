from datetime import date, timedelta

from dateutil.easter import easter
from dateutil.relativedelta import MO, relativedelta

ONE_DAY = timedelta(days=1)


def is_weekend(day: date) -> bool:
    return day.isoweekday() > 5


def list_bank_holidays(year: int) -> dict[date, str]:
    """Return the regular bank holidays of England, with substitutes for those at a weekend."""
    fixed_holidays = {
        date(year, 1, 1): "New Year’s Day",
        date(year, 12, 25): "Christmas Day",
        date(year, 12, 26): "Boxing Day",
    }
    holidays = {
        **fixed_holidays,
        easter(year) - 2 * ONE_DAY: "Good Friday",
        easter(year) + ONE_DAY: "Easter Monday",
        date(year, 5, 1) + relativedelta(weekday=MO): "Early May bank holiday",
        date(year, 5, 31) + relativedelta(weekday=MO(-1)): "Spring bank holiday",
        date(year, 8, 31) + relativedelta(weekday=MO(-1)): "Summer bank holiday",
    }
    for substitute in filter(is_weekend, fixed_holidays):
        while is_weekend(substitute) or substitute in holidays:
            substitute += ONE_DAY
        holidays[substitute] = "Bank holiday"
    return holidays


def add_working_days(day: date, day_count: int) -> date:
    """Move `day_count` working days from `day`, backwards if it is negative."""
    step = ONE_DAY if day_count > 0 else -ONE_DAY
    for _ in range(abs(day_count)):
        day += step
        while is_weekend(day) or day in list_bank_holidays(day.year):
            day += step
    return day
