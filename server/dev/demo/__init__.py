from pathlib import Path

from dev.demo.billing import seed_billing
from dev.demo.hours_exceptions import import_hours_exceptions
from dev.demo.order_history import plan_orders
from dev.demo.orders import seed_orders
from dev.demo.users import seed_linked_users
from ferrule.clock import get_current_time, to_supplier_date
from ferrule.database import db
from ferrule.imports.service import import_file

DEMO_DIRECTORY = Path(__file__).parents[3] / "dev" / "demo"
# Each kind refers only to kinds before it.
IMPORT_KINDS = ("products", "stores", "accounts", "prices", "stock")


def load_demo() -> None:
    """Load the demo supplier into an empty, migrated database. Runs in an app context."""
    now = get_current_time()
    for kind in IMPORT_KINDS:
        import_file(kind, DEMO_DIRECTORY / "data" / f"{kind}.csv")
    import_hours_exceptions(to_supplier_date(now))
    seed_linked_users(DEMO_DIRECTORY / "logins.json", now)
    seed_orders(plan_orders(now))
    db.session.commit()
    seed_billing(now)
    db.session.commit()
