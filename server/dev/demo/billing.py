from datetime import datetime


def seed_billing(now: datetime) -> None:
    """Add the quotes, invoices and statements that go with the seeded orders."""
