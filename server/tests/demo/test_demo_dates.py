from datetime import UTC, date, datetime

import pytest

from dev.demo.order_history import plan_orders
from dev.demo.working_days import add_working_days, list_bank_holidays


def test_bank_holidays_of_2021_include_both_christmas_substitutes():
    weekdays = [day for day in sorted(list_bank_holidays(2021)) if day.isoweekday() <= 5]

    assert [f"{day:%d %b}" for day in weekdays] == [
        "01 Jan",
        "02 Apr",
        "05 Apr",
        "03 May",
        "31 May",
        "30 Aug",
        "27 Dec",
        "28 Dec",
    ]


def test_working_day_before_easter_tuesday_is_thursday():
    assert add_working_days(date(2021, 4, 6), -1) == date(2021, 4, 1)


@pytest.mark.parametrize(
    "now", [datetime(2027, 1, 4, 0, 5, tzinfo=UTC), datetime(2027, 6, 15, 23, 5, tzinfo=UTC)]
)
def test_no_order_event_is_in_the_future(now):
    assert max(max(plan.timeline.values()) for plan in plan_orders(now)) < now
