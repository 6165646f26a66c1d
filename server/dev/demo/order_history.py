"""Decides which orders the demo holds and when each reached each status."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from itertools import cycle
from random import Random

from dev.demo import order_templates as templates
from dev.demo.order_templates import OrderTemplate, Site
from dev.demo.working_days import add_working_days
from ferrule.clock import SUPPLIER_TIME_ZONE, to_supplier_date
from ferrule.orders.models import OrderStatus

ESTABLISHED_EMAIL = "contractor@example.com"
NEAR_LIMIT_EMAIL = "near-limit@example.com"
RANDOM_SEED = 482
FIRST_JOB_NUMBER = 201
WORKING_DAYS_PER_YEAR = 250
DELIVERY_SHARE = 0.35
# Repeats weight the choice towards the accounts' home branch.
COLLECTION_STORE_CODES = ("LDS", "LDS", "LDS", "BFD", "WKF")


@dataclass(frozen=True)
class OrderPlan:
    email: str
    template: OrderTemplate
    # A site for a delivery, or the store's code for a collection.
    destination: Site | str
    po_ref: str
    timeline: dict[OrderStatus, datetime]


@dataclass(frozen=True)
class _Outline:
    age_in_working_days: int
    template: OrderTemplate
    destination: Site | str
    status: OrderStatus = OrderStatus.COMPLETED
    email: str = ESTABLISHED_EMAIL


NOTABLE_OUTLINES = (
    _Outline(212, templates.LOFT_LIGHTING, "LDS"),
    _Outline(94, templates.CHARGE_POINT, templates.SITES[3], OrderStatus.CANCELLED),
    _Outline(6, templates.OUTSIDE_LIGHTS, "BFD", OrderStatus.CANCELLED),
    _Outline(2, templates.SECOND_FIX, templates.SITES[1], OrderStatus.DISPATCHED),
    _Outline(1, templates.BOARD_CHANGE, "LDS", OrderStatus.READY),
    _Outline(1, templates.BATHROOM, templates.SITES[0], OrderStatus.PICKING),
    _Outline(1, templates.GARAGE_SUPPLY, "WKF", OrderStatus.ACCEPTED),
    _Outline(0, templates.VAN_STOCK, "LDS", OrderStatus.SUBMITTED),
)


def plan_orders(now: datetime) -> list[OrderPlan]:
    """Return a year of orders up to `now`, oldest first."""
    random = Random(RANDOM_SEED)
    outlines = [
        *_outline_completed_orders(ESTABLISHED_EMAIL, range(3, WORKING_DAYS_PER_YEAR, 5), random),
        *_outline_completed_orders(NEAR_LIMIT_EMAIL, range(4, 60, 5), random),
        *NOTABLE_OUTLINES,
    ]
    outlines.sort(key=lambda outline: outline.age_in_working_days, reverse=True)
    plans = [
        OrderPlan(
            email=outline.email,
            template=outline.template,
            destination=outline.destination,
            po_ref=f"J-{job_number} {outline.template.label}",
            timeline=_build_timeline(outline, now, random),
        )
        for job_number, outline in enumerate(outlines, FIRST_JOB_NUMBER)
    ]
    return sorted(plans, key=lambda plan: plan.timeline[OrderStatus.SUBMITTED])


def _outline_completed_orders(email: str, ages: range, random: Random) -> list[_Outline]:
    return [
        _Outline(age + random.randrange(3), template, _choose_destination(random), email=email)
        for age, template in zip(ages, cycle(templates.ROUTINE_TEMPLATES))
    ]


def _choose_destination(random: Random) -> Site | str:
    if random.random() < DELIVERY_SHARE:
        return random.choice(templates.SITES)
    return random.choice(COLLECTION_STORE_CODES)


def _list_statuses(outline: _Outline) -> list[OrderStatus]:
    if outline.status == OrderStatus.CANCELLED:
        return [OrderStatus.SUBMITTED, OrderStatus.ACCEPTED, OrderStatus.CANCELLED]
    is_delivery = isinstance(outline.destination, Site)
    statuses = [
        OrderStatus.SUBMITTED,
        OrderStatus.ACCEPTED,
        OrderStatus.PICKING,
        OrderStatus.DISPATCHED if is_delivery else OrderStatus.READY,
        OrderStatus.COMPLETED,
    ]
    return statuses[: statuses.index(outline.status) + 1]


def _build_timeline(
    outline: _Outline, now: datetime, random: Random
) -> dict[OrderStatus, datetime]:
    if outline.age_in_working_days == 0:
        return {OrderStatus.SUBMITTED: now - timedelta(minutes=25)}
    day = add_working_days(to_supplier_date(now), -outline.age_in_working_days)
    # The latest possible step falls before 16:00, the earliest weekday closing time.
    occurred_at = datetime.combine(day, time(7, 30), SUPPLIER_TIME_ZONE)
    occurred_at += timedelta(minutes=random.randrange(240))
    timeline = {}
    for status in _list_statuses(outline):
        timeline[status] = occurred_at
        occurred_at += timedelta(minutes=random.randrange(8, 60))
    return timeline
