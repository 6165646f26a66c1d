from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import bindparam, func, select, text

from ferrule.database import AnyRow, db
from ferrule.stores.models import Store, StoreHoursException

SELECT_ACTIVE_STORES = select(Store.__table__).where(Store.active).order_by(Store.name, Store.id)
SELECT_HOURS_EXCEPTIONS = (
    select(
        StoreHoursException.store_id,
        StoreHoursException.date,
        func.to_char(StoreHoursException.open_time, "HH24:MI").label("open"),
        func.to_char(StoreHoursException.close_time, "HH24:MI").label("close"),
        StoreHoursException.reason,
    )
    .where(StoreHoursException.date >= bindparam("first_date"))
    .order_by(StoreHoursException.date)
)
SELECT_AVAILABILITY = text("""
    SELECT stores.id AS store_id,
           count(*) FILTER (WHERE stock.qty >= stock.ordered_qty) AS in_stock_line_count,
           :line_count - count(stock.qty) AS unknown_line_count
    FROM stores
    LEFT JOIN (
        stock_levels
        JOIN unnest(CAST(:product_ids AS bigint[]), CAST(:quantities AS integer[]))
            AS line (product_id, ordered_qty) USING (product_id)
    ) AS stock ON stock.store_id = stores.id
    WHERE stores.active
    GROUP BY stores.id
    ORDER BY stores.id
""")


def list_stores(today: date) -> list[dict[str, Any]]:
    # A phone's date can be a day behind the server's.
    parameters = {"first_date": today - timedelta(days=1)}
    exceptions_by_store_id = defaultdict(list)
    for exception in db.session.execute(SELECT_HOURS_EXCEPTIONS, parameters):
        exceptions_by_store_id[exception.store_id].append(exception)
    return [
        {**store._asdict(), "hours_exceptions": exceptions_by_store_id[store.id]}
        for store in db.session.execute(SELECT_ACTIVE_STORES)
    ]


def count_available_lines(lines: Sequence[Mapping[str, int]]) -> Sequence[AnyRow]:
    """Count, for each active store, the `lines` that it holds in full and those it may hold."""
    parameters = {
        "line_count": len(lines),
        "product_ids": [line["product_id"] for line in lines],
        "quantities": [line["qty"] for line in lines],
    }
    return db.session.execute(SELECT_AVAILABILITY, parameters).all()
